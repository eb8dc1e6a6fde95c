//! What erasure removes and what it leaves.

use serde_json::json;
use sqlx::PgPool;

use super::{
    activity::{ANONYMOUS_TEXT, AUTHOR_NICKNAME, NAMED_TEXT, create_school_with_activity},
    helpers::{AnonymousText, erase_account, find_columns_containing},
};
use crate::{
    asks::helpers::{create_answered_ask, mute_sender, start_with_friends},
    board::helpers::{Authorship, create_comment, create_post, get_post_path, start_board},
    inbox::helpers::DeliveredVote,
    reports::helpers::ModeratedSchool,
    support::{MIGRATOR, TestApp, TestUser},
    uploads::helpers::count_objects,
    verifications::helpers::change_school,
    votes::helpers::{cast_vote, create_voter, list_option_ids},
};

fn list_personal_values(author: &TestUser) -> [String; 4] {
    [
        author.id.to_string(),
        author.email.clone(),
        AUTHOR_NICKNAME.into(),
        NAMED_TEXT.into(),
    ]
}

async fn assert_in_no_column(app: &TestApp, value: &str) {
    let columns = find_columns_containing(app, value).await;
    assert!(columns.is_empty(), "{value:?} remains in {columns:?}");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn column_search_finds_references_without_a_foreign_key(pool: PgPool) {
    let ModeratedSchool { app, author, .. } = create_school_with_activity(pool).await;

    let columns = find_columns_containing(&app, &author.id.to_string()).await;

    for expected_column in [
        "notifications.subject_id",
        "report_cases.target_id",
        "reports.target_id",
        "voters.option_ids",
        "voters.upcoming_option_ids",
        "votes.option_ids",
    ] {
        assert!(columns.contains(&expected_column.into()), "{columns:?}");
    }
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn erasing_everything_leaves_no_value_in_any_column_and_no_photo(pool: PgPool) {
    let ModeratedSchool { app, author, .. } = create_school_with_activity(pool).await;

    erase_account(&app, &author, AnonymousText::Erase).await;

    for value in list_personal_values(&author) {
        assert_in_no_column(&app, &value).await;
    }
    assert_in_no_column(&app, ANONYMOUS_TEXT).await;
    assert_eq!(count_objects(&app).await, 0);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn kept_anonymous_items_are_linked_to_nobody(pool: PgPool) {
    let ModeratedSchool { app, author, .. } = create_school_with_activity(pool).await;
    let anonymous_columns = find_columns_containing(&app, ANONYMOUS_TEXT).await;

    erase_account(&app, &author, AnonymousText::Keep).await;

    for value in list_personal_values(&author) {
        assert_in_no_column(&app, &value).await;
    }
    assert_eq!(
        find_columns_containing(&app, ANONYMOUS_TEXT).await,
        anonymous_columns
    );
    // The photo of the anonymous post, and its thumbnail.
    assert_eq!(count_objects(&app).await, 2);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn vote_count_of_a_friend_is_unchanged(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let vote = DeliveredVote::create(&app).await;

    erase_account(&app, &vote.voter, AnonymousText::Erase).await;

    assert_eq!(vote.target.get_json("/badges").await["unreadVoteCount"], 1);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn sent_vote_keeps_only_the_gender_and_the_grade(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let vote = DeliveredVote::create(&app).await;
    app.grant_coins(&vote.target, 130).await;
    vote.buy_class_hint().await.assert_status_ok();
    vote.buy_letter(0).await.assert_status_ok();

    erase_account(&app, &vote.voter, AnonymousText::Keep).await;

    let response = vote.target.get(&format!("/votes/{}", vote.id)).await;
    response.assert_json_contains(&json!({
        "voterGender": "f",
        "hints": {
            "grade": 2,
            "class": { "status": "unavailable", "classNo": null },
            "nickname": { "status": "unavailable" },
        },
    }));
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn vote_options_at_a_former_school_lose_the_student(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (voter, friends) = create_voter(&app, 4).await;
    let student = &friends[0];
    change_school(student, app.school_id).await;
    cast_vote(&voter, &friends[1]).await;
    change_school(student, app.create_school().await).await;

    erase_account(&app, student, AnonymousText::Erase).await;

    assert_in_no_column(&app, &student.id.to_string()).await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn open_poll_of_a_friend_gets_another_option(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (voter, friends) = create_voter(&app, 4).await;
    voter.get_json("/votes/next").await;
    let new_friend = app.create_friend(&voter, "Haneul").await;

    erase_account(&app, &friends[0], AnonymousText::Erase).await;

    let option_ids = list_option_ids(&voter.get_json("/votes/next").await);
    assert!(option_ids.contains(&new_friend.id));
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn erased_comment_leaves_no_count_and_no_notification(pool: PgPool) {
    let (app, author, commenter) = start_board(pool).await;
    let post = create_post(&app, &author, Authorship::Named).await;
    create_comment(&app, &commenter, &post, Authorship::Anonymous).await;

    erase_account(&app, &commenter, AnonymousText::Erase).await;

    assert_eq!(
        author.get_json(&get_post_path(&post)).await["commentCount"],
        0
    );
    assert_eq!(app.count_rows("notifications").await, 0);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn mute_of_an_erased_sender_stays_in_the_list(pool: PgPool) {
    let (app, owner, sender) = start_with_friends(pool).await;
    let (_, answer) = create_answered_ask(&app, &owner, &sender).await;
    mute_sender(&owner, &answer).await;
    let mutes_before = owner.get_json("/mutes/senders").await;

    erase_account(&app, &sender, AnonymousText::Erase).await;

    assert_eq!(owner.get_json("/mutes/senders").await, mutes_before);
    assert_in_no_column(&app, &sender.id.to_string()).await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn erased_moderator_is_in_no_column(pool: PgPool) {
    let ModeratedSchool { app, moderator, .. } = create_school_with_activity(pool).await;

    erase_account(&app, &moderator, AnonymousText::Erase).await;

    assert_in_no_column(&app, &moderator.id.to_string()).await;
    assert_in_no_column(&app, &moderator.email).await;
}
