//! Signed photo URLs. A handler signs one only for a caller who may see the photo.

use base64::{Engine, prelude::BASE64_URL_SAFE_NO_PAD};
use chrono::{NaiveTime, TimeDelta};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::attachments::UploadPath;
use crate::state::AppState;

const SIGNATURE_PURPOSE: &str = "photo_url";
const URL_LIFETIME: TimeDelta = TimeDelta::days(7);

#[derive(Clone, Copy, Deserialize, ToSchema)]
#[serde(rename_all = "lowercase")]
pub enum PhotoVariant {
    Full,
    Thumbnail,
}

impl PhotoVariant {
    pub fn as_str(self) -> &'static str {
        match self {
            Self::Full => "full",
            Self::Thumbnail => "thumbnail",
        }
    }
}

#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Photo {
    pub path: UploadPath,
    pub url: String,
    pub thumbnail_url: String,
}

impl Photo {
    pub fn new(state: &AppState, upload_id: Uuid) -> Self {
        Self {
            path: UploadPath(upload_id),
            url: sign_photo_url(state, upload_id, PhotoVariant::Full),
            thumbnail_url: sign_photo_url(state, upload_id, PhotoVariant::Thumbnail),
        }
    }
}

/// The expiry counts from the start of the UTC day, so the URL is cacheable for that day.
pub fn sign_photo_url(state: &AppState, upload_id: Uuid, variant: PhotoVariant) -> String {
    let start_of_day = state.clock.now().date_naive().and_time(NaiveTime::MIN);
    let expires = (start_of_day + URL_LIFETIME).and_utc().timestamp();
    let signed_part = format_signed_part(upload_id, variant, expires);
    let hash = state.hasher.compute_hash(SIGNATURE_PURPOSE, &signed_part);
    let signature = BASE64_URL_SAFE_NO_PAD.encode(hash);
    state
        .config
        .build_public_url(&format!("{signed_part}&signature={signature}"))
}

/// The query of a signed URL.
#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct UrlSignature {
    /// Unix time in seconds.
    expires: i64,
    signature: String,
}

pub fn verify_photo_url(
    state: &AppState,
    upload_id: Uuid,
    variant: PhotoVariant,
    query: &UrlSignature,
) -> bool {
    let signed_part = format_signed_part(upload_id, variant, query.expires);
    let is_authentic = BASE64_URL_SAFE_NO_PAD
        .decode(&query.signature)
        .is_ok_and(|hash| {
            state
                .hasher
                .verify_hash(SIGNATURE_PURPOSE, &signed_part, &hash)
        });
    is_authentic && state.clock.now().timestamp() < query.expires
}

fn format_signed_part(upload_id: Uuid, variant: PhotoVariant, expires: i64) -> String {
    format!(
        "/uploads/{upload_id}/{}?expires={expires}",
        variant.as_str()
    )
}
