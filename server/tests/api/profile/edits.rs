//! Editing the nickname, the avatar and the privacy settings.

use serde_json::{Value, json};
use sqlx::PgPool;

use super::helpers::update_profile;
use crate::{
    support::{MIGRATOR, ResponseExt, TestApp, TestUser},
    uploads::helpers::{download_photo, upload_photo},
};

/// Returns the `Photo` of the new avatar.
async fn set_avatar(student: &TestUser) -> Value {
    let photo = upload_photo(student).await;
    update_profile(student, json!({ "avatar": photo["path"] }))
        .await
        .assert_status_ok();
    photo
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn omitted_fields_keep_their_values(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let student = app.create_student("Yuna").await;
    let photo = set_avatar(&student).await;

    let response = update_profile(&student, json!({ "suggestToClassmates": true })).await;

    response.assert_json_contains(&json!({
        "nickname": "Yuna",
        "avatarUrl": photo["thumbnailUrl"],
        "suggestToClassmates": true,
        "acceptsInterest": true,
    }));
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn renaming_releases_the_previous_nickname(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let student = app.create_student("Yuna").await;
    let classmate = app.create_student("Minseo").await;
    update_profile(&student, json!({ "nickname": "유나" }))
        .await
        .assert_status_ok();

    let me = update_profile(&classmate, json!({ "nickname": "Yuna" }))
        .await
        .expect_json();

    assert_eq!(me["nickname"], "Yuna");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn taken_nickname_leaves_the_avatar_upload_attachable(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let student = app.create_student("Yuna").await;
    app.create_student("Minseo").await;
    let avatar = app.insert_upload(&student).await;

    let response =
        update_profile(&student, json!({ "nickname": "minseo", "avatar": avatar })).await;

    response.assert_error(409, "nickname_taken");
    assert_eq!(
        app.count_rows("uploads where state = 'unattached'").await,
        1
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn avatar_of_another_student_rolls_the_edit_back(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let student = app.create_student("Yuna").await;
    let avatar = app.insert_upload(&app.create_student("Minseo").await).await;

    let response = update_profile(&student, json!({ "nickname": "유나", "avatar": avatar })).await;

    response.assert_error(422, "upload_unavailable");
    assert_eq!(student.get_json("/me").await["nickname"], "Yuna");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn replaced_avatar_is_no_longer_served(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let student = app.create_student("Yuna").await;
    let previous_photo = set_avatar(&student).await;

    set_avatar(&student).await;

    download_photo(&app, &previous_photo["url"])
        .await
        .assert_error(404, "not_found");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn null_removes_the_avatar(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let student = app.create_student("Yuna").await;
    set_avatar(&student).await;

    let response = update_profile(&student, json!({ "avatar": null })).await;

    response.assert_json_contains(&json!({ "avatarUrl": null }));
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn retried_avatar_change_succeeds(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let student = app.create_student("Yuna").await;
    let photo = set_avatar(&student).await;

    let me = update_profile(&student, json!({ "avatar": photo["path"] }))
        .await
        .expect_json();

    download_photo(&app, &me["avatarUrl"])
        .await
        .assert_status_ok();
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn field_outside_the_profile_is_refused(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let student = app.create_student("Yuna").await;

    update_profile(&student, json!({ "grade": 3 }))
        .await
        .assert_error(400, "invalid_request");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn suspended_student_cannot_rename(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let student = app.create_student("Yuna").await;
    app.insert_suspension(&student).await;

    update_profile(&student, json!({ "nickname": "유나" }))
        .await
        .assert_error(403, "suspended");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn suspended_student_can_change_privacy_settings(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let student = app.create_student("Yuna").await;
    app.insert_suspension(&student).await;

    let me = update_profile(&student, json!({ "acceptsInterest": false }))
        .await
        .expect_json();

    assert_eq!(me["acceptsInterest"], false);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn rename_past_the_hourly_limit_is_refused(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let student = app.create_student("Yuna").await;
    for _ in 0..20 {
        update_profile(&student, json!({ "nickname": "유나" }))
            .await
            .assert_status_ok();
    }

    update_profile(&student, json!({ "nickname": "Yuna" }))
        .await
        .assert_error(429, "rate_limited");
}
