//! The job that deletes unused uploads.

use chrono::TimeDelta;
use hallnote_server::uploads::{cleanup::delete_unused_uploads, store::open_upload_store};
use sqlx::PgPool;
use url::Url;

use super::helpers::{
    attach_photo, count_objects, discard_photo, start_app_with_failing_store, upload_photo,
};
use crate::support::{MIGRATOR, TestApp};

#[sqlx::test(migrator = "MIGRATOR")]
async fn discarded_upload_loses_its_objects_and_its_row(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let student = app.create_student("Yuna").await;
    discard_photo(&app, &upload_photo(&student).await).await;

    delete_unused_uploads(&app.state).await.unwrap();

    assert_eq!(count_objects(&app).await, 0);
    assert_eq!(app.count_rows("uploads").await, 0);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn unattached_upload_is_deleted_after_a_day(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let student = app.create_student("Yuna").await;
    upload_photo(&student).await;

    app.clock.advance_by(TimeDelta::hours(23));
    delete_unused_uploads(&app.state).await.unwrap();
    assert_eq!(count_objects(&app).await, 2);

    app.clock.advance_by(TimeDelta::hours(1));
    delete_unused_uploads(&app.state).await.unwrap();
    assert_eq!(count_objects(&app).await, 0);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn attached_upload_is_kept(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let student = app.create_student("Yuna").await;
    attach_photo(&app, &student, &upload_photo(&student).await)
        .await
        .unwrap();
    app.clock.advance_by(TimeDelta::days(30));

    delete_unused_uploads(&app.state).await.unwrap();

    assert_eq!(count_objects(&app).await, 2);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn one_run_deletes_more_than_one_batch(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let student = app.create_student("Yuna").await;
    for _ in 0..101 {
        app.insert_upload(&student).await;
    }
    app.clock.advance_by(TimeDelta::days(1));

    delete_unused_uploads(&app.state).await.unwrap();

    assert_eq!(app.count_rows("uploads").await, 0);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn row_locked_by_another_transaction_is_skipped(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let student = app.create_student("Yuna").await;
    discard_photo(&app, &upload_photo(&student).await).await;
    let mut transaction = app.pool.begin().await.unwrap();
    sqlx::query("select from uploads for update")
        .execute(&mut *transaction)
        .await
        .unwrap();

    delete_unused_uploads(&app.state).await.unwrap();

    assert_eq!(count_objects(&app).await, 2);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn missing_file_does_not_stop_the_job(pool: PgPool) {
    let directory = tempfile::tempdir().unwrap();
    let store = open_upload_store(&Url::from_directory_path(&directory).unwrap()).unwrap();
    let app =
        TestApp::with_overrides(pool, |_, dependencies| dependencies.upload_store = store).await;
    app.insert_upload(&app.create_student("Yuna").await).await;
    app.clock.advance_by(TimeDelta::days(1));

    delete_unused_uploads(&app.state).await.unwrap();

    assert_eq!(app.count_rows("uploads").await, 0);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn store_failure_keeps_the_row_for_the_next_run(pool: PgPool) {
    let (app, _store_root) = start_app_with_failing_store(pool).await;
    app.insert_upload(&app.create_student("Yuna").await).await;
    app.clock.advance_by(TimeDelta::days(1));

    delete_unused_uploads(&app.state).await.unwrap_err();

    assert_eq!(app.count_rows("uploads").await, 1);
}
