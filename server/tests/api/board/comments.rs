//! Creating, listing and deleting comments.

use futures_util::future::join_all;
use serde_json::json;
use sqlx::PgPool;

use super::helpers::{
    Authorship::{Anonymous, Named},
    build_comment_request, create_comment, create_post, delete_comment, get_comments_path,
    list_comment_field, set_hidden, start_board, submit_comment,
};
use crate::support::{MIGRATOR, ResponseExt, get_id, list_field};

#[sqlx::test(migrator = "MIGRATOR")]
async fn comments_are_paged_oldest_first(pool: PgPool) {
    let (app, author, reader) = start_board(pool).await;
    let post = create_post(&app, &author, Named).await;
    let mut ids = Vec::new();
    for _ in 0..21 {
        ids.push(get_id(&create_comment(&app, &reader, &post, Named).await));
    }
    let first_path = get_comments_path(&post);

    let first_page = author.get_json(&first_path).await;

    let second_path = format!(
        "{first_path}?cursor={}",
        first_page["nextCursor"].as_str().unwrap()
    );
    assert_eq!(
        list_field(&author, &first_path, "id").await,
        json!(ids[..20])
    );
    assert_eq!(
        list_field(&author, &second_path, "id").await,
        json!(ids[20..])
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn concurrent_retries_create_one_comment_and_one_notification(pool: PgPool) {
    let (app, author, reader) = start_board(pool).await;
    let post = create_post(&app, &author, Named).await;
    let request = build_comment_request("Good luck", Anonymous);

    let responses = join_all((0..4).map(|_| submit_comment(&reader, &post, &request))).await;

    for response in &responses {
        assert_eq!(response.expect_json(), responses[0].expect_json());
    }
    assert_eq!(app.count_rows("comments").await, 1);
    assert_eq!(app.count_rows("notifications").await, 1);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn comment_notifies_the_author_of_the_post(pool: PgPool) {
    let (app, author, reader) = start_board(pool).await;
    let post = create_post(&app, &author, Anonymous).await;

    let comment = create_comment(&app, &reader, &post, Named).await;

    let source = format!(
        "notifications where kind = 'comment' and user_id = '{}' and subject_id = '{}'",
        author.id,
        get_id(&comment),
    );
    assert_eq!(app.count_rows(&source).await, 1);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn comment_on_an_own_post_notifies_nobody(pool: PgPool) {
    let (app, author, _) = start_board(pool).await;
    let post = create_post(&app, &author, Named).await;

    create_comment(&app, &author, &post, Anonymous).await;

    assert_eq!(app.count_rows("notifications").await, 0);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn deleting_a_comment_removes_it_and_its_notification(pool: PgPool) {
    let (app, author, reader) = start_board(pool).await;
    let post = create_post(&app, &author, Named).await;
    let deleted_comment = create_comment(&app, &reader, &post, Named).await;
    let kept_comment = create_comment(&app, &reader, &post, Named).await;

    delete_comment(&reader, &deleted_comment).await;

    assert_eq!(
        list_comment_field(&author, &post, "id").await,
        json!([kept_comment["id"]])
    );
    assert_eq!(app.count_rows("notifications").await, 1);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn comment_count_omits_deleted_and_hidden_comments(pool: PgPool) {
    let (app, author, reader) = start_board(pool).await;
    let post = create_post(&app, &author, Named).await;
    let deleted_comment = create_comment(&app, &reader, &post, Named).await;
    let hidden_comment = create_comment(&app, &reader, &post, Named).await;
    create_comment(&app, &reader, &post, Named).await;

    delete_comment(&reader, &deleted_comment).await;
    set_hidden(&app, "comments", &hidden_comment, true).await;

    assert_eq!(
        list_field(&author, "/posts", "commentCount").await,
        json!([1])
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn restored_comment_counts_again(pool: PgPool) {
    let (app, author, reader) = start_board(pool).await;
    let post = create_post(&app, &author, Named).await;
    let comment = create_comment(&app, &reader, &post, Named).await;
    set_hidden(&app, "comments", &comment, true).await;

    set_hidden(&app, "comments", &comment, false).await;

    assert_eq!(
        list_field(&author, "/posts", "commentCount").await,
        json!([1])
    );
}
