//! SQL for polls. The SQL function `store_votes` stores the votes.

use sqlx::PgPool;
use uuid::Uuid;

use super::{
    RECENT_VOTE_WINDOW,
    draw::{Candidate, OPTION_COUNT},
    round::{ROUND_SIZE, Round},
};
use crate::{auth::VerifiedStudent, state::AppState, students::Gender};

// These limits bound the lookups of a draw, however many friends and votes there are.
const MAX_CANDIDATE_COUNT: usize = ROUND_SIZE * OPTION_COUNT;
const MAX_COUNTED_VOTES: i64 = 15;

pub struct Voter {
    pub id: Uuid,
    pub gender: Gender,
    pub question_seed: i64,
    pub round: Round,
    pub poll: OpenPoll,
    /// The options of `poll` as they were issued.
    pub option_ids: Vec<Uuid>,
}

pub struct OpenPoll {
    pub id: Uuid,
    /// The poll of the voter's latest vote.
    pub last_voted_id: Option<Uuid>,
    pub question_id: i32,
    /// Those who are still friends. With fewer than `OPTION_COUNT`, the poll must be drawn again.
    pub options: Vec<PollOption>,
}

#[derive(Debug, sqlx::Type)]
#[sqlx(type_name = "poll_option")]
pub struct PollOption {
    pub id: Uuid,
    pub nickname: String,
    pub avatar_id: Option<Uuid>,
}

/// Creates the student's row of `voters`, with no options yet, unless it exists.
pub async fn insert_voter(pool: &PgPool, user_id: Uuid) -> sqlx::Result<()> {
    let question_seed: i64 = rand::random();
    sqlx::query!(
        "insert into voters (user_id, question_seed, question_id)
         values ($1, $2, (select id from poll_questions where active order by random() limit 1))
         on conflict do nothing",
        user_id,
        question_seed,
    )
    .execute(pool)
    .await?;
    Ok(())
}

/// After a cooldown, the voter is in the next round, whose polls are yet to be drawn.
pub async fn find_voter(
    state: &AppState,
    student: &VerifiedStudent,
) -> sqlx::Result<Option<Voter>> {
    let mut voter = sqlx::query!(
        r#"select gender as "gender!: Gender", question_seed, poll_id, last_voted_poll_id, question_id,
               option_ids, round_number, round_question_ids, round_earned_coins, round_locked_until,
               array(select friend from list_poll_options($1, $2, option_ids) as friend)
                   as "options!: Vec<PollOption>"
           from voters
           join users on users.id = user_id
           where user_id = $1"#,
        student.id,
        student.school_id,
    )
    .map(|row| Voter {
        id: student.id,
        gender: row.gender,
        question_seed: row.question_seed,
        round: Round {
            number: row.round_number,
            question_ids: row.round_question_ids,
            earned_coins: row.round_earned_coins,
            locked_until: row.round_locked_until,
        },
        poll: OpenPoll {
            id: row.poll_id,
            last_voted_id: row.last_voted_poll_id,
            question_id: row.question_id,
            options: row.options,
        },
        option_ids: row.option_ids,
    })
    .fetch_optional(&state.pool)
    .await?;

    if let Some(voter) = &mut voter
        && let Some(next_round) = voter.round.start_next_round(state.clock.now())
    {
        voter.round = next_round;
        voter.option_ids.clear();
        voter.poll.options.clear();
    }
    Ok(voter)
}

/// A random sample of the student's friends, by nickname.
pub async fn list_candidates(
    state: &AppState,
    student: &VerifiedStudent,
) -> sqlx::Result<Vec<Candidate>> {
    let now = state.clock.now();
    sqlx::query_as!(
        Candidate,
        r#"select id as "id!", nickname as "nickname!", avatar_id, gender as "gender!: Gender", (
               select count(*)::integer from (
                   select from votes
                   where target_id = friend.id and visible_at > $3 and visible_at <= $4
                   limit $5
               ) as recent_votes
           ) as "recent_vote_count!"
           from (
               select id, nickname, avatar_id, gender from students
               join friendships on friend_id = id
               where user_id = $1 and school_id = $2
               order by random()
               limit $6
           ) as friend
           order by nickname"#,
        student.id,
        student.school_id,
        now - RECENT_VOTE_WINDOW,
        now,
        MAX_COUNTED_VOTES,
        MAX_CANDIDATE_COUNT as i64,
    )
    .fetch_all(&state.pool)
    .await
}

/// Stores `voter.round` with new polls and opens the first, unless another request has replaced
/// `voter.poll`. `option_ids` has `OPTION_COUNT` IDs per poll.
pub async fn replace_polls(
    pool: &PgPool,
    voter: &Voter,
    question_ids: &[i32],
    option_ids: &[Uuid],
) -> sqlx::Result<()> {
    sqlx::query!(
        "update voters set poll_id = gen_random_uuid(),
             question_id = ($3::integer[])[1], upcoming_question_ids = $3[2:],
             option_ids = ($4::uuid[])[:$5], upcoming_option_ids = $4[$5 + 1:],
             round_number = $6, round_question_ids = $7,
             round_earned_coins = $8, round_locked_until = $9
         where user_id = $1 and poll_id = $2",
        voter.id,
        voter.poll.id,
        question_ids,
        option_ids,
        OPTION_COUNT as i32,
        voter.round.number,
        &voter.round.question_ids,
        voter.round.earned_coins,
        voter.round.locked_until,
    )
    .execute(pool)
    .await?;
    Ok(())
}
