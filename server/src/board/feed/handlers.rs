//! HTTP handlers for lists of posts.

use axum::extract::State;

use super::{
    queries,
    schemas::{PostFeedQuery, PostSearchQuery, UpcomingDates, UpcomingDatesQuery},
};
use crate::{
    auth::{SchoolMember, VerifiedStudent},
    board::posts::{queries::VisiblePost, rules::validate_date, schemas::Post},
    error::ApiResult,
    extract::{Json, Query},
    pagination::{Cursor, Page, PageQuery},
    state::AppState,
    text::SEARCH_QUERY,
};

/// Lists the posts of the caller's school, newest first.
#[utoipa::path(
    get,
    path = "/posts",
    params(PostFeedQuery, PageQuery),
    responses((status = 200, body = Page<Post>))
)]
pub async fn list_posts(
    State(state): State<AppState>,
    viewer: SchoolMember,
    Query(filter): Query<PostFeedQuery>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<Post>>> {
    let upper_bound = page.get_upper_bound();
    let posts = match filter.category {
        Some(category) => {
            queries::list_category_posts(&state.pool, viewer.id, category, upper_bound).await?
        }
        None => {
            state
                .post_feed_reader
                .load_rows(viewer.id, upper_bound)
                .await?
        }
    };
    Ok(Json(build_page(&state, posts)))
}

/// Lists the caller's own posts, anonymous or not, newest first.
#[utoipa::path(
    get,
    path = "/posts/mine",
    params(PageQuery),
    responses((status = 200, body = Page<Post>))
)]
pub async fn list_own_posts(
    State(state): State<AppState>,
    author: VerifiedStudent,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<Post>>> {
    let posts = queries::list_own_posts(&state.pool, author.id, page.get_upper_bound()).await?;
    Ok(Json(build_page(&state, posts)))
}

/// Searches the titles and bodies of the school's posts, newest first. Authors are not searched.
#[utoipa::path(
    get,
    path = "/posts/search",
    params(PostSearchQuery, PageQuery),
    responses((status = 200, body = Page<Post>))
)]
pub async fn search_posts(
    State(state): State<AppState>,
    viewer: SchoolMember,
    Query(search): Query<PostSearchQuery>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<Post>>> {
    let search_text = SEARCH_QUERY.validate_format(&search.q)?;
    let posts =
        queries::search_posts(&state.pool, viewer.id, search_text, page.get_upper_bound()).await?;
    Ok(Json(build_page(&state, posts)))
}

/// Lists the school's next 10 exam and event dates, from `today` on.
#[utoipa::path(
    get,
    path = "/posts/upcoming",
    params(UpcomingDatesQuery),
    responses((status = 200, body = UpcomingDates))
)]
pub async fn list_upcoming_dates(
    State(state): State<AppState>,
    viewer: SchoolMember,
    Query(query): Query<UpcomingDatesQuery>,
) -> ApiResult<Json<UpcomingDates>> {
    validate_date("today", query.today)?;
    let items = queries::list_upcoming_dates(&state.pool, viewer.id, query.today).await?;
    Ok(Json(UpcomingDates { items }))
}

fn build_page(state: &AppState, posts: Vec<VisiblePost>) -> Page<Post> {
    Page::from_rows(posts, |post| Cursor::new(post.created_at, post.id))
        .map(|post| Post::new(state, post))
}
