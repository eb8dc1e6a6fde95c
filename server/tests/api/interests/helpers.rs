//! Set-up and requests for tests of interest signals.

use axum_test::TestResponse;
use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::{TestApp, TestUser};

/// Returns an app, a sender with `prime_coins`, and a target. The two are the whole of grade 2.
pub async fn start_with_prime_sender(
    pool: PgPool,
    prime_coins: i32,
) -> (TestApp, TestUser, TestUser) {
    let app = TestApp::new(pool).await;
    let sender = app.create_student("Minseo").await;
    app.grant_prime_with_coins(&sender, prime_coins).await;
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
