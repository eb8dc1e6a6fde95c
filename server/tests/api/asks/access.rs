//! Who may call each route of an Ask and its answers.

use serde_json::{Value, json};
use sqlx::PgPool;

use super::helpers::*;
use crate::{
    blocks::helpers::block_student,
    support::{MIGRATOR, ResponseExt, TestUser},
};

async fn assert_owner_routes_not_found(caller: &TestUser, ask: &Value, answer: &Value) {
    let responses = [
        caller.get(&get_answers_path(ask)).await,
        mark_answers_read(caller, ask, &answer["visibleAt"]).await,
        buy_hint(caller, answer).await,
        submit_mute(caller, answer).await,
        caller.delete(&get_answer_path(answer)).await,
        caller.delete(&get_ask_path(ask)).await,
    ];
    for response in responses {
        response.assert_error(404, "not_found");
    }
}

async fn assert_every_route_not_found(caller: &TestUser, ask: &Value, answer: &Value) {
    caller
        .get(&get_ask_path(ask))
        .await
        .assert_error(404, "not_found");
    submit_answer(caller, ask, "Hello")
        .await
        .assert_error(404, "not_found");
    assert_owner_routes_not_found(caller, ask, answer).await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn student_of_another_school_gets_404_on_every_route(pool: PgPool) {
    let (app, owner, friend) = start_with_friends(pool).await;
    let (ask, answer) = create_answered_ask(&app, &owner, &friend).await;
    let outsider = app.create_student_of_another_school("Jun").await;

    assert_every_route_not_found(&outsider, &ask, &answer).await;

    assert_eq!(
        owner.get_json(&get_answers_path(&ask)).await["items"],
        json!([answer])
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn schoolmate_who_is_no_friend_gets_404_on_every_route(pool: PgPool) {
    let (app, owner, friend) = start_with_friends(pool).await;
    let schoolmate = app.create_student("Jun").await;
    let (ask, answer) = create_answered_ask(&app, &owner, &friend).await;

    assert_every_route_not_found(&schoolmate, &ask, &answer).await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn friend_outside_the_audience_gets_404_on_every_route(pool: PgPool) {
    let (app, owner, friend) = start_with_friends(pool).await;
    let other_friend = app.create_friend(&owner, "Jun").await;
    let ask = submit_ask_to(&owner, &[friend.id]).await.expect_json();
    let answer = deliver_answer(&app, &owner, &friend, &ask).await;

    assert_every_route_not_found(&other_friend, &ask, &answer).await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn blocked_student_gets_404_on_every_route(pool: PgPool) {
    let (app, owner, friend) = start_with_friends(pool).await;
    let (ask, answer) = create_answered_ask(&app, &owner, &friend).await;

    block_student(&owner, &friend).await;

    assert_every_route_not_found(&friend, &ask, &answer).await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn audience_gets_404_on_the_routes_of_the_owner(pool: PgPool) {
    let (app, owner, friend) = start_with_friends(pool).await;
    let (ask, answer) = create_answered_ask(&app, &owner, &friend).await;

    assert_owner_routes_not_found(&friend, &ask, &answer).await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn deleted_ask_and_its_answers_are_404_for_everyone(pool: PgPool) {
    let (app, owner, friend) = start_with_friends(pool).await;
    let (ask, answer) = create_answered_ask(&app, &owner, &friend).await;

    owner
        .delete(&get_ask_path(&ask))
        .await
        .assert_status_success();

    assert_every_route_not_found(&owner, &ask, &answer).await;
    assert_every_route_not_found(&friend, &ask, &answer).await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn suspended_student_cannot_ask(pool: PgPool) {
    let (app, owner, _) = start_with_friends(pool).await;
    app.insert_suspension(&owner).await;

    submit_ask(&owner, QUESTION)
        .await
        .assert_error(403, "suspended");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn suspended_student_cannot_answer(pool: PgPool) {
    let (app, owner, friend) = start_with_friends(pool).await;
    let ask = create_ask(&owner).await;
    app.insert_suspension(&friend).await;

    submit_answer(&friend, &ask, "Hello")
        .await
        .assert_error(403, "suspended");
}
