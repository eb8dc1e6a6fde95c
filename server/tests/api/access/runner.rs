//! Sends the requests of `rules.txt` as one caller.

use axum_test::{TestResponse, multipart::MultipartForm};
use serde_json::Value;

use super::{
    fixture::Fixture,
    rules::{Caller, Rule, load_rules},
};
use crate::{
    support::TestUser,
    uploads::{helpers::build_file_part, images::generate_jpeg},
};

/// Asserts the outcome of every rule, and returns the bodies of all non-public operations.
pub async fn assert_rules(fixture: &Fixture, user: Option<&TestUser>, caller: Caller) -> String {
    let mut bodies = String::new();
    let mut mismatches = Vec::new();
    for rule in load_rules() {
        let expected = rule.get_expected_outcome(caller);
        if rule.path == "/socket" {
            assert_socket_outcome(fixture, user, expected).await;
            continue;
        }

        let response = send_request(fixture, user, &rule).await;
        let actual = get_outcome(&response);
        if actual != expected {
            let Rule { method, path, .. } = &rule;
            mismatches.push(format!(
                "{method} {path}: expected {expected}, got {actual}"
            ));
        }
        if rule.role != "public" {
            bodies.push_str(&response.text());
        }
    }
    assert!(mismatches.is_empty(), "{mismatches:#?}");
    bodies
}

async fn send_request(fixture: &Fixture, user: Option<&TestUser>, rule: &Rule) -> TestResponse {
    let path = fixture.expand_placeholders(&rule.path);
    let request = match user {
        Some(user) => user.build_request(rule.method.clone(), &path),
        None => fixture.app.server.method(rule.method.clone(), &path),
    };
    match fixture.expand_placeholders(&rule.body).as_str() {
        "" => request.await,
        "multipart" => {
            let form = MultipartForm::new().add_part("file", build_file_part(generate_jpeg()));
            request.multipart(form).await
        }
        body => request.json(&body.parse::<Value>().unwrap()).await,
    }
}

fn get_outcome(response: &TestResponse) -> String {
    if response.status_code().is_success() {
        return "ok".into();
    }
    response.json::<Value>()["code"].as_str().unwrap().into()
}

/// The socket refuses a token after the upgrade, with a close code.
async fn assert_socket_outcome(fixture: &Fixture, user: Option<&TestUser>, expected: &str) {
    let access_token = user.map(TestUser::issue_access_token).unwrap_or_default();
    let mut socket = fixture.app.open_socket(&access_token).await;
    if expected == "ok" {
        socket.expect_event("connection:ready").await;
    } else {
        assert!(socket.expect_close(4401).await.is_empty());
    }
}
