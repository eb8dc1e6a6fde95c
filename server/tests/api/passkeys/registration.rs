//! Registering, listing and removing passkeys.

use serde_json::json;
use sqlx::PgPool;

use super::helpers::{Authenticator, REGISTER_START_PATH, finish_registration, register_passkey};
use crate::support::{MIGRATOR, ResponseExt, TestApp, TestUser};

async fn get_passkey_path(user: &TestUser) -> String {
    let passkeys = user.get_json("/passkeys").await;
    format!("/passkeys/{}", passkeys["items"][0]["id"].as_str().unwrap())
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn registered_passkey_is_listed(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_account().await;
    register_passkey(&app.create_account().await).await;

    register_passkey(&user).await;

    let items = &user.get_json("/passkeys").await["items"];
    let expected_items = json!([{
        "id": items[0]["id"],
        "platform": "ios",
        "createdAt": "2027-03-03T09:01:10Z",
        "lastUsedAt": null,
    }]);
    assert_eq!(*items, expected_items);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn challenge_requires_a_discoverable_credential_and_user_verification(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let response = app.create_account().await.post(REGISTER_START_PATH).await;

    let expected_selection = json!({ "residentKey": "required", "requireResidentKey": true, "userVerification": "required" });
    assert_eq!(
        response.expect_json()["options"]["authenticatorSelection"],
        expected_selection
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn challenge_excludes_the_registered_passkey(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_account().await;
    let body = Authenticator::new(&user).answer_registration(&user).await;
    finish_registration(&user, &body).await.assert_status_ok();

    let options = &user.post(REGISTER_START_PATH).await.expect_json()["options"];

    assert_eq!(
        options["excludeCredentials"][0]["id"],
        body["credential"]["id"]
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn another_account_cannot_finish_the_registration(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_account().await;
    let body = Authenticator::new(&user).answer_registration(&user).await;

    let response = finish_registration(&app.create_account().await, &body).await;

    response.assert_error(422, "invalid_passkey");
    assert_eq!(app.count_rows("passkeys").await, 0);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn eleventh_passkey_is_refused_before_it_is_created(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_account().await;
    for _ in 0..10 {
        register_passkey(&user).await;
    }

    let response = user.post(REGISTER_START_PATH).await;

    response.assert_error(409, "too_many_passkeys");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn registration_is_limited_to_20_challenges_an_hour(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_account().await;
    for _ in 0..20 {
        user.post(REGISTER_START_PATH).await.assert_status_ok();
    }

    let response = user.post(REGISTER_START_PATH).await;

    response.assert_error(429, "rate_limited");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn removed_passkey_cannot_sign_in(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_account().await;
    let mut authenticator = register_passkey(&user).await;

    user.delete(&get_passkey_path(&user).await)
        .await
        .assert_status_success();

    authenticator
        .sign_in(&app)
        .await
        .assert_error(422, "invalid_passkey");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn another_account_cannot_remove_the_passkey(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_account().await;
    let other_user = app.create_account().await;
    register_passkey(&user).await;

    other_user.delete(&get_passkey_path(&user).await).await;

    assert_eq!(app.count_rows("passkeys").await, 1);
}
