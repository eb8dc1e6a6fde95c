//! The injected clock.

use chrono::{DateTime, Utc};

/// The source of the current time. Queries bind its value and never call SQL's `now()`.
pub trait Clock: Send + Sync {
    fn now(&self) -> DateTime<Utc>;
}

pub struct SystemClock;

impl Clock for SystemClock {
    #[expect(
        clippy::disallowed_methods,
        reason = "the only reader of the system time"
    )]
    fn now(&self) -> DateTime<Utc> {
        Utc::now()
    }
}
