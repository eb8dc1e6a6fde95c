//! Readers of IDs and fields in response bodies.

use serde_json::Value;
use uuid::Uuid;

use super::TestUser;

pub fn get_id(item: &Value) -> Uuid {
    item["id"].as_str().unwrap().parse().unwrap()
}

/// The ID of each element of the array `items`.
pub fn collect_ids(items: &Value) -> Vec<Uuid> {
    items.as_array().unwrap().iter().map(get_id).collect()
}

pub fn list_page_ids(page: &Value) -> Vec<Uuid> {
    collect_ids(&page["items"])
}

/// The value of `field` in each element of the array `items`, as a JSON array.
pub fn collect_field(items: &Value, field: &str) -> Value {
    let items = items.as_array().unwrap();
    items.iter().map(|item| item[field].clone()).collect()
}

/// The value of `field` in each item of the page at `path`, as a JSON array.
pub async fn list_field(viewer: &TestUser, path: &str, field: &str) -> Value {
    collect_field(&viewer.get_json(path).await["items"], field)
}
