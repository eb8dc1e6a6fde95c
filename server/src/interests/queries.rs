//! SQL for sending and listing interests.

use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::schemas::{ReceivedInterest, SendInterestRequest};
use crate::pagination::{Cursor, FETCH_LIMIT};

/// What decides whether a student may send one target an interest.
pub struct SendContext {
    pub coins: i32,
    pub prime_coins: i32,
    pub is_prime: bool,
    pub is_retry: bool,
    /// `None` unless the target is another student whom the sender can see.
    pub target_accepts_interest: Option<bool>,
    /// Of the sender's latest interest in the target.
    pub last_visible_at: Option<DateTime<Utc>>,
}

pub async fn load_send_context(
    connection: &mut PgConnection,
    sender_id: Uuid,
    request: &SendInterestRequest,
    now: DateTime<Utc>,
) -> sqlx::Result<SendContext> {
    sqlx::query_as!(
        SendContext,
        r#"select coins, prime_coins, coalesce(prime_until > $4, false) as "is_prime!",
               exists (select from interests where sender_id = $1 and client_id = $3) as "is_retry!",
               (select accepts_interest from list_schoolmates($1) join students using (id)
                where id = $2 and id <> $1) as target_accepts_interest,
               (select max(visible_at) from interests where sender_id = $1 and target_id = $2)
                   as last_visible_at
           from users join wallets on wallets.user_id = users.id
           where users.id = $1"#,
        sender_id,
        request.target_id,
        request.client_id,
        now,
    )
    .fetch_one(connection)
    .await
}

pub async fn insert_interest(
    connection: &mut PgConnection,
    interest_id: Uuid,
    sender_id: Uuid,
    request: &SendInterestRequest,
    visible_at: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "insert into interests (id, sender_id, client_id, target_id, sender_grade, visible_at)
         select $1, id, $3, $4, snapshot_grade_hint(school_id, grade), $5 from users where id = $2",
        interest_id,
        sender_id,
        request.client_id,
        request.target_id,
        visible_at,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Never reads `sender_id`, so nothing that happens to a sender changes the list.
pub async fn list_delivered_interests(
    pool: &PgPool,
    target_id: Uuid,
    upper_bound: Cursor,
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<ReceivedInterest>> {
    sqlx::query_as!(
        ReceivedInterest,
        "select id, sender_grade as grade_hint, visible_at from interests
         where target_id = $1 and visible_at <= $2 and (visible_at, id) < ($3, $4)
         order by visible_at desc, id desc
         limit $5",
        target_id,
        now,
        upper_bound.timestamp,
        upper_bound.id,
        FETCH_LIMIT,
    )
    .fetch_all(pool)
    .await
}
