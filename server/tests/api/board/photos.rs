//! The photos of a post.

use futures_util::future::join_all;
use serde_json::{Value, json};
use sqlx::PgPool;

use super::helpers::{
    Authorship::Named, create_post, create_post_with, delete_post, start_board, submit_edit,
    submit_post,
};
use crate::{
    support::{MIGRATOR, ResponseExt, TestApp, TestUser, collect_field},
    uploads::helpers::{download_photo, upload_photo},
};

async fn insert_uploads(app: &TestApp, owner: &TestUser, upload_count: usize) -> Vec<String> {
    join_all((0..upload_count).map(|_| app.insert_upload(owner))).await
}

fn get_photo_paths(post: &Value) -> Value {
    collect_field(&post["photos"], "path")
}

async fn list_upload_paths(app: &TestApp, state: &str) -> Vec<String> {
    sqlx::query_scalar("select '/uploads/' || id from uploads where state = $1::upload_state")
        .bind(state)
        .fetch_all(&app.pool)
        .await
        .unwrap()
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn schoolmate_can_download_the_photo_of_a_post(pool: PgPool) {
    let (app, author, reader) = start_board(pool).await;
    let photo = upload_photo(&author).await;
    create_post_with(&app, &author, json!({ "photoUrls": [photo["path"]] })).await;

    let feed = reader.get_json("/posts").await;

    download_photo(&app, &feed["items"][0]["photos"][0]["url"])
        .await
        .assert_status_ok();
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn post_keeps_four_photos_in_order(pool: PgPool) {
    let (app, author, _) = start_board(pool).await;
    let paths = insert_uploads(&app, &author, 4).await;

    let post = create_post_with(&app, &author, json!({ "photoUrls": paths })).await;

    assert_eq!(get_photo_paths(&post), json!(paths));
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn fifth_photo_is_refused(pool: PgPool) {
    let (app, author, _) = start_board(pool).await;
    let paths = insert_uploads(&app, &author, 5).await;

    let response = submit_post(&author, json!({ "photoUrls": paths })).await;

    response.assert_error(400, "invalid_request");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn repeated_photo_is_refused(pool: PgPool) {
    let (app, author, _) = start_board(pool).await;
    let path = app.insert_upload(&author).await;

    let response = submit_post(&author, json!({ "photoUrls": [path, path] })).await;

    response.assert_error(400, "invalid_request");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn upload_of_another_student_is_refused_and_nothing_is_stored(pool: PgPool) {
    let (app, author, reader) = start_board(pool).await;
    let paths = [
        app.insert_upload(&author).await,
        app.insert_upload(&reader).await,
    ];

    let response = submit_post(&author, json!({ "photoUrls": paths })).await;

    response.assert_error(422, "upload_unavailable");
    assert_eq!(app.count_rows("posts").await, 0);
    assert!(list_upload_paths(&app, "attached").await.is_empty());
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn edit_cannot_attach_the_upload_of_another_student(pool: PgPool) {
    let (app, author, reader) = start_board(pool).await;
    let post = create_post(&app, &author, Named).await;
    let paths = insert_uploads(&app, &reader, 1).await;

    let response = submit_edit(&author, &post, json!({ "photoUrls": paths })).await;

    response.assert_error(422, "upload_unavailable");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn edit_discards_only_the_photo_that_it_replaces(pool: PgPool) {
    let (app, author, _) = start_board(pool).await;
    let paths = insert_uploads(&app, &author, 3).await;
    let post = create_post_with(&app, &author, json!({ "photoUrls": paths[..2] })).await;

    let response = submit_edit(&author, &post, json!({ "photoUrls": paths[1..] })).await;

    assert_eq!(get_photo_paths(&response.expect_json()), json!(paths[1..]));
    assert_eq!(list_upload_paths(&app, "discarded").await, paths[..1]);
    assert_eq!(list_upload_paths(&app, "attached").await.len(), 2);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn deleting_a_post_discards_its_photos(pool: PgPool) {
    let (app, author, _) = start_board(pool).await;
    let paths = insert_uploads(&app, &author, 1).await;
    let post = create_post_with(&app, &author, json!({ "photoUrls": paths })).await;

    delete_post(&author, &post).await;

    assert_eq!(list_upload_paths(&app, "discarded").await, paths);
}
