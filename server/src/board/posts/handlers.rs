//! HTTP handlers for one post.

use axum::{extract::State, http::StatusCode};
use chrono::TimeDelta;
use uuid::Uuid;

use super::{
    queries::{self, NewPost},
    rules::{subtract_ids, validate_content},
    schemas::{CreatePostRequest, Post, PostContent},
};
use crate::{
    auth::{ActiveStudent, SchoolMember, VerifiedStudent},
    board::check_anonymity_allowed,
    error::ApiResult,
    extract::{Json, Path},
    rate_limit::RateLimit,
    state::AppState,
    uploads::attachments::{attach_uploads, discard_uploads},
};

const POSTS_PER_STUDENT: RateLimit = RateLimit {
    name: "posts_per_student",
    max_request_count: 30,
    window: TimeDelta::hours(1),
};

const POST_EDITS_PER_STUDENT: RateLimit = RateLimit {
    name: "post_edits_per_student",
    max_request_count: 60,
    window: TimeDelta::hours(1),
};

/// Creates a post on the caller's Board. A repeated `clientId` returns the original post.
#[utoipa::path(
    post,
    path = "/posts",
    request_body = CreatePostRequest,
    responses((status = 200, body = Post))
)]
pub async fn create_post(
    State(state): State<AppState>,
    ActiveStudent(author): ActiveStudent,
    Json(request): Json<CreatePostRequest>,
) -> ApiResult<Json<Post>> {
    let content = validate_content(&request.content, &state.text_filter)?;
    POSTS_PER_STUDENT.count_request(&state, author.id).await?;
    let new_post = NewPost {
        author: &author,
        client_id: request.client_id,
        anonymous: request.anonymous,
        content: &content,
        created_at: state.clock.now(),
    };

    let mut transaction = state.pool.begin().await?;
    let post_id = match queries::insert_post(&mut transaction, &new_post).await? {
        Some(post_id) => {
            if request.anonymous {
                check_anonymity_allowed(&mut transaction, author.school_id).await?;
            }
            attach_uploads(&mut transaction, author.id, &content.photo_ids).await?;
            post_id
        }
        None => queries::load_original_post_id(&mut transaction, &new_post).await?,
    };
    let post = queries::load_visible_post(&mut *transaction, author.id, post_id).await?;
    transaction.commit().await?;
    Ok(Json(Post::new(&state, post)))
}

/// Returns one post.
#[utoipa::path(
    get,
    path = "/posts/{id}",
    params(("id" = Uuid, Path)),
    responses((status = 200, body = Post))
)]
pub async fn get_post(
    State(state): State<AppState>,
    viewer: SchoolMember,
    Path(post_id): Path<Uuid>,
) -> ApiResult<Json<Post>> {
    let post = queries::load_visible_post(&state.pool, viewer.id, post_id).await?;
    Ok(Json(Post::new(&state, post)))
}

/// Replaces the content of the caller's post. Whether it is anonymous cannot change.
#[utoipa::path(
    put,
    path = "/posts/{id}",
    params(("id" = Uuid, Path)),
    request_body = PostContent,
    responses((status = 200, body = Post))
)]
pub async fn update_post(
    State(state): State<AppState>,
    ActiveStudent(author): ActiveStudent,
    Path(post_id): Path<Uuid>,
    Json(request): Json<PostContent>,
) -> ApiResult<Json<Post>> {
    let content = validate_content(&request, &state.text_filter)?;
    POST_EDITS_PER_STUDENT
        .count_request(&state, author.id)
        .await?;

    let mut transaction = state.pool.begin().await?;
    let original = queries::lock_own_post(&mut transaction, author.id, post_id).await?;
    if original.anonymous {
        check_anonymity_allowed(&mut transaction, author.school_id).await?;
    }
    let added_photo_ids = subtract_ids(&content.photo_ids, &original.photo_ids);
    let removed_photo_ids = subtract_ids(&original.photo_ids, &content.photo_ids);
    attach_uploads(&mut transaction, author.id, &added_photo_ids).await?;
    discard_uploads(&mut transaction, &removed_photo_ids).await?;
    queries::update_content(&mut transaction, post_id, &content, state.clock.now()).await?;
    let post = queries::load_visible_post(&mut *transaction, author.id, post_id).await?;
    transaction.commit().await?;
    Ok(Json(Post::new(&state, post)))
}

/// Deletes the caller's post with its photos and comments. A suspended student may do so too.
#[utoipa::path(
    delete,
    path = "/posts/{id}",
    params(("id" = Uuid, Path)),
    responses((status = 204))
)]
pub async fn delete_post(
    State(state): State<AppState>,
    author: VerifiedStudent,
    Path(post_id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    let mut transaction = state.pool.begin().await?;
    let post = queries::lock_own_post(&mut transaction, author.id, post_id).await?;
    discard_uploads(&mut transaction, &post.photo_ids).await?;
    queries::delete_post(&mut transaction, &post).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}
