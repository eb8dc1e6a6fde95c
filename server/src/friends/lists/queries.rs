//! SQL for student search, friends and pending requests.

use chrono::{DateTime, Utc};
use sqlx::PgPool;
use uuid::Uuid;

use crate::{
    friends::{schemas::SchoolmateRow, search::NicknameSearch},
    pagination::{Cursor, FETCH_LIMIT},
};

pub struct FriendRequestRow {
    pub profile: SchoolmateRow,
    pub created_at: DateTime<Utc>,
}

pub async fn search_students(
    pool: &PgPool,
    viewer_id: Uuid,
    search: &NicknameSearch,
) -> sqlx::Result<Vec<SchoolmateRow>> {
    sqlx::query_scalar!(
        r#"select profile as "profile!: SchoolmateRow"
           from list_schoolmates($1), find_match_position(nickname_key, $2) as match_position
           where id <> $1 and match_position > 0
               and (match_position, nickname_key) > (find_match_position($3, $2), $3)
           order by match_position, nickname_key
           limit $4"#,
        viewer_id,
        search.search_key,
        search.cursor_key,
        FETCH_LIMIT,
    )
    .fetch_all(pool)
    .await
}

pub async fn search_friends(
    pool: &PgPool,
    viewer_id: Uuid,
    search: &NicknameSearch,
) -> sqlx::Result<Vec<SchoolmateRow>> {
    sqlx::query_scalar!(
        r#"select profile as "profile!: SchoolmateRow"
           from friendships
           join list_schoolmates($1) on id = friend_id
           join find_match_position(nickname_key, $2) as match_position on match_position > 0
           where user_id = $1 and (match_position, nickname_key) > (find_match_position($3, $2), $3)
           order by match_position, nickname_key
           limit $4"#,
        viewer_id,
        search.search_key,
        search.cursor_key,
        FETCH_LIMIT,
    )
    .fetch_all(pool)
    .await
}

pub async fn list_received_requests(
    pool: &PgPool,
    addressee_id: Uuid,
    upper_bound: Cursor,
) -> sqlx::Result<Vec<FriendRequestRow>> {
    sqlx::query_as!(
        FriendRequestRow,
        r#"select profile as "profile!: SchoolmateRow", created_at
           from friend_requests
           join list_schoolmates($1) on id = requester_id
           where addressee_id = $1 and state = 'pending' and (created_at, requester_id) < ($2, $3)
           order by created_at desc, requester_id desc
           limit $4"#,
        addressee_id,
        upper_bound.timestamp,
        upper_bound.id,
        FETCH_LIMIT,
    )
    .fetch_all(pool)
    .await
}

pub async fn list_sent_requests(
    pool: &PgPool,
    requester_id: Uuid,
    upper_bound: Cursor,
) -> sqlx::Result<Vec<FriendRequestRow>> {
    sqlx::query_as!(
        FriendRequestRow,
        r#"select profile as "profile!: SchoolmateRow", created_at
           from friend_requests
           join list_schoolmates($1) on id = addressee_id
           where requester_id = $1 and not is_cancelled and (created_at, addressee_id) < ($2, $3)
           order by created_at desc, addressee_id desc
           limit $4"#,
        requester_id,
        upper_bound.timestamp,
        upper_bound.id,
        FETCH_LIMIT,
    )
    .fetch_all(pool)
    .await
}
