//! The caller's own account.

use chrono::TimeDelta;
use serde_json::json;
use sqlx::PgPool;

use crate::support::{MIGRATOR, TestApp};

#[sqlx::test(migrator = "MIGRATOR")]
async fn suspended_student_sees_the_reason_and_the_end(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let student = app.create_student("Yuna").await;

    app.insert_suspension(&student).await;

    student.get("/me").await.assert_json_contains(&json!({
        "status": "suspended",
        "suspension": { "reason": "Bullying", "endsAt": "2027-03-10T09:01:10Z" },
    }));
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn suspension_ends_at_its_end_time(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let student = app.create_student("Yuna").await;
    app.insert_suspension(&student).await;

    app.clock.advance_by(TimeDelta::days(7));

    assert_eq!(student.get_json("/me").await["status"], "verified");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn prime_ends_at_prime_until(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let student = app.create_student("Yuna").await;
    app.grant_prime(&student).await;

    app.clock.advance_by(TimeDelta::days(7));

    assert_eq!(student.get_json("/me").await["isPrime"], false);
}
