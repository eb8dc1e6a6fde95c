//! SQL for notifications and their read state.

use chrono::{DateTime, Utc};
use sqlx::PgPool;
use uuid::Uuid;

use super::{create::NotificationKind, schemas::Notification};
use crate::{
    card_color::CardColor,
    error::ApiResult,
    pagination::{Cursor, FETCH_LIMIT},
    state::AppState,
    students::PublicProfile,
};

pub async fn list_visible_notifications(
    state: &AppState,
    user_id: Uuid,
    upper_bound: Cursor,
) -> ApiResult<Vec<Notification>> {
    let rows = sqlx::query!(
        r#"select id as "id!", kind as "kind!: NotificationKind", is_read as "is_read!",
               visible_at as "visible_at!", item_id, item_text, question_id,
               color as "color: CardColor", actor_id, actor_nickname, actor_avatar_id
           from list_notifications($1, $2) as notification, find_notification_content(notification, $2)
           where (visible_at, id) < ($3, $4)
           order by visible_at desc, id desc
           limit $5"#,
        user_id,
        state.clock.now(),
        upper_bound.timestamp,
        upper_bound.id,
        FETCH_LIMIT,
    )
    .fetch_all(&state.pool)
    .await?;

    let mut notifications = Vec::with_capacity(rows.len());
    for row in rows {
        let question = match row.question_id {
            Some(id) => Some(state.question_cache.load_question(&state.pool, id).await?),
            None => None,
        };
        notifications.push(Notification {
            id: row.id,
            kind: row.kind,
            is_read: row.is_read,
            visible_at: row.visible_at,
            item_id: row.item_id,
            item_text: row.item_text,
            color: row.color,
            question,
            actor: PublicProfile::from_nullable_columns(
                state,
                row.actor_id,
                row.actor_nickname,
                row.actor_avatar_id,
            ),
        });
    }
    Ok(notifications)
}

pub async fn mark_read_until(
    pool: &PgPool,
    user_id: Uuid,
    last_visible_at: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "with read_votes as (
             update votes set is_notification_read = true
             where target_id = $1 and visible_at <= $2 and not is_read and not is_notification_read
         )
         update notifications set is_read = true
         where user_id = $1 and visible_at <= $2 and not is_read",
        user_id,
        last_visible_at,
    )
    .execute(pool)
    .await?;
    Ok(())
}

/// Returns false if `user_id` sees no such notification.
pub async fn mark_read(
    pool: &PgPool,
    user_id: Uuid,
    notification_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"with visible as (
               select id, visible_at
               from list_notifications($2, $3) as notification,
                   find_notification_content(notification, $3)
               where id = $1
           ), read_vote as (
               update votes set is_notification_read = true where id = (select id from visible)
           ), read_notification as (
               update notifications set is_read = true
               where user_id = $2 and visible_at = (select visible_at from visible) and id = $1
           )
           select exists (select from visible) as "exists!""#,
        notification_id,
        user_id,
        now,
    )
    .fetch_one(pool)
    .await
}

pub struct KindRecipients {
    pub kind: NotificationKind,
    /// The distinct recipients who can see a claimed notification of `kind`.
    pub recipient_ids: Vec<Uuid>,
}

/// Takes up to `batch_size` due notifications off the queue. The result is empty if none was due.
pub async fn claim_due_notifications(
    pool: &PgPool,
    now: DateTime<Utc>,
    batch_size: i64,
) -> sqlx::Result<Vec<KindRecipients>> {
    // Without the last two sort keys, rows would come in the order of their insertion, and the
    // delay of an event would tell when in the interval its anonymous item was written.
    sqlx::query_as!(
        KindRecipients,
        r#"with claimed as (
               delete from notification_queue as entry
               where ctid = any(array(
                   select ctid from notification_queue
                   where visible_at <= $1
                   order by visible_at, user_id, notification_id
                   limit $2
                   for update skip locked
               ))
               returning kind, user_id, (
                   select true
                   from list_notifications(entry.user_id, $1) as notification,
                       find_notification_content(notification, $1)
                   where (visible_at, id) = (entry.visible_at, entry.notification_id)
               ) as is_visible
           )
           select kind as "kind!: NotificationKind",
               coalesce(array_agg(distinct user_id) filter (where is_visible), '{}')
                   as "recipient_ids!"
           from claimed
           group by kind
           order by kind"#,
        now,
        batch_size,
    )
    .fetch_all(pool)
    .await
}

/// Deletes up to `batch_size` notifications that have expired by `now`, and returns how many.
pub async fn delete_expired_batch(
    pool: &PgPool,
    now: DateTime<Utc>,
    batch_size: i64,
) -> sqlx::Result<u64> {
    let result = sqlx::query!(
        "delete from notifications
         where ctid = any(array(
             select ctid from notifications
             where visible_at < get_notification_cutoff($1)
             order by visible_at
             limit $2
             for update skip locked
         ))",
        now,
        batch_size,
    )
    .execute(pool)
    .await?;
    Ok(result.rows_affected())
}
