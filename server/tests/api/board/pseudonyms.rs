//! The anonymity guarantee that no label links two posts, or an anonymous item and a named one.

use futures_util::future::join_all;
use serde_json::json;
use sqlx::PgPool;

use super::helpers::{
    Authorship::{Anonymous, Named},
    create_comment, create_post, delete_comment, delete_user_row, list_comment_field, start_board,
};
use crate::support::MIGRATOR;

#[sqlx::test(migrator = "MIGRATOR")]
async fn anonymous_commenters_are_numbered_by_their_first_comment(pool: PgPool) {
    let (app, author, reader) = start_board(pool).await;
    let classmate = app.create_student("Haneul").await;
    let post = create_post(&app, &author, Named).await;

    for commenter in [&reader, &classmate, &reader] {
        create_comment(&app, commenter, &post, Anonymous).await;
    }

    assert_eq!(
        list_comment_field(&author, &post, "pseudonymNumber").await,
        json!([1, 2, 1])
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn number_does_not_carry_over_to_another_post(pool: PgPool) {
    let (app, author, reader) = start_board(pool).await;
    let first_post = create_post(&app, &author, Named).await;
    let second_post = create_post(&app, &author, Named).await;
    create_comment(&app, &author, &first_post, Anonymous).await;

    let first_comment = create_comment(&app, &reader, &first_post, Anonymous).await;
    let second_comment = create_comment(&app, &reader, &second_post, Anonymous).await;

    assert_eq!(first_comment["pseudonymNumber"], 2);
    assert_eq!(second_comment["pseudonymNumber"], 1);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn named_comment_reserves_no_number(pool: PgPool) {
    let (app, author, reader) = start_board(pool).await;
    let post = create_post(&app, &author, Named).await;
    create_comment(&app, &reader, &post, Named).await;

    create_comment(&app, &author, &post, Anonymous).await;
    create_comment(&app, &reader, &post, Anonymous).await;

    assert_eq!(
        list_comment_field(&author, &post, "pseudonymNumber").await,
        json!([null, 1, 2])
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn number_stays_with_a_student_whose_comments_were_deleted(pool: PgPool) {
    let (app, author, reader) = start_board(pool).await;
    let classmate = app.create_student("Haneul").await;
    let post = create_post(&app, &author, Named).await;
    delete_comment(
        &reader,
        &create_comment(&app, &reader, &post, Anonymous).await,
    )
    .await;

    create_comment(&app, &classmate, &post, Anonymous).await;
    create_comment(&app, &reader, &post, Anonymous).await;

    assert_eq!(
        list_comment_field(&author, &post, "pseudonymNumber").await,
        json!([2, 1])
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn number_of_an_erased_student_is_not_reused(pool: PgPool) {
    let (app, author, reader) = start_board(pool).await;
    let erased_student = app.create_student("Haneul").await;
    let post = create_post(&app, &author, Named).await;
    create_comment(&app, &erased_student, &post, Anonymous).await;
    delete_user_row(&app, &erased_student).await;

    create_comment(&app, &reader, &post, Anonymous).await;

    assert_eq!(
        list_comment_field(&author, &post, "pseudonymNumber").await,
        json!([1, 2])
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn concurrent_commenters_get_different_numbers(pool: PgPool) {
    let (app, author, reader) = start_board(pool).await;
    let post = create_post(&app, &author, Named).await;

    let comments =
        join_all([&author, &reader].map(|student| create_comment(&app, student, &post, Anonymous)))
            .await;

    assert_ne!(
        comments[0]["pseudonymNumber"],
        comments[1]["pseudonymNumber"]
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn anonymous_post_labels_only_the_anonymous_comments_of_its_author(pool: PgPool) {
    let (app, author, reader) = start_board(pool).await;
    let post = create_post(&app, &author, Anonymous).await;

    create_comment(&app, &author, &post, Anonymous).await;
    create_comment(&app, &author, &post, Named).await;
    create_comment(&app, &reader, &post, Anonymous).await;

    assert_eq!(
        list_comment_field(&reader, &post, "hasAuthorLabel").await,
        json!([true, false, false])
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn named_post_labels_only_the_named_comments_of_its_author(pool: PgPool) {
    let (app, author, reader) = start_board(pool).await;
    let post = create_post(&app, &author, Named).await;

    create_comment(&app, &author, &post, Named).await;
    create_comment(&app, &author, &post, Anonymous).await;
    create_comment(&app, &reader, &post, Named).await;

    assert_eq!(
        list_comment_field(&reader, &post, "hasAuthorLabel").await,
        json!([true, false, false])
    );
}
