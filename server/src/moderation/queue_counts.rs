//! `GET /moderation/counts`.

use axum::extract::State;
use serde::Serialize;
use utoipa::ToSchema;

use crate::{auth::Moderator, error::ApiResult, extract::Json, state::AppState};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct QueueCounts {
    case_count: i64,
    verification_count: i64,
}

/// Returns the lengths of the two queues of the caller's school.
#[utoipa::path(get, path = "/moderation/counts", responses((status = 200, body = QueueCounts)))]
pub async fn get_queue_counts(
    State(state): State<AppState>,
    moderator: Moderator,
) -> ApiResult<Json<QueueCounts>> {
    let counts = sqlx::query_as!(
        QueueCounts,
        r#"select
               (select count(*) from report_cases where school_id = $1 and state = 'open')
                   as "case_count!",
               (select count(*) from verifications where school_id = $1 and state = 'pending')
                   as "verification_count!""#,
        moderator.school_id,
    )
    .fetch_one(&state.pool)
    .await?;
    Ok(Json(counts))
}
