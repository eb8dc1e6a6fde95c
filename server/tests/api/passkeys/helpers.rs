//! Set-up and requests for tests of passkeys.

use axum_test::TestResponse;
use base64::{Engine, prelude::BASE64_URL_SAFE_NO_PAD};
use serde_json::{Value, from_value, json};
use url::Url;
use uuid::Uuid;
use webauthn_authenticator_rs::{AuthenticatorBackend, softpasskey::SoftPasskey};

use crate::support::{ResponseExt, TestApp, TestUser};

pub const REGISTER_START_PATH: &str = "/auth/passkey/register/start";
pub const SIGN_IN_START_PATH: &str = "/auth/passkey/sign-in/start";

const TIMEOUT_MS: u32 = 60_000;

/// A phone's authenticator. `SoftPasskey` has no discoverable credentials, so this type keeps the
/// credential ID and the user handle for it.
pub struct Authenticator {
    pub origin: Url,
    pub user_id: Uuid,
    credential_id: String,
    backend: SoftPasskey,
}

impl Authenticator {
    pub fn new(user: &TestUser) -> Self {
        Self {
            origin: "https://hallnote.test".parse().unwrap(),
            user_id: user.id,
            credential_id: String::new(),
            backend: SoftPasskey::new(true),
        }
    }

    /// Starts a registration and returns the body that finishes it.
    pub async fn answer_registration(&mut self, user: &TestUser) -> Value {
        let mut challenge = user.post(REGISTER_START_PATH).await.expect_json();
        challenge["options"]["authenticatorSelection"] =
            json!({ "requireResidentKey": false, "userVerification": "required" });
        let options = from_value(challenge["options"].take()).unwrap();
        let credential = self
            .backend
            .perform_register(self.origin.clone(), options, TIMEOUT_MS)
            .unwrap();
        self.credential_id = credential.id.clone();
        json!({ "ceremonyId": challenge["ceremonyId"], "credential": credential, "platform": "ios" })
    }

    /// Starts a sign-in and returns the body that finishes it.
    pub async fn answer_sign_in(&mut self, app: &TestApp) -> Value {
        let mut challenge = app.server.post(SIGN_IN_START_PATH).await.expect_json();
        challenge["options"]["allowCredentials"] =
            json!([{ "type": "public-key", "id": self.credential_id }]);
        let options = from_value(challenge["options"].take()).unwrap();
        let mut credential = json!(
            self.backend
                .perform_auth(self.origin.clone(), options, TIMEOUT_MS)
                .unwrap()
        );
        credential["response"]["userHandle"] = BASE64_URL_SAFE_NO_PAD.encode(self.user_id).into();
        json!({ "ceremonyId": challenge["ceremonyId"], "credential": credential })
    }

    pub async fn sign_in(&mut self, app: &TestApp) -> TestResponse {
        finish_sign_in(app, &self.answer_sign_in(app).await).await
    }
}

pub async fn finish_registration(user: &TestUser, body: &Value) -> TestResponse {
    user.post("/auth/passkey/register/finish").json(body).await
}

pub async fn finish_sign_in(app: &TestApp, body: &Value) -> TestResponse {
    app.server
        .post("/auth/passkey/sign-in/finish")
        .json(body)
        .await
}

pub async fn register_passkey(user: &TestUser) -> Authenticator {
    let mut authenticator = Authenticator::new(user);
    let body = authenticator.answer_registration(user).await;
    finish_registration(user, &body).await.assert_status_ok();
    authenticator
}
