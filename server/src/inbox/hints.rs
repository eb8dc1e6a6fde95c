//! What the hints of a vote reveal and cost.

use unicode_segmentation::UnicodeSegmentation;

use super::{
    queries::StoredVote,
    schemas::{ClassHint, NicknameHint, VoteHintStatus, VoteHints},
};
use crate::{coins::ledger::CoinReason, error::ErrorCode};

const CLASS_PRICE: i32 = 30;
const LETTER_PRICE: i32 = 100;

#[derive(Clone, Copy)]
pub enum PaidHint {
    Class,
    Letter { index: usize },
}

pub struct Charge {
    pub price: i32,
    pub reason: CoinReason,
}

/// Opens `hint` on `vote` and returns what that costs, or `None` if it was already open.
pub fn open_hint(vote: &mut StoredVote, hint: PaidHint) -> Result<Option<Charge>, ErrorCode> {
    match hint {
        PaidHint::Class => open_class_hint(vote),
        PaidHint::Letter { index } => open_letter_hint(vote, index),
    }
}

fn open_class_hint(vote: &mut StoredVote) -> Result<Option<Charge>, ErrorCode> {
    match build_class_hint(vote).status {
        VoteHintStatus::Unavailable => Err(ErrorCode::HintUnavailable),
        VoteHintStatus::Open => Ok(None),
        VoteHintStatus::Locked => {
            vote.class_hint_open = true;
            Ok(Some(Charge {
                price: CLASS_PRICE,
                reason: CoinReason::Hint,
            }))
        }
    }
}

fn open_letter_hint(vote: &mut StoredVote, index: usize) -> Result<Option<Charge>, ErrorCode> {
    let hint = build_nickname_hint(vote);
    if index < hint.letters.len() {
        return Ok(None);
    }
    // Every index past the next one gets the same refusal, so none reveals the nickname's length.
    if index > hint.letters.len() || hint.status != VoteHintStatus::Locked {
        return Err(ErrorCode::HintUnavailable);
    }
    vote.letter_reveal_count += 1;
    Ok(Some(Charge {
        price: LETTER_PRICE,
        reason: CoinReason::Guess,
    }))
}

fn build_class_hint(vote: &StoredVote) -> ClassHint {
    let status = match vote.voter_class_no {
        None => VoteHintStatus::Unavailable,
        Some(_) if vote.class_hint_open => VoteHintStatus::Open,
        Some(_) => VoteHintStatus::Locked,
    };
    let class_no = vote.voter_class_no.filter(|_| vote.class_hint_open);
    ClassHint {
        status,
        price: CLASS_PRICE,
        class_no,
    }
}

/// A letter is a grapheme cluster. Spaces are left out, so that nobody pays for a blank.
fn build_nickname_hint(vote: &StoredVote) -> NicknameHint {
    let nickname = vote.voter_nickname.as_deref();
    let mut remaining_letters = nickname
        .unwrap_or_default()
        .split_whitespace()
        .flat_map(|word| word.graphemes(true));
    let letters = remaining_letters
        .by_ref()
        .take(vote.letter_reveal_count as usize)
        .map(str::to_owned)
        .collect();
    let status = match (nickname, remaining_letters.next()) {
        (None, _) => VoteHintStatus::Unavailable,
        (Some(_), None) => VoteHintStatus::Open,
        (Some(_), Some(_)) => VoteHintStatus::Locked,
    };
    NicknameHint {
        status,
        price: LETTER_PRICE,
        letters,
    }
}

pub fn build_hints(vote: &StoredVote) -> VoteHints {
    VoteHints {
        grade: vote.voter_grade,
        class: build_class_hint(vote),
        nickname: build_nickname_hint(vote),
    }
}
