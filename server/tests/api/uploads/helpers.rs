//! Set-up and requests for tests of photo uploads.

use std::sync::Arc;

use axum_test::{
    TestResponse,
    multipart::{MultipartForm, Part},
};
use futures_util::StreamExt;
use hallnote_server::{
    error::ApiResult,
    uploads::attachments::{UploadPath, attach_uploads, discard_uploads},
};
use object_store::local::LocalFileSystem;
use serde_json::Value;
use sqlx::PgPool;
use tempfile::NamedTempFile;
use uuid::Uuid;

use super::images::generate_jpeg;
use crate::support::{ResponseExt, TestApp, TestUser};

pub fn build_file_part(file: Vec<u8>) -> Part {
    Part::bytes(file)
        .file_name("photo.jpg")
        .mime_type("image/jpeg")
}

pub async fn upload_file(user: &TestUser, file: Vec<u8>) -> TestResponse {
    let form = MultipartForm::new().add_part("file", build_file_part(file));
    user.post("/uploads").multipart(form).await
}

/// Uploads a small JPEG and returns its `Photo`.
pub async fn upload_photo(user: &TestUser) -> Value {
    upload_file(user, generate_jpeg()).await.expect_json()
}

/// Requests a signed URL without a token.
pub async fn download_photo(app: &TestApp, url: &Value) -> TestResponse {
    let public_url = app.state.config.build_public_url("");
    app.server
        .get(url.as_str().unwrap().strip_prefix(&public_url).unwrap())
        .await
}

pub async fn count_objects(app: &TestApp) -> usize {
    app.state.upload_store.list(None).count().await
}

/// Every write to the store fails, because its root is a regular file.
pub async fn start_app_with_failing_store(pool: PgPool) -> (TestApp, NamedTempFile) {
    let root = NamedTempFile::new().unwrap();
    let store = Arc::new(LocalFileSystem::new_with_prefix(root.path()).unwrap());
    let app = TestApp::with_overrides(pool, |_, dependencies| dependencies.upload_store = store);
    (app.await, root)
}

pub fn parse_upload_id(photo: &Value) -> Uuid {
    serde_json::from_value::<UploadPath>(photo["path"].clone())
        .unwrap()
        .0
}

pub async fn attach_photo(app: &TestApp, user: &TestUser, photo: &Value) -> ApiResult<()> {
    let mut connection = app.pool.acquire().await.unwrap();
    attach_uploads(&mut connection, user.id, &[parse_upload_id(photo)]).await
}

pub async fn discard_photo(app: &TestApp, photo: &Value) {
    let mut connection = app.pool.acquire().await.unwrap();
    discard_uploads(&mut connection, &[parse_upload_id(photo)])
        .await
        .unwrap();
}

pub async fn download_image(app: &TestApp, url: &Value) -> image::RgbImage {
    let response = download_photo(app, url).await;
    image::load_from_memory(response.as_bytes())
        .unwrap()
        .into_rgb8()
}
