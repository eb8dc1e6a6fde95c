//! The poll questions, and the order in which a voter gets them.

use std::{collections::BTreeMap, sync::Arc};

use anyhow::Context;
use rand::{Rng, SeedableRng, rngs::Xoshiro256PlusPlus};
use sqlx::PgPool;
use tokio::sync::RwLock;

use super::schemas::PollQuestion;
use crate::error::ApiResult;

type QuestionsById = BTreeMap<i32, PollQuestion>;

/// The rows of `poll_questions`, which only a migration changes.
#[derive(Default)]
pub struct QuestionCache(RwLock<Arc<QuestionsById>>);

impl QuestionCache {
    /// Reads the table if `required_id` is not cached: at the first call, and when the process of a
    /// newer release has issued a question that its migration added.
    pub(super) async fn load_questions(
        &self,
        pool: &PgPool,
        required_id: i32,
    ) -> sqlx::Result<Arc<QuestionsById>> {
        let mut questions = self.0.read().await.clone();
        if !questions.contains_key(&required_id) {
            let rows = sqlx::query_scalar!(
                r#"select question as "question!: PollQuestion" from poll_questions question"#
            )
            .fetch_all(pool)
            .await?;
            questions = Arc::new(rows.into_iter().map(|row| (row.id, row)).collect());
            *self.0.write().await = questions.clone();
        }
        Ok(questions)
    }

    pub async fn load_question(&self, pool: &PgPool, question_id: i32) -> ApiResult<PollQuestion> {
        let questions = self.load_questions(pool, question_id).await?;
        Ok(questions
            .get(&question_id)
            .cloned()
            .with_context(|| format!("poll_questions has no row with id {question_id}"))?)
    }
}

/// The active questions form a cycle in the order of their hashes under `seed`, so none repeats
/// before all others were shown. Returns that cycle from `first_id` on, without `answered_ids`.
pub fn order_questions(
    questions: &QuestionsById,
    seed: i64,
    first_id: i32,
    answered_ids: &[i32],
) -> Vec<i32> {
    let mut question_ids: Vec<i32> = questions
        .values()
        .filter(|question| question.active && !answered_ids.contains(&question.id))
        .map(|question| question.id)
        .collect();
    let first_hash = hash_question_id(seed, first_id);
    question_ids.sort_by_cached_key(|id| hash_question_id(seed, *id).wrapping_sub(first_hash));
    question_ids
}

/// Unlike the standard library's hasher, this algorithm is the same in every release.
fn hash_question_id(seed: i64, question_id: i32) -> u64 {
    Xoshiro256PlusPlus::seed_from_u64(seed as u64 ^ question_id as u64).next_u64()
}
