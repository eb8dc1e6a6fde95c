//! Starting, ending and lifting a suspension.

use chrono::TimeDelta;
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use super::helpers::*;
use crate::{
    reports::helpers::ModeratedSchool,
    support::{MIGRATOR, ResponseExt},
};

/// Suspends the author until lifted, and returns the ID of the case.
async fn start_with_suspension(pool: PgPool) -> (ModeratedSchool, Uuid) {
    let school = ModeratedSchool::new(pool).await;
    let case_id = school.create_case("post").await;
    suspend_author(&school.moderator, case_id, "until_lifted").await;
    (school, case_id)
}

async fn get_own_suspension(school: &ModeratedSchool) -> Value {
    school.author.get_json("/me").await["suspension"].take()
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn student_sees_the_reason_and_the_end_of_each_duration(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;
    let durations = [
        ("one_day", Some(1)),
        ("seven_days", Some(7)),
        ("thirty_days", Some(30)),
        ("until_lifted", None),
    ];

    for (duration, day_count) in durations {
        school.suspend_through_new_case("user", duration).await;

        let ends_at = day_count.map(|count| school.app.state.clock.now() + TimeDelta::days(count));
        assert_eq!(
            get_own_suspension(&school).await,
            json!({ "reason": SUSPENSION_REASON, "endsAt": ends_at })
        );
    }
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn suspension_hides_the_item(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;
    let post = school.create_target("post").await;

    suspend_author(
        &school.moderator,
        school.report_target(post).await,
        "one_day",
    )
    .await;

    assert!(school.is_hidden(post).await);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn suspension_is_published_to_the_author(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;
    let case_id = school.create_case("answer").await;
    let mut socket = school.app.connect_socket(&school.author).await;

    suspend_author(&school.moderator, case_id, "one_day").await;

    socket.expect_event("account:changed").await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn lift_is_published_to_the_author(pool: PgPool) {
    let (school, case_id) = start_with_suspension(pool).await;
    let mut socket = school.app.connect_socket(&school.author).await;

    submit_lift(&school.moderator, case_id).await;

    socket.expect_event("account:changed").await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn blank_reason_is_refused_and_the_case_stays_open(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;
    let case_id = school.create_case("post").await;
    let decision = json!({ "action": "suspend", "duration": "one_day", "reason": " " });

    let response = submit_decision(&school.moderator, case_id, decision).await;

    response.assert_error(422, "text_too_short");
    assert_eq!(school.list_cases().await[0]["id"], json!(case_id));
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn ended_suspension_leaves_the_active_list(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;

    school.suspend_through_new_case("post", "one_day").await;

    school.app.clock.advance_by(TimeDelta::days(1));

    assert_eq!(list_suspensions(&school.moderator).await, json!([]));
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn lift_ends_the_suspension(pool: PgPool) {
    let (school, case_id) = start_with_suspension(pool).await;

    submit_lift(&school.moderator, case_id)
        .await
        .assert_status_no_content();

    assert_eq!(get_own_suspension(&school).await, Value::Null);
    assert_eq!(list_suspensions(&school.moderator).await, json!([]));
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn concurrent_lifts_are_logged_once(pool: PgPool) {
    let (school, case_id) = start_with_suspension(pool).await;

    let responses = tokio::join!(
        submit_lift(&school.moderator, case_id),
        submit_lift(&school.moderator, case_id),
    );

    assert_one_conflict(responses);
    assert_eq!(
        school
            .app
            .count_rows("moderation_actions where kind = 'lift'")
            .await,
        1
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn moderator_of_another_school_cannot_lift(pool: PgPool) {
    let (school, case_id) = start_with_suspension(pool).await;
    let outsider = school.app.create_moderator_of_another_school().await;

    submit_lift(&outsider, case_id)
        .await
        .assert_error(404, "not_found");

    assert_ne!(get_own_suspension(&school).await, Value::Null);
}
