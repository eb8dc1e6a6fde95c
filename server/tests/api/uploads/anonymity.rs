//! Anonymity guarantee 4: no leak through photos.

use hallnote_server::error::ErrorCode;
use sqlx::PgPool;

use super::{
    helpers::{
        attach_photo, download_image, download_photo, parse_upload_id, upload_file, upload_photo,
    },
    images::{EXIF_ARTIST, generate_jpeg, generate_jpeg_with_exif, generate_png_with_exif},
};
use crate::support::{MIGRATOR, ResponseExt, TestApp};

const EXIF_ROTATE_90_CLOCKWISE: u8 = 6;

fn contains_bytes(file: &[u8], bytes: &[u8]) -> bool {
    file.windows(bytes.len()).any(|window| window == bytes)
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn metadata_is_removed_from_every_variant(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let student = app.create_student("Yuna").await;

    for original in [generate_jpeg(), generate_png_with_exif()] {
        assert!(contains_bytes(&original, EXIF_ARTIST));
        let photo = upload_file(&student, original).await.expect_json();

        for url in [&photo["url"], &photo["thumbnailUrl"]] {
            let response = download_photo(&app, url).await;
            response.assert_status_ok();
            assert!(!contains_bytes(response.as_bytes(), EXIF_ARTIST));
            assert!(!contains_bytes(response.as_bytes(), b"Exif"));
        }
    }
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn exif_orientation_is_applied_to_the_pixels(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let student = app.create_student("Yuna").await;
    let original = generate_jpeg_with_exif(EXIF_ROTATE_90_CLOCKWISE);

    let photo = upload_file(&student, original).await.expect_json();

    let image = download_image(&app, &photo["url"]).await;
    assert_eq!(image.dimensions(), (32, 64));
    assert!(image[(16, 8)][0] < 16, "the top half must be black");
    assert!(image[(16, 56)][0] > 240, "the bottom half must be white");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn same_file_gets_a_new_random_path_each_time(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let student = app.create_student("Yuna").await;

    let first_photo = upload_photo(&student).await;
    let second_photo = upload_photo(&student).await;

    assert_ne!(first_photo["path"], second_photo["path"]);
    assert_eq!(parse_upload_id(&first_photo).get_version_num(), 4);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn upload_attaches_to_one_item_only(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let student = app.create_student("Yuna").await;
    let photo = upload_photo(&student).await;
    attach_photo(&app, &student, &photo).await.unwrap();

    let error = attach_photo(&app, &student, &photo).await.unwrap_err();

    assert_eq!(error.code, ErrorCode::UploadUnavailable);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn upload_of_another_student_cannot_be_attached(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let student = app.create_student("Yuna").await;
    let photo = upload_photo(&app.create_student("Minseo").await).await;

    let error = attach_photo(&app, &student, &photo).await.unwrap_err();

    assert_eq!(error.code, ErrorCode::UploadUnavailable);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn response_headers_do_not_date_the_upload(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let student = app.create_student("Yuna").await;
    let photo = upload_photo(&student).await;

    let response = download_photo(&app, &photo["url"]).await;

    response.assert_status_ok();
    assert!(!response.headers().contains_key("last-modified"));
    assert!(!response.headers().contains_key("etag"));
}
