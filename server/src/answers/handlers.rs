//! HTTP handlers for answers.

use axum::{extract::State, http::StatusCode};
use chrono::DateTime;
use uuid::Uuid;

use super::{
    queries,
    schemas::{Answer, AnswerHintPurchase, MarkAnswersReadRequest},
};
use crate::{
    auth::VerifiedStudent,
    coins::ledger::{
        CoinReason, Currency, NewCoinTransaction, apply_coin_transaction, lock_balances,
    },
    error::{ApiResult, ErrorCode},
    extract::{Json, Path, Query},
    pagination::{Cursor, Page, PageQuery},
    state::AppState,
};

const HINT_PRICE: i32 = 20;

fn get_hint_price(student: &VerifiedStudent) -> i32 {
    if student.is_prime { 0 } else { HINT_PRICE }
}

/// Lists the delivered answers to an Ask of the caller, newest first.
#[utoipa::path(
    get,
    path = "/asks/{id}/answers",
    params(("id" = Uuid, Path), PageQuery),
    responses((status = 200, body = Page<Answer>))
)]
pub async fn list_answers(
    State(state): State<AppState>,
    student: VerifiedStudent,
    Path(ask_id): Path<Uuid>,
    Query(query): Query<PageQuery>,
) -> ApiResult<Json<Page<Answer>>> {
    let (upper_bound, now) = (query.get_upper_bound(), state.clock.now());
    let answers =
        queries::list_visible_answers(&state.pool, student.id, ask_id, upper_bound, now).await?;
    if answers.is_empty() && !queries::is_ask_owner(&state.pool, student.id, ask_id).await? {
        return Err(ErrorCode::NotFound.into());
    }

    let hint_price = get_hint_price(&student);
    let page = Page::from_rows(answers, |answer| Cursor::new(answer.visible_at, answer.id));
    Ok(Json(page.map(|answer| Answer::new(answer, hint_price))))
}

/// Marks the answers to an Ask of the caller, and their notifications, read. No author is told.
#[utoipa::path(
    post,
    path = "/asks/{id}/answers/read",
    params(("id" = Uuid, Path)),
    request_body = MarkAnswersReadRequest,
    responses((status = 204))
)]
pub async fn mark_answers_read(
    State(state): State<AppState>,
    student: VerifiedStudent,
    Path(ask_id): Path<Uuid>,
    Json(request): Json<MarkAnswersReadRequest>,
) -> ApiResult<StatusCode> {
    if !queries::is_ask_owner(&state.pool, student.id, ask_id).await? {
        return Err(ErrorCode::NotFound.into());
    }
    let viewed_at = request
        .last_visible_at
        .clamp(DateTime::UNIX_EPOCH, state.clock.now());
    queries::mark_answers_read(&state.pool, student.id, ask_id, viewed_at).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Removes an answer that the caller received. The author is not told and cannot answer again.
#[utoipa::path(
    delete,
    path = "/answers/{id}",
    params(("id" = Uuid, Path)),
    responses((status = 204))
)]
pub async fn remove_answer(
    State(state): State<AppState>,
    student: VerifiedStudent,
    Path(answer_id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    if !queries::drop_answer(&state.pool, student.id, answer_id, state.clock.now()).await? {
        return Err(ErrorCode::NotFound.into());
    }
    Ok(StatusCode::NO_CONTENT)
}

/// Buys the author's grade. It costs nothing for a Prime member or if it is already open.
#[utoipa::path(
    post,
    path = "/answers/{id}/hint",
    params(("id" = Uuid, Path)),
    responses((status = 200, body = AnswerHintPurchase))
)]
pub async fn buy_answer_hint(
    State(state): State<AppState>,
    student: VerifiedStudent,
    Path(answer_id): Path<Uuid>,
) -> ApiResult<Json<AnswerHintPurchase>> {
    let now = state.clock.now();
    let price = get_hint_price(&student);
    let mut transaction = state.pool.begin().await?;
    let mut coins = lock_balances(&mut transaction, student.id).await?.coins;
    let mut answer = queries::find_visible_answer(&mut transaction, student.id, answer_id, now)
        .await?
        .ok_or(ErrorCode::NotFound)?;
    if !answer.has_hint {
        return Err(ErrorCode::HintUnavailable.into());
    }

    if answer.hint_grade.is_none() && price > 0 {
        let payment = NewCoinTransaction {
            user_id: student.id,
            amount: -price,
            currency: Currency::Coin,
            reason: CoinReason::AskHint,
            reference_id: Some(answer_id),
            created_at: now,
        };
        coins = apply_coin_transaction(&mut transaction, payment)
            .await?
            .coins;
    }
    let grade = queries::open_hint(&mut transaction, answer_id)
        .await?
        .ok_or(ErrorCode::NotFound)?;
    transaction.commit().await?;

    answer.hint_grade = Some(grade);
    Ok(Json(AnswerHintPurchase {
        answer: Answer::new(answer, price),
        coins,
    }))
}
