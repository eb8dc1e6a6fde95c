//! Reviewing an ID photo.

use serde_json::{Value, json};
use sqlx::PgPool;

use super::helpers::*;
use crate::{
    reports::helpers::ModeratedSchool,
    support::{MIGRATOR, ResponseExt, TestUser, list_field},
    uploads::helpers::{count_objects, download_photo},
    verifications::helpers::{create_applicant, submit_id_photo},
};

/// Returns the applicant and the queue entry.
async fn create_verification(school: &ModeratedSchool) -> (TestUser, Value) {
    let applicant = create_applicant(&school.app).await;
    submit_id_photo(&applicant, school.app.school_id)
        .await
        .assert_status_ok();
    (
        applicant,
        list_verifications(&school.moderator).await[0].take(),
    )
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn queue_entry_has_the_photo_and_the_claimed_class(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;
    let (_, verification) = create_verification(&school).await;

    assert_eq!([&verification["grade"], &verification["classNo"]], [3, 12]);
    download_photo(&school.app, &verification["photoUrl"])
        .await
        .assert_status_ok();
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn approval_verifies_the_student(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;
    let (applicant, verification) = create_verification(&school).await;

    submit_approval(&school.moderator, &verification).await;

    assert_eq!(applicant.get_json("/me").await["status"], "verified");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn approval_is_published_to_the_student(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;
    let (applicant, verification) = create_verification(&school).await;
    let mut socket = school.app.connect_socket(&applicant).await;

    submit_approval(&school.moderator, &verification).await;

    socket.expect_event("account:changed").await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn approval_notifies_the_student(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;
    let (applicant, verification) = create_verification(&school).await;

    submit_approval(&school.moderator, &verification).await;

    let kinds = list_field(&applicant, "/notifications", "kind").await;
    assert_eq!(kinds, json!(["verification_approved"]));
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn rejection_shows_its_reason_to_the_student(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;
    let (applicant, verification) = create_verification(&school).await;

    submit_rejection(&school.moderator, &verification, " Too blurry ").await;

    let account = applicant.get_json("/me").await;
    assert_eq!(account["status"], "rejected");
    assert_eq!(account["rejectionReason"], "Too blurry");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn blank_reason_is_refused_and_the_verification_stays_pending(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;
    let (_, verification) = create_verification(&school).await;

    let response = submit_rejection(&school.moderator, &verification, "").await;

    response.assert_error(422, "text_too_short");
    assert_eq!(
        list_verifications(&school.moderator).await,
        json!([verification])
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn either_decision_deletes_the_id_photo(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;
    let (_, approved) = create_verification(&school).await;
    submit_approval(&school.moderator, &approved).await;
    let (_, rejected) = create_verification(&school).await;
    submit_rejection(&school.moderator, &rejected, "Too blurry").await;

    assert_eq!(count_objects(&school.app).await, 0);
    download_photo(&school.app, &approved["photoUrl"])
        .await
        .assert_status_not_found();
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn concurrent_decisions_have_one_result(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;
    let second_moderator = school.app.create_moderator(school.app.school_id).await;
    let (applicant, verification) = create_verification(&school).await;

    let responses = tokio::join!(
        submit_approval(&school.moderator, &verification),
        submit_rejection(&second_moderator, &verification, "Too blurry"),
    );

    let is_verified = applicant.get_json("/me").await["status"] == "verified";
    assert_eq!(is_verified, responses.0.status_code().is_success());
    assert_one_conflict(responses);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn replaced_photo_cannot_be_approved(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;
    let (applicant, verification) = create_verification(&school).await;
    submit_id_photo(&applicant, school.app.create_school().await).await;

    let response = submit_approval(&school.moderator, &verification).await;

    response.assert_error(404, "not_found");
    assert_eq!(applicant.get_json("/me").await["status"], "pending");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn moderator_of_another_school_cannot_approve(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;
    let outsider = school.app.create_moderator_of_another_school().await;
    let (applicant, verification) = create_verification(&school).await;

    let response = submit_approval(&outsider, &verification).await;

    response.assert_error(404, "not_found");
    assert_eq!(applicant.get_json("/me").await["status"], "pending");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn history_records_a_rejection(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;
    let (_, verification) = create_verification(&school).await;

    submit_rejection(&school.moderator, &verification, "Too blurry").await;

    let action = &list_actions(&school.moderator).await[0];
    assert_eq!(
        [&action["kind"], &action["reason"]],
        ["reject", "Too blurry"]
    );
    assert_eq!(action["reportCase"], Value::Null);
}
