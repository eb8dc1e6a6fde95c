//! The poll questions, and the order in which a voter gets them.

use std::{
    hash::{DefaultHasher, Hash, Hasher},
    sync::Arc,
};

use sqlx::PgConnection;
use tokio::sync::RwLock;

use super::schemas::PollQuestion;

/// The rows of `poll_questions`, which only a migration changes.
#[derive(Default)]
pub struct QuestionCache(RwLock<Arc<[PollQuestion]>>);

impl QuestionCache {
    /// Reads the table if `required_id` is not cached: at the first call, and when the process of a
    /// newer release has issued a question that its migration added.
    pub(super) async fn load_questions(
        &self,
        connection: &mut PgConnection,
        required_id: i32,
    ) -> sqlx::Result<Arc<[PollQuestion]>> {
        let mut questions = self.0.read().await.clone();
        if find_question(&questions, required_id).is_none() {
            questions = sqlx::query_scalar!(
                r#"select question as "question!: PollQuestion" from poll_questions question"#
            )
            .fetch_all(connection)
            .await?
            .into();
            *self.0.write().await = questions.clone();
        }
        Ok(questions)
    }
}

pub fn find_question(questions: &[PollQuestion], question_id: i32) -> Option<&PollQuestion> {
    questions.iter().find(|question| question.id == question_id)
}

/// The active questions form a cycle in the order of their hashes under `seed`, so none repeats
/// before all others were shown. Returns the first after `current_id` that is not in `answered_ids`.
pub fn find_next_question<'a>(
    questions: &'a [PollQuestion],
    seed: i64,
    current_id: i32,
    answered_ids: &[i32],
) -> Option<&'a PollQuestion> {
    let start_hash = hash_question_id(seed, current_id).wrapping_add(1);
    questions
        .iter()
        .filter(|question| question.active && !answered_ids.contains(&question.id))
        .min_by_key(|question| hash_question_id(seed, question.id).wrapping_sub(start_hash))
}

fn hash_question_id(seed: i64, question_id: i32) -> u64 {
    let mut hasher = DefaultHasher::new();
    (seed, question_id).hash(&mut hasher);
    hasher.finish()
}
