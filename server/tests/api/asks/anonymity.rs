//! The anonymity guarantees for answers.

use chrono::TimeDelta;
use serde_json::{Value, json};
use sqlx::PgPool;

use super::{helpers::*, muted_senders::start_with_muted_sender};
use crate::{
    blocks::helpers::block_student,
    board::helpers::{delete_user_row, move_to_another_school},
    friends::helpers::remove_friend,
    support::{MIGRATOR, ResponseExt, TestApp, TestUser, get_id},
    votes::helpers::create_friends,
};

/// Every response from which the owner learns about the answers to `ask`.
async fn get_owner_view(owner: &TestUser, ask: &Value) -> [Value; 3] {
    [
        owner.get_json("/me/asks").await,
        owner.get_json(&get_ask_path(ask)).await,
        owner.get_json(&get_answers_path(ask)).await,
    ]
}

async fn get_anonymity_level(student: &TestUser, ask: &Value) -> Value {
    student.get_json(&get_ask_path(ask)).await["anonymityLevel"].take()
}

/// `apply_change` receives the app, the owner and the author of a delivered answer.
async fn assert_owner_view_unchanged(
    pool: PgPool,
    apply_change: impl AsyncFnOnce(&TestApp, &TestUser, &TestUser),
) {
    let (app, owner, author) = start_with_friends(pool).await;
    let (ask, _) = create_answered_ask(&app, &owner, &author).await;
    let expected_view = get_owner_view(&owner, &ask).await;

    apply_change(&app, &owner, &author).await;

    assert_eq!(get_owner_view(&owner, &ask).await, expected_view);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn answer_carries_nothing_about_its_author_or_sending_time(pool: PgPool) {
    let (app, owner, author) = start_with_friends(pool).await;

    let (_, answer) = create_answered_ask(&app, &owner, &author).await;

    let expected_answer = json!({
        "id": answer["id"],
        "text": "Quiet, then funny",
        "hint": { "status": "locked", "price": 20 },
        "isRead": false,
        "visibleAt": "2027-03-03T09:05:00Z",
    });
    assert_eq!(answer, expected_answer);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn answer_changes_nothing_for_the_owner_before_the_interval_ends(pool: PgPool) {
    let (app, owner, author) = start_with_friends(pool).await;
    let ask = create_ask(&owner).await;
    let expected_view = get_owner_view(&owner, &ask).await;

    send_answer(&author, &ask, "Kind").await;
    app.clock.advance_by(TimeDelta::seconds(229));

    assert_eq!(get_owner_view(&owner, &ask).await, expected_view);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn notification_is_due_at_the_end_of_the_interval(pool: PgPool) {
    let (app, owner, author) = start_with_friends(pool).await;

    create_answered_ask(&app, &owner, &author).await;

    let source = "notifications where kind = 'answer' and visible_at = '2027-03-03T09:05:00Z'";
    assert_eq!(app.count_rows(source).await, 1);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn answers_of_one_interval_are_ordered_by_random_id(pool: PgPool) {
    let (app, owner, _) = start_with_friends(pool).await;
    let ask = create_ask(&owner).await;
    for author in create_friends(&app, &owner, 8).await {
        app.clock.advance_by(TimeDelta::seconds(1));
        send_answer(&author, &ask, "Kind").await;
    }
    app.deliver_anonymous_items();

    let page = owner.get_json(&get_answers_path(&ask)).await;

    let answer_ids: Vec<_> = page["items"]
        .as_array()
        .unwrap()
        .iter()
        .map(get_id)
        .collect();
    assert_eq!(answer_ids.len(), 8);
    assert!(answer_ids.iter().rev().is_sorted());
    assert!(answer_ids.iter().all(|id| id.get_version_num() == 4));
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn blocking_the_author_changes_nothing(pool: PgPool) {
    assert_owner_view_unchanged(pool, async |_, owner, author| {
        block_student(owner, author).await
    })
    .await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn unfriending_the_author_changes_nothing(pool: PgPool) {
    assert_owner_view_unchanged(pool, async |_, owner, author| {
        remove_friend(owner, author).await
    })
    .await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn suspending_the_author_changes_nothing(pool: PgPool) {
    assert_owner_view_unchanged(pool, async |app, _, author| {
        app.insert_suspension(author).await
    })
    .await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn moving_the_author_to_another_school_changes_nothing(pool: PgPool) {
    assert_owner_view_unchanged(pool, async |app, _, author| {
        move_to_another_school(app, author).await
    })
    .await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn erasing_the_author_changes_nothing(pool: PgPool) {
    assert_owner_view_unchanged(pool, async |app, _, author| {
        delete_user_row(app, author).await
    })
    .await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn answer_sent_before_a_block_is_still_delivered(pool: PgPool) {
    let (app, owner, author) = start_with_friends(pool).await;
    let ask = create_ask(&owner).await;
    send_answer(&author, &ask, "Kind").await;

    block_student(&owner, &author).await;
    app.deliver_anonymous_items();

    assert_eq!(list_answer_texts(&owner, &ask).await, json!(["Kind"]));
    assert_eq!(
        app.count_rows("notifications where kind = 'answer'").await,
        1
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn hint_is_the_grade_at_the_time_of_answering(pool: PgPool) {
    let (app, owner, author) = start_with_friends(pool).await;
    let (_, answer) = create_answered_ask(&app, &owner, &author).await;
    app.grant_prime(&owner).await;
    sqlx::query("update users set grade = 3")
        .execute(&app.pool)
        .await
        .unwrap();

    let purchase = buy_hint(&owner, &answer).await.expect_json();

    assert_eq!(purchase["answer"]["hint"]["grade"], 2);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn same_grade_count_reaches_the_answerer_as_a_level_only(pool: PgPool) {
    let (app, owner, friend) = start_with_friends(pool).await;
    let ask = create_ask(&owner).await;
    let feed_item = friend.get_json("/asks/feed").await["items"][0].take();

    for level in [
        "could_tell",
        "might_guess",
        "might_guess",
        "might_guess",
        "blends_in",
        "blends_in",
    ] {
        let expected_detail =
            json!({ "viewer": "recipient", "ask": feed_item, "anonymityLevel": level });
        assert_eq!(friend.get_json(&get_ask_path(&ask)).await, expected_detail);
        create_friend_in_grade(&app, &owner, 2).await;
    }
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn level_ignores_friends_of_another_grade(pool: PgPool) {
    let (app, owner, friend) = start_with_friends(pool).await;
    create_friend_in_grade(&app, &owner, 3).await;

    let ask = create_ask(&owner).await;

    assert_eq!(get_anonymity_level(&friend, &ask).await, "could_tell");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn level_ignores_friends_outside_the_audience(pool: PgPool) {
    let (app, owner, friend) = start_with_friends(pool).await;
    create_friend_in_grade(&app, &owner, 2).await;

    let ask = submit_ask_to(&owner, &[friend.id]).await.expect_json();

    assert_eq!(get_anonymity_level(&friend, &ask).await, "could_tell");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn level_ignores_former_friends(pool: PgPool) {
    let (app, owner, friend) = start_with_friends(pool).await;
    let former_friend = create_friend_in_grade(&app, &owner, 2).await;
    let ask = submit_ask_to(&owner, &[friend.id, former_friend.id])
        .await
        .expect_json();

    remove_friend(&owner, &former_friend).await;

    assert_eq!(get_anonymity_level(&friend, &ask).await, "could_tell");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn mute_leaves_other_delivered_answers_of_the_sender(pool: PgPool) {
    let (app, owner, sender) = start_with_friends(pool).await;
    let (_, muted_answer) = create_answered_ask(&app, &owner, &sender).await;
    let (ask, answer) = create_answered_ask(&app, &owner, &sender).await;

    mute_sender(&owner, &muted_answer).await;

    assert_eq!(
        owner.get_json(&get_answers_path(&ask)).await["items"],
        json!([answer])
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn two_mutes_of_one_sender_are_unrelated_entries(pool: PgPool) {
    let (app, owner, sender) = start_with_friends(pool).await;
    let (_, first_answer) = create_answered_ask(&app, &owner, &sender).await;
    let (_, second_answer) = create_answered_ask(&app, &owner, &sender).await;

    mute_sender(&owner, &first_answer).await;
    mute_sender(&owner, &second_answer).await;

    let mutes = owner.get_json("/mutes/senders").await["items"].take();
    let expected_mutes = [0, 1].map(|index| {
        json!({ "id": mutes[index]["id"], "askText": QUESTION, "createdAt": app.state.clock.now() })
    });
    assert_eq!(mutes, json!(expected_mutes));
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn erasing_the_sender_leaves_the_muted_list_unchanged(pool: PgPool) {
    let (app, owner, sender) = start_with_muted_sender(pool).await;
    let expected_list = owner.get_json("/mutes/senders").await;

    delete_user_row(&app, &sender).await;

    assert_eq!(owner.get_json("/mutes/senders").await, expected_list);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn muted_sender_still_reaches_an_ask_for_chosen_friends(pool: PgPool) {
    let (app, owner, sender) = start_with_muted_sender(pool).await;
    let ask = submit_ask_to(&owner, &[sender.id]).await.expect_json();

    let answer = deliver_answer(&app, &owner, &sender, &ask).await;

    assert_eq!(answer["text"], "Quiet, then funny");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn sender_cannot_be_muted_through_an_ask_for_chosen_friends(pool: PgPool) {
    let (app, owner, sender) = start_with_friends(pool).await;
    let ask = submit_ask_to(&owner, &[sender.id]).await.expect_json();
    let answer = deliver_answer(&app, &owner, &sender, &ask).await;

    submit_mute(&owner, &answer)
        .await
        .assert_error(403, "forbidden");

    assert_eq!(
        list_answer_texts(&owner, &ask).await,
        json!([answer["text"]])
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn muted_sender_sees_what_any_other_sender_sees(pool: PgPool) {
    let (app, owner, muted_sender) = start_with_muted_sender(pool).await;
    let other_sender = app.create_friend(&owner, "Jun").await;
    let ask = create_ask(&owner).await;

    send_answer(&muted_sender, &ask, "Kind").await;
    send_answer(&other_sender, &ask, "Kind").await;

    let path = get_ask_path(&ask);
    assert_eq!(
        muted_sender.get_json(&path).await,
        other_sender.get_json(&path).await
    );
}
