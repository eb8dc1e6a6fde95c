//! A student who has used every feature through the API.

use serde_json::{Value, json};
use sqlx::PgPool;

use crate::{
    asks::helpers::{
        create_ask, deliver_answer, mute_sender, send_answer, submit_ask, submit_muted_word,
    },
    billing::helpers::{build_claims, start_with_billing, submit_claims},
    blocks::helpers::block_student,
    board::helpers::{
        Authorship, build_comment_request, create_comment, create_post, create_post_with,
        get_like_path, submit_comment,
    },
    chat::helpers::{build_photo_request, open_thread, send_text},
    friends::helpers::{accept_request, send_request},
    interests::helpers::deliver_interest,
    moderation::helpers::{list_verifications, submit_decision, submit_rejection},
    passkeys::helpers::{REGISTER_START_PATH, register_passkey},
    reports::helpers::{ModeratedSchool, Target, create_report},
    support::{ResponseExt, TestApp, TestUser},
    uploads::helpers::upload_photo,
    verifications::helpers::{create_applicant, submit_id_photo, verify_by_location},
    votes::helpers::{cast_vote, create_friends},
};

pub const AUTHOR_NICKNAME: &str = "Zephyrine";
/// Every named text of the author.
pub const NAMED_TEXT: &str = "Signed with my name";
/// Every anonymous text of the author.
pub const ANONYMOUS_TEXT: &str = "Written without a name";

/// `author` has used every feature. `reporter` is the author's friend, and has received and
/// reported the author's items.
pub async fn create_school_with_activity(pool: PgPool) -> ModeratedSchool {
    let (app, friend) = start_with_billing(pool).await;
    let moderator = app.create_moderator(app.school_id).await;
    let author = create_applicant(&app).await;

    complete_onboarding(&app, &author, &moderator).await;
    add_credentials(&app, &author).await;
    add_relationships(&app, &author, &friend).await;
    exchange_votes(&app, &author, &friend).await;
    exchange_answers(&app, &author, &friend).await;
    exchange_board_items(&app, &author, &friend).await;
    exchange_messages(&app, &author, &friend).await;
    exchange_interests(&app, &author, &friend).await;

    let school = ModeratedSchool {
        app,
        moderator,
        author,
        reporter: friend,
    };
    suspend_by_name(&school).await;
    school
}

async fn upload_photo_path(owner: &TestUser) -> String {
    upload_photo(owner).await["path"].as_str().unwrap().into()
}

async fn complete_onboarding(app: &TestApp, author: &TestUser, moderator: &TestUser) {
    submit_id_photo(author, app.school_id)
        .await
        .assert_status_ok();
    let verification = &list_verifications(moderator).await[0];
    let reason = format!("The ID of {AUTHOR_NICKNAME} is blurred");
    submit_rejection(moderator, verification, &reason)
        .await
        .assert_status_success();
    verify_by_location(author, app.school_id)
        .await
        .assert_status_ok();

    let avatar = upload_photo_path(author).await;
    let profile = json!({ "nickname": AUTHOR_NICKNAME, "gender": "f", "avatar": avatar });
    author
        .post("/me/profile")
        .json(&profile)
        .await
        .assert_status_ok();
}

async fn add_credentials(app: &TestApp, author: &TestUser) {
    register_passkey(author).await;
    author.post(REGISTER_START_PATH).await.assert_status_ok();
    let body = json!({ "email": author.email, "language": "en" });
    app.server
        .post("/auth/email/start")
        .json(&body)
        .await
        .assert_status_ok();
}

async fn add_relationships(app: &TestApp, author: &TestUser, friend: &TestUser) {
    send_request(friend, author).await.assert_status_ok();
    accept_request(author, friend).await.assert_status_ok();
    send_request(author, &app.create_student("Haneul").await)
        .await
        .assert_status_ok();
    block_student(author, &app.create_student("Dohyun").await).await;
    block_student(&app.create_student("Seoyeon").await, author).await;
    author.put("/me/invite").await.assert_status_ok();
}

async fn exchange_votes(app: &TestApp, author: &TestUser, friend: &TestUser) {
    create_friends(app, author, 3).await;
    let other_options = create_friends(app, friend, 3).await;
    cast_vote(author, friend).await;
    cast_vote(friend, author).await;
    cast_vote(friend, &other_options[0]).await;
}

async fn exchange_answers(app: &TestApp, author: &TestUser, friend: &TestUser) {
    send_answer(author, &create_ask(friend).await, ANONYMOUS_TEXT).await;

    let reported_answer = receive_answer(app, author, friend).await;
    create_report(author, Target::new("answer", &reported_answer), "spam").await;
    mute_sender(author, &receive_answer(app, author, friend).await).await;
    submit_muted_word(author, "homework")
        .await
        .assert_status_success();
}

async fn receive_answer(app: &TestApp, owner: &TestUser, sender: &TestUser) -> Value {
    let ask = submit_ask(owner, NAMED_TEXT).await.expect_json();
    deliver_answer(app, owner, sender, &ask).await
}

async fn exchange_board_items(app: &TestApp, author: &TestUser, friend: &TestUser) {
    let friend_post = create_post(app, friend, Authorship::Named).await;
    author
        .put(&get_like_path(&friend_post))
        .await
        .assert_status_ok();

    for (authorship, text) in [
        (Authorship::Named, NAMED_TEXT),
        (Authorship::Anonymous, ANONYMOUS_TEXT),
    ] {
        let content = json!({
            "anonymous": authorship == Authorship::Anonymous,
            "title": text,
            "photoUrls": [upload_photo_path(author).await],
        });
        let post = create_post_with(app, author, content).await;
        let reply = create_comment(app, friend, &post, Authorship::Named).await;
        create_report(author, Target::new("comment", &reply), "spam").await;
        create_report(friend, Target::new("post", &post), "spam").await;

        let request = build_comment_request(text, authorship);
        submit_comment(author, &friend_post, &request)
            .await
            .assert_status_success();
    }
}

async fn exchange_messages(app: &TestApp, author: &TestUser, friend: &TestUser) {
    let thread_id = open_thread(author, friend).await;
    for sender in [author, friend] {
        let request = build_photo_request(thread_id, &upload_photo_path(sender).await);
        app.connect_socket(sender).await.send_message(request).await;
    }
    let message = send_text(app, author, friend, NAMED_TEXT).await;
    create_report(friend, Target::new("message", &message), "spam").await;
}

async fn exchange_interests(app: &TestApp, author: &TestUser, friend: &TestUser) {
    submit_claims(author, &build_claims(app, author, 0)).await;
    deliver_interest(app, author, friend).await;
    app.grant_prime_with_coins(friend, 10).await;
    deliver_interest(app, friend, author).await;
}

async fn suspend_by_name(school: &ModeratedSchool) {
    let case_id = school.create_case("user").await;
    let reason = format!("{AUTHOR_NICKNAME} sent spam");
    let decision = json!({ "action": "suspend", "duration": "one_day", "reason": reason });
    submit_decision(&school.moderator, case_id, decision)
        .await
        .assert_status_no_content();
}
