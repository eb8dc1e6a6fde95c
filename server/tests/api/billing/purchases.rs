//! Receipts of a purchase, repeated and out of order too.

use chrono::TimeDelta;
use futures_util::future::join_all;
use sqlx::PgPool;

use super::helpers::{build_claims, get_prime_status, start_with_billing, submit_claims};
use crate::support::MIGRATOR;

#[sqlx::test(migrator = "MIGRATOR")]
async fn purchase_starts_prime_and_grants_30_prime_coins(pool: PgPool) {
    let (app, student) = start_with_billing(pool).await;

    let me = submit_claims(&student, &build_claims(&app, &student, 0)).await;

    assert_eq!(me["primeUntil"], "2027-03-10T09:01:10Z");
    assert_eq!(get_prime_status(&student).await, (true, 30));
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn second_receipt_of_a_transaction_grants_nothing(pool: PgPool) {
    let (app, student) = start_with_billing(pool).await;
    let claims = build_claims(&app, &student, 0);
    let first_response = submit_claims(&student, &claims).await;

    assert_eq!(submit_claims(&student, &claims).await, first_response);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn concurrent_receipts_of_a_transaction_grant_once(pool: PgPool) {
    let (app, student) = start_with_billing(pool).await;
    let claims = build_claims(&app, &student, 0);

    join_all((0..8).map(|_| submit_claims(&student, &claims))).await;

    assert_eq!(get_prime_status(&student).await, (true, 30));
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn late_receipt_of_an_earlier_week_grants_without_shortening_prime(pool: PgPool) {
    let (app, student) = start_with_billing(pool).await;
    submit_claims(&student, &build_claims(&app, &student, 0)).await;

    let me = submit_claims(&student, &build_claims(&app, &student, -1)).await;

    assert_eq!(me["primeUntil"], "2027-03-10T09:01:10Z");
    assert_eq!(me["primeCoins"], 60);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn purchase_from_a_signer_whose_clock_is_ahead_applies_at_once(pool: PgPool) {
    let (app, student) = start_with_billing(pool).await;
    let claims = build_claims(&app, &student, 0);
    app.clock.advance_by(TimeDelta::seconds(-30));

    submit_claims(&student, &claims).await;

    assert_eq!(get_prime_status(&student).await, (true, 30));
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn receipt_applies_during_a_change_of_school(pool: PgPool) {
    let (app, student) = start_with_billing(pool).await;
    app.set_status(&student, "unverified").await;

    submit_claims(&student, &build_claims(&app, &student, 0)).await;

    assert_eq!(get_prime_status(&student).await, (true, 30));
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn purchase_notifies_the_other_devices(pool: PgPool) {
    let (app, student) = start_with_billing(pool).await;
    let mut socket = app.connect_socket(&student).await;

    submit_claims(&student, &build_claims(&app, &student, 0)).await;

    socket.expect_event("account:changed").await;
}
