//! Erasure of what an account wrote and uploaded.

use sqlx::PgConnection;
use uuid::Uuid;

use super::queries::DeletionRequest;
use crate::{board::lock_parent_posts, uploads::attachments::discard_uploads};

pub struct ErasedItems {
    pub ask_ids: Vec<Uuid>,
    pub answer_ids: Vec<Uuid>,
    pub post_ids: Vec<Uuid>,
    pub comment_ids: Vec<Uuid>,
}

/// The account's named items, and its anonymous ones if `request` includes them.
pub async fn list_erased_items(
    connection: &mut PgConnection,
    request: &DeletionRequest,
) -> sqlx::Result<ErasedItems> {
    sqlx::query_as!(
        ErasedItems,
        r#"select array(select id from asks where owner_id = $1) as "ask_ids!",
               array(select id from answers where author_id = $1 and $2) as "answer_ids!",
               array(select id from posts where author_id = $1 and ($2 or not anonymous))
                   as "post_ids!",
               array(select id from comments where author_id = $1 and ($2 or not anonymous))
                   as "comment_ids!""#,
        request.user_id,
        request.erases_anonymous_text,
    )
    .fetch_one(connection)
    .await
}

/// Deletes `items` and other students' notifications about them.
pub async fn delete_items(connection: &mut PgConnection, items: &ErasedItems) -> sqlx::Result<()> {
    delete_comments(connection, &items.comment_ids).await?;
    sqlx::query!(
        "with deleted_asks as (delete from asks where id = any($1)),
             deleted_answers as (delete from answers where id = any($2)),
             deleted_posts as (delete from posts where id = any($3))
         delete from notifications
         where subject_id = any($1 || $2 || $3 || $4::uuid[])",
        &items.ask_ids,
        &items.answer_ids,
        &items.post_ids,
        &items.comment_ids,
    )
    .execute(connection)
    .await?;
    Ok(())
}

async fn delete_comments(connection: &mut PgConnection, comment_ids: &[Uuid]) -> sqlx::Result<()> {
    lock_parent_posts(connection, comment_ids).await?;
    sqlx::query!("delete from comments where id = any($1)", comment_ids)
        .execute(connection)
        .await?;
    Ok(())
}

/// Deletes the queued events of `user_id`, and other students' notifications of friend requests that
/// `user_id` sent or accepted.
pub async fn delete_notifications(
    connection: &mut PgConnection,
    user_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "with deleted_entries as (delete from notification_queue where user_id = $1)
         delete from notifications where subject_id = $1",
        user_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Discards the uploads of `user_id` and the photos of both members in its threads. Call it after
/// `delete_items`: an anonymous post that stays keeps its photos, whose loss would mark its author.
pub async fn discard_photos(connection: &mut PgConnection, user_id: Uuid) -> sqlx::Result<()> {
    let upload_ids = sqlx::query_scalar!(
        r#"select id as "id!" from uploads
           where owner_id = $1
               and id not in (select unnest(photo_ids) from posts where author_id = $1)
           union
           select photo_id from messages
           where thread_id in (select id from member_threads where member_id = $1)
               and photo_id is not null"#,
        user_id,
    )
    .fetch_all(&mut *connection)
    .await?;
    discard_uploads(connection, &upload_ids).await
}
