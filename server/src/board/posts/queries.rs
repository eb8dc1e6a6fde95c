//! SQL for one post.

use chrono::{DateTime, NaiveDate, Utc};
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::{rules::ValidatedContent, schemas::PostCategory};
use crate::{
    auth::VerifiedStudent,
    error::{ApiResult, ErrorCode},
};

#[derive(sqlx::FromRow, sqlx::Type)]
#[sqlx(type_name = "visible_post")]
pub struct VisiblePost {
    pub id: Uuid,
    pub category: PostCategory,
    pub title: String,
    pub body: String,
    pub photo_ids: Vec<Uuid>,
    pub event_date: Option<NaiveDate>,
    pub hidden: bool,
    pub is_removed: bool,
    pub like_count: i32,
    pub comment_count: i32,
    pub created_at: DateTime<Utc>,
    pub edited_at: Option<DateTime<Utc>>,
    pub is_liked: bool,
    pub is_author: bool,
    pub author_id: Option<Uuid>,
    pub author_nickname: Option<String>,
    pub author_avatar_id: Option<Uuid>,
}

/// Holds the author of an anonymous post too, so it must never derive `Serialize`.
pub struct LockedPost {
    pub id: Uuid,
    pub author_id: Option<Uuid>,
    pub anonymous: bool,
    pub photo_ids: Vec<Uuid>,
}

pub struct NewPost<'a> {
    pub author: &'a VerifiedStudent,
    pub client_id: Uuid,
    pub anonymous: bool,
    pub content: &'a ValidatedContent<'a>,
    pub created_at: DateTime<Utc>,
}

pub async fn load_visible_post(
    executor: impl PgExecutor<'_>,
    viewer_id: Uuid,
    post_id: Uuid,
) -> ApiResult<VisiblePost> {
    let post = sqlx::query_scalar!(
        r#"select post as "post!: VisiblePost" from find_visible_posts($1) post where id = $2"#,
        viewer_id,
        post_id,
    )
    .fetch_optional(executor)
    .await?;
    Ok(post.ok_or(ErrorCode::NotFound)?)
}

/// Every write to a post, its likes or its comments takes this lock first.
pub async fn lock_visible_post(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    post_id: Uuid,
) -> ApiResult<LockedPost> {
    let post = sqlx::query_as!(
        LockedPost,
        "select id, author_id, anonymous, photo_ids from posts
         where id = (select id from find_visible_posts($1) where id = $2)
         for no key update",
        viewer_id,
        post_id,
    )
    .fetch_optional(connection)
    .await?;
    Ok(post.ok_or(ErrorCode::NotFound)?)
}

pub async fn lock_own_post(
    connection: &mut PgConnection,
    author_id: Uuid,
    post_id: Uuid,
) -> ApiResult<LockedPost> {
    let post = lock_visible_post(connection, author_id, post_id).await?;
    if post.author_id != Some(author_id) {
        return Err(ErrorCode::NotFound.into());
    }
    Ok(post)
}

/// Returns `None` if the author already has a post with this `client_id`. A concurrent duplicate
/// waits here until the first request commits.
pub async fn insert_post(
    connection: &mut PgConnection,
    post: &NewPost<'_>,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "insert into posts (school_id, author_id, client_id, anonymous, category, title, body,
             photo_ids, event_date, created_at)
         values ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
         on conflict (author_id, client_id) do nothing
         returning id",
        post.author.school_id,
        post.author.id,
        post.client_id,
        post.anonymous,
        post.content.category as PostCategory,
        post.content.title,
        post.content.body,
        &post.content.photo_ids,
        post.content.event_date,
        post.created_at,
    )
    .fetch_optional(connection)
    .await
}

pub async fn load_original_post_id(
    connection: &mut PgConnection,
    duplicate: &NewPost<'_>,
) -> sqlx::Result<Uuid> {
    sqlx::query_scalar!(
        "select id from posts where author_id = $1 and client_id = $2",
        duplicate.author.id,
        duplicate.client_id,
    )
    .fetch_one(connection)
    .await
}

/// Leaves `edited_at` as it is if `content` equals the stored content.
pub async fn update_content(
    connection: &mut PgConnection,
    post_id: Uuid,
    content: &ValidatedContent<'_>,
    edited_at: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "update posts
         set category = $2, title = $3, body = $4, photo_ids = $5, event_date = $6, edited_at = $7
         where id = $1
             and (category, title, body, photo_ids, event_date) is distinct from ($2, $3, $4, $5, $6)",
        post_id,
        content.category as PostCategory,
        content.title,
        content.body,
        &content.photo_ids,
        content.event_date,
        edited_at,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Deletes the post with its likes, its comments and their notifications.
pub async fn delete_post(connection: &mut PgConnection, post: &LockedPost) -> sqlx::Result<()> {
    sqlx::query!(
        "with deleted_notifications as (
             delete from notifications
             where user_id = $2
                 and (subject_id, visible_at) in (select id, created_at from comments where post_id = $1)
         )
         delete from posts where id = $1",
        post.id,
        post.author_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}
