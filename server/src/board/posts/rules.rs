//! Validation of a post's content.

use std::ops::RangeInclusive;

use chrono::{Datelike, NaiveDate};
use uuid::Uuid;

use super::schemas::{PostCategory, PostContent};
use crate::{
    error::{ApiError, ApiResult, ErrorCode},
    text::{POST_BODY, POST_TITLE},
    text_filter::TextFilter,
    uploads::attachments::UploadPath,
};

const MAX_PHOTO_COUNT: usize = 4;
const VALID_YEARS: RangeInclusive<i32> = 2000..=2100;

pub struct ValidatedContent<'a> {
    pub category: PostCategory,
    pub title: String,
    pub body: &'a str,
    pub photo_ids: Vec<Uuid>,
    pub event_date: Option<NaiveDate>,
}

pub fn validate_content<'a>(
    content: &'a PostContent,
    filter: &TextFilter,
) -> ApiResult<ValidatedContent<'a>> {
    if let Some(event_date) = content.event_date {
        validate_date("eventDate", event_date)?;
        if content.category == PostCategory::General {
            return Err(build_field_error(
                "eventDate",
                "requires the category exam or event",
            ));
        }
    }
    Ok(ValidatedContent {
        category: content.category,
        title: POST_TITLE.validate_line(&content.title, filter)?,
        body: POST_BODY.validate_text(&content.body, filter)?,
        photo_ids: validate_photos(&content.photo_urls)?,
        event_date: content.event_date,
    })
}

pub fn validate_date(field: &'static str, date: NaiveDate) -> ApiResult<()> {
    if !VALID_YEARS.contains(&date.year()) {
        let reason = format!("must have a year in {VALID_YEARS:?}");
        return Err(build_field_error(field, &reason));
    }
    Ok(())
}

fn validate_photos(paths: &[UploadPath]) -> ApiResult<Vec<Uuid>> {
    if paths.len() > MAX_PHOTO_COUNT {
        let reason = format!("must have at most {MAX_PHOTO_COUNT} items");
        return Err(build_field_error("photoUrls", &reason));
    }
    let mut photo_ids = Vec::new();
    for UploadPath(upload_id) in paths {
        if photo_ids.contains(upload_id) {
            return Err(build_field_error("photoUrls", "must not repeat an upload"));
        }
        photo_ids.push(*upload_id);
    }
    Ok(photo_ids)
}

fn build_field_error(field: &'static str, reason: &str) -> ApiError {
    ErrorCode::InvalidRequest
        .with_field(field)
        .with_message(format!("{field} {reason}"))
}

pub fn subtract_ids(ids: &[Uuid], excluded_ids: &[Uuid]) -> Vec<Uuid> {
    ids.iter()
        .filter(|id| !excluded_ids.contains(id))
        .copied()
        .collect()
}
