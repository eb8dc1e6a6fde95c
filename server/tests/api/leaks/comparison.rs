//! A recipient who compares everything before and after a change to the author's account, or to
//! their relationship, finds no difference.

use serde_json::json;
use sqlx::PgPool;

use super::scenario::{AUTHOR_NICKNAME, Scenario};
use crate::{
    blocks::helpers::block_student,
    chat::helpers::send_text,
    deletion::helpers::{AnonymousText, request_deletion},
    friends::helpers::remove_friend,
    reports::helpers::{Target, create_report},
    support::{MIGRATOR, ResponseExt, TestUser},
    verifications::helpers::{change_school, start_school_change},
};

/// Compares the recipient's view, without the lists of students, before and after `change`.
async fn assert_view_unchanged(scenario: &Scenario, change: impl Future<Output = ()>) {
    let view_before = scenario.capture_view(&scenario.recipient).await;
    change.await;
    let view_after = scenario.capture_view(&scenario.recipient).await;
    view_before
        .omit_student_lists()
        .assert_equal(&view_after.omit_student_lists());
}

/// A block deletes votes, which `blocks::content` tests.
async fn create_scenario_without_vote(pool: PgPool) -> Scenario {
    let scenario = Scenario::new(pool).await;
    scenario.deliver_items_except_vote(&scenario.author).await;
    scenario
}

async fn rename_student(student: &TestUser) {
    let body = json!({ "nickname": "Haneul" });
    student.patch("/me").json(&body).await.assert_status_ok();
}

/// Suspends the author for a message to the classmate, so that no item of the recipient is hidden.
async fn suspend_for_message(scenario: &Scenario) {
    let (author, classmate) = (&scenario.author, &scenario.classmate);
    let message = send_text(&scenario.app, author, classmate, "See you at five").await;
    create_report(classmate, Target::new("message", &message), "spam").await;
    scenario.suspend_through_open_cases().await;
}

mod no_leak_by_comparison {
    use super::*;

    #[sqlx::test(migrator = "MIGRATOR")]
    async fn blocking_the_author_changes_no_delivered_item(pool: PgPool) {
        let scenario = create_scenario_without_vote(pool).await;

        let change = block_student(&scenario.recipient, &scenario.author);

        assert_view_unchanged(&scenario, change).await;
    }

    #[sqlx::test(migrator = "MIGRATOR")]
    async fn block_by_the_author_changes_no_delivered_item(pool: PgPool) {
        let scenario = create_scenario_without_vote(pool).await;

        let change = block_student(&scenario.author, &scenario.recipient);

        assert_view_unchanged(&scenario, change).await;
    }

    #[sqlx::test(migrator = "MIGRATOR")]
    async fn unfriending_changes_no_delivered_item(pool: PgPool) {
        let scenario = Scenario::with_items(pool).await;

        let change = remove_friend(&scenario.recipient, &scenario.author);

        assert_view_unchanged(&scenario, change).await;
    }

    #[sqlx::test(migrator = "MIGRATOR")]
    async fn suspension_changes_neither_an_item_nor_a_list_of_students(pool: PgPool) {
        let scenario = Scenario::with_items(pool).await;
        let recipient = &scenario.recipient;
        let search_path = format!("/students?q={AUTHOR_NICKNAME}");
        let view_before = scenario.capture_view(recipient).await;
        let results_before = recipient.get_json(&search_path).await;

        suspend_for_message(&scenario).await;

        view_before.assert_equal(&scenario.capture_view(recipient).await);
        assert_eq!(recipient.get_json(&search_path).await, results_before);
    }

    #[sqlx::test(migrator = "MIGRATOR")]
    async fn renaming_changes_no_delivered_item(pool: PgPool) {
        let scenario = Scenario::with_items(pool).await;

        let change = rename_student(&scenario.author);

        assert_view_unchanged(&scenario, change).await;
    }

    #[sqlx::test(migrator = "MIGRATOR")]
    async fn letter_bought_after_renaming_is_from_the_previous_nickname(pool: PgPool) {
        let scenario = Scenario::with_items(pool).await;
        rename_student(&scenario.author).await;

        let purchase = scenario.buy_letter(1).await.expect_json();

        assert_eq!(
            purchase["vote"]["hints"]["nickname"]["letters"],
            json!(["M", "i"])
        );
    }

    #[sqlx::test(migrator = "MIGRATOR")]
    async fn unfinished_change_of_school_changes_no_delivered_item(pool: PgPool) {
        let scenario = Scenario::with_items(pool).await;

        let change = async {
            start_school_change(&scenario.author)
                .await
                .assert_status_ok();
        };

        assert_view_unchanged(&scenario, change).await;
    }

    #[sqlx::test(migrator = "MIGRATOR")]
    async fn change_of_school_changes_no_delivered_item(pool: PgPool) {
        let scenario = Scenario::with_items(pool).await;

        let change = change_school(&scenario.author, scenario.app.create_school().await);

        assert_view_unchanged(&scenario, change).await;
    }

    #[sqlx::test(migrator = "MIGRATOR")]
    async fn deletion_request_changes_no_delivered_item(pool: PgPool) {
        let scenario = Scenario::with_items(pool).await;

        let change = request_deletion(&scenario.author, AnonymousText::Erase);

        assert_view_unchanged(&scenario, change).await;
    }
}
