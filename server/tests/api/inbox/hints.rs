//! Buying the hints of a vote.

use futures_util::future::join_all;
use serde_json::json;
use sqlx::PgPool;

use super::helpers::DeliveredVote;
use crate::{
    support::{MIGRATOR, ResponseExt, TestApp, list_page_ids},
    votes::helpers::{cast_votes, get_coins},
};

#[sqlx::test(migrator = "MIGRATOR")]
async fn class_hint_costs_30_coins(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let vote = DeliveredVote::create(&app).await;
    app.grant_coins(&vote.target, 30).await;

    let purchase = vote.buy_class_hint().await.expect_json();

    assert_eq!(purchase["vote"]["hints"]["class"]["classNo"], 7);
    assert_eq!(purchase["coins"], 0);
    assert_eq!(
        app.count_rows("coin_transactions where reason = 'hint' and amount = -30")
            .await,
        1
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn hint_stays_locked_when_the_balance_is_too_low(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let vote = DeliveredVote::create(&app).await;
    app.grant_coins(&vote.target, 20).await;

    vote.buy_class_hint()
        .await
        .assert_error(402, "not_enough_coins");

    assert_eq!(get_coins(&vote.target).await, 20);
    assert_eq!(vote.get_json().await["hints"]["class"]["status"], "locked");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn letters_open_from_the_left_for_100_coins_each(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let vote = DeliveredVote::create(&app).await;
    app.grant_coins(&vote.target, 250).await;

    vote.buy_letter(0).await.assert_status_ok();
    vote.buy_letter(1)
        .await
        .assert_json_contains(&json!({ "coins": 50 }));

    let expected_hint = json!({ "status": "locked", "price": 100, "letters": ["M", "i"] });
    assert_eq!(vote.get_json().await["hints"]["nickname"], expected_hint);
    assert_eq!(
        app.count_rows("coin_transactions where reason = 'guess'")
            .await,
        2
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn letter_is_a_grapheme_cluster_and_never_a_space(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let vote = DeliveredVote::create_from(&app, app.create_student("민 👍🏽").await).await;
    app.grant_coins(&vote.target, 200).await;

    vote.buy_letter(0).await.assert_status_ok();
    let purchase = vote.buy_letter(1).await.expect_json();

    assert_eq!(
        purchase["vote"]["hints"]["nickname"]["letters"],
        json!(["민", "👍🏽"])
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn nothing_is_sold_after_the_last_letter(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let vote = DeliveredVote::create_from(&app, app.create_student("Jo").await).await;
    app.grant_coins(&vote.target, 300).await;
    vote.buy_letter(0).await.assert_status_ok();
    vote.buy_letter(1).await.assert_status_ok();

    vote.buy_letter(2)
        .await
        .assert_error(409, "hint_unavailable");

    assert_eq!(vote.get_json().await["hints"]["nickname"]["status"], "open");
    assert_eq!(get_coins(&vote.target).await, 100);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn negative_letter_index_is_refused(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let vote = DeliveredVote::create(&app).await;

    vote.buy_letter(-1)
        .await
        .assert_error(400, "invalid_request");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn fifty_concurrent_purchases_of_the_class_hint_charge_once(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let vote = DeliveredVote::create(&app).await;
    app.grant_coins(&vote.target, 100).await;

    let responses = join_all((0..50).map(|_| vote.buy_class_hint())).await;

    assert!(
        responses
            .iter()
            .all(|response| response.expect_json()["coins"] == 70)
    );
    assert_eq!(get_coins(&vote.target).await, 70);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn fifty_concurrent_purchases_of_one_letter_charge_once(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let vote = DeliveredVote::create(&app).await;
    app.grant_coins(&vote.target, 500).await;

    let responses = join_all((0..50).map(|_| vote.buy_letter(0))).await;

    assert!(
        responses
            .iter()
            .all(|response| response.expect_json()["coins"] == 400)
    );
    assert_eq!(
        vote.get_json().await["hints"]["nickname"]["letters"],
        json!(["M"])
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn fifty_concurrent_purchases_on_ten_votes_never_overdraw(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let DeliveredVote { voter, target, .. } = DeliveredVote::create(&app).await;
    cast_votes(&voter, &target, 9).await;
    app.deliver_anonymous_items();
    app.grant_coins(&target, 100).await;
    let vote_ids = list_page_ids(&target.get_json("/inbox").await);

    let paths = vote_ids
        .iter()
        .cycle()
        .take(50)
        .map(|id| format!("/votes/{id}/hints/class"));
    join_all(paths.map(|path| target.post(&path).into_future())).await;

    assert_eq!(get_coins(&target).await, 10);
    assert_eq!(app.count_rows("votes where class_hint_open").await, 3);
    assert_eq!(
        app.count_rows("coin_transactions where reason = 'hint'")
            .await,
        3
    );
}
