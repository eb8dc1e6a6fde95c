//! The contents and the order of the case queue.

use chrono::TimeDelta;
use serde_json::json;
use sqlx::PgPool;

use crate::{
    reports::helpers::{ModeratedSchool, Target, create_report},
    support::{MIGRATOR, list_field},
    verifications::helpers::{create_applicant, submit_id_photo},
};

/// Opens one case per reason, one second apart.
async fn create_cases(school: &ModeratedSchool, reasons: &[&str]) {
    for reason in reasons {
        school.app.clock.advance_by(TimeDelta::seconds(1));
        let target = Target::from_user(&school.create_classmate().await);
        create_report(&school.reporter, target, reason).await;
    }
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn urgent_cases_precede_older_ones(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;

    create_cases(&school, &["spam", "other", "self_harm"]).await;

    assert_eq!(
        list_field(&school.moderator, "/moderation/cases", "reasons").await,
        json!([["self_harm"], ["spam"], ["other"]])
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn page_after_an_urgent_case_includes_older_ordinary_cases(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;

    create_cases(&school, &["spam"]).await;
    create_cases(&school, &["threat"; 21]).await;

    let first_page = school.moderator.get_json("/moderation/cases").await;

    let path = format!(
        "/moderation/cases?cursor={}",
        first_page["nextCursor"].as_str().unwrap()
    );
    assert_eq!(
        list_field(&school.moderator, &path, "reasons").await,
        json!([["threat"], ["spam"]])
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn reports_on_one_item_form_one_case(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;
    let post = school.create_target("post").await;
    school.report_target(post).await;

    school.add_reports(post, 2).await;

    let cases = school.list_cases().await;
    assert_eq!(cases[0]["reportCount"], 3);
    assert_eq!(cases[0]["reasons"], json!(["spam", "bullying"]));
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn counts_cover_both_queues(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;

    create_cases(&school, &["spam", "other"]).await;
    submit_id_photo(&create_applicant(&school.app).await, school.app.school_id).await;

    assert_eq!(
        school.moderator.get_json("/moderation/counts").await,
        json!({ "caseCount": 2, "verificationCount": 1 })
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn lists_of_another_school_are_empty(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;

    school.suspend_through_new_case("post", "one_day").await;
    create_cases(&school, &["spam"]).await;
    submit_id_photo(&create_applicant(&school.app).await, school.app.school_id).await;

    let outsider = school.app.create_moderator_of_another_school().await;

    for list_name in ["cases", "verifications", "actions", "suspensions"] {
        let path = format!("/moderation/{list_name}");
        assert_ne!(list_field(&school.moderator, &path, "id").await, json!([]));
        assert_eq!(list_field(&outsider, &path, "id").await, json!([]));
    }
}
