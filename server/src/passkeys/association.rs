//! iOS and Android read these files before they let the app use this host's passkeys and links.

use std::str::FromStr;

use axum::extract::State;
use base64::{Engine, prelude::BASE64_URL_SAFE_NO_PAD};
use serde::{Serialize, Serializer};
use serde_json::{Value, json};
use url::Url;

use crate::{
    error::{ApiResult, ErrorCode},
    extract::Json,
    state::AppState,
};

const BUNDLE_ID: &str = "app.hallnote";

/// The SHA-256 hash of an Android signing certificate, written as `AB:CD:…`.
#[derive(Clone)]
pub struct CertificateFingerprint([u8; 32]);

impl CertificateFingerprint {
    /// The WebAuthn origin that Android reports for an app signed with this certificate.
    pub fn build_origin(&self) -> Result<Url, url::ParseError> {
        format!(
            "android:apk-key-hash:{}",
            BASE64_URL_SAFE_NO_PAD.encode(self.0)
        )
        .parse()
    }
}

impl FromStr for CertificateFingerprint {
    type Err = &'static str;

    fn from_str(text: &str) -> Result<Self, Self::Err> {
        text.trim()
            .split(':')
            .map(|digits| u8::from_str_radix(digits, 16).ok())
            .collect::<Option<Vec<u8>>>()
            .and_then(|bytes| bytes.try_into().ok())
            .map(Self)
            .ok_or("expected 32 hexadecimal bytes separated by colons")
    }
}

impl Serialize for CertificateFingerprint {
    fn serialize<S: Serializer>(&self, serializer: S) -> Result<S::Ok, S::Error> {
        serializer.serialize_str(&self.0.map(|byte| format!("{byte:02X}")).join(":"))
    }
}

/// Associates the iOS app. Not found unless `APPLE_TEAM_ID` is set.
#[utoipa::path(
    get,
    path = "/.well-known/apple-app-site-association",
    security(()),
    responses((status = 200, body = Value))
)]
pub async fn get_apple_app_site_association(
    State(state): State<AppState>,
) -> ApiResult<Json<Value>> {
    let team_id = state
        .config
        .apple_team_id
        .as_ref()
        .ok_or(ErrorCode::NotFound)?;
    let app_ids = [format!("{team_id}.{BUNDLE_ID}")];

    Ok(Json(json!({
        "applinks": { "details": [{ "appIDs": app_ids, "components": [{ "/": "/links/*" }] }] },
        "webcredentials": { "apps": app_ids },
    })))
}

/// Associates the Android app. Not found unless `ANDROID_CERTIFICATE_FINGERPRINTS` is set.
#[utoipa::path(
    get,
    path = "/.well-known/assetlinks.json",
    security(()),
    responses((status = 200, body = Value))
)]
pub async fn get_android_asset_links(State(state): State<AppState>) -> ApiResult<Json<Value>> {
    let fingerprints = &state.config.android_certificate_fingerprints;
    if fingerprints.is_empty() {
        return Err(ErrorCode::NotFound.into());
    }

    Ok(Json(json!([{
        "relation": [
            "delegate_permission/common.handle_all_urls",
            "delegate_permission/common.get_login_creds",
        ],
        "target": {
            "namespace": "android_app",
            "package_name": BUNDLE_ID,
            "sha256_cert_fingerprints": fingerprints,
        },
    }])))
}
