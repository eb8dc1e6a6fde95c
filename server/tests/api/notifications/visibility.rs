//! The list, the badge and the event follow the visibility of the subject.

use serde_json::Value;
use sqlx::PgPool;

use super::helpers::assert_notified;
use crate::{
    asks::helpers::{
        create_answered_ask, create_ask, get_ask_path, mute_sender, start_with_friends,
        submit_muted_word,
    },
    blocks::helpers::block_student,
    board::helpers::{Authorship, create_comment, create_post, set_hidden, start_board},
    friends::helpers::{create_pending_request, remove_friend},
    inbox::helpers::DeliveredVote,
    interests::helpers::{deliver_interest, start_with_prime_sender},
    support::{MIGRATOR, TestApp, TestUser},
};

/// Returns an app, the author of a post, a commenter and the comment.
async fn start_with_comment(
    pool: PgPool,
    authorship: Authorship,
) -> (TestApp, TestUser, TestUser, Value) {
    let (app, author, commenter) = start_board(pool).await;
    let post = create_post(&app, &author, Authorship::Named).await;
    let comment = create_comment(&app, &commenter, &post, authorship).await;
    (app, author, commenter, comment)
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn deleted_ask_notifies_neither_its_audience_nor_its_owner(pool: PgPool) {
    let (app, owner, friend) = start_with_friends(pool).await;
    let (ask, _) = create_answered_ask(&app, &owner, &friend).await;

    owner.delete(&get_ask_path(&ask)).await;

    assert_notified(&app, &owner, None).await;
    assert_notified(&app, &friend, None).await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn ask_of_a_former_friend_does_not_notify(pool: PgPool) {
    let (app, owner, friend) = start_with_friends(pool).await;
    create_ask(&owner).await;

    remove_friend(&owner, &friend).await;

    assert_notified(&app, &friend, None).await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn answer_of_a_muted_sender_does_not_notify(pool: PgPool) {
    let (app, owner, friend) = start_with_friends(pool).await;
    let (_, answer) = create_answered_ask(&app, &owner, &friend).await;

    mute_sender(&owner, &answer).await;

    assert_notified(&app, &owner, None).await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn answer_with_a_word_muted_later_does_not_notify(pool: PgPool) {
    let (app, owner, friend) = start_with_friends(pool).await;
    create_answered_ask(&app, &owner, &friend).await;

    submit_muted_word(&owner, "funny").await;

    assert_notified(&app, &owner, None).await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn hidden_comment_does_not_notify(pool: PgPool) {
    let (app, author, _, comment) = start_with_comment(pool, Authorship::Anonymous).await;

    set_hidden(&app, "comments", &comment, true).await;

    assert_notified(&app, &author, None).await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn reported_comment_does_not_notify_its_reporter(pool: PgPool) {
    let (app, author, _, comment) = start_with_comment(pool, Authorship::Named).await;

    app.insert_report(&author, "comment", &comment).await;

    assert_notified(&app, &author, None).await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn friend_request_of_an_account_being_deleted_does_not_notify(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (requester, addressee) = create_pending_request(&app).await;

    app.set_status(&requester, "deleting").await;

    assert_notified(&app, &addressee, None).await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn vote_of_a_blocked_student_does_not_notify(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let vote = DeliveredVote::create(&app).await;

    block_student(&vote.target, &vote.voter).await;

    assert_notified(&app, &vote.target, None).await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn anonymous_comment_ignores_a_block(pool: PgPool) {
    let (app, author, commenter, _) = start_with_comment(pool, Authorship::Anonymous).await;

    block_student(&author, &commenter).await;

    assert_notified(&app, &author, Some("comment")).await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn anonymous_comment_ignores_a_deletion_request(pool: PgPool) {
    let (app, author, commenter, _) = start_with_comment(pool, Authorship::Anonymous).await;

    app.set_status(&commenter, "deleting").await;

    assert_notified(&app, &author, Some("comment")).await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn answer_ignores_a_block(pool: PgPool) {
    let (app, owner, friend) = start_with_friends(pool).await;
    create_answered_ask(&app, &owner, &friend).await;

    block_student(&owner, &friend).await;

    assert_notified(&app, &owner, Some("answer")).await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn interest_ignores_a_block(pool: PgPool) {
    let (app, sender, target) = start_with_prime_sender(pool, 10).await;
    deliver_interest(&app, &sender, &target).await;

    block_student(&target, &sender).await;

    assert_notified(&app, &target, Some("interest")).await;
}
