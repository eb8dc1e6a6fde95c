//! Request and response types for Asks.

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::queries::{FriendAskRow, OwnAskRow};
use crate::{
    card_color::CardColor, links::build_ask_link_path, state::AppState, students::PublicProfile,
};

/// `all` includes the friends that the owner makes later.
#[derive(Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "ask_audience", rename_all = "lowercase")]
pub enum AskAudience {
    All,
    Selected,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreateAskRequest {
    pub client_id: Uuid,
    pub text: String,
    pub color: CardColor,
    pub audience: AskAudience,
    /// 1 to 1,000 friends if `audience` is `selected`, and empty otherwise.
    #[serde(default)]
    pub audience_ids: Vec<Uuid>,
}

/// An Ask as its owner sees it.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OwnAsk {
    id: Uuid,
    text: String,
    color: CardColor,
    audience: AskAudience,
    /// Whether reports or a moderator hid the Ask from its audience.
    hidden: bool,
    answer_count: i64,
    unread_answer_count: i64,
    /// Opens the Ask for its audience only.
    share_url: String,
    created_at: DateTime<Utc>,
}

impl OwnAsk {
    pub fn new(state: &AppState, row: OwnAskRow) -> Self {
        let link_path = build_ask_link_path(row.id);
        Self {
            id: row.id,
            text: row.text,
            color: row.color,
            audience: row.audience,
            hidden: row.hidden,
            answer_count: row.answer_count,
            unread_answer_count: row.unread_answer_count,
            share_url: state.config.build_public_url(&link_path),
            created_at: row.created_at,
        }
    }
}

/// An Ask as its audience sees it. It does not say who else received it.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FriendAsk {
    id: Uuid,
    owner: PublicProfile,
    text: String,
    color: CardColor,
    /// What the caller answered, whether or not the owner sees it.
    #[schema(required)]
    own_answer_text: Option<String>,
    created_at: DateTime<Utc>,
}

impl FriendAsk {
    pub fn new(state: &AppState, row: FriendAskRow) -> Self {
        Self {
            id: row.id,
            owner: PublicProfile::new(state, row.owner_id, row.owner_nickname, row.owner_avatar_id),
            text: row.text,
            color: row.color,
            own_answer_text: row.own_answer_text,
            created_at: row.created_at,
        }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(tag = "viewer", rename_all = "lowercase")]
pub enum AskDetail {
    Owner {
        ask: OwnAsk,
    },
    #[serde(rename_all = "camelCase")]
    Recipient {
        ask: FriendAsk,
        anonymity_level: AnonymityLevel,
    },
}

/// How many students of the audience are in the caller's grade, the caller included: 1, 2 to 4, or
/// 5 and more. The count itself is never sent, since it would reveal the grades of others.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum AnonymityLevel {
    CouldTell,
    MightGuess,
    BlendsIn,
}

impl AnonymityLevel {
    pub const MIN_BLEND_IN_COUNT: i64 = 5;

    pub fn from_same_grade_count(count: i64) -> Self {
        match count {
            ..=1 => Self::CouldTell,
            2..Self::MIN_BLEND_IN_COUNT => Self::MightGuess,
            Self::MIN_BLEND_IN_COUNT.. => Self::BlendsIn,
        }
    }
}
