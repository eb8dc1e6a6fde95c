use serde_json::Value;

use crate::support::TestUser;

pub async fn fetch_export(user: &TestUser) -> Value {
    user.get_json("/me/export").await
}
