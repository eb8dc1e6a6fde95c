//! Request and response types for polls and voting.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{card_color::CardColor, students::PublicProfile};

/// A poll question in both of the app's languages.
// Decoded from a whole row of `poll_questions`, so the fields follow the order of its columns.
#[derive(Clone, Debug, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "poll_questions")]
pub struct PollQuestion {
    pub id: i32,
    pub emoji: String,
    pub text_en: String,
    pub text_ko: String,
    pub color: CardColor,
    #[serde(skip)]
    pub active: bool,
}

/// What the Vote screen shows.
#[derive(Serialize, ToSchema)]
#[serde(tag = "kind", rename_all = "snake_case")]
pub enum VotingState {
    Poll(Poll),
    Cooldown(VoteCooldown),
    NeedsFriends(FriendShortage),
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Poll {
    /// Changes with every vote, shuffle and skip.
    pub id: Uuid,
    pub question: PollQuestion,
    pub options: Vec<PublicProfile>,
    /// The votes already cast in this round.
    pub round_vote_count: usize,
    pub round_size: usize,
    pub coins_per_vote: i32,
    /// False until the account's first vote.
    pub has_voted_before: bool,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct VoteCooldown {
    /// Counted from this response, so that the client's clock need not be right.
    pub remaining_seconds: i64,
    pub duration_seconds: i64,
    pub round_vote_count: usize,
    pub earned_coins: i32,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FriendShortage {
    pub friends: Vec<PublicProfile>,
    pub required_friend_count: usize,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReplacePollRequest {
    pub poll_id: Uuid,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CastVoteRequest {
    pub poll_id: Uuid,
    /// The ID of one of the poll's options.
    pub target_id: Uuid,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CastVoteResponse {
    /// The balance after the vote.
    pub coins: i32,
    pub next: VotingState,
}
