//! Set-up and requests for tests of polls and voting.

use axum_test::TestResponse;
use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::{ResponseExt, TestApp, TestUser, collect_ids};

/// Gives `student` `friend_count` new friends of the default grade and class.
pub async fn create_friends(
    app: &TestApp,
    student: &TestUser,
    friend_count: usize,
) -> Vec<TestUser> {
    let mut friends = Vec::new();
    for _ in 0..friend_count {
        let nickname = format!("pal{}", app.count_rows("users").await);
        friends.push(app.create_friend(student, &nickname).await);
    }
    friends
}

/// Creates the student "Minseo" with `friend_count` friends.
pub async fn create_voter(app: &TestApp, friend_count: usize) -> (TestUser, Vec<TestUser>) {
    let voter = app.create_student("Minseo").await;
    let friends = create_friends(app, &voter, friend_count).await;
    (voter, friends)
}

pub fn list_option_ids(poll: &Value) -> Vec<Uuid> {
    collect_ids(&poll["options"])
}

pub async fn post_vote(voter: &TestUser, poll: &Value, target_id: Uuid) -> TestResponse {
    voter
        .post("/votes")
        .json(&json!({ "pollId": poll["id"], "targetId": target_id }))
        .await
}

/// Votes in the open poll and returns the response's body. `voter` must have exactly 4 friends, so
/// that `target` is an option.
pub async fn cast_vote(voter: &TestUser, target: &TestUser) -> Value {
    let poll = voter.get_json("/votes/next").await;
    post_vote(voter, &poll, target.id).await.expect_json()
}

pub async fn cast_votes(voter: &TestUser, target: &TestUser, vote_count: usize) {
    for _ in 0..vote_count {
        cast_vote(voter, target).await;
    }
}

pub async fn shuffle_poll(voter: &TestUser, poll: &Value) -> TestResponse {
    voter
        .post("/votes/shuffle")
        .json(&json!({ "pollId": poll["id"] }))
        .await
}

pub async fn skip_poll(voter: &TestUser, poll: &Value) -> TestResponse {
    voter
        .post("/votes/skip")
        .json(&json!({ "pollId": poll["id"] }))
        .await
}

pub async fn get_coins(student: &TestUser) -> i64 {
    student.get_json("/me").await["coins"].as_i64().unwrap()
}
