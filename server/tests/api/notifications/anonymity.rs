//! The anonymity guarantees for notifications, one module each.

use sqlx::PgPool;

use crate::{
    asks::helpers::{create_ask, send_answer},
    interests::helpers::send_interest,
    support::{MIGRATOR, TestApp, TestUser},
    votes::helpers::{cast_vote, create_voter},
};

const ANSWER_TEXT: &str = "Quiet, then funny";

/// "Minseo" sends an interest, an answer and a vote, in that order. Returns the app, that author
/// and the recipient.
async fn start_with_undelivered_items(pool: PgPool) -> (TestApp, TestUser, TestUser) {
    let app = TestApp::new(pool).await;
    let (author, mut friends) = create_voter(&app, 4).await;
    let recipient = friends.remove(0);
    app.grant_prime_with_coins(&author, 10).await;
    send_interest(&author, &recipient).await.assert_status_ok();
    send_answer(&author, &create_ask(&recipient).await, ANSWER_TEXT).await;
    cast_vote(&author, &recipient).await;
    (app, author, recipient)
}

mod no_identity_on_the_wire {
    use super::*;
    use crate::{
        board::helpers::{Authorship, create_comment, create_post},
        notifications::helpers::collect_published_events,
    };

    #[sqlx::test(migrator = "MIGRATOR")]
    async fn list_and_events_hold_neither_the_author_nor_the_text(pool: PgPool) {
        let (app, author, recipient) = start_with_undelivered_items(pool).await;
        let post = create_post(&app, &recipient, Authorship::Named).await;
        let comment = create_comment(&app, &author, &post, Authorship::Anonymous).await;
        app.deliver_anonymous_items();

        let page = recipient.get_json("/notifications").await;
        let events = collect_published_events(&app, &recipient).await;

        assert_eq!(
            (page["items"].as_array().unwrap().len(), events.len()),
            (4, 4)
        );
        let received_text = format!("{page}{events:?}");
        let author_id = author.id.to_string();
        let comment_text = comment["text"].as_str().unwrap();
        for secret in [
            "Minseo",
            &author_id,
            &author.email,
            ANSWER_TEXT,
            comment_text,
        ] {
            assert!(
                !received_text.contains(secret),
                "{secret} is in {received_text}"
            );
        }
    }
}

mod no_timing_leak {
    use chrono::TimeDelta;
    use serde_json::json;

    use super::*;
    use crate::{
        notifications::helpers::{assert_notified, build_event, collect_published_events},
        support::{list_field, list_page_ids},
        votes::helpers::cast_votes,
    };

    #[sqlx::test(migrator = "MIGRATOR")]
    async fn nothing_shows_one_second_before_the_interval_ends(pool: PgPool) {
        let (app, _, recipient) = start_with_undelivered_items(pool).await;

        app.clock.advance_by(TimeDelta::seconds(229));

        assert_notified(&app, &recipient, None).await;
    }

    #[sqlx::test(migrator = "MIGRATOR")]
    async fn every_time_is_the_end_of_the_interval(pool: PgPool) {
        let (app, _, recipient) = start_with_undelivered_items(pool).await;

        app.clock.advance_by(TimeDelta::seconds(230));

        let times = list_field(&recipient, "/notifications", "visibleAt").await;
        assert_eq!(times, json!(vec!["2027-03-03T09:05:00Z"; 3]));
    }

    #[sqlx::test(migrator = "MIGRATOR")]
    async fn events_are_ordered_by_kind_and_not_by_writing_time(pool: PgPool) {
        let (app, _, recipient) = start_with_undelivered_items(pool).await;
        app.deliver_anonymous_items();

        let events = collect_published_events(&app, &recipient).await;

        assert_eq!(events, ["vote", "answer", "interest"].map(build_event));
    }

    #[sqlx::test(migrator = "MIGRATOR")]
    async fn list_is_ordered_by_random_id_within_an_interval(pool: PgPool) {
        let (app, author, recipient) = start_with_undelivered_items(pool).await;
        cast_votes(&author, &recipient, 7).await;
        app.deliver_anonymous_items();

        let ids = list_page_ids(&recipient.get_json("/notifications").await);

        assert_eq!(ids.len(), 10);
        assert!(ids.iter().rev().is_sorted());
        assert!(ids.iter().all(|id| id.get_version_num() == 4));
    }
}
