//! Casting a vote.

use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use super::helpers::{cast_vote, create_friends, create_voter, get_coins, post_vote, skip_poll};
use crate::support::{MIGRATOR, ResponseExt, TestApp};

#[sqlx::test(migrator = "MIGRATOR")]
async fn vote_credits_five_coins_through_the_ledger(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (voter, friends) = create_voter(&app, 4).await;

    let response = cast_vote(&voter, &friends[0]).await;

    assert_eq!(response["coins"], 5);
    assert_eq!(get_coins(&voter).await, 5);
    assert_eq!(
        app.count_rows("coin_transactions where reason = 'vote' and amount = 5")
            .await,
        1
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn vote_of_a_prime_member_credits_ten_coins(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (voter, friends) = create_voter(&app, 4).await;
    app.grant_prime(&voter).await;

    assert_eq!(cast_vote(&voter, &friends[0]).await["coins"], 10);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn response_carries_the_next_poll(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (voter, friends) = create_voter(&app, 4).await;

    let response = cast_vote(&voter, &friends[0]).await;

    assert_eq!(response["next"]["roundVoteCount"], 1);
    assert_eq!(response["next"], voter.get_json("/votes/next").await);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn retried_vote_counts_once(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (voter, friends) = create_voter(&app, 4).await;
    let poll = voter.get_json("/votes/next").await;
    post_vote(&voter, &poll, friends[0].id)
        .await
        .assert_status_ok();

    post_vote(&voter, &poll, friends[0].id)
        .await
        .assert_error(409, "duplicate_vote");

    assert_eq!(app.count_rows("votes").await, 1);
    assert_eq!(get_coins(&voter).await, 5);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn vote_for_a_friend_who_is_no_option_is_refused(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (voter, _) = create_voter(&app, 4).await;
    let poll = voter.get_json("/votes/next").await;
    let new_friends = create_friends(&app, &voter, 1).await;

    post_vote(&voter, &poll, new_friends[0].id)
        .await
        .assert_error(409, "poll_expired");

    assert_eq!(app.count_rows("votes").await, 0);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn vote_in_a_skipped_poll_is_refused(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (voter, friends) = create_voter(&app, 4).await;
    let poll = voter.get_json("/votes/next").await;
    skip_poll(&voter, &poll).await.assert_status_ok();

    post_vote(&voter, &poll, friends[0].id)
        .await
        .assert_error(409, "poll_expired");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn vote_without_an_issued_poll_is_refused(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (voter, friends) = create_voter(&app, 4).await;
    let poll = json!({ "id": Uuid::new_v4() });

    post_vote(&voter, &poll, friends[0].id)
        .await
        .assert_error(409, "poll_expired");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn vote_for_an_option_that_is_no_longer_a_friend_is_refused(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (voter, friends) = create_voter(&app, 4).await;
    let poll = voter.get_json("/votes/next").await;
    app.delete_friendships(&friends[0]).await;

    post_vote(&voter, &poll, friends[0].id)
        .await
        .assert_error(403, "not_friends");

    assert_eq!(app.count_rows("votes").await, 0);
    assert_eq!(get_coins(&voter).await, 0);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn response_asks_for_friends_when_only_three_are_left(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (voter, friends) = create_voter(&app, 4).await;
    let poll = voter.get_json("/votes/next").await;
    app.delete_friendships(&friends[1]).await;

    let response = post_vote(&voter, &poll, friends[0].id).await.expect_json();

    assert_eq!(response["next"]["kind"], "needs_friends");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn suspended_student_cannot_vote(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (voter, friends) = create_voter(&app, 4).await;
    let poll = voter.get_json("/votes/next").await;
    app.insert_suspension(&voter).await;

    post_vote(&voter, &poll, friends[0].id)
        .await
        .assert_error(403, "suspended");
}
