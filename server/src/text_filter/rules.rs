//! Decides whether the list entries found in a text make it abusive.

use std::{collections::HashSet, ops::Range};

use super::{
    entry::EntryKind,
    entry_set::EntryMatch,
    normalized_text::{Boundary, NormalizedText},
};

/// `matches` must be ordered by end offset. Those inside one of `allowed_ranges` are ignored.
pub fn is_abusive(
    text: &NormalizedText,
    mut matches: Vec<EntryMatch>,
    allowed_ranges: &[Range<usize>],
) -> bool {
    remove_allowed_matches(&mut matches, allowed_ranges, text.key.len());
    select_ranges(&matches, EntryKind::Block).next().is_some()
        || has_targeted_insult(text, &matches)
        || has_distinct_hostile_words(text, &matches)
}

pub fn select_ranges(
    matches: &[EntryMatch],
    kind: EntryKind,
) -> impl Iterator<Item = Range<usize>> {
    matches
        .iter()
        .filter(move |entry_match| entry_match.kind == kind)
        .map(|entry_match| entry_match.range.clone())
}

fn remove_allowed_matches(
    matches: &mut Vec<EntryMatch>,
    allowed_ranges: &[Range<usize>],
    key_length: usize,
) {
    // Comparing every match with every allowed range would be quadratic in the text's length.
    let mut allowed_end_by_offset = vec![0; key_length];
    for range in allowed_ranges {
        for allowed_end in &mut allowed_end_by_offset[range.clone()] {
            *allowed_end = range.end.max(*allowed_end);
        }
    }
    matches.retain(|EntryMatch { range, .. }| range.end > allowed_end_by_offset[range.start]);
}

/// Looks for a target, any number of modifiers and an insult, adjacent within one clause.
fn has_targeted_insult(text: &NormalizedText, matches: &[EntryMatch]) -> bool {
    let mut target_ends = HashSet::new();
    for EntryMatch { kind, range } in matches {
        let follows_target =
            target_ends.contains(&range.start) && text.get_boundary(range.start) < Boundary::Clause;
        match (kind, follows_target) {
            (EntryKind::Insult | EntryKind::Hostile, true) => return true,
            (EntryKind::Target, _) | (EntryKind::Modifier, true) => {
                target_ends.insert(range.end);
            }
            _ => {}
        }
    }
    false
}

fn has_distinct_hostile_words(text: &NormalizedText, matches: &[EntryMatch]) -> bool {
    let mut ranges = select_ranges(matches, EntryKind::Hostile);
    let Some(first) = ranges.next() else {
        return false;
    };
    ranges.any(|other| other.start >= first.end && text.key[other] != text.key[first.clone()])
}
