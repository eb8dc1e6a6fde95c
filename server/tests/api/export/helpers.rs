//! Set-up and requests for tests of the data export.

use serde_json::Value;

use crate::support::TestUser;

pub async fn fetch_export(user: &TestUser) -> Value {
    user.get_json("/me/export").await
}
