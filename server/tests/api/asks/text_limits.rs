//! Length limits and the text filter for Asks, answers and muted words.

use axum_test::TestResponse;
use serde_json::json;
use sqlx::PgPool;

use super::helpers::*;
use crate::support::{GRAPHEMES, MIGRATOR, ResponseExt};

async fn assert_length_limits(
    min_length: usize,
    max_length: usize,
    submit_text: impl AsyncFn(&str) -> TestResponse,
) {
    for grapheme in GRAPHEMES {
        let submit_length = async |length| submit_text(&grapheme.repeat(length)).await;

        submit_length(min_length - 1)
            .await
            .assert_error(422, "text_too_short");
        submit_length(min_length).await.assert_status_success();
        submit_length(max_length).await.assert_status_success();
        submit_length(max_length + 1)
            .await
            .assert_error(422, "text_too_long");
    }
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn ask_has_5_to_100_graphemes(pool: PgPool) {
    let (_app, owner, _) = start_with_friends(pool).await;

    assert_length_limits(5, 100, async |text| submit_ask(&owner, text).await).await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn answer_has_1_to_300_graphemes(pool: PgPool) {
    let (app, owner, _) = start_with_friends(pool).await;
    let ask = create_ask(&owner).await;

    assert_length_limits(1, 300, async |text| {
        let author = create_friend_in_grade(&app, &owner, 2).await;
        submit_answer(&author, &ask, text).await
    })
    .await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn muted_word_has_1_to_30_graphemes(pool: PgPool) {
    let (_app, owner, _) = start_with_friends(pool).await;

    assert_length_limits(1, 30, async |word| submit_muted_word(&owner, word).await).await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn text_filter_refuses_an_ask(pool: PgPool) {
    let (_app, owner, _) = start_with_friends(pool).await;

    let response = submit_ask(&owner, "you are an idiot").await;

    response.assert_json_contains(&json!({ "code": "text_blocked", "field": "text" }));
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn text_filter_refuses_an_answer(pool: PgPool) {
    let (app, owner, author) = start_with_friends(pool).await;
    let ask = create_ask(&owner).await;

    let response = submit_answer(&author, &ask, "병신").await;

    response.assert_json_contains(&json!({ "code": "text_blocked", "field": "text" }));
    assert_eq!(app.count_rows("answers").await, 0);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn line_breaks_in_an_ask_become_single_spaces(pool: PgPool) {
    let (_app, owner, _) = start_with_friends(pool).await;

    let response = submit_ask(&owner, "Which\n\n club\r\nsuits\tme?").await;

    assert_eq!(response.expect_json()["text"], "Which club suits me?");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn text_filter_refuses_an_ask_with_an_insult_across_lines(pool: PgPool) {
    let (_app, owner, _) = start_with_friends(pool).await;

    let response = submit_ask(&owner, "you are such a\npig").await;

    response.assert_error(422, "text_blocked");
}
