//! The job that deletes unused uploads.

use chrono::TimeDelta;

use super::store::delete_objects;
use crate::state::AppState;

const UNATTACHED_LIFETIME: TimeDelta = TimeDelta::days(1);
const BATCH_SIZE: usize = 100;

/// Deletes the objects and the rows of discarded uploads and of stale unattached ones.
pub async fn delete_unused_uploads(state: &AppState) -> anyhow::Result<()> {
    loop {
        let deleted_count = delete_batch(state).await?;
        if deleted_count < BATCH_SIZE || state.shutdown.is_cancelled() {
            return Ok(());
        }
    }
}

/// Commits only after the objects are gone, so a store failure leaves the rows for the next run.
async fn delete_batch(state: &AppState) -> anyhow::Result<usize> {
    let mut transaction = state.pool.begin().await?;
    let upload_ids = sqlx::query_scalar!(
        "delete from uploads where id = any(array(
             select id from uploads
             where state <> 'attached' and (state = 'discarded' or created_at <= $1)
                 and not is_upload_in_snapshot(id)
             order by created_at limit $2
             for update skip locked
         ))
         returning id",
        state.clock.now() - UNATTACHED_LIFETIME,
        BATCH_SIZE as i64,
    )
    .fetch_all(&mut *transaction)
    .await?;

    delete_objects(&state.upload_store, &upload_ids).await?;
    transaction.commit().await?;
    Ok(upload_ids.len())
}
