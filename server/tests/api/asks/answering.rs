//! Sending an answer.

use futures_util::future::join_all;
use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use super::helpers::*;
use crate::{
    notifications::helpers::list_notification_kinds,
    support::{MIGRATOR, ResponseExt, list_field},
};

#[sqlx::test(migrator = "MIGRATOR")]
async fn only_the_author_sees_the_ask_as_answered(pool: PgPool) {
    let (app, owner, author) = start_with_friends(pool).await;
    let other_friend = app.create_friend(&owner, "Jun").await;
    let ask = create_ask(&owner).await;

    send_answer(&author, &ask, " Kind ").await;

    assert_eq!(
        list_field(&author, "/asks/feed", "ownAnswerText").await,
        json!(["Kind"])
    );
    assert_eq!(
        list_field(&other_friend, "/asks/feed", "ownAnswerText").await,
        json!([null])
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn second_answer_of_a_friend_is_refused(pool: PgPool) {
    let (app, owner, author) = start_with_friends(pool).await;
    let ask = create_ask(&owner).await;
    send_answer(&author, &ask, "Kind").await;

    let response = submit_answer(&author, &ask, "Funny").await;

    response.assert_error(409, "already_answered");
    app.deliver_anonymous_items();
    assert_eq!(list_answer_texts(&owner, &ask).await, json!(["Kind"]));
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn concurrent_retries_store_one_answer(pool: PgPool) {
    let (app, owner, author) = start_with_friends(pool).await;
    let path = get_answers_path(&create_ask(&owner).await);
    let request = json!({ "clientId": Uuid::new_v4(), "text": "Kind" });

    let responses = join_all((0..3).map(|_| author.post(&path).json(&request).into_future())).await;

    for response in responses {
        response.assert_status_success();
    }
    assert_eq!(app.count_rows("answers").await, 1);
    assert_eq!(list_notification_kinds(&app, &owner).await, ["answer"]);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn retry_with_edited_text_is_refused(pool: PgPool) {
    let (_app, owner, author) = start_with_friends(pool).await;
    let path = get_answers_path(&create_ask(&owner).await);
    let mut request = json!({ "clientId": Uuid::new_v4(), "text": "Kind" });
    author
        .post(&path)
        .json(&request)
        .await
        .assert_status_success();
    request["text"] = json!("Kind and funny");

    let response = author.post(&path).json(&request).await;

    response.assert_error(409, "already_answered");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn owner_cannot_answer(pool: PgPool) {
    let (_app, owner, _) = start_with_friends(pool).await;
    let ask = create_ask(&owner).await;

    submit_answer(&owner, &ask, "Kind")
        .await
        .assert_error(404, "not_found");
}
