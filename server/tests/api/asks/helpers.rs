//! Set-up and requests for tests of Asks, answers and mutes.

use axum_test::TestResponse;
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::{ResponseExt, StudentOptions, TestApp, TestUser, get_id, list_field};

pub const QUESTION: &str = "What was your first impression of me?";

/// Starts an app in which "Yuna" is friends with "Minseo". A third student shares their grade, so
/// that grade hints are available.
pub async fn start_with_friends(pool: PgPool) -> (TestApp, TestUser, TestUser) {
    let app = TestApp::new(pool).await;
    let owner = app.create_student("Yuna").await;
    let friend = app.create_friend(&owner, "Minseo").await;
    app.create_student("Haneul").await;
    (app, owner, friend)
}

pub async fn create_friend_in_grade(app: &TestApp, student: &TestUser, grade: i16) -> TestUser {
    let options = StudentOptions {
        grade,
        ..StudentOptions::default()
    };
    let nickname = &Uuid::new_v4().to_string()[..8];
    let friend = app.create_student_with(nickname, options).await;
    app.insert_friendship(student, &friend).await;
    friend
}

/// A valid body for an Ask to all friends.
pub fn build_ask_request(text: &str) -> Value {
    json!({ "clientId": Uuid::new_v4(), "text": text, "color": "teal", "audience": "all" })
}

pub async fn submit_ask(owner: &TestUser, text: &str) -> TestResponse {
    owner.post("/asks").json(&build_ask_request(text)).await
}

pub async fn submit_ask_to(owner: &TestUser, audience_ids: &[Uuid]) -> TestResponse {
    let mut request = build_ask_request(QUESTION);
    request["audience"] = json!("selected");
    request["audienceIds"] = json!(audience_ids);
    owner.post("/asks").json(&request).await
}

/// Creates an Ask for all friends.
pub async fn create_ask(owner: &TestUser) -> Value {
    submit_ask(owner, QUESTION).await.expect_json()
}

pub async fn submit_answer(author: &TestUser, ask: &Value, text: &str) -> TestResponse {
    let request = json!({ "clientId": Uuid::new_v4(), "text": text });
    author.post(&get_answers_path(ask)).json(&request).await
}

pub async fn send_answer(author: &TestUser, ask: &Value, text: &str) {
    submit_answer(author, ask, text)
        .await
        .assert_status_success();
}

/// Sends an answer, delivers it, and returns it as `owner` sees it: null if it is withheld.
pub async fn deliver_answer(
    app: &TestApp,
    owner: &TestUser,
    author: &TestUser,
    ask: &Value,
) -> Value {
    send_answer(author, ask, "Quiet, then funny").await;
    app.deliver_anonymous_items();
    owner.get_json(&get_answers_path(ask)).await["items"][0].clone()
}

/// Returns a new Ask for all friends and its delivered answer.
pub async fn create_answered_ask(
    app: &TestApp,
    owner: &TestUser,
    author: &TestUser,
) -> (Value, Value) {
    let ask = create_ask(owner).await;
    let answer = deliver_answer(app, owner, author, &ask).await;
    (ask, answer)
}

pub async fn list_answer_texts(owner: &TestUser, ask: &Value) -> Value {
    list_field(owner, &get_answers_path(ask), "text").await
}

pub async fn list_feed_ids(student: &TestUser) -> Value {
    list_field(student, "/asks/feed", "id").await
}

pub async fn buy_hint(owner: &TestUser, answer: &Value) -> TestResponse {
    owner
        .post(&format!("{}/hint", get_answer_path(answer)))
        .await
}

pub async fn submit_mute(owner: &TestUser, answer: &Value) -> TestResponse {
    owner
        .post(&format!("{}/mute", get_answer_path(answer)))
        .await
}

pub async fn mute_sender(owner: &TestUser, answer: &Value) {
    submit_mute(owner, answer).await.assert_status_success();
}

pub async fn submit_muted_word(student: &TestUser, word: &str) -> TestResponse {
    student
        .post("/mutes/words")
        .json(&json!({ "word": word }))
        .await
}

pub async fn mark_answers_read(
    owner: &TestUser,
    ask: &Value,
    last_visible_at: &Value,
) -> TestResponse {
    let path = format!("{}/read", get_answers_path(ask));
    owner
        .post(&path)
        .json(&json!({ "lastVisibleAt": last_visible_at }))
        .await
}

pub fn get_ask_path(ask: &Value) -> String {
    format!("/asks/{}", get_id(ask))
}

pub fn get_answers_path(ask: &Value) -> String {
    format!("{}/answers", get_ask_path(ask))
}

pub fn get_answer_path(answer: &Value) -> String {
    format!("/answers/{}", get_id(answer))
}
