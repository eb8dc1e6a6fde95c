//! Who may request a verification.

use futures_util::future::join_all;
use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use super::helpers::{build_location_body, create_applicant, verify_by_location};
use crate::support::{MIGRATOR, ResponseExt, TestApp};

#[sqlx::test(migrator = "MIGRATOR")]
async fn verification_requires_accepted_rules(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_account().await;

    verify_by_location(&user, app.school_id)
        .await
        .assert_error(403, "rules_not_accepted");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn acceptance_requires_both_the_age_and_the_rules(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_account().await;

    for (confirms_minimum_age, accepts_rules) in [(true, false), (false, true)] {
        let body =
            json!({ "confirmsMinimumAge": confirms_minimum_age, "acceptsRules": accepts_rules });
        user.post("/me/rules-acceptance")
            .json(&body)
            .await
            .assert_error(403, "rules_not_accepted");
    }

    assert_eq!(user.get_json("/me").await["hasAcceptedRules"], false);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn value_out_of_range_names_its_field(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let applicant = create_applicant(&app).await;

    for (field, value) in [
        ("grade", 0),
        ("grade", 7),
        ("classNo", 21),
        ("lat", 91),
        ("lng", -181),
    ] {
        let mut body = build_location_body(app.school_id);
        body[field] = json!(value);

        let response = applicant.post("/verifications").json(&body).await;

        response.assert_json_contains(&json!({ "code": "invalid_request", "field": field }));
    }
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn unknown_school_is_not_found(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let applicant = create_applicant(&app).await;

    verify_by_location(&applicant, Uuid::new_v4())
        .await
        .assert_error(404, "not_found");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn verified_student_cannot_verify_at_another_school(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let student = app.create_student("Yuna").await;

    let response = verify_by_location(&student, app.create_school().await).await;

    response.assert_error(409, "already_verified");
    assert_eq!(
        student.get_json("/me").await["school"]["id"],
        json!(app.school_id)
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn moderator_cannot_verify_as_a_student(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let moderator = app.create_moderator(app.school_id).await;

    verify_by_location(&moderator, app.school_id)
        .await
        .assert_error(403, "forbidden");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn concurrent_requests_record_one_verification(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let applicant = create_applicant(&app).await;

    join_all((0..5).map(|_| verify_by_location(&applicant, app.school_id))).await;

    assert_eq!(app.count_rows("verifications").await, 1);
}
