//! The job that erases closed accounts.

use anyhow::ensure;
use uuid::Uuid;

use super::{content, moderation_records, queries, votes};
use crate::{reports::snapshots::erase_author_snapshots, state::AppState};

/// Erases each account whose request is due. A request that fails stays due and delays no other,
/// but fails the run, so that the job's metric shows it.
pub async fn erase_due_accounts(state: &AppState) -> anyhow::Result<()> {
    let mut failure_count = 0;
    for request_id in queries::list_due_request_ids(&state.pool, state.clock.now()).await? {
        if state.shutdown.is_cancelled() {
            break;
        }
        if let Err(error) = erase_account(state, request_id).await {
            tracing::error!(deletion_request_id = %request_id, %error, "erasure failed");
            failure_count += 1;
        }
    }
    ensure!(failure_count == 0, "{failure_count} erasures failed");
    Ok(())
}

/// One transaction. `delete_unused_uploads` then removes the discarded photos from the store.
async fn erase_account(state: &AppState, request_id: Uuid) -> sqlx::Result<()> {
    let mut transaction = state.pool.begin().await?;
    let connection = &mut *transaction;
    let Some(request) = queries::claim_request(connection, request_id).await? else {
        return Ok(());
    };
    let user_id = request.user_id;
    let items = content::list_erased_items(connection, &request).await?;

    erase_author_snapshots(connection, user_id, request.erases_anonymous_text).await?;
    moderation_records::clear_parent_texts(connection, &items).await?;
    moderation_records::clear_action_reasons(connection, user_id).await?;
    moderation_records::unlink_user_cases(connection, user_id).await?;

    content::delete_items(connection, &items).await?;
    content::delete_notifications(connection, user_id).await?;
    content::discard_photos(connection, user_id).await?;

    // A vote copies the options of its poll, so the polls come first.
    votes::remove_from_open_polls(connection, user_id).await?;
    votes::remove_from_vote_options(connection, user_id).await?;
    votes::anonymize_sent_votes(connection, user_id).await?;

    queries::delete_user(connection, user_id).await?;
    transaction.commit().await
}
