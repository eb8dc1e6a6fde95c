//! The list of received votes, its read state and its summary.

use std::collections::HashSet;

use chrono::TimeDelta;
use serde_json::{Value, json};
use sqlx::PgPool;

use super::helpers::DeliveredVote;
use crate::{
    support::{MIGRATOR, ResponseExt, TestApp, list_page_ids},
    votes::helpers::{cast_vote, cast_votes, create_voter},
};

#[sqlx::test(migrator = "MIGRATOR")]
async fn inbox_shows_the_question_that_the_voter_answered(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (voter, friends) = create_voter(&app, 4).await;
    let poll = voter.get_json("/votes/next").await;

    cast_vote(&voter, &friends[0]).await;
    app.deliver_anonymous_items();

    assert_eq!(
        friends[0].get_json("/inbox").await["items"][0]["question"],
        poll["question"]
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn inbox_lists_the_newest_vote_first(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let older_vote = DeliveredVote::create(&app).await;

    cast_vote(&older_vote.voter, &older_vote.target).await;
    app.deliver_anonymous_items();

    assert_eq!(
        list_page_ids(&older_vote.target.get_json("/inbox").await)[1],
        older_vote.id
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn pages_hold_every_vote_once(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (voter, friends) = create_voter(&app, 4).await;
    for _ in 0..2 {
        cast_votes(&voter, &friends[0], 12).await;
        app.clock.advance_by(TimeDelta::hours(1));
    }

    let first_page = friends[0].get_json("/inbox").await;
    let cursor = first_page["nextCursor"].as_str().unwrap();
    let last_page = friends[0]
        .get_json(&format!("/inbox?cursor={cursor}"))
        .await;

    assert_eq!(last_page["nextCursor"], Value::Null);
    let vote_ids = [list_page_ids(&first_page), list_page_ids(&last_page)].concat();
    assert_eq!(vote_ids.len(), 24);
    assert_eq!(vote_ids.iter().collect::<HashSet<_>>().len(), 24);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn reading_a_vote_clears_its_badges(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let vote = DeliveredVote::create(&app).await;

    vote.mark_read().await.assert_status_success();

    assert_eq!(vote.get_json().await["isRead"], true);
    let expected_badges = json!({ "unreadVoteCount": 0, "unreadNotificationCount": 0 });
    vote.target
        .get("/badges")
        .await
        .assert_json_contains(&expected_badges);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn marking_the_inbox_read_leaves_undelivered_votes_unread(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let DeliveredVote { voter, target, .. } = DeliveredVote::create(&app).await;
    cast_votes(&voter, &target, 2).await;

    target.post("/inbox/read").await.assert_status_success();
    app.deliver_anonymous_items();

    let expected_badges = json!({ "unreadVoteCount": 2, "unreadNotificationCount": 2 });
    target
        .get("/badges")
        .await
        .assert_json_contains(&expected_badges);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn vote_is_not_found_for_anyone_but_its_target(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let vote = DeliveredVote::create(&app).await;

    for response in vote.request_every_route(&vote.voter).await {
        response.assert_error(404, "not_found");
    }
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn summary_counts_only_the_last_seven_days(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let old_vote = DeliveredVote::create(&app).await;
    app.clock.advance_by(TimeDelta::days(7));

    cast_votes(&old_vote.voter, &old_vote.target, 2).await;
    app.deliver_anonymous_items();

    let summary = old_vote.target.get_json("/inbox/summary").await;
    assert_eq!(summary, json!({ "voteCount": 2, "topQuestion": null }));
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn summary_names_the_question_with_the_most_votes(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let target = app.create_student("Yuna").await;
    sqlx::query(
        "insert into votes
             (question_id, target_id, school_id, round_number, option_ids, voter_gender, visible_at)
         select unnest(array[1, 1, 2, 2, 2, 3]), $1, $2, 1, '{}', 'x', $3",
    )
    .bind(target.id)
    .bind(app.school_id)
    .bind(app.state.clock.now())
    .execute(&app.pool)
    .await
    .unwrap();

    assert_eq!(
        target.get_json("/inbox/summary").await["topQuestion"]["id"],
        2
    );
}
