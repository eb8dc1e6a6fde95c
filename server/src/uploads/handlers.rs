//! HTTP handlers for uploading and downloading a photo.

use axum::{extract::State, http::header, response::IntoResponse};
use chrono::TimeDelta;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    processor::BufferedFile,
    store::{read_object, store_photo},
    urls::{Photo, PhotoVariant, UrlSignature, verify_photo_url},
};
use crate::{
    auth::EnrolledStudent,
    error::{ApiResult, ErrorCode},
    extract::{Json, Multipart, Path, Query},
    rate_limit::RateLimit,
    state::AppState,
};

const UPLOADS_PER_STUDENT: RateLimit = RateLimit {
    name: "uploads_per_student",
    max_request_count: 100,
    window: TimeDelta::hours(1),
};

#[derive(ToSchema)]
struct UploadForm {
    /// A JPEG or PNG file of at most 10 MiB and 25 megapixels.
    #[schema(value_type = String, format = Binary)]
    file: BufferedFile,
}

/// Stores a photo, upright and without metadata.
///
/// The photo is deleted unless a request attaches its `path` to an item within a day.
#[utoipa::path(
    post,
    path = "/uploads",
    request_body(content = UploadForm, content_type = "multipart/form-data"),
    responses((status = 200, body = Photo))
)]
pub async fn upload_photo(
    State(state): State<AppState>,
    student: EnrolledStudent,
    multipart: Multipart,
) -> ApiResult<Json<Photo>> {
    if student.is_suspended {
        return Err(ErrorCode::Suspended.into());
    }
    UPLOADS_PER_STUDENT
        .count_request(&state, student.id)
        .await?;

    let form = read_upload_form(&state, multipart).await?;
    let upload_id = store_photo(&state, student.id, form.file).await?;
    Ok(Json(Photo::new(&state, upload_id)))
}

async fn read_upload_form(
    state: &AppState,
    Multipart(mut multipart): Multipart,
) -> ApiResult<UploadForm> {
    while let Some(field) = multipart.next_field().await? {
        if field.name() == Some("file") {
            let file = state.photo_processor.receive_file(field).await?;
            return Ok(UploadForm { file });
        }
    }
    Err(ErrorCode::InvalidRequest.with_field("file"))
}

/// Returns a photo to the holder of a signed URL.
#[utoipa::path(
    get,
    path = "/uploads/{id}/{variant}",
    security(()),
    params(("id" = Uuid, Path), ("variant" = inline(PhotoVariant), Path), UrlSignature),
    responses((status = 200, content_type = "image/jpeg"))
)]
pub async fn download_photo(
    State(state): State<AppState>,
    Path((upload_id, variant)): Path<(Uuid, PhotoVariant)>,
    Query(signature): Query<UrlSignature>,
) -> ApiResult<impl IntoResponse> {
    if !verify_photo_url(&state, upload_id, variant, &signature) {
        return Err(ErrorCode::NotFound.into());
    }
    let upload = sqlx::query!(
        r#"select exists (
               select from verifications where user_id = uploads.owner_id and photo_id = uploads.id
           ) as "is_id_photo!"
           from uploads where id = $1 and (state <> 'discarded' or is_upload_in_snapshot(id))"#,
        upload_id,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or(ErrorCode::NotFound)?;
    let file = read_object(&state.upload_store, upload_id, variant)
        .await?
        .ok_or(ErrorCode::NotFound)?;

    // No `Last-Modified`: it would tell when the author of an anonymous post was composing it.
    let cache_control = if upload.is_id_photo {
        "no-store"
    } else {
        "private, max-age=86400, immutable"
    };
    let headers = [
        (header::CONTENT_TYPE, "image/jpeg"),
        (header::CACHE_CONTROL, cache_control),
        (header::X_CONTENT_TYPE_OPTIONS, "nosniff"),
    ];
    Ok((headers, file))
}
