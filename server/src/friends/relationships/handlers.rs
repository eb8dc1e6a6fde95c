//! Operations on the caller's relationship to the student `id`. Repeating one changes nothing.

use axum::extract::State;
use chrono::TimeDelta;
use sqlx::PgTransaction;
use uuid::Uuid;

use super::queries;
use crate::{
    auth::{ActiveStudent, VerifiedStudent},
    error::{ApiResult, ErrorCode},
    extract::{Json, Path},
    friends::schemas::{Relationship, RelationshipResponse},
    rate_limit::RateLimit,
    realtime::ServerEvent,
    state::AppState,
};

const REQUESTS_PER_STUDENT: RateLimit = RateLimit {
    name: "friend_requests_per_student",
    max_request_count: 200,
    window: TimeDelta::days(1),
};

/// Limits the notifications that a requester can cause by cancelling and sending again.
const REQUESTS_PER_PAIR: RateLimit = RateLimit {
    name: "friend_requests_per_pair",
    max_request_count: 3,
    window: TimeDelta::days(1),
};

/// Sends a friend request. If that student has sent one to the caller, the two become friends.
#[utoipa::path(
    put,
    path = "/friend-requests/sent/{id}",
    params(("id" = Uuid, Path)),
    responses((status = 200, body = RelationshipResponse))
)]
pub async fn send_friend_request(
    State(state): State<AppState>,
    ActiveStudent(student): ActiveStudent,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<RelationshipResponse>> {
    REQUESTS_PER_STUDENT
        .count_request(&state, student.id)
        .await?;
    REQUESTS_PER_PAIR
        .count_request(&state, format!("{}:{id}", student.id))
        .await?;

    let (mut transaction, relationship) = lock_relationship(&state, student.id, id).await?;
    if matches!(
        relationship,
        Relationship::Friend | Relationship::RequestSent
    ) {
        return Ok(build_response(relationship));
    }
    let now = state.clock.now();
    if queries::accept_request(&mut transaction, id, student.id, now).await? {
        commit_and_publish(&state, transaction, id).await?;
        return Ok(build_response(Relationship::Friend));
    }

    if queries::insert_request(&mut transaction, student.id, id, now).await? {
        commit_and_publish(&state, transaction, id).await?;
    } else {
        transaction.commit().await?;
    }
    Ok(build_response(Relationship::RequestSent))
}

/// Cancels the caller's friend request and removes its notification.
#[utoipa::path(
    delete,
    path = "/friend-requests/sent/{id}",
    params(("id" = Uuid, Path)),
    responses((status = 200, body = RelationshipResponse))
)]
pub async fn cancel_friend_request(
    State(state): State<AppState>,
    student: VerifiedStudent,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<RelationshipResponse>> {
    let (mut transaction, relationship) = lock_relationship(&state, student.id, id).await?;
    if relationship != Relationship::RequestSent {
        return Ok(build_response(relationship));
    }
    queries::cancel_request(&mut transaction, student.id, id).await?;
    commit_and_publish(&state, transaction, id).await?;
    Ok(build_response(Relationship::None))
}

/// Accepts a friend request. One that was cancelled is refused with `not_found`.
#[utoipa::path(
    post,
    path = "/friend-requests/received/{id}/accept",
    params(("id" = Uuid, Path)),
    responses((status = 200, body = RelationshipResponse))
)]
pub async fn accept_friend_request(
    State(state): State<AppState>,
    ActiveStudent(student): ActiveStudent,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<RelationshipResponse>> {
    let (mut transaction, relationship) = lock_relationship(&state, student.id, id).await?;
    if relationship == Relationship::Friend {
        return Ok(build_response(relationship));
    }
    if !queries::accept_request(&mut transaction, id, student.id, state.clock.now()).await? {
        return Err(ErrorCode::NotFound.into());
    }
    commit_and_publish(&state, transaction, id).await?;
    Ok(build_response(Relationship::Friend))
}

/// Declines a friend request.
///
/// The requester is not told, and no later request of theirs reaches the caller. The caller can
/// still send a request to that student.
#[utoipa::path(
    post,
    path = "/friend-requests/received/{id}/decline",
    params(("id" = Uuid, Path)),
    responses((status = 200, body = RelationshipResponse))
)]
pub async fn decline_friend_request(
    State(state): State<AppState>,
    student: VerifiedStudent,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<RelationshipResponse>> {
    let (mut transaction, relationship) = lock_relationship(&state, student.id, id).await?;
    if relationship != Relationship::RequestReceived {
        return Ok(build_response(relationship));
    }
    queries::decline_request(&mut transaction, id, student.id).await?;
    // A socket event would tell the requester.
    transaction.commit().await?;
    Ok(build_response(Relationship::None))
}

/// Ends a friendship. Votes between the two stay.
#[utoipa::path(
    delete,
    path = "/friends/{id}",
    params(("id" = Uuid, Path)),
    responses((status = 200, body = RelationshipResponse))
)]
pub async fn remove_friend(
    State(state): State<AppState>,
    student: VerifiedStudent,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<RelationshipResponse>> {
    let (mut transaction, relationship) = lock_relationship(&state, student.id, id).await?;
    if relationship != Relationship::Friend {
        return Ok(build_response(relationship));
    }
    queries::delete_friendship(&mut transaction, student.id, id).await?;
    commit_and_publish(&state, transaction, id).await?;
    Ok(build_response(Relationship::None))
}

/// Reads the relationship in a transaction during which it cannot change.
async fn lock_relationship(
    state: &AppState,
    caller_id: Uuid,
    other_id: Uuid,
) -> ApiResult<(PgTransaction<'static>, Relationship)> {
    let mut transaction = queries::lock_pair(&state.pool, caller_id, other_id).await?;
    let relationship = queries::find_relationship(&mut transaction, caller_id, other_id)
        .await?
        .ok_or(ErrorCode::NotFound)?;
    Ok((transaction, relationship))
}

async fn commit_and_publish(
    state: &AppState,
    transaction: PgTransaction<'_>,
    other_id: Uuid,
) -> sqlx::Result<()> {
    transaction.commit().await?;
    state
        .hub
        .publish_event(&[other_id], &ServerEvent::AccountChanged);
    Ok(())
}

fn build_response(relationship: Relationship) -> Json<RelationshipResponse> {
    Json(RelationshipResponse { relationship })
}
