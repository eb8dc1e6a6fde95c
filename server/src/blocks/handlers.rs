//! HTTP handlers for blocks.

use axum::{extract::State, http::StatusCode};
use chrono::TimeDelta;
use uuid::Uuid;

use super::queries;
use crate::{
    auth::VerifiedStudent,
    error::{ApiResult, ErrorCode},
    extract::{Json, Path, Query},
    friends::relationships::queries::{cancel_request, delete_friendship, lock_pair},
    pagination::{Cursor, Page, PageQuery},
    rate_limit::RateLimit,
    realtime::ServerEvent,
    state::AppState,
    students::PublicProfile,
};

const BLOCKS_PER_STUDENT: RateLimit = RateLimit {
    name: "blocks_per_student",
    max_request_count: 100,
    window: TimeDelta::days(1),
};

/// Lists the students of the caller's school whom the caller blocked, newest block first.
#[utoipa::path(
    get,
    path = "/blocks",
    params(PageQuery),
    responses((status = 200, body = Page<PublicProfile>))
)]
pub async fn list_blocked_students(
    State(state): State<AppState>,
    student: VerifiedStudent,
    Query(query): Query<PageQuery>,
) -> ApiResult<Json<Page<PublicProfile>>> {
    let rows = queries::list_blocks(&state.pool, &student, query.get_upper_bound()).await?;
    let page = Page::from_rows(rows, |row| Cursor::new(row.created_at, row.blocked_id))
        .map(|row| PublicProfile::new(&state, row.blocked_id, row.nickname, row.avatar_id));
    Ok(Json(page))
}

/// Blocks a student of the caller's school.
///
/// This ends the friendship and the requests between the two and deletes their votes for each
/// other. Answers, interests and anonymous posts and comments stay, since their removal would
/// identify the author.
#[utoipa::path(put, path = "/blocks/{id}", params(("id" = Uuid, Path)), responses((status = 204)))]
pub async fn block_student(
    State(state): State<AppState>,
    student: VerifiedStudent,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    BLOCKS_PER_STUDENT.count_request(&state, student.id).await?;

    let mut transaction = lock_pair(&state.pool, student.id, id).await?;
    if !queries::upsert_block(&mut transaction, &student, id, state.clock.now()).await? {
        return Err(ErrorCode::NotFound.into());
    }
    delete_friendship(&mut transaction, student.id, id).await?;
    cancel_request(&mut transaction, student.id, id).await?;
    cancel_request(&mut transaction, id, student.id).await?;
    // `mark_read_until` also locks notifications before votes.
    queries::delete_named_content_notifications(&mut transaction, student.id, id).await?;
    queries::delete_votes_between(&mut transaction, student.id, id).await?;
    transaction.commit().await?;

    state.hub.publish_event(&[id], &ServerEvent::AccountChanged);
    Ok(StatusCode::NO_CONTENT)
}

/// Removes the caller's block. It restores neither the friendship nor the votes.
#[utoipa::path(
    delete,
    path = "/blocks/{id}",
    params(("id" = Uuid, Path)),
    responses((status = 204))
)]
pub async fn unblock_student(
    State(state): State<AppState>,
    student: VerifiedStudent,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    queries::delete_block(&state.pool, student.id, id).await?;
    Ok(StatusCode::NO_CONTENT)
}
