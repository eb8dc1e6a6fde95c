//! Hiding answers by muted words.

use serde_json::json;
use sqlx::PgPool;

use super::helpers::*;
use crate::{
    notifications::helpers::assert_notified,
    support::{MIGRATOR, ResponseExt, get_id, list_field},
};

/// Whether muting `word` hides an already delivered answer with `answer_text`.
async fn is_answer_hidden(pool: PgPool, word: &str, answer_text: &str) -> bool {
    let (app, owner, author) = start_with_friends(pool).await;
    let ask = create_ask(&owner).await;
    send_answer(&author, &ask, answer_text).await;
    app.deliver_anonymous_items();
    submit_muted_word(&owner, word).await.assert_status_ok();
    list_answer_texts(&owner, &ask).await == json!([])
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn phrase_matches_in_any_case_width_and_spacing(pool: PgPool) {
    assert!(is_answer_hidden(pool, "Report card", "Your REPORT\n ｃａｒｄ!").await);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn latin_word_does_not_match_inside_another_word(pool: PgPool) {
    assert!(!is_answer_hidden(pool, "art", "So smart").await);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn hangul_word_matches_before_a_particle(pool: PgPool) {
    assert!(is_answer_hidden(pool, "성적", "성적이 부러워").await);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn emoji_matches_without_its_presentation_selector(pool: PgPool) {
    assert!(is_answer_hidden(pool, "\u{2764}\u{FE0F}", "You\u{2764}").await);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn wildcard_is_plain_text(pool: PgPool) {
    assert!(!is_answer_hidden(pool, "%", "Kind").await);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn matching_answer_is_neither_counted_nor_notified(pool: PgPool) {
    let (app, owner, author) = start_with_friends(pool).await;
    submit_muted_word(&owner, "quiet").await.assert_status_ok();

    create_answered_ask(&app, &owner, &author).await;

    assert_eq!(
        list_field(&owner, "/me/asks", "answerCount").await,
        json!([0])
    );
    assert_notified(&app, &owner, None).await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn notification_does_not_reveal_that_a_word_was_muted_at_the_time_of_writing(pool: PgPool) {
    let (app, owner, author) = start_with_friends(pool).await;
    let ask = create_ask(&owner).await;
    let words = submit_muted_word(&owner, "quiet").await.expect_json();
    send_answer(&author, &ask, "Quiet, then funny").await;

    let word_path = format!("/mutes/words/{}", get_id(&words["items"][0]));
    owner.delete(&word_path).await.assert_status_success();
    app.deliver_anonymous_items();

    assert_notified(&app, &owner, Some("answer")).await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn word_of_another_student_hides_nothing(pool: PgPool) {
    let (app, owner, author) = start_with_friends(pool).await;
    submit_muted_word(&author, "quiet").await.assert_status_ok();

    create_answered_ask(&app, &owner, &author).await;

    assert_eq!(
        list_field(&owner, "/me/asks", "answerCount").await,
        json!([1])
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn deleting_a_word_restores_its_answers(pool: PgPool) {
    let (app, owner, author) = start_with_friends(pool).await;
    let word_list = submit_muted_word(&owner, "quiet").await.expect_json();
    let (ask, _) = create_answered_ask(&app, &owner, &author).await;

    let path = format!("/mutes/words/{}", get_id(&word_list["items"][0]));
    owner.delete(&path).await.assert_status_success();

    assert_eq!(
        list_answer_texts(&owner, &ask).await,
        json!(["Quiet, then funny"])
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn equivalent_word_is_stored_once(pool: PgPool) {
    let (_app, owner, _) = start_with_friends(pool).await;

    submit_muted_word(&owner, "Height").await.assert_status_ok();
    submit_muted_word(&owner, " HEIGHT ")
        .await
        .assert_status_ok();

    assert_eq!(
        list_field(&owner, "/mutes/words", "word").await,
        json!(["Height"])
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn word_that_normalizes_to_nothing_is_refused(pool: PgPool) {
    let (_app, owner, _) = start_with_friends(pool).await;

    submit_muted_word(&owner, "\u{FE0F}")
        .await
        .assert_error(422, "invalid_characters");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn list_holds_at_most_100_words(pool: PgPool) {
    let (app, owner, _) = start_with_friends(pool).await;
    for index in 0..100 {
        submit_muted_word(&owner, &format!("word{index}"))
            .await
            .assert_status_ok();
    }

    submit_muted_word(&owner, "height")
        .await
        .assert_error(409, "too_many_muted_words");

    assert_eq!(app.count_rows("muted_words").await, 100);
}
