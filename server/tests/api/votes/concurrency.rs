//! Votes that arrive together and so share a batch.

use std::time::Duration;

use futures_util::future::join_all;
use hallnote_server::database::lock_user;
use serde_json::Value;
use sqlx::PgPool;

use super::helpers::{create_friends, create_voter, get_coins, post_vote};
use crate::{
    blocks::helpers::block_student,
    support::{MIGRATOR, ResponseExt, TestApp, TestUser},
};

const VOTER_COUNT: i32 = 12;

/// Returns a student, and friends of theirs with an open poll in which that student is an option.
/// The friend at index `n` has `n * 100` coins.
async fn create_voters(app: &TestApp) -> (TestUser, Vec<(TestUser, Value)>) {
    let target = app.create_student("Yuna").await;
    let mut voters = Vec::new();
    for index in 0..VOTER_COUNT {
        let voter = app.create_friend(&target, &format!("voter{index}")).await;
        create_friends(app, &voter, 3).await;
        app.grant_coins(&voter, index * 100).await;
        let poll = voter.get_json("/votes/next").await;
        voters.push((voter, poll));
    }
    (target, voters)
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn each_voter_gets_their_own_response(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (target, voters) = create_voters(&app).await;

    let responses = join_all(
        voters
            .iter()
            .map(|(voter, poll)| post_vote(voter, poll, target.id)),
    )
    .await;

    for ((voter, _), response) in voters.iter().zip(responses) {
        let body = response.expect_json();
        assert_eq!(body["coins"], get_coins(voter).await);
        assert_eq!(body["next"], voter.get_json("/votes/next").await);
    }
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn refused_vote_affects_no_other(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (target, voters) = create_voters(&app).await;
    app.delete_friendships(&voters[8].0).await;

    let mut responses = join_all(
        voters
            .iter()
            .map(|(voter, poll)| post_vote(voter, poll, target.id)),
    )
    .await;

    responses.remove(8).assert_error(403, "not_friends");
    assert!(
        responses
            .iter()
            .all(|response| response.status_code() == 200)
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn repeats_in_the_opposite_order_are_refused_as_duplicates(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (target, voters) = create_voters(&app).await;
    let repeated_voters = voters.iter().chain(voters.iter().rev());

    let responses =
        join_all(repeated_voters.map(|(voter, poll)| post_vote(voter, poll, target.id))).await;

    let duplicates = responses
        .iter()
        .filter(|response| response.json::<Value>()["code"] == "duplicate_vote");
    assert_eq!(duplicates.count(), voters.len());
    assert_eq!(app.count_rows("votes").await, i64::from(VOTER_COUNT));
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn votes_in_both_directions_do_not_outlive_a_concurrent_block(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let blocker = app.create_student("Yuna").await;
    create_friends(&app, &blocker, 3).await;

    for index in 0..10 {
        let friend = app.create_friend(&blocker, &format!("friend{index}")).await;
        create_friends(&app, &friend, 3).await;
        let blocker_poll = blocker.get_json("/votes/next").await;
        let friend_poll = friend.get_json("/votes/next").await;
        let (first, second, _) = tokio::join!(
            post_vote(&blocker, &blocker_poll, friend.id),
            post_vote(&friend, &friend_poll, blocker.id),
            block_student(&blocker, &friend),
        );
        assert!(!first.status_code().is_server_error() && !second.status_code().is_server_error());
    }

    assert_eq!(app.count_rows("votes").await, 0);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn vote_that_waits_for_the_end_of_its_friendship_is_refused(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (voter, friends) = create_voter(&app, 4).await;
    let poll = voter.get_json("/votes/next").await;
    let mut transaction = lock_user(&app.pool, voter.id).await.unwrap();
    sqlx::query("delete from friendships")
        .execute(&mut *transaction)
        .await
        .unwrap();

    let commit_after_the_vote_arrives = async {
        app.wait_until_query_blocks("transactionid", Duration::from_secs(5))
            .await;
        transaction.commit().await.unwrap();
    };
    let (response, ()) = tokio::join!(
        post_vote(&voter, &poll, friends[0].id),
        commit_after_the_vote_arrives
    );

    response.assert_error(403, "not_friends");
}
