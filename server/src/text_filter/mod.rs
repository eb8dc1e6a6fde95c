//! Refuses abusive text in English and Korean. docs/text-filter.md describes the rules.

pub mod command;
mod entry;
mod entry_set;
mod folding;
mod normalized_text;
mod profanity;
mod rules;
#[cfg(test)]
mod tests;

use std::{collections::HashSet, fs, ops::Range, path::Path, sync::LazyLock};

use anyhow::Context;

use self::{
    entry::EntryKind,
    entry_set::EntrySet,
    folding::fold_characters,
    normalized_text::{NormalizedText, split_tokens},
    profanity::is_profane_token,
    rules::{is_abusive, select_ranges},
};

static BUILT_IN_ENTRIES: LazyLock<EntrySet> = LazyLock::new(|| {
    EntrySet::parse(concat!(
        include_str!("lists/en-allowed.txt"),
        include_str!("lists/en-blocked.txt"),
        include_str!("lists/en-insults.txt"),
        include_str!("lists/ko-allowed.txt"),
        include_str!("lists/ko-blocked.txt"),
        include_str!("lists/ko-insults.txt"),
    ))
    .expect("the built-in lists have valid syntax")
});

#[derive(Debug)]
pub struct TextFilter {
    extra_entries: EntrySet,
    built_in_entries: &'static EntrySet,
}

impl TextFilter {
    /// Builds the filter, with the operator's entries if `extra_entries_path` is given.
    pub fn load(extra_entries_path: Option<&Path>) -> anyhow::Result<Self> {
        let Some(path) = extra_entries_path else {
            return Self::with_extra_entries("");
        };
        let source = fs::read_to_string(path)
            .with_context(|| format!("cannot read TEXT_FILTER_FILE {}", path.display()))?;
        Self::with_extra_entries(&source)
            .with_context(|| format!("invalid TEXT_FILTER_FILE {}", path.display()))
    }

    fn with_extra_entries(source: &str) -> anyhow::Result<Self> {
        Ok(Self {
            extra_entries: EntrySet::parse(source)?,
            built_in_entries: &BUILT_IN_ENTRIES,
        })
    }

    /// Takes time linear in the length of `text`.
    pub fn is_blocked(&self, text: &str) -> bool {
        let folded_text = fold_characters(text);
        let text = NormalizedText::new(&folded_text);
        let mut allowed_ranges = Vec::new();
        // The operator's entries come first, so no built-in `allow` cancels the operator's `block`.
        for entries in [&self.extra_entries, self.built_in_entries] {
            let matches = entries.find_matches(&text);
            allowed_ranges.extend(select_ranges(&matches, EntryKind::Allow));
            if is_abusive(&text, matches, &allowed_ranges) {
                return true;
            }
        }
        let allowed_indexes = collect_token_indexes(&text, allowed_ranges);
        split_tokens(&folded_text)
            .enumerate()
            .any(|(index, token)| !allowed_indexes.contains(&index) && is_profane_token(token))
    }
}

fn collect_token_indexes(text: &NormalizedText, ranges: Vec<Range<usize>>) -> HashSet<usize> {
    ranges
        .into_iter()
        .flat_map(|range| text.runs[range].iter().flatten())
        .map(|run| run.token_index)
        .collect()
}
