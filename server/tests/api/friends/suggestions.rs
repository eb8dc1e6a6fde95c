//! Suggested classmates and friends of friends.

use sqlx::PgPool;

use super::helpers::{create_pending_request, decline_request, list_nicknames};
use crate::{
    blocks::helpers::block_student,
    support::{MIGRATOR, StudentOptions, TestApp},
};

const SUGGESTIONS_PATH: &str = "/friend-suggestions";

async fn suggest_everyone_to_classmates(app: &TestApp) {
    sqlx::query("update users set suggest_to_classmates = true")
        .execute(&app.pool)
        .await
        .unwrap();
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn friends_of_friends_are_ranked_by_mutual_friend_count(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let yuna = app.create_student("Yuna").await;
    let minseo = app.create_friend(&yuna, "Minseo").await;
    let haneul = app.create_friend(&yuna, "Haneul").await;
    app.insert_friendship(&minseo, &haneul).await;
    app.create_friend(&minseo, "Arin").await;
    let sora = app.create_friend(&minseo, "Sora").await;
    app.insert_friendship(&sora, &haneul).await;

    assert_eq!(
        list_nicknames(&yuna, SUGGESTIONS_PATH).await,
        ["Sora", "Arin"]
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn classmate_is_suggested_only_after_choosing_it(pool: PgPool) {
    let app = TestApp::new(pool).await;
    app.create_student("Minseo").await;
    suggest_everyone_to_classmates(&app).await;
    app.create_student("Haneul").await;
    let yuna = app.create_student("Yuna").await;

    assert_eq!(list_nicknames(&yuna, SUGGESTIONS_PATH).await, ["Minseo"]);
    assert_eq!(
        yuna.get_json(SUGGESTIONS_PATH).await["items"][0]["isClassmate"],
        true
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn class_of_a_friend_of_a_friend_is_withheld_by_default(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let yuna = app.create_student("Yuna").await;
    let minseo = app.create_friend(&yuna, "Minseo").await;
    app.create_friend(&minseo, "Sora").await;

    assert_eq!(
        yuna.get_json(SUGGESTIONS_PATH).await["items"][0]["isClassmate"],
        false
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn classmate_requires_the_same_school_grade_and_class(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let yuna = app.create_student("Yuna").await;
    let other_grade = StudentOptions {
        grade: 1,
        ..StudentOptions::default()
    };
    let other_class = StudentOptions {
        class_no: 1,
        ..StudentOptions::default()
    };
    app.create_student_with("Rina", other_grade).await;
    app.create_student_with("Sora", other_class).await;
    app.create_student_of_another_school("Hana").await;
    suggest_everyone_to_classmates(&app).await;

    assert!(list_nicknames(&yuna, SUGGESTIONS_PATH).await.is_empty());
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn students_with_a_declined_request_are_not_suggested_to_each_other(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (yuna, minseo) = create_pending_request(&app).await;
    suggest_everyone_to_classmates(&app).await;

    decline_request(&minseo, &yuna).await;

    assert!(list_nicknames(&yuna, SUGGESTIONS_PATH).await.is_empty());
    assert!(list_nicknames(&minseo, SUGGESTIONS_PATH).await.is_empty());
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn students_with_a_block_are_not_suggested_to_each_other(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let yuna = app.create_student("Yuna").await;
    let minseo = app.create_student("Minseo").await;
    suggest_everyone_to_classmates(&app).await;

    block_student(&yuna, &minseo).await;

    assert!(list_nicknames(&yuna, SUGGESTIONS_PATH).await.is_empty());
    assert!(list_nicknames(&minseo, SUGGESTIONS_PATH).await.is_empty());
}
