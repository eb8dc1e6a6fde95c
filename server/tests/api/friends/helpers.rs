//! Set-up and requests for tests of student search, friend requests and invites.

use axum_test::TestResponse;
use serde_json::Value;

use crate::support::{ResponseExt, TestApp, TestUser};

pub async fn send_request(requester: &TestUser, addressee: &TestUser) -> TestResponse {
    requester
        .put(&format!("/friend-requests/sent/{}", addressee.id))
        .await
}

pub async fn cancel_request(requester: &TestUser, addressee: &TestUser) -> Value {
    let path = format!("/friend-requests/sent/{}", addressee.id);
    requester.delete(&path).await.expect_json()
}

pub async fn accept_request(addressee: &TestUser, requester: &TestUser) -> TestResponse {
    let path = format!("/friend-requests/received/{}/accept", requester.id);
    addressee.post(&path).await
}

pub async fn decline_request(addressee: &TestUser, requester: &TestUser) -> Value {
    let path = format!("/friend-requests/received/{}/decline", requester.id);
    addressee.post(&path).await.expect_json()
}

pub async fn remove_friend(student: &TestUser, friend: &TestUser) {
    let path = format!("/friends/{}", friend.id);
    student.delete(&path).await.assert_status_ok();
}

/// Creates Yuna and Minseo, in that order, with a pending request from Yuna to Minseo.
pub async fn create_pending_request(app: &TestApp) -> (TestUser, TestUser) {
    let requester = app.create_student("Yuna").await;
    let addressee = app.create_student("Minseo").await;
    send_request(&requester, &addressee)
        .await
        .assert_status_ok();
    (requester, addressee)
}

/// Returns the nicknames on every page of the list at `path`.
pub async fn list_nicknames(student: &TestUser, path: &str) -> Vec<String> {
    let mut nicknames = Vec::new();
    let mut request = student.get(path);
    loop {
        let page = request.await.expect_json();
        let items = page["items"].as_array().unwrap().iter();
        nicknames.extend(items.map(|item| item["nickname"].as_str().unwrap().to_owned()));
        let Some(cursor) = page["nextCursor"].as_str() else {
            return nicknames;
        };
        request = student.get(path).add_query_param("cursor", cursor);
    }
}
