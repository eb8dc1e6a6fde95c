//! The anonymity guarantees for votes, one module each.

use chrono::TimeDelta;
use serde_json::{Value, json};
use sqlx::{AssertSqlSafe, PgPool};
use uuid::Uuid;

use super::helpers::{
    cast_vote, cast_votes, create_friends, create_voter, get_coins, list_option_ids, shuffle_poll,
    skip_poll,
};
use crate::{
    inbox::helpers::DeliveredVote,
    support::{MIGRATOR, ResponseExt, StudentOptions, TestApp, TestUser, list_page_ids},
};

async fn create_third_grader(app: &TestApp, nickname: &str) -> TestUser {
    app.create_student_with(
        nickname,
        StudentOptions {
            grade: 3,
            ..StudentOptions::default()
        },
    )
    .await
}

/// Every response through which a target learns of votes.
async fn read_target_views(target: &TestUser) -> [Value; 3] {
    [
        target.get_json("/inbox").await,
        target.get_json("/inbox/summary").await,
        target.get_json("/badges").await,
    ]
}

mod no_identity_on_the_wire {
    use super::*;

    #[sqlx::test(migrator = "MIGRATOR")]
    async fn received_vote_holds_only_the_gender_and_the_grade(pool: PgPool) {
        let app = TestApp::new(pool).await;
        let vote = DeliveredVote::create(&app).await;

        let body = vote.get_json().await;

        let expected_body = json!({
            "id": vote.id,
            "question": body["question"],
            "voterGender": "f",
            "isRead": false,
            "visibleAt": "2027-03-03T09:05:00Z",
            "hints": {
                "grade": 2,
                "class": { "status": "locked", "price": 30, "classNo": null },
                "nickname": { "status": "locked", "price": 100, "letters": [] },
            },
        });
        assert_eq!(body, expected_body);
    }

    #[sqlx::test(migrator = "MIGRATOR")]
    async fn no_response_to_the_target_names_the_voter_or_another_option(pool: PgPool) {
        let app = TestApp::new(pool).await;
        let vote = DeliveredVote::create(&app).await;
        app.grant_coins(&vote.target, 130).await;
        let identifiers: Vec<String> =
            sqlx::query_scalar("select unnest(array[id::text, nickname, email]) from users")
                .fetch_all(&app.pool)
                .await
                .unwrap();

        let responses = json!([
            vote.buy_class_hint().await.expect_json(),
            vote.buy_letter(0).await.expect_json(),
            vote.buy_letter(1).await.text(),
            read_target_views(&vote.target).await,
        ])
        .to_string();

        assert_eq!(
            identifiers
                .iter()
                .find(|identifier| responses.contains(*identifier)),
            None
        );
    }

    #[sqlx::test(migrator = "MIGRATOR")]
    async fn refusal_of_a_later_letter_does_not_reveal_the_length(pool: PgPool) {
        let app = TestApp::new(pool).await;
        let vote = DeliveredVote::create(&app).await;

        let inside_nickname = vote.buy_letter(3).await;
        let past_nickname = vote.buy_letter(30).await;

        inside_nickname.assert_error(409, "hint_unavailable");
        assert_eq!(inside_nickname.text(), past_nickname.text());
    }

    #[sqlx::test(migrator = "MIGRATOR")]
    async fn poll_option_holds_only_the_public_profile(pool: PgPool) {
        let app = TestApp::new(pool).await;
        let (voter, _) = create_voter(&app, 4).await;

        let option = &voter.get_json("/votes/next").await["options"][0];

        let expected_option =
            json!({ "id": option["id"], "nickname": option["nickname"], "avatarUrl": null });
        assert_eq!(*option, expected_option);
    }
}

mod no_timing_leak {
    use super::*;

    #[sqlx::test(migrator = "MIGRATOR")]
    async fn target_sees_no_change_before_the_delivery(pool: PgPool) {
        let app = TestApp::new(pool).await;
        let (voter, friends) = create_voter(&app, 4).await;
        let views_before = read_target_views(&friends[0]).await;

        cast_vote(&voter, &friends[0]).await;
        app.clock.advance_by(TimeDelta::seconds(229));

        assert_eq!(read_target_views(&friends[0]).await, views_before);
    }

