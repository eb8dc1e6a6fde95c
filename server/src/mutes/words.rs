//! Muted words. The SQL function `find_visible_answers` applies them on every read.

use axum::{extract::State, http::StatusCode};
use serde::{Deserialize, Serialize};
use sqlx::PgExecutor;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    auth::VerifiedStudent,
    database::{lock_user, violates_constraint},
    error::{ApiError, ApiResult, ErrorCode},
    extract::{Json, Path},
    state::AppState,
    text::MUTED_WORD,
};

const MAX_MUTED_WORDS: usize = 100;

#[derive(Serialize, ToSchema)]
pub struct MutedWord {
    id: Uuid,
    word: String,
}

#[derive(Serialize, ToSchema)]
pub struct MutedWordList {
    items: Vec<MutedWord>,
}

#[derive(Deserialize, ToSchema)]
pub struct AddMutedWordRequest {
    word: String,
}

/// Lists the caller's muted words in alphabetical order.
#[utoipa::path(get, path = "/mutes/words", responses((status = 200, body = MutedWordList)))]
pub async fn list_muted_words(
    State(state): State<AppState>,
    student: VerifiedStudent,
) -> ApiResult<Json<MutedWordList>> {
    Ok(Json(load_word_list(&state.pool, student.id).await?))
}

/// Hides the caller's past and future answers that contain a word or phrase, and returns the list.
///
/// The list holds at most 100 words. Adding a word that it already has changes nothing.
#[utoipa::path(
    post,
    path = "/mutes/words",
    request_body = AddMutedWordRequest,
    responses((status = 200, body = MutedWordList))
)]
pub async fn add_muted_word(
    State(state): State<AppState>,
    student: VerifiedStudent,
    Json(request): Json<AddMutedWordRequest>,
) -> ApiResult<Json<MutedWordList>> {
    let word = MUTED_WORD.validate_format(&request.word)?;

    let mut transaction = lock_user(&state.pool, student.id).await?;
    sqlx::query!(
        "insert into muted_words (user_id, word) values ($1, $2) on conflict do nothing",
        student.id,
        word,
    )
    .execute(&mut *transaction)
    .await
    .map_err(map_blank_word_error)?;
    let word_list = load_word_list(&mut *transaction, student.id).await?;
    if word_list.items.len() > MAX_MUTED_WORDS {
        return Err(ErrorCode::TooManyMutedWords.with_field("word"));
    }
    transaction.commit().await?;
    Ok(Json(word_list))
}

/// Deletes a muted word of the caller. The answers that it hid return.
#[utoipa::path(
    delete,
    path = "/mutes/words/{id}",
    params(("id" = Uuid, Path)),
    responses((status = 204))
)]
pub async fn delete_muted_word(
    State(state): State<AppState>,
    student: VerifiedStudent,
    Path(word_id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    sqlx::query!(
        "delete from muted_words where id = $1 and user_id = $2",
        word_id,
        student.id,
    )
    .execute(&state.pool)
    .await?;
    Ok(StatusCode::NO_CONTENT)
}

async fn load_word_list(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
) -> sqlx::Result<MutedWordList> {
    let items = sqlx::query_as!(
        MutedWord,
        "select id, word from muted_words where user_id = $1 order by word_key",
        user_id,
    )
    .fetch_all(executor)
    .await?;
    Ok(MutedWordList { items })
}

fn map_blank_word_error(error: sqlx::Error) -> ApiError {
    if violates_constraint(&error, "muted_words_not_blank") {
        return ErrorCode::InvalidCharacters.with_field("word");
    }
    error.into()
}
