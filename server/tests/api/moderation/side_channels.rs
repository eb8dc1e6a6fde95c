//! Each test changes the author's account and compares what a moderator or a reporter observes.

use serde_json::{Value, json};
use sqlx::PgPool;

use super::helpers::*;
use crate::{
    board::helpers::{delete_user_row, move_to_another_school},
    friends::helpers::{list_nicknames, remove_friend},
    reports::helpers::ModeratedSchool,
    support::{MIGRATOR, ResponseExt, TestApp, TestUser},
};

/// Everything that the moderation routes return.
async fn capture_moderator_view(school: &ModeratedSchool) -> Value {
    json!([
        school.list_cases().await,
        list_actions(&school.moderator).await,
        list_suspensions(&school.moderator).await,
        list_verifications(&school.moderator).await,
        school.moderator.get_json("/moderation/counts").await,
    ])
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn anonymous_cases_identify_neither_the_author_nor_the_reporter(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;

    school.create_case("post").await;
    school.create_case("comment").await;
    school.suspend_through_new_case("answer", "one_day").await;

    let view = capture_moderator_view(&school).await.to_string();

    for (student, nickname) in [(&school.author, "Minseo"), (&school.reporter, "Yuna")] {
        for identifier in [&student.id.to_string(), &student.email, nickname] {
            assert!(!view.contains(identifier), "{identifier}");
        }
    }
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn anonymous_suspension_leaves_the_other_cases_of_the_author_unchanged(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;

    school.create_case("user").await;
    school.create_case("message").await;
    school.create_case("comment").await;
    let cases = school.list_cases().await;

    school.suspend_through_new_case("post", "one_day").await;

    assert_eq!(school.list_cases().await, cases);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn named_sanctions_leave_an_anonymous_case_unchanged(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;

    school.create_case("post").await;
    let cases = school.list_cases().await;

    school.suspend_through_new_case("user", "one_day").await;
    school.decide_new_case("user", "require_photo").await;

    assert_eq!(school.list_cases().await, cases);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn lifting_a_named_suspension_leaves_an_anonymous_one_unchanged(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;
    let user_case_id = school.create_case("user").await;
    school.suspend_through_new_case("post", "one_day").await;
    let suspensions = list_suspensions(&school.moderator).await;

    suspend_author(&school.moderator, user_case_id, "until_lifted").await;
    submit_lift(&school.moderator, user_case_id)
        .await
        .assert_status_no_content();

    assert_eq!(list_suspensions(&school.moderator).await, suspensions);
    assert_eq!(school.author.get_json("/me").await["status"], "suspended");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn anonymous_suspension_cannot_be_lifted_through_a_named_case(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;
    let user_case_id = school.create_case("user").await;
    school.suspend_through_new_case("post", "one_day").await;

    let response = submit_lift(&school.moderator, user_case_id).await;

    response.assert_error(404, "not_found");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn erased_author_is_suspended_and_lifted_like_any_other(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;
    let case_id = school.create_case("post").await;
    delete_user_row(&school.app, &school.author).await;

    suspend_author(&school.moderator, case_id, "one_day").await;

    assert_eq!(
        list_suspensions(&school.moderator).await[0]["isSuspensionActive"],
        true
    );
    submit_lift(&school.moderator, case_id)
        .await
        .assert_status_no_content();
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn reporter_of_a_user_is_not_notified_of_a_suspension(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;

    school.suspend_through_new_case("user", "one_day").await;

    assert_eq!(school.app.count_rows("notifications").await, 0);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn friend_suggestions_do_not_reveal_the_dismissal_of_a_report_on_a_user(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;
    let mutual_friend = school.app.create_friend(&school.author, "Sora").await;
    school
        .app
        .insert_friendship(&school.reporter, &mutual_friend)
        .await;
    remove_friend(&school.reporter, &school.author).await;
    let list_suggestions = || list_nicknames(&school.reporter, "/friend-suggestions");
    assert_eq!(list_suggestions().await, ["Minseo"]);
    let case_id = school.create_case("user").await;

    decide_case(&school.moderator, case_id, "dismiss").await;

    assert!(list_suggestions().await.is_empty());
}

/// Starts with an open case and a suspension, both on anonymous items of the author.
async fn assert_moderator_view_unchanged(
    pool: PgPool,
    apply_change: impl AsyncFnOnce(&TestApp, &TestUser),
) {
    let school = ModeratedSchool::new(pool).await;
    school.create_case("comment").await;
    school
        .suspend_through_new_case("post", "until_lifted")
        .await;
    let expected_view = capture_moderator_view(&school).await;

    apply_change(&school.app, &school.author).await;

    assert_eq!(capture_moderator_view(&school).await, expected_view);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn school_change_of_an_anonymous_author_changes_nothing(pool: PgPool) {
    assert_moderator_view_unchanged(pool, async |app, author| {
        move_to_another_school(app, author).await;
    })
    .await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn deletion_request_of_an_anonymous_author_changes_nothing(pool: PgPool) {
    assert_moderator_view_unchanged(pool, async |app, author| {
        app.set_status(author, "deleting").await;
    })
    .await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn erasure_of_an_anonymous_author_changes_nothing(pool: PgPool) {
    assert_moderator_view_unchanged(pool, async |app, author| {
        delete_user_row(app, author).await;
    })
    .await;
}
