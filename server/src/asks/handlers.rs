//! HTTP handlers for Asks.

use axum::{extract::State, http::StatusCode};
use chrono::{DateTime, TimeDelta, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::{
    queries,
    schemas::{AskAudience, AskDetail, CreateAskRequest, FriendAsk, OwnAsk},
};
use crate::{
    auth::{ActiveStudent, VerifiedStudent},
    database::lock_user,
    error::{ApiResult, ErrorCode},
    extract::{Json, Path, Query},
    notifications::create::{NewNotification, NotificationKind, create_notifications},
    pagination::{Cursor, Page, PageQuery},
    rate_limit::RateLimit,
    state::AppState,
    text::ASK,
};

const MAX_SELECTED_FRIENDS: usize = 1000;

const ASKS_PER_STUDENT: RateLimit = RateLimit {
    name: "asks_per_student",
    max_request_count: 10,
    window: TimeDelta::hours(1),
};

/// Sends an Ask to all friends or to chosen friends. A repeated `clientId` returns the first Ask.
#[utoipa::path(
    post,
    path = "/asks",
    request_body = CreateAskRequest,
    responses((status = 200, body = OwnAsk))
)]
pub async fn create_ask(
    State(state): State<AppState>,
    ActiveStudent(student): ActiveStudent,
    Json(request): Json<CreateAskRequest>,
) -> ApiResult<Json<OwnAsk>> {
    let request = validate_request(&state, request)?;
    ASKS_PER_STUDENT.count_request(&state, student.id).await?;

    let now = state.clock.now();
    // The lock orders this request with its own retry and with changes to the owner's friendships.
    let mut transaction = lock_user(&state.pool, student.id).await?;
    let ask_id = match queries::find_ask_id(&mut transaction, student.id, request.client_id).await?
    {
        Some(ask_id) => ask_id,
        None => send_ask(&mut transaction, &student, &request, now).await?,
    };
    let ask = queries::find_own_ask(&mut *transaction, student.id, ask_id, now)
        .await?
        .ok_or(ErrorCode::NotFound)?;
    transaction.commit().await?;
    Ok(Json(OwnAsk::new(&state, ask)))
}

/// Returns `request` with one-line `text` and distinct `audience_ids`.
fn validate_request(
    state: &AppState,
    mut request: CreateAskRequest,
) -> ApiResult<CreateAskRequest> {
    request.text = ASK.validate_line(&request.text, &state.text_filter)?;
    request.audience_ids.sort_unstable();
    request.audience_ids.dedup();

    let allowed_counts = match request.audience {
        AskAudience::All => 0..=0,
        AskAudience::Selected => 1..=MAX_SELECTED_FRIENDS,
    };
    if !allowed_counts.contains(&request.audience_ids.len()) {
        let message = format!(
            "audienceIds must have 1 to {MAX_SELECTED_FRIENDS} IDs if audience is selected, and none otherwise"
        );
        return Err(ErrorCode::InvalidRequest
            .with_field("audienceIds")
            .with_message(message));
    }
    Ok(request)
}

async fn send_ask(
    connection: &mut PgConnection,
    owner: &VerifiedStudent,
    request: &CreateAskRequest,
    now: DateTime<Utc>,
) -> ApiResult<Uuid> {
    let ask_id = queries::insert_ask(connection, owner, request, now).await?;
    let recipient_ids =
        queries::insert_recipients(connection, ask_id, &request.audience_ids).await?;
    if recipient_ids.len() < request.audience_ids.len() {
        return Err(ErrorCode::NotFriends.with_field("audienceIds"));
    }

    let notification = NewNotification {
        kind: NotificationKind::Ask,
        subject_id: Some(ask_id),
        visible_at: now,
    };
    create_notifications(connection, &recipient_ids, notification).await?;
    Ok(ask_id)
}

/// Lists the Asks that friends sent to the caller, newest first.
#[utoipa::path(
    get,
    path = "/asks/feed",
    params(PageQuery),
    responses((status = 200, body = Page<FriendAsk>))
)]
pub async fn list_friend_asks(
    State(state): State<AppState>,
    student: VerifiedStudent,
    Query(query): Query<PageQuery>,
) -> ApiResult<Json<Page<FriendAsk>>> {
    let asks = state
        .ask_feed_reader
        .load_rows(student.id, query.get_upper_bound())
        .await?;
    let page = Page::from_rows(asks, |ask| Cursor::new(ask.created_at, ask.id));
    Ok(Json(page.map(|ask| FriendAsk::new(&state, ask))))
}

/// Lists the caller's own Asks, newest first.
#[utoipa::path(
    get,
    path = "/me/asks",
    params(PageQuery),
    responses((status = 200, body = Page<OwnAsk>))
)]
pub async fn list_own_asks(
    State(state): State<AppState>,
    student: VerifiedStudent,
    Query(query): Query<PageQuery>,
) -> ApiResult<Json<Page<OwnAsk>>> {
    let now = state.clock.now();
    let asks =
        queries::list_own_asks(&state.pool, student.id, query.get_upper_bound(), now).await?;
    let page = Page::from_rows(asks, |ask| Cursor::new(ask.created_at, ask.id));
    Ok(Json(page.map(|ask| OwnAsk::new(&state, ask))))
}

/// Returns an Ask to its owner or to a student of its audience. A view is not recorded.
#[utoipa::path(
    get,
    path = "/asks/{id}",
    params(("id" = Uuid, Path)),
    responses((status = 200, body = AskDetail))
)]
pub async fn get_ask(
    State(state): State<AppState>,
    student: VerifiedStudent,
    Path(ask_id): Path<Uuid>,
) -> ApiResult<Json<AskDetail>> {
    let pool = &state.pool;
    if let Some(ask) = queries::find_friend_ask(pool, student.id, ask_id).await? {
        return Ok(Json(AskDetail::Recipient {
            ask: FriendAsk::new(&state, ask),
            anonymity_level: queries::compute_anonymity_level(pool, student.id, ask_id).await?,
        }));
    }

    let ask = queries::find_own_ask(pool, student.id, ask_id, state.clock.now())
        .await?
        .ok_or(ErrorCode::NotFound)?;
    Ok(Json(AskDetail::Owner {
        ask: OwnAsk::new(&state, ask),
    }))
}

/// Deletes an Ask of the caller, with its answers.
#[utoipa::path(delete, path = "/asks/{id}", params(("id" = Uuid, Path)), responses((status = 204)))]
pub async fn delete_ask(
    State(state): State<AppState>,
    student: VerifiedStudent,
    Path(ask_id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    if !queries::delete_ask(&state.pool, student.id, ask_id).await? {
        return Err(ErrorCode::NotFound.into());
    }
    Ok(StatusCode::NO_CONTENT)
}
