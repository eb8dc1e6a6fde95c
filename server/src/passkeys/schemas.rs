//! Request and response types for passkeys.

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;
use webauthn_rs_proto::{
    PublicKeyCredential, PublicKeyCredentialCreationOptions, PublicKeyCredentialRequestOptions,
    RegisterPublicKeyCredential,
};

/// The kind of phone on which a passkey was created, as the app reported it.
#[derive(Clone, Copy, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "passkey_platform", rename_all = "lowercase")]
pub enum PasskeyPlatform {
    Ios,
    Android,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PasskeySummary {
    pub id: Uuid,
    pub platform: PasskeyPlatform,
    pub created_at: DateTime<Utc>,
    #[schema(required)]
    pub last_used_at: Option<DateTime<Utc>>,
}

#[derive(Serialize, ToSchema)]
pub struct PasskeyList {
    pub items: Vec<PasskeySummary>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PasskeyRegistrationChallenge {
    pub ceremony_id: Uuid,
    /// WebAuthn's `PublicKeyCredentialCreationOptionsJSON`.
    #[schema(value_type = HashMap<String, Value>)]
    pub options: PublicKeyCredentialCreationOptions,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FinishPasskeyRegistrationRequest {
    pub ceremony_id: Uuid,
    /// WebAuthn's `RegistrationResponseJSON`.
    #[schema(value_type = HashMap<String, Value>)]
    pub credential: RegisterPublicKeyCredential,
    pub platform: PasskeyPlatform,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PasskeySignInChallenge {
    pub ceremony_id: Uuid,
    /// WebAuthn's `PublicKeyCredentialRequestOptionsJSON`.
    #[schema(value_type = HashMap<String, Value>)]
    pub options: PublicKeyCredentialRequestOptions,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FinishPasskeySignInRequest {
    pub ceremony_id: Uuid,
    /// WebAuthn's `AuthenticationResponseJSON`.
    #[schema(value_type = HashMap<String, Value>)]
    pub credential: PublicKeyCredential,
}
