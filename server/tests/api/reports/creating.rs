//! Who may report what, and what the reporter then sees.

use futures_util::future::join_all;
use serde_json::json;
use sqlx::PgPool;

use super::helpers::*;
use crate::{
    asks::helpers::mute_sender,
    blocks::helpers::block_student,
    moderation::helpers::decide_case,
    support::{MIGRATOR, ResponseExt, list_field},
    verifications::helpers::change_school,
};

#[sqlx::test(migrator = "MIGRATOR")]
async fn each_target_type_reaches_the_queue(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;

    for target_type in TARGET_TYPES {
        school.create_case(target_type).await;
    }

    let target_types = list_field(&school.moderator, "/moderation/cases", "targetType").await;
    assert_eq!(target_types, json!(TARGET_TYPES));
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn own_item_cannot_be_reported(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;

    for target_type in TARGET_TYPES {
        let target = school.create_target(target_type).await;
        submit_report(&school.author, target, "spam")
            .await
            .assert_error(404, "not_found");
    }

    assert_eq!(school.list_cases().await, json!([]));
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn item_of_another_school_cannot_be_reported(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;
    let outsider = school.app.create_student_of_another_school("Jun").await;

    for target_type in TARGET_TYPES {
        let target = school.create_target(target_type).await;
        submit_report(&outsider, target, "spam")
            .await
            .assert_error(404, "not_found");
    }
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn private_item_cannot_be_reported_by_a_third_student(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;
    let classmate = school.create_classmate().await;

    for target_type in ["ask", "answer", "message"] {
        let target = school.create_target(target_type).await;
        submit_report(&classmate, target, "spam")
            .await
            .assert_error(404, "not_found");
    }
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn mismatched_target_type_is_not_found(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;
    let target = Target {
        target_type: "user",
        ..school.create_target("post").await
    };

    let response = submit_report(&school.reporter, target, "spam").await;

    response.assert_error(404, "not_found");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn reported_post_disappears_for_its_reporter_only(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;
    let post = school.create_target("post").await;

    school.report_target(post).await;

    assert!(!is_post_visible(&school.reporter, post).await);
    assert!(is_post_visible(&school.create_classmate().await, post).await);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn message_report_is_published_to_the_reporter_only(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;
    let message = school.create_target("message").await;
    let mut reporter_socket = school.app.connect_socket(&school.reporter).await;
    let mut sender_socket = school.app.connect_socket(&school.author).await;

    school.report_target(message).await;

    let event = reporter_socket.expect_event("message:hidden").await;
    assert_eq!(event["id"], json!(message.id));
    sender_socket.assert_no_event().await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn concurrent_retries_store_one_report(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;
    let post = school.create_target("post").await;

    join_all((0..3).map(|_| create_report(&school.reporter, post, "spam"))).await;

    assert_eq!(school.list_cases().await[0]["reportCount"], 1);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn kept_item_cannot_be_reported_again_by_its_reporter(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;
    let post = school.create_target("post").await;
    decide_case(
        &school.moderator,
        school.report_target(post).await,
        "dismiss",
    )
    .await;

    let response = submit_report(&school.reporter, post, "spam").await;

    response.assert_error(409, "already_reported");
    assert_eq!(school.list_cases().await, json!([]));
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn user_can_be_reported_again_after_a_decision(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;

    school.decide_new_case("user", "dismiss").await;

    school.create_case("user").await;

    assert_eq!(school.list_cases().await[0]["reportCount"], 1);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn suspended_student_can_report(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;
    let post = school.create_target("post").await;
    school.app.insert_suspension(&school.reporter).await;

    submit_report(&school.reporter, post, "spam")
        .await
        .assert_status_ok();
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn only_the_blocker_can_report_the_other_user(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;
    let ModeratedSchool {
        author, reporter, ..
    } = &school;

    block_student(reporter, author).await;

    submit_report(reporter, Target::from_user(author), "spam")
        .await
        .assert_status_ok();
    submit_report(author, Target::from_user(reporter), "spam")
        .await
        .assert_error(404, "not_found");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn block_does_not_change_the_response_for_an_anonymous_item(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;
    let mut targets = Vec::new();
    for target_type in ["post", "comment", "answer"] {
        targets.push(school.create_target(target_type).await);
    }

    block_student(&school.reporter, &school.author).await;

    for target in targets {
        submit_report(&school.reporter, target, "spam")
            .await
            .assert_status_ok();
    }
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn sender_of_a_reported_answer_can_be_muted(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;
    let answer = school.create_target("answer").await;
    school.report_target(answer).await;

    mute_sender(&school.reporter, &json!({ "id": answer.id })).await;

    assert_eq!(school.app.count_rows("sender_mutes").await, 1);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn report_61_within_an_hour_is_rate_limited(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;
    let post = school.create_target("post").await;
    for _ in 0..60 {
        create_report(&school.reporter, post, "spam").await;
    }

    let response = submit_report(&school.reporter, post, "spam").await;

    response.assert_error(429, "rate_limited");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn answer_reported_after_a_change_of_school_reaches_the_school_of_its_ask(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;
    let answer = school.create_target("answer").await;
    change_school(&school.reporter, school.app.create_school().await).await;

    let case_id = school.report_target(answer).await;

    assert_eq!(school.list_cases().await[0]["id"], json!(case_id));
}
