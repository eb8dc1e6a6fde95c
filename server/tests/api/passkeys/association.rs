//! The association files of the iOS and Android apps.

use hallnote_server::passkeys::association::CertificateFingerprint;
use serde_json::json;
use sqlx::PgPool;

use super::helpers::register_passkey;
use crate::support::{MIGRATOR, ResponseExt, TestApp};

const APPLE_PATH: &str = "/.well-known/apple-app-site-association";
const ANDROID_PATH: &str = "/.well-known/assetlinks.json";

async fn start_with_associations(pool: PgPool) -> TestApp {
    TestApp::with_overrides(pool, |config, _| {
        config.apple_team_id = Some("ABCDE12345".into());
        config.android_certificate_fingerprints = vec![["fb"; 32].join(":").parse().unwrap()];
    })
    .await
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn apple_file_names_the_app_for_links_and_passkeys(pool: PgPool) {
    let app = start_with_associations(pool).await;

    let body = app.server.get(APPLE_PATH).await.expect_json();

    let app_ids = ["ABCDE12345.app.hallnote"];
    assert_eq!(body["webcredentials"], json!({ "apps": app_ids }));
    let expected_details = json!([{ "appIDs": app_ids, "components": [{ "/": "/links/*" }] }]);
    assert_eq!(body["applinks"]["details"], expected_details);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn android_file_names_the_package_and_its_certificate(pool: PgPool) {
    let app = start_with_associations(pool).await;

    let body = app.server.get(ANDROID_PATH).await.expect_json();

    let target = &body[0]["target"];
    assert_eq!(target["package_name"], "app.hallnote");
    assert_eq!(target["sha256_cert_fingerprints"][0], ["FB"; 32].join(":"));
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn files_are_absent_without_their_settings(pool: PgPool) {
    let app = TestApp::new(pool).await;

    for path in [APPLE_PATH, ANDROID_PATH] {
        app.server.get(path).await.assert_error(404, "not_found");
    }
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn android_app_with_the_configured_certificate_signs_in(pool: PgPool) {
    let app = start_with_associations(pool).await;
    let mut authenticator = register_passkey(&app.create_account().await).await;

    authenticator.origin = "android:apk-key-hash:-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_s"
        .parse()
        .unwrap();

    authenticator.sign_in(&app).await.assert_status_ok();
}

#[test]
fn sha1_fingerprint_is_refused() {
    assert!(
        ["FB"; 20]
            .join(":")
            .parse::<CertificateFingerprint>()
            .is_err()
    );
}
