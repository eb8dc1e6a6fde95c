//! The renewal job and the lapse of Prime.

use chrono::TimeDelta;
use futures_util::future::try_join_all;
use hallnote_server::billing::renewals::apply_due_renewals;
use serde_json::Value;
use sqlx::PgPool;

use super::helpers::{
    build_claims, build_refund_claims, get_prime_status, start_with_billing, submit_claims,
};
use crate::support::{MIGRATOR, TestApp, TestUser};

/// Submits this week's and next week's receipts, and returns the claims of the latter.
async fn schedule_renewal(app: &TestApp, student: &TestUser) -> Value {
    let renewal_claims = build_claims(app, student, 1);
    submit_claims(student, &build_claims(app, student, 0)).await;
    submit_claims(student, &renewal_claims).await;
    renewal_claims
}

async fn run_job_after(app: &TestApp, duration: TimeDelta) {
    app.clock.advance_by(duration);
    apply_due_renewals(&app.state).await.unwrap();
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn renewal_changes_nothing_before_it_is_due(pool: PgPool) {
    let (app, student) = start_with_billing(pool).await;
    schedule_renewal(&app, &student).await;

    run_job_after(&app, TimeDelta::days(6)).await;

    let me = student.get_json("/me").await;
    assert_eq!(me["primeUntil"], "2027-03-10T09:01:10Z");
    assert_eq!(me["primeCoins"], 30);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn renewal_applies_before_the_current_week_ends(pool: PgPool) {
    let (app, student) = start_with_billing(pool).await;
    schedule_renewal(&app, &student).await;

    run_job_after(&app, TimeDelta::weeks(1) - TimeDelta::minutes(1)).await;

    let me = student.get_json("/me").await;
    assert_eq!(me["primeUntil"], "2027-03-17T09:01:10Z");
    assert_eq!(me["primeCoins"], 60);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn concurrent_jobs_grant_each_account_once(pool: PgPool) {
    let (app, student) = start_with_billing(pool).await;
    let other_student = app.create_student("Jun").await;
    schedule_renewal(&app, &student).await;
    schedule_renewal(&app, &other_student).await;
    app.clock.advance_by(TimeDelta::weeks(1));

    try_join_all((0..3).map(|_| apply_due_renewals(&app.state)))
        .await
        .unwrap();

    assert_eq!(get_prime_status(&student).await, (true, 60));
    assert_eq!(get_prime_status(&other_student).await, (true, 60));
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn prime_lapses_without_a_receipt_and_its_coins_stay(pool: PgPool) {
    let (app, student) = start_with_billing(pool).await;
    submit_claims(&student, &build_claims(&app, &student, 0)).await;

    run_job_after(&app, TimeDelta::weeks(1)).await;

    assert_eq!(get_prime_status(&student).await, (false, 30));
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn refunded_renewal_is_never_granted(pool: PgPool) {
    let (app, student) = start_with_billing(pool).await;
    let renewal_claims = schedule_renewal(&app, &student).await;
    submit_claims(&student, &build_refund_claims(&app, &renewal_claims)).await;

    run_job_after(&app, TimeDelta::weeks(1)).await;

    assert_eq!(get_prime_status(&student).await, (false, 30));
}
