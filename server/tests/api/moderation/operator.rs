//! The operator's subcommands.

use chrono::TimeDelta;
use hallnote_server::moderation::operator::{
    moderators::{grant_moderator, revoke_moderator},
    queues::list_queues,
    school_settings::{SchoolSettingChanges, configure_school},
};
use sqlx::PgPool;

use super::helpers::list_actions;
use crate::{
    reports::helpers::ModeratedSchool,
    support::{MIGRATOR, ResponseExt, TestApp},
    verifications::helpers::{create_applicant, submit_id_photo},
};

async fn get_school_code(app: &TestApp) -> String {
    sqlx::query_scalar("select school_code from schools where id = $1")
        .bind(app.school_id)
        .fetch_one(&app.pool)
        .await
        .unwrap()
}

async fn grant_role(app: &TestApp, email: &str) -> anyhow::Result<String> {
    grant_moderator(
        &app.pool,
        email,
        &get_school_code(app).await,
        app.state.clock.now(),
    )
    .await
}

async fn list_queue_lines(app: &TestApp) -> Vec<String> {
    let table = list_queues(&app.pool, app.state.clock.now()).await.unwrap();
    table.lines().skip(1).map(String::from).collect()
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn grant_creates_an_account_with_a_normalized_email(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;

    grant_role(&school.app, " Staff@School.test ")
        .await
        .unwrap();

    let source = "moderators join users using (id) where email = 'staff@school.test'";
    assert_eq!(school.app.count_rows(source).await, 1);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn grant_converts_an_account_that_has_only_signed_in(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;
    let account = school.app.create_account().await;

    grant_role(&school.app, &account.email).await.unwrap();

    account.get("/moderation/cases").await.assert_status_ok();
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn grant_is_idempotent(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;

    assert!(
        grant_role(&school.app, &school.moderator.email)
            .await
            .is_ok()
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn grant_refuses_a_student_in_any_status(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;

    for status in ["verified", "unverified", "pending", "rejected", "deleting"] {
        school.app.set_status(&school.author, status).await;

        let error = grant_role(&school.app, &school.author.email)
            .await
            .unwrap_err();
        assert!(
            error.to_string().contains("belongs to a student"),
            "{status}"
        );
    }
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn grant_refuses_a_moderator_of_another_school(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;
    let outsider = school.app.create_moderator_of_another_school().await;

    assert!(grant_role(&school.app, &outsider.email).await.is_err());
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn grant_names_an_unknown_school_code(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;
    let now = school.app.state.clock.now();

    let result = grant_moderator(&school.app.pool, "staff@school.test", "X1", now).await;

    assert_eq!(
        result.unwrap_err().to_string(),
        r#"no school has the code "X1""#
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn revocation_ends_the_sessions(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;

    revoke_moderator(&school.app.pool, &school.moderator.email)
        .await
        .unwrap();

    school
        .moderator
        .get("/moderation/cases")
        .await
        .assert_error(401, "unauthenticated");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn revocation_keeps_the_history(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;
    let second_moderator = school.app.create_moderator(school.app.school_id).await;
    school.decide_new_case("post", "hide").await;
    let actions = list_actions(&second_moderator).await;

    revoke_moderator(&school.app.pool, &school.moderator.email)
        .await
        .unwrap();

    assert_eq!(list_actions(&second_moderator).await, actions);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn revocation_refuses_a_student(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;
    let result = revoke_moderator(&school.app.pool, &school.author.email).await;

    assert!(result.is_err());
    assert_eq!(school.author.get_json("/me").await["status"], "verified");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn configuration_changes_only_the_given_setting(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;
    let changes = SchoolSettingChanges {
        anonymous_posts: Some(false),
        ..SchoolSettingChanges::default()
    };

    let output = configure_school(
        &school.app.pool,
        &get_school_code(&school.app).await,
        changes,
    )
    .await;

    assert_eq!(
        output.unwrap(),
        "Test High School: location check on, anonymous posts off"
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn queue_table_shows_the_waiting_work_of_schools_in_use(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;
    let app = &school.app;
    app.create_school().await;
    school.create_case("post").await;
    submit_id_photo(&create_applicant(app).await, app.school_id).await;
    app.clock.advance_by(TimeDelta::hours(5));

    let lines = list_queue_lines(app).await;

    let code = get_school_code(app).await;
    assert_eq!(
        lines,
        [format!(
            "    1       0              1     5 h           1  {code} Test High School"
        )]
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn queue_table_flags_a_school_with_no_moderator(pool: PgPool) {
    let school = ModeratedSchool::new(pool).await;

    revoke_moderator(&school.app.pool, &school.moderator.email)
        .await
        .unwrap();

    assert!(list_queue_lines(&school.app).await[0].ends_with("NO MODERATOR"));
}
