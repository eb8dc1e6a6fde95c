//! Muting the sender of an answer.

use serde_json::json;
use sqlx::PgPool;

use super::helpers::*;
use crate::{
    notifications::helpers::assert_notified,
    support::{MIGRATOR, TestApp, TestUser, get_id, list_field},
};

/// Starts an app in which the first student has muted the second through one answer.
pub async fn start_with_muted_sender(pool: PgPool) -> (TestApp, TestUser, TestUser) {
    let (app, owner, sender) = start_with_friends(pool).await;
    let (_, answer) = create_answered_ask(&app, &owner, &sender).await;
    mute_sender(&owner, &answer).await;
    (app, owner, sender)
}

async fn delete_newest_mute(owner: &TestUser, caller: &TestUser) {
    let mute_id = get_id(&owner.get_json("/mutes/senders").await["items"][0]);
    caller
        .delete(&format!("/mutes/senders/{mute_id}"))
        .await
        .assert_status_success();
}

async fn is_new_answer_delivered(app: &TestApp, owner: &TestUser, sender: &TestUser) -> bool {
    let (_, answer) = create_answered_ask(app, owner, sender).await;
    !answer.is_null()
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn mute_removes_the_answer(pool: PgPool) {
    let (app, owner, sender) = start_with_friends(pool).await;
    let (ask, answer) = create_answered_ask(&app, &owner, &sender).await;

    mute_sender(&owner, &answer).await;

    assert_eq!(list_answer_texts(&owner, &ask).await, json!([]));
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn later_answer_is_dropped_from_lists_counts_and_notifications(pool: PgPool) {
    let (app, owner, sender) = start_with_muted_sender(pool).await;

    assert!(!is_new_answer_delivered(&app, &owner, &sender).await);

    assert_eq!(
        list_field(&owner, "/me/asks", "answerCount").await,
        json!([0, 0])
    );
    assert_notified(&app, &owner, None).await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn mute_does_not_affect_other_senders(pool: PgPool) {
    let (app, owner, _) = start_with_muted_sender(pool).await;
    let other_sender = app.create_friend(&owner, "Jun").await;

    assert!(is_new_answer_delivered(&app, &owner, &other_sender).await);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn mute_does_not_affect_other_owners(pool: PgPool) {
    let (app, _, sender) = start_with_muted_sender(pool).await;
    let other_owner = app.create_friend(&sender, "Jun").await;

    assert!(is_new_answer_delivered(&app, &other_owner, &sender).await);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn mute_outlives_the_ask(pool: PgPool) {
    let (app, owner, sender) = start_with_muted_sender(pool).await;
    let ask = owner.get_json("/me/asks").await["items"][0].take();

    owner
        .delete(&get_ask_path(&ask))
        .await
        .assert_status_success();

    assert!(!is_new_answer_delivered(&app, &owner, &sender).await);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn sender_of_a_reported_answer_can_be_muted(pool: PgPool) {
    let (app, owner, sender) = start_with_friends(pool).await;
    let (_, answer) = create_answered_ask(&app, &owner, &sender).await;
    app.insert_report(&owner, "answer", &answer).await;

    mute_sender(&owner, &answer).await;

    assert!(!is_new_answer_delivered(&app, &owner, &sender).await);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn retried_mute_adds_one_entry(pool: PgPool) {
    let (app, owner, sender) = start_with_friends(pool).await;
    let (_, answer) = create_answered_ask(&app, &owner, &sender).await;

    mute_sender(&owner, &answer).await;
    mute_sender(&owner, &answer).await;

    assert_eq!(
        list_field(&owner, "/mutes/senders", "askText").await,
        json!([QUESTION])
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn unmuting_delivers_new_answers(pool: PgPool) {
    let (app, owner, sender) = start_with_muted_sender(pool).await;

    delete_newest_mute(&owner, &owner).await;

    assert!(is_new_answer_delivered(&app, &owner, &sender).await);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn unmuting_restores_no_answer(pool: PgPool) {
    let (app, owner, sender) = start_with_muted_sender(pool).await;
    create_answered_ask(&app, &owner, &sender).await;

    delete_newest_mute(&owner, &owner).await;

    assert_eq!(
        list_field(&owner, "/me/asks", "answerCount").await,
        json!([0, 0])
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn another_student_cannot_delete_a_mute(pool: PgPool) {
    let (app, owner, sender) = start_with_muted_sender(pool).await;

    delete_newest_mute(&owner, &sender).await;

    assert_eq!(app.count_rows("sender_mutes").await, 1);
}
