//! Delayed delivery, which keeps the time of an anonymous item from identifying its author.

use std::num::NonZeroU32;

use chrono::{DateTime, TimeDelta, Utc};

use crate::state::AppState;

/// The `visible_at` of a vote, answer or interest that is written now.
pub fn compute_visible_at(state: &AppState) -> DateTime<Utc> {
    find_next_multiple(
        state.clock.now(),
        state.config.anonymous_delivery_interval_seconds,
    )
}

fn find_next_multiple(time: DateTime<Utc>, interval_seconds: NonZeroU32) -> DateTime<Utc> {
    let interval_seconds = i64::from(interval_seconds.get());
    let interval_count = time.timestamp() / interval_seconds + 1;
    DateTime::UNIX_EPOCH + TimeDelta::seconds(interval_count * interval_seconds)
}

#[cfg(test)]
mod tests {
    use super::*;

    fn format_next_multiple(time: &str) -> String {
        find_next_multiple(time.parse().unwrap(), NonZeroU32::new(300).unwrap()).to_rfc3339()
    }

    #[test]
    fn time_inside_an_interval_moves_to_its_end() {
        assert_eq!(
            format_next_multiple("2027-03-02T09:01:07.5Z"),
            "2027-03-02T09:05:00+00:00"
        );
    }

    #[test]
    fn time_on_a_multiple_moves_to_the_following_multiple() {
        assert_eq!(
            format_next_multiple("2027-03-02T09:05:00Z"),
            "2027-03-02T09:10:00+00:00"
        );
    }
}
