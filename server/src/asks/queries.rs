//! SQL for Asks.

use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgExecutor, PgPool};
use uuid::Uuid;

use super::schemas::{AnonymityLevel, AskAudience, CreateAskRequest};
use crate::{
    auth::VerifiedStudent,
    card_color::CardColor,
    pagination::{Cursor, FETCH_LIMIT},
};

pub struct OwnAskRow {
    pub id: Uuid,
    pub text: String,
    pub color: CardColor,
    pub audience: AskAudience,
    pub hidden: bool,
    pub answer_count: i64,
    pub unread_answer_count: i64,
    pub created_at: DateTime<Utc>,
}

#[derive(sqlx::FromRow)]
pub struct FriendAskRow {
    pub id: Uuid,
    pub text: String,
    pub color: CardColor,
    pub owner_id: Uuid,
    pub owner_nickname: String,
    pub owner_avatar_id: Option<Uuid>,
    pub own_answer_text: Option<String>,
    pub created_at: DateTime<Utc>,
}

pub async fn find_ask_id(
    connection: &mut PgConnection,
    owner_id: Uuid,
    client_id: Uuid,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "select id from asks where owner_id = $1 and client_id = $2",
        owner_id,
        client_id,
    )
    .fetch_optional(connection)
    .await
}

pub async fn insert_ask(
    connection: &mut PgConnection,
    owner: &VerifiedStudent,
    request: &CreateAskRequest,
    now: DateTime<Utc>,
) -> sqlx::Result<Uuid> {
    sqlx::query_scalar!(
        "insert into asks (owner_id, school_id, client_id, text, color, audience, created_at)
         values ($1, $2, $3, $4, $5, $6, $7)
         returning id",
        owner.id,
        owner.school_id,
        request.client_id,
        request.text,
        request.color as CardColor,
        request.audience as AskAudience,
        now,
    )
    .fetch_one(connection)
    .await
}

/// Returns the recipients: all friends of the owner, or those among `audience_ids`.
pub async fn insert_recipients(
    connection: &mut PgConnection,
    ask_id: Uuid,
    audience_ids: &[Uuid],
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "insert into ask_recipients (ask_id, user_id, owner_id, created_at)
         select id, friend_id, owner_id, asks.created_at
         from asks
         join friendships on user_id = owner_id
         where id = $1 and (audience = 'all' or friend_id in (select unnest($2::uuid[])))
         returning user_id",
        ask_id,
        audience_ids,
    )
    .fetch_all(connection)
    .await
}

/// The page query of `AppState::ask_feed_reader`.
pub const ASK_FEED_QUERY: &str = "
    select * from find_visible_asks(request.viewer_id)
    where (created_at, id) < (request.bound_timestamp, request.bound_id)
    order by created_at desc, id desc";

pub async fn find_friend_ask(
    pool: &PgPool,
    viewer_id: Uuid,
    ask_id: Uuid,
) -> sqlx::Result<Option<FriendAskRow>> {
    sqlx::query_as!(
        FriendAskRow,
        r#"select id as "id!", text as "text!", color as "color!: CardColor",
               owner_id as "owner_id!", owner_nickname as "owner_nickname!", owner_avatar_id,
               own_answer_text, created_at as "created_at!"
           from find_visible_asks($1)
           where id = $2"#,
        viewer_id,
        ask_id,
    )
    .fetch_optional(pool)
    .await
}

pub async fn list_own_asks(
    pool: &PgPool,
    owner_id: Uuid,
    upper_bound: Cursor,
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<OwnAskRow>> {
    sqlx::query_as!(
        OwnAskRow,
        r#"select id, text, color as "color: CardColor", audience as "audience: AskAudience", hidden,
               answer_count as "answer_count!", unread_count as "unread_answer_count!", created_at
           from asks, count_visible_answers($1, $2, id)
           where owner_id = $1 and (created_at, id) < ($3, $4)
           order by created_at desc, id desc
           limit $5"#,
        owner_id,
        now,
        upper_bound.timestamp,
        upper_bound.id,
        FETCH_LIMIT,
    )
    .fetch_all(pool)
    .await
}

pub async fn find_own_ask(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    ask_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<Option<OwnAskRow>> {
    sqlx::query_as!(
        OwnAskRow,
        r#"select id, text, color as "color: CardColor", audience as "audience: AskAudience", hidden,
               answer_count as "answer_count!", unread_count as "unread_answer_count!", created_at
           from asks, count_visible_answers($1, $2, id)
           where owner_id = $1 and id = $3"#,
        owner_id,
        now,
        ask_id,
    )
    .fetch_optional(executor)
    .await
}

pub async fn compute_anonymity_level(
    pool: &PgPool,
    viewer_id: Uuid,
    ask_id: Uuid,
) -> sqlx::Result<AnonymityLevel> {
    sqlx::query_scalar!(
        r#"select count(*) as "count!" from (
               select from ask_recipients
               where ask_id = $2
                   and (select grade from students where id = user_id)
                       = (select grade from students where id = $1)
               limit $3
           ) as same_grade_recipients"#,
        viewer_id,
        ask_id,
        AnonymityLevel::MIN_BLEND_IN_COUNT,
    )
    .fetch_one(pool)
    .await
    .map(AnonymityLevel::from_same_grade_count)
}

/// Returns false if `owner_id` has no such Ask.
pub async fn delete_ask(pool: &PgPool, owner_id: Uuid, ask_id: Uuid) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "delete from asks where id = $1 and owner_id = $2",
        ask_id,
        owner_id,
    )
    .execute(pool)
    .await?;
    Ok(result.rows_affected() == 1)
}
