//! Verification by location.

use chrono::TimeDelta;
use serde_json::json;
use sqlx::PgPool;

use super::helpers::{
    build_location_body, create_applicant, send_distant_location, verify_by_location,
};
use crate::support::{MIGRATOR, ResponseExt, TestApp};

#[sqlx::test(migrator = "MIGRATOR")]
async fn location_within_500_meters_verifies_the_student(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let applicant = create_applicant(&app).await;

    let response = verify_by_location(&applicant, app.school_id).await;

    response.assert_json_contains(&json!({
        "status": "verified",
        "school": { "id": app.school_id },
        "grade": 3,
        "classNo": 12,
    }));
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn distant_location_is_refused_without_its_distance(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let applicant = create_applicant(&app).await;

    let response = send_distant_location(&applicant, app.school_id).await;

    response.assert_json(&json!({
        "code": "too_far_from_school",
        "message": "the location is more than 500 m from the school",
    }));
    assert_eq!(applicant.get_json("/me").await["status"], "unverified");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn coordinates_are_not_stored(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let applicant = create_applicant(&app).await;

    verify_by_location(&applicant, app.school_id)
        .await
        .assert_status_ok();

    for table in ["users", "verifications"] {
        assert_eq!(
            app.count_rows(&format!("{table} where {table}::text like '%37.55%'"))
                .await,
            0
        );
    }
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn eleventh_attempt_is_refused_until_the_next_day(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let applicant = create_applicant(&app).await;
    for _ in 0..10 {
        send_distant_location(&applicant, app.school_id)
            .await
            .assert_error(422, "too_far_from_school");
    }

    verify_by_location(&applicant, app.school_id)
        .await
        .assert_error(429, "rate_limited");

    app.clock.advance_by(TimeDelta::days(1));
    verify_by_location(&applicant, app.school_id)
        .await
        .assert_status_ok();
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn school_can_turn_the_location_check_off(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let applicant = create_applicant(&app).await;
    sqlx::query("update schools set allows_location_check = false")
        .execute(&app.pool)
        .await
        .unwrap();

    let response = verify_by_location(&applicant, app.school_id).await;

    response.assert_error(403, "location_check_unavailable");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn json_body_over_256_kib_is_refused(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let applicant = create_applicant(&app).await;
    let mut body = build_location_body(app.school_id);
    body["padding"] = json!("a".repeat(256 * 1024));

    let response = applicant.post("/verifications").json(&body).await;

    response.assert_error(413, "body_too_large");
}
