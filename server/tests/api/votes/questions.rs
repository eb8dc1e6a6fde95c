//! The poll questions and their order.

use std::collections::HashSet;

use chrono::TimeDelta;
use regex::Regex;
use serde_json::Value;
use sqlx::{Executor, PgPool};

use super::helpers::{cast_vote, cast_votes, create_friends, create_voter, skip_poll};
use crate::support::{MIGRATOR, ResponseExt, TestApp, TestUser};

const ACTIVE_QUESTION_COUNT: usize = 15;

async fn deactivate_most_questions(app: &TestApp) {
    sqlx::query("update poll_questions set active = id <= $1")
        .bind(ACTIVE_QUESTION_COUNT as i32)
        .execute(&app.pool)
        .await
        .unwrap();
}

/// Skips `skip_count` polls and returns the IDs of their questions.
async fn skip_questions(voter: &TestUser, skip_count: usize) -> Vec<Value> {
    let mut poll = voter.get_json("/votes/next").await;
    let mut question_ids = Vec::new();
    for _ in 0..skip_count {
        question_ids.push(poll["question"]["id"].clone());
        poll = skip_poll(voter, &poll).await.expect_json();
    }
    question_ids
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn there_are_at_least_200_distinct_questions_in_each_language(pool: PgPool) {
    let question_count: i64 = sqlx::query_scalar(
        "select least(count(distinct text_en), count(distinct text_ko)) from poll_questions",
    )
    .fetch_one(&pool)
    .await
    .unwrap();

    assert!(question_count >= 200);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn every_emoji_is_one_code_point_of_unicode_9(pool: PgPool) {
    let pattern = Regex::new(r"^[\p{Emoji_Presentation}&&\p{Age=9.0}]$").unwrap();

    let emojis: Vec<String> = sqlx::query_scalar("select emoji from poll_questions")
        .fetch_all(&pool)
        .await
        .unwrap();

    assert_eq!(emojis.iter().find(|emoji| !pattern.is_match(emoji)), None);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn no_question_repeats_until_the_active_set_is_used_up(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (voter, _) = create_voter(&app, 4).await;
    deactivate_most_questions(&app).await;

    let first_cycle = skip_questions(&voter, ACTIVE_QUESTION_COUNT).await;
    let second_cycle = skip_questions(&voter, ACTIVE_QUESTION_COUNT).await;

    assert_eq!(
        first_cycle.iter().collect::<HashSet<_>>().len(),
        ACTIVE_QUESTION_COUNT
    );
    assert_eq!(second_cycle, first_cycle);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn answered_question_does_not_return_within_its_round(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (voter, friends) = create_voter(&app, 4).await;
    deactivate_most_questions(&app).await;
    let answered_poll = voter.get_json("/votes/next").await;
    cast_vote(&voter, &friends[0]).await;

    let question_ids = skip_questions(&voter, ACTIVE_QUESTION_COUNT + 1).await;

    assert!(!question_ids.contains(&answered_poll["question"]["id"]));
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn voters_get_the_questions_in_different_orders(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (voter, friends) = create_voter(&app, 4).await;
    create_friends(&app, &friends[0], 3).await;
    voter.get_json("/votes/next").await;
    friends[0].get_json("/votes/next").await;
    app.pool
        .execute("update voters set question_id = 1")
        .await
        .unwrap();

    assert_ne!(
        skip_questions(&voter, 6).await,
        skip_questions(&friends[0], 6).await
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn question_that_a_newer_release_issued_is_shown(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (voter, _) = create_voter(&app, 4).await;
    voter.get_json("/votes/next").await;

    let statements = "insert into poll_questions values (999, '🎈', 'New?', '새 질문?', 'teal');
        update voters set question_id = 999";
    app.pool.execute(statements).await.unwrap();

    assert_eq!(
        voter.get_json("/votes/next").await["question"]["textEn"],
        "New?"
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn next_round_continues_the_cycle(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (voter, friends) = create_voter(&app, 4).await;
    deactivate_most_questions(&app).await;
    let cycle = skip_questions(&voter, ACTIVE_QUESTION_COUNT).await;
    cast_votes(&voter, &friends[0], 12).await;

    app.clock.advance_by(TimeDelta::hours(1));

    assert_eq!(skip_questions(&voter, 3).await, cycle[12..]);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn question_cannot_be_deleted(pool: PgPool) {
    let error = pool
        .execute("delete from poll_questions")
        .await
        .unwrap_err();

    assert!(error.to_string().contains("set active to false"));
}
