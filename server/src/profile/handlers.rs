//! HTTP handlers for the caller's own profile.

use axum::extract::State;
use chrono::TimeDelta;

use super::{
    nickname::parse_nickname,
    queries,
    schemas::{
        CreateProfileRequest, NicknameAvailability, NicknameAvailabilityQuery, UpdateProfileRequest,
    },
};
use crate::{
    account::me::{Me, load_me},
    auth::{EnrolledStudent, VerifiedStudent},
    error::{ApiResult, ErrorCode},
    extract::{Json, Query},
    rate_limit::RateLimit,
    state::AppState,
};

const PUBLIC_EDITS_PER_STUDENT: RateLimit = RateLimit {
    name: "profile_edits_per_student",
    max_request_count: 20,
    window: TimeDelta::hours(1),
};

/// Tells whether the caller can take a nickname. An invalid one is refused as it is on saving.
#[utoipa::path(
    get,
    path = "/nicknames/availability",
    params(NicknameAvailabilityQuery),
    responses((status = 200, body = NicknameAvailability))
)]
pub async fn check_nickname_availability(
    State(state): State<AppState>,
    student: EnrolledStudent,
    Query(params): Query<NicknameAvailabilityQuery>,
) -> ApiResult<Json<NicknameAvailability>> {
    let nickname = parse_nickname(&params.nickname, &state.text_filter)?;
    let is_available = queries::is_nickname_available(&state.pool, &student, &nickname).await?;
    Ok(Json(NicknameAvailability { is_available }))
}

/// Completes Profile Setup. A repeated request leaves the existing profile as it is.
#[utoipa::path(
    post,
    path = "/me/profile",
    request_body = CreateProfileRequest,
    responses((status = 200, body = Me))
)]
pub async fn create_profile(
    State(state): State<AppState>,
    student: EnrolledStudent,
    Json(request): Json<CreateProfileRequest>,
) -> ApiResult<Json<Me>> {
    let nickname = parse_nickname(&request.nickname, &state.text_filter)?;

    let mut transaction = state.pool.begin().await?;
    if queries::insert_profile(&mut transaction, student.id, &nickname, &request).await? {
        queries::replace_avatar(&mut transaction, student.id, request.avatar).await?;
    }
    transaction.commit().await?;
    Ok(Json(load_me(&state, student.id).await?))
}

/// Edits the caller's profile.
///
/// A suspended student can remove the avatar and change the privacy settings, but cannot publish a
/// nickname or an avatar.
#[utoipa::path(
    patch,
    path = "/me",
    request_body = UpdateProfileRequest,
    responses((status = 200, body = Me))
)]
pub async fn update_profile(
    State(state): State<AppState>,
    student: VerifiedStudent,
    Json(request): Json<UpdateProfileRequest>,
) -> ApiResult<Json<Me>> {
    let nickname = request
        .nickname
        .as_deref()
        .map(|nickname| parse_nickname(nickname, &state.text_filter))
        .transpose()?;
    if nickname.is_some() || request.avatar.flatten().is_some() {
        if student.is_suspended {
            return Err(ErrorCode::Suspended.into());
        }
        PUBLIC_EDITS_PER_STUDENT
            .count_request(&state, student.id)
            .await?;
    }

    let mut transaction = state.pool.begin().await?;
    queries::update_profile_fields(&mut transaction, student.id, nickname.as_ref(), &request)
        .await?;
    if let Some(avatar) = request.avatar {
        queries::replace_avatar(&mut transaction, student.id, avatar).await?;
    }
    transaction.commit().await?;
    Ok(Json(load_me(&state, student.id).await?))
}
