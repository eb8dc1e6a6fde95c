//! Creating an Ask for all friends or for chosen ones.

use futures_util::future::join_all;
use serde_json::json;
use sqlx::PgPool;

use super::helpers::*;
use crate::{
    notifications::helpers::list_notification_kinds,
    support::{MIGRATOR, ResponseExt, get_id},
};

#[sqlx::test(migrator = "MIGRATOR")]
async fn new_ask_is_listed_for_its_owner(pool: PgPool) {
    let (_app, owner, _) = start_with_friends(pool).await;

    let ask = submit_ask(&owner, "  Which club suits me? ")
        .await
        .expect_json();

    assert_eq!(ask["text"], "Which club suits me?");
    assert_eq!(owner.get_json("/me/asks").await["items"], json!([ask]));
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn share_url_is_under_the_public_url(pool: PgPool) {
    let (_app, owner, _) = start_with_friends(pool).await;

    let ask = create_ask(&owner).await;

    assert_eq!(
        ask["shareUrl"],
        format!("https://hallnote.test/links/ask/{}", get_id(&ask))
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn only_the_audience_is_notified(pool: PgPool) {
    let (app, owner, friend) = start_with_friends(pool).await;
    app.create_friend(&owner, "Jun").await;

    submit_ask_to(&owner, &[friend.id, friend.id])
        .await
        .assert_status_ok();

    assert_eq!(list_notification_kinds(&app, &friend).await, ["ask"]);
    assert_eq!(app.count_rows("notifications").await, 1);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn concurrent_retries_create_one_ask(pool: PgPool) {
    let (app, owner, _) = start_with_friends(pool).await;
    let request = build_ask_request(QUESTION);

    let responses =
        join_all((0..3).map(|_| owner.post("/asks").json(&request).into_future())).await;

    for response in &responses {
        assert_eq!(response.expect_json(), responses[0].expect_json());
    }
    assert_eq!(app.count_rows("asks").await, 1);
    assert_eq!(app.count_rows("notifications").await, 1);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn audience_with_a_student_who_is_no_friend_is_refused(pool: PgPool) {
    let (app, owner, friend) = start_with_friends(pool).await;
    let schoolmate = app.create_student("Jun").await;

    let response = submit_ask_to(&owner, &[friend.id, schoolmate.id]).await;

    response.assert_error(403, "not_friends");
    assert_eq!(app.count_rows("asks").await, 0);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn empty_selected_audience_is_refused(pool: PgPool) {
    let (_app, owner, _) = start_with_friends(pool).await;

    submit_ask_to(&owner, &[])
        .await
        .assert_error(400, "invalid_request");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn ask_for_all_friends_with_audience_ids_is_refused(pool: PgPool) {
    let (_app, owner, friend) = start_with_friends(pool).await;
    let mut request = build_ask_request(QUESTION);
    request["audienceIds"] = json!([friend.id]);

    let response = owner.post("/asks").json(&request).await;

    response.assert_error(400, "invalid_request");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn eleventh_ask_in_an_hour_is_refused(pool: PgPool) {
    let (_app, owner, _) = start_with_friends(pool).await;
    for _ in 0..10 {
        create_ask(&owner).await;
    }

    submit_ask(&owner, QUESTION)
        .await
        .assert_error(429, "rate_limited");
}
