//! Searches responses, cursors, socket events and the log for anything that identifies the author.

use std::{fs, sync::Arc};

use axum_test::TestResponse;
use serde_json::json;
use sqlx::PgPool;
use tempfile::NamedTempFile;
use tracing::{Dispatch, Level, subscriber::NoSubscriber};
use tracing_subscriber::util::SubscriberInitExt;

use super::scenario::{AUTHOR_NICKNAME, Scenario};
use crate::{
    asks::helpers::{get_answers_path, mute_sender},
    board::helpers::*,
    support::{MIGRATOR, TestUser},
    votes::helpers::create_friends,
};

/// Returns the names of the author's identifiers that occur in `text`, ignoring case and
/// punctuation, such as the hyphens of an ID or the JSON syntax between the letters of a hint.
fn find_identifiers(scenario: &Scenario, text: &str) -> Vec<&'static str> {
    let normalize_text = |text: &str| {
        text.to_lowercase()
            .replace(|character: char| character.is_ascii_punctuation(), "")
    };
    let text = normalize_text(text);
    let identifiers = [
        ("ID", scenario.author.id.to_string()),
        ("nickname", AUTHOR_NICKNAME.to_owned()),
        ("email", scenario.author.email.clone()),
        (
            "avatar",
            scenario.author_avatar_path.replace("/uploads/", ""),
        ),
        ("session ID", scenario.author.session_id.to_string()),
    ];
    identifiers
        .into_iter()
        .filter(|(_, value)| text.contains(&normalize_text(value)))
        .map(|(name, _)| name)
        .collect()
}

#[track_caller]
fn assert_anonymous(scenario: &Scenario, text: &str) {
    let identifiers = find_identifiers(scenario, text);
    assert!(
        identifiers.is_empty(),
        "found the author's {identifiers:?} in:\n{text}"
    );
}

async fn assert_anonymous_view(scenario: &Scenario, viewer: &TestUser) {
    let view = scenario.capture_view(viewer).await.omit_student_lists();
    assert_anonymous(scenario, &view.to_text());
}

#[track_caller]
fn assert_anonymous_responses(scenario: &Scenario, responses: &[TestResponse]) {
    for response in responses {
        let text = format!("{:?} {}", response.headers(), response.text());
        assert_anonymous(scenario, &text);
    }
}

/// Takes the author's items from their creation to a suspension.
async fn run_item_lifecycle(scenario: &Scenario) {
    scenario.deliver_items(&scenario.author).await;
    scenario.buy_hints().await;
    scenario.report_items().await;
    scenario.suspend_through_open_cases().await;
}

