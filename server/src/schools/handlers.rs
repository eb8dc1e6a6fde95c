//! HTTP handlers for school search.

use axum::extract::State;

use super::{
    queries::list_matching_schools,
    schemas::{SchoolSearchQuery, SchoolSearchResults},
};
use crate::{
    auth::AuthenticatedUser,
    error::ApiResult,
    extract::{Json, Query},
    state::AppState,
    text::SEARCH_QUERY,
};

const MAX_RESULT_COUNT: usize = 30;

/// Finds schools by name and address.
///
/// Case, spaces, punctuation and Unicode normalization form are ignored, and a Korean name may be
/// abbreviated.
#[utoipa::path(
    get,
    path = "/schools",
    params(SchoolSearchQuery),
    responses((status = 200, body = SchoolSearchResults))
)]
pub async fn search_schools(
    State(state): State<AppState>,
    _user: AuthenticatedUser,
    Query(params): Query<SchoolSearchQuery>,
) -> ApiResult<Json<SchoolSearchResults>> {
    let query = SEARCH_QUERY.validate_format(&params.q)?;
    let mut items = list_matching_schools(&state.pool, query, MAX_RESULT_COUNT as i64 + 1).await?;
    let has_more = items.len() > MAX_RESULT_COUNT;
    items.truncate(MAX_RESULT_COUNT);
    Ok(Json(SchoolSearchResults { items, has_more }))
}
