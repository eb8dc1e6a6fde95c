//! Erasure of an account from votes and polls. Its sent votes stay, so no friend's count changes.

use sqlx::PgConnection;
use uuid::Uuid;

/// Scans `voters`, which has one row per student: an index on `option_ids` would slow every vote.
pub async fn remove_from_open_polls(
    connection: &mut PgConnection,
    user_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "update voters set option_ids = array_remove(option_ids, $1), upcoming_option_ids = '{}',
             poll_id = case when $1 = any(option_ids) then gen_random_uuid() else poll_id end
         where $1 = any(option_ids) or $1 = any(upcoming_option_ids)",
        user_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Searches the votes of every school at which `user_id` has been verified.
pub async fn remove_from_vote_options(
    connection: &mut PgConnection,
    user_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "update votes set option_ids = array_remove(option_ids, $1)
         where $1 = any(option_ids) and school_id = any(array(
             select school_id from verifications where user_id = $1 and state = 'approved'
             union
             select school_id from users where id = $1
         ))",
        user_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Leaves the gender and the grade. The options go too, because they are the voter's friends.
pub async fn anonymize_sent_votes(
    connection: &mut PgConnection,
    user_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "update votes
         set voter_id = null, voter_class_no = null, voter_nickname = null, option_ids = '{}'
         where voter_id = $1",
        user_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}
