//! The anonymity guarantees for interests, one module each.

use chrono::TimeDelta;
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use super::helpers::{deliver_interest, post_interest, send_interest, start_with_prime_sender};
use crate::{
    billing::helpers::get_prime_status,
    blocks::helpers::block_student,
    profile::helpers::update_profile,
    support::{MIGRATOR, ResponseExt, TestUser, get_id},
};

/// Every response through which a target learns of interests.
async fn read_target_views(target: &TestUser) -> [Value; 2] {
    [
        target.get_json("/interests").await,
        target.get_json("/badges").await,
    ]
}

async fn list_interests(target: &TestUser) -> Vec<Value> {
    serde_json::from_value(target.get_json("/interests").await["items"].take()).unwrap()
}

mod no_identity_on_the_wire {
    use super::*;

    #[sqlx::test(migrator = "MIGRATOR")]
    async fn received_interest_holds_only_the_grade(pool: PgPool) {
        let (app, sender, target) = start_with_prime_sender(pool, 30).await;
        app.create_student("Third").await;
        deliver_interest(&app, &sender, &target).await;

        let interests = list_interests(&target).await;

        let expected_interest = json!({ "id": interests[0]["id"], "gradeHint": 2, "visibleAt": "2027-03-03T09:05:00Z" });
        assert_eq!(interests, [expected_interest]);
    }

    #[sqlx::test(migrator = "MIGRATOR")]
    async fn sender_never_holds_the_id_that_the_target_sees(pool: PgPool) {
        let (app, sender, target) = start_with_prime_sender(pool, 30).await;
        let client_id = Uuid::new_v4();
        let response = post_interest(&sender, &target, client_id)
            .await
            .expect_json();
        app.deliver_anonymous_items();

        let sender_view = json!([client_id, response, sender.get_json("/coins/history").await]);

        let interests = list_interests(&target).await;
        assert!(
            !sender_view
                .to_string()
                .contains(interests[0]["id"].as_str().unwrap())
        );
    }

    #[sqlx::test(migrator = "MIGRATOR")]
    async fn notification_names_only_the_interest(pool: PgPool) {
        let (app, sender, target) = start_with_prime_sender(pool, 30).await;

        deliver_interest(&app, &sender, &target).await;

        let matching_rows = "notifications join interests on interests.id = subject_id";
        assert_eq!(app.count_rows(matching_rows).await, 1);
    }
}

mod no_timing_leak {
    use super::*;

    #[sqlx::test(migrator = "MIGRATOR")]
    async fn target_sees_no_change_before_the_delivery(pool: PgPool) {
        let (app, sender, target) = start_with_prime_sender(pool, 30).await;
        let views_before = read_target_views(&target).await;
        let mut socket = app.connect_socket(&target).await;

        send_interest(&sender, &target).await.assert_status_ok();
        app.clock.advance_by(TimeDelta::seconds(229));

        assert_eq!(read_target_views(&target).await, views_before);
        socket.assert_no_event().await;
    }

    #[sqlx::test(migrator = "MIGRATOR")]
    async fn interest_and_notification_arrive_at_the_end_of_the_interval(pool: PgPool) {
        let (app, sender, target) = start_with_prime_sender(pool, 30).await;

        send_interest(&sender, &target).await.assert_status_ok();
        app.clock.advance_by(TimeDelta::seconds(230));

        assert_eq!(list_interests(&target).await.len(), 1);
        assert_eq!(
            target.get_json("/badges").await["unreadNotificationCount"],
            1
        );
    }

    #[sqlx::test(migrator = "MIGRATOR")]
    async fn interests_of_one_interval_are_ordered_by_random_id(pool: PgPool) {
        let (app, _, target) = start_with_prime_sender(pool, 30).await;
        for index in 0..8 {
            let sender = app.create_student(&format!("Sender{index}")).await;
            app.grant_prime_with_coins(&sender, 10).await;
            send_interest(&sender, &target).await.assert_status_ok();
            app.clock.advance_by(TimeDelta::seconds(10));
        }
        app.deliver_anonymous_items();

        let interest_ids: Vec<Uuid> = list_interests(&target).await.iter().map(get_id).collect();

        assert_eq!(
            Vec::from_iter(interest_ids.iter().map(Uuid::get_version_num)),
            [4; 8]
        );
        assert!(interest_ids.iter().rev().is_sorted());
    }
}

mod no_leak_by_comparison {
    use super::*;

