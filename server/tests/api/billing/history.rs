//! The list of coin transactions.

use chrono::TimeDelta;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::{
    inbox::helpers::DeliveredVote,
    support::{MIGRATOR, TestApp},
};

fn list_amounts(page: &Value) -> Vec<i64> {
    let items = page["items"].as_array().unwrap();
    items
        .iter()
        .map(|item| item["amount"].as_i64().unwrap())
        .collect()
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn history_holds_no_reference_to_the_vote(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let vote = DeliveredVote::create(&app).await;

    let items = &vote.voter.get_json("/coins/history").await["items"];

    let expected_items = json!([{
        "id": items[0]["id"],
        "amount": 5,
        "currency": "coin",
        "reason": "vote",
        "createdAt": "2027-03-03T09:01:10Z",
    }]);
    assert_eq!(*items, expected_items);
    assert_ne!(items[0]["id"], json!(vote.id));
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn history_holds_no_row_of_another_student(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let vote = DeliveredVote::create(&app).await;

    assert_eq!(
        vote.target.get_json("/coins/history").await["items"],
        json!([])
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn history_pages_from_the_newest_row(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let student = app.create_student("Yuna").await;
    for amount in 1..=22 {
        app.grant_coins(&student, amount).await;
        app.clock.advance_by(TimeDelta::seconds(1));
    }

    let first_page = student.get_json("/coins/history").await;
    let cursor = first_page["nextCursor"].as_str().unwrap();
    let second_page = student
        .get_json(&format!("/coins/history?cursor={cursor}"))
        .await;

    assert_eq!(list_amounts(&first_page), Vec::from_iter((3..=22).rev()));
    assert_eq!(list_amounts(&second_page), [2, 1]);
}
