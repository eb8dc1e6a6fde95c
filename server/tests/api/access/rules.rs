//! Reads `rules.txt` and derives the expected outcome for each caller.

use std::fs;

use axum::http::Method;

const RULES_PATH: &str = "tests/api/access/rules.txt";

#[derive(Clone, Copy, PartialEq)]
pub enum Caller {
    Student,
    SignedOut,
    Unverified,
    Pending,
    Suspended,
    Deleting,
    Blocked,
    Schoolmate,
    OtherSchoolStudent,
    Moderator,
    OtherSchoolModerator,
}

pub struct Rule {
    pub method: Method,
    pub path: String,
    pub body: String,
    pub role: String,
    schoolmate_outcome: String,
    other_school_outcome: String,
    blocked_outcome: String,
}

impl Rule {
    /// Returns `ok` or an error code.
    pub fn get_expected_outcome(&self, caller: Caller) -> &str {
        if let Some(error_code) = find_role_refusal(&self.role, caller) {
            return error_code;
        }
        match caller {
            Caller::Moderator if self.role == "moderator" => "ok",
            Caller::Schoolmate | Caller::Moderator => &self.schoolmate_outcome,
            Caller::OtherSchoolStudent | Caller::OtherSchoolModerator => &self.other_school_outcome,
            Caller::Blocked => &self.blocked_outcome,
            _ => "ok",
        }
    }
}

/// Returns the error code for a `caller` who lacks `role`.
fn find_role_refusal(role: &str, caller: Caller) -> Option<&'static str> {
    use Caller::*;
    match (role, caller) {
        ("public", _) => None,
        (_, SignedOut | Deleting) => Some("unauthenticated"),
        ("account", _) | ("applicant", Unverified | Pending) => None,
        (_, Unverified | Pending) => Some("not_verified"),
        ("member", _) | ("moderator", Moderator | OtherSchoolModerator) => None,
        ("moderator", _) | (_, Moderator | OtherSchoolModerator) => Some("forbidden"),
        ("active", Suspended) => Some("suspended"),
        // Every other student is an applicant by then, through `POST /me/school-change`.
        ("applicant", Suspended) => Some("already_verified"),
        ("student" | "active" | "applicant", _) => None,
        _ => panic!("unknown role {role:?} in {RULES_PATH}"),
    }
}

pub fn load_rules() -> Vec<Rule> {
    let table = fs::read_to_string(RULES_PATH).unwrap();
    table
        .lines()
        .filter(|line| !line.is_empty() && !line.starts_with('#'))
        .map(parse_rule)
        .collect()
}

fn parse_rule(line: &str) -> Rule {
    let cells: Vec<&str> = line.split('|').map(str::trim).collect();
    let [request, role, schoolmate, other_school, blocked, body] = cells[..] else {
        panic!("expected 6 columns in {RULES_PATH}: {line}");
    };
    let (method, path) = request.split_once(' ').unwrap();
    Rule {
        method: method.parse().unwrap(),
        path: path.into(),
        body: body.into(),
        role: role.into(),
        schoolmate_outcome: schoolmate.into(),
        other_school_outcome: other_school.into(),
        blocked_outcome: blocked.into(),
    }
}
