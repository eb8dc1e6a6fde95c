//! Which Asks a friend sees.

use chrono::TimeDelta;
use serde_json::json;
use sqlx::PgPool;

use super::helpers::*;
use crate::{
    blocks::helpers::block_student,
    board::helpers::set_hidden,
    friends::helpers::remove_friend,
    support::{MIGRATOR, ResponseExt, list_field},
};

#[sqlx::test(migrator = "MIGRATOR")]
async fn feed_shows_the_owner_and_not_the_audience(pool: PgPool) {
    let (_app, owner, friend) = start_with_friends(pool).await;

    let ask = create_ask(&owner).await;

    let expected_item = json!({
        "id": ask["id"],
        "owner": { "id": owner.id, "nickname": "Yuna", "avatarUrl": null },
        "text": QUESTION,
        "color": "teal",
        "ownAnswerText": null,
        "createdAt": "2027-03-03T09:01:10Z",
    });
    assert_eq!(
        friend.get_json("/asks/feed").await["items"],
        json!([expected_item])
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn ask_for_chosen_friends_is_absent_for_other_friends(pool: PgPool) {
    let (app, owner, friend) = start_with_friends(pool).await;
    let other_friend = app.create_friend(&owner, "Jun").await;

    let ask = submit_ask_to(&owner, &[friend.id]).await.expect_json();

    assert_eq!(list_feed_ids(&friend).await, json!([ask["id"]]));
    assert_eq!(list_feed_ids(&other_friend).await, json!([]));
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn new_friend_sees_only_the_earlier_asks_for_all_friends(pool: PgPool) {
    let (app, owner, friend) = start_with_friends(pool).await;
    let ask = create_ask(&owner).await;
    submit_ask_to(&owner, &[friend.id]).await.assert_status_ok();

    let new_friend = app.create_friend(&owner, "Jun").await;

    assert_eq!(list_feed_ids(&new_friend).await, json!([ask["id"]]));
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn new_friend_does_not_see_asks_from_a_previous_school(pool: PgPool) {
    let (app, owner, _) = start_with_friends(pool).await;
    create_ask(&owner).await;
    sqlx::query("update asks set school_id = $1")
        .bind(app.create_school().await)
        .execute(&app.pool)
        .await
        .unwrap();

    let new_friend = app.create_friend(&owner, "Jun").await;

    assert_eq!(list_feed_ids(&new_friend).await, json!([]));
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn both_lists_page_from_newest_to_oldest(pool: PgPool) {
    let (app, owner, friend) = start_with_friends(pool).await;
    let mut expected_ids = Vec::new();
    for _ in 0..21 {
        app.clock.advance_by(TimeDelta::hours(1));
        expected_ids.insert(0, create_ask(&owner).await["id"].take());
    }

    for (viewer, path) in [(&friend, "/asks/feed"), (&owner, "/me/asks")] {
        let cursor = viewer.get_json(path).await["nextCursor"].take();
        let next_path = format!("{path}?cursor={}", cursor.as_str().unwrap());

        assert_eq!(
            list_field(viewer, path, "id").await,
            json!(expected_ids[..20])
        );
        assert_eq!(
            list_field(viewer, &next_path, "id").await,
            json!(expected_ids[20..])
        );
    }
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn unfriending_removes_the_asks(pool: PgPool) {
    let (_app, owner, friend) = start_with_friends(pool).await;
    submit_ask_to(&owner, &[friend.id]).await.assert_status_ok();

    remove_friend(&friend, &owner).await;

    assert_eq!(list_feed_ids(&friend).await, json!([]));
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn block_removes_the_asks_in_both_directions(pool: PgPool) {
    let (_app, owner, friend) = start_with_friends(pool).await;
    create_ask(&owner).await;
    create_ask(&friend).await;

    block_student(&owner, &friend).await;

    assert_eq!(list_feed_ids(&owner).await, json!([]));
    assert_eq!(list_feed_ids(&friend).await, json!([]));
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn deletion_request_removes_the_asks_of_that_student(pool: PgPool) {
    let (app, owner, friend) = start_with_friends(pool).await;
    create_ask(&owner).await;

    app.set_status(&owner, "deleting").await;

    assert_eq!(list_feed_ids(&friend).await, json!([]));
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn suspension_of_the_owner_leaves_the_feed_unchanged(pool: PgPool) {
    let (app, owner, friend) = start_with_friends(pool).await;
    let ask = create_ask(&owner).await;

    app.insert_suspension(&owner).await;

    assert_eq!(list_feed_ids(&friend).await, json!([ask["id"]]));
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn reported_ask_disappears_for_its_reporter_only(pool: PgPool) {
    let (app, owner, reporter) = start_with_friends(pool).await;
    let other_friend = app.create_friend(&owner, "Jun").await;
    let ask = create_ask(&owner).await;

    app.insert_report(&reporter, "ask", &ask).await;

    assert_eq!(list_feed_ids(&reporter).await, json!([]));
    assert_eq!(list_feed_ids(&other_friend).await, json!([ask["id"]]));
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn hidden_ask_is_visible_to_its_owner_only(pool: PgPool) {
    let (app, owner, friend) = start_with_friends(pool).await;
    let ask = create_ask(&owner).await;

    set_hidden(&app, "asks", &ask, true).await;

    assert_eq!(list_feed_ids(&friend).await, json!([]));
    assert_eq!(
        list_field(&owner, "/me/asks", "hidden").await,
        json!([true])
    );
}
