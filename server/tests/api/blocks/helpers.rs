//! Set-up and requests for tests of blocking.

use crate::support::TestUser;

pub async fn block_student(blocker: &TestUser, student: &TestUser) {
    let response = blocker.put(&format!("/blocks/{}", student.id)).await;
    response.assert_status_success();
}

pub async fn unblock_student(blocker: &TestUser, student: &TestUser) {
    let response = blocker.delete(&format!("/blocks/{}", student.id)).await;
    response.assert_status_success();
}
