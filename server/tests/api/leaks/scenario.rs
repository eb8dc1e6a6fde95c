//! A school in which one student has written an anonymous item of each kind.

use axum_test::TestResponse;
use hallnote_server::notifications::jobs::publish_due_notifications;
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use super::view::View;
use crate::{
    asks::helpers::{buy_hint, create_ask, get_answers_path, send_answer},
    board::helpers::{
        Authorship, create_comment, create_post, create_post_with, get_comments_path,
    },
    interests::helpers::deliver_interest,
    moderation::helpers::suspend_author,
    reports::helpers::{Target, submit_report},
    support::{TestApp, TestUser, get_id, list_field},
    uploads::helpers::upload_photo,
    votes::helpers::{cast_vote, create_friends},
};

pub const AUTHOR_NICKNAME: &str = "Minseo";

/// A school in which `author` can send `recipient` every kind of anonymous item.
pub struct Scenario {
    pub app: TestApp,
    pub author: TestUser,
    pub recipient: TestUser,
    /// A friend of `author` who receives nothing.
    pub classmate: TestUser,
    pub moderator: TestUser,
    pub author_avatar_path: String,
    pub recipient_ask: Value,
    pub recipient_post: Value,
}

impl Scenario {
    pub async fn new(pool: PgPool) -> Self {
        let app = TestApp::new(pool).await;
        let recipient = app.create_student("Yuna").await;
        let author = app.create_friend(&recipient, AUTHOR_NICKNAME).await;
        let avatar = upload_photo(&author).await;
        let profile = json!({ "avatar": avatar["path"] });
        author.patch("/me").json(&profile).await.assert_status_ok();
        app.grant_coins(&recipient, 250).await;

        Self {
            classmate: create_friends(&app, &author, 3).await.remove(0),
            moderator: app.create_moderator(app.school_id).await,
            author_avatar_path: avatar["path"].as_str().unwrap().into(),
            recipient_ask: create_ask(&recipient).await,
            recipient_post: create_post(&app, &recipient, Authorship::Named).await,
            app,
            author,
            recipient,
        }
    }

    /// A scenario in which `author` has sent every kind of item and `recipient` has bought hints.
    pub async fn with_items(pool: PgPool) -> Self {
        let scenario = Self::new(pool).await;
        scenario.deliver_items(&scenario.author).await;
        scenario.buy_hints().await;
        scenario
    }

    /// `sender` must have exactly 4 friends, including `recipient`.
    pub async fn deliver_items(&self, sender: &TestUser) {
        cast_vote(sender, &self.recipient).await;
        self.deliver_items_except_vote(sender).await;
    }

    /// Delivers an answer, a post, a comment on it and on the recipient's post, and an interest.
    pub async fn deliver_items_except_vote(&self, sender: &TestUser) {
        let app = &self.app;
        send_answer(sender, &self.recipient_ask, "Quiet, then funny").await;

        let photo_path = app.insert_upload(sender).await;
        let content =
            json!({ "category": "exam", "eventDate": "2027-04-01", "photoUrls": [photo_path] });
        let own_post = create_post_with(app, sender, content).await;
        for post in [&own_post, &self.recipient_post] {
            create_comment(app, sender, post, Authorship::Anonymous).await;
        }

        app.grant_prime_with_coins(sender, 10).await;
        deliver_interest(app, sender, &self.recipient).await;
        publish_due_notifications(&app.state).await.unwrap();
    }

    /// Buys the grade of the answer, and the class and the first letter of the vote.
    pub async fn buy_hints(&self) -> Vec<TestResponse> {
        let vote_id = get_id(&self.get_first_item("/inbox").await);
        let class_hint_path = format!("/votes/{vote_id}/hints/class");
        let responses = vec![
            buy_hint(&self.recipient, &self.get_answer().await).await,
            self.recipient.post(&class_hint_path).await,
            self.buy_letter(0).await,
        ];
        for response in &responses {
            response.assert_status_ok();
        }
        responses
    }

    pub async fn buy_letter(&self, letter_index: usize) -> TestResponse {
        let vote_id = get_id(&self.get_first_item("/inbox").await);
        self.recipient
            .post(&format!("/votes/{vote_id}/hints/letter"))
            .json(&json!({ "letterIndex": letter_index }))
            .await
    }

    /// Reports the answer, the comment on the recipient's post and the anonymous post.
    pub async fn report_items(&self) -> Vec<TestResponse> {
        let comments_path = get_comments_path(&self.recipient_post);
        let targets = [
            Target::new("answer", &self.get_answer().await),
            Target::new("comment", &self.get_first_item(&comments_path).await),
            Target::new("post", &self.get_first_item("/posts").await),
        ];
        let mut responses = Vec::new();
        for target in targets {
            let response = submit_report(&self.recipient, target, "bullying").await;
            response.assert_status_ok();
            responses.push(response);
        }
        responses
    }

    pub async fn suspend_through_open_cases(&self) {
        for case_id in list_ids(&self.moderator, "/moderation/cases").await {
            suspend_author(&self.moderator, case_id, "seven_days").await;
        }
        assert_eq!(self.author.get_json("/me").await["status"], "suspended");
    }

    pub async fn capture_view(&self, viewer: &TestUser) -> View {
        let mut item_ids = vec![get_id(&self.recipient_ask), get_id(&self.recipient_post)];
        item_ids.extend(list_ids(&self.recipient, "/inbox").await.first());
        item_ids.extend(list_ids(&self.moderator, "/posts").await.first());
        View::capture(viewer, &item_ids).await
    }

    pub async fn get_answer(&self) -> Value {
        self.get_first_item(&get_answers_path(&self.recipient_ask))
            .await
    }

    pub async fn get_first_item(&self, list_path: &str) -> Value {
        self.recipient.get_json(list_path).await["items"][0].take()
    }
}

async fn list_ids(viewer: &TestUser, list_path: &str) -> Vec<Uuid> {
    serde_json::from_value(list_field(viewer, list_path, "id").await).unwrap()
}
