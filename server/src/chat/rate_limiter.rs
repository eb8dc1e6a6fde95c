//! The send rate limit. It is kept in memory, since a stored counter would cost a commit a message.

use std::{
    num::NonZeroU32,
    sync::Arc,
    time::{Duration, SystemTime},
};

use governor::{Quota, RateLimiter, middleware::NoOpMiddleware, state::keyed::DashMapStateStore};
use tokio::time::sleep;
use uuid::Uuid;

use crate::{
    clock::Clock,
    error::{ApiResult, ErrorCode},
    state::AppState,
};

const PRUNE_INTERVAL: Duration = Duration::from_secs(60);

struct LimiterClock(Arc<dyn Clock>);

impl governor::clock::Clock for LimiterClock {
    type Instant = SystemTime;

    fn now(&self) -> SystemTime {
        self.0.now().into()
    }
}

pub struct MessageRateLimiter(
    RateLimiter<Uuid, DashMapStateStore<Uuid>, LimiterClock, NoOpMiddleware<SystemTime>>,
);

impl MessageRateLimiter {
    pub fn new(limit_per_second: NonZeroU32, clock: Arc<dyn Clock>) -> Self {
        Self(RateLimiter::dashmap_with_clock(
            Quota::per_second(limit_per_second),
            LimiterClock(clock),
        ))
    }

    pub fn count_message(&self, sender_id: Uuid) -> ApiResult<()> {
        self.0
            .check_key(&sender_id)
            .map_err(|_| ErrorCode::RateLimited.into())
    }
}

/// Forgets the senders whose quota is full again.
pub async fn prune_rate_limiter(state: AppState) {
    loop {
        sleep(PRUNE_INTERVAL).await;
        state.message_rate_limiter.0.retain_recent();
    }
}
