//! Request and response types for school verification.

use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::uploads::processor::BufferedFile;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AcceptRulesRequest {
    /// Must be true: the student is at least `Me.minimumAge` years old.
    pub confirms_minimum_age: bool,
    /// Must be true.
    pub accepts_rules: bool,
}

/// What a student claims, and a verification proves.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Enrollment {
    pub school_id: Uuid,
    #[schema(minimum = 1, maximum = 6)]
    pub grade: i16,
    #[schema(minimum = 1, maximum = 20)]
    pub class_no: i16,
}

// Implements neither `Debug` nor `Serialize`, so that a student's location cannot reach a log.
#[derive(Clone, Copy, Deserialize, ToSchema)]
pub struct Coordinates {
    pub lat: f64,
    pub lng: f64,
}

#[derive(Deserialize, ToSchema)]
pub struct LocationVerificationRequest {
    #[serde(flatten)]
    pub enrollment: Enrollment,
    #[serde(flatten)]
    pub coordinates: Coordinates,
}

#[derive(ToSchema)]
#[schema(rename_all = "camelCase")]
pub struct PhotoVerificationForm {
    pub school_id: Uuid,
    pub grade: i16,
    pub class_no: i16,
    /// The student ID, under the limits of `POST /uploads`.
    #[schema(value_type = String, format = Binary)]
    pub photo: BufferedFile,
}
