//! HTTP handlers for school verification.

use axum::extract::State;
use chrono::TimeDelta;
use sqlx::PgConnection;
use uuid::Uuid;

use super::{
    photo_form::read_photo_form,
    queries::{self, SchoolLocation},
    rules::{self, Applicant},
    schemas::{Enrollment, LocationVerificationRequest, PhotoVerificationForm},
};
use crate::{
    account::me::{Me, load_me},
    auth::{AuthenticatedUser, Role, UserStatus},
    error::{ApiResult, ErrorCode},
    extract::{Json, JsonOrMultipart, Multipart},
    rate_limit::RateLimit,
    state::AppState,
    uploads::{attachments::attach_uploads, processor::BufferedFile, store::store_photo},
};

const LOCATION_CHECKS_PER_ACCOUNT: RateLimit = RateLimit {
    name: "location_checks_per_account",
    max_request_count: 10,
    window: TimeDelta::days(1),
};

const ID_PHOTOS_PER_ACCOUNT: RateLimit = RateLimit {
    name: "id_photos_per_account",
    max_request_count: 10,
    window: TimeDelta::days(1),
};

/// Verifies the caller's school by location (JSON), or submits an ID photo for review (multipart).
///
/// Either one replaces a pending verification. Coordinates are neither stored nor logged, and only
/// the school's moderators get a URL of the photo.
#[utoipa::path(
    post,
    path = "/verifications",
    request_body(content(
        (LocationVerificationRequest = "application/json"),
        (PhotoVerificationForm = "multipart/form-data"),
    )),
    responses((status = 200, body = Me))
)]
pub async fn create_verification(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    body: JsonOrMultipart<LocationVerificationRequest>,
) -> ApiResult<Json<Me>> {
    if user.role != Role::Student {
        return Err(ErrorCode::Forbidden.into());
    }
    match body {
        JsonOrMultipart::Json(request) => verify_location(&state, user.id, request).await?,
        JsonOrMultipart::Multipart(multipart) => {
            submit_id_photo(&state, user.id, multipart).await?
        }
    }
    Ok(Json(load_me(&state, user.id).await?))
}

async fn verify_location(
    state: &AppState,
    user_id: Uuid,
    request: LocationVerificationRequest,
) -> ApiResult<()> {
    let LocationVerificationRequest {
        enrollment,
        coordinates,
    } = request;
    rules::validate_coordinates(coordinates)?;
    let (applicant, school) = check_request(state, user_id, &enrollment).await?;
    if applicant.requires_photo_verification
        || !school.allows_location_check
        || queries::has_unmet_photo_requirement(&state.pool, user_id, enrollment.school_id).await?
    {
        return Err(ErrorCode::LocationCheckUnavailable.into());
    }
    LOCATION_CHECKS_PER_ACCOUNT
        .count_request(state, user_id)
        .await?;
    if !rules::is_near_school(coordinates, school.coordinates) {
        return Err(ErrorCode::TooFarFromSchool.into());
    }

    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    enroll_student(&mut transaction, user_id, &enrollment, UserStatus::Verified).await?;
    queries::insert_location_verification(&mut transaction, user_id, enrollment.school_id, now)
        .await?;
    Ok(transaction.commit().await?)
}

async fn submit_id_photo(state: &AppState, user_id: Uuid, multipart: Multipart) -> ApiResult<()> {
    ID_PHOTOS_PER_ACCOUNT.count_request(state, user_id).await?;
    let form = read_photo_form(state, multipart).await?;
    let enrollment = Enrollment {
        school_id: form.school_id,
        grade: form.grade,
        class_no: form.class_no,
    };
    check_request(state, user_id, &enrollment).await?;
    let photo_id = store_id_photo(state, user_id, form.photo).await?;

    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    enroll_student(&mut transaction, user_id, &enrollment, UserStatus::Pending).await?;
    attach_uploads(&mut transaction, user_id, &[photo_id]).await?;
    queries::insert_photo_verification(&mut transaction, user_id, form.school_id, photo_id, now)
        .await?;
    Ok(transaction.commit().await?)
}

/// Retries during an outage of the store must not exhaust the student's attempts for the day.
async fn store_id_photo(state: &AppState, user_id: Uuid, file: BufferedFile) -> ApiResult<Uuid> {
    let result = store_photo(state, user_id, file).await;
    if let Err(error) = &result
        && error.code == ErrorCode::PhotoStoreUnavailable
    {
        ID_PHOTOS_PER_ACCOUNT.refund_request(state, user_id).await?;
    }
    result
}

/// Refuses a request that cannot succeed, before it uses a location attempt or stores a photo.
async fn check_request(
    state: &AppState,
    user_id: Uuid,
    enrollment: &Enrollment,
) -> ApiResult<(Applicant, SchoolLocation)> {
    rules::validate_enrollment(enrollment)?;
    let applicant = queries::lock_applicant(&state.pool, user_id).await?;
    rules::check_eligibility(&applicant, enrollment)?;
    let school = queries::find_school_location(&state.pool, enrollment.school_id)
        .await?
        .ok_or_else(|| ErrorCode::NotFound.with_field("schoolId"))?;
    Ok((applicant, school))
}

async fn enroll_student(
    connection: &mut PgConnection,
    user_id: Uuid,
    enrollment: &Enrollment,
    status: UserStatus,
) -> ApiResult<()> {
    // A moderator's decision or a concurrent request can change the account after `check_request`.
    let applicant = queries::lock_applicant(&mut *connection, user_id).await?;
    rules::check_eligibility(&applicant, enrollment)?;
    if applicant.requires_photo_verification && status == UserStatus::Verified {
        return Err(ErrorCode::LocationCheckUnavailable.into());
    }

    queries::withdraw_pending_verification(connection, user_id).await?;
    if rules::is_school_change(&applicant, enrollment) {
        queries::clear_friendships(connection, user_id).await?;
        queries::clear_conflicting_nickname(connection, user_id, enrollment.school_id).await?;
    }
    queries::update_enrollment(connection, user_id, enrollment, status).await
}
