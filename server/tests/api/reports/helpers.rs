//! Set-up and requests for tests of students' reports.

use axum_test::TestResponse;
use chrono::TimeDelta;
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::{
    asks::helpers::{create_answered_ask, create_ask},
    board::helpers::{Authorship, create_comment, create_post, get_post_path},
    chat::helpers::send_text,
    support::{ResponseExt, TestApp, TestUser, get_id},
};

pub const CONTENT_TYPES: [&str; 5] = ["post", "comment", "ask", "answer", "message"];
pub const TARGET_TYPES: [&str; 6] = ["post", "comment", "ask", "answer", "message", "user"];

#[derive(Clone, Copy)]
pub struct Target {
    pub target_type: &'static str,
    pub id: Uuid,
}

impl Target {
    pub fn new(target_type: &'static str, item: &Value) -> Self {
        Self {
            target_type,
            id: get_id(item),
        }
    }

    pub fn from_user(user: &TestUser) -> Self {
        Self {
            target_type: "user",
            id: user.id,
        }
    }
}

pub async fn submit_report(reporter: &TestUser, target: Target, reason: &str) -> TestResponse {
    let body = json!({ "targetType": target.target_type, "targetId": target.id, "reason": reason });
    reporter.post("/reports").json(&body).await
}

/// Returns the receipt.
pub async fn create_report(reporter: &TestUser, target: Target, reason: &str) -> Value {
    submit_report(reporter, target, reason).await.expect_json()
}

pub async fn is_post_visible(viewer: &TestUser, post: Target) -> bool {
    let response = viewer.get(&get_post_path(&json!({ "id": post.id }))).await;
    response.status_code().is_success()
}

/// A school with a moderator and two friends: the author "Minseo" and the reporter "Yuna".
pub struct ModeratedSchool {
    pub app: TestApp,
    pub moderator: TestUser,
    pub author: TestUser,
    pub reporter: TestUser,
}

impl ModeratedSchool {
    pub async fn new(pool: PgPool) -> Self {
        let app = TestApp::new(pool).await;
        let author = app.create_student("Minseo").await;
        Self {
            moderator: app.create_moderator(app.school_id).await,
            reporter: app.create_friend(&author, "Yuna").await,
            author,
            app,
        }
    }

    /// Creates an item of the author that the reporter can see. A post or comment is anonymous.
    pub async fn create_target(&self, target_type: &'static str) -> Target {
        let Self {
            app,
            author,
            reporter,
            ..
        } = self;
        let item = match target_type {
            "post" => create_post(app, author, Authorship::Anonymous).await,
            "comment" => {
                let post = create_post(app, reporter, Authorship::Named).await;
                create_comment(app, author, &post, Authorship::Anonymous).await
            }
            "ask" => create_ask(author).await,
            "answer" => create_answered_ask(app, reporter, author).await.1,
            "message" => send_text(app, author, reporter, "See you at five").await,
            "user" => return Target::from_user(author),
            _ => panic!("unknown target_type {target_type}"),
        };
        Target::new(target_type, &item)
    }

    /// Reports `target` one second later, and returns the ID of its open case.
    pub async fn report_target(&self, target: Target) -> Uuid {
        self.app.clock.advance_by(TimeDelta::seconds(1));
        create_report(&self.reporter, target, "bullying").await;
        self.get_case_id(target).await
    }

    /// Creates an item, reports it, and returns the ID of its case.
    pub async fn create_case(&self, target_type: &'static str) -> Uuid {
        self.report_target(self.create_target(target_type).await)
            .await
    }

    pub async fn get_case_id(&self, target: Target) -> Uuid {
        sqlx::query_scalar("select id from report_cases where target_id = $1 and state = 'open'")
            .bind(target.id)
            .fetch_one(&self.app.pool)
            .await
            .unwrap()
    }

    pub async fn create_classmate(&self) -> TestUser {
        self.app
            .create_student(&Uuid::new_v4().to_string()[..8])
            .await
    }

    /// Reports `target` as spam from `report_count` new students.
    pub async fn add_reports(&self, target: Target, report_count: usize) {
        for _ in 0..report_count {
            create_report(&self.create_classmate().await, target, "spam").await;
        }
    }

    pub async fn list_cases(&self) -> Value {
        self.moderator.get_json("/moderation/cases").await["items"].take()
    }

    pub async fn is_hidden(&self, target: Target) -> bool {
        let source = format!(
            "{}s where id = '{}' and hidden",
            target.target_type, target.id
        );
        self.app.count_rows(&source).await == 1
    }
}
