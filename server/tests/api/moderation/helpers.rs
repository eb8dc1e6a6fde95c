//! Set-up and requests for tests of the moderators' and the operator's tools.

use axum_test::TestResponse;
use serde_json::{Value, json};
use uuid::Uuid;

use crate::{
    reports::helpers::ModeratedSchool,
    support::{ResponseExt, TestUser, get_id},
};

pub const SUSPENSION_REASON: &str = "Repeated bullying";

pub async fn submit_decision(moderator: &TestUser, case_id: Uuid, decision: Value) -> TestResponse {
    let path = format!("/moderation/cases/{case_id}/decision");
    moderator.post(&path).json(&decision).await
}

/// `action` is `hide`, `dismiss` or `require_photo`.
pub async fn decide_case(moderator: &TestUser, case_id: Uuid, action: &str) {
    let response = submit_decision(moderator, case_id, json!({ "action": action })).await;
    response.assert_status_no_content();
}

pub async fn suspend_author(moderator: &TestUser, case_id: Uuid, duration: &str) {
    let decision =
        json!({ "action": "suspend", "duration": duration, "reason": SUSPENSION_REASON });
    let response = submit_decision(moderator, case_id, decision).await;
    response.assert_status_no_content();
}

impl ModeratedSchool {
    pub async fn decide_new_case(&self, target_type: &'static str, action: &str) {
        decide_case(&self.moderator, self.create_case(target_type).await, action).await;
    }

    pub async fn suspend_through_new_case(&self, target_type: &'static str, duration: &str) {
        let case_id = self.create_case(target_type).await;
        suspend_author(&self.moderator, case_id, duration).await;
    }
}

pub async fn submit_lift(moderator: &TestUser, case_id: Uuid) -> TestResponse {
    let path = format!("/moderation/cases/{case_id}/suspension");
    moderator.delete(&path).await
}

pub async fn list_actions(moderator: &TestUser) -> Value {
    moderator.get_json("/moderation/actions").await["items"].take()
}

pub async fn list_suspensions(moderator: &TestUser) -> Value {
    moderator.get_json("/moderation/suspensions").await["items"].take()
}

pub async fn list_verifications(moderator: &TestUser) -> Value {
    moderator.get_json("/moderation/verifications").await["items"].take()
}

pub async fn submit_approval(moderator: &TestUser, verification: &Value) -> TestResponse {
    submit_review(moderator, verification, json!({ "action": "approve" })).await
}

pub async fn submit_rejection(
    moderator: &TestUser,
    verification: &Value,
    reason: &str,
) -> TestResponse {
    let decision = json!({ "action": "reject", "reason": reason });
    submit_review(moderator, verification, decision).await
}

async fn submit_review(
    moderator: &TestUser,
    verification: &Value,
    decision: Value,
) -> TestResponse {
    let path = format!(
        "/moderation/verifications/{}/decision",
        get_id(verification)
    );
    moderator.post(&path).json(&decision).await
}

#[track_caller]
pub fn assert_one_conflict(responses: (TestResponse, TestResponse)) {
    let mut responses = [responses.0, responses.1];
    responses.sort_by_key(TestResponse::status_code);
    responses[0].assert_status_no_content();
    responses[1].assert_error(409, "already_decided");
}
