//! The WebAuthn relying party and its allowed origins.

use webauthn_rs::prelude::{Url, Webauthn, WebauthnBuilder, WebauthnError};

use super::ceremonies::CEREMONY_LIFETIME;
use crate::{
    config::Config,
    error::{ApiError, ErrorCode},
    state::AppState,
};

/// Returns `None` if the host of `PUBLIC_URL` is an IP address, which WebAuthn does not allow.
pub fn build_relying_party(config: &Config) -> anyhow::Result<Option<Webauthn>> {
    let Some(domain) = config.public_url.domain() else {
        tracing::warn!("passkeys are disabled: the host of PUBLIC_URL is not a domain");
        return Ok(None);
    };

    // iOS reports this origin too.
    let web_origin = Url::parse(&config.public_url.origin().ascii_serialization())?;
    let mut builder = WebauthnBuilder::new(domain, &web_origin)?
        .rp_name("Hallnote")
        .timeout(CEREMONY_LIFETIME.to_std()?);
    for fingerprint in &config.android_certificate_fingerprints {
        builder = builder.append_allowed_origin(&fingerprint.build_origin()?);
    }
    Ok(Some(builder.build()?))
}

pub(super) fn get_relying_party(state: &AppState) -> Result<&Webauthn, ErrorCode> {
    state
        .relying_party
        .as_ref()
        .ok_or(ErrorCode::PasskeysUnavailable)
}

pub(super) fn build_verification_refusal(error: WebauthnError) -> ApiError {
    ApiError::from(ErrorCode::InvalidPasskey).with_message(error.to_string())
}
