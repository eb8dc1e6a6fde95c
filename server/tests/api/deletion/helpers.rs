//! Set-up and requests for tests of account deletion.

use hallnote_server::{
    deletion::{ERASURE_DELAY, erasure::erase_due_accounts},
    uploads::cleanup::delete_unused_uploads,
};
use serde_json::json;
use sqlx::AssertSqlSafe;

use crate::support::{TestApp, TestUser};

#[derive(Clone, Copy, PartialEq)]
pub enum AnonymousText {
    Erase,
    Keep,
}

pub async fn request_deletion(user: &TestUser, anonymous_text: AnonymousText) {
    let body = json!({ "erasesAnonymousText": anonymous_text == AnonymousText::Erase });
    let response = user.post("/deletion-requests").json(&body).await;
    response.assert_status_no_content();
}

pub async fn run_erasure_jobs(app: &TestApp) {
    erase_due_accounts(&app.state).await.unwrap();
    delete_unused_uploads(&app.state).await.unwrap();
}

/// Requests the deletion of `user`, advances the clock to its due time and runs the jobs.
pub async fn erase_account(app: &TestApp, user: &TestUser, anonymous_text: AnonymousText) {
    request_deletion(user, anonymous_text).await;
    app.clock.advance_by(ERASURE_DELAY);
    run_erasure_jobs(app).await;
    assert_eq!(app.count_rows("deletion_requests").await, 0);
}

/// Returns each `table.column` of the catalog in which a value contains `text`, in any case.
pub async fn find_columns_containing(app: &TestApp, text: &str) -> Vec<String> {
    let search_query: String = sqlx::query_scalar(
        "select string_agg(format(
             'select %L from %I where strpos(lower(%I::text), lower($1)) > 0',
             table_name || '.' || column_name, table_name, column_name
         ), ' union ') || ' order by 1'
         from information_schema.columns
         join information_schema.tables using (table_schema, table_name)
         where table_schema = 'public' and table_type = 'BASE TABLE'",
    )
    .fetch_one(&app.pool)
    .await
    .unwrap();
    sqlx::query_scalar(AssertSqlSafe(search_query))
        .bind(text)
        .fetch_all(&app.pool)
        .await
        .unwrap()
}
