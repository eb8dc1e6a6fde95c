//! Listing, reading and removing answers.

use serde_json::{Value, json};
use sqlx::PgPool;

use super::helpers::*;
use crate::{
    board::helpers::set_hidden,
    support::{MIGRATOR, ResponseExt, TestUser, list_field},
    votes::helpers::create_friends,
};

async fn assert_answer_absent(owner: &TestUser, ask: &Value, answer: &Value) {
    assert_eq!(list_answer_texts(owner, ask).await, json!([]));
    assert_eq!(
        list_field(owner, "/me/asks", "answerCount").await,
        json!([0])
    );
    buy_hint(owner, answer).await.assert_error(404, "not_found");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn delivered_answer_is_counted_as_unread(pool: PgPool) {
    let (app, owner, author) = start_with_friends(pool).await;

    let (ask, _) = create_answered_ask(&app, &owner, &author).await;

    let expected_detail =
        json!({ "viewer": "owner", "ask": { "answerCount": 1, "unreadAnswerCount": 1 } });
    owner
        .get(&get_ask_path(&ask))
        .await
        .assert_json_contains(&expected_detail);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn marking_read_covers_the_shown_answers_and_their_notifications(pool: PgPool) {
    let (app, owner, author) = start_with_friends(pool).await;
    let later_author = app.create_friend(&owner, "Jun").await;
    let (ask, shown_answer) = create_answered_ask(&app, &owner, &author).await;
    deliver_answer(&app, &owner, &later_author, &ask).await;

    mark_answers_read(&owner, &ask, &shown_answer["visibleAt"])
        .await
        .assert_status_success();

    assert_eq!(
        list_field(&owner, &get_answers_path(&ask), "isRead").await,
        json!([false, true])
    );
    assert_eq!(app.count_rows("notifications where is_read").await, 1);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn undelivered_answer_cannot_be_marked_read(pool: PgPool) {
    let (app, owner, author) = start_with_friends(pool).await;
    let ask = create_ask(&owner).await;
    send_answer(&author, &ask, "Kind").await;

    mark_answers_read(&owner, &ask, &json!("2030-01-01T00:00:00Z"))
        .await
        .assert_status_success();

    app.deliver_anonymous_items();
    assert_eq!(
        list_field(&owner, "/me/asks", "unreadAnswerCount").await,
        json!([1])
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn answers_of_one_interval_continue_on_the_next_page(pool: PgPool) {
    let (app, owner, _) = start_with_friends(pool).await;
    let ask = create_ask(&owner).await;
    for author in create_friends(&app, &owner, 21).await {
        send_answer(&author, &ask, "Kind").await;
    }
    app.deliver_anonymous_items();
    let path = get_answers_path(&ask);

    let first_page = owner.get_json(&path).await;
    let cursor = first_page["nextCursor"].as_str().unwrap();
    let next_ids = list_field(&owner, &format!("{path}?cursor={cursor}"), "id").await;

    assert_eq!(next_ids.as_array().unwrap().len(), 1);
    assert!(next_ids[0].as_str() < first_page["items"][19]["id"].as_str());
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn hidden_answer_disappears_for_the_owner(pool: PgPool) {
    let (app, owner, author) = start_with_friends(pool).await;
    let (ask, answer) = create_answered_ask(&app, &owner, &author).await;

    set_hidden(&app, "answers", &answer, true).await;

    assert_answer_absent(&owner, &ask, &answer).await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn reported_answer_disappears_for_the_owner(pool: PgPool) {
    let (app, owner, author) = start_with_friends(pool).await;
    let (ask, answer) = create_answered_ask(&app, &owner, &author).await;

    app.insert_report(&owner, "answer", &answer).await;

    assert_answer_absent(&owner, &ask, &answer).await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn removed_answer_disappears_for_the_owner_and_not_for_its_author(pool: PgPool) {
    let (app, owner, author) = start_with_friends(pool).await;
    let (ask, answer) = create_answered_ask(&app, &owner, &author).await;

    owner
        .delete(&get_answer_path(&answer))
        .await
        .assert_status_success();

    assert_answer_absent(&owner, &ask, &answer).await;
    assert_eq!(
        list_field(&author, "/asks/feed", "ownAnswerText").await,
        json!([answer["text"]])
    );
}
