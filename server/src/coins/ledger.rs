//! Changes to a balance, each with its row in `coin_transactions`.

use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::error::{ApiResult, ErrorCode};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "currency", rename_all = "snake_case")]
pub enum Currency {
    Coin,
    Prime,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "coin_reason", rename_all = "snake_case")]
pub enum CoinReason {
    Vote,
    Hint,
    Guess,
    AskHint,
    Interest,
    WeeklyGrant,
    Refund,
}

pub struct NewCoinTransaction {
    pub user_id: Uuid,
    /// Negative for a purchase.
    pub amount: i32,
    pub currency: Currency,
    pub reason: CoinReason,
    pub reference_id: Option<Uuid>,
    pub created_at: DateTime<Utc>,
}

#[derive(Clone, Copy, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Balances {
    pub coins: i32,
    pub prime_coins: i32,
}

/// Locks the account, which serializes its purchases and receipts, and returns its balances.
pub async fn lock_balances(connection: &mut PgConnection, user_id: Uuid) -> sqlx::Result<Balances> {
    sqlx::query_as!(
        Balances,
        "select coins, prime_coins from wallets
         where user_id = (select id from users where id = $1 for no key update)
         for no key update",
        user_id
    )
    .fetch_one(connection)
    .await
}

/// Changes a balance and writes its ledger row in one statement. Refuses with 402, and changes
/// nothing, if the balance would become negative.
pub async fn apply_coin_transaction(
    connection: &mut PgConnection,
    transaction: NewCoinTransaction,
) -> ApiResult<Balances> {
    let (coin_amount, prime_coin_amount, error_code) = match transaction.currency {
        Currency::Coin => (transaction.amount, 0, ErrorCode::NotEnoughCoins),
        Currency::Prime => (0, transaction.amount, ErrorCode::NotEnoughPrimeCoins),
    };

    let balances = sqlx::query_as!(
        Balances,
        "with wallet as (
             update wallets set coins = coins + $2, prime_coins = prime_coins + $3
             where user_id = $1 and coins + $2 >= 0 and prime_coins + $3 >= 0
             returning coins, prime_coins
         ), ledger_row as (
             insert into coin_transactions
                 (user_id, amount, currency, reason, reference_id, created_at)
             select $1, $4, $5, $6, $7, $8 from wallet
         )
         select coins, prime_coins from wallet",
        transaction.user_id,
        coin_amount,
        prime_coin_amount,
        transaction.amount,
        transaction.currency as Currency,
        transaction.reason as CoinReason,
        transaction.reference_id,
        transaction.created_at,
    )
    .fetch_optional(connection)
    .await?;

    Ok(balances.ok_or(error_code)?)
}
