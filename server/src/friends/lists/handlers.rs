//! HTTP handlers for student search, friends and pending requests.

use axum::extract::State;

use super::queries::{self, FriendRequestRow};
use crate::{
    auth::VerifiedStudent,
    error::ApiResult,
    extract::{Json, Query},
    friends::{
        schemas::{Schoolmate, SchoolmateRow},
        search::{NicknameCursor, NicknameSearchQuery},
    },
    pagination::{Cursor, Page, PageQuery},
    state::AppState,
};

/// Searches the caller's school by nickname. Nicknames that start with `q` come first.
///
/// An empty `q` finds nobody.
#[utoipa::path(
    get,
    path = "/students",
    params(NicknameSearchQuery),
    responses((status = 200, body = Page<Schoolmate>))
)]
pub async fn search_students(
    State(state): State<AppState>,
    student: VerifiedStudent,
    Query(query): Query<NicknameSearchQuery>,
) -> ApiResult<Json<Page<Schoolmate>>> {
    let search = query.parse_search()?;
    let rows = if search.search_key.is_empty() {
        Vec::new()
    } else {
        queries::search_students(&state.pool, student.id, &search).await?
    };
    Ok(Json(build_search_page(&state, rows)))
}

/// Lists the caller's friends by nickname, or those who match `q`.
#[utoipa::path(
    get,
    path = "/friends",
    params(NicknameSearchQuery),
    responses((status = 200, body = Page<Schoolmate>))
)]
pub async fn list_friends(
    State(state): State<AppState>,
    student: VerifiedStudent,
    Query(query): Query<NicknameSearchQuery>,
) -> ApiResult<Json<Page<Schoolmate>>> {
    let search = query.parse_search()?;
    let rows = queries::search_friends(&state.pool, student.id, &search).await?;
    Ok(Json(build_search_page(&state, rows)))
}

/// Lists the students whose request the caller has not answered, newest first.
#[utoipa::path(
    get,
    path = "/friend-requests/received",
    params(PageQuery),
    responses((status = 200, body = Page<Schoolmate>))
)]
pub async fn list_received_friend_requests(
    State(state): State<AppState>,
    student: VerifiedStudent,
    Query(query): Query<PageQuery>,
) -> ApiResult<Json<Page<Schoolmate>>> {
    let upper_bound = query.get_upper_bound();
    let rows = queries::list_received_requests(&state.pool, student.id, upper_bound).await?;
    Ok(Json(build_request_page(&state, rows)))
}

/// Lists the students who have not accepted the caller's request, newest first.
#[utoipa::path(
    get,
    path = "/friend-requests/sent",
    params(PageQuery),
    responses((status = 200, body = Page<Schoolmate>))
)]
pub async fn list_sent_friend_requests(
    State(state): State<AppState>,
    student: VerifiedStudent,
    Query(query): Query<PageQuery>,
) -> ApiResult<Json<Page<Schoolmate>>> {
    let upper_bound = query.get_upper_bound();
    let rows = queries::list_sent_requests(&state.pool, student.id, upper_bound).await?;
    Ok(Json(build_request_page(&state, rows)))
}

fn build_search_page(state: &AppState, rows: Vec<SchoolmateRow>) -> Page<Schoolmate> {
    Page::from_rows(rows, |row| NicknameCursor(row.nickname_key.clone()))
        .map(|row| Schoolmate::new(state, row))
}

fn build_request_page(state: &AppState, rows: Vec<FriendRequestRow>) -> Page<Schoolmate> {
    Page::from_rows(rows, |row| Cursor::new(row.created_at, row.profile.id))
        .map(|row| Schoolmate::new(state, row.profile))
}
