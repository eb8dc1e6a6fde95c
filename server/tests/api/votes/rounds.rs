//! The round of 12 votes and its cooldown.

use chrono::TimeDelta;
use futures_util::future::join_all;
use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use super::helpers::{cast_vote, cast_votes, create_voter, get_coins, post_vote};
use crate::support::{MIGRATOR, ResponseExt, TestApp, TestUser};

async fn create_voter_in_cooldown(app: &TestApp) -> (TestUser, TestUser) {
    let (voter, mut friends) = create_voter(app, 4).await;
    cast_votes(&voter, &friends[0], 12).await;
    (voter, friends.remove(0))
}

/// Votes in every poll that the server issues, whether or not the vote is accepted.
async fn vote_until_cooldown(voter: &TestUser, target: &TestUser) {
    loop {
        let state = voter.get_json("/votes/next").await;
        if state["kind"] == "cooldown" {
            return;
        }
        let status = post_vote(voter, &state, target.id).await.status_code();
        assert!(status == 200 || status == 409, "status: {status}");
    }
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn twelfth_vote_starts_a_cooldown_of_60_minutes(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (voter, friends) = create_voter(&app, 4).await;
    cast_votes(&voter, &friends[0], 11).await;

    let response = cast_vote(&voter, &friends[0]).await;

    let expected_state = json!({
        "kind": "cooldown",
        "remainingSeconds": 3600,
        "durationSeconds": 3600,
        "roundVoteCount": 12,
        "earnedCoins": 60,
    });
    assert_eq!(response["next"], expected_state);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn vote_during_the_cooldown_is_refused(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (voter, friend) = create_voter_in_cooldown(&app).await;
    let poll_id: Uuid = sqlx::query_scalar("select poll_id from voters")
        .fetch_one(&app.pool)
        .await
        .unwrap();

    post_vote(&voter, &json!({ "id": poll_id }), friend.id)
        .await
        .assert_error(409, "round_locked");

    assert_eq!(app.count_rows("votes").await, 12);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn remaining_seconds_are_rounded_up(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (voter, _) = create_voter_in_cooldown(&app).await;

    app.clock
        .advance_by(TimeDelta::minutes(60) - TimeDelta::milliseconds(1));

    assert_eq!(voter.get_json("/votes/next").await["remainingSeconds"], 1);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn new_round_opens_when_the_cooldown_ends(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (voter, _) = create_voter_in_cooldown(&app).await;

    app.clock.advance_by(TimeDelta::minutes(60));

    let expected_state = json!({ "kind": "poll", "roundVoteCount": 0 });
    voter
        .get("/votes/next")
        .await
        .assert_json_contains(&expected_state);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn second_round_reports_only_its_own_earnings(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (voter, friend) = create_voter_in_cooldown(&app).await;
    app.clock.advance_by(TimeDelta::minutes(60));

    cast_votes(&voter, &friend, 12).await;

    assert_eq!(voter.get_json("/votes/next").await["earnedCoins"], 60);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn fifty_concurrent_votes_in_one_poll_record_one(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (voter, friends) = create_voter(&app, 4).await;
    let poll = voter.get_json("/votes/next").await;

    let targets = friends.iter().cycle().take(50);
    let responses = join_all(targets.map(|target| post_vote(&voter, &poll, target.id))).await;

    let refusals: Vec<_> = responses
        .iter()
        .filter(|response| response.status_code() != 200)
        .collect();
    assert_eq!(refusals.len(), 49);
    refusals
        .iter()
        .for_each(|refusal| refusal.assert_error(409, "duplicate_vote"));
    assert_eq!(app.count_rows("votes").await, 1);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn fifty_concurrent_clients_cast_no_thirteenth_vote(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (voter, friends) = create_voter(&app, 4).await;
    cast_votes(&voter, &friends[0], 9).await;

    join_all((0..50).map(|_| vote_until_cooldown(&voter, &friends[0]))).await;

    assert_eq!(app.count_rows("votes").await, 12);
    assert_eq!(app.count_rows("coin_transactions").await, 12);
    assert_eq!(get_coins(&voter).await, 60);
}
