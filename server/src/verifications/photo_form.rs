//! Parsing of the multipart body that carries an ID photo.

use std::str::FromStr;

use axum::extract::multipart::Field;

use super::schemas::PhotoVerificationForm;
use crate::{
    error::{ApiResult, ErrorCode},
    extract::Multipart,
    state::AppState,
};

/// Fits a UUID. The route's body limit is sized for the photo and does not bound a text field.
const MAX_TEXT_FIELD_BYTES: usize = 64;

/// Reads the fields in any order, and names the first one that is missing or malformed.
pub async fn read_photo_form(
    state: &AppState,
    Multipart(mut multipart): Multipart,
) -> ApiResult<PhotoVerificationForm> {
    let (mut school_id, mut grade, mut class_no, mut photo) = (None, None, None, None);
    while let Some(field) = multipart.next_field().await? {
        match field.name() {
            Some("schoolId") => school_id = parse_text_field(field).await?,
            Some("grade") => grade = parse_text_field(field).await?,
            Some("classNo") => class_no = parse_text_field(field).await?,
            Some("photo") => photo = Some(state.photo_processor.receive_file(field).await?),
            _ => {}
        }
    }

    Ok(PhotoVerificationForm {
        school_id: require_field(school_id, "schoolId")?,
        grade: require_field(grade, "grade")?,
        class_no: require_field(class_no, "classNo")?,
        photo: require_field(photo, "photo")?,
    })
}

async fn parse_text_field<T: FromStr>(mut field: Field<'_>) -> ApiResult<Option<T>> {
    let mut bytes = Vec::new();
    while let Some(chunk) = field.chunk().await? {
        if bytes.len() + chunk.len() > MAX_TEXT_FIELD_BYTES {
            return Ok(None);
        }
        bytes.extend_from_slice(&chunk);
    }
    Ok(String::from_utf8_lossy(&bytes).parse().ok())
}

fn require_field<T>(value: Option<T>, field: &'static str) -> ApiResult<T> {
    value.ok_or_else(|| ErrorCode::InvalidRequest.with_field(field))
}
