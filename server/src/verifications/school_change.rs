//! The start of a change of school.

use axum::extract::State;
use chrono::TimeDelta;

use crate::{
    account::me::{Me, load_me},
    auth::ActiveStudent,
    error::ApiResult,
    extract::Json,
    rate_limit::RateLimit,
    realtime::ServerEvent,
    state::AppState,
};

/// A new verification also sets the grade and the class, on which hints rely.
const SCHOOL_CHANGES_PER_STUDENT: RateLimit = RateLimit {
    name: "school_changes_per_student",
    max_request_count: 2,
    window: TimeDelta::days(30),
};

/// Makes the caller unverified, so that `POST /verifications` accepts a new school.
///
/// A verification at another school clears the friendships. One at the same school keeps them.
#[utoipa::path(post, path = "/me/school-change", responses((status = 200, body = Me)))]
pub async fn start_school_change(
    State(state): State<AppState>,
    ActiveStudent(student): ActiveStudent,
) -> ApiResult<Json<Me>> {
    SCHOOL_CHANGES_PER_STUDENT
        .count_request(&state, student.id)
        .await?;
    // `school_id` stays, because the next verification compares it with the new school.
    sqlx::query!(
        "update users set status = 'unverified' where id = $1 and status = 'verified'",
        student.id,
    )
    .execute(&state.pool)
    .await?;

    state
        .hub
        .publish_event(&[student.id], &ServerEvent::AccountChanged);
    Ok(Json(load_me(&state, student.id).await?))
}
