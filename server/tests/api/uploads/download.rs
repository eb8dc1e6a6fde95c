//! Downloading a photo by its signed URL.

use chrono::TimeDelta;
use hallnote_server::uploads::urls::Photo;
use serde_json::Value;
use sqlx::PgPool;

use super::helpers::{discard_photo, download_photo, parse_upload_id, upload_photo};
use crate::support::{MIGRATOR, ResponseExt, TestApp};

fn replace_in_url(url: &Value, pattern: &str, replacement: &str) -> Value {
    url.as_str().unwrap().replace(pattern, replacement).into()
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn signed_url_serves_a_privately_cacheable_jpeg(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let student = app.create_student("Yuna").await;
    let photo = upload_photo(&student).await;

    let response = download_photo(&app, &photo["url"]).await;

    response.assert_header("content-type", "image/jpeg");
    response.assert_header("cache-control", "private, max-age=86400, immutable");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn signed_url_is_identical_within_a_day(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let student = app.create_student("Yuna").await;
    let photo = upload_photo(&student).await;

    app.clock.advance_by(TimeDelta::hours(14));

    assert_eq!(
        photo["url"],
        Photo::new(&app.state, parse_upload_id(&photo)).url
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn signed_url_expires_on_the_seventh_day(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let student = app.create_student("Yuna").await;
    let photo = upload_photo(&student).await;

    app.clock.advance_by(TimeDelta::days(6));
    download_photo(&app, &photo["url"]).await.assert_status_ok();

    app.clock.advance_by(TimeDelta::days(1));
    download_photo(&app, &photo["url"])
        .await
        .assert_error(404, "not_found");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn url_without_a_signature_is_refused(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let student = app.create_student("Yuna").await;
    let photo = upload_photo(&student).await;

    let response = student
        .get(&format!("/uploads/{}/full", parse_upload_id(&photo)))
        .await;

    response.assert_error(400, "invalid_request");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn signature_covers_the_upload_the_variant_and_the_expiry(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let student = app.create_student("Yuna").await;
    let photo = upload_photo(&student).await;
    let other_photo = upload_photo(&student).await;
    let replacements = [
        (
            photo["path"].as_str().unwrap(),
            other_photo["path"].as_str().unwrap(),
        ),
        ("/thumbnail?", "/full?"),
        ("expires=", "expires=1"),
    ];

    for (pattern, replacement) in replacements {
        let url = replace_in_url(&photo["thumbnailUrl"], pattern, replacement);
        download_photo(&app, &url)
            .await
            .assert_error(404, "not_found");
    }
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn discarded_photo_is_no_longer_served(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let student = app.create_student("Yuna").await;
    let photo = upload_photo(&student).await;

    discard_photo(&app, &photo).await;

    download_photo(&app, &photo["url"])
        .await
        .assert_error(404, "not_found");
}
