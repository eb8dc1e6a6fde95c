//! The syntax of the built-in lists and of the operator's file; see docs/text-filter.md.

use std::ops::Range;

use anyhow::{Context, bail, ensure};

use super::{
    folding::fold_characters,
    normalized_text::{Boundary, NormalizedText},
};

const MAX_EXPANSIONS_PER_LINE: usize = 2_000;

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum EntryKind {
    /// Blocks the text.
    Block,
    /// Cancels the matches that lie inside it.
    Allow,
    /// Refers to a person, as "you are" does.
    Target,
    /// May stand between a target and an insult, as "such a" does.
    Modifier,
    /// Blocks the text after a target.
    Insult,
    /// Blocks the text after a target, or together with a different hostile entry.
    Hostile,
}

#[derive(Debug)]
pub struct Entry {
    pub kind: EntryKind,
    pub phrase: NormalizedText,
    minimum_start_boundary: Boundary,
    minimum_end_boundary: Boundary,
}

impl Entry {
    fn new(kind: EntryKind, pattern: &str) -> anyhow::Result<Self> {
        let pattern = pattern.trim();
        let phrase = pattern.strip_suffix('$').unwrap_or(pattern);
        let phrase = NormalizedText::new(&fold_characters(phrase));
        ensure!(
            !phrase.key.is_empty(),
            "pattern `{pattern}` has no letter or digit"
        );
        Ok(Self {
            kind,
            phrase,
            minimum_start_boundary: parse_anchor(pattern.chars().next(), '^'),
            minimum_end_boundary: parse_anchor(pattern.chars().next_back(), '$'),
        })
    }

    /// Checks boundaries and run lengths, given that `text.key[range]` equals this entry's key.
    pub fn matches_at(&self, text: &NormalizedText, range: Range<usize>) -> bool {
        if text.get_boundary(range.start) < self.minimum_start_boundary
            || text.get_boundary(range.end) < self.minimum_end_boundary
        {
            return false;
        }
        let expected_runs = self.phrase.runs.iter().flatten();
        let actual_runs = text.runs[range].iter().flatten();
        expected_runs.zip(actual_runs).all(|(expected, actual)| {
            // With extra repeats, an allowed word such as "Niger" would exempt a slur.
            let is_length_valid = match self.kind {
                EntryKind::Allow => actual.length == expected.length,
                _ => actual.length >= expected.length,
            };
            is_length_valid
                && match expected.boundary {
                    Boundary::None => actual.boundary <= Boundary::Ambiguous,
                    Boundary::Ambiguous | Boundary::Word => actual.boundary <= Boundary::Word,
                    Boundary::Clause => true,
                }
        })
    }
}

pub fn parse_entries(source: &str) -> anyhow::Result<Vec<Entry>> {
    let mut entries = Vec::new();
    for (index, line) in source.trim_start_matches('\u{FEFF}').lines().enumerate() {
        let line = line.trim();
        if !line.is_empty() && !line.starts_with('#') {
            entries.extend(parse_line(line).with_context(|| format!("line {}", index + 1))?);
        }
    }
    Ok(entries)
}

fn parse_line(line: &str) -> anyhow::Result<Vec<Entry>> {
    let (keyword, pattern) = line
        .split_once(char::is_whitespace)
        .context("expected `block PATTERN` or `allow PATTERN`")?;
    let kind = match keyword {
        "block" => EntryKind::Block,
        "allow" => EntryKind::Allow,
        "target" => EntryKind::Target,
        "modifier" => EntryKind::Modifier,
        "insult" => EntryKind::Insult,
        "hostile" => EntryKind::Hostile,
        _ => bail!(
            "unknown keyword `{keyword}`; expected block, allow, target, modifier, insult or hostile"
        ),
    };
    expand_alternatives(pattern)?
        .iter()
        .map(|expansion| Entry::new(kind, expansion))
        .collect()
}

fn parse_anchor(character: Option<char>, clause_anchor: char) -> Boundary {
    match character {
        Some('*') => Boundary::None,
        Some(character) if character == clause_anchor => Boundary::Clause,
        _ => Boundary::Ambiguous,
    }
}

/// Expands `a{b,c}` to `ab` and `ac`.
fn expand_alternatives(pattern: &str) -> anyhow::Result<Vec<String>> {
    let mut segments = pattern.split('{');
    let mut expansions: Vec<String> = segments.next().into_iter().map(str::to_owned).collect();
    for segment in segments {
        let (group, suffix) = segment.split_once('}').context("unclosed or nested `{`")?;
        ensure!(
            expansions.len() * group.split(',').count() <= MAX_EXPANSIONS_PER_LINE,
            "pattern has more than {MAX_EXPANSIONS_PER_LINE} expansions"
        );
        expansions = expansions
            .iter()
            .flat_map(|prefix| {
                group
                    .split(',')
                    .map(move |alternative| format!("{prefix}{alternative}{suffix}"))
            })
            .collect();
    }
    ensure!(
        !expansions.iter().any(|expansion| expansion.contains('}')),
        "`}}` without `{{`"
    );
    Ok(expansions)
}

#[cfg(test)]
mod tests {
    use super::*;

    fn get_error(source: &str) -> String {
        format!("{:#}", parse_entries(source).unwrap_err())
    }

    #[test]
    fn expands_every_combination_of_alternatives() {
        assert_eq!(
            expand_alternatives("{a,b}c{,d}").unwrap(),
            ["ac", "acd", "bc", "bcd"]
        );
    }

    #[test]
    fn accepts_a_byte_order_mark_and_crlf() {
        assert_eq!(
            parse_entries("\u{FEFF}block a\r\nallow b\r\n")
                .unwrap()
                .len(),
            2
        );
    }

    #[test]
    fn counts_comments_and_blank_lines_in_the_line_number() {
        assert!(get_error("# note\n\nban zorp").starts_with("line 3: unknown keyword `ban`"));
    }

    #[test]
    fn rejects_a_line_without_a_keyword() {
        assert_eq!(
            get_error("zorp"),
            "line 1: expected `block PATTERN` or `allow PATTERN`"
        );
    }

    #[test]
    fn rejects_a_pattern_that_would_match_every_text() {
        assert_eq!(
            get_error("block *"),
            "line 1: pattern `*` has no letter or digit"
        );
    }

    #[test]
    fn rejects_unbalanced_braces() {
        assert_eq!(get_error("block {a,b"), "line 1: unclosed or nested `{`");
        assert_eq!(get_error("block a,b}"), "line 1: `}` without `{`");
    }

    #[test]
    fn rejects_a_pattern_with_too_many_expansions() {
        let source = format!("block {}", "{a,b}".repeat(40));

        assert_eq!(
            get_error(&source),
            "line 1: pattern has more than 2000 expansions"
        );
    }
}
