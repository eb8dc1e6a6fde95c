//! The formats and the limits of an upload.

use axum_test::multipart::MultipartForm;
use futures_util::future::join_all;
use image::{GrayImage, RgbaImage};
use serde_json::json;
use sqlx::PgPool;

use super::{
    helpers::{
        count_objects, download_image, start_app_with_failing_store, upload_file, upload_photo,
    },
    images::{MAX_PHOTO_BYTES, encode_png, generate_jpeg, generate_padded_jpeg},
};
use crate::support::{MIGRATOR, ResponseExt, TestApp};

#[sqlx::test(migrator = "MIGRATOR")]
async fn large_photo_is_downscaled_for_each_variant(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let student = app.create_student("Yuna").await;

    let photo = upload_file(&student, encode_png(GrayImage::new(4096, 64)))
        .await
        .expect_json();

    let full_image = download_image(&app, &photo["url"]).await;
    let thumbnail = download_image(&app, &photo["thumbnailUrl"]).await;
    assert_eq!(full_image.dimensions(), (2048, 32));
    assert_eq!(thumbnail.dimensions(), (640, 10));
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn transparency_becomes_white(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let student = app.create_student("Yuna").await;

    let photo = upload_file(&student, encode_png(RgbaImage::new(8, 8)))
        .await
        .expect_json();

    let image = download_image(&app, &photo["url"]).await;
    assert_eq!(image[(4, 4)].0, [255, 255, 255]);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn other_format_with_a_jpeg_name_is_refused(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let student = app.create_student("Yuna").await;

    let response = upload_file(&student, b"GIF89a\x01\0\x01\0\0\0\0;".to_vec()).await;

    response.assert_error(422, "unsupported_photo");
    assert_eq!(app.count_rows("uploads").await, 0);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn truncated_png_is_refused(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let student = app.create_student("Yuna").await;
    let mut file = encode_png(GrayImage::new(64, 64));
    file.truncate(file.len() / 2);

    upload_file(&student, file)
        .await
        .assert_error(422, "unsupported_photo");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn file_at_the_size_limit_is_accepted(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let student = app.create_student("Yuna").await;

    let response = upload_file(&student, generate_padded_jpeg(MAX_PHOTO_BYTES)).await;

    response.assert_status_ok();
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn file_over_the_size_limit_is_refused(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let student = app.create_student("Yuna").await;

    let response = upload_file(&student, generate_padded_jpeg(MAX_PHOTO_BYTES + 1)).await;

    response.assert_error(413, "photo_too_large");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn pixel_limit_is_checked_before_decoding(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let student = app.create_student("Yuna").await;
    let mut file = encode_png(GrayImage::new(5001, 5000));
    // Without its pixel data, decoding the file would fail with `unsupported_photo`.
    file.truncate(100);

    upload_file(&student, file)
        .await
        .assert_error(413, "photo_too_large");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn png_row_over_32_mib_is_refused(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let student = app.create_student("Yuna").await;

    let response = upload_file(&student, encode_png(RgbaImage::new(9_000_000, 1))).await;

    response.assert_error(413, "photo_too_large");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn png_pixels_over_32_mib_are_accepted(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let student = app.create_student("Yuna").await;

    let response = upload_file(&student, encode_png(RgbaImage::new(30_000, 300))).await;

    response.assert_status_ok();
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn form_without_a_file_names_the_field(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let student = app.create_student("Yuna").await;

    let form = MultipartForm::new().add_text("caption", "Sports day");
    let response = student.post("/uploads").multipart(form).await;

    response.assert_json_contains(&json!({ "code": "invalid_request", "field": "file" }));
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn twenty_concurrent_uploads_are_all_stored(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let student = app.create_student("Yuna").await;

    join_all((0..20).map(|_| upload_photo(&student))).await;

    assert_eq!(count_objects(&app).await, 40);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn upload_past_the_hourly_limit_is_refused(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let student = app.create_student("Yuna").await;
    for _ in 0..100 {
        upload_file(&student, Vec::new())
            .await
            .assert_error(422, "unsupported_photo");
    }

    upload_file(&student, generate_jpeg())
        .await
        .assert_error(429, "rate_limited");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn unverified_account_cannot_upload(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_account().await;

    upload_file(&user, generate_jpeg())
        .await
        .assert_error(403, "not_verified");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn suspended_student_cannot_upload(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let student = app.create_student("Yuna").await;
    app.insert_suspension(&student).await;

    upload_file(&student, generate_jpeg())
        .await
        .assert_error(403, "suspended");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn store_failure_has_its_own_error_code(pool: PgPool) {
    let (app, _store_root) = start_app_with_failing_store(pool).await;
    let student = app.create_student("Yuna").await;

    let response = upload_file(&student, generate_jpeg()).await;

    response.assert_error(503, "photo_store_unavailable");
}
