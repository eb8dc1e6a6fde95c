//! Accounts of each role, with an HTTP client each.

use std::sync::Arc;

use axum::http::Method;
use axum_test::{TestRequest, TestServer};
use chrono::TimeDelta;
use hallnote_server::{state::AppState, students::Gender};
use serde_json::Value;
use uuid::Uuid;

use super::{ResponseExt, TestApp};

/// A signed-in account and its HTTP client.
pub struct TestUser {
    pub id: Uuid,
    pub email: String,
    pub session_id: Uuid,
    server: Arc<TestServer>,
    state: AppState,
}

impl TestUser {
    /// Valid from the test clock's current time.
    pub fn issue_access_token(&self) -> String {
        let now = self.state.clock.now();
        let tokens = self
            .state
            .token_codec
            .issue_tokens(self.id, self.session_id, 0, now);
        tokens.unwrap().access_token
    }

    pub fn build_request(&self, method: Method, path: &str) -> TestRequest {
        self.server
            .method(method, path)
            .authorization_bearer(self.issue_access_token())
    }

    pub fn get(&self, path: &str) -> TestRequest {
        self.build_request(Method::GET, path)
    }

    pub fn post(&self, path: &str) -> TestRequest {
        self.build_request(Method::POST, path)
    }

    pub fn put(&self, path: &str) -> TestRequest {
        self.build_request(Method::PUT, path)
    }

    pub fn patch(&self, path: &str) -> TestRequest {
        self.build_request(Method::PATCH, path)
    }

    pub fn delete(&self, path: &str) -> TestRequest {
        self.build_request(Method::DELETE, path)
    }

    /// Returns the body of a GET request that must succeed.
    pub async fn get_json(&self, path: &str) -> Value {
        self.get(path).await.expect_json()
    }
}

pub struct StudentOptions {
    /// Defaults to `TestApp::school_id`.
    pub school_id: Option<Uuid>,
    pub grade: i16,
    pub class_no: i16,
    pub gender: Gender,
}

impl Default for StudentOptions {
    fn default() -> Self {
        Self {
            school_id: None,
            grade: 2,
            class_no: 7,
            gender: Gender::F,
        }
    }
}

impl TestApp {
    /// Creates an account that has only signed in.
    pub async fn create_account(&self) -> TestUser {
        let email = format!("{}@hallnote.test", Uuid::new_v4().simple());
        let now = self.state.clock.now();
        sqlx::query(
            "with new_user as (insert into users (email, created_at) values ($1, $2) returning id)
             insert into sessions (user_id, expires_at) select id, $3 from new_user",
        )
        .bind(&email)
        .bind(now)
        .bind(now + TimeDelta::days(90))
        .execute(&self.pool)
        .await
        .unwrap();
        self.load_account(&email).await
    }

    /// The account must have a session.
    pub async fn load_account(&self, email: &str) -> TestUser {
        let (id, session_id) = sqlx::query_as(
            "select user_id, sessions.id from sessions join users on users.id = user_id
             where email = $1",
        )
        .bind(email)
        .fetch_one(&self.pool)
        .await
        .unwrap();

        TestUser {
            id,
            email: email.to_owned(),
            session_id,
            server: self.server.clone(),
            state: self.state.clone(),
        }
    }

    /// Creates a verified student with a profile and no coins.
    pub async fn create_student(&self, nickname: &str) -> TestUser {
        self.create_student_with(nickname, StudentOptions::default())
            .await
    }

    pub async fn create_student_with(&self, nickname: &str, options: StudentOptions) -> TestUser {
        let user = self.create_account().await;
        sqlx::query(
            "update users set status = 'verified', rules_accepted_at = created_at, school_id = $2,
                 grade = $3, class_no = $4, gender = $5, nickname = $6, nickname_key = lower($6)
             where id = $1",
        )
        .bind(user.id)
        .bind(options.school_id.unwrap_or(self.school_id))
        .bind(options.grade)
        .bind(options.class_no)
        .bind(options.gender)
        .bind(nickname)
        .execute(&self.pool)
        .await
        .unwrap();
        user
    }

    pub async fn create_student_of_another_school(&self, nickname: &str) -> TestUser {
        let options = StudentOptions {
            school_id: Some(self.create_school().await),
            ..StudentOptions::default()
        };
        self.create_student_with(nickname, options).await
    }

    pub async fn create_friend(&self, student: &TestUser, nickname: &str) -> TestUser {
        let friend = self.create_student(nickname).await;
        self.insert_friendship(student, &friend).await;
        friend
    }

    pub async fn create_moderator(&self, school_id: Uuid) -> TestUser {
        let user = self.create_account().await;
        sqlx::query(
            "update users set role = 'moderator', status = 'verified', school_id = $2 where id = $1",
        )
        .bind(user.id)
        .bind(school_id)
        .execute(&self.pool)
        .await
        .unwrap();
        user
    }

    pub async fn create_moderator_of_another_school(&self) -> TestUser {
        self.create_moderator(self.create_school().await).await
    }
}
