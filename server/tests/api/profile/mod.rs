mod availability;
mod edits;
mod setup;

use crate::{
    support::{TestApp, TestUser},
    verifications::{create_applicant, verify_by_location},
};

pub async fn create_student_without_profile(app: &TestApp) -> TestUser {
    let student = create_applicant(app).await;
    verify_by_location(&student, app.school_id)
        .await
        .assert_status_ok();
    student
}
