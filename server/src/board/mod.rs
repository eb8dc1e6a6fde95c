//! The school Board: posts, likes and comments.
//!
//! Responses are built only from the SQL functions `find_visible_posts` and `find_visible_comments`.
//! They hold every visibility rule, and never return the author of an anonymous item.

mod comments;
mod feed;
mod likes;
mod posts;

use sqlx::PgConnection;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::{
    error::{ApiResult, ErrorCode},
    state::AppState,
};

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(
            feed::handlers::list_posts,
            posts::handlers::create_post
        ))
        .routes(routes!(feed::handlers::list_own_posts))
        .routes(routes!(feed::handlers::search_posts))
        .routes(routes!(feed::handlers::list_upcoming_dates))
        .routes(routes!(
            posts::handlers::get_post,
            posts::handlers::update_post,
            posts::handlers::delete_post
        ))
        .routes(routes!(likes::like_post, likes::unlike_post))
        .routes(routes!(
            comments::handlers::list_comments,
            comments::handlers::create_comment
        ))
        .routes(routes!(comments::handlers::delete_comment))
}

async fn check_anonymity_allowed(connection: &mut PgConnection, school_id: Uuid) -> ApiResult<()> {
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
