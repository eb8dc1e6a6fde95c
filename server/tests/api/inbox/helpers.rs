//! Set-up and requests for tests of received votes.

use axum_test::TestResponse;
use serde_json::{Value, json};
use uuid::Uuid;

use crate::{
    support::{TestApp, TestUser, list_page_ids},
    votes::helpers::{cast_vote, create_friends},
};

/// A vote that was cast through the API and has reached the Inbox of `target`.
pub struct DeliveredVote {
    pub id: Uuid,
    pub voter: TestUser,
    pub target: TestUser,
}

impl DeliveredVote {
    /// The voter is "Minseo", a girl in class 7 of grade 2.
    pub async fn create(app: &TestApp) -> Self {
        Self::create_from(app, app.create_student("Minseo").await).await
    }

    /// `voter` must have no friends yet.
    pub async fn create_from(app: &TestApp, voter: TestUser) -> Self {
        let target = create_friends(app, &voter, 4).await.remove(0);
        cast_vote(&voter, &target).await;
        app.deliver_anonymous_items();
        let id = list_page_ids(&target.get_json("/inbox").await)[0];
        Self { id, voter, target }
    }

    pub async fn get_json(&self) -> Value {
        self.target.get_json(&self.build_path("")).await
    }

    pub async fn mark_read(&self) -> TestResponse {
        self.target.post(&self.build_path("/read")).await
    }

    pub async fn buy_class_hint(&self) -> TestResponse {
        self.target.post(&self.build_path("/hints/class")).await
    }

    pub async fn buy_letter(&self, letter_index: i32) -> TestResponse {
        let body = json!({ "letterIndex": letter_index });
        self.target
            .post(&self.build_path("/hints/letter"))
            .json(&body)
            .await
    }

    pub async fn request_every_route(&self, caller: &TestUser) -> [TestResponse; 4] {
        [
            caller.get(&self.build_path("")).await,
            caller.post(&self.build_path("/read")).await,
            caller.post(&self.build_path("/hints/class")).await,
            caller
                .post(&self.build_path("/hints/letter"))
                .json(&json!({ "letterIndex": 0 }))
                .await,
        ]
    }

    fn build_path(&self, suffix: &str) -> String {
        format!("/votes/{}{suffix}", self.id)
    }
}
