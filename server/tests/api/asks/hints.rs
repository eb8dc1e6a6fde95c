//! Buying the grade hint of an answer.

use futures_util::future::join_all;
use serde_json::json;
use sqlx::PgPool;

use super::helpers::*;
use crate::{
    support::{MIGRATOR, ResponseExt, list_field},
    votes::helpers::get_coins,
};

#[sqlx::test(migrator = "MIGRATOR")]
async fn hint_reveals_the_grade_for_20_coins(pool: PgPool) {
    let (app, owner, author) = start_with_friends(pool).await;
    let (_, answer) = create_answered_ask(&app, &owner, &author).await;
    app.grant_coins(&owner, 20).await;

    let purchase = buy_hint(&owner, &answer).await.expect_json();

    assert_eq!(
        purchase["answer"]["hint"],
        json!({ "status": "open", "grade": 2 })
    );
    assert_eq!(purchase["coins"], 0);
    let ledger_rows = "coin_transactions where reason = 'ask_hint' and amount = -20";
    assert_eq!(app.count_rows(ledger_rows).await, 1);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn hint_is_free_for_a_prime_member(pool: PgPool) {
    let (app, owner, author) = start_with_friends(pool).await;
    app.grant_prime(&owner).await;
    let (_, answer) = create_answered_ask(&app, &owner, &author).await;

    let purchase = buy_hint(&owner, &answer).await.expect_json();

    assert_eq!(answer["hint"]["price"], 0);
    assert_eq!(purchase["answer"]["hint"]["grade"], 2);
    assert_eq!(app.count_rows("coin_transactions").await, 0);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn hint_stays_locked_when_the_balance_is_too_low(pool: PgPool) {
    let (app, owner, author) = start_with_friends(pool).await;
    let (ask, answer) = create_answered_ask(&app, &owner, &author).await;
    app.grant_coins(&owner, 19).await;

    buy_hint(&owner, &answer)
        .await
        .assert_error(402, "not_enough_coins");

    assert_eq!(get_coins(&owner).await, 19);
    let hints = list_field(&owner, &get_answers_path(&ask), "hint").await;
    assert_eq!(hints, json!([{ "status": "locked", "price": 20 }]));
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn concurrent_purchases_charge_once(pool: PgPool) {
    let (app, owner, author) = start_with_friends(pool).await;
    let (_, answer) = create_answered_ask(&app, &owner, &author).await;
    app.grant_coins(&owner, 100).await;

    let responses = join_all((0..4).map(|_| buy_hint(&owner, &answer))).await;

    for response in responses {
        assert_eq!(response.expect_json()["coins"], 80);
    }
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn hint_for_a_grade_of_two_students_is_unavailable_and_costs_nothing(pool: PgPool) {
    let (app, owner, _) = start_with_friends(pool).await;
    let author = create_friend_in_grade(&app, &owner, 3).await;
    create_friend_in_grade(&app, &owner, 3).await;
    let (_, answer) = create_answered_ask(&app, &owner, &author).await;
    app.grant_coins(&owner, 20).await;

    buy_hint(&owner, &answer)
        .await
        .assert_error(409, "hint_unavailable");

    assert_eq!(answer["hint"], json!({ "status": "unavailable" }));
    assert_eq!(get_coins(&owner).await, 20);
}
