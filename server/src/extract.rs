//! axum's extractors, with rejections in the `ApiError` format.

use anyhow::Chain;
use axum::{
    extract::{
        FromRequest, FromRequestParts, Request,
        multipart::{MultipartError, MultipartRejection},
        rejection::{JsonRejection, PathRejection, QueryRejection},
    },
    http::{StatusCode, header::CONTENT_TYPE},
    response::{IntoResponse, Response},
};
use serde::{Serialize, de::DeserializeOwned};

use crate::{
    error::{ApiError, ErrorCode},
    state::AppState,
};

#[derive(FromRequest)]
#[from_request(via(axum::Json), rejection(ApiError))]
pub struct Json<T>(pub T);

impl<T: Serialize> IntoResponse for Json<T> {
    fn into_response(self) -> Response {
        axum::Json(self.0).into_response()
    }
}

#[derive(FromRequestParts)]
#[from_request(via(axum::extract::Path), rejection(ApiError))]
pub struct Path<T>(pub T);

#[derive(FromRequestParts)]
#[from_request(via(axum::extract::Query), rejection(ApiError))]
pub struct Query<T>(pub T);

pub struct Multipart(pub axum::extract::Multipart);

impl FromRequest<AppState> for Multipart {
    type Rejection = ApiError;

    async fn from_request(request: Request, state: &AppState) -> Result<Self, ApiError> {
        let request = request.map(|body| state.photo_processor.limit_form_body(body));
        Ok(Self(
            axum::extract::Multipart::from_request(request, state).await?,
        ))
    }
}

/// A body in either format, selected by `Content-Type`.
pub enum JsonOrMultipart<T> {
    Json(T),
    Multipart(Multipart),
}

impl<T: DeserializeOwned> FromRequest<AppState> for JsonOrMultipart<T> {
    type Rejection = ApiError;

    async fn from_request(request: Request, state: &AppState) -> Result<Self, ApiError> {
        if is_multipart(&request) {
            return Multipart::from_request(request, state)
                .await
                .map(Self::Multipart);
        }
        let Json(body) = Json::from_request(request, state).await?;
        Ok(Self::Json(body))
    }
}

pub fn is_multipart(request: &Request) -> bool {
    let content_type = request.headers().get(CONTENT_TYPE);
    content_type.is_some_and(|value| value.as_bytes().starts_with(b"multipart/"))
}

impl From<MultipartRejection> for ApiError {
    fn from(rejection: MultipartRejection) -> Self {
        Self::from(ErrorCode::InvalidRequest).with_message(rejection.body_text())
    }
}

impl From<MultipartError> for ApiError {
    fn from(error: MultipartError) -> Self {
        // The refusal of `limit_form_body`.
        if let Some(refusal) = Chain::new(&error).find_map(|cause| cause.downcast_ref::<Self>()) {
            return refusal.clone();
        }
        // Every multipart body of this API carries a photo.
        if error.status() == StatusCode::PAYLOAD_TOO_LARGE {
            return ErrorCode::PhotoTooLarge.into();
        }
        Self::from(ErrorCode::InvalidRequest).with_message(error.body_text())
    }
}

impl From<JsonRejection> for ApiError {
    fn from(rejection: JsonRejection) -> Self {
        if rejection.status() == StatusCode::PAYLOAD_TOO_LARGE {
            return ErrorCode::BodyTooLarge.into();
        }
        Self::from(ErrorCode::InvalidRequest).with_message(rejection.body_text())
    }
}

impl From<PathRejection> for ApiError {
    fn from(rejection: PathRejection) -> Self {
        Self::from(ErrorCode::NotFound).with_message(rejection.body_text())
    }
}

impl From<QueryRejection> for ApiError {
    fn from(rejection: QueryRejection) -> Self {
        Self::from(ErrorCode::InvalidRequest).with_message(rejection.body_text())
    }
}
