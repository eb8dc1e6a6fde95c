//! Request and response types for schoolmates and relationships.

use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{state::AppState, students::PublicProfile};

/// How a student relates to the caller. A request that the student declined stays `request_sent`.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "relationship", rename_all = "snake_case")]
pub enum Relationship {
    None,
    RequestSent,
    RequestReceived,
    Friend,
    #[serde(rename = "self")]
    #[sqlx(rename = "self")]
    Caller,
}

#[derive(Debug, sqlx::Type)]
#[sqlx(type_name = "schoolmate_profile")]
pub struct SchoolmateRow {
    pub id: Uuid,
    pub nickname: String,
    pub nickname_key: String,
    pub avatar_id: Option<Uuid>,
    pub relationship: Relationship,
    pub mutual_friend_count: i64,
}

/// A student of the caller's school.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Schoolmate {
    #[serde(flatten)]
    profile: PublicProfile,
    relationship: Relationship,
    mutual_friend_count: i64,
}

impl Schoolmate {
    pub fn new(state: &AppState, row: SchoolmateRow) -> Self {
        Self {
            profile: PublicProfile::new(state, row.id, row.nickname, row.avatar_id),
            relationship: row.relationship,
            mutual_friend_count: row.mutual_friend_count,
        }
    }
}

/// The relationship after the operation, which a concurrent change by the other student can affect.
#[derive(Serialize, ToSchema)]
pub struct RelationshipResponse {
    pub relationship: Relationship,
}
