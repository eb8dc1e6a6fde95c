//! Set-up and requests for tests of Prime receipts and the coin history.

use std::sync::LazyLock;

use aws_lc_rs::{
    encoding::AsDer,
    signature::{ECDSA_P256_SHA256_FIXED_SIGNING, EcdsaKeyPair, KeyPair},
};
use axum_test::TestResponse;
use base64::{Engine, prelude::BASE64_STANDARD};
use chrono::TimeDelta;
use jsonwebtoken::{Algorithm, EncodingKey, Header};
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::{ResponseExt, TestApp, TestUser};

pub static STORE_KEY: LazyLock<EcdsaKeyPair> = LazyLock::new(generate_key_pair);

pub fn generate_key_pair() -> EcdsaKeyPair {
    EcdsaKeyPair::generate(&ECDSA_P256_SHA256_FIXED_SIGNING).unwrap()
}

pub fn encode_store_public_key() -> String {
    let der = STORE_KEY.public_key().as_der().unwrap();
    let body = BASE64_STANDARD.encode(der.as_ref());
    format!("-----BEGIN PUBLIC KEY-----\n{body}\n-----END PUBLIC KEY-----\n")
}

/// Returns an app that trusts `STORE_KEY`, and one of its students.
pub async fn start_with_billing(pool: PgPool) -> (TestApp, TestUser) {
    let app = TestApp::with_overrides(pool, |config, _| {
        config.billing_public_key = Some(encode_store_public_key());
    })
    .await;
    let student = app.create_student("Yuna").await;
    (app, student)
}

/// The claims of a new one-week transaction that starts `week_offset` weeks from now.
pub fn build_claims(app: &TestApp, user: &TestUser, week_offset: i64) -> Value {
    let purchased_at = app.state.clock.now() + TimeDelta::weeks(week_offset);
    json!({
        "sub": user.id,
        "transactionId": Uuid::new_v4(),
        "purchasedAt": purchased_at.timestamp(),
        "expiresAt": (purchased_at + TimeDelta::weeks(1)).timestamp(),
    })
}

pub fn build_refund_claims(app: &TestApp, claims: &Value) -> Value {
    let mut refund_claims = claims.clone();
    refund_claims["revokedAt"] = app.state.clock.now().timestamp().into();
    refund_claims
}

pub fn sign_claims(key_pair: &EcdsaKeyPair, claims: &Value) -> String {
    let key = EncodingKey::from_ec_der(key_pair.to_pkcs8v1().unwrap().as_ref());
    jsonwebtoken::encode(&Header::new(Algorithm::ES256), claims, &key).unwrap()
}

pub async fn post_receipt(user: &TestUser, receipt: &str) -> TestResponse {
    user.post("/billing/receipt")
        .json(&json!({ "receipt": receipt }))
        .await
}

/// Signs and posts a receipt that must be accepted, and returns the account.
pub async fn submit_claims(user: &TestUser, claims: &Value) -> Value {
    post_receipt(user, &sign_claims(&STORE_KEY, claims))
        .await
        .expect_json()
}

/// Returns `isPrime` and `primeCoins`.
pub async fn get_prime_status(user: &TestUser) -> (bool, i64) {
    let me = user.get_json("/me").await;
    (me["isPrime"] == true, me["primeCoins"].as_i64().unwrap())
}
