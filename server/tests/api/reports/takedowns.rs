//! The report reason "This is about me".

use chrono::TimeDelta;
use futures_util::future::join_all;
use hallnote_server::moderation::operator::moderators::revoke_moderator;
use sqlx::PgPool;

use super::helpers::*;
use crate::{moderation::helpers::decide_case, support::MIGRATOR};

/// Reports `target` as "This is about me" and returns whether that hid it.
async fn request_takedown(school: &ModeratedSchool, target: Target) -> bool {
    let receipt = create_report(&school.reporter, target, "about_me").await;
    let is_hidden = school.is_hidden(target).await;
    assert_eq!(receipt["isTakedown"], is_hidden);
    is_hidden
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn one_report_hides_a_post(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;

    assert!(request_takedown(&school, school.create_target("post").await).await);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn one_report_hides_a_comment(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;

    assert!(request_takedown(&school, school.create_target("comment").await).await);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn ask_gets_an_ordinary_report(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;

    assert!(!request_takedown(&school, school.create_target("ask").await).await);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn retry_returns_the_first_receipt(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;
    let post = school.create_target("post").await;
    request_takedown(&school, post).await;

    assert!(request_takedown(&school, post).await);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn second_request_within_a_day_is_an_ordinary_report(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;

    request_takedown(&school, school.create_target("post").await).await;

    school.app.clock.advance_by(TimeDelta::hours(23));

    assert!(!request_takedown(&school, school.create_target("post").await).await);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn takedown_is_available_again_after_a_day(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;

    request_takedown(&school, school.create_target("post").await).await;

    school.app.clock.advance_by(TimeDelta::days(1));

    assert!(request_takedown(&school, school.create_target("post").await).await);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn concurrent_requests_hide_one_post(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;
    let posts = join_all((0..3).map(|_| school.create_target("post"))).await;

    join_all(posts.iter().map(|&post| request_takedown(&school, post))).await;

    assert_eq!(school.app.count_rows("posts where hidden").await, 1);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn school_without_a_moderator_gets_an_ordinary_report(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;

    revoke_moderator(&school.app.pool, &school.moderator.email)
        .await
        .unwrap();

    assert!(!request_takedown(&school, school.create_target("post").await).await);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn kept_post_gets_an_ordinary_report(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;
    let post = school.create_target("post").await;
    school.add_reports(post, 1).await;

    decide_case(&school.moderator, school.get_case_id(post).await, "dismiss").await;

    assert!(!request_takedown(&school, post).await);
}
