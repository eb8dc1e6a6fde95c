//! SQL for receipts and Prime periods.

use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::receipts::Receipt;

#[derive(Clone, Copy, PartialEq, Eq, sqlx::Type)]
#[sqlx(type_name = "prime_period_state", rename_all = "lowercase")]
pub enum PeriodState {
    Scheduled,
    Granted,
    Refunded,
}

/// Locks one account that has a scheduled period starting by `latest_start`.
pub async fn claim_due_account(
    connection: &mut PgConnection,
    latest_start: DateTime<Utc>,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "select users.id from prime_periods
         join users on users.id = user_id
         where state = 'scheduled' and starts_at <= $1
         order by starts_at
         limit 1
         for no key update of users skip locked",
        latest_start,
    )
    .fetch_optional(connection)
    .await
}

/// Keeps a known transaction as it is. Returns `None` if that one belongs to another account.
pub async fn upsert_period(
    connection: &mut PgConnection,
    receipt: &Receipt,
) -> sqlx::Result<Option<PeriodState>> {
    sqlx::query_scalar!(
        r#"insert into prime_periods as existing (transaction_id, user_id, starts_at, ends_at)
           values ($1, $2, $3, $4)
           on conflict (transaction_id) do update set state = existing.state
               where existing.user_id = $2
           returning state as "state: PeriodState""#,
        receipt.transaction_id,
        receipt.user_id,
        receipt.purchased_at,
        receipt.expires_at,
    )
    .fetch_optional(connection)
    .await
}

/// Returns the number of periods that changed.
pub async fn mark_periods_granted(
    connection: &mut PgConnection,
    user_id: Uuid,
    latest_start: DateTime<Utc>,
) -> sqlx::Result<u64> {
    let result = sqlx::query!(
        "update prime_periods set state = 'granted'
         where user_id = $1 and state = 'scheduled' and starts_at <= $2",
        user_id,
        latest_start,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected())
}

pub async fn mark_period_refunded(
    connection: &mut PgConnection,
    transaction_id: &str,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "update prime_periods set state = 'refunded', ends_at = least(ends_at, $2)
         where transaction_id = $1",
        transaction_id,
        now,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn update_prime_until(connection: &mut PgConnection, user_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "update users set prime_until = (
             select max(ends_at) from prime_periods where user_id = $1 and state <> 'scheduled'
         )
         where id = $1",
        user_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}
