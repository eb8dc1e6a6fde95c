//! The author's side of an answer. The response and the number of queries are the same whether or
//! not the owner will see it.

use axum::{extract::State, http::StatusCode};
use chrono::{DateTime, TimeDelta, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::schemas::SendAnswerRequest;
use crate::{
    anonymity::compute_visible_at,
    auth::ActiveStudent,
    error::{ApiResult, ErrorCode},
    extract::{Json, Path},
    notifications::create::{NewNotification, NotificationKind, create_notifications},
    rate_limit::RateLimit,
    state::AppState,
    text::ANSWER,
};

const ANSWERS_PER_STUDENT: RateLimit = RateLimit {
    name: "answers_per_student",
    max_request_count: 100,
    window: TimeDelta::hours(1),
};

struct NewAnswer<'a> {
    ask_id: Uuid,
    author_id: Uuid,
    client_id: Uuid,
    text: &'a str,
    visible_at: DateTime<Utc>,
}

/// Answers a friend's Ask anonymously.
///
/// An Ask takes one answer per student. Repeating the same `clientId` and `text` changes nothing.
#[utoipa::path(
    post,
    path = "/asks/{id}/answers",
    params(("id" = Uuid, Path)),
    request_body = SendAnswerRequest,
    responses((status = 204))
)]
pub async fn send_answer(
    State(state): State<AppState>,
    ActiveStudent(student): ActiveStudent,
    Path(ask_id): Path<Uuid>,
    Json(request): Json<SendAnswerRequest>,
) -> ApiResult<StatusCode> {
    let answer = NewAnswer {
        ask_id,
        author_id: student.id,
        client_id: request.client_id,
        text: ANSWER.validate_text(&request.text, &state.text_filter)?,
        visible_at: compute_visible_at(&state),
    };
    ANSWERS_PER_STUDENT
        .count_request(&state, student.id)
        .await?;

    let mut transaction = state.pool.begin().await?;
    let owner_id = lock_visible_ask(&mut transaction, &answer)
        .await?
        .ok_or(ErrorCode::NotFound)?;
    if let Some(answer_id) = insert_answer(&mut transaction, &answer).await? {
        // Stored for a withheld answer too, and filtered on every read. Otherwise an owner who mutes
        // a word for a few seconds would learn from the notification when the answer was written.
        let notification = NewNotification {
            kind: NotificationKind::Answer,
            subject_id: Some(answer_id),
            visible_at: answer.visible_at,
        };
        create_notifications(&mut transaction, &[owner_id], notification).await?;
    } else if !is_retry(&mut transaction, &answer).await? {
        return Err(ErrorCode::AlreadyAnswered.into());
    }
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Keeps the Ask from being deleted and returns its owner, or `None` if the author cannot see it.
async fn lock_visible_ask(
    connection: &mut PgConnection,
    answer: &NewAnswer<'_>,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "select owner_id from asks
         where id = (select id from find_visible_asks($1) where id = $2)
         for key share",
        answer.author_id,
        answer.ask_id,
    )
    .fetch_optional(connection)
    .await
}

/// Returns `None` if the author already answered. A mute drops answers to Asks for all friends only:
/// a missing answer to a one-person Ask would identify the muted sender.
async fn insert_answer(
    connection: &mut PgConnection,
    answer: &NewAnswer<'_>,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "insert into answers
             (ask_id, ask_owner_id, author_id, client_id, text, visible_at, author_grade, dropped)
         select asks.id, owner_id, $2, $3, $4, $5, snapshot_grade_hint(author.school_id, grade),
             audience = 'all' and exists (
                 select from sender_mutes where sender_id = $2 and owner_id = asks.owner_id
             )
         from asks, users as author
         where asks.id = $1 and author.id = $2
         on conflict on constraint answers_one_per_author do nothing
         returning id",
        answer.ask_id,
        answer.author_id,
        answer.client_id,
        answer.text,
        answer.visible_at,
    )
    .fetch_optional(connection)
    .await
}

async fn is_retry(connection: &mut PgConnection, answer: &NewAnswer<'_>) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"select exists (
               select from answers
               where ask_id = $1 and author_id = $2 and client_id = $3 and text = $4
           ) as "exists!""#,
        answer.ask_id,
        answer.author_id,
        answer.client_id,
        answer.text,
    )
    .fetch_one(connection)
    .await
}
