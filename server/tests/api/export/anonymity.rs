//! The anonymity guarantees for the export, one module each.

use serde_json::{Value, json};
use sqlx::PgPool;

use super::helpers::fetch_export;
use crate::{
    asks::helpers::{
        buy_hint, create_answered_ask, create_ask, mute_sender, send_answer, start_with_friends,
    },
    board::helpers::{Authorship, create_comment, create_post, get_like_path},
    friends::helpers::remove_friend,
    inbox::helpers::DeliveredVote,
    interests::helpers::{deliver_interest, send_interest},
    reports::helpers::{Target, create_report},
    support::{MIGRATOR, TestApp},
    votes::helpers::{cast_vote, create_voter},
};

mod no_identity_on_the_wire {
    use super::*;

    #[sqlx::test(migrator = "MIGRATOR")]
    async fn export_of_a_recipient_holds_nothing_of_an_anonymous_author(pool: PgPool) {
        let app = TestApp::new(pool).await;
        let vote = DeliveredVote::create(&app).await;
        let (author, recipient) = (&vote.voter, &vote.target);
        create_answered_ask(&app, recipient, author).await;
        let (_, muted_answer) = create_answered_ask(&app, recipient, author).await;
        mute_sender(recipient, &muted_answer).await;
        let post = create_post(&app, author, Authorship::Anonymous).await;
        recipient
            .put(&get_like_path(&post))
            .await
            .assert_status_ok();
        let comment = create_comment(&app, author, &post, Authorship::Anonymous).await;
        create_report(recipient, Target::new("comment", &comment), "spam").await;
        app.grant_prime_with_coins(author, 10).await;
        deliver_interest(&app, author, recipient).await;
        remove_friend(recipient, author).await;

        let export = fetch_export(recipient).await.to_string();

        for identifier in [&author.id.to_string(), &author.email, "Minseo"] {
            assert!(!export.contains(identifier), "{identifier} is in {export}");
        }
    }

    #[sqlx::test(migrator = "MIGRATOR")]
    async fn export_of_a_voter_lacks_the_id_that_the_target_sees(pool: PgPool) {
        let app = TestApp::new(pool).await;
        let vote = DeliveredVote::create(&app).await;

        let export = fetch_export(&vote.voter).await.to_string();

        assert!(!export.contains(&vote.id.to_string()));
    }

    #[sqlx::test(migrator = "MIGRATOR")]
    async fn vote_has_only_the_hints_that_the_inbox_shows(pool: PgPool) {
        let app = TestApp::new(pool).await;
        let vote = DeliveredVote::create(&app).await;
        app.grant_coins(&vote.target, 100).await;
        vote.buy_letter(0).await.assert_status_ok();

        let export = fetch_export(&vote.target).await;

        assert_eq!(export["receivedVotes"], json!([vote.get_json().await]));
    }

    #[sqlx::test(migrator = "MIGRATOR")]
    async fn grade_of_an_answer_appears_once_its_hint_is_open(pool: PgPool) {
        let (app, owner, author) = start_with_friends(pool).await;
        let (_, answer) = create_answered_ask(&app, &owner, &author).await;
        let fetch_grade_hint = async || {
            fetch_export(&owner).await["records"]["asks"][0]["answers"][0]["gradeHint"].take()
        };
        assert_eq!(fetch_grade_hint().await, Value::Null);

        app.grant_coins(&owner, 20).await;
        buy_hint(&owner, &answer).await.assert_status_ok();

        assert_eq!(fetch_grade_hint().await, 2);
    }
}

mod no_timing_leak {
    use super::*;

    #[sqlx::test(migrator = "MIGRATOR")]
    async fn undelivered_items_do_not_change_the_export(pool: PgPool) {
        let app = TestApp::new(pool).await;
        let (author, friends) = create_voter(&app, 4).await;
        let recipient = &friends[0];
        let ask = create_ask(recipient).await;
        app.grant_prime_with_coins(&author, 10).await;
        let export_before = fetch_export(recipient).await;

        cast_vote(&author, recipient).await;
        send_answer(&author, &ask, "Quiet, then funny").await;
        send_interest(&author, recipient).await.assert_status_ok();

        assert_eq!(fetch_export(recipient).await, export_before);
    }
}

mod no_leak_by_comparison {
    use super::*;

    #[sqlx::test(migrator = "MIGRATOR")]
    async fn author_cannot_tell_what_the_owner_did_with_an_answer(pool: PgPool) {
        let (app, owner, author) = start_with_friends(pool).await;
        let (_, answer) = create_answered_ask(&app, &owner, &author).await;
        let export_before = fetch_export(&author).await;

        app.grant_prime(&owner).await;
        buy_hint(&owner, &answer).await.assert_status_ok();
        mute_sender(&owner, &answer).await;

        assert_eq!(fetch_export(&author).await, export_before);
    }
}
