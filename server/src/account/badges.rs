//! `GET /badges`: the unread counts.

use axum::extract::State;
use serde::Serialize;
use utoipa::ToSchema;

use crate::{auth::VerifiedStudent, error::ApiResult, extract::Json, state::AppState};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Badges {
    unread_vote_count: i64,
    friend_request_count: i64,
    unread_message_count: i64,
    unread_notification_count: i64,
}

/// Returns the counts on the tab bar and in the header.
#[utoipa::path(get, path = "/badges", responses((status = 200, body = Badges)))]
pub async fn get_badges(
    State(state): State<AppState>,
    student: VerifiedStudent,
) -> ApiResult<Json<Badges>> {
    let badges = sqlx::query_as!(
        Badges,
        r#"select count_unread_votes($1, $2) as "unread_vote_count!",
               count_friend_requests($1) as "friend_request_count!",
               count_unread_messages($1) as "unread_message_count!",
               count_unread_notifications($1, $2) as "unread_notification_count!""#,
        student.id,
        state.clock.now(),
    )
    .fetch_one(&state.pool)
    .await?;
    Ok(Json(badges))
}
