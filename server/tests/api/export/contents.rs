//! What an export contains.

use serde_json::json;
use sqlx::PgPool;

use super::helpers::fetch_export;
use crate::{
    asks::helpers::start_with_friends,
    blocks::helpers::block_student,
    chat::helpers::send_text,
    deletion::activity::create_school_with_activity,
    friends::helpers::{create_pending_request, decline_request},
    support::{MIGRATOR, ResponseExt, TestApp},
    uploads::helpers::download_photo,
    verifications::helpers::{create_applicant, submit_id_photo},
};

#[sqlx::test(migrator = "MIGRATOR")]
async fn student_who_used_every_feature_has_every_kind_of_record(pool: PgPool) {
    let school = create_school_with_activity(pool).await;

    let export = fetch_export(&school.author).await;

    assert_eq!(export["account"], school.author.get_json("/me").await);
    for (kind, records) in export["records"].as_object().unwrap() {
        assert_ne!(records, &json!([]), "{kind}");
    }
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn photos_of_own_posts_and_messages_can_be_downloaded(pool: PgPool) {
    let school = create_school_with_activity(pool).await;

    let export = fetch_export(&school.author).await;

    let photos = export["photos"].as_array().unwrap();
    assert_eq!(photos.len(), 3);
    for photo in photos {
        download_photo(&school.app, &photo["url"])
            .await
            .assert_status_ok();
    }
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn pending_account_gets_its_verification_without_the_id_photo(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let applicant = create_applicant(&app).await;
    submit_id_photo(&applicant, app.school_id)
        .await
        .assert_status_ok();

    let export = fetch_export(&applicant).await;

    assert_eq!(export["records"]["verifications"][0]["state"], "pending");
    assert_eq!(export["photos"], json!([]));
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn only_sent_messages_are_exported(pool: PgPool) {
    let (app, student, friend) = start_with_friends(pool).await;
    send_text(&app, &student, &friend, "Lunch?").await;
    send_text(&app, &friend, &student, "See you at noon").await;

    let export = fetch_export(&student).await;

    assert_eq!(export["records"]["sentMessages"][0]["text"], "Lunch?");
    assert!(!export.to_string().contains("See you at noon"));
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn nickname_of_a_student_who_blocked_the_caller_is_left_out(pool: PgPool) {
    let (app, student, friend) = start_with_friends(pool).await;
    send_text(&app, &student, &friend, "Lunch?").await;

    block_student(&friend, &student).await;

    assert!(!fetch_export(&student).await.to_string().contains("Minseo"));
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn declined_friend_request_looks_like_a_pending_one(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (requester, addressee) = create_pending_request(&app).await;
    let export_before = fetch_export(&requester).await;

    decline_request(&addressee, &requester).await;

    assert_eq!(fetch_export(&requester).await, export_before);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn response_is_not_cacheable(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let response = app.create_account().await.get("/me/export").await;

    response.assert_header("cache-control", "no-store");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn sixth_export_in_an_hour_is_refused(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_account().await;
    for _ in 0..5 {
        fetch_export(&user).await;
    }

    user.get("/me/export")
        .await
        .assert_error(429, "rate_limited");
}
