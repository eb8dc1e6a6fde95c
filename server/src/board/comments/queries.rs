//! SQL for comments.

use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::labels::CommentLabels;
use crate::{
    board::posts::queries::LockedPost,
    pagination::{Cursor, FETCH_LIMIT},
};

#[derive(sqlx::Type)]
#[sqlx(type_name = "visible_comment")]
pub struct VisibleComment {
    pub id: Uuid,
    pub post_id: Uuid,
    pub text: String,
    pub has_author_label: bool,
    pub pseudonym_number: Option<i32>,
    pub hidden: bool,
    pub is_removed: bool,
    pub created_at: DateTime<Utc>,
    pub is_author: bool,
    pub author_id: Option<Uuid>,
    pub author_nickname: Option<String>,
    pub author_avatar_id: Option<Uuid>,
}

pub struct NewComment<'a> {
    pub post: &'a LockedPost,
    pub author_id: Uuid,
    pub client_id: Uuid,
    pub text: &'a str,
    pub anonymous: bool,
    pub created_at: DateTime<Utc>,
}

pub async fn list_visible_comments(
    pool: &PgPool,
    viewer_id: Uuid,
    post_id: Uuid,
    lower_bound: Cursor,
) -> sqlx::Result<Vec<VisibleComment>> {
    sqlx::query_scalar!(
        r#"select comment as "comment!: VisibleComment" from find_visible_comments($1) comment
           where post_id = $2 and (created_at, id) > ($3, $4)
           order by created_at, id limit $5"#,
        viewer_id,
        post_id,
        lower_bound.timestamp,
        lower_bound.id,
        FETCH_LIMIT,
    )
    .fetch_all(pool)
    .await
}

pub async fn find_visible_comment(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    comment_id: Uuid,
) -> sqlx::Result<Option<VisibleComment>> {
    sqlx::query_scalar!(
        r#"select comment as "comment!: VisibleComment" from find_visible_comments($1) comment
           where id = $2"#,
        viewer_id,
        comment_id,
    )
    .fetch_optional(connection)
    .await
}

/// Finds the comment that an earlier request with the same `client_id` created.
pub async fn find_original_comment_id(
    connection: &mut PgConnection,
    comment: &NewComment<'_>,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "select id from comments where author_id = $1 and post_id = $2 and client_id = $3",
        comment.author_id,
        comment.post.id,
        comment.client_id,
    )
    .fetch_optional(connection)
    .await
}

pub async fn insert_comment(
    connection: &mut PgConnection,
    comment: &NewComment<'_>,
    labels: CommentLabels,
) -> sqlx::Result<Uuid> {
    sqlx::query_scalar!(
        "insert into comments (post_id, author_id, client_id, text, anonymous, has_author_label,
             pseudonym_number, created_at)
         values ($1, $2, $3, $4, $5, $6, $7, $8)
         returning id",
        comment.post.id,
        comment.author_id,
        comment.client_id,
        comment.text,
        comment.anonymous,
        labels.has_author_label,
        labels.pseudonym_number,
        comment.created_at,
    )
    .fetch_one(connection)
    .await
}

/// Deletes the comment and its notification.
pub async fn delete_comment(
    connection: &mut PgConnection,
    post: &LockedPost,
    comment_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "with deleted_comment as (delete from comments where id = $1 returning created_at)
         delete from notifications
         where user_id = $2 and visible_at = (select created_at from deleted_comment)
             and subject_id = $1",
        comment_id,
        post.author_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}
