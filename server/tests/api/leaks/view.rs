//! All that one account can read. The paths come from the OpenAPI document, so a new GET operation
//! joins every view without a change to the tests.

use std::collections::BTreeMap;

use base64::prelude::*;
use hallnote_server::openapi::build_openapi;
use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::TestUser;

/// These lists name students in their own right, with no connection to an anonymous item.
const STUDENT_LIST_PATHS: [&str; 4] = ["/blocks", "/friend-suggestions", "/friends", "/votes/next"];

pub struct View {
    /// The response body of each path, refusals included.
    pub bodies: BTreeMap<String, Value>,
    headers: String,
}

impl View {
    /// Calls every authenticated GET operation; one with an `id` parameter once per `item_ids`.
    pub async fn capture(viewer: &TestUser, item_ids: &[Uuid]) -> Self {
        let mut bodies = BTreeMap::new();
        let mut headers = String::new();
        for path in list_read_paths(item_ids) {
            let response = viewer
                .get(&format!("{path}{}", get_required_query(&path)))
                .await;
            assert_ne!(
                response.status_code(),
                400,
                "{path} needs an entry in get_required_query"
            );
            headers.push_str(&format!("{:?}", response.headers()));
            bodies.insert(path, response.json());
        }
        Self { bodies, headers }
    }

    pub fn omit_student_lists(mut self) -> Self {
        self.bodies
            .retain(|path, _| !STUDENT_LIST_PATHS.contains(&path.as_str()));
        let export = self.bodies.get_mut("/me/export").unwrap();
        export["records"]["blocks"].take();
        export["records"]["friends"].take();
        self
    }

    /// Returns the bodies, the headers, and each decoded cursor as hexadecimal digits and as text.
    pub fn to_text(&self) -> String {
        let mut text = format!("{} {}", json!(self.bodies), self.headers);
        for cursor in self
            .bodies
            .values()
            .filter_map(|body| body["nextCursor"].as_str())
        {
            let bytes = BASE64_URL_SAFE_NO_PAD.decode(cursor).unwrap();
            text.extend(bytes.iter().map(|byte| format!("{byte:02x}")));
            text.push_str(&String::from_utf8_lossy(&bytes));
        }
        text
    }

    #[track_caller]
    pub fn assert_equal(&self, other: &Self) {
        for (path, body) in &self.bodies {
            assert_eq!(body, &other.bodies[path], "GET {path} differs");
        }
    }
}

fn list_read_paths(item_ids: &[Uuid]) -> Vec<String> {
    let mut paths = Vec::new();
    for (template, path_item) in build_openapi().paths.paths {
        // A public operation overrides the document's security requirement.
        let is_authenticated = path_item.get.is_some_and(|get| get.security.is_none());
        if !is_authenticated || template == "/socket" {
            continue;
        }
        if template.contains("{id}") {
            paths.extend(
                item_ids
                    .iter()
                    .map(|id| template.replace("{id}", &id.to_string())),
            );
        } else {
            paths.push(template);
        }
    }
    paths
}

fn get_required_query(path: &str) -> &'static str {
    match path {
        "/nicknames/availability" => "?nickname=Dahye",
        "/posts/search" => "?q=pencil",
        "/posts/upcoming" => "?today=2027-03-03",
        "/schools" => "?q=hanbit",
        _ => "",
    }
}
