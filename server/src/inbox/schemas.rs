//! Request and response types for received votes and their hints.

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{hints::build_hints, queries::StoredVote};
use crate::{error::ApiResult, state::AppState, students::Gender, votes::schemas::PollQuestion};

/// A vote as its target sees it.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReceivedVote {
    pub id: Uuid,
    pub question: PollQuestion,
    pub voter_gender: Gender,
    pub is_read: bool,
    /// The end of the delivery interval in which the vote was cast.
    pub visible_at: DateTime<Utc>,
    pub hints: VoteHints,
}

impl ReceivedVote {
    pub async fn load(state: &AppState, vote: StoredVote) -> ApiResult<Self> {
        Ok(Self {
            id: vote.id,
            question: state
                .question_cache
                .load_question(&state.pool, vote.question_id)
                .await?,
            voter_gender: vote.voter_gender,
            is_read: vote.is_read,
            visible_at: vote.visible_at,
            hints: build_hints(&vote),
        })
    }

    pub async fn load_all(state: &AppState, votes: Vec<StoredVote>) -> ApiResult<Vec<Self>> {
        let mut received_votes = Vec::with_capacity(votes.len());
        for vote in votes {
            received_votes.push(Self::load(state, vote).await?);
        }
        Ok(received_votes)
    }
}

#[derive(Serialize, ToSchema)]
pub struct VoteHints {
    /// Free. Null if fewer than 3 students shared the grade when the vote was cast.
    #[schema(required)]
    pub grade: Option<i16>,
    pub class: ClassHint,
    pub nickname: NicknameHint,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ClassHint {
    pub status: VoteHintStatus,
    pub price: i32,
    /// Set while `status` is `open`.
    #[schema(required)]
    pub class_no: Option<i16>,
}

#[derive(Serialize, ToSchema)]
pub struct NicknameHint {
    pub status: VoteHintStatus,
    /// The price of one letter.
    pub price: i32,
    /// The letters bought so far, from the left.
    pub letters: Vec<String>,
}

/// `locked`: there is something left to buy. `open`: all is bought. `unavailable`: the voter's
/// account was erased.
#[derive(Clone, Copy, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "lowercase")]
pub enum VoteHintStatus {
    Locked,
    Open,
    Unavailable,
}

/// The votes of the last 7 days.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct InboxSummary {
    pub vote_count: i64,
    /// The question with the most votes. Null unless one has at least 2.
    #[schema(required)]
    pub top_question: Option<PollQuestion>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BuyLetterRequest {
    /// The zero-based index of the letter to buy: the number of letters bought so far.
    pub letter_index: usize,
}

#[derive(Serialize, ToSchema)]
pub struct VoteHintPurchase {
    pub vote: ReceivedVote,
    /// The balance after the purchase.
    pub coins: i32,
}
