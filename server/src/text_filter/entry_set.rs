//! Finds all entries of a list in one pass over a text.

use std::ops::Range;

use aho_corasick::AhoCorasick;

use super::{
    entry::{Entry, EntryKind, parse_entries},
    normalized_text::NormalizedText,
};

pub struct EntryMatch {
    pub kind: EntryKind,
    /// Byte offsets in `NormalizedText::key`.
    pub range: Range<usize>,
}

#[derive(Debug)]
pub struct EntrySet {
    entries: Vec<Entry>,
    automaton: AhoCorasick,
}

impl EntrySet {
    pub fn parse(source: &str) -> anyhow::Result<Self> {
        let entries = parse_entries(source)?;
        let automaton = AhoCorasick::new(entries.iter().map(|entry| &entry.phrase.key))?;
        Ok(Self { entries, automaton })
    }

    /// Returns all matches, overlapping ones included, ordered by end offset.
    pub fn find_matches(&self, text: &NormalizedText) -> Vec<EntryMatch> {
        self.automaton
            .find_overlapping_iter(&text.key)
            .map(|candidate| (&self.entries[candidate.pattern()], candidate.range()))
            .filter(|(entry, range)| entry.matches_at(text, range.clone()))
            .map(|(entry, range)| EntryMatch {
                kind: entry.kind,
                range,
            })
            .collect()
    }
}
