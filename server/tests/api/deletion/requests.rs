//! The immediate effects of a deletion request.

use serde_json::{Value, json};
use sqlx::PgPool;

use super::helpers::{AnonymousText, request_deletion, run_erasure_jobs};
use crate::{
    asks::helpers::{create_ask, start_with_friends},
    board::helpers::{Authorship, create_comment, create_post, start_board},
    chat::helpers::send_text,
    moderation::helpers::list_verifications,
    reports::helpers::ModeratedSchool,
    support::{MIGRATOR, ResponseExt, TestApp, TestUser},
    uploads::helpers::count_objects,
    verifications::helpers::{create_applicant, submit_id_photo},
};

async fn get_preview(user: &TestUser) -> Value {
    user.get_json("/deletion-requests/preview").await
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn every_kind_of_account_can_request_deletion(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let suspended_student = app.create_student("Taeho").await;
    app.insert_suspension(&suspended_student).await;

    for user in [
        app.create_account().await,
        app.create_student("Yuna").await,
        app.create_moderator(app.school_id).await,
        suspended_student,
    ] {
        request_deletion(&user, AnonymousText::Keep).await;
    }

    assert_eq!(app.count_rows("users where status = 'deleting'").await, 4);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn request_revokes_every_session_and_socket(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let student = app.create_student("Yuna").await;
    let mut socket = app.connect_second_device(&student).await;

    request_deletion(&student, AnonymousText::Keep).await;

    socket.expect_close(4401).await;
    student
        .get("/me")
        .await
        .assert_error(401, "unauthenticated");
    assert_eq!(app.count_rows("sessions").await, 0);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn request_hides_the_profile_and_named_content_at_once(pool: PgPool) {
    let (app, viewer, student) = start_with_friends(pool).await;
    create_ask(&student).await;
    create_post(&app, &student, Authorship::Named).await;
    send_text(&app, &student, &viewer, "See you at five").await;

    request_deletion(&student, AnonymousText::Keep).await;

    for path in [
        "/friends",
        "/students?q=Minseo",
        "/asks/feed",
        "/posts",
        "/threads",
    ] {
        assert_eq!(viewer.get_json(path).await["items"], json!([]), "{path}");
    }
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn request_withdraws_a_pending_id_photo(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let moderator = app.create_moderator(app.school_id).await;
    let applicant = create_applicant(&app).await;
    submit_id_photo(&applicant, app.school_id)
        .await
        .assert_status_ok();

    request_deletion(&applicant, AnonymousText::Keep).await;
    run_erasure_jobs(&app).await;

    assert_eq!(list_verifications(&moderator).await, json!([]));
    assert_eq!(count_objects(&app).await, 0);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn request_without_the_choice_is_refused(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let student = app.create_student("Yuna").await;

    let response = student.post("/deletion-requests").json(&json!({})).await;

    response.assert_error(400, "invalid_request");
    assert_eq!(student.get_json("/me").await["status"], "verified");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn preview_ignores_named_text(pool: PgPool) {
    let (app, author, _) = start_board(pool).await;
    let post = create_post(&app, &author, Authorship::Named).await;
    create_comment(&app, &author, &post, Authorship::Named).await;

    assert_eq!(
        get_preview(&author).await,
        json!({ "hasAnonymousText": false, "erasureDelayDays": 7 })
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn preview_finds_each_kind_of_anonymous_text(pool: PgPool) {
    let mut school = ModeratedSchool::new(pool).await;

    for item_type in ["post", "comment", "answer"] {
        school.author = school.app.create_friend(&school.reporter, item_type).await;
        school.create_target(item_type).await;

        let preview = get_preview(&school.author).await;
        assert_eq!(preview["hasAnonymousText"], true, "{item_type}");
    }
}
