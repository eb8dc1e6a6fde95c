//! Requiring a student to verify again by photo.

use serde_json::json;
use sqlx::PgPool;

use super::helpers::*;
use crate::{
    board::helpers::move_to_another_school,
    reports::helpers::ModeratedSchool,
    support::{MIGRATOR, ResponseExt},
    verifications::helpers::{start_school_change, submit_id_photo, verify_by_location},
};

#[sqlx::test(migrator = "MIGRATOR")]
async fn requirement_is_published_to_the_student(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;
    let case_id = school.create_case("user").await;
    let mut socket = school.app.connect_socket(&school.author).await;

    decide_case(&school.moderator, case_id, "require_photo").await;

    socket.expect_event("account:changed").await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn student_cannot_use_the_location_check(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;
    school.decide_new_case("user", "require_photo").await;

    let response = verify_by_location(&school.author, school.app.school_id).await;

    response.assert_error(403, "location_check_unavailable");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn anonymous_item_cannot_require_a_photo(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;

    for target_type in ["post", "comment", "answer"] {
        let case_id = school.create_case(target_type).await;
        let decision = json!({ "action": "require_photo" });
        submit_decision(&school.moderator, case_id, decision)
            .await
            .assert_error(403, "forbidden");
    }

    assert_eq!(school.author.get_json("/me").await["status"], "verified");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn student_who_changed_school_is_unaffected(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;
    let case_id = school.create_case("user").await;
    move_to_another_school(&school.app, &school.author).await;

    decide_case(&school.moderator, case_id, "require_photo").await;

    assert_eq!(school.author.get_json("/me").await["status"], "verified");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn deletion_request_is_unaffected(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;
    let case_id = school.create_case("user").await;
    school.app.set_status(&school.author, "deleting").await;

    decide_case(&school.moderator, case_id, "require_photo").await;

    assert_eq!(
        school
            .app
            .count_rows("users where status = 'deleting'")
            .await,
        1
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn queue_marks_a_photo_that_a_moderator_required(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;
    school.decide_new_case("message", "require_photo").await;
    submit_id_photo(&school.author, school.app.school_id).await;

    let verification = &list_verifications(&school.moderator).await[0];

    assert_eq!(verification["isRequiredByModerator"], true);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn approval_clears_the_requirement(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;
    school.decide_new_case("message", "require_photo").await;
    submit_id_photo(&school.author, school.app.school_id).await;
    let verification = &list_verifications(&school.moderator).await[0];

    submit_approval(&school.moderator, verification).await;

    let account = school.author.get_json("/me").await;
    assert_eq!(account["status"], "verified");
    assert_eq!(account["requiresPhotoVerification"], false);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn student_who_changed_school_cannot_return_by_location(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;
    let case_id = school.create_case("user").await;
    move_to_another_school(&school.app, &school.author).await;
    decide_case(&school.moderator, case_id, "require_photo").await;
    start_school_change(&school.author).await.assert_status_ok();

    let response = verify_by_location(&school.author, school.app.school_id).await;

    response.assert_error(403, "location_check_unavailable");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn location_check_is_available_again_after_the_approval(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;
    let case_id = school.create_case("user").await;
    decide_case(&school.moderator, case_id, "require_photo").await;
    submit_id_photo(&school.author, school.app.school_id).await;
    let verification = &list_verifications(&school.moderator).await[0];
    submit_approval(&school.moderator, verification).await;
    start_school_change(&school.author).await.assert_status_ok();

    let response = verify_by_location(&school.author, school.app.school_id).await;

    response.assert_status_ok();
}
