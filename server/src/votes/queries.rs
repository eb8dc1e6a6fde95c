//! SQL for polls and voting.

use anyhow::Context;
use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::{
    RECENT_VOTE_WINDOW,
    draw::{Candidate, OPTION_COUNT},
    questions::{find_next_question, find_question},
    round::Round,
    schemas::PollQuestion,
};
use crate::{
    auth::VerifiedStudent,
    error::ApiResult,
    state::AppState,
    students::{Gender, PublicProfile},
};

// These limits keep the cost of a draw independent of the number of friends and votes. The scan of
// friends starts at a random ID and wraps around; the candidates are a random sample of it.
const MAX_SCANNED_FRIENDS: i64 = 100;
const MAX_COUNTED_VOTES: i64 = 15;

/// Enough for a shuffle to replace every option.
const CANDIDATE_COUNT: i64 = 2 * OPTION_COUNT as i64;

/// A row of `voters`, with all that is needed to draw the poll that follows the open one.
pub struct Voter {
    pub id: Uuid,
    pub gender: Gender,
    pub round: Round,
    pub poll_id: Uuid,
    pub question: PollQuestion,
    pub option_ids: Vec<Uuid>,
    pub last_voted_poll_id: Option<Uuid>,
    pub next_question: PollQuestion,
    pub candidates: Vec<Candidate>,
}

pub struct IssuedPoll {
    pub id: Uuid,
    pub question: PollQuestion,
    /// Fewer than `OPTION_COUNT` if the voter has too few friends.
    pub options: Vec<PublicProfile>,
}

impl IssuedPoll {
    pub fn list_option_ids(&self) -> Vec<Uuid> {
        self.options.iter().map(|option| option.id).collect()
    }
}

/// Creates the student's row of `voters`, with no options yet, unless it exists.
pub async fn insert_voter(connection: &mut PgConnection, user_id: Uuid) -> sqlx::Result<()> {
    let question_seed: i64 = rand::random();
    sqlx::query!(
        "insert into voters (user_id, question_seed, question_id)
         values ($1, $2, (select id from poll_questions where active order by random() limit 1))
         on conflict do nothing",
        user_id,
        question_seed,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn find_voter(
    state: &AppState,
    connection: &mut PgConnection,
    student: &VerifiedStudent,
    now: DateTime<Utc>,
) -> ApiResult<Option<Voter>> {
    let row = sqlx::query!(
        r#"select users.gender as "gender!: Gender", poll_id, question_id, question_seed, option_ids,
               last_voted_poll_id,
               round_number, round_question_ids, round_earned_coins, round_locked_until,
               array(
                   select (friend.id, friend.nickname, friend.avatar_id, friend.gender, (
                       select count(*) from (
                           select from votes
                           where target_id = friend.id and visible_at > $2 and visible_at <= $3
                           limit $5
                       ) as recent_votes
                   ))::poll_candidate
                   from (
                       select friend_id, random() as sort_key from (
                           (select friend_id from friendships
                            where user_id = $1 and friend_id >= $6 order by friend_id limit $7)
                           union all
                           (select friend_id from friendships
                            where user_id = $1 and friend_id < $6 order by friend_id limit $7)
                           limit $7
                       ) as scanned
                       order by sort_key
                   ) as shuffled
                   join students friend on friend.school_id = $8 and friend.id = friend_id
                   order by sort_key
                   limit $4
               ) as "candidates!: Vec<Candidate>"
           from voters
           join users on users.id = voters.user_id
           where voters.user_id = $1"#,
        student.id,
        now - RECENT_VOTE_WINDOW,
        now,
        CANDIDATE_COUNT,
        MAX_COUNTED_VOTES,
        Uuid::new_v4(),
        MAX_SCANNED_FRIENDS,
        student.school_id,
    )
    .fetch_optional(&mut *connection)
    .await?;
    let Some(row) = row else {
        return Ok(None);
    };

    let questions = state
        .question_cache
        .load_questions(connection, row.question_id)
        .await?;
    let question = find_question(&questions, row.question_id)
        .context("voters.question_id is not in poll_questions")?;
    let next_question = find_next_question(
        &questions,
        row.question_seed,
        row.question_id,
        &row.round_question_ids,
    )
    .context("poll_questions has too few active rows for a round")?;

    Ok(Some(Voter {
        id: student.id,
        gender: row.gender,
        round: Round {
            number: row.round_number,
            question_ids: row.round_question_ids,
            earned_coins: row.round_earned_coins,
            locked_until: row.round_locked_until,
        }
        .advance_to(now),
        poll_id: row.poll_id,
        question: question.clone(),
        option_ids: row.option_ids,
        last_voted_poll_id: row.last_voted_poll_id,
        next_question: next_question.clone(),
        candidates: row.candidates,
    }))
}

/// Loads the voter's open poll, without the options that are no longer friends.
pub async fn load_open_poll(
    state: &AppState,
    connection: &mut PgConnection,
    voter: &Voter,
) -> sqlx::Result<IssuedPoll> {
    let options = sqlx::query!(
        r#"select friend_id, nickname as "nickname!", avatar_id
           from friendships
           join students on students.id = friend_id
           where user_id = $1 and friend_id = any ($2)
           order by array_position($2, friend_id)"#,
        voter.id,
        &voter.option_ids,
    )
    .map(|row| PublicProfile::new(state, row.friend_id, row.nickname, row.avatar_id))
    .fetch_all(connection)
    .await?;

    Ok(IssuedPoll {
        id: voter.poll_id,
        question: voter.question.clone(),
        options,
    })
}

/// Makes `poll` the voter's open poll, unless another request has replaced `voter.poll_id`.
pub async fn replace_open_poll(
    connection: &mut PgConnection,
    voter: &Voter,
    poll: &IssuedPoll,
) -> sqlx::Result<()> {
    sqlx::query!(
        "update voters set poll_id = $3, question_id = $4, option_ids = $5
         where user_id = $1 and poll_id = $2",
        voter.id,
        voter.poll_id,
        poll.id,
        poll.question.id,
        &poll.list_option_ids(),
    )
    .execute(connection)
    .await?;
    Ok(())
}
