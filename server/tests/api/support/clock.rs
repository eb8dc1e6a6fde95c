//! The clock that tests control.

use std::sync::Mutex;

use chrono::{DateTime, TimeDelta, Utc};
use hallnote_server::clock::Clock;

/// Stands still until a test advances it.
pub struct TestClock(Mutex<DateTime<Utc>>);

impl Default for TestClock {
    /// A Wednesday, 70 s into a delivery interval.
    fn default() -> Self {
        Self(Mutex::new("2027-03-03T09:01:10Z".parse().unwrap()))
    }
}

impl TestClock {
    pub fn advance_by(&self, duration: TimeDelta) {
        *self.0.lock().unwrap() += duration;
    }
}

impl Clock for TestClock {
    fn now(&self) -> DateTime<Utc> {
        *self.0.lock().unwrap()
    }
}
