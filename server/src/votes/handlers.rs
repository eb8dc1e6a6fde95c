//! HTTP handlers for polls and voting.

use axum::extract::State;
use chrono::TimeDelta;
use uuid::Uuid;

use super::{
    polls::{Redraw, build_voting_state, issue_polls, load_voting_state},
    queries::{self, Voter},
    round::get_coins_per_vote,
    schemas::{CastVoteRequest, CastVoteResponse, ReplacePollRequest, VotingState},
    writer::NewVote,
};
use crate::{
    auth::{ActiveStudent, VerifiedStudent},
    error::{ApiError, ApiResult, ErrorCode},
    extract::Json,
    rate_limit::RateLimit,
    state::AppState,
};

/// Also limits the samples from which a voter could estimate the weights of the draw. Votes need no
/// rate limit, since the round is one.
const SHUFFLES_AND_SKIPS: RateLimit = RateLimit {
    name: "shuffles_and_skips",
    max_request_count: 150,
    window: TimeDelta::hours(1),
};

/// Returns the open poll, the cooldown, or the friends of a student who has too few for a poll.
///
/// The poll stays the same until a vote, a shuffle or a skip, or until an option is no friend.
#[utoipa::path(get, path = "/votes/next", responses((status = 200, body = VotingState)))]
pub async fn get_next_poll(
    State(state): State<AppState>,
    student: VerifiedStudent,
) -> ApiResult<Json<VotingState>> {
    Ok(Json(load_voting_state(&state, &student).await?))
}

/// Redraws the options of the open poll. With any other `pollId`, it changes nothing.
#[utoipa::path(
    post,
    path = "/votes/shuffle",
    request_body = ReplacePollRequest,
    responses((status = 200, body = VotingState))
)]
pub async fn shuffle_poll(
    State(state): State<AppState>,
    ActiveStudent(student): ActiveStudent,
    Json(request): Json<ReplacePollRequest>,
) -> ApiResult<Json<VotingState>> {
    replace_poll(&state, &student, request.poll_id, Redraw::Shuffle).await
}

/// Moves from the open poll to the next question. With any other `pollId`, it changes nothing.
///
/// A skip earns nothing and does not count toward the round.
#[utoipa::path(
    post,
    path = "/votes/skip",
    request_body = ReplacePollRequest,
    responses((status = 200, body = VotingState))
)]
pub async fn skip_poll(
    State(state): State<AppState>,
    ActiveStudent(student): ActiveStudent,
    Json(request): Json<ReplacePollRequest>,
) -> ApiResult<Json<VotingState>> {
    replace_poll(&state, &student, request.poll_id, Redraw::Skip).await
}

async fn replace_poll(
    state: &AppState,
    student: &VerifiedStudent,
    poll_id: Uuid,
    redraw: Redraw,
) -> ApiResult<Json<VotingState>> {
    SHUFFLES_AND_SKIPS.count_request(state, student.id).await?;
    if let Some(voter) = queries::find_voter(state, student).await?
        && voter.poll.id == poll_id
    {
        let candidates = queries::list_candidates(state, student).await?;
        issue_polls(state, &voter, &candidates, redraw).await?;
    }
    Ok(Json(load_voting_state(state, student).await?))
}

/// Votes for an option of the open poll, credits the coins and returns what comes next.
///
/// A retry of a vote that was recorded changes nothing and is refused with `duplicate_vote`.
#[utoipa::path(
    post,
    path = "/votes",
    request_body = CastVoteRequest,
    responses((status = 200, body = CastVoteResponse))
)]
pub async fn cast_vote(
    State(state): State<AppState>,
    ActiveStudent(student): ActiveStudent,
    Json(request): Json<CastVoteRequest>,
) -> ApiResult<Json<CastVoteResponse>> {
    let vote = NewVote {
        voter_id: student.id,
        poll_id: request.poll_id,
        target_id: request.target_id,
        coin_amount: get_coins_per_vote(student.is_prime),
    };
    let Some(stored) = state.vote_queue.submit_request(vote).await?? else {
        let voter = queries::find_voter(&state, &student).await?;
        return Err(explain_refusal(
            &voter.ok_or(ErrorCode::PollExpired)?,
            &request,
        ));
    };

    let next = match build_voting_state(&state, &student, &stored.round, &stored.next_poll).await? {
        Some(next) => next,
        None => load_voting_state(&state, &student).await?,
    };
    Ok(Json(CastVoteResponse {
        coins: stored.coins,
        next,
    }))
}

/// Why the writer did not store the vote of `request`.
fn explain_refusal(voter: &Voter, request: &CastVoteRequest) -> ApiError {
    if voter.poll.last_voted_id == Some(request.poll_id) {
        ErrorCode::DuplicateVote.into()
    } else if voter.round.locked_until.is_some() {
        ErrorCode::RoundLocked.into()
    } else if voter.poll.id != request.poll_id || !voter.option_ids.contains(&request.target_id) {
        ErrorCode::PollExpired.into()
    } else {
        ErrorCode::NotFriends.with_field("targetId")
    }
}
