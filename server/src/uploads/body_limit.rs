//! The body limit of the routes that receive a photo.

use axum::extract::{DefaultBodyLimit, Request};

use super::processor::MAX_PHOTO_BYTES;
use crate::extract::is_multipart;

/// One photo, plus the multipart framing and a few text fields.
const MAX_PHOTO_FORM_BYTES: usize = MAX_PHOTO_BYTES + 16 * 1024;

/// A JSON body on the same route keeps the default limit, since `PhotoProcessor` does not count it.
pub async fn raise_multipart_body_limit(mut request: Request) -> Request {
    if is_multipart(&request) {
        DefaultBodyLimit::max(MAX_PHOTO_FORM_BYTES).apply(&mut request);
    }
    request
}
