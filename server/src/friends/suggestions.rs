//! `GET /friend-suggestions`.

use std::cmp::Reverse;

use axum::extract::State;
use serde::Serialize;
use utoipa::ToSchema;

use super::schemas::{Schoolmate, SchoolmateRow};
use crate::{auth::VerifiedStudent, error::ApiResult, extract::Json, state::AppState};

const MAX_SUGGESTION_COUNT: i64 = 15;

/// Candidates are the friends of this many of the caller's newest friends. Reading the friends of
/// all friends would take time quadratic in the size of the school.
const SAMPLED_FRIEND_COUNT: i64 = 30;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FriendSuggestion {
    #[serde(flatten)]
    schoolmate: Schoolmate,
    /// True only if the student is in the caller's class and chose to be suggested to classmates.
    is_classmate: bool,
}

#[derive(Serialize, ToSchema)]
pub struct FriendSuggestions {
    items: Vec<FriendSuggestion>,
}

/// Suggests classmates, then friends of friends.
///
/// It leaves out students with a request in either direction, and those whom the caller declined or
/// reported.
#[utoipa::path(
    get,
    path = "/friend-suggestions",
    responses((status = 200, body = FriendSuggestions))
)]
pub async fn list_friend_suggestions(
    State(state): State<AppState>,
    student: VerifiedStudent,
) -> ApiResult<Json<FriendSuggestions>> {
    let mut rows = sqlx::query!(
        r#"with sampled_friends as (
               select friend_id from friendships where user_id = $1
               order by created_at desc, friend_id
               limit $2
           ), friends_of_friends as (
               select friend_id as id, count(*) as sampled_mutual_count from friendships
               where user_id = any (array(select friend_id from sampled_friends))
               group by friend_id
           )
           select profile as "profile!: SchoolmateRow", is_classmate as "is_classmate!"
           from list_schoolmates($1)
           left join friends_of_friends using (id)
           where (is_classmate or sampled_mutual_count > 0) and id <> $1 and id not in (
               select friend_id from friendships where user_id = $1
               union all
               select addressee_id from friend_requests where requester_id = $1 and not is_cancelled
               union all
               select requester_id from friend_requests where addressee_id = $1
               union all
               -- Dismissed reports count too, or the suggestions would show a report's outcome.
               select target_id from reports where reporter_id = $1
           )
           order by is_classmate desc, sampled_mutual_count desc nulls last, nickname_key
           limit $3"#,
        student.id,
        SAMPLED_FRIEND_COUNT,
        MAX_SUGGESTION_COUNT,
    )
    .fetch_all(&state.pool)
    .await?;
    rows.sort_by_key(|row| Reverse((row.is_classmate, row.profile.mutual_friend_count)));

    let items = rows
        .into_iter()
        .map(|row| FriendSuggestion {
            schoolmate: Schoolmate::new(&state, row.profile),
            is_classmate: row.is_classmate,
        })
        .collect();
    Ok(Json(FriendSuggestions { items }))
}
