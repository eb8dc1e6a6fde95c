//! Issuing, shuffling and skipping a poll.

use std::collections::HashSet;

use futures_util::future::join_all;
use serde_json::json;
use sqlx::{Executor, PgPool};

use super::helpers::{
    create_friends, create_voter, get_coins, list_option_ids, post_vote, shuffle_poll, skip_poll,
};
use crate::support::{MIGRATOR, ResponseExt, TestApp};

#[sqlx::test(migrator = "MIGRATOR")]
async fn student_with_three_friends_gets_no_poll(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (voter, _) = create_voter(&app, 3).await;

    let state = voter.get_json("/votes/next").await;

    assert_eq!(state["kind"], "needs_friends");
    assert_eq!(state["friends"].as_array().unwrap().len(), 3);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn student_without_friends_gets_no_poll(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (voter, _) = create_voter(&app, 0).await;

    let state = voter.get_json("/votes/next").await;

    assert_eq!(
        state,
        json!({ "kind": "needs_friends", "friends": [], "requiredFriendCount": 4 })
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn fourth_friend_opens_the_poll(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (voter, _) = create_voter(&app, 3).await;
    voter.get_json("/votes/next").await;

    create_friends(&app, &voter, 1).await;

    assert_eq!(voter.get_json("/votes/next").await["kind"], "poll");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn options_are_four_distinct_friends(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (voter, friends) = create_voter(&app, 14).await;
    app.create_student("Stranger").await;

    let option_ids = list_option_ids(&voter.get_json("/votes/next").await);

    assert_eq!(option_ids.len(), 4);
    assert_eq!(
        friends
            .iter()
            .filter(|friend| option_ids.contains(&friend.id))
            .count(),
        4
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn options_come_from_the_whole_of_a_long_friend_list(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (voter, _) = create_voter(&app, 200).await;
    let mut poll = voter.get_json("/votes/next").await;
    let mut shown_ids = HashSet::new();

    for _ in 0..80 {
        shown_ids.extend(list_option_ids(&poll));
        poll = skip_poll(&voter, &poll).await.expect_json();
    }

    assert!(shown_ids.len() > 120, "friends shown: {}", shown_ids.len());
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn concurrent_first_requests_get_the_same_poll(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (voter, _) = create_voter(&app, 8).await;

    let polls = join_all((0..10).map(|_| voter.get_json("/votes/next"))).await;

    assert!(polls.iter().all(|poll| *poll == polls[0]));
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn former_friend_is_replaced_in_the_open_poll(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (voter, friends) = create_voter(&app, 4).await;
    voter.get_json("/votes/next").await;
    create_friends(&app, &voter, 1).await;

    app.delete_friendships(&friends[0]).await;

    let option_ids = list_option_ids(&voter.get_json("/votes/next").await);
    assert_eq!(option_ids.len(), 4);
    assert!(!option_ids.contains(&friends[0].id));
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn friends_added_during_a_round_appear_in_its_later_polls(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (voter, _) = create_voter(&app, 4).await;
    let mut poll = voter.get_json("/votes/next").await;
    create_friends(&app, &voter, 20).await;
    let mut shown_ids = HashSet::new();

    for _ in 0..3 {
        let response = post_vote(&voter, &poll, list_option_ids(&poll)[0]).await;
        poll = response.expect_json()["next"].take();
        shown_ids.extend(list_option_ids(&poll));
    }

    assert!(shown_ids.len() > 4);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn friend_who_requested_deletion_is_no_option(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (voter, friends) = create_voter(&app, 4).await;

    app.set_status(&friends[0], "deleting").await;

    assert_eq!(voter.get_json("/votes/next").await["kind"], "needs_friends");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn shuffle_shows_other_friends_for_the_same_question(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (voter, _) = create_voter(&app, 8).await;
    let poll = voter.get_json("/votes/next").await;

    let shuffled_poll = shuffle_poll(&voter, &poll).await.expect_json();

    assert_eq!(shuffled_poll["question"], poll["question"]);
    let shown_ids: HashSet<_> = [poll, shuffled_poll]
        .iter()
        .flat_map(list_option_ids)
        .collect();
    assert_eq!(shown_ids.len(), 8);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn skip_neither_earns_coins_nor_counts_toward_the_round(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (voter, _) = create_voter(&app, 4).await;
    let poll = voter.get_json("/votes/next").await;

    let next_poll = skip_poll(&voter, &poll).await.expect_json();

    assert_ne!(next_poll["question"], poll["question"]);
    assert_eq!(next_poll["roundVoteCount"], 0);
    assert_eq!(get_coins(&voter).await, 0);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn retried_skip_skips_once(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (voter, _) = create_voter(&app, 4).await;
    let poll = voter.get_json("/votes/next").await;
    let next_poll = skip_poll(&voter, &poll).await.expect_json();

    assert_eq!(skip_poll(&voter, &poll).await.expect_json(), next_poll);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn shuffles_are_limited_to_150_an_hour(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (voter, _) = create_voter(&app, 4).await;
    let mut poll = voter.get_json("/votes/next").await;
    for _ in 0..150 {
        poll = shuffle_poll(&voter, &poll).await.expect_json();
    }

    shuffle_poll(&voter, &poll)
        .await
        .assert_error(429, "rate_limited");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn unverified_account_gets_no_poll(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let account = app.create_account().await;

    account
        .get("/votes/next")
        .await
        .assert_error(403, "not_verified");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn vote_without_upcoming_polls_is_followed_by_a_new_draw(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (voter, friends) = create_voter(&app, 4).await;
    let poll = voter.get_json("/votes/next").await;
    let statement =
        "update voters set upcoming_question_ids = default, upcoming_option_ids = default";
    app.pool.execute(statement).await.unwrap();

    let response = post_vote(&voter, &poll, friends[0].id).await.expect_json();

    assert_eq!(response["next"]["kind"], "poll");
    assert_ne!(response["next"]["question"], poll["question"]);
}
