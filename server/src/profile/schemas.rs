//! Request and response types for the caller's own profile.

use serde::{Deserialize, Deserializer, Serialize};
use utoipa::{IntoParams, ToSchema};

use crate::{students::Gender, uploads::attachments::UploadPath};

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct NicknameAvailabilityQuery {
    pub nickname: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NicknameAvailability {
    pub is_available: bool,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreateProfileRequest {
    pub nickname: String,
    pub gender: Gender,
    pub avatar: Option<UploadPath>,
    #[serde(default)]
    pub suggest_to_classmates: bool,
}

/// An omitted field keeps its value.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
pub struct UpdateProfileRequest {
    #[schema(nullable = false)]
    pub nickname: Option<String>,
    /// Null removes the avatar.
    #[serde(default, deserialize_with = "deserialize_present_field")]
    #[schema(value_type = Option<UploadPath>)]
    pub avatar: Option<Option<UploadPath>>,
    #[schema(nullable = false)]
    pub suggest_to_classmates: Option<bool>,
    #[schema(nullable = false)]
    pub accepts_interest: Option<bool>,
}

/// Distinguishes a null field, `Some(None)`, from an omitted one, `None`.
fn deserialize_present_field<'de, D: Deserializer<'de>>(
    deserializer: D,
) -> Result<Option<Option<UploadPath>>, D::Error> {
    Option::deserialize(deserializer).map(Some)
}
