//! Listing and removing friends.

use sqlx::PgPool;

use super::helpers::{list_nicknames, remove_friend};
use crate::support::{MIGRATOR, TestApp};

#[sqlx::test(migrator = "MIGRATOR")]
async fn friends_are_paged_by_nickname(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let yuna = app.create_student("Yuna").await;
    let expected: Vec<String> = (10..35).map(|number| format!("friend{number}")).collect();
    for nickname in expected.iter().rev() {
        app.create_friend(&yuna, nickname).await;
    }

    assert_eq!(list_nicknames(&yuna, "/friends").await, expected);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn query_matches_friends_only(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let yuna = app.create_student("Yuna").await;
    app.create_friend(&yuna, "Minseo").await;
    app.create_friend(&yuna, "Haneul").await;
    app.create_student("Minjae").await;

    assert_eq!(list_nicknames(&yuna, "/friends?q=MIN").await, ["Minseo"]);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn suspension_of_a_friend_changes_nothing(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let yuna = app.create_student("Yuna").await;
    let minseo = app.create_friend(&yuna, "Minseo").await;
    let expected = yuna.get_json("/friends").await;

    app.insert_suspension(&minseo).await;

    assert_eq!(yuna.get_json("/friends").await, expected);
    assert_eq!(yuna.get_json("/students?q=minseo").await, expected);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn friend_with_a_deletion_request_is_neither_listed_nor_counted(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let yuna = app.create_student("Yuna").await;
    let minseo = app.create_friend(&yuna, "Minseo").await;
    let haneul = app.create_friend(&yuna, "Haneul").await;
    app.insert_friendship(&minseo, &haneul).await;

    app.set_status(&haneul, "deleting").await;

    assert_eq!(list_nicknames(&yuna, "/friends").await, ["Minseo"]);
    assert_eq!(
        yuna.get_json("/friends").await["items"][0]["mutualFriendCount"],
        0
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn removal_ends_one_friendship_for_both_students(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let yuna = app.create_student("Yuna").await;
    let minseo = app.create_friend(&yuna, "Minseo").await;
    app.create_friend(&yuna, "Haneul").await;

    remove_friend(&yuna, &minseo).await;

    assert_eq!(list_nicknames(&yuna, "/friends").await, ["Haneul"]);
    assert!(list_nicknames(&minseo, "/friends").await.is_empty());
}
