//! HTTP handlers for polls and voting.

use axum::extract::State;
use chrono::TimeDelta;
use uuid::Uuid;

use super::{
    polls::{build_voting_state, draw_next_poll, draw_shuffled_poll, load_voting_state},
    queries::{self, IssuedPoll, Voter},
    record::{NewVote, record_vote},
    round::get_coins_per_vote,
    schemas::{CastVoteRequest, CastVoteResponse, ReplacePollRequest, VotingState},
};
use crate::{
    anonymity::compute_visible_at,
    auth::{ActiveStudent, VerifiedStudent},
    error::{ApiResult, ErrorCode},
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
    let mut connection = state.pool.acquire().await?;
    Ok(Json(
        load_voting_state(&state, &mut connection, &student).await?,
    ))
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
    replace_poll(&state, &student, request.poll_id, draw_shuffled_poll).await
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
    replace_poll(&state, &student, request.poll_id, draw_next_poll).await
}

async fn replace_poll(
    state: &AppState,
    student: &VerifiedStudent,
    poll_id: Uuid,
    draw_poll: fn(&AppState, &Voter) -> IssuedPoll,
) -> ApiResult<Json<VotingState>> {
    SHUFFLES_AND_SKIPS.count_request(state, student.id).await?;
    let mut connection = state.pool.acquire().await?;
    if let Some(voter) =
        queries::find_voter(state, &mut connection, student, state.clock.now()).await?
        && voter.poll_id == poll_id
    {
        queries::replace_open_poll(&mut connection, &voter, &draw_poll(state, &voter)).await?;
    }
    Ok(Json(
        load_voting_state(state, &mut connection, student).await?,
    ))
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
    let mut connection = state.pool.acquire().await?;
    let now = state.clock.now();
    let voter = queries::find_voter(&state, &mut connection, &student, now).await?;
    let mut voter = validate_vote(voter, &request)?;

    let coin_amount = get_coins_per_vote(student.is_prime);
    voter.round.add_vote(voter.question.id, coin_amount, now);
    voter.last_voted_poll_id = Some(voter.poll_id);
    let next_poll = draw_next_poll(&state, &voter);
    let vote = NewVote {
        voter: &voter,
        target_id: request.target_id,
        coin_amount,
        next_poll: &next_poll,
        cast_at: now,
        visible_at: compute_visible_at(&state),
    };

    let Some(coins) = record_vote(&mut connection, vote).await? else {
        // If no concurrent request closed the poll, the friendship is what was missing.
        validate_vote(
            queries::find_voter(&state, &mut connection, &student, now).await?,
            &request,
        )?;
        return Err(ErrorCode::NotFriends.with_field("targetId"));
    };
    let next = build_voting_state(&student, &voter, next_poll, now);
    Ok(Json(CastVoteResponse { coins, next }))
}

/// Returns the voter if `request` names an option of that voter's open poll.
fn validate_vote(voter: Option<Voter>, request: &CastVoteRequest) -> ApiResult<Voter> {
    let voter = voter.ok_or(ErrorCode::PollExpired)?;
    if voter.last_voted_poll_id == Some(request.poll_id) {
        return Err(ErrorCode::DuplicateVote.into());
    }
    if voter.round.locked_until.is_some() {
        return Err(ErrorCode::RoundLocked.into());
    }
    if voter.poll_id != request.poll_id || !voter.option_ids.contains(&request.target_id) {
        return Err(ErrorCode::PollExpired.into());
    }
    Ok(voter)
}
