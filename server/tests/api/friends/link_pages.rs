//! The web pages behind shared links.

use sqlx::PgPool;
use uuid::Uuid;

use crate::support::{MIGRATOR, ResponseExt, TestApp};

#[sqlx::test(migrator = "MIGRATOR")]
async fn invite_page_links_to_the_app(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let response = app.server.get("/links/invite/Ab3dEf6hIj9L").await;

    response.assert_header("content-type", "text/html; charset=utf-8");
    response.assert_text_contains(r#"href="hallnote://links/invite/Ab3dEf6hIj9L""#);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn ask_page_links_to_the_app(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let ask_id = Uuid::new_v4();

    let response = app.server.get(&format!("/links/ask/{ask_id}")).await;

    response.assert_text_contains(format!(r#"href="hallnote://links/ask/{ask_id}""#));
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn page_needs_no_database(pool: PgPool) {
    let app = TestApp::new(pool).await;
    app.pool.close().await;

    let response = app.server.get("/links/invite/Ab3dEf6hIj9L").await;

    response.assert_status_ok();
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn code_with_markup_is_refused(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let response = app.server.get("/links/invite/%22%3E%3Cb%3Eabcdefg").await;

    response.assert_error(404, "not_found");
}
