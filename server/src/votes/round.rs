//! A round of votes, its earnings and the cooldown that follows it.

use chrono::{DateTime, TimeDelta, Utc};

use super::schemas::VoteCooldown;

pub const ROUND_SIZE: usize = 12;
const COOLDOWN: TimeDelta = TimeDelta::minutes(60);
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
    /// Returns the next round if the cooldown has ended by `now`, and this round otherwise.
    pub fn advance_to(self, now: DateTime<Utc>) -> Self {
        if self
            .locked_until
            .is_some_and(|locked_until| locked_until <= now)
        {
            return Self {
                number: self.number + 1,
                ..Self::default()
            };
        }
        self
    }

    pub fn add_vote(&mut self, question_id: i32, coin_amount: i32, now: DateTime<Utc>) {
        self.question_ids.push(question_id);
        self.earned_coins += coin_amount;
        if self.question_ids.len() == ROUND_SIZE {
            self.locked_until = Some(now + COOLDOWN);
        }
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
