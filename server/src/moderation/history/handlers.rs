//! HTTP handlers for the log of moderator actions.

use axum::extract::State;

use super::{
    queries::{ActionFilter, load_action_page},
    schemas::ModerationAction,
};
use crate::{
    auth::Moderator,
    error::ApiResult,
    extract::{Json, Query},
    pagination::{Page, PageQuery},
    state::AppState,
};

/// Lists the actions of all moderators of the caller's school, newest first.
#[utoipa::path(
    get,
    path = "/moderation/actions",
    params(PageQuery),
    responses((status = 200, body = Page<ModerationAction>))
)]
pub async fn list_moderation_actions(
    State(state): State<AppState>,
    Moderator { school_id, .. }: Moderator,
    Query(query): Query<PageQuery>,
) -> ApiResult<Json<Page<ModerationAction>>> {
    let page = load_action_page(
        &state,
        school_id,
        ActionFilter::All,
        query.get_upper_bound(),
    );
    Ok(Json(page.await?))
}

/// Lists the `suspend` actions that have neither ended nor been lifted, newest first.
///
/// There is one entry per case, also where several cases have the same author.
#[utoipa::path(
    get,
    path = "/moderation/suspensions",
    params(PageQuery),
    responses((status = 200, body = Page<ModerationAction>))
)]
pub async fn list_active_suspensions(
    State(state): State<AppState>,
    Moderator { school_id, .. }: Moderator,
    Query(query): Query<PageQuery>,
) -> ApiResult<Json<Page<ModerationAction>>> {
    let filter = ActionFilter::ActiveSuspensions;
    let page = load_action_page(&state, school_id, filter, query.get_upper_bound());
    Ok(Json(page.await?))
}
