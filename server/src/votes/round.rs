//! A round of votes, its earnings and the cooldown that follows it.

use chrono::{DateTime, TimeDelta, Utc};

use super::schemas::VoteCooldown;

pub const ROUND_SIZE: usize = 12;
pub const COOLDOWN: TimeDelta = TimeDelta::minutes(60);
const COINS_PER_VOTE: i32 = 5;
const PRIME_COIN_MULTIPLIER: i32 = 2;

pub fn get_coins_per_vote(is_prime: bool) -> i32 {
    if is_prime {
        COINS_PER_VOTE * PRIME_COIN_MULTIPLIER
    } else {
        COINS_PER_VOTE
    }
}

#[derive(Default)]
pub struct Round {
    pub number: i32,
    /// The question of each vote in this round.
    pub question_ids: Vec<i32>,
    pub earned_coins: i32,
    pub locked_until: Option<DateTime<Utc>>,
}

impl Round {
    /// Returns `None` until the cooldown has ended.
    pub fn start_next_round(&self, now: DateTime<Utc>) -> Option<Self> {
        (self.locked_until? <= now).then(|| Self {
            number: self.number + 1,
            ..Self::default()
        })
    }

    pub fn get_cooldown(&self, now: DateTime<Utc>) -> Option<VoteCooldown> {
        self.locked_until.map(|locked_until| VoteCooldown {
            // Rounded up, so that a client that waits this long finds the next round open.
            remaining_seconds: (locked_until - now).as_seconds_f64().ceil() as i64,
            duration_seconds: COOLDOWN.num_seconds(),
            round_vote_count: self.question_ids.len(),
            earned_coins: self.earned_coins,
        })
    }
}
