//! Orders the steps of a test around a lock that the test holds.

use std::time::Duration;

use tokio::time::{sleep, timeout};

use super::TestApp;

const POLL_INTERVAL: Duration = Duration::from_millis(10);

impl TestApp {
    /// `wait_event` is `relation` for a table lock and `transactionid` for a row lock.
    pub async fn wait_until_query_blocks(&self, wait_event: &str, max_duration: Duration) {
        let source = format!(
            "pg_stat_activity where datname = current_database() and wait_event = '{wait_event}'"
        );
        let polling = async {
            while self.count_rows(&source).await == 0 {
                sleep(POLL_INTERVAL).await;
            }
        };
        let result = timeout(max_duration, polling).await;
        assert!(
            result.is_ok(),
            "no query had wait_event {wait_event} within {max_duration:?}"
        );
    }
}
