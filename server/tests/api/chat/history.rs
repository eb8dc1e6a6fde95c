//! Paging through a thread by sequence number.

use serde_json::{Value, json};
use sqlx::PgPool;

use super::helpers::Conversation;
use crate::support::{MIGRATOR, collect_field};

async fn fetch_page(pool: PgPool, message_count: usize, query: &str) -> Value {
    let chat = Conversation::with_unread_messages(pool, message_count).await;
    chat.recipient
        .get_json(&chat.build_path(&format!("/messages{query}")))
        .await
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn first_page_has_the_newest_50_messages(pool: PgPool) {
    let page = fetch_page(pool, 51, "").await;

    assert_eq!(
        collect_field(&page["items"], "sequenceNumber"),
        (2..=51).rev().collect::<Value>()
    );
    assert_eq!(page["hasMore"], true);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn before_returns_the_older_messages(pool: PgPool) {
    let page = fetch_page(pool, 4, "?before=3").await;

    assert_eq!(
        collect_field(&page["items"], "sequenceNumber"),
        json!([2, 1])
    );
    assert_eq!(page["hasMore"], false);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn after_returns_the_missed_messages(pool: PgPool) {
    let page = fetch_page(pool, 4, "?after=2").await;

    assert_eq!(
        collect_field(&page["items"], "sequenceNumber"),
        json!([4, 3])
    );
    assert_eq!(page["hasMore"], false);
}
