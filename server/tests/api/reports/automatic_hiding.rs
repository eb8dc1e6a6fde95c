//! Hiding an item after reports by three students.

use futures_util::future::join_all;
use sqlx::PgPool;

use super::helpers::*;
use crate::{moderation::helpers::decide_case, support::MIGRATOR};

#[sqlx::test(migrator = "MIGRATOR")]
async fn two_reports_leave_a_post_visible(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;
    let post = school.create_target("post").await;

    school.add_reports(post, 2).await;

    assert!(is_post_visible(&school.reporter, post).await);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn third_report_hides_a_post_for_students_but_not_for_moderators(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;
    let post = school.create_target("post").await;

    school.add_reports(post, 3).await;

    assert!(!is_post_visible(&school.reporter, post).await);
    assert!(is_post_visible(&school.moderator, post).await);
    assert_eq!(school.list_cases().await[0]["visibility"], "hidden");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn three_concurrent_reports_hide_the_item(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;
    let nicknames = ["Jun", "Haneul", "Dohyun"];
    let friends =
        join_all(nicknames.map(|name| school.app.create_friend(&school.author, name))).await;

    for target_type in ["post", "comment", "ask"] {
        let target = school.create_target(target_type).await;
        join_all(
            friends
                .iter()
                .map(|friend| create_report(friend, target, "spam")),
        )
        .await;

        assert!(school.is_hidden(target).await, "{target_type}");
    }
    assert_eq!(school.app.count_rows("report_cases").await, 3);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn dismissed_reports_do_not_count(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;
    let post = school.create_target("post").await;
    school.add_reports(post, 2).await;
    decide_case(&school.moderator, school.get_case_id(post).await, "dismiss").await;

    school.add_reports(post, 2).await;

    assert!(!school.is_hidden(post).await);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn three_reports_leave_a_user_unchanged(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;
    let account = school.author.get_json("/me").await;

    school
        .add_reports(Target::from_user(&school.author), 3)
        .await;

    assert_eq!(school.author.get_json("/me").await, account);
}
