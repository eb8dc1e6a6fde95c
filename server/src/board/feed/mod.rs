//! Lists of posts: the feed, the caller's own posts, search results and upcoming dates.

pub mod handlers;
pub mod queries;
mod schemas;
