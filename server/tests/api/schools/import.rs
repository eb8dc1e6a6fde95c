//! Importing each format of school file.

use encoding_rs::EUC_KR;
use hallnote_server::schools::import::{ImportSummary, import_schools};
use sqlx::PgPool;

use super::helpers::{HIFLD_FILE, KOREAN_FILE, PLAIN_FILE, import_text, list_stored_schools};
use crate::support::MIGRATOR;

/// Asserts that `variant` lists the same two schools as `original`.
async fn assert_equivalent_file(pool: &PgPool, original: &str, variant: impl AsRef<[u8]>) {
    import_text(pool, original).await;

    let summary = import_schools(pool, variant.as_ref()).await.unwrap();

    assert_eq!((summary.added_count, summary.unchanged_count), (0, 2));
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn plain_file_is_imported(pool: PgPool) {
    import_text(&pool, PLAIN_FILE).await;

    assert_eq!(
        list_stored_schools(&pool).await,
        [
            "S1|O1|Hanbit High School|high|37.55|126.92|1 Hanbit Road",
            "S2|O1|Pine Middle School|middle|35.1|129.04|2 Pine Street",
        ]
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn korean_file_is_imported_with_the_road_address_or_else_the_lot_address(pool: PgPool) {
    import_text(&pool, KOREAN_FILE).await;

    assert_eq!(
        list_stored_schools(&pool).await,
        [
            "K1|100|별숲고등학교|high|37.5|127.1|별숲시 별빛로 1",
            "K2|100|달내중학교|middle|36.5|127.2|달내시 달동 2",
        ]
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn hifld_file_is_imported(pool: PgPool) {
    import_text(&pool, HIFLD_FILE).await;

    assert_eq!(
        list_stored_schools(&pool).await,
        ["009900000001|0099000|HERON BAY HIGH|high|28.5|-81.5|1 HERON WAY, HERON BAY, FL"]
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn repeated_import_changes_nothing(pool: PgPool) {
    import_text(&pool, KOREAN_FILE).await;

    let summary = import_text(&pool, KOREAN_FILE).await;

    assert_eq!(
        summary,
        ImportSummary {
            unchanged_count: 2,
            skipped_count: 1,
            ..ImportSummary::default()
        }
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn later_edition_adds_updates_and_keeps_schools(pool: PgPool) {
    import_text(&pool, PLAIN_FILE).await;
    let later_edition = PLAIN_FILE
        .replace("S1,O1,Hanbit", "S1,O2,Saebit")
        .replace("S2", "S3");

    let summary = import_text(&pool, &later_edition).await;

    assert_eq!(
        summary.to_string(),
        "1 added, 1 updated (1 renamed), 0 unchanged, 0 skipped, 1 absent and kept"
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn update_keeps_the_settings_of_a_school(pool: PgPool) {
    import_text(&pool, PLAIN_FILE).await;
    sqlx::query("update schools set allows_location_check = false")
        .execute(&pool)
        .await
        .unwrap();

    import_text(&pool, &PLAIN_FILE.replace("O1", "O2")).await;

    let query = sqlx::query_scalar("select bool_or(allows_location_check) from schools");
    let allows_location_check: bool = query.fetch_one(&pool).await.unwrap();
    assert!(!allows_location_check);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn file_without_addresses_keeps_the_stored_ones(pool: PgPool) {
    import_text(&pool, PLAIN_FILE).await;

    import_text(
        &pool,
        "lng,lat,kind,name,officeCode,schoolCode\n127,37,high,Saebit,O1,S1",
    )
    .await;

    assert_eq!(
        list_stored_schools(&pool).await[0],
        "S1|O1|Saebit|high|37|127|1 Hanbit Road"
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn file_larger_than_one_batch_is_imported(pool: PgPool) {
    let rows: String = (0..500)
        .map(|index| format!("G{index},O1,A,high,1,1,\n"))
        .collect();

    let summary = import_text(&pool, &format!("{PLAIN_FILE}{rows}")).await;

    assert_eq!(summary.added_count, 502);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn exact_repeat_of_a_row_is_skipped(pool: PgPool) {
    let repeated_row = PLAIN_FILE.lines().last().unwrap();

    let summary = import_text(&pool, &format!("{PLAIN_FILE}{repeated_row}")).await;

    assert_eq!((summary.added_count, summary.skipped_count), (2, 1));
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn cp949_is_decoded(pool: PgPool) {
    assert_equivalent_file(&pool, KOREAN_FILE, EUC_KR.encode(KOREAN_FILE).0).await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn tab_separated_utf16_is_decoded(pool: PgPool) {
    let text = format!("\u{FEFF}{}", KOREAN_FILE.replace(',', "\t"));
    let variant: Vec<u8> = text.encode_utf16().flat_map(u16::to_le_bytes).collect();

    assert_equivalent_file(&pool, KOREAN_FILE, variant).await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn semicolons_with_decimal_commas_are_read(pool: PgPool) {
    let variant = PLAIN_FILE.replace(',', ";").replace('.', ",");

    assert_equivalent_file(&pool, PLAIN_FILE, variant).await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn title_rows_and_empty_rows_are_ignored(pool: PgPool) {
    let variant = format!("Schools by name, 2027\n\n,,,\n{PLAIN_FILE}\n,,,,,,\n");

    assert_equivalent_file(&pool, PLAIN_FILE, variant).await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn header_case_and_spacing_are_ignored(pool: PgPool) {
    let variant = PLAIN_FILE.replace("schoolCode,officeCode", " School Code ,OFFICE_CODE");

    assert_equivalent_file(&pool, PLAIN_FILE, variant).await;
}
