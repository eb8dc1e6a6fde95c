//! Each list has a statement of its own, so that its prepared plan uses the matching index.
//!
//! SQLx treats every column of a function as nullable, so the lists skip its check of column types.
//! The alternative, selecting the row as one composite value, is 5% slower per page.

use chrono::NaiveDate;
use sqlx::PgPool;
use uuid::Uuid;

use super::schemas::UpcomingDate;
use crate::{
    board::posts::{queries::VisiblePost, schemas::PostCategory},
    pagination::{Cursor, FETCH_LIMIT},
};

/// The page query of `AppState::post_feed_reader`.
pub const POST_FEED_QUERY: &str = "
    select * from find_visible_posts(request.viewer_id)
    where (created_at, id) < (request.bound_timestamp, request.bound_id)
    order by created_at desc, id desc";

pub async fn list_category_posts(
    pool: &PgPool,
    viewer_id: Uuid,
    category: PostCategory,
    upper_bound: Cursor,
) -> sqlx::Result<Vec<VisiblePost>> {
    sqlx::query_as_unchecked!(
        VisiblePost,
        "select * from find_visible_posts($1)
         where category = $2 and (created_at, id) < ($3, $4)
         order by created_at desc, id desc limit $5",
        viewer_id,
        category as PostCategory,
        upper_bound.timestamp,
        upper_bound.id,
        FETCH_LIMIT,
    )
    .fetch_all(pool)
    .await
}

pub async fn list_own_posts(
    pool: &PgPool,
    author_id: Uuid,
    upper_bound: Cursor,
) -> sqlx::Result<Vec<VisiblePost>> {
    sqlx::query_as_unchecked!(
        VisiblePost,
        "select * from find_visible_posts($1)
         where is_author and (created_at, id) < ($2, $3)
         order by created_at desc, id desc limit $4",
        author_id,
        upper_bound.timestamp,
        upper_bound.id,
        FETCH_LIMIT,
    )
    .fetch_all(pool)
    .await
}

/// Scans the signatures of the school's posts, newest first, until the page is full. It matches
/// substrings, because Korean attaches particles to words.
pub async fn search_posts(
    pool: &PgPool,
    viewer_id: Uuid,
    search_text: &str,
    upper_bound: Cursor,
) -> sqlx::Result<Vec<VisiblePost>> {
    let words: Vec<&str> = search_text.split_whitespace().collect();
    let patterns: Vec<String> = words.iter().copied().map(build_substring_pattern).collect();
    // The limit in the subquery keeps the scan of signatures an index-only scan.
    sqlx::query_scalar!(
        r#"select post as "post!: VisiblePost"
           from posts as candidate,
               lateral (
                   select post from find_visible_posts($1) post
                   where id = candidate.id and title || ' ' || body ilike all($2)
                   limit 1
               ) as matching
           where school_id = (select school_id from users where id = $1)
               and (created_at, id) < ($3, $4)
               and search_signature | (select compute_search_signature($6)) = search_signature
           order by created_at desc, id desc limit $5"#,
        viewer_id,
        &patterns,
        upper_bound.timestamp,
        upper_bound.id,
        FETCH_LIMIT,
        words.join(" "),
    )
    .fetch_all(pool)
    .await
}

/// A LIKE pattern that matches `word` literally.
fn build_substring_pattern(word: &str) -> String {
    let escaped_word = word
        .replace('\\', r"\\")
        .replace('%', r"\%")
        .replace('_', r"\_");
    format!("%{escaped_word}%")
}

pub async fn list_upcoming_dates(
    pool: &PgPool,
    viewer_id: Uuid,
    today: NaiveDate,
) -> sqlx::Result<Vec<UpcomingDate>> {
    sqlx::query_as!(
        UpcomingDate,
        r#"select id as "post_id!", category as "category!: PostCategory", title as "title!",
               event_date as "event_date!"
           from find_visible_posts($1)
           where event_date >= $2
           order by event_date, created_at, id limit 10"#,
        viewer_id,
        today,
    )
    .fetch_all(pool)
    .await
}
