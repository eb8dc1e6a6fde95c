//! The school Board: posts, likes and comments.
//!
//! Responses are built only from the SQL functions `find_visible_posts` and `find_visible_comments`.
//! They hold every visibility rule, and never return the author of an anonymous item.

mod comments;
mod feed;
mod likes;
mod posts;
mod queries;

use utoipa_axum::{router::OpenApiRouter, routes};

use self::queries::check_anonymity_allowed;
pub use self::{
    feed::queries::POST_FEED_QUERY, posts::queries::VisiblePost, queries::lock_parent_posts,
};
use crate::state::AppState;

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
