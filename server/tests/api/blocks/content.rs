//! What a block removes and what it leaves.

use sqlx::PgPool;

use super::helpers::{block_student, unblock_student};
use crate::{
    asks::helpers::create_ask,
    board::helpers::{Authorship, create_comment, create_post, start_board},
    inbox::helpers::DeliveredVote,
    notifications::helpers::{assert_notified, list_notification_kinds},
    support::{MIGRATOR, TestApp, list_page_ids},
    votes::helpers::{cast_vote, create_friends, create_voter, post_vote},
};

#[sqlx::test(migrator = "MIGRATOR")]
async fn block_deletes_votes_in_both_directions_delivered_or_not(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let DeliveredVote { voter, target, .. } = DeliveredVote::create(&app).await;
    create_friends(&app, &target, 3).await;
    cast_vote(&target, &voter).await;

    block_student(&target, &voter).await;

    assert_eq!(app.count_rows("votes").await, 0);
    app.deliver_anonymous_items();
    assert_notified(&app, &voter, None).await;
    assert_notified(&app, &target, None).await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn block_keeps_the_votes_of_other_students(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let vote = DeliveredVote::create(&app).await;
    let haneul = app.create_friend(&vote.target, "Haneul").await;
    let expected = vote.get_json().await;

    block_student(&vote.target, &haneul).await;

    assert_eq!(vote.get_json().await, expected);
    assert_eq!(list_notification_kinds(&app, &vote.target).await, ["vote"]);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn unblock_restores_no_vote(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let DeliveredVote { voter, target, .. } = DeliveredVote::create(&app).await;
    block_student(&target, &voter).await;

    unblock_student(&target, &voter).await;

    assert!(list_page_ids(&target.get_json("/inbox").await).is_empty());
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn concurrent_vote_does_not_outlive_the_block(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (voter, _) = create_voter(&app, 3).await;

    for index in 0..10 {
        let target = app.create_friend(&voter, &format!("target{index}")).await;
        let poll = voter.get_json("/votes/next").await;
        let (_, response) = tokio::join!(
            block_student(&target, &voter),
            post_vote(&voter, &poll, target.id)
        );
        assert!(!response.status_code().is_server_error());
    }

    assert_eq!(app.count_rows("votes").await, 0);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn block_deletes_notifications_of_asks_and_named_comments(pool: PgPool) {
    let (app, minseo, jun) = start_board(pool).await;
    app.insert_friendship(&minseo, &jun).await;
    let post = create_post(&app, &minseo, Authorship::Named).await;
    create_comment(&app, &jun, &post, Authorship::Named).await;
    create_ask(&jun).await;
    assert_eq!(
        list_notification_kinds(&app, &minseo).await,
        ["ask", "comment"]
    );

    block_student(&minseo, &jun).await;

    assert!(list_notification_kinds(&app, &minseo).await.is_empty());
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn block_keeps_the_notification_of_an_anonymous_comment(pool: PgPool) {
    let (app, minseo, jun) = start_board(pool).await;
    let post = create_post(&app, &minseo, Authorship::Named).await;
    create_comment(&app, &jun, &post, Authorship::Anonymous).await;

    block_student(&minseo, &jun).await;

    assert_eq!(list_notification_kinds(&app, &minseo).await, ["comment"]);
}
