//! HTTP handlers for sending and listing interests.

use axum::extract::State;
use chrono::TimeDelta;
use uuid::Uuid;

use super::{
    queries,
    schemas::{ReceivedInterest, SendInterestRequest},
};
use crate::{
    anonymity::compute_visible_at,
    auth::{ActiveStudent, VerifiedStudent},
    coins::ledger::{Balances, CoinReason, Currency, NewCoinTransaction, apply_coin_transaction},
    error::{ApiResult, ErrorCode},
    extract::{Json, Query},
    friends::relationships::queries::lock_pair,
    notifications::create::{NewNotification, NotificationKind, create_notifications},
    pagination::{Cursor, Page, PageQuery},
    rate_limit::RateLimit,
    state::AppState,
};

const INTEREST_PRICE: i32 = 10;
const COOLDOWN_PER_TARGET: TimeDelta = TimeDelta::days(7);

const INTERESTS_PER_STUDENT: RateLimit = RateLimit {
    name: "interests_per_student",
    max_request_count: 30,
    window: TimeDelta::hours(1),
};

/// Lists the interests that the caller received, newest first.
#[utoipa::path(
    get,
    path = "/interests",
    params(PageQuery),
    responses((status = 200, body = Page<ReceivedInterest>))
)]
pub async fn list_received_interests(
    State(state): State<AppState>,
    student: VerifiedStudent,
    Query(query): Query<PageQuery>,
) -> ApiResult<Json<Page<ReceivedInterest>>> {
    let now = state.clock.now();
    let rows =
        queries::list_delivered_interests(&state.pool, student.id, query.get_upper_bound(), now)
            .await?;
    let page = Page::from_rows(rows, |row| Cursor::new(row.visible_at, row.id));
    Ok(Json(page))
}

/// Sends a student of the caller's school an interest for 10 Prime Coins, and returns the balances.
///
/// A refused interest costs nothing.
#[utoipa::path(
    post,
    path = "/interests",
    request_body = SendInterestRequest,
    responses((status = 200, body = Balances))
)]
pub async fn send_interest(
    State(state): State<AppState>,
    ActiveStudent(student): ActiveStudent,
    Json(request): Json<SendInterestRequest>,
) -> ApiResult<Json<Balances>> {
    INTERESTS_PER_STUDENT
        .count_request(&state, student.id)
        .await?;

    // The target's lock makes a concurrent block or opt-out come wholly before or after.
    let mut transaction = lock_pair(&state.pool, student.id, request.target_id).await?;
    let now = state.clock.now();
    let context = queries::load_send_context(&mut transaction, student.id, &request, now).await?;
    if context.is_retry {
        return Ok(Json(Balances {
            coins: context.coins,
            prime_coins: context.prime_coins,
        }));
    }
    if !context.is_prime {
        return Err(ErrorCode::PrimeRequired.into());
    }
    let is_accepted = context.target_accepts_interest.ok_or(ErrorCode::NotFound)?;
    if let Some(last_visible_at) = context.last_visible_at
        && last_visible_at > now - COOLDOWN_PER_TARGET
    {
        return Err(ErrorCode::InterestAlreadySent.into());
    }

    let interest_id = Uuid::new_v4();
    let payment = NewCoinTransaction {
        user_id: student.id,
        amount: -INTEREST_PRICE,
        currency: Currency::Prime,
        reason: CoinReason::Interest,
        reference_id: Some(interest_id),
        created_at: now,
    };
    let balances = apply_coin_transaction(&mut transaction, payment).await?;
    // Checked after the payment, which the refusal rolls back, so that a member with no Prime Coins
    // cannot read other students' setting for free.
    if !is_accepted {
        return Err(ErrorCode::InterestNotAccepted.into());
    }

    let visible_at = compute_visible_at(&state);
    queries::insert_interest(
        &mut transaction,
        interest_id,
        student.id,
        &request,
        visible_at,
    )
    .await?;
    let notification = NewNotification {
        kind: NotificationKind::Interest,
        subject_id: Some(interest_id),
        visible_at,
    };
    create_notifications(&mut transaction, &[request.target_id], notification).await?;
    transaction.commit().await?;
    Ok(Json(balances))
}
