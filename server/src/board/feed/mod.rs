//! Lists of posts: the feed, the caller's own posts, search results and upcoming dates.

pub mod handlers;
mod queries;
mod schemas;
