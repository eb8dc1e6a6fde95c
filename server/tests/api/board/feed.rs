//! The feed, its filters and upcoming dates.

use serde_json::json;
use sqlx::PgPool;

use super::helpers::{
    Authorship::{Anonymous, Named},
    create_post, create_post_with, create_titled_posts, start_board,
};
use crate::support::{MIGRATOR, list_field};

#[sqlx::test(migrator = "MIGRATOR")]
async fn feed_lists_the_newest_post_first(pool: PgPool) {
    let (app, author, reader) = start_board(pool).await;
    create_titled_posts(&app, &author, &["Older", "Newer"]).await;

    let titles = list_field(&reader, "/posts", "title").await;

    assert_eq!(titles, json!(["Newer", "Older"]));
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn second_page_is_unaffected_by_a_new_post(pool: PgPool) {
    let (app, author, reader) = start_board(pool).await;
    create_titled_posts(&app, &author, &["Oldest"]).await;
    create_titled_posts(&app, &author, &["Newer"; 20]).await;
    let first_page = reader.get_json("/posts").await;

    create_titled_posts(&app, &author, &["Newest"]).await;

    let path = format!(
        "/posts?cursor={}",
        first_page["nextCursor"].as_str().unwrap()
    );
    assert_eq!(list_field(&reader, &path, "title").await, json!(["Oldest"]));
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn category_filter_lists_one_category(pool: PgPool) {
    let (app, author, reader) = start_board(pool).await;
    for category in ["exam", "event", "general"] {
        create_post_with(&app, &author, json!({ "category": category })).await;
    }

    let categories = list_field(&reader, "/posts?category=event", "category").await;

    assert_eq!(categories, json!(["event"]));
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn own_posts_are_the_callers_named_and_anonymous_posts(pool: PgPool) {
    let (app, author, reader) = start_board(pool).await;
    let named_post = create_post(&app, &author, Named).await;
    let anonymous_post = create_post(&app, &author, Anonymous).await;
    create_post(&app, &reader, Anonymous).await;

    let ids = list_field(&author, "/posts/mine", "id").await;

    assert_eq!(ids, json!([anonymous_post["id"], named_post["id"]]));
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn upcoming_dates_start_at_the_callers_date_soonest_first(pool: PgPool) {
    let (app, author, reader) = start_board(pool).await;
    for date in ["2027-03-20", "2027-03-03", "2027-03-04"] {
        create_post_with(
            &app,
            &author,
            json!({ "category": "exam", "eventDate": date }),
        )
        .await;
    }

    let dates = list_field(&reader, "/posts/upcoming?today=2027-03-04", "eventDate").await;

    assert_eq!(dates, json!(["2027-03-04", "2027-03-20"]));
}
