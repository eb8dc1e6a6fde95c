//! Who may read and write on the Board.

use axum_test::TestResponse;
use serde_json::{Value, json};
use sqlx::PgPool;

use super::helpers::{
    Authorship::{Anonymous, Named},
    build_comment_request, create_comment, create_post, delete_post, get_comment_path,
    get_like_path, get_post_path, start_board, submit_comment, submit_edit, submit_post,
};
use crate::support::{MIGRATOR, ResponseExt, TestApp, TestUser, list_field};

async fn attempt_every_write(user: &TestUser, post: &Value) -> [TestResponse; 4] {
    [
        submit_post(user, json!({})).await,
        submit_edit(user, post, json!({ "title": "Edited" })).await,
        submit_comment(user, post, &build_comment_request("Hi", Named)).await,
        user.put(&get_like_path(post)).await,
    ]
}

async fn disable_anonymous_posts(app: &TestApp) {
    sqlx::query("update schools set allows_anonymous_posts = false")
        .execute(&app.pool)
        .await
        .unwrap();
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn unverified_account_cannot_read_the_board(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let response = app.create_account().await.get("/posts").await;

    response.assert_error(403, "not_verified");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn suspended_student_reads_but_cannot_write(pool: PgPool) {
    let (app, author, _) = start_board(pool).await;
    let post = create_post(&app, &author, Named).await;
    app.insert_suspension(&author).await;

    for response in attempt_every_write(&author, &post).await {
        response.assert_error(403, "suspended");
    }

    assert_eq!(author.get_json("/posts").await["items"], json!([post]));
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn suspended_student_can_delete_an_own_post(pool: PgPool) {
    let (app, author, _) = start_board(pool).await;
    let post = create_post(&app, &author, Named).await;
    app.insert_suspension(&author).await;

    delete_post(&author, &post).await;

    assert_eq!(app.count_rows("posts").await, 0);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn moderator_reads_but_cannot_write(pool: PgPool) {
    let (app, author, _) = start_board(pool).await;
    let post = create_post(&app, &author, Named).await;
    let moderator = app.create_moderator(app.school_id).await;

    for response in attempt_every_write(&moderator, &post).await {
        response.assert_error(403, "forbidden");
    }

    assert_eq!(
        list_field(&moderator, "/posts", "title").await,
        json!([post["title"]])
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn only_the_author_can_edit_or_delete_a_post(pool: PgPool) {
    let (app, author, reader) = start_board(pool).await;
    let post = create_post(&app, &author, Named).await;

    let edit_response = submit_edit(&reader, &post, json!({ "title": "Edited" })).await;
    let delete_response = reader.delete(&get_post_path(&post)).await;

    edit_response.assert_error(404, "not_found");
    delete_response.assert_error(404, "not_found");
    assert_eq!(author.get_json(&get_post_path(&post)).await, post);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn author_of_a_post_cannot_delete_the_comment_of_another_student(pool: PgPool) {
    let (app, author, reader) = start_board(pool).await;
    let post = create_post(&app, &author, Named).await;
    let comment = create_comment(&app, &reader, &post, Named).await;

    let response = author.delete(&get_comment_path(&comment)).await;

    response.assert_error(404, "not_found");
    assert_eq!(app.count_rows("comments").await, 1);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn school_without_anonymous_posts_refuses_all_new_anonymous_text(pool: PgPool) {
    let (app, author, _) = start_board(pool).await;
    let post = create_post(&app, &author, Anonymous).await;
    disable_anonymous_posts(&app).await;

    let responses = [
        submit_post(&author, json!({ "anonymous": true })).await,
        submit_edit(&author, &post, json!({ "title": "Edited" })).await,
        submit_comment(&author, &post, &build_comment_request("Hi", Anonymous)).await,
    ];

    for response in responses {
        response.assert_error(403, "anonymous_posts_disabled");
    }
    assert_eq!(author.get_json("/posts").await["items"], json!([post]));
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn school_without_anonymous_posts_accepts_named_text(pool: PgPool) {
    let (app, author, _) = start_board(pool).await;
    disable_anonymous_posts(&app).await;

    let post = create_post(&app, &author, Named).await;
    create_comment(&app, &author, &post, Named).await;

    assert_eq!(
        list_field(&author, "/posts", "commentCount").await,
        json!([1])
    );
}
