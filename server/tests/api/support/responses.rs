//! Assertions on HTTP responses.

use axum_test::TestResponse;
use serde_json::Value;

pub trait ResponseExt {
    /// Asserts a 2xx status and returns the body.
    fn expect_json(&self) -> Value;

    fn assert_error(&self, expected_status: u16, expected_code: &str);
}

impl ResponseExt for TestResponse {
    #[track_caller]
    fn expect_json(&self) -> Value {
        self.assert_status_success();
        self.json()
    }

    #[track_caller]
    fn assert_error(&self, expected_status: u16, expected_code: &str) {
        assert_eq!(self.status_code(), expected_status, "body: {}", self.text());
        assert_eq!(self.json::<Value>()["code"], expected_code);
    }
}
