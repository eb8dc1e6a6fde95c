//! Set-up and requests for tests of the Board.

use axum_test::TestResponse;
use chrono::TimeDelta;
use serde_json::{Value, json};
use sqlx::{AssertSqlSafe, PgPool};
use uuid::Uuid;

use crate::support::{ResponseExt, TestApp, TestUser, get_id, list_field};

#[derive(Clone, Copy, PartialEq)]
pub enum Authorship {
    Anonymous,
    Named,
}

/// Starts an app with two students of one school: "Minseo" and "Jun".
pub async fn start_board(pool: PgPool) -> (TestApp, TestUser, TestUser) {
    let app = TestApp::new(pool).await;
    let author = app.create_student("Minseo").await;
    let reader = app.create_student("Jun").await;
    (app, author, reader)
}

/// A valid body for creating or editing an anonymous post, with `overrides` applied.
pub fn build_post_request(overrides: Value) -> Value {
    let mut request = json!({
        "clientId": Uuid::new_v4(),
        "anonymous": true,
        "category": "general",
        "title": "Found a pencil case",
        "body": "It is at the front desk.",
    });
    for (field, value) in overrides.as_object().unwrap() {
        request[field] = value.clone();
    }
    request
}

pub fn build_comment_request(text: &str, authorship: Authorship) -> Value {
    json!({
        "clientId": Uuid::new_v4(),
        "anonymous": authorship == Authorship::Anonymous,
        "text": text,
    })
}

pub async fn submit_post(author: &TestUser, overrides: Value) -> TestResponse {
    let request = build_post_request(overrides);
    author.post("/posts").json(&request).await
}

pub async fn submit_edit(author: &TestUser, post: &Value, overrides: Value) -> TestResponse {
    let request = build_post_request(overrides);
    author.put(&get_post_path(post)).json(&request).await
}

pub async fn submit_comment(author: &TestUser, post: &Value, request: &Value) -> TestResponse {
    author.post(&get_comments_path(post)).json(request).await
}

/// Advances the clock first, so that the order of posts is defined.
pub async fn create_post_with(app: &TestApp, author: &TestUser, overrides: Value) -> Value {
    app.clock.advance_by(TimeDelta::seconds(1));
    submit_post(author, overrides).await.expect_json()
}

pub async fn create_post(app: &TestApp, author: &TestUser, authorship: Authorship) -> Value {
    let overrides = json!({ "anonymous": authorship == Authorship::Anonymous });
    create_post_with(app, author, overrides).await
}

/// Advances the clock first, so that the order of comments is defined.
pub async fn create_comment(
    app: &TestApp,
    author: &TestUser,
    post: &Value,
    authorship: Authorship,
) -> Value {
    app.clock.advance_by(TimeDelta::seconds(1));
    let request = build_comment_request("Thanks for sharing", authorship);
    submit_comment(author, post, &request).await.expect_json()
}

pub async fn delete_post(author: &TestUser, post: &Value) {
    let response = author.delete(&get_post_path(post)).await;
    response.assert_status_success();
}

pub async fn delete_comment(author: &TestUser, comment: &Value) {
    let response = author.delete(&get_comment_path(comment)).await;
    response.assert_status_success();
}

pub fn get_post_path(post: &Value) -> String {
    format!("/posts/{}", get_id(post))
}

pub fn get_like_path(post: &Value) -> String {
    format!("{}/like", get_post_path(post))
}

pub fn get_comments_path(post: &Value) -> String {
    format!("{}/comments", get_post_path(post))
}

pub fn get_comment_path(comment: &Value) -> String {
    format!("/comments/{}", get_id(comment))
}

pub async fn list_comment_field(viewer: &TestUser, post: &Value, field: &str) -> Value {
    list_field(viewer, &get_comments_path(post), field).await
}

/// `table` is `posts` or `comments`.
pub async fn set_hidden(app: &TestApp, table: &str, item: &Value, is_hidden: bool) {
    let statement = format!("update {table} set hidden = $2 where id = $1");
    sqlx::query(AssertSqlSafe(statement))
        .bind(get_id(item))
        .bind(is_hidden)
        .execute(&app.pool)
        .await
        .unwrap();
}

pub async fn move_to_another_school(app: &TestApp, student: &TestUser) {
    sqlx::query("update users set school_id = $2 where id = $1")
        .bind(student.id)
        .bind(app.create_school().await)
        .execute(&app.pool)
        .await
        .unwrap();
}

pub async fn delete_user_row(app: &TestApp, user: &TestUser) {
    sqlx::query("delete from users where id = $1")
        .bind(user.id)
        .execute(&app.pool)
        .await
        .unwrap();
}

pub async fn create_titled_posts(app: &TestApp, author: &TestUser, titles: &[&str]) {
    for title in titles {
        create_post_with(app, author, json!({ "title": title })).await;
    }
}
