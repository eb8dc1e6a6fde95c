//! School files that the import refuses.

use hallnote_server::schools::import::import_schools;
use sqlx::PgPool;

use super::helpers::{HIFLD_FILE, KOREAN_FILE, PLAIN_FILE, list_stored_schools};
use crate::support::MIGRATOR;

/// Asserts that importing `text` stores nothing and fails with `expected_message`.
async fn assert_refusal(pool: &PgPool, text: &str, expected_message: &str) {
    let error = import_schools(pool, text.as_bytes()).await.unwrap_err();

    let message = format!("{error:#}");
    assert!(message.contains(expected_message), "message: {message}");
    assert!(list_stored_schools(pool).await.is_empty());
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn coordinate_out_of_range_names_its_line_and_column(pool: PgPool) {
    let text = PLAIN_FILE.replace("35.1,129.04", "129.04,35.1");

    assert_refusal(
        &pool,
        &text,
        r#"line 3: column lat: expected a number from -90 to 90, found "129.04""#,
    )
    .await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn line_number_counts_crlf_and_blank_lines(pool: PgPool) {
    let text = PLAIN_FILE.replace("S2,O1", "\nS2,").replace('\n', "\r\n");

    assert_refusal(
        &pool,
        &text,
        "line 4: column officeCode: the value is empty",
    )
    .await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn missing_coordinate_columns_are_named(pool: PgPool) {
    let text = KOREAN_FILE.replace(",위도,경도", "");

    assert_refusal(
        &pool,
        &text,
        "lacks these columns: 위도 (latitude), 경도 (longitude)",
    )
    .await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn repeated_column_is_refused(pool: PgPool) {
    let text = PLAIN_FILE.replace("address", "lat");

    assert_refusal(&pool, &text, "the header has 2 columns named lat").await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn unknown_kind_in_a_plain_file_is_refused(pool: PgPool) {
    let text = PLAIN_FILE.replace("middle", "midle");

    assert_refusal(&pool, &text, "line 3: column kind: expected middle or high").await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn one_code_for_two_schools_is_refused(pool: PgPool) {
    let text = PLAIN_FILE.replace("S2", "S1");

    assert_refusal(
        &pool,
        &text,
        "line 3: column schoolCode: an earlier row has the code",
    )
    .await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn code_that_lost_its_leading_zeros_is_refused(pool: PgPool) {
    let text = HIFLD_FILE.replace("009900000001", "9900000001");

    assert_refusal(&pool, &text, "line 2: column NCESID: expected 12 digits").await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn truncated_file_is_refused(pool: PgPool) {
    let text = PLAIN_FILE.replace("9.04,2 Pine Street\n", "");

    assert_refusal(
        &pool,
        &text,
        "line 3: the row has 6 fields, but the header has 7 columns",
    )
    .await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn unquoted_delimiter_is_refused(pool: PgPool) {
    let text = PLAIN_FILE.replace("2 Pine Street", "2 Pine Street, Busan");

    assert_refusal(&pool, &text, "line 3: the row has 8 fields").await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn empty_file_is_refused(pool: PgPool) {
    assert_refusal(&pool, "", "is a known CSV header").await;
}
