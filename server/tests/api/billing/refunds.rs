//! Receipts of a refund.

use futures_util::future::join_all;
use sqlx::PgPool;

use super::helpers::{
    build_claims, build_refund_claims, get_prime_status, start_with_billing, submit_claims,
};
use crate::{interests::helpers::send_interest, support::MIGRATOR};

#[sqlx::test(migrator = "MIGRATOR")]
async fn refund_ends_prime_and_removes_its_grant(pool: PgPool) {
    let (app, student) = start_with_billing(pool).await;
    let claims = build_claims(&app, &student, 0);
    submit_claims(&student, &claims).await;

    submit_claims(&student, &build_refund_claims(&app, &claims)).await;

    assert_eq!(get_prime_status(&student).await, (false, 0));
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn refund_removes_no_more_than_the_balance(pool: PgPool) {
    let (app, student) = start_with_billing(pool).await;
    let claims = build_claims(&app, &student, 0);
    submit_claims(&student, &claims).await;
    let target = app.create_student("Jun").await;
    send_interest(&student, &target).await.assert_status_ok();

    submit_claims(&student, &build_refund_claims(&app, &claims)).await;

    assert_eq!(get_prime_status(&student).await, (false, 0));
    let refund_rows = "coin_transactions where reason = 'refund' and amount = -20";
    assert_eq!(app.count_rows(refund_rows).await, 1);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn purchase_that_arrives_after_its_refund_grants_nothing(pool: PgPool) {
    let (app, student) = start_with_billing(pool).await;
    let claims = build_claims(&app, &student, 0);
    submit_claims(&student, &build_refund_claims(&app, &claims)).await;

    submit_claims(&student, &claims).await;

    assert_eq!(get_prime_status(&student).await, (false, 0));
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn refund_of_a_week_that_was_never_granted_leaves_the_current_week(pool: PgPool) {
    let (app, student) = start_with_billing(pool).await;
    submit_claims(&student, &build_claims(&app, &student, 0)).await;
    let next_week_claims = build_claims(&app, &student, 1);

    submit_claims(&student, &build_refund_claims(&app, &next_week_claims)).await;

    assert_eq!(get_prime_status(&student).await, (true, 30));
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn concurrent_refunds_of_an_earlier_week_remove_one_grant(pool: PgPool) {
    let (app, student) = start_with_billing(pool).await;
    let last_week_claims = build_claims(&app, &student, -1);
    submit_claims(&student, &last_week_claims).await;
    submit_claims(&student, &build_claims(&app, &student, 0)).await;
    let refund_claims = build_refund_claims(&app, &last_week_claims);

    join_all((0..4).map(|_| submit_claims(&student, &refund_claims))).await;

    assert_eq!(get_prime_status(&student).await, (true, 30));
}
