//! Length limits, rate limits and the text filter on the Board.

use axum_test::TestResponse;
use serde_json::{Value, json};
use sqlx::PgPool;

use super::helpers::{
    Authorship::Named, build_comment_request, create_comment, create_post, start_board,
    submit_comment, submit_post,
};
use crate::support::{GRAPHEMES, MIGRATOR, ResponseExt};

#[track_caller]
fn assert_field_error(response: &TestResponse, expected_code: &str, expected_field: &str) {
    response.assert_error(422, expected_code);
    assert_eq!(response.json::<Value>()["field"], expected_field);
}

async fn assert_max_length(
    field: &str,
    max_length: usize,
    submit_text: impl AsyncFn(String) -> TestResponse,
) {
    for grapheme in GRAPHEMES {
        submit_text(grapheme.repeat(max_length))
            .await
            .assert_status_ok();

        let response = submit_text(grapheme.repeat(max_length + 1)).await;
        assert_field_error(&response, "text_too_long", field);
    }
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn title_has_at_most_60_characters(pool: PgPool) {
    let (_app, author, _) = start_board(pool).await;

    assert_max_length("title", 60, async |title| {
        submit_post(&author, json!({ "title": title })).await
    })
    .await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn body_has_at_most_2000_characters(pool: PgPool) {
    let (_app, author, _) = start_board(pool).await;

    assert_max_length("body", 2000, async |body| {
        submit_post(&author, json!({ "body": body })).await
    })
    .await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn comment_has_at_most_500_characters(pool: PgPool) {
    let (app, author, _) = start_board(pool).await;
    let post = create_post(&app, &author, Named).await;

    assert_max_length("text", 500, async |text| {
        submit_comment(&author, &post, &build_comment_request(&text, Named)).await
    })
    .await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn search_text_has_at_most_60_characters(pool: PgPool) {
    let (_app, _, reader) = start_board(pool).await;

    assert_max_length("q", 60, async |text| {
        reader.get("/posts/search").add_query_param("q", text).await
    })
    .await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn title_of_one_character_needs_no_body(pool: PgPool) {
    let (_app, author, _) = start_board(pool).await;

    for title in GRAPHEMES {
        let response = submit_post(&author, json!({ "title": title, "body": "" })).await;

        assert_eq!(response.expect_json()["title"], title);
    }
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn blank_title_is_refused(pool: PgPool) {
    let (_app, author, _) = start_board(pool).await;

    let response = submit_post(&author, json!({ "title": " \n" })).await;

    assert_field_error(&response, "text_too_short", "title");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn comment_has_at_least_one_character(pool: PgPool) {
    let (app, author, _) = start_board(pool).await;
    let post = create_post(&app, &author, Named).await;

    for text in GRAPHEMES {
        submit_comment(&author, &post, &build_comment_request(text, Named))
            .await
            .assert_status_ok();
    }
    let response = submit_comment(&author, &post, &build_comment_request(" ", Named)).await;

    assert_field_error(&response, "text_too_short", "text");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn blocked_text_in_a_post_names_its_field(pool: PgPool) {
    let (app, author, _) = start_board(pool).await;

    for field in ["title", "body"] {
        let response = submit_post(&author, json!({ field: "you are an idiot" })).await;

        assert_field_error(&response, "text_blocked", field);
    }
    assert_eq!(app.count_rows("posts").await, 0);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn blocked_text_in_a_comment_is_refused(pool: PgPool) {
    let (app, author, _) = start_board(pool).await;
    let post = create_post(&app, &author, Named).await;

    let response = submit_comment(&author, &post, &build_comment_request("병신", Named)).await;

    assert_field_error(&response, "text_blocked", "text");
    assert_eq!(app.count_rows("comments").await, 0);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn student_can_create_30_posts_in_an_hour(pool: PgPool) {
    let (app, author, _) = start_board(pool).await;
    for _ in 0..30 {
        create_post(&app, &author, Named).await;
    }

    let response = submit_post(&author, json!({})).await;

    response.assert_error(429, "rate_limited");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn student_can_create_60_comments_in_10_minutes(pool: PgPool) {
    let (app, author, _) = start_board(pool).await;
    let post = create_post(&app, &author, Named).await;
    for _ in 0..60 {
        create_comment(&app, &author, &post, Named).await;
    }

    let response = submit_comment(&author, &post, &build_comment_request("Hi", Named)).await;

    response.assert_error(429, "rate_limited");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn line_breaks_in_a_title_become_single_spaces(pool: PgPool) {
    let (_app, author, _) = start_board(pool).await;

    let response = submit_post(&author, json!({ "title": "Lost\n\nkeys" })).await;

    assert_eq!(response.expect_json()["title"], "Lost keys");
}
