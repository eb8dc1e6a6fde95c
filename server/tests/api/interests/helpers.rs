use axum_test::TestResponse;
use hallnote_server::coins::ledger::{
    CoinReason, Currency, NewCoinTransaction, apply_coin_transaction,
};
use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::{TestApp, TestUser};

/// Gives `student` 7 days of Prime and `amount` Prime Coins.
pub async fn grant_prime_with_coins(app: &TestApp, student: &TestUser, amount: i32) {
    app.grant_prime(student).await;
    let grant = NewCoinTransaction {
        user_id: student.id,
        amount,
        currency: Currency::Prime,
        reason: CoinReason::WeeklyGrant,
        reference_id: None,
        created_at: app.state.clock.now(),
    };
    let mut connection = app.pool.acquire().await.unwrap();
    apply_coin_transaction(&mut connection, grant)
        .await
        .unwrap();
}

/// Returns an app, a sender with `prime_coins`, and a target. The two are the whole of grade 2.
pub async fn create_interest_app(pool: PgPool, prime_coins: i32) -> (TestApp, TestUser, TestUser) {
    let app = TestApp::new(pool).await;
    let sender = app.create_student("Minseo").await;
    grant_prime_with_coins(&app, &sender, prime_coins).await;
    let target = app.create_student("Yuna").await;
    (app, sender, target)
}

pub async fn post_interest(sender: &TestUser, target: &TestUser, client_id: Uuid) -> TestResponse {
    let body = json!({ "targetId": target.id, "clientId": client_id });
    sender.post("/interests").json(&body).await
}

pub async fn send_interest(sender: &TestUser, target: &TestUser) -> TestResponse {
    post_interest(sender, target, Uuid::new_v4()).await
}

pub async fn deliver_interest(app: &TestApp, sender: &TestUser, target: &TestUser) {
    send_interest(sender, target).await.assert_status_ok();
    app.deliver_anonymous_items();
}
