//! Writes to the relationship of two students. Each one requires the locks of `lock_pair`.

use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgPool, PgTransaction};
use uuid::Uuid;

use crate::{
    friends::schemas::Relationship,
    notifications::create::{NewNotification, NotificationKind, create_notifications},
};

/// Starts a transaction that holds the `users` rows of both students, locked in ID order. Requests,
/// blocks and votes between the two, and a change of school by either, then run one at a time.
pub async fn lock_pair(
    pool: &PgPool,
    user_id: Uuid,
    other_id: Uuid,
) -> sqlx::Result<PgTransaction<'static>> {
    let mut transaction = pool.begin().await?;
    // `for update` would deadlock with the foreign key check of a concurrent vote.
    sqlx::query!(
        "select id from users where id in ($1, $2) order by id for no key update",
        user_id,
        other_id,
    )
    .fetch_all(&mut *transaction)
    .await?;
    Ok(transaction)
}

/// Returns `None` unless `other_id` is another student whom `viewer_id` can see.
pub(super) async fn find_relationship(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    other_id: Uuid,
) -> sqlx::Result<Option<Relationship>> {
    sqlx::query_scalar!(
        r#"select get_relationship($1, id) as "relationship!: Relationship"
           from list_schoolmates($1)
           where id = $2 and id <> $1"#,
        viewer_id,
        other_id,
    )
    .fetch_optional(connection)
    .await
}

/// Stores a request and returns whether it reaches the addressee, which a declined one never does.
pub(super) async fn insert_request(
    connection: &mut PgConnection,
    requester_id: Uuid,
    addressee_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<bool> {
    let is_pending = sqlx::query_scalar!(
        r#"insert into friend_requests (requester_id, addressee_id, created_at) values ($1, $2, $3)
           on conflict (requester_id, addressee_id) do update set is_cancelled = false, created_at = $3
           returning state = 'pending' as "is_pending!""#,
        requester_id,
        addressee_id,
        now,
    )
    .fetch_one(&mut *connection)
    .await?;

    if is_pending {
        let notification = NewNotification {
            kind: NotificationKind::FriendRequest,
            subject_id: Some(requester_id),
            visible_at: now,
        };
        create_notifications(connection, &[addressee_id], notification).await?;
    }
    Ok(is_pending)
}

/// Turns a request into a friendship, and returns whether there was a request. A declined request
/// counts, since its requester still sees it as pending.
pub(super) async fn accept_request(
    connection: &mut PgConnection,
    requester_id: Uuid,
    addressee_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "insert into friendships (user_id, friend_id, created_at)
         select direction.*, $3
         from friend_requests,
             lateral (values (requester_id, addressee_id), (addressee_id, requester_id)) as direction
         where requester_id = $1 and addressee_id = $2 and not is_cancelled",
        requester_id,
        addressee_id,
        now,
    )
    .execute(&mut *connection)
    .await?;
    if result.rows_affected() == 0 {
        return Ok(false);
    }

    sqlx::query!(
        "delete from friend_requests where (requester_id, addressee_id) in (($1, $2), ($2, $1))",
        requester_id,
        addressee_id,
    )
    .execute(&mut *connection)
    .await?;
    delete_request_notification(connection, requester_id, addressee_id).await?;
    let notification = NewNotification {
        kind: NotificationKind::FriendAccepted,
        subject_id: Some(addressee_id),
        visible_at: now,
    };
    create_notifications(connection, &[requester_id], notification).await?;
    Ok(true)
}

pub(super) async fn decline_request(
    connection: &mut PgConnection,
    requester_id: Uuid,
    addressee_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "update friend_requests set state = 'declined' where requester_id = $1 and addressee_id = $2",
        requester_id,
        addressee_id,
    )
    .execute(&mut *connection)
    .await?;
    delete_request_notification(connection, requester_id, addressee_id).await
}

pub async fn cancel_request(
    connection: &mut PgConnection,
    requester_id: Uuid,
    addressee_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "with pending_request as (
             delete from friend_requests
             where requester_id = $1 and addressee_id = $2 and state = 'pending'
         )
         update friend_requests set is_cancelled = true
         where requester_id = $1 and addressee_id = $2 and state = 'declined'",
        requester_id,
        addressee_id,
    )
    .execute(&mut *connection)
    .await?;
    delete_request_notification(connection, requester_id, addressee_id).await
}

pub async fn delete_friendship(
    connection: &mut PgConnection,
    user_id: Uuid,
    friend_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "with notification as (
             delete from notifications
             where kind = 'friend_accepted' and (user_id, subject_id) in (($1, $2), ($2, $1))
         )
         delete from friendships where (user_id, friend_id) in (($1, $2), ($2, $1))",
        user_id,
        friend_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

async fn delete_request_notification(
    connection: &mut PgConnection,
    requester_id: Uuid,
    addressee_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "delete from notifications where user_id = $2 and kind = 'friend_request' and subject_id = $1",
        requester_id,
        addressee_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}
