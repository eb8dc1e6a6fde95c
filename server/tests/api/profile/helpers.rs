//! Set-up and requests for tests of a student's own profile.

use axum_test::TestResponse;
use serde_json::Value;

use crate::{
    support::{TestApp, TestUser},
    verifications::helpers::{create_applicant, verify_by_location},
};

pub async fn create_student_without_profile(app: &TestApp) -> TestUser {
    let student = create_applicant(app).await;
    verify_by_location(&student, app.school_id)
        .await
        .assert_status_ok();
    student
}

pub async fn update_profile(student: &TestUser, changes: Value) -> TestResponse {
    student.patch("/me").json(&changes).await
}
