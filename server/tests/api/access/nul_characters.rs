//! PostgreSQL's `text` cannot hold NUL, so an input that reaches a query unchecked causes a 500.

use serde_json::{Map, Value};
use sqlx::PgPool;

use super::{fixture::Fixture, rules::load_rules};
use crate::support::MIGRATOR;

/// One copy of `body` per string field, with NUL appended to that field.
fn build_bodies_with_nul(body: &Map<String, Value>) -> Vec<Value> {
    let mut bodies = Vec::new();
    for (field, value) in body {
        if let Value::String(text) = value {
            let mut changed_body = Value::Object(body.clone());
            changed_body[field] = format!("{text}\0").into();
            bodies.push(changed_body);
        }
    }
    bodies
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn nul_in_a_query_is_refused(pool: PgPool) {
    let fixture = Fixture::new(pool).await;

    for rule in load_rules().iter().filter(|rule| rule.path.contains('?')) {
        let response = fixture.student.get(&format!("{}%00", rule.path)).await;

        assert!(response.status_code().is_client_error(), "{}", rule.path);
    }
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn nul_in_a_body_field_is_refused(pool: PgPool) {
    let fixture = Fixture::new(pool).await;

    for rule in load_rules()
        .iter()
        .filter(|rule| rule.body.starts_with('{'))
    {
        let path = fixture.expand_placeholders(&rule.path);
        let valid_body = serde_json::from_str(&fixture.expand_placeholders(&rule.body)).unwrap();
        for body in build_bodies_with_nul(&valid_body) {
            let request = fixture.student.build_request(rule.method.clone(), &path);
            let response = request.json(&body).await;

            assert!(response.status_code().is_client_error(), "{path} {body}");
        }
    }
}
