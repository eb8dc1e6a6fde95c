//! A recipient who compares everything before and after a change to the author's account finds no
//! difference.

use serde_json::{Value, json};
use sqlx::PgPool;

use super::helpers::{AnonymousText, request_deletion};
use crate::{
    asks::helpers::{buy_hint, create_answered_ask, get_answers_path},
    board::helpers::{Authorship, create_comment, create_post, get_comments_path},
    inbox::helpers::DeliveredVote,
    interests::helpers::{deliver_interest, grant_prime_with_coins},
    support::{MIGRATOR, ResponseExt, TestApp, TestUser},
    verifications::school_change::{change_school, start_school_change},
};

/// One anonymous item of each kind, from the voter "Minseo" to the target of `vote`.
struct DeliveredItems {
    app: TestApp,
    vote: DeliveredVote,
    list_paths: [String; 8],
}

impl DeliveredItems {
    async fn create(pool: PgPool) -> Self {
        let app = TestApp::new(pool).await;
        let vote = DeliveredVote::create(&app).await;
        let (author, recipient) = (&vote.voter, &vote.target);

        let (ask, answer) = create_answered_ask(&app, recipient, author).await;
        grant_prime_with_coins(&app, author, 10).await;
        deliver_interest(&app, author, recipient).await;
        let anonymous_post = create_post(&app, author, Authorship::Anonymous).await;
        let recipient_post = create_post(&app, recipient, Authorship::Named).await;
        for post in [&anonymous_post, &recipient_post] {
            create_comment(&app, author, post, Authorship::Anonymous).await;
        }

        app.grant_coins(recipient, 250).await;
        buy_hint(recipient, &answer).await.assert_status_ok();
        vote.buy_class_hint().await.assert_status_ok();
        vote.buy_letter(0).await.assert_status_ok();

        let list_paths = [
            "/inbox".into(),
            "/interests".into(),
            "/me/asks".into(),
            "/notifications".into(),
            "/posts".into(),
            get_answers_path(&ask),
            get_comments_path(&anonymous_post),
            get_comments_path(&recipient_post),
        ];
        Self {
            app,
            vote,
            list_paths,
        }
    }

    fn get_author(&self) -> &TestUser {
        &self.vote.voter
    }

    async fn capture_recipient_view(&self) -> Value {
        let recipient = &self.vote.target;
        let mut view = json!({
            "/badges": recipient.get_json("/badges").await,
            "/inbox/summary": recipient.get_json("/inbox/summary").await,
        });
        for path in &self.list_paths {
            view[path] = recipient.get_json(path).await;
            assert!(view[path]["items"][0].is_object(), "{path} is empty");
        }
        view
    }

    async fn rename_author(&self) {
        let body = json!({ "nickname": "Haneul" });
        self.get_author()
            .patch("/me")
            .json(&body)
            .await
            .assert_status_ok();
    }
}

mod no_leak_by_comparison {
    use super::*;

    #[sqlx::test(migrator = "MIGRATOR")]
    async fn renaming_changes_no_delivered_item(pool: PgPool) {
        let items = DeliveredItems::create(pool).await;
        let view_before = items.capture_recipient_view().await;

        items.rename_author().await;

        assert_eq!(items.capture_recipient_view().await, view_before);
    }

    #[sqlx::test(migrator = "MIGRATOR")]
    async fn letter_bought_after_renaming_is_from_the_previous_nickname(pool: PgPool) {
        let items = DeliveredItems::create(pool).await;
        items.rename_author().await;

        let purchase = items.vote.buy_letter(1).await.expect_json();

        assert_eq!(
            purchase["vote"]["hints"]["nickname"]["letters"],
            json!(["M", "i"])
        );
    }

    #[sqlx::test(migrator = "MIGRATOR")]
    async fn unfinished_change_of_school_changes_no_delivered_item(pool: PgPool) {
        let items = DeliveredItems::create(pool).await;
        let view_before = items.capture_recipient_view().await;

        start_school_change(items.get_author())
            .await
            .assert_status_ok();

        assert_eq!(items.capture_recipient_view().await, view_before);
    }

    #[sqlx::test(migrator = "MIGRATOR")]
    async fn change_of_school_changes_no_delivered_item(pool: PgPool) {
        let items = DeliveredItems::create(pool).await;
        let view_before = items.capture_recipient_view().await;

        change_school(items.get_author(), items.app.create_school().await).await;

        assert_eq!(items.capture_recipient_view().await, view_before);
    }

    #[sqlx::test(migrator = "MIGRATOR")]
    async fn deletion_request_changes_no_delivered_item(pool: PgPool) {
        let items = DeliveredItems::create(pool).await;
        let view_before = items.capture_recipient_view().await;

        request_deletion(items.get_author(), AnonymousText::Erase).await;

        assert_eq!(items.capture_recipient_view().await, view_before);
    }
}
