//! The contents of the notification list.

use chrono::TimeDelta;
use serde_json::json;
use sqlx::PgPool;

use super::helpers::{get_newest_notification, get_unread_count, insert_notifications};
use crate::{
    asks::helpers::{QUESTION, create_ask, start_with_friends},
    board::helpers::{Authorship, create_comment, create_post, start_board},
    friends::helpers::{accept_request, create_pending_request},
    inbox::helpers::DeliveredVote,
    support::{MIGRATOR, TestApp, list_field},
};

#[sqlx::test(migrator = "MIGRATOR")]
async fn vote_notification_has_the_vote_and_its_question(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let vote = DeliveredVote::create(&app).await;

    let notification = get_newest_notification(&vote.target).await;

    assert_eq!(notification["itemId"], json!(vote.id));
    assert_eq!(notification["question"], vote.get_json().await["question"]);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn ask_notification_has_the_ask_and_its_owner(pool: PgPool) {
    let (_app, owner, friend) = start_with_friends(pool).await;
    let ask = create_ask(&owner).await;

    let notification = get_newest_notification(&friend).await;

    assert_eq!(notification["itemId"], ask["id"]);
    assert_eq!(notification["itemText"], QUESTION);
    assert_eq!(notification["actor"]["nickname"], "Yuna");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn named_comment_notification_has_the_post_and_the_commenter(pool: PgPool) {
    let (app, author, reader) = start_board(pool).await;
    let post = create_post(&app, &author, Authorship::Named).await;
    create_comment(&app, &reader, &post, Authorship::Named).await;

    let notification = get_newest_notification(&author).await;

    assert_eq!(notification["itemId"], post["id"]);
    assert_eq!(notification["itemText"], post["title"]);
    assert_eq!(notification["actor"]["nickname"], "Jun");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn acceptance_notification_names_the_new_friend(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (requester, addressee) = create_pending_request(&app).await;
    accept_request(&addressee, &requester).await;

    let notification = get_newest_notification(&requester).await;

    assert_eq!(notification["kind"], "friend_accepted");
    assert_eq!(notification["actor"]["nickname"], "Minseo");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn second_page_has_the_oldest_notification(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let student = app.create_student("Yuna").await;
    insert_notifications(&app, &student, "report_kept", 1).await;
    app.clock.advance_by(TimeDelta::seconds(1));
    insert_notifications(&app, &student, "report_removed", 20).await;

    let first_page = student.get_json("/notifications").await;

    let path = format!(
        "/notifications?cursor={}",
        first_page["nextCursor"].as_str().unwrap()
    );
    assert_eq!(
        list_field(&student, &path, "kind").await,
        json!(["report_kept"])
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn unread_count_stops_at_100(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let student = app.create_student("Yuna").await;

    insert_notifications(&app, &student, "report_kept", 101).await;

    assert_eq!(get_unread_count(&student).await, 100);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn unverified_account_lists_only_its_verification_results(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let vote = DeliveredVote::create(&app).await;
    insert_notifications(&app, &vote.target, "verification_rejected", 1).await;

    app.set_status(&vote.target, "rejected").await;

    let kinds = list_field(&vote.target, "/notifications", "kind").await;
    assert_eq!(kinds, json!(["verification_rejected"]));
}
