//! Deciding a report case.

use serde_json::{Value, json};
use sqlx::PgPool;

use super::helpers::*;
use crate::{
    board::helpers::list_comment_field,
    reports::helpers::{CONTENT_TYPES, ModeratedSchool, is_post_visible},
    support::{MIGRATOR, ResponseExt, list_field},
};

/// Returns the author's new `avatarUrl`.
async fn set_avatar(school: &ModeratedSchool) -> Value {
    let body = json!({ "avatar": school.app.insert_upload(&school.author).await });
    school.author.patch("/me").json(&body).await.expect_json()["avatarUrl"].take()
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn hide_applies_to_each_content_type(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;

    for target_type in CONTENT_TYPES {
        let target = school.create_target(target_type).await;
        decide_case(
            &school.moderator,
            school.report_target(target).await,
            "hide",
        )
        .await;

        assert!(school.is_hidden(target).await, "{target_type}");
    }
    assert_eq!(school.list_cases().await, json!([]));
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn hidden_post_is_marked_removed_only_after_the_decision(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;
    let post = school.create_target("post").await;
    school.add_reports(post, 3).await;
    let list_flags = || list_field(&school.author, "/posts/mine", "isRemoved");
    assert_eq!(list_flags().await, json!([false]));

    decide_case(&school.moderator, school.get_case_id(post).await, "hide").await;

    assert_eq!(list_flags().await, json!([true]));
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn comment_hidden_by_a_moderator_is_marked_removed(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;
    let case_id = school.create_case("comment").await;

    decide_case(&school.moderator, case_id, "hide").await;

    let post = &school.author.get_json("/posts").await["items"][0];
    let flags = list_comment_field(&school.author, post, "isRemoved").await;
    assert_eq!(flags, json!([true]));
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn dismissal_restores_a_hidden_post_for_its_reporter_too(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;
    let post = school.create_target("post").await;
    let case_id = school.report_target(post).await;
    school.add_reports(post, 2).await;

    decide_case(&school.moderator, case_id, "dismiss").await;

    assert!(is_post_visible(&school.reporter, post).await);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn hiding_a_message_is_published_to_its_sender(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;
    let case_id = school.create_case("message").await;
    let mut socket = school.app.connect_socket(&school.author).await;

    decide_case(&school.moderator, case_id, "hide").await;

    assert_eq!(
        socket.expect_event("message:hidden").await["isHidden"],
        true
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn each_reporter_is_notified_of_a_removal(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;
    let post = school.create_target("post").await;
    school.add_reports(post, 2).await;

    decide_case(&school.moderator, school.get_case_id(post).await, "hide").await;

    let source =
        "notifications join reports on reporter_id = user_id where kind = 'report_removed'";
    assert_eq!(school.app.count_rows(source).await, 2);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn reporter_is_notified_of_a_dismissal(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;

    school.decide_new_case("post", "dismiss").await;

    assert_eq!(
        school
            .app
            .count_rows("notifications where kind = 'report_kept'")
            .await,
        1
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn concurrent_decisions_have_one_result(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;
    let second_moderator = school.app.create_moderator(school.app.school_id).await;
    let post = school.create_target("post").await;
    let case_id = school.report_target(post).await;

    let responses = tokio::join!(
        submit_decision(&school.moderator, case_id, json!({ "action": "hide" })),
        submit_decision(&second_moderator, case_id, json!({ "action": "dismiss" })),
    );

    assert_eq!(
        school.is_hidden(post).await,
        responses.0.status_code().is_success()
    );
    assert_one_conflict(responses);
    assert_eq!(school.app.count_rows("moderation_actions").await, 1);
    assert_eq!(school.app.count_rows("notifications").await, 1);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn moderator_of_another_school_cannot_decide(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;
    let outsider = school.app.create_moderator_of_another_school().await;
    let case_id = school.create_case("post").await;

    let response = submit_decision(&outsider, case_id, json!({ "action": "hide" })).await;

    response.assert_error(404, "not_found");
    assert_eq!(school.list_cases().await[0]["visibility"], "visible");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn student_cannot_decide(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;
    let case_id = school.create_case("post").await;

    let response = submit_decision(&school.author, case_id, json!({ "action": "dismiss" })).await;

    response.assert_error(403, "forbidden");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn hiding_a_user_removes_the_reported_avatar(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;

    set_avatar(&school).await;

    school.decide_new_case("user", "hide").await;

    assert_eq!(
        school.author.get_json("/me").await["avatarUrl"],
        Value::Null
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn hiding_a_user_keeps_an_avatar_set_after_the_report(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;

    set_avatar(&school).await;
    let case_id = school.create_case("user").await;
    let avatar_url = set_avatar(&school).await;

    decide_case(&school.moderator, case_id, "hide").await;

    assert_eq!(school.author.get_json("/me").await["avatarUrl"], avatar_url);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn history_records_the_moderator_and_the_item(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;

    school.decide_new_case("post", "hide").await;

    let action = &list_actions(&school.moderator).await[0];
    assert_eq!(action["kind"], "hide");
    assert_eq!(action["moderatorEmail"], school.moderator.email);
    assert_eq!(
        action["reportCase"]["snapshots"][0]["title"],
        "Found a pencil case"
    );
}
