//! The job that starts paid Prime periods.

use super::{
    periods::{DUE_LEAD_TIME, grant_due_periods},
    queries::claim_due_account,
};
use crate::{realtime::ServerEvent, state::AppState};

/// Grants the periods whose receipts arrived before they were due. Without a receipt, Prime lapses.
pub async fn apply_due_renewals(state: &AppState) -> anyhow::Result<()> {
    let now = state.clock.now();
    loop {
        let mut transaction = state.pool.begin().await?;
        let Some(user_id) = claim_due_account(&mut transaction, now + DUE_LEAD_TIME).await? else {
            return Ok(());
        };
        grant_due_periods(&mut transaction, user_id, now).await?;
        transaction.commit().await?;
        state
            .hub
            .publish_event(&[user_id], &ServerEvent::AccountChanged);
    }
}
