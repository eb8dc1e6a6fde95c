//! The contents and the retention of snapshots.

use chrono::TimeDelta;
use hallnote_server::{
    reports::snapshots::{delete_expired_snapshots, erase_author_snapshots},
    uploads::cleanup::delete_unused_uploads,
};
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use super::helpers::*;
use crate::{
    asks::helpers::QUESTION,
    board::helpers::{create_post_with, delete_post, submit_edit},
    moderation::helpers::{decide_case, submit_lift, suspend_author},
    support::MIGRATOR,
    uploads::helpers::{count_objects, download_photo, upload_photo},
};

/// Returns the post and the ID of its case.
async fn create_reported_post(school: &ModeratedSchool, overrides: Value) -> (Value, Uuid) {
    let post = create_post_with(&school.app, &school.author, overrides).await;
    let case_id = school.report_target(Target::new("post", &post)).await;
    (post, case_id)
}

async fn create_case_of_deleted_photo_post(school: &ModeratedSchool) -> Uuid {
    let photo = upload_photo(&school.author).await;
    let (post, case_id) =
        create_reported_post(school, json!({ "photoUrls": [photo["path"]] })).await;
    delete_post(&school.author, &post).await;
    case_id
}

async fn run_cleanup_after(school: &ModeratedSchool, day_count: i64) {
    school.app.clock.advance_by(TimeDelta::days(day_count));
    delete_expired_snapshots(&school.app.state).await.unwrap();
    delete_unused_uploads(&school.app.state).await.unwrap();
}

/// Starts with one named and one anonymous snapshot, and returns `(named_count, anonymous_count)`.
async fn count_snapshots_after_erasure(pool: PgPool, includes_anonymous_items: bool) -> (i64, i64) {
    let school = ModeratedSchool::new(pool).await;
    school.create_case("post").await;
    school.create_case("message").await;
    let mut connection = school.app.pool.acquire().await.unwrap();
    erase_author_snapshots(&mut connection, school.author.id, includes_anonymous_items)
        .await
        .unwrap();

    let named_count = school
        .app
        .count_rows("report_snapshots where author_nickname is not null")
        .await;
    let anonymous_count = school
        .app
        .count_rows("report_snapshots where author_nickname is null")
        .await;
    (named_count, anonymous_count)
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn edit_does_not_change_the_snapshot(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;
    let (post, _) = create_reported_post(&school, json!({ "title": "Original" })).await;

    submit_edit(&school.author, &post, json!({ "title": "Edited" }))
        .await
        .assert_status_ok();

    assert_eq!(
        school.list_cases().await[0]["snapshots"][0]["title"],
        "Original"
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn each_reported_version_has_one_snapshot(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;
    let (post, _) = create_reported_post(&school, json!({ "title": "Original" })).await;
    school.app.clock.advance_by(TimeDelta::seconds(1));
    submit_edit(&school.author, &post, json!({ "title": "Edited" }))
        .await
        .assert_status_ok();

    school.add_reports(Target::new("post", &post), 2).await;

    let cases = school.list_cases().await;
    let snapshots = cases[0]["snapshots"].as_array().unwrap();
    let titles: Vec<_> = snapshots
        .iter()
        .map(|snapshot| &snapshot["title"])
        .collect();
    assert_eq!(titles, ["Original", "Edited"]);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn photo_of_a_deleted_post_stays_downloadable(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;

    create_case_of_deleted_photo_post(&school).await;

    run_cleanup_after(&school, 2).await;

    let cases = school.list_cases().await;
    assert_eq!(cases[0]["visibility"], "deleted");
    download_photo(&school.app, &cases[0]["snapshots"][0]["photos"][0]["url"])
        .await
        .assert_status_ok();
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn answer_snapshot_has_the_question_and_no_author(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;

    school.create_case("answer").await;

    assert_eq!(
        school.list_cases().await[0]["snapshots"],
        json!([{
            "authorNickname": null,
            "title": null,
            "text": "Quiet, then funny",
            "parentText": QUESTION,
            "photos": [],
        }])
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn message_snapshot_names_its_sender(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;

    school.create_case("message").await;

    assert_eq!(
        school.list_cases().await[0]["snapshots"][0]["authorNickname"],
        "Minseo"
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn snapshot_and_its_photo_are_deleted_90_days_after_the_decision(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;
    let case_id = create_case_of_deleted_photo_post(&school).await;
    decide_case(&school.moderator, case_id, "hide").await;

    run_cleanup_after(&school, 89).await;
    assert_eq!(count_objects(&school.app).await, 2);
    run_cleanup_after(&school, 1).await;

    assert_eq!(school.app.count_rows("report_snapshots").await, 0);
    assert_eq!(count_objects(&school.app).await, 0);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn snapshot_of_an_open_case_does_not_expire(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;

    school.create_case("post").await;

    run_cleanup_after(&school, 365).await;

    assert_eq!(school.app.count_rows("report_snapshots").await, 1);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn snapshot_of_an_indefinite_suspension_expires_only_after_a_lift(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;
    let case_id = school.create_case("post").await;
    suspend_author(&school.moderator, case_id, "until_lifted").await;

    run_cleanup_after(&school, 365).await;
    assert_eq!(school.app.count_rows("report_snapshots").await, 1);
    submit_lift(&school.moderator, case_id)
        .await
        .assert_status_success();
    run_cleanup_after(&school, 90).await;

    assert_eq!(school.app.count_rows("report_snapshots").await, 0);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn erasure_of_named_content_keeps_anonymous_snapshots(pool: PgPool) {
    assert_eq!(count_snapshots_after_erasure(pool, false).await, (0, 1));
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn erasure_of_all_content_deletes_every_snapshot(pool: PgPool) {
    assert_eq!(count_snapshots_after_erasure(pool, true).await, (0, 0));
}
