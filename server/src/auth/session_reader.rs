//! Reads the accounts of all waiting requests in one statement. The statement starts after each of
//! them arrived and nothing is cached, so a request sees every earlier sign-out and suspension.

use uuid::Uuid;

use super::{AuthenticatedUser, Role, UserStatus};
use crate::{
    batch_queue::{BatchQueue, Reply},
    error::{ApiResult, ErrorCode},
    state::AppState,
};

/// Takes a session ID.
pub type SessionQueue = BatchQueue<Uuid, ApiResult<AuthenticatedUser>>;

pub async fn run_session_reader(state: AppState) {
    state
        .session_queue
        .run_worker(|session_ids, replies| process_batch(&state, session_ids, replies))
        .await;
}

async fn process_batch(
    state: &AppState,
    session_ids: Vec<Uuid>,
    replies: Vec<Reply<ApiResult<AuthenticatedUser>>>,
) {
    let users = load_users(state, &session_ids).await;
    for (session_id, reply) in session_ids.into_iter().zip(replies) {
        let _ = reply.send(match &users {
            Ok(users) => find_session_user(users, session_id),
            Err(error) => Err(error.clone()),
        });
    }
}

fn find_session_user(
    users: &[AuthenticatedUser],
    session_id: Uuid,
) -> ApiResult<AuthenticatedUser> {
    let user = users.iter().find(|user| user.session_id == session_id);
    Ok(user.ok_or(ErrorCode::Unauthenticated)?.clone())
}

async fn load_users(state: &AppState, session_ids: &[Uuid]) -> ApiResult<Vec<AuthenticatedUser>> {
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
        session_ids,
        state.clock.now(),
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(users)
}
