//! openapi.json matches the handlers, and rules.txt covers it.

use std::{collections::BTreeSet, fs};

use hallnote_server::openapi::build_openapi;
use regex::Regex;
use serde_json::{Value, json};

use super::rules::load_rules;

fn read_committed_document() -> Value {
    serde_json::from_str(&fs::read_to_string("openapi.json").unwrap()).unwrap()
}

/// Returns a line such as `GET /posts/{} (authenticated)`, without the query and parameter names.
fn format_operation(method: &str, path: &str, is_public: bool) -> String {
    let parameter = Regex::new(r"[{<][a-z_]+[}>]").unwrap();
    let template = parameter.replace_all(path.split('?').next().unwrap(), "{}");
    let security = if is_public { "public" } else { "authenticated" };
    format!("{} {template} ({security})", method.to_uppercase())
}

fn list_documented_operations() -> BTreeSet<String> {
    let document = read_committed_document();
    let mut operations = BTreeSet::new();
    for (path, path_item) in document["paths"].as_object().unwrap() {
        for (method, operation) in path_item.as_object().unwrap() {
            let is_public = operation["security"] == json!([{}]);
            operations.insert(format_operation(method, path, is_public));
        }
    }
    operations
}

fn list_operations_with_rules() -> BTreeSet<String> {
    load_rules()
        .iter()
        .map(|rule| format_operation(rule.method.as_str(), &rule.path, rule.role == "public"))
        .collect()
}

#[test]
fn committed_document_matches_the_handlers() {
    assert!(
        read_committed_document() == json!(build_openapi()),
        "openapi.json differs from the handlers; run `npm run generate:api`"
    );
}

#[test]
fn every_operation_has_an_access_rule() {
    let missing_operations = &list_documented_operations() - &list_operations_with_rules();

    assert!(
        missing_operations.is_empty(),
        "rules.txt has no line for {missing_operations:#?}"
    );
}