    #[sqlx::test(migrator = "MIGRATOR")]
    async fn vote_and_notification_arrive_at_the_end_of_the_interval(pool: PgPool) {
        let app = TestApp::new(pool).await;
        let (voter, friends) = create_voter(&app, 4).await;

        cast_vote(&voter, &friends[0]).await;
        app.clock.advance_by(TimeDelta::seconds(230));

        let expected_badges = json!({ "unreadVoteCount": 1, "unreadNotificationCount": 1 });
        friends[0]
            .get("/badges")
            .await
            .assert_json_contains(&expected_badges);
    }

    #[sqlx::test(migrator = "MIGRATOR")]
    async fn undelivered_vote_is_not_found_on_any_route(pool: PgPool) {
        let app = TestApp::new(pool).await;
        let vote = DeliveredVote::create(&app).await;
        app.clock.advance_by(TimeDelta::minutes(-5));

        for response in vote.request_every_route(&vote.target).await {
            response.assert_error(404, "not_found");
        }
    }

    #[sqlx::test(migrator = "MIGRATOR")]
    async fn votes_of_one_interval_are_ordered_by_random_id(pool: PgPool) {
        let app = TestApp::new(pool).await;
        let (voter, friends) = create_voter(&app, 4).await;
        for _ in 0..8 {
            cast_vote(&voter, &friends[0]).await;
            app.clock.advance_by(TimeDelta::seconds(10));
        }
        app.deliver_anonymous_items();

        let vote_ids = list_page_ids(&friends[0].get_json("/inbox").await);

        assert_eq!(
            vote_ids
                .iter()
                .map(Uuid::get_version_num)
                .collect::<Vec<_>>(),
            [4; 8]
        );
        assert!(vote_ids.iter().rev().is_sorted());
    }

    /// Of 5 friends with equal weights, each is left out of a draw with probability 0.2, and one
    /// with 12 counted votes with probability 0.6. Either count crosses 55 less than once in 10^6.
    #[sqlx::test(migrator = "MIGRATOR")]
    async fn draw_reacts_to_votes_only_after_their_delivery(pool: PgPool) {
        let app = TestApp::new(pool).await;
        let (voter, friends) = create_voter(&app, 4).await;
        let observer = app.create_friend(&friends[0], "Observer").await;
        create_friends(&app, &observer, 4).await;
        cast_votes(&voter, &friends[0], 12).await;

        let omissions_before = count_omissions(&observer, &friends[0]).await;
        app.clock.advance_by(TimeDelta::hours(1));
        let omissions_after = count_omissions(&observer, &friends[0]).await;

        assert!(
            omissions_before < 55,
            "omissions_before: {omissions_before}"
        );
        assert!(omissions_after > 55, "omissions_after: {omissions_after}");
    }

    async fn count_omissions(observer: &TestUser, friend: &TestUser) -> usize {
        let mut poll = observer.get_json("/votes/next").await;
        let mut omission_count = 0;
        for _ in 0..145 {
            poll = skip_poll(observer, &poll).await.expect_json();
            omission_count += usize::from(!list_option_ids(&poll).contains(&friend.id));
        }
        omission_count
    }
}

mod no_leak_by_comparison {
    use super::*;

    async fn update_account(app: &TestApp, user: &TestUser, assignments: &str) {
        sqlx::query(AssertSqlSafe(format!(
            "update users set {assignments} where id = $1"
        )))
        .bind(user.id)
        .execute(&app.pool)
        .await
        .unwrap();
    }

    #[sqlx::test(migrator = "MIGRATOR")]
    async fn hints_describe_the_voter_at_the_time_of_the_vote(pool: PgPool) {
        let app = TestApp::new(pool).await;
        let vote = DeliveredVote::create(&app).await;
        app.grant_coins(&vote.target, 130).await;
        let school_id = app.create_school().await;
        let assignments = format!(
            "nickname = 'Zed', gender = 'x', grade = 1, class_no = 1, school_id = '{school_id}'"
        );

        update_account(&app, &vote.voter, &assignments).await;

        vote.buy_class_hint().await.assert_status_ok();
        vote.buy_letter(0).await.assert_json_contains(&json!({ "vote": {
            "voterGender": "f",
            "hints": { "grade": 2, "class": { "classNo": 7 }, "nickname": { "letters": ["M"] } },
        }}));
    }

    #[sqlx::test(migrator = "MIGRATOR")]
    async fn unfriending_suspension_and_a_deletion_request_change_no_vote(pool: PgPool) {
        let app = TestApp::new(pool).await;
        let vote = DeliveredVote::create(&app).await;
        let views_before = read_target_views(&vote.target).await;

        app.delete_friendships(&vote.voter).await;
        app.insert_suspension(&vote.voter).await;
        app.set_status(&vote.voter, "deleting").await;

        assert_eq!(read_target_views(&vote.target).await, views_before);
    }