async fn deliver_items_of_other_senders(scenario: &Scenario, sender_count: usize) {
    for sender in create_friends(&scenario.app, &scenario.recipient, sender_count).await {
        create_friends(&scenario.app, &sender, 3).await;
        scenario.deliver_items(&sender).await;
    }
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn search_finds_the_identifiers_in_the_view_of_the_author(pool: PgPool) {
    let scenario = Scenario::new(pool).await;

    let view = scenario.capture_view(&scenario.author).await;

    assert_eq!(
        find_identifiers(&scenario, &view.omit_student_lists().to_text()),
        ["ID", "nickname", "email", "avatar"]
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn view_of_the_recipient_contains_every_kind_of_item(pool: PgPool) {
    let scenario = Scenario::with_items(pool).await;

    let view = scenario.capture_view(&scenario.recipient).await;

    for path in list_item_paths(&scenario) {
        assert!(
            view.bodies[&path]["items"][0].is_object(),
            "{path} is empty"
        );
    }
    assert!(view.bodies["/me/export"]["receivedVotes"][0].is_object());
}

fn list_item_paths(scenario: &Scenario) -> [String; 6] {
    [
        "/inbox".into(),
        "/interests".into(),
        "/notifications".into(),
        "/posts".into(),
        get_answers_path(&scenario.recipient_ask),
        get_comments_path(&scenario.recipient_post),
    ]
}

mod no_identity_on_the_wire {
    use hallnote_server::pagination::PAGE_SIZE;

    use super::*;

    #[sqlx::test(migrator = "MIGRATOR")]
    async fn recipient_reads_no_identifier(pool: PgPool) {
        let scenario = Scenario::with_items(pool).await;

        assert_anonymous_view(&scenario, &scenario.recipient).await;
    }

    #[sqlx::test(migrator = "MIGRATOR")]
    async fn recipient_reads_no_identifier_after_muting_and_reporting(pool: PgPool) {
        let scenario = Scenario::with_items(pool).await;
        let answer = scenario.get_answer().await;

        scenario.report_items().await;
        mute_sender(&scenario.recipient, &answer).await;
        scenario.suspend_through_open_cases().await;

        assert_anonymous_view(&scenario, &scenario.recipient).await;
    }

    #[sqlx::test(migrator = "MIGRATOR")]
    async fn classmate_reads_no_identifier(pool: PgPool) {
        let scenario = Scenario::with_items(pool).await;

        assert_anonymous_view(&scenario, &scenario.classmate).await;
    }

    #[sqlx::test(migrator = "MIGRATOR")]
    async fn moderator_reads_no_identifier_in_open_cases(pool: PgPool) {
        let scenario = Scenario::with_items(pool).await;

        scenario.report_items().await;

        assert_anonymous_view(&scenario, &scenario.moderator).await;
    }

    #[sqlx::test(migrator = "MIGRATOR")]
    async fn moderator_reads_no_identifier_after_suspending_the_author(pool: PgPool) {
        let scenario = Scenario::new(pool).await;

        run_item_lifecycle(&scenario).await;

        assert_anonymous_view(&scenario, &scenario.moderator).await;
    }

    #[sqlx::test(migrator = "MIGRATOR")]
    async fn actions_on_the_items_return_no_identifier(pool: PgPool) {
        let scenario = Scenario::new(pool).await;
        scenario.deliver_items(&scenario.author).await;
        let recipient = &scenario.recipient;
        let post = scenario.get_first_item("/posts").await;
        let reply = build_comment_request("Who wrote this?", Authorship::Named);

        let mut responses = vec![
            recipient.put(&get_like_path(&post)).await,
            submit_comment(recipient, &post, &reply).await,
            submit_edit(recipient, &post, json!({})).await,
            recipient.delete(&get_post_path(&post)).await,
            scenario.buy_letter(5).await,
        ];
        responses.extend(scenario.buy_hints().await);
        responses.extend(scenario.report_items().await);

        assert_anonymous_responses(&scenario, &responses);
    }

    #[sqlx::test(migrator = "MIGRATOR")]
    async fn cursors_encode_no_identifier(pool: PgPool) {
        let scenario = Scenario::new(pool).await;
        // The author's item ends the first page in either sort order.
        deliver_items_of_other_senders(&scenario, PAGE_SIZE - 1).await;
        scenario.deliver_items(&scenario.author).await;
        deliver_items_of_other_senders(&scenario, PAGE_SIZE - 1).await;

        let view = scenario.capture_view(&scenario.recipient).await;

        for path in list_item_paths(&scenario) {
            assert!(
                view.bodies[&path]["nextCursor"].is_string(),
                "{path} has one page"
            );
        }
        assert_anonymous(&scenario, &view.omit_student_lists().to_text());
    }

    #[sqlx::test(migrator = "MIGRATOR")]
    async fn socket_events_hold_no_identifier(pool: PgPool) {
        let scenario = Scenario::new(pool).await;
        let mut sockets = Vec::new();
        for viewer in [
            &scenario.recipient,
            &scenario.classmate,
            &scenario.moderator,
        ] {
            sockets.push(scenario.app.connect_socket(viewer).await);
        }

        run_item_lifecycle(&scenario).await;

        let mut events = Vec::new();
        for socket in &mut sockets {
            events.extend(socket.drain_events().await);
        }
        assert!(
            events
                .iter()
                .any(|event| event["event"] == "notification:new")
        );
        assert_anonymous(&scenario, &json!(events).to_string());
    }

    #[sqlx::test(migrator = "MIGRATOR")]
    async fn debug_log_holds_no_identifier(pool: PgPool) {
        let log_file = NamedTempFile::new().unwrap();
        // With a single dispatcher, tracing caches a callsite as disabled if the thread of another
        // test reaches it first.
        let _second_dispatcher = Dispatch::new(NoSubscriber::new());
        // The subscriber is thread-local, and the server runs on the thread of its test.
        let _subscriber_guard = tracing_subscriber::fmt()
            .with_max_level(Level::DEBUG)
            .with_writer(Arc::new(log_file.reopen().unwrap()))
            .set_default();
        let scenario = Scenario::new(pool).await;

        run_item_lifecycle(&scenario).await;

        let log = fs::read_to_string(log_file.path()).unwrap();
        assert!(log.contains("/asks/{id}/answers"), "the log has no request");
        assert!(!log.contains(&scenario.author.issue_access_token()));
        assert_anonymous(&scenario, &log);
    }
}
