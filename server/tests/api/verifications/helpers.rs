//! Set-up and requests for tests of school verification.

use axum_test::{TestResponse, multipart::MultipartForm};
use serde_json::{Value, json};
use uuid::Uuid;

use crate::{
    support::{TestApp, TestUser},
    uploads::{helpers::build_file_part, images::generate_jpeg},
};

/// Creates an unverified account that has accepted the community rules.
pub async fn create_applicant(app: &TestApp) -> TestUser {
    let user = app.create_account().await;
    let body = json!({ "confirmsMinimumAge": true, "acceptsRules": true });
    user.post("/me/rules-acceptance")
        .json(&body)
        .await
        .assert_status_ok();
    user
}

/// Sends a location about 490 m from every test school.
pub async fn verify_by_location(user: &TestUser, school_id: Uuid) -> TestResponse {
    user.post("/verifications")
        .json(&build_location_body(school_id))
        .await
}

pub async fn submit_id_photo(user: &TestUser, school_id: Uuid) -> TestResponse {
    let form = build_enrollment_form(school_id).add_part("photo", build_file_part(generate_jpeg()));
    user.post("/verifications").multipart(form).await
}

/// Sends a location about 510 m from every test school.
pub async fn send_distant_location(user: &TestUser, school_id: Uuid) -> TestResponse {
    let mut body = build_location_body(school_id);
    body["lat"] = json!(37.5546);
    user.post("/verifications").json(&body).await
}

pub fn build_location_body(school_id: Uuid) -> Value {
    json!({ "schoolId": school_id, "grade": 3, "classNo": 12, "lat": 37.5544, "lng": 126.92 })
}

pub fn build_enrollment_form(school_id: Uuid) -> MultipartForm {
    MultipartForm::new()
        .add_text("schoolId", school_id)
        .add_text("grade", 3)
        .add_text("classNo", 12)
}

pub async fn start_school_change(student: &TestUser) -> TestResponse {
    student.post("/me/school-change").await
}

/// Moves `student` to class 12 of grade 3 at `school_id`.
pub async fn change_school(student: &TestUser, school_id: Uuid) {
    start_school_change(student).await.assert_status_ok();
    verify_by_location(student, school_id)
        .await
        .assert_status_ok();
}