    #[sqlx::test(migrator = "MIGRATOR")]
    async fn grade_of_two_students_stays_hidden_when_a_third_joins(pool: PgPool) {
        let app = TestApp::new(pool).await;
        create_third_grader(&app, "Second").await;
        let vote = DeliveredVote::create_from(&app, create_third_grader(&app, "First").await).await;

        create_third_grader(&app, "Third").await;

        assert_eq!(vote.get_json().await["hints"]["grade"], Value::Null);
    }

    #[sqlx::test(migrator = "MIGRATOR")]
    async fn grade_of_three_students_stays_shown_when_one_leaves(pool: PgPool) {
        let app = TestApp::new(pool).await;
        create_third_grader(&app, "Second").await;
        let classmate = create_third_grader(&app, "Third").await;
        let vote = DeliveredVote::create_from(&app, create_third_grader(&app, "First").await).await;

        app.set_status(&classmate, "deleting").await;

        assert_eq!(vote.get_json().await["hints"]["grade"], 3);
    }

    #[sqlx::test(migrator = "MIGRATOR")]
    async fn suspended_friend_stays_in_polls_and_receives_votes(pool: PgPool) {
        let app = TestApp::new(pool).await;
        let (voter, friends) = create_voter(&app, 4).await;
        app.insert_suspension(&friends[0]).await;

        cast_vote(&voter, &friends[0]).await;
        app.deliver_anonymous_items();

        assert_eq!(friends[0].get_json("/inbox/summary").await["voteCount"], 1);
    }
}

mod sender_knows_before_sending {
    use super::*;

    #[sqlx::test(migrator = "MIGRATOR")]
    async fn poll_calls_for_the_disclosure_until_the_first_vote(pool: PgPool) {
        let app = TestApp::new(pool).await;
        let (voter, friends) = create_voter(&app, 4).await;
        let first_poll = voter.get_json("/votes/next").await;

        let poll_after_skip = skip_poll(&voter, &first_poll).await.expect_json();
        let response = cast_vote(&voter, &friends[0]).await;

        assert_eq!(poll_after_skip["hasVotedBefore"], false);
        assert_eq!(response["next"]["hasVotedBefore"], true);
    }
}

mod nothing_fabricated_or_missold {
    use super::*;

    #[sqlx::test(migrator = "MIGRATOR")]
    async fn only_the_chosen_option_receives_anything(pool: PgPool) {
        let app = TestApp::new(pool).await;
        let (voter, friends) = create_voter(&app, 4).await;
        let poll = voter.get_json("/votes/next").await;
        let shuffled_poll = shuffle_poll(&voter, &poll).await.expect_json();
        skip_poll(&voter, &shuffled_poll).await.assert_status_ok();

        cast_vote(&voter, &friends[0]).await;

        let recipient_ids: Vec<Uuid> = sqlx::query_scalar(
            "select target_id from votes union all select user_id from notification_queue",
        )
        .fetch_all(&app.pool)
        .await
        .unwrap();
        assert_eq!(recipient_ids, [friends[0].id; 2]);
    }

    #[sqlx::test(migrator = "MIGRATOR")]
    async fn hints_of_an_erased_voter_are_not_sold(pool: PgPool) {
        let app = TestApp::new(pool).await;
        let vote = DeliveredVote::create(&app).await;
        app.grant_coins(&vote.target, 130).await;
        sqlx::query(
            "update votes set voter_id = null, voter_class_no = null, voter_nickname = null",
        )
        .execute(&app.pool)
        .await
        .unwrap();

        vote.buy_class_hint()
            .await
            .assert_error(409, "hint_unavailable");
        vote.buy_letter(0)
            .await
            .assert_error(409, "hint_unavailable");

        assert_eq!(get_coins(&vote.target).await, 130);
    }

    #[sqlx::test(migrator = "MIGRATOR")]
    async fn prime_reveals_nothing_more(pool: PgPool) {
        let app = TestApp::new(pool).await;
        let vote = DeliveredVote::create(&app).await;
        let body_before = vote.get_json().await;

        app.grant_prime(&vote.target).await;

        assert_eq!(vote.get_json().await, body_before);
    }
}
