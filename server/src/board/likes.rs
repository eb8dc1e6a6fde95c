//! Likes are a count: no route lists who liked a post, and the author is not notified.

use axum::extract::State;
use chrono::TimeDelta;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::posts::queries::lock_visible_post;
use crate::{
    auth::ActiveStudent,
    error::ApiResult,
    extract::{Json, Path},
    rate_limit::RateLimit,
    state::AppState,
};

const LIKES_PER_STUDENT: RateLimit = RateLimit {
    name: "likes_per_student",
    max_request_count: 120,
    window: TimeDelta::minutes(1),
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PostLikes {
    is_liked: bool,
    like_count: i32,
}

/// Likes a post. Repeating the request changes nothing.
#[utoipa::path(
    put,
    path = "/posts/{id}/like",
    params(("id" = Uuid, Path)),
    responses((status = 200, body = PostLikes))
)]
pub async fn like_post(
    State(state): State<AppState>,
    ActiveStudent(student): ActiveStudent,
    Path(post_id): Path<Uuid>,
) -> ApiResult<Json<PostLikes>> {
    set_like(&state, student.id, post_id, true).await.map(Json)
}

/// Removes the caller's like. Repeating the request changes nothing.
#[utoipa::path(
    delete,
    path = "/posts/{id}/like",
    params(("id" = Uuid, Path)),
    responses((status = 200, body = PostLikes))
)]
pub async fn unlike_post(
    State(state): State<AppState>,
    ActiveStudent(student): ActiveStudent,
    Path(post_id): Path<Uuid>,
) -> ApiResult<Json<PostLikes>> {
    set_like(&state, student.id, post_id, false).await.map(Json)
}

async fn set_like(
    state: &AppState,
    student_id: Uuid,
    post_id: Uuid,
    is_liked: bool,
) -> ApiResult<PostLikes> {
    LIKES_PER_STUDENT.count_request(state, student_id).await?;

    let mut transaction = state.pool.begin().await?;
    lock_visible_post(&mut transaction, student_id, post_id).await?;
    let like_count = sqlx::query_scalar!(
        "with added as (
             insert into post_likes (user_id, post_id) select $1, $2 where $3
             on conflict do nothing returning post_id
         ), removed as (
             delete from post_likes where user_id = $1 and post_id = $2 and not $3 returning post_id
         )
         update posts
         set like_count = like_count + (select count(*) from added) - (select count(*) from removed)
         where id = $2
         returning like_count",
        student_id,
        post_id,
        is_liked,
    )
    .fetch_one(&mut *transaction)
    .await?;
    transaction.commit().await?;
    Ok(PostLikes {
        is_liked,
        like_count,
    })
}
