//! `GET /coins/history`.

use axum::extract::State;
use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::ledger::{CoinReason, Currency};
use crate::{
    auth::VerifiedStudent,
    error::ApiResult,
    extract::{Json, Query},
    pagination::{Cursor, FETCH_LIMIT, Page, PageQuery},
    state::AppState,
};

/// A ledger row without its reference, which would link the caller to a vote or an interest.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CoinTransaction {
    id: Uuid,
    /// Negative for spending and refunds.
    amount: i32,
    currency: Currency,
    reason: CoinReason,
    created_at: DateTime<Utc>,
}

/// Lists the changes to both balances of the caller, newest first.
#[utoipa::path(
    get,
    path = "/coins/history",
    params(PageQuery),
    responses((status = 200, body = Page<CoinTransaction>))
)]
pub async fn list_coin_transactions(
    State(state): State<AppState>,
    student: VerifiedStudent,
    Query(query): Query<PageQuery>,
) -> ApiResult<Json<Page<CoinTransaction>>> {
    let upper_bound = query.get_upper_bound();
    let rows = sqlx::query_as!(
        CoinTransaction,
        r#"select id, amount, currency as "currency: Currency", reason as "reason: CoinReason",
               created_at
           from coin_transactions
           where user_id = $1 and (created_at, id) < ($2, $3)
           order by created_at desc, id desc
           limit $4"#,
        student.id,
        upper_bound.timestamp,
        upper_bound.id,
        FETCH_LIMIT,
    )
    .fetch_all(&state.pool)
    .await?;
    let page = Page::from_rows(rows, |row| Cursor::new(row.created_at, row.id));
    Ok(Json(page))
}
