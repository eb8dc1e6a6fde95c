//! Creating, editing and deleting a post.

use chrono::TimeDelta;
use futures_util::future::join_all;
use serde_json::json;
use sqlx::PgPool;

use super::helpers::{
    Authorship::{Anonymous, Named},
    build_post_request, create_comment, create_post, delete_post, get_like_path, get_post_path,
    start_board, submit_edit, submit_post,
};
use crate::support::{MIGRATOR, ResponseExt};

#[sqlx::test(migrator = "MIGRATOR")]
async fn named_post_shows_its_trimmed_content_and_its_author(pool: PgPool) {
    let (app, author, reader) = start_board(pool).await;
    let content = json!({
        "anonymous": false, "category": "exam", "title": " Math midterm ", "body": "Chapter 3\n",
        "eventDate": "2027-03-10",
    });

    let post = submit_post(&author, content).await.expect_json();

    let expected_post = json!({
        "id": post["id"], "category": "exam", "title": "Math midterm", "body": "Chapter 3",
        "photos": [], "eventDate": "2027-03-10",
        "author": { "id": author.id, "nickname": "Minseo", "avatarUrl": null },
        "isAuthor": false, "hidden": false, "isRemoved": false,
        "isLiked": false, "likeCount": 0, "commentCount": 0,
        "createdAt": app.state.clock.now(), "editedAt": null,
    });
    assert_eq!(reader.get_json(&get_post_path(&post)).await, expected_post);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn concurrent_retries_create_one_post(pool: PgPool) {
    let (app, author, _) = start_board(pool).await;
    let request = build_post_request(json!({ "photoUrls": [app.insert_upload(&author).await] }));

    let responses = join_all((0..4).map(|_| submit_post(&author, request.clone()))).await;

    for response in &responses {
        assert_eq!(response.expect_json(), responses[0].expect_json());
    }
    assert_eq!(app.count_rows("posts").await, 1);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn edit_replaces_the_content_and_records_its_time(pool: PgPool) {
    let (app, author, reader) = start_board(pool).await;
    let post = create_post(&app, &author, Named).await;
    app.clock.advance_by(TimeDelta::minutes(5));

    submit_edit(&author, &post, json!({ "title": "Owner found" }))
        .await
        .expect_json();

    let edited_post = reader.get_json(&get_post_path(&post)).await;
    assert_eq!(edited_post["title"], "Owner found");
    assert_eq!(edited_post["editedAt"], json!(app.state.clock.now()));
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn edit_without_a_change_is_not_recorded(pool: PgPool) {
    let (app, author, _) = start_board(pool).await;
    let post = create_post(&app, &author, Named).await;

    let response = submit_edit(&author, &post, json!({})).await;

    assert_eq!(response.expect_json(), post);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn edit_with_blocked_text_changes_nothing(pool: PgPool) {
    let (app, author, _) = start_board(pool).await;
    let post = create_post(&app, &author, Named).await;

    let response = submit_edit(&author, &post, json!({ "body": "you are an idiot" })).await;

    response.assert_error(422, "text_blocked");
    assert_eq!(author.get_json(&get_post_path(&post)).await, post);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn deleting_a_post_removes_every_row_that_refers_to_it(pool: PgPool) {
    let (app, author, reader) = start_board(pool).await;
    let post = create_post(&app, &author, Named).await;
    create_comment(&app, &reader, &post, Anonymous).await;
    reader.put(&get_like_path(&post)).await.expect_json();

    delete_post(&author, &post).await;

    for table in [
        "posts",
        "comments",
        "comment_pseudonyms",
        "post_likes",
        "notifications",
    ] {
        assert_eq!(app.count_rows(table).await, 0, "table: {table}");
    }
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn general_post_cannot_have_a_date(pool: PgPool) {
    let (_app, author, _) = start_board(pool).await;

    let response = submit_post(&author, json!({ "eventDate": "2027-03-10" })).await;

    response.assert_error(400, "invalid_request");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn date_outside_the_supported_years_is_refused(pool: PgPool) {
    let (_app, author, _) = start_board(pool).await;
    let content = json!({ "category": "exam", "eventDate": "-9999-03-10" });

    let response = submit_post(&author, content).await;

    response.assert_error(400, "invalid_request");
}
