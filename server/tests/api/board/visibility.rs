//! Which posts and comments each viewer sees.

use serde_json::{Value, json};
use sqlx::PgPool;

use super::helpers::{
    Authorship::{Anonymous, Named},
    build_comment_request, create_comment, create_post, create_post_with, get_comment_path,
    get_comments_path, get_like_path, get_post_path, list_comment_field, move_to_another_school,
    set_hidden, start_board, submit_comment, submit_edit,
};
use crate::{
    blocks::helpers::block_student,
    support::{MIGRATOR, ResponseExt, TestApp, TestUser, list_field},
};

async fn create_dated_post(app: &TestApp, author: &TestUser) -> Value {
    let content = json!({ "anonymous": false, "category": "exam", "eventDate": "2027-03-10" });
    create_post_with(app, author, content).await
}

async fn assert_post_invisible(viewer: &TestUser, post: &Value) {
    let list_paths = [
        "/posts",
        "/posts?category=exam",
        "/posts/mine",
        "/posts/search?q=pencil",
        "/posts/upcoming?today=2027-03-03",
    ];
    for path in list_paths {
        assert_eq!(
            viewer.get_json(path).await["items"],
            json!([]),
            "path: {path}"
        );
    }
    let responses = [
        viewer.get(&get_post_path(post)).await,
        submit_edit(viewer, post, json!({})).await,
        viewer.delete(&get_post_path(post)).await,
        viewer.put(&get_like_path(post)).await,
        viewer.delete(&get_like_path(post)).await,
        viewer.get(&get_comments_path(post)).await,
        submit_comment(viewer, post, &build_comment_request("Hi", Anonymous)).await,
    ];
    for response in responses {
        response.assert_error(404, "not_found");
    }
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn post_is_invisible_to_another_school(pool: PgPool) {
    let (app, author, _) = start_board(pool).await;
    let post = create_dated_post(&app, &author).await;
    let comment = create_comment(&app, &author, &post, Anonymous).await;

    let outsider = app.create_student_of_another_school("Haneul").await;

    assert_post_invisible(&outsider, &post).await;
    outsider
        .delete(&get_comment_path(&comment))
        .await
        .assert_error(404, "not_found");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn post_is_invisible_to_the_moderator_of_another_school(pool: PgPool) {
    let (app, author, _) = start_board(pool).await;
    let post = create_post(&app, &author, Anonymous).await;

    let moderator = app.create_moderator_of_another_school().await;

    moderator
        .get(&get_post_path(&post))
        .await
        .assert_error(404, "not_found");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn anonymous_post_is_invisible_to_its_author_after_a_change_of_school(pool: PgPool) {
    let (app, author, _) = start_board(pool).await;
    let post = create_post(&app, &author, Anonymous).await;

    move_to_another_school(&app, &author).await;

    assert_post_invisible(&author, &post).await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn named_post_of_a_student_who_changed_school_is_invisible(pool: PgPool) {
    let (app, author, reader) = start_board(pool).await;
    let post = create_dated_post(&app, &author).await;

    move_to_another_school(&app, &author).await;

    assert_post_invisible(&reader, &post).await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn named_post_of_a_blocked_student_is_invisible(pool: PgPool) {
    let (app, author, reader) = start_board(pool).await;
    let post = create_dated_post(&app, &author).await;

    block_student(&reader, &author).await;

    assert_post_invisible(&reader, &post).await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn named_post_is_invisible_to_a_student_whom_its_author_blocks(pool: PgPool) {
    let (app, author, reader) = start_board(pool).await;
    let post = create_dated_post(&app, &author).await;

    block_student(&author, &reader).await;

    assert_post_invisible(&reader, &post).await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn named_post_of_a_deleting_account_is_invisible(pool: PgPool) {
    let (app, author, reader) = start_board(pool).await;
    let post = create_dated_post(&app, &author).await;

    app.set_status(&author, "deleting").await;

    assert_post_invisible(&reader, &post).await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn named_post_of_a_suspended_student_stays_visible(pool: PgPool) {
    let (app, author, reader) = start_board(pool).await;
    let post = create_dated_post(&app, &author).await;

    app.insert_suspension(&author).await;

    assert_eq!(
        list_field(&reader, "/posts", "id").await,
        json!([post["id"]])
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn named_comment_of_a_blocked_student_is_neither_shown_nor_notified(pool: PgPool) {
    let (app, author, reader) = start_board(pool).await;
    let post = create_post(&app, &author, Anonymous).await;
    block_student(&author, &reader).await;

    create_comment(&app, &reader, &post, Named).await;

    assert_eq!(list_comment_field(&author, &post, "id").await, json!([]));
    assert_eq!(app.count_rows("notifications").await, 0);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn hidden_post_is_invisible_to_other_students(pool: PgPool) {
    let (app, author, reader) = start_board(pool).await;
    let post = create_dated_post(&app, &author).await;

    set_hidden(&app, "posts", &post, true).await;

    assert_post_invisible(&reader, &post).await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn hidden_post_is_marked_for_its_author_and_moderators(pool: PgPool) {
    let (app, author, _) = start_board(pool).await;
    let moderator = app.create_moderator(app.school_id).await;
    let post = create_post(&app, &author, Anonymous).await;

    set_hidden(&app, "posts", &post, true).await;

    assert_eq!(list_field(&author, "/posts", "hidden").await, json!([true]));
    assert_eq!(
        list_field(&moderator, "/posts", "hidden").await,
        json!([true])
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn hidden_comment_is_listed_only_for_its_author_and_moderators(pool: PgPool) {
    let (app, author, reader) = start_board(pool).await;
    let moderator = app.create_moderator(app.school_id).await;
    let post = create_post(&app, &reader, Named).await;
    let comment = create_comment(&app, &author, &post, Anonymous).await;

    set_hidden(&app, "comments", &comment, true).await;

    assert_eq!(
        list_comment_field(&author, &post, "hidden").await,
        json!([true])
    );
    assert_eq!(
        list_comment_field(&moderator, &post, "hidden").await,
        json!([true])
    );
    assert_eq!(
        list_comment_field(&reader, &post, "hidden").await,
        json!([])
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn reported_post_is_invisible_to_its_reporter(pool: PgPool) {
    let (app, author, reader) = start_board(pool).await;
    let post = create_dated_post(&app, &author).await;

    app.insert_report(&reader, "post", &post).await;

    assert_post_invisible(&reader, &post).await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn reported_comment_is_omitted_for_its_reporter_only(pool: PgPool) {
    let (app, author, reader) = start_board(pool).await;
    let classmate = app.create_student("Haneul").await;
    let post = create_post(&app, &author, Named).await;
    let comment = create_comment(&app, &author, &post, Anonymous).await;

    app.insert_report(&reader, "comment", &comment).await;

    assert_eq!(list_comment_field(&reader, &post, "id").await, json!([]));
    assert_eq!(
        list_comment_field(&classmate, &post, "id").await,
        json!([comment["id"]])
    );
}
