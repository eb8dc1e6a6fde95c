//! Issuing a poll, and the state of the Vote screen that follows from it.

use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::{
    draw::{OPTION_COUNT, draw_options},
    queries::{self, IssuedPoll, Voter},
    round::{ROUND_SIZE, get_coins_per_vote},
    schemas::{FriendShortage, Poll, PollQuestion, VotingState},
};
use crate::{auth::VerifiedStudent, error::ApiResult, state::AppState, students::PublicProfile};

/// Draws options for the question that follows the open one.
pub fn draw_next_poll(state: &AppState, voter: &Voter) -> IssuedPoll {
    draw_poll(state, voter, &voter.next_question, &[])
}

/// Draws other options for the open question.
pub fn draw_shuffled_poll(state: &AppState, voter: &Voter) -> IssuedPoll {
    draw_poll(state, voter, &voter.question, &voter.option_ids)
}

fn draw_poll(
    state: &AppState,
    voter: &Voter,
    question: &PollQuestion,
    replaced_ids: &[Uuid],
) -> IssuedPoll {
    let options = draw_options(
        &voter.candidates,
        replaced_ids,
        voter.gender,
        &mut rand::rng(),
    )
    .into_iter()
    .map(|friend| PublicProfile::new(state, friend.id, friend.nickname.clone(), friend.avatar_id))
    .collect();
    IssuedPoll {
        id: Uuid::new_v4(),
        question: question.clone(),
        options,
    }
}

/// Loads the student's state. It first creates a missing row of `voters` and redraws a poll that
/// lacks options, and reads again after either write, which a concurrent request may have won.
pub async fn load_voting_state(
    state: &AppState,
    connection: &mut PgConnection,
    student: &VerifiedStudent,
) -> ApiResult<VotingState> {
    let now = state.clock.now();
    loop {
        let Some(voter) = queries::find_voter(state, connection, student, now).await? else {
            queries::insert_voter(connection, student.id).await?;
            continue;
        };
        let poll = queries::load_open_poll(state, connection, &voter).await?;
        if poll.options.len() >= voter.candidates.len().min(OPTION_COUNT) {
            return Ok(build_voting_state(student, &voter, poll, now));
        }
        let redrawn_poll = draw_poll(state, &voter, &voter.question, &[]);
        queries::replace_open_poll(connection, &voter, &redrawn_poll).await?;
    }
}

pub fn build_voting_state(
    student: &VerifiedStudent,
    voter: &Voter,
    poll: IssuedPoll,
    now: DateTime<Utc>,
) -> VotingState {
    if let Some(cooldown) = voter.round.get_cooldown(now) {
        return VotingState::Cooldown(cooldown);
    }
    if poll.options.len() < OPTION_COUNT {
        return VotingState::NeedsFriends(FriendShortage {
            friends: poll.options,
            required_friend_count: OPTION_COUNT,
        });
    }
    VotingState::Poll(Poll {
        id: poll.id,
        question: poll.question,
        options: poll.options,
        round_vote_count: voter.round.question_ids.len(),
        round_size: ROUND_SIZE,
        coins_per_vote: get_coins_per_vote(student.is_prime),
        has_voted_before: voter.last_voted_poll_id.is_some(),
    })
}
