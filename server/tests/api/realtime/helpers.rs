//! Set-up and requests for tests of the socket and the relay between processes.

use serde_json::json;

use crate::support::{TestApp, TestUser};

pub async fn sign_out(app: &TestApp, user: &TestUser) {
    let now = app.state.clock.now();
    let tokens = app
        .state
        .token_codec
        .issue_tokens(user.id, user.session_id, 0, now)
        .unwrap();
    let body = json!({ "refreshToken": tokens.refresh_token });
    app.server
        .post("/auth/sign-out")
        .json(&body)
        .await
        .assert_status_success();
}
