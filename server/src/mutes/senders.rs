//! Muted senders. A mute is checked once, when an answer is written, so neither adding nor deleting
//! one changes another delivered answer.

use axum::{extract::State, http::StatusCode};
use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    answers::queries::drop_answer,
    auth::VerifiedStudent,
    error::{ApiResult, ErrorCode},
    extract::{Json, Path, Query},
    pagination::{Cursor, FETCH_LIMIT, Page, PageQuery},
    state::AppState,
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SenderMute {
    id: Uuid,
    /// The question to which the muted answer replied.
    ask_text: String,
    /// When the caller muted the sender.
    created_at: DateTime<Utc>,
}

/// Removes an answer and drops its sender's later answers to the caller's Asks for all friends.
///
/// An answer to an Ask for chosen friends is refused with `forbidden`. The caller could otherwise
/// mute known students until a single one can still answer, who would be told that they blend in.
#[utoipa::path(
    post,
    path = "/answers/{id}/mute",
    params(("id" = Uuid, Path)),
    responses((status = 204))
)]
pub async fn mute_sender(
    State(state): State<AppState>,
    student: VerifiedStudent,
    Path(answer_id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    if !drop_answer(&mut *transaction, student.id, answer_id, now).await? {
        return Err(ErrorCode::NotFound.into());
    }
    // `do nothing` would return no row for a repeated request.
    sqlx::query_scalar!(
        "insert into sender_mutes (owner_id, sender_id, answer_id, ask_text, created_at)
         select owner_id, author_id, answers.id, asks.text, $2
         from answers
         join asks on asks.id = ask_id
         where answers.id = $1 and audience = 'all'
         on conflict (answer_id) do update set created_at = sender_mutes.created_at
         returning id",
        answer_id,
        now,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or(ErrorCode::Forbidden)?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Lists the caller's mutes, newest first: one entry per muted answer.
#[utoipa::path(
    get,
    path = "/mutes/senders",
    params(PageQuery),
    responses((status = 200, body = Page<SenderMute>))
)]
pub async fn list_sender_mutes(
    State(state): State<AppState>,
    student: VerifiedStudent,
    Query(query): Query<PageQuery>,
) -> ApiResult<Json<Page<SenderMute>>> {
    let upper_bound = query.get_upper_bound();
    let mutes = sqlx::query_as!(
        SenderMute,
        "select id, ask_text, created_at from sender_mutes
         where owner_id = $1 and (created_at, id) < ($2, $3)
         order by created_at desc, id desc
         limit $4",
        student.id,
        upper_bound.timestamp,
        upper_bound.id,
        FETCH_LIMIT,
    )
    .fetch_all(&state.pool)
    .await?;
    let page = Page::from_rows(mutes, |mute| Cursor::new(mute.created_at, mute.id));
    Ok(Json(page))
}

/// Deletes one entry of the caller's muted list. Removed and dropped answers do not return.
#[utoipa::path(
    delete,
    path = "/mutes/senders/{id}",
    params(("id" = Uuid, Path)),
    responses((status = 204))
)]
pub async fn delete_sender_mute(
    State(state): State<AppState>,
    student: VerifiedStudent,
    Path(mute_id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    sqlx::query!(
        "delete from sender_mutes where id = $1 and owner_id = $2",
        mute_id,
        student.id,
    )
    .execute(&state.pool)
    .await?;
    Ok(StatusCode::NO_CONTENT)
}
