//! What a paid or refunded period does to an account.

use chrono::{DateTime, TimeDelta, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::{
    queries::{self, PeriodState},
    receipts::Receipt,
};
use crate::{
    coins::ledger::{
        CoinReason, Currency, NewCoinTransaction, apply_coin_transaction, lock_balances,
    },
    error::{ApiResult, ErrorCode},
};

const WEEKLY_GRANT: i32 = 30;

/// A period is due this long before it starts. Otherwise Prime would lapse until the next run of
/// the renewal job, and a signer whose clock is ahead would delay a new purchase.
pub const DUE_LEAD_TIME: TimeDelta = TimeDelta::minutes(5);

/// Stores the period of `receipt` and applies what is due. Returns whether the account changed.
pub async fn record_receipt(
    connection: &mut PgConnection,
    receipt: &Receipt,
    now: DateTime<Utc>,
) -> ApiResult<bool> {
    let user_id = receipt.user_id;
    let prime_coins = lock_balances(connection, user_id).await?.prime_coins;
    let period_state = queries::upsert_period(connection, receipt)
        .await?
        .ok_or(ErrorCode::InvalidReceipt)?;

    let is_new_refund = receipt.revoked_at.is_some() && period_state != PeriodState::Refunded;
    if !is_new_refund {
        return grant_due_periods(connection, user_id, now).await;
    }

    queries::mark_period_refunded(connection, &receipt.transaction_id, now).await?;
    queries::update_prime_until(connection, user_id).await?;
    if period_state == PeriodState::Granted && prime_coins > 0 {
        let amount = -prime_coins.min(WEEKLY_GRANT);
        add_prime_coins(connection, user_id, amount, CoinReason::Refund, now).await?;
    }
    Ok(true)
}

/// Returns whether any period was due. The caller must hold the lock on the account.
pub async fn grant_due_periods(
    connection: &mut PgConnection,
    user_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<bool> {
    let period_count =
        queries::mark_periods_granted(connection, user_id, now + DUE_LEAD_TIME).await?;
    if period_count == 0 {
        return Ok(false);
    }

    for _ in 0..period_count {
        add_prime_coins(
            connection,
            user_id,
            WEEKLY_GRANT,
            CoinReason::WeeklyGrant,
            now,
        )
        .await?;
    }
    queries::update_prime_until(connection, user_id).await?;
    Ok(true)
}

async fn add_prime_coins(
    connection: &mut PgConnection,
    user_id: Uuid,
    amount: i32,
    reason: CoinReason,
    created_at: DateTime<Utc>,
) -> ApiResult<()> {
    let transaction = NewCoinTransaction {
        user_id,
        amount,
        currency: Currency::Prime,
        reason,
        reference_id: None,
        created_at,
    };
    apply_coin_transaction(connection, transaction).await?;
    Ok(())
}