    #[sqlx::test(migrator = "MIGRATOR")]
    async fn blocking_the_sender_changes_no_interest(pool: PgPool) {
        let (app, sender, target) = start_with_prime_sender(pool, 30).await;
        app.insert_friendship(&sender, &target).await;
        deliver_interest(&app, &sender, &target).await;
        let views_before = read_target_views(&target).await;

        block_student(&target, &sender).await;

        assert_eq!(read_target_views(&target).await, views_before);
    }

    #[sqlx::test(migrator = "MIGRATOR")]
    async fn renaming_suspension_and_a_deletion_request_change_no_interest(pool: PgPool) {
        let (app, sender, target) = start_with_prime_sender(pool, 30).await;
        app.create_student("Third").await;
        deliver_interest(&app, &sender, &target).await;
        let views_before = read_target_views(&target).await;

        update_profile(&sender, json!({ "nickname": "Renamed" }))
            .await
            .assert_status_ok();
        app.insert_suspension(&sender).await;
        app.set_status(&sender, "deleting").await;

        assert_eq!(read_target_views(&target).await, views_before);
    }

    #[sqlx::test(migrator = "MIGRATOR")]
    async fn grade_hint_survives_a_change_of_school(pool: PgPool) {
        let (app, sender, target) = start_with_prime_sender(pool, 30).await;
        app.create_student("Third").await;
        deliver_interest(&app, &sender, &target).await;

        sqlx::query("update users set school_id = $2, grade = 1 where id = $1")
            .bind(sender.id)
            .bind(app.create_school().await)
            .execute(&app.pool)
            .await
            .unwrap();

        assert_eq!(list_interests(&target).await[0]["gradeHint"], 2);
    }

    #[sqlx::test(migrator = "MIGRATOR")]
    async fn grade_of_two_students_stays_hidden_when_a_third_joins(pool: PgPool) {
        let (app, sender, target) = start_with_prime_sender(pool, 30).await;
        deliver_interest(&app, &sender, &target).await;

        app.create_student("Third").await;

        assert_eq!(list_interests(&target).await[0]["gradeHint"], Value::Null);
    }

    #[sqlx::test(migrator = "MIGRATOR")]
    async fn suspended_student_still_receives(pool: PgPool) {
        let (app, sender, target) = start_with_prime_sender(pool, 30).await;
        app.insert_suspension(&target).await;

        deliver_interest(&app, &sender, &target).await;

        assert_eq!(list_interests(&target).await.len(), 1);
    }
}

mod nothing_fabricated_or_missold {
    use super::*;

    #[sqlx::test(migrator = "MIGRATOR")]
    async fn only_the_target_receives_the_interest(pool: PgPool) {
        let (app, sender, target) = start_with_prime_sender(pool, 30).await;
        let classmate = app.create_student("Third").await;

        deliver_interest(&app, &sender, &target).await;

        assert!(list_interests(&classmate).await.is_empty());
        assert!(list_interests(&sender).await.is_empty());
    }

    #[sqlx::test(migrator = "MIGRATOR")]
    async fn interest_in_a_student_who_opted_out_costs_nothing(pool: PgPool) {
        let (app, sender, target) = start_with_prime_sender(pool, 30).await;
        update_profile(&target, json!({ "acceptsInterest": false }))
            .await
            .assert_status_ok();

        let response = send_interest(&sender, &target).await;

        response.assert_error(403, "interest_not_accepted");
        assert_eq!(get_prime_status(&sender).await, (true, 30));
        assert_eq!(app.count_rows("interests").await, 0);
    }

    #[sqlx::test(migrator = "MIGRATOR")]
    async fn paid_interest_is_delivered_despite_a_later_block_and_opt_out(pool: PgPool) {
        let (app, sender, target) = start_with_prime_sender(pool, 30).await;
        send_interest(&sender, &target).await.assert_status_ok();

        block_student(&target, &sender).await;
        update_profile(&target, json!({ "acceptsInterest": false }))
            .await
            .assert_status_ok();
        app.deliver_anonymous_items();

        assert_eq!(list_interests(&target).await.len(), 1);
    }

    #[sqlx::test(migrator = "MIGRATOR")]
    async fn prime_reveals_nothing_more(pool: PgPool) {
        let (app, sender, target) = start_with_prime_sender(pool, 30).await;
        deliver_interest(&app, &sender, &target).await;
        let views_before = read_target_views(&target).await;

        app.grant_prime(&target).await;

        assert_eq!(read_target_views(&target).await, views_before);
    }
}
