//! SQL for notifications and their read state.

use chrono::{DateTime, Utc};
use sqlx::PgPool;
use uuid::Uuid;

use super::{create::NotificationKind, schemas::Notification};
use crate::{
    card_color::CardColor,
    pagination::{Cursor, FETCH_LIMIT},
    state::AppState,
    students::PublicProfile,
    votes::schemas::PollQuestion,
};

pub async fn list_visible_notifications(
    state: &AppState,
    user_id: Uuid,
    upper_bound: Cursor,
) -> sqlx::Result<Vec<Notification>> {
    sqlx::query!(
        r#"select id, kind as "kind: NotificationKind", is_read, visible_at, item_id, item_text,
               color as "color: CardColor", actor_id, actor_nickname, actor_avatar_id,
               (select question from poll_questions question where id = question_id)
                   as "question: PollQuestion"
           from notifications, find_notification_content(notifications, $2)
           where user_id = $1 and (visible_at, id) < ($3, $4)
           order by visible_at desc, id desc
           limit $5"#,
        user_id,
        state.clock.now(),
        upper_bound.timestamp,
        upper_bound.id,
        FETCH_LIMIT,
    )
    .map(|row| Notification {
        id: row.id,
        kind: row.kind,
        is_read: row.is_read,
        visible_at: row.visible_at,
        item_id: row.item_id,
        item_text: row.item_text,
        color: row.color,
        question: row.question,
        actor: PublicProfile::from_nullable_columns(
            state,
            row.actor_id,
            row.actor_nickname,
            row.actor_avatar_id,
        ),
    })
    .fetch_all(&state.pool)
    .await
}

pub async fn mark_read_until(
    pool: &PgPool,
    user_id: Uuid,
    last_visible_at: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "update notifications set is_read = true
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
    let result = sqlx::query!(
        "update notifications set is_read = true
         where id = $1 and user_id = $2
             and exists (select from find_notification_content(notifications, $3))",
        notification_id,
        user_id,
        now,
    )
    .execute(pool)
    .await?;
    Ok(result.rows_affected() == 1)
}

pub struct KindRecipients {
    pub kind: NotificationKind,
    /// The distinct recipients who can see a claimed notification of `kind`.
    pub recipient_ids: Vec<Uuid>,
}

/// Marks up to `batch_size` due notifications as published. The result is empty if none was due.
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
               update notifications set is_published = true
               where id = any(array(
                   select id from notifications
                   where not is_published and visible_at <= $1
                   order by visible_at, user_id, id
                   limit $2
                   for update skip locked
               ))
               returning kind, user_id,
                   exists (select from find_notification_content(notifications, $1)) as is_visible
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

/// Deletes up to `batch_size` published notifications older than `cutoff`, and returns how many.
pub async fn delete_notifications_before(
    pool: &PgPool,
    cutoff: DateTime<Utc>,
    batch_size: i64,
) -> sqlx::Result<u64> {
    let result = sqlx::query!(
        "delete from notifications
         where id = any(array(
             select id from notifications
             where is_published and visible_at < $1
             order by visible_at
             limit $2
             for update skip locked
         ))",
        cutoff,
        batch_size,
    )
    .execute(pool)
    .await?;
    Ok(result.rows_affected())
}
