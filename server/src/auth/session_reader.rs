//! Reads the accounts of all waiting requests in one statement. The statement starts after each of
//! them arrived and nothing is cached, so a request sees every earlier sign-out and suspension.

use uuid::Uuid;

use super::{AuthenticatedUser, Role, UserStatus};
use crate::{
    batch_queue::{BatchQueue, send_results},
    error::ApiResult,
    state::AppState,
};

/// Takes a session ID, and answers `None` if the session is revoked.
pub type SessionQueue = BatchQueue<Uuid, ApiResult<Option<AuthenticatedUser>>>;

pub async fn run_session_reader(state: AppState) {
    let process_batch = |session_ids, replies| async {
        send_results(replies, load_users(&state, session_ids).await)
    };
    state.session_queue.run_worker(process_batch).await;
}

async fn load_users(
    state: &AppState,
    session_ids: Vec<Uuid>,
) -> ApiResult<Vec<Option<AuthenticatedUser>>> {
    let users = sqlx::query_as!(
        AuthenticatedUser,
        r#"select users.id, sessions.id as session_id, role as "role: Role",
               status as "status: UserStatus", school_id,
               nickname is not null as "has_profile!",
               coalesce(prime_until > $2, false) as "is_prime!",
               -- With `exists`, the planner could hash every suspension.
               (select true from find_active_suspensions(users.id, $2) limit 1) is true
                   as "is_suspended!"
           from sessions,
               -- The limit keeps this one index lookup per session.
               lateral (select * from users where id = sessions.user_id limit 1) as users
           where sessions.id = any ($1) and status <> 'deleting'"#,
        &session_ids,
        state.clock.now(),
    )
    .fetch_all(&state.pool)
    .await?;

    let results = session_ids.into_iter().map(|session_id| {
        users
            .iter()
            .find(|user| user.session_id == session_id)
            .cloned()
    });
    Ok(results.collect())
}
