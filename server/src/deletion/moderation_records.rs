//! Erasure of an account from the cases and the history that moderators keep.

use sqlx::PgConnection;
use uuid::Uuid;

use super::content::ErasedItems;

/// Clears the copies of erased Asks and post titles in the snapshots of other students' replies.
pub async fn clear_parent_texts(
    connection: &mut PgConnection,
    items: &ErasedItems,
) -> sqlx::Result<()> {
    sqlx::query!(
        "update report_snapshots set parent_text = null
         where case_id in (
             select id from report_cases where target_id in (
                 select id from answers where ask_id = any($1)
                 union all
                 select id from comments where post_id = any($2)
             )
         )",
        &items.ask_ids,
        &items.post_ids,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Clears what moderators wrote about `user_id`, which can include a name. The reason of an
/// anonymous case stays: its moderator knew no name, and a change would link it to the named cases.
pub async fn clear_action_reasons(
    connection: &mut PgConnection,
    user_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "update moderation_actions set reason = null
         where verification_id = any(array(select id from verifications where user_id = $1))
             or case_id = any(array(
                 select report_cases.id from suspensions
                 join report_cases on report_cases.id = suspensions.case_id
                 where user_id = $1 and not is_anonymous
             ))",
        user_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Replaces `user_id` with a random ID as the target of cases and their reports.
pub async fn unlink_user_cases(connection: &mut PgConnection, user_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "with unlinked_cases as (
             update report_cases set target_id = gen_random_uuid() where target_id = $1
             returning id, target_id
         )
         update reports set target_id = unlinked_cases.target_id
         from unlinked_cases where case_id = unlinked_cases.id",
        user_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}
