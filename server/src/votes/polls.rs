//! Issuing polls, and the state of the Vote screen that follows from them.

use uuid::Uuid;

use super::{
    draw::{Candidate, OPTION_COUNT, draw_options},
    queries::{self, OpenPoll, Voter},
    questions::order_questions,
    round::{ROUND_SIZE, Round, get_coins_per_vote},
    schemas::{FriendShortage, Poll, VotingState},
};
use crate::{auth::VerifiedStudent, error::ApiResult, state::AppState, students::PublicProfile};

pub enum Redraw {
    /// The poll lacks options.
    Refill,
    Shuffle,
    Skip,
}

/// Replaces the open poll and the later ones of the round, unless there are too few `candidates`.
pub async fn issue_polls(
    state: &AppState,
    voter: &Voter,
    candidates: &[Candidate],
    redraw: Redraw,
) -> sqlx::Result<()> {
    if candidates.len() < OPTION_COUNT {
        return Ok(());
    }
    let open_id = voter.poll.question_id;
    let answered_ids = &voter.round.question_ids;
    let questions = state
        .question_cache
        .load_questions(&state.pool, open_id)
        .await?;
    let mut question_ids = order_questions(&questions, voter.question_seed, open_id, answered_ids);
    let mut replaced_ids: &[Uuid] = &[];
    match redraw {
        Redraw::Refill => {}
        Redraw::Shuffle => replaced_ids = &voter.option_ids,
        Redraw::Skip => question_ids.retain(|id| *id != open_id),
    }
    // The extra question opens the next round.
    question_ids.truncate(ROUND_SIZE + 1);

    let mut option_ids = draw_round(candidates, replaced_ids, voter);
    // Options without a question would repeat the last one.
    option_ids.truncate(question_ids.len() * OPTION_COUNT);
    queries::replace_polls(&state.pool, voter, &question_ids, &option_ids).await
}

/// The options of each remaining poll of the round. The first avoids `replaced_ids`.
fn draw_round(candidates: &[Candidate], replaced_ids: &[Uuid], voter: &Voter) -> Vec<Uuid> {
    let rng = &mut rand::rng();
    let mut options = draw_options(candidates, replaced_ids, voter.gender, rng);
    for _ in voter.round.question_ids.len() + 1..ROUND_SIZE {
        options.extend(draw_options(candidates, &[], voter.gender, rng));
    }
    options.iter().map(|option| option.id).collect()
}

/// Loads the student's state. It first creates a missing row of `voters` and redraws a poll that
/// lacks options, and reads again after either write, which a concurrent request may have won.
pub async fn load_voting_state(
    state: &AppState,
    student: &VerifiedStudent,
) -> ApiResult<VotingState> {
    loop {
        let Some(voter) = queries::find_voter(state, student).await? else {
            queries::insert_voter(&state.pool, student.id).await?;
            continue;
        };
        if let Some(voting_state) =
            build_voting_state(state, student, &voter.round, &voter.poll).await?
        {
            return Ok(voting_state);
        }
        let candidates = queries::list_candidates(state, student).await?;
        if candidates.len() < OPTION_COUNT {
            return Ok(build_friend_shortage(state, candidates));
        }
        issue_polls(state, &voter, &candidates, Redraw::Refill).await?;
    }
}

/// Returns `None` if the round is open and `poll` lacks options.
pub async fn build_voting_state(
    state: &AppState,
    student: &VerifiedStudent,
    round: &Round,
    poll: &OpenPoll,
) -> ApiResult<Option<VotingState>> {
    if let Some(cooldown) = round.get_cooldown(state.clock.now()) {
        return Ok(Some(VotingState::Cooldown(cooldown)));
    }
    if poll.options.len() < OPTION_COUNT {
        return Ok(None);
    }
    let question = state
        .question_cache
        .load_question(&state.pool, poll.question_id)
        .await?;
    let options = poll.options.iter().map(|option| {
        PublicProfile::new(state, option.id, option.nickname.clone(), option.avatar_id)
    });
    Ok(Some(VotingState::Poll(Poll {
        id: poll.id,
        question,
        options: options.collect(),
        round_vote_count: round.question_ids.len(),
        round_size: ROUND_SIZE,
        coins_per_vote: get_coins_per_vote(student.is_prime),
        has_voted_before: poll.last_voted_id.is_some(),
    })))
}

fn build_friend_shortage(state: &AppState, friends: Vec<Candidate>) -> VotingState {
    VotingState::NeedsFriends(FriendShortage {
        friends: friends
            .into_iter()
            .map(|friend| PublicProfile::new(state, friend.id, friend.nickname, friend.avatar_id))
            .collect(),
        required_friend_count: OPTION_COUNT,
    })
}
