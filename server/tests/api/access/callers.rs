//! Sends every request of rules.txt as each kind of caller.

use sqlx::PgPool;

use super::{fixture::Fixture, rules::Caller, runner::assert_rules};
use crate::{
    blocks::helpers::block_student,
    deletion::helpers::{AnonymousText, request_deletion},
    leaks::view::View,
    support::{MIGRATOR, TestUser},
    verifications::helpers::{start_school_change, submit_id_photo},
};

/// Also asserts that the requests that succeed neither return nor change an item of the school.
async fn assert_school_isolation(fixture: &Fixture, outsider: &TestUser, caller: Caller) {
    let item_ids = ["own_ask", "anonymous_post", "thread"].map(|name| fixture.ids[name]);
    let student_view = View::capture(&fixture.student, &item_ids).await;
    let moderator_view = View::capture(&fixture.moderator, &item_ids).await;

    let bodies = assert_rules(fixture, Some(outsider), caller).await;

    for (name, id) in &fixture.ids {
        assert!(!bodies.contains(&id.to_string()), "a response has <{name}>");
    }
    student_view.assert_equal(&View::capture(&fixture.student, &item_ids).await);
    moderator_view.assert_equal(&View::capture(&fixture.moderator, &item_ids).await);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn student_can_call_everything_except_moderation(pool: PgPool) {
    let fixture = Fixture::new(pool).await;

    assert_rules(&fixture, Some(&fixture.student), Caller::Student).await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn moderator_can_moderate_and_read_the_board(pool: PgPool) {
    let fixture = Fixture::new(pool).await;

    assert_rules(&fixture, Some(&fixture.moderator), Caller::Moderator).await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn signed_out_caller_reaches_only_public_operations(pool: PgPool) {
    let fixture = Fixture::new(pool).await;

    assert_rules(&fixture, None, Caller::SignedOut).await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn unverified_student_reaches_only_the_account_and_verification(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let student = &fixture.student;

    start_school_change(student).await.assert_status_ok();

    assert_rules(&fixture, Some(student), Caller::Unverified).await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn pending_student_reaches_only_the_account_and_verification(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let (student, school_id) = (&fixture.student, fixture.app.school_id);

    start_school_change(student).await.assert_status_ok();
    submit_id_photo(student, school_id).await.assert_status_ok();

    assert_rules(&fixture, Some(student), Caller::Pending).await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn suspended_student_writes_nothing_that_others_receive(pool: PgPool) {
    let fixture = Fixture::new(pool).await;

    fixture.app.insert_suspension(&fixture.student).await;

    assert_rules(&fixture, Some(&fixture.student), Caller::Suspended).await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn deleting_account_reaches_only_public_operations(pool: PgPool) {
    let fixture = Fixture::new(pool).await;

    request_deletion(&fixture.student, AnonymousText::Keep).await;

    assert_rules(&fixture, Some(&fixture.student), Caller::Deleting).await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn blocked_student_reaches_only_the_anonymous_items_of_the_blockers(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let blockers = [&fixture.friend, &fixture.requester];
    for blocker in blockers {
        block_student(blocker, &fixture.student).await;
    }

    let bodies = assert_rules(&fixture, Some(&fixture.student), Caller::Blocked).await;

    for blocker in blockers {
        assert!(!bodies.contains(&blocker.id.to_string()));
    }
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn schoolmate_reaches_no_private_item(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let schoolmate = fixture.app.create_student("Sora").await;
    fixture.app.grant_prime_with_coins(&schoolmate, 10).await;

    assert_rules(&fixture, Some(&schoolmate), Caller::Schoolmate).await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn student_of_another_school_reaches_no_item(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let outsider = fixture.app.create_student_of_another_school("Sora").await;
    fixture.app.grant_prime_with_coins(&outsider, 10).await;

    assert_school_isolation(&fixture, &outsider, Caller::OtherSchoolStudent).await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn moderator_of_another_school_reaches_no_item(pool: PgPool) {
    let fixture = Fixture::new(pool).await;
    let other_school_id = fixture.app.create_school().await;
    let outsider = fixture.app.create_moderator(other_school_id).await;

    assert_school_isolation(&fixture, &outsider, Caller::OtherSchoolModerator).await;
}
