//! HTTP handlers for comments.

use axum::{extract::State, http::StatusCode};
use chrono::TimeDelta;
use sqlx::PgConnection;
use uuid::Uuid;

use super::{
    labels::assign_labels,
    queries::{self, NewComment},
    schemas::{Comment, CreateCommentRequest},
};
use crate::{
    auth::{ActiveStudent, SchoolMember, VerifiedStudent},
    board::{
        check_anonymity_allowed,
        posts::queries::{load_visible_post, lock_visible_post},
    },
    error::{ApiResult, ErrorCode},
    extract::{Json, Path, Query},
    notifications::create::{NewNotification, NotificationKind, create_notifications},
    pagination::{Cursor, Page, PageQuery},
    rate_limit::RateLimit,
    state::AppState,
    text::COMMENT,
};

const COMMENTS_PER_STUDENT: RateLimit = RateLimit {
    name: "comments_per_student",
    max_request_count: 60,
    window: TimeDelta::minutes(10),
};

/// Lists the comments of a post, oldest first.
#[utoipa::path(
    get,
    path = "/posts/{id}/comments",
    params(("id" = Uuid, Path), PageQuery),
    responses((status = 200, body = Page<Comment>))
)]
pub async fn list_comments(
    State(state): State<AppState>,
    viewer: SchoolMember,
    Path(post_id): Path<Uuid>,
    Query(query): Query<PageQuery>,
) -> ApiResult<Json<Page<Comment>>> {
    let lower_bound = query.get_lower_bound();
    let comments =
        queries::list_visible_comments(&state.pool, viewer.id, post_id, lower_bound).await?;
    if comments.is_empty() {
        // Distinguishes a post without comments from one that the viewer may not see.
        load_visible_post(&state.pool, viewer.id, post_id).await?;
    }
    let page = Page::from_rows(comments, |comment| {
        Cursor::new(comment.created_at, comment.id)
    });
    Ok(Json(page.map(|comment| Comment::new(&state, comment))))
}

/// Comments on a post. A repeated `clientId` returns the original comment.
#[utoipa::path(
    post,
    path = "/posts/{id}/comments",
    params(("id" = Uuid, Path)),
    request_body = CreateCommentRequest,
    responses((status = 200, body = Comment))
)]
pub async fn create_comment(
    State(state): State<AppState>,
    ActiveStudent(author): ActiveStudent,
    Path(post_id): Path<Uuid>,
    Json(request): Json<CreateCommentRequest>,
) -> ApiResult<Json<Comment>> {
    let text = COMMENT.validate_text(&request.text, &state.text_filter)?;
    COMMENTS_PER_STUDENT
        .count_request(&state, author.id)
        .await?;

    let mut transaction = state.pool.begin().await?;
    let post = lock_visible_post(&mut transaction, author.id, post_id).await?;
    let new_comment = NewComment {
        post: &post,
        author_id: author.id,
        client_id: request.client_id,
        text,
        anonymous: request.anonymous,
        // Read under the post's lock, so that comments commit in the order of their cursors.
        created_at: state.clock.now(),
    };
    let original_id = queries::find_original_comment_id(&mut transaction, &new_comment).await?;
    let comment_id = match original_id {
        Some(comment_id) => comment_id,
        None => store_comment(&mut transaction, author.school_id, &new_comment).await?,
    };
    let comment = queries::find_visible_comment(&mut transaction, author.id, comment_id)
        .await?
        .ok_or(ErrorCode::NotFound)?;
    transaction.commit().await?;
    Ok(Json(Comment::new(&state, comment)))
}

/// Deletes the caller's comment. A suspended student may do so too.
#[utoipa::path(
    delete,
    path = "/comments/{id}",
    params(("id" = Uuid, Path)),
    responses((status = 204))
)]
pub async fn delete_comment(
    State(state): State<AppState>,
    author: VerifiedStudent,
    Path(comment_id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    let mut transaction = state.pool.begin().await?;
    let comment = queries::find_visible_comment(&mut transaction, author.id, comment_id)
        .await?
        .filter(|comment| comment.is_author)
        .ok_or(ErrorCode::NotFound)?;
    let post = lock_visible_post(&mut transaction, author.id, comment.post_id).await?;
    queries::delete_comment(&mut transaction, &post, comment_id).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

async fn store_comment(
    connection: &mut PgConnection,
    school_id: Uuid,
    comment: &NewComment<'_>,
) -> ApiResult<Uuid> {
    if comment.anonymous {
        check_anonymity_allowed(connection, school_id).await?;
    }
    let labels = assign_labels(
        connection,
        comment.post,
        comment.author_id,
        comment.anonymous,
    )
    .await?;
    let comment_id = queries::insert_comment(connection, comment, labels).await?;
    notify_post_author(connection, comment_id, comment).await?;
    Ok(comment_id)
}

/// Notifies the post's author of exactly the comments by others that the author can see.
async fn notify_post_author(
    connection: &mut PgConnection,
    comment_id: Uuid,
    comment: &NewComment<'_>,
) -> sqlx::Result<()> {
    let Some(post_author_id) = comment.post.author_id.filter(|id| *id != comment.author_id) else {
        return Ok(());
    };
    let visible_comment =
        queries::find_visible_comment(connection, post_author_id, comment_id).await?;
    // The insert runs without a recipient too. If it were skipped, a faster response would tell a
    // named commenter that a student whom they block wrote this anonymous post.
    let recipient_id = visible_comment.map(|_| post_author_id);
    let notification = NewNotification {
        kind: NotificationKind::Comment,
        subject_id: Some(comment_id),
        visible_at: comment.created_at,
    };
    create_notifications(connection, recipient_id.as_slice(), notification).await
}
