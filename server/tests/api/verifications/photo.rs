//! Submitting an ID photo.

use chrono::TimeDelta;
use hallnote_server::uploads::{cleanup::delete_unused_uploads, urls::Photo};
use serde_json::json;
use sqlx::PgPool;

use super::helpers::{
    build_enrollment_form, create_applicant, send_distant_location, submit_id_photo,
    verify_by_location,
};
use crate::{
    support::{MIGRATOR, ResponseExt, TestApp},
    uploads::{
        helpers::{build_file_part, count_objects, download_photo, start_app_with_failing_store},
        images::{MAX_PHOTO_BYTES, generate_padded_jpeg},
    },
};

#[sqlx::test(migrator = "MIGRATOR")]
async fn id_photo_makes_the_account_pending(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let applicant = create_applicant(&app).await;

    let me = submit_id_photo(&applicant, app.school_id)
        .await
        .expect_json();

    assert_eq!(me["status"], "pending");
    applicant
        .get("/badges")
        .await
        .assert_error(403, "not_verified");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn student_gets_no_url_of_the_id_photo(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let applicant = create_applicant(&app).await;

    let me = submit_id_photo(&applicant, app.school_id)
        .await
        .expect_json();

    assert!(!me.to_string().contains("/uploads/"));
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn id_photo_is_not_cacheable(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let applicant = create_applicant(&app).await;
    submit_id_photo(&applicant, app.school_id)
        .await
        .assert_status_ok();
    let query = sqlx::query_scalar("select photo_id from verifications");
    let photo = Photo::new(&app.state, query.fetch_one(&app.pool).await.unwrap());

    let response = download_photo(&app, &json!(photo.url)).await;

    response.assert_header("cache-control", "no-store");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn id_photo_is_kept_while_the_review_is_pending(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let applicant = create_applicant(&app).await;
    submit_id_photo(&applicant, app.school_id)
        .await
        .assert_status_ok();
    app.clock.advance_by(TimeDelta::days(7));

    delete_unused_uploads(&app.state).await.unwrap();

    assert_eq!(count_objects(&app).await, 2);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn second_photo_replaces_the_pending_one(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let applicant = create_applicant(&app).await;
    submit_id_photo(&applicant, app.school_id)
        .await
        .assert_status_ok();

    submit_id_photo(&applicant, app.school_id)
        .await
        .assert_status_ok();

    assert_eq!(app.count_rows("verifications").await, 1);
    assert_eq!(app.count_rows("uploads where state = 'discarded'").await, 1);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn passed_location_check_withdraws_the_pending_photo(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let applicant = create_applicant(&app).await;
    submit_id_photo(&applicant, app.school_id)
        .await
        .assert_status_ok();

    let me = verify_by_location(&applicant, app.school_id)
        .await
        .expect_json();

    assert_eq!(me["status"], "verified");
    assert_eq!(
        app.count_rows("verifications where state = 'pending'")
            .await,
        0
    );
    assert_eq!(
        app.count_rows("uploads where state <> 'discarded'").await,
        0
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn failed_location_check_keeps_the_pending_photo(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let applicant = create_applicant(&app).await;
    submit_id_photo(&applicant, app.school_id)
        .await
        .assert_status_ok();

    send_distant_location(&applicant, app.school_id)
        .await
        .assert_error(422, "too_far_from_school");

    assert_eq!(
        app.count_rows("verifications where state = 'pending'")
            .await,
        1
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn form_without_a_photo_names_the_field(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let applicant = create_applicant(&app).await;

    let response = applicant
        .post("/verifications")
        .multipart(build_enrollment_form(app.school_id))
        .await;

    response.assert_json_contains(&json!({ "code": "invalid_request", "field": "photo" }));
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn file_at_the_size_limit_is_accepted(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let applicant = create_applicant(&app).await;
    let file_part = build_file_part(generate_padded_jpeg(MAX_PHOTO_BYTES));
    let form = build_enrollment_form(app.school_id).add_part("photo", file_part);

    let response = applicant.post("/verifications").multipart(form).await;

    response.assert_status_ok();
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn file_that_is_no_image_is_refused(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let applicant = create_applicant(&app).await;
    let form = build_enrollment_form(app.school_id)
        .add_part("photo", build_file_part(b"%PDF-1.7".to_vec()));

    let response = applicant.post("/verifications").multipart(form).await;

    response.assert_error(422, "unsupported_photo");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn store_failure_leaves_the_account_unverified(pool: PgPool) {
    let (app, _store_root) = start_app_with_failing_store(pool).await;
    let applicant = create_applicant(&app).await;

    let response = submit_id_photo(&applicant, app.school_id).await;

    response.assert_error(503, "photo_store_unavailable");
    assert_eq!(applicant.get_json("/me").await["status"], "unverified");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn eleventh_photo_of_a_day_is_refused(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let applicant = create_applicant(&app).await;
    for _ in 0..10 {
        submit_id_photo(&applicant, app.school_id)
            .await
            .assert_status_ok();
    }

    let response = submit_id_photo(&applicant, app.school_id).await;

    response.assert_error(429, "rate_limited");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn store_failures_do_not_count_toward_the_limit(pool: PgPool) {
    let (app, _store_root) = start_app_with_failing_store(pool).await;
    let applicant = create_applicant(&app).await;
    for _ in 0..10 {
        submit_id_photo(&applicant, app.school_id).await;
    }

    let response = submit_id_photo(&applicant, app.school_id).await;

    response.assert_error(503, "photo_store_unavailable");
}
