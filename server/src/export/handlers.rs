//! HTTP handlers for the data export.

use axum::extract::State;
use chrono::{DateTime, TimeDelta, Utc};
use serde::Serialize;
use utoipa::ToSchema;

use super::queries;
use crate::{
    account::me::{Me, load_me},
    auth::AuthenticatedUser,
    error::ApiResult,
    extract::Json,
    inbox::ReceivedVote,
    rate_limit::RateLimit,
    state::AppState,
    uploads::urls::Photo,
};

const EXPORTS_PER_ACCOUNT: RateLimit = RateLimit {
    name: "exports_per_account",
    max_request_count: 5,
    window: TimeDelta::hours(1),
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DataExport {
    exported_at: DateTime<Utc>,
    account: Me,
    received_votes: Vec<ReceivedVote>,
    /// The photos of the caller's posts and messages.
    photos: Vec<Photo>,
    /// One array per kind of record, oldest first.
    #[schema(value_type = Object)]
    records: serde_json::Value,
}

/// Returns the caller's own data as one document.
#[utoipa::path(get, path = "/me/export", responses((status = 200, body = DataExport)))]
pub async fn export_own_data(
    State(state): State<AppState>,
    user: AuthenticatedUser,
) -> ApiResult<Json<DataExport>> {
    EXPORTS_PER_ACCOUNT.count_request(&state, user.id).await?;

    let now = state.clock.now();
    let votes = queries::list_received_votes(&state.pool, user.id, now).await?;
    let photo_ids = queries::list_photo_ids(&state.pool, user.id).await?;
    Ok(Json(DataExport {
        exported_at: now,
        account: load_me(&state, user.id).await?,
        received_votes: ReceivedVote::load_all(&state, votes).await?,
        photos: photo_ids
            .into_iter()
            .map(|photo_id| Photo::new(&state, photo_id))
            .collect(),
        records: queries::load_records(&state.pool, user.id, now).await?,
    }))
}
