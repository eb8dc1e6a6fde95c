//! HTTP handlers for received votes and their hints.

use axum::{extract::State, http::StatusCode};
use uuid::Uuid;

use super::{
    hints::{PaidHint, open_hint},
    queries,
    schemas::{BuyLetterRequest, InboxSummary, ReceivedVote, VoteHintPurchase},
};
use crate::{
    auth::VerifiedStudent,
    coins::ledger::{Currency, NewCoinTransaction, apply_coin_transaction, lock_balances},
    error::{ApiResult, ErrorCode},
    extract::{Json, Path, Query},
    pagination::{Cursor, Page, PageQuery},
    state::AppState,
};

/// Lists the votes that the caller received, newest first.
#[utoipa::path(
    get,
    path = "/inbox",
    params(PageQuery),
    responses((status = 200, body = Page<ReceivedVote>))
)]
pub async fn list_received_votes(
    State(state): State<AppState>,
    student: VerifiedStudent,
    Query(query): Query<PageQuery>,
) -> ApiResult<Json<Page<ReceivedVote>>> {
    let votes = state
        .inbox_reader
        .load_rows(student.id, query.get_upper_bound())
        .await?;
    let votes = ReceivedVote::load_all(&state, votes).await?;
    Ok(Json(Page::from_rows(votes, |vote| {
        Cursor::new(vote.visible_at, vote.id)
    })))
}

/// Sums up the votes that the caller received in the last 7 days.
#[utoipa::path(get, path = "/inbox/summary", responses((status = 200, body = InboxSummary)))]
pub async fn get_inbox_summary(
    State(state): State<AppState>,
    student: VerifiedStudent,
) -> ApiResult<Json<InboxSummary>> {
    Ok(Json(
        queries::summarize_recent_votes(&state.pool, student.id, state.clock.now()).await?,
    ))
}

/// Marks every delivered vote of the caller, and its notification, read.
#[utoipa::path(post, path = "/inbox/read", responses((status = 204)))]
pub async fn mark_inbox_read(
    State(state): State<AppState>,
    student: VerifiedStudent,
) -> ApiResult<StatusCode> {
    queries::mark_all_read(&state.pool, student.id, state.clock.now()).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Returns one vote that the caller received.
#[utoipa::path(
    get,
    path = "/votes/{id}",
    params(("id" = Uuid, Path)),
    responses((status = 200, body = ReceivedVote))
)]
pub async fn get_received_vote(
    State(state): State<AppState>,
    student: VerifiedStudent,
    Path(vote_id): Path<Uuid>,
) -> ApiResult<Json<ReceivedVote>> {
    let vote = queries::find_delivered_vote(&state.pool, student.id, vote_id, state.clock.now())
        .await?
        .ok_or(ErrorCode::NotFound)?;
    Ok(Json(ReceivedVote::load(&state, vote).await?))
}

/// Marks a received vote and its notification read. The voter is not told.
#[utoipa::path(
    post,
    path = "/votes/{id}/read",
    params(("id" = Uuid, Path)),
    responses((status = 204))
)]
pub async fn mark_vote_read(
    State(state): State<AppState>,
    student: VerifiedStudent,
    Path(vote_id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    if !queries::mark_read(&state.pool, student.id, vote_id, state.clock.now()).await? {
        return Err(ErrorCode::NotFound.into());
    }
    Ok(StatusCode::NO_CONTENT)
}

/// Buys the voter's class number. A hint that is already open costs nothing.
#[utoipa::path(
    post,
    path = "/votes/{id}/hints/class",
    params(("id" = Uuid, Path)),
    responses((status = 200, body = VoteHintPurchase))
)]
pub async fn buy_class_hint(
    State(state): State<AppState>,
    student: VerifiedStudent,
    Path(vote_id): Path<Uuid>,
) -> ApiResult<Json<VoteHintPurchase>> {
    buy_hint(&state, student.id, vote_id, PaidHint::Class).await
}

/// Buys the next letter of the voter's nickname. A letter that is already open costs nothing.
#[utoipa::path(
    post,
    path = "/votes/{id}/hints/letter",
    params(("id" = Uuid, Path)),
    request_body = BuyLetterRequest,
    responses((status = 200, body = VoteHintPurchase))
)]
pub async fn buy_letter_hint(
    State(state): State<AppState>,
    student: VerifiedStudent,
    Path(vote_id): Path<Uuid>,
    Json(request): Json<BuyLetterRequest>,
) -> ApiResult<Json<VoteHintPurchase>> {
    let hint = PaidHint::Letter {
        index: request.letter_index,
    };
    buy_hint(&state, student.id, vote_id, hint).await
}

async fn buy_hint(
    state: &AppState,
    target_id: Uuid,
    vote_id: Uuid,
    hint: PaidHint,
) -> ApiResult<Json<VoteHintPurchase>> {
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    let mut coins = lock_balances(&mut transaction, target_id).await?.coins;
    let mut vote = queries::find_delivered_vote(&mut *transaction, target_id, vote_id, now)
        .await?
        .ok_or(ErrorCode::NotFound)?;

    if let Some(charge) = open_hint(&mut vote, hint)? {
        let payment = NewCoinTransaction {
            user_id: target_id,
            amount: -charge.price,
            currency: Currency::Coin,
            reason: charge.reason,
            reference_id: Some(vote_id),
            created_at: now,
        };
        coins = apply_coin_transaction(&mut transaction, payment)
            .await?
            .coins;
        if !queries::save_open_hints(&mut transaction, &vote).await? {
            return Err(ErrorCode::NotFound.into());
        }
    }
    transaction.commit().await?;
    Ok(Json(VoteHintPurchase {
        vote: ReceivedVote::load(state, vote).await?,
        coins,
    }))
}
