//! Queries on threads and their unread counts.

use chrono::{DateTime, Utc};
use sqlx::{PgPool, types::Json};
use uuid::Uuid;

use super::{
    messages::MessageRow,
    schemas::{Thread, ThreadUnread},
};
use crate::{
    error::{ApiResult, ErrorCode},
    pagination::{Cursor, FETCH_LIMIT, Page},
    state::AppState,
    students::PublicProfile,
};

struct ThreadRow {
    id: Uuid,
    peer_id: Uuid,
    peer_nickname: String,
    peer_avatar_id: Option<Uuid>,
    unread_count: i32,
    is_read_only: bool,
    last_message_at: Option<DateTime<Utc>>,
    last_message: Option<Json<MessageRow>>,
}

impl ThreadRow {
    fn into_thread(self, state: &AppState) -> Thread {
        Thread {
            id: self.id,
            peer: PublicProfile::new(state, self.peer_id, self.peer_nickname, self.peer_avatar_id),
            last_message: self.last_message.map(|Json(row)| row.into_message(state)),
            unread_count: self.unread_count,
            is_read_only: self.is_read_only,
        }
    }
}

pub async fn load_thread_page(
    state: &AppState,
    viewer_id: Uuid,
    upper_bound: Cursor,
) -> sqlx::Result<Page<Thread>> {
    // The threads are sorted first, so that only those of the page are checked for visibility.
    let rows = sqlx::query_as!(
        ThreadRow,
        r#"select id as "id!", peer_id as "peer_id!", peer_nickname as "peer_nickname!",
               peer_avatar_id, unread_count as "unread_count!", is_read_only as "is_read_only!",
               last_message_at,
               find_message_json($1, id, last_sequence_number) as "last_message: _"
           from (
               select last_message_at as sort_time, id as thread_id from member_threads
               where member_id = $1 and (last_message_at, id) < ($2, $3)
               order by sort_time desc, thread_id desc
           ) as sorted, lateral (
               select * from visible_threads where member_id = $1 and id = thread_id limit 1
           ) as thread
           order by sort_time desc, thread_id desc
           limit $4"#,
        viewer_id,
        upper_bound.timestamp,
        upper_bound.id,
        FETCH_LIMIT,
    )
    .fetch_all(&state.pool)
    .await?;

    let page = Page::from_rows(rows, |row| {
        Cursor::new(row.last_message_at.unwrap_or_default(), row.id)
    });
    Ok(page.map(|row| row.into_thread(state)))
}

pub async fn load_thread(state: &AppState, viewer_id: Uuid, thread_id: Uuid) -> ApiResult<Thread> {
    let row = sqlx::query_as!(
        ThreadRow,
        r#"select id as "id!", peer_id as "peer_id!", peer_nickname as "peer_nickname!",
               peer_avatar_id, unread_count as "unread_count!", is_read_only as "is_read_only!",
               last_message_at,
               find_message_json($1, id, last_sequence_number) as "last_message: _"
           from visible_threads
           where member_id = $1 and id = $2"#,
        viewer_id,
        thread_id,
    )
    .fetch_optional(&state.pool)
    .await?;
    Ok(row.ok_or(ErrorCode::NotFound)?.into_thread(state))
}

pub async fn check_thread_access(pool: &PgPool, viewer_id: Uuid, thread_id: Uuid) -> ApiResult<()> {
    sqlx::query!(
        "select id from visible_threads where member_id = $1 and id = $2",
        viewer_id,
        thread_id
    )
    .fetch_optional(pool)
    .await?
    .ok_or(ErrorCode::NotFound)?;
    Ok(())
}

/// Creates a thread only between friends, but also finds the thread of former friends.
pub async fn find_or_create_thread(
    pool: &PgPool,
    member_id: Uuid,
    peer_id: Uuid,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query!(
        "insert into threads (first_member_id, second_member_id)
         select least(user_id, friend_id), greatest(user_id, friend_id)
         from friendships where user_id = $1 and friend_id = $2
         on conflict do nothing",
        member_id,
        peer_id,
    )
    .execute(pool)
    .await?;

    // A statement of its own also sees a row that the peer inserted concurrently.
    sqlx::query_scalar!(
        r#"select id as "id!" from member_threads where member_id = $1 and peer_id = $2"#,
        member_id,
        peer_id,
    )
    .fetch_optional(pool)
    .await
}

/// Leaves unread only the peer's messages after `sequence_number`. The count never rises, so a
/// late request from another device does no harm.
pub async fn lower_unread_count(
    pool: &PgPool,
    member_id: Uuid,
    thread_id: Uuid,
    sequence_number: i64,
) -> sqlx::Result<ThreadUnread> {
    let mut transaction = pool.begin().await?;
    // With the lock taken first, the count below includes every committed message.
    sqlx::query!(
        "select id from threads where id = $1 for no key update",
        thread_id
    )
    .fetch_one(&mut *transaction)
    .await?;
    let unread = sqlx::query_as!(
        ThreadUnread,
        r#"with unread as (
               select count(*)::integer as message_count from (
                   select from messages
                   where thread_id = $2 and sequence_number > $3 and sender_id <> $1
                   limit (select unread_count from member_threads where member_id = $1 and id = $2)
               ) as unread_messages
           )
           update threads set
               first_member_unread_count = case when first_member_id = $1
                   then message_count else first_member_unread_count end,
               second_member_unread_count = case when second_member_id = $1
                   then message_count else second_member_unread_count end
           from unread
           where id = $2
           returning id as thread_id, message_count as "unread_count!", last_sequence_number"#,
        member_id,
        thread_id,
        sequence_number,
    )
    .fetch_one(&mut *transaction)
    .await?;
    transaction.commit().await?;
    Ok(unread)
}

/// Returns the other member of the thread, and that member's unread count. Returns `None` if that
/// member can no longer open the thread.
pub async fn find_recipient_unread(
    pool: &PgPool,
    sender_id: Uuid,
    thread_id: Uuid,
) -> sqlx::Result<Option<(Uuid, ThreadUnread)>> {
    let row = sqlx::query!(
        r#"select member_id as "member_id!", unread_count as "unread_count!",
               last_sequence_number as "last_sequence_number!"
           from visible_threads where peer_id = $1 and id = $2"#,
        sender_id,
        thread_id,
    )
    .fetch_optional(pool)
    .await?;

    Ok(row.map(|row| {
        let unread = ThreadUnread {
            thread_id,
            unread_count: row.unread_count,
            last_sequence_number: row.last_sequence_number,
        };
        (row.member_id, unread)
    }))
}
