//! HTTP handlers for threads and messages.

use axum::extract::State;
use uuid::Uuid;

use super::{
    messages,
    schemas::{
        HiddenMessages, MarkThreadReadRequest, MessagePage, MessageRange, OpenThreadRequest,
        Thread, ThreadUnread,
    },
    threads, visibility,
};
use crate::{
    auth::VerifiedStudent,
    error::{ApiResult, ErrorCode},
    extract::{Json, Path, Query},
    pagination::{Page, PageQuery},
    realtime::ServerEvent,
    state::AppState,
};

/// Lists the caller's threads that have a message, most recently active first.
#[utoipa::path(get, path = "/threads", params(PageQuery), responses((status = 200, body = Page<Thread>)))]
pub async fn list_threads(
    State(state): State<AppState>,
    student: VerifiedStudent,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<Thread>>> {
    Ok(Json(
        threads::load_thread_page(&state, student.id, page.get_upper_bound()).await?,
    ))
}

/// Returns the thread with a friend, and creates it on first use.
///
/// The friend's list shows the thread only after its first message.
#[utoipa::path(
    post,
    path = "/threads",
    request_body = OpenThreadRequest,
    responses((status = 200, body = Thread))
)]
pub async fn open_thread(
    State(state): State<AppState>,
    student: VerifiedStudent,
    Json(request): Json<OpenThreadRequest>,
) -> ApiResult<Json<Thread>> {
    let thread_id = threads::find_or_create_thread(&state.pool, student.id, request.friend_id)
        .await?
        .ok_or(ErrorCode::NotFound)?;
    Ok(Json(
        threads::load_thread(&state, student.id, thread_id).await?,
    ))
}

/// Returns one of the caller's threads.
#[utoipa::path(
    get,
    path = "/threads/{id}",
    params(("id" = Uuid, Path)),
    responses((status = 200, body = Thread))
)]
pub async fn get_thread(
    State(state): State<AppState>,
    student: VerifiedStudent,
    Path(thread_id): Path<Uuid>,
) -> ApiResult<Json<Thread>> {
    Ok(Json(
        threads::load_thread(&state, student.id, thread_id).await?,
    ))
}

/// Returns the newest 50 messages in a range of sequence numbers.
///
/// `before` pages through the history, and `after` catches up after a reconnection.
#[utoipa::path(
    get,
    path = "/threads/{id}/messages",
    params(("id" = Uuid, Path), MessageRange),
    responses((status = 200, body = MessagePage))
)]
pub async fn list_messages(
    State(state): State<AppState>,
    student: VerifiedStudent,
    Path(thread_id): Path<Uuid>,
    Query(range): Query<MessageRange>,
) -> ApiResult<Json<MessagePage>> {
    threads::check_thread_access(&state.pool, student.id, thread_id).await?;
    Ok(Json(
        messages::load_message_page(&state, student.id, thread_id, range).await?,
    ))
}

/// Marks the messages up to a sequence number as read. The peer is never told.
#[utoipa::path(
    post,
    path = "/threads/{id}/read",
    params(("id" = Uuid, Path)),
    request_body = MarkThreadReadRequest,
    responses((status = 200, body = ThreadUnread))
)]
pub async fn mark_thread_read(
    State(state): State<AppState>,
    student: VerifiedStudent,
    Path(thread_id): Path<Uuid>,
    Json(request): Json<MarkThreadReadRequest>,
) -> ApiResult<Json<ThreadUnread>> {
    threads::check_thread_access(&state.pool, student.id, thread_id).await?;
    let unread =
        threads::lower_unread_count(&state.pool, student.id, thread_id, request.sequence_number)
            .await?;
    state
        .hub
        .publish_event(&[student.id], &ServerEvent::ThreadUnread(unread));
    Ok(Json(unread))
}

/// Lists every message that is hidden for the caller, so that a client can clear cached copies.
#[utoipa::path(get, path = "/messages/hidden", responses((status = 200, body = HiddenMessages)))]
pub async fn list_hidden_messages(
    State(state): State<AppState>,
    student: VerifiedStudent,
) -> ApiResult<Json<HiddenMessages>> {
    let message_ids = visibility::list_hidden_message_ids(&state.pool, student.id).await?;
    Ok(Json(HiddenMessages { message_ids }))
}
