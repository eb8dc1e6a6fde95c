//! Starting and finishing a change of school.

use chrono::TimeDelta;
use serde_json::json;
use sqlx::PgPool;

use super::helpers::{change_school, start_school_change, verify_by_location};
use crate::{
    asks::helpers::start_with_friends,
    friends::helpers::list_nicknames,
    moderation::helpers::{decide_case, suspend_author},
    reports::helpers::ModeratedSchool,
    support::{MIGRATOR, ResponseExt},
};

#[sqlx::test(migrator = "MIGRATOR")]
async fn change_requires_a_new_verification(pool: PgPool) {
    let (_app, student, _) = start_with_friends(pool).await;

    let me = start_school_change(&student).await.expect_json();

    assert_eq!(me["status"], "unverified");
    student
        .get("/posts")
        .await
        .assert_error(403, "not_verified");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn other_devices_are_notified(pool: PgPool) {
    let (app, student, _) = start_with_friends(pool).await;
    let mut socket = app.connect_second_device(&student).await;

    start_school_change(&student).await.assert_status_ok();

    socket.expect_event("account:changed").await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn another_school_clears_the_friends_and_keeps_the_coins(pool: PgPool) {
    let (app, student, _) = start_with_friends(pool).await;
    app.grant_coins(&student, 45).await;

    change_school(&student, app.create_school().await).await;

    assert_eq!(app.count_rows("friendships").await, 0);
    assert_eq!(student.get_json("/me").await["coins"], 45);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn same_school_updates_the_class_and_keeps_the_friends(pool: PgPool) {
    let (app, student, _) = start_with_friends(pool).await;

    change_school(&student, app.school_id).await;

    student
        .get("/me")
        .await
        .assert_json_contains(&json!({ "grade": 3, "classNo": 12 }));
    assert_eq!(list_nicknames(&student, "/friends").await, ["Minseo"]);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn third_change_in_thirty_days_is_refused(pool: PgPool) {
    let (app, student, _) = start_with_friends(pool).await;
    change_school(&student, app.school_id).await;
    change_school(&student, app.school_id).await;
    app.clock.advance_by(TimeDelta::days(29));

    start_school_change(&student)
        .await
        .assert_error(429, "rate_limited");

    assert_eq!(student.get_json("/me").await["status"], "verified");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn suspended_student_cannot_change_school(pool: PgPool) {
    let (app, student, _) = start_with_friends(pool).await;
    app.insert_suspension(&student).await;

    start_school_change(&student)
        .await
        .assert_error(403, "suspended");

    assert_eq!(student.get_json("/me").await["status"], "suspended");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn suspension_from_the_former_school_applies_at_the_new_one(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;
    let case_id = school.create_case("message").await;
    change_school(&school.author, school.app.create_school().await).await;

    suspend_author(&school.moderator, case_id, "one_day").await;

    assert_eq!(school.author.get_json("/me").await["status"], "suspended");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn photo_required_during_a_change_excludes_other_schools(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;
    let case_id = school.create_case("user").await;
    start_school_change(&school.author).await.assert_status_ok();
    decide_case(&school.moderator, case_id, "require_photo").await;

    let response = verify_by_location(&school.author, school.app.create_school().await).await;

    response.assert_error(403, "forbidden");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn student_who_must_send_a_photo_cannot_change_school(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;
    school.decide_new_case("user", "require_photo").await;

    start_school_change(&school.author)
        .await
        .assert_error(403, "not_verified");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn moderator_cannot_change_school(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;

    start_school_change(&school.moderator)
        .await
        .assert_error(403, "forbidden");
}
