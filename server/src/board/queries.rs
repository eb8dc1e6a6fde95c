//! Queries that posts, comments and other features share.

use sqlx::PgConnection;
use uuid::Uuid;

use crate::error::{ApiResult, ErrorCode};

pub async fn check_anonymity_allowed(
    connection: &mut PgConnection,
    school_id: Uuid,
) -> ApiResult<()> {
    let is_allowed = sqlx::query_scalar!(
        "select allows_anonymous_posts from schools where id = $1",
        school_id
    )
    .fetch_one(connection)
    .await?;
    if !is_allowed {
        return Err(ErrorCode::AnonymousPostsDisabled.into());
    }
    Ok(())
}

/// Call it before hiding or deleting comments: a trigger on `comments` updates the post, and the
/// Board locks a post before its comments.
pub async fn lock_parent_posts(
    connection: &mut PgConnection,
    comment_ids: &[Uuid],
) -> sqlx::Result<()> {
    sqlx::query!(
        "select from posts where id in (select post_id from comments where id = any($1))
         order by id for no key update",
        comment_ids,
    )
    .execute(connection)
    .await?;
    Ok(())
}
