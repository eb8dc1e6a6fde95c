//! The price and the limits of an interest.

use chrono::TimeDelta;
use futures_util::future::join_all;
use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use super::helpers::{deliver_interest, post_interest, send_interest, start_with_prime_sender};
use crate::{
    blocks::helpers::block_student,
    support::{MIGRATOR, ResponseExt, TestApp},
};

/// Asserts that `expected_count` interests exist, each with one charge and one notification.
async fn assert_interest_count(app: &TestApp, expected_count: i64) {
    let counts = [
        app.count_rows("interests").await,
        app.count_rows("coin_transactions where amount = -10").await,
        app.count_rows("notifications where kind = 'interest'")
            .await,
    ];
    assert_eq!(counts, [expected_count; 3]);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn interest_in_any_schoolmate_costs_10_prime_coins(pool: PgPool) {
    let (app, sender, target) = start_with_prime_sender(pool, 30).await;

    let balances = send_interest(&sender, &target).await.expect_json();

    assert_eq!(balances, json!({ "coins": 0, "primeCoins": 20 }));
    assert_interest_count(&app, 1).await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn retries_succeed_and_charge_once(pool: PgPool) {
    let (app, sender, target) = start_with_prime_sender(pool, 10).await;
    let client_id = Uuid::new_v4();

    let responses = join_all((0..4).map(|_| post_interest(&sender, &target, client_id))).await;

    for response in responses {
        assert_eq!(response.expect_json()["primeCoins"], 0);
    }
    assert_interest_count(&app, 1).await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn concurrent_interests_in_one_target_send_one(pool: PgPool) {
    let (app, sender, target) = start_with_prime_sender(pool, 30).await;

    join_all((0..4).map(|_| send_interest(&sender, &target))).await;

    assert_interest_count(&app, 1).await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn second_interest_within_7_days_is_refused(pool: PgPool) {
    let (app, sender, target) = start_with_prime_sender(pool, 30).await;
    send_interest(&sender, &target).await.assert_status_ok();
    app.clock
        .advance_by(TimeDelta::days(7) - TimeDelta::seconds(1));

    let response = send_interest(&sender, &target).await;

    response.assert_error(409, "interest_already_sent");
    assert_interest_count(&app, 1).await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn second_interest_is_accepted_7_days_after_the_delivery(pool: PgPool) {
    let (app, sender, target) = start_with_prime_sender(pool, 30).await;
    deliver_interest(&app, &sender, &target).await;
    app.clock.advance_by(TimeDelta::days(7));
    app.grant_prime(&sender).await;

    send_interest(&sender, &target).await.assert_status_ok();

    assert_interest_count(&app, 2).await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn lapsed_member_cannot_spend_prime_coins(pool: PgPool) {
    let (app, sender, target) = start_with_prime_sender(pool, 30).await;
    app.clock.advance_by(TimeDelta::days(7));

    let response = send_interest(&sender, &target).await;

    response.assert_error(402, "prime_required");
    assert_interest_count(&app, 0).await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn balance_below_the_price_is_refused(pool: PgPool) {
    let (app, sender, target) = start_with_prime_sender(pool, 9).await;

    let response = send_interest(&sender, &target).await;

    response.assert_error(402, "not_enough_prime_coins");
    assert_interest_count(&app, 0).await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn suspended_member_cannot_send(pool: PgPool) {
    let (app, sender, target) = start_with_prime_sender(pool, 30).await;
    app.insert_suspension(&sender).await;

    let response = send_interest(&sender, &target).await;

    response.assert_error(403, "suspended");
    assert_interest_count(&app, 0).await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn target_must_be_another_visible_student_of_the_school(pool: PgPool) {
    let (app, sender, blocker) = start_with_prime_sender(pool, 30).await;
    let blocked_student = app.create_student("Jun").await;
    block_student(&blocker, &sender).await;
    block_student(&sender, &blocked_student).await;
    let other_school_student = app.create_student_of_another_school("Sora").await;
    let moderator = app.create_moderator(app.school_id).await;

    for target in [
        &sender,
        &blocker,
        &blocked_student,
        &other_school_student,
        &moderator,
    ] {
        send_interest(&sender, target)
            .await
            .assert_error(404, "not_found");
    }

    assert_interest_count(&app, 0).await;
}
