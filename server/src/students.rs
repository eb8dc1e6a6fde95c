//! Types that describe a student in several features.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    state::AppState,
    uploads::urls::{PhotoVariant, sign_photo_url},
};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "gender", rename_all = "lowercase")]
pub enum Gender {
    M,
    F,
    X,
}

/// All that one student sees of another.
#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PublicProfile {
    pub id: Uuid,
    pub nickname: String,
    #[schema(required)]
    pub avatar_url: Option<String>,
}

impl PublicProfile {
    pub fn new(state: &AppState, id: Uuid, nickname: String, avatar_id: Option<Uuid>) -> Self {
        Self {
            id,
            nickname,
            avatar_url: sign_avatar_url(state, avatar_id),
        }
    }

    /// Returns `None` for the null columns of an anonymous item.
    pub fn from_nullable_columns(
        state: &AppState,
        id: Option<Uuid>,
        nickname: Option<String>,
        avatar_id: Option<Uuid>,
    ) -> Option<Self> {
        Some(Self::new(state, id?, nickname?, avatar_id))
    }
}

pub fn sign_avatar_url(state: &AppState, avatar_id: Option<Uuid>) -> Option<String> {
    avatar_id.map(|upload_id| sign_photo_url(state, upload_id, PhotoVariant::Thumbnail))
}
