//! Searching a school by nickname.

use serde_json::json;
use sqlx::PgPool;

use super::helpers::{create_pending_request, list_nicknames};
use crate::support::{MIGRATOR, ResponseExt, TestApp};

async fn search_among(app: &TestApp, nicknames: &[&str], encoded_query: &str) -> Vec<String> {
    for nickname in nicknames {
        app.create_student(nickname).await;
    }
    let viewer = app.create_student("Viewer").await;
    list_nicknames(&viewer, &format!("/students?q={encoded_query}")).await
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn result_holds_only_the_public_profile_and_the_relationship(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let yuna = app.create_student("Yuna").await;
    let minseo = app.create_student("Minseo").await;
    let mutual_friend = app.create_friend(&yuna, "Haneul").await;
    app.insert_friendship(&minseo, &mutual_friend).await;
    app.create_friend(&minseo, "Rina").await;

    let page = yuna.get_json("/students?q=minseo").await;

    let expected = json!([{
        "id": minseo.id,
        "nickname": "Minseo",
        "avatarUrl": null,
        "relationship": "none",
        "mutualFriendCount": 1,
    }]);
    assert_eq!(page["items"], expected);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn result_shows_the_direction_of_a_request(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (yuna, minseo) = create_pending_request(&app).await;

    let requester_page = yuna.get_json("/students?q=minseo").await;
    let addressee_page = minseo.get_json("/students?q=yuna").await;

    assert_eq!(requester_page["items"][0]["relationship"], "request_sent");
    assert_eq!(
        addressee_page["items"][0]["relationship"],
        "request_received"
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn search_ignores_case_and_character_width(pool: PgPool) {
    let app = TestApp::new(pool).await;
    assert_eq!(
        search_among(&app, &["Minseo", "Rina"], "ＭＩＮ").await,
        ["Minseo"]
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn search_matches_an_incomplete_hangul_syllable(pool: PgPool) {
    let app = TestApp::new(pool).await;
    assert_eq!(
        search_among(&app, &["지우", "지민"], "지ㅇ").await,
        ["지우"]
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn like_wildcard_matches_only_itself(pool: PgPool) {
    let app = TestApp::new(pool).await;
    assert_eq!(
        search_among(&app, &["jun_07", "junseo"], "n_").await,
        ["jun_07"]
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn prefix_matches_come_first_across_pages(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let expected: Vec<String> = ["min", "amin"]
        .iter()
        .flat_map(|prefix| (10..25).map(move |number| format!("{prefix}{number}")))
        .collect();
    let nicknames: Vec<&str> = expected.iter().rev().map(String::as_str).collect();

    assert_eq!(search_among(&app, &nicknames, "min").await, expected);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn blank_query_finds_nobody(pool: PgPool) {
    let app = TestApp::new(pool).await;
    assert!(search_among(&app, &["Min seo"], "%20").await.is_empty());
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn search_finds_only_other_verified_students_of_the_school(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let minseo = app.create_student("Minseo").await;
    app.create_student_of_another_school("Minjae").await;
    app.set_status(&app.create_student("Minho").await, "deleting")
        .await;
    app.set_status(&app.create_student("Minji").await, "pending")
        .await;

    assert!(list_nicknames(&minseo, "/students?q=min").await.is_empty());
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn nul_character_in_the_query_is_refused(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let yuna = app.create_student("Yuna").await;

    yuna.get("/students?q=a%00b")
        .await
        .assert_error(422, "invalid_characters");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn cursor_that_decodes_to_a_nul_character_is_refused(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let yuna = app.create_student("Yuna").await;

    yuna.get("/students?q=a&cursor=AA")
        .await
        .assert_error(400, "invalid_request");
}
