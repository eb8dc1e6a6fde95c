//! Finding a school by name and address.

use serde_json::{Value, json};
use sqlx::PgPool;
use unicode_normalization::UnicodeNormalization;

use super::helpers::import_text;
use crate::support::{MIGRATOR, ResponseExt, TestApp};

const DIRECTORY: &str = "schoolCode,officeCode,name,kind,lat,lng,address
1,O,별숲고등학교,high,37,127,달내시 달빛로 1
2,O,별숲고등학교,high,37,127,해뜰시 햇살로 2
3,O,별숲여자고등학교,high,37,127,달내시 달빛로 3
4,O,남별숲고등학교,high,37,127,달내시 달빛로 4
5,O,솔중학교,middle,37,127,별숲시 솔길 5
6,O,St. Anne's Senior High,high,28,-81,6 Heron Way
";

async fn start_app(pool: PgPool) -> TestApp {
    import_text(&pool, DIRECTORY).await;
    TestApp::new(pool).await
}

async fn search_schools(app: &TestApp, query: &str) -> Value {
    let user = app.create_account().await;
    user.get("/schools")
        .add_query_param("q", query)
        .await
        .expect_json()
}

async fn search_field(app: &TestApp, query: &str, field: &str) -> Vec<Value> {
    let results = search_schools(app, query).await;
    results["items"]
        .as_array()
        .unwrap()
        .iter()
        .map(|school| school[field].clone())
        .collect()
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn names_that_start_with_the_query_come_first(pool: PgPool) {
    let app = start_app(pool).await;

    assert_eq!(
        search_field(&app, "별숲고", "name").await,
        [
            "별숲고등학교",
            "별숲고등학교",
            "남별숲고등학교",
            "별숲여자고등학교"
        ]
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn korean_abbreviation_finds_the_full_name(pool: PgPool) {
    let app = start_app(pool).await;

    assert_eq!(
        search_field(&app, "별숲여고", "name").await,
        ["별숲여자고등학교"]
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn normalization_form_is_ignored(pool: PgPool) {
    let app = start_app(pool).await;
    let query: String = "별숲여자".nfd().collect();

    assert_eq!(
        search_field(&app, &query, "name").await,
        ["별숲여자고등학교"]
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn unfinished_syllable_is_ignored(pool: PgPool) {
    let app = start_app(pool).await;

    assert_eq!(
        search_field(&app, "별숲여ㄱ", "name").await,
        ["별숲여자고등학교"]
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn case_spaces_and_punctuation_are_ignored(pool: PgPool) {
    let app = start_app(pool).await;

    for query in ["ST ANNES", "stannessenior", "st. anne’s high", "sen ior"] {
        assert_eq!(
            search_field(&app, query, "name").await,
            ["St. Anne's Senior High"],
            "{query}"
        );
    }
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn address_word_selects_one_of_two_schools_with_the_same_name(pool: PgPool) {
    let app = start_app(pool).await;

    assert_eq!(
        search_field(&app, "해뜰 별숲고", "address").await,
        ["해뜰시 햇살로 2"]
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn address_match_ranks_below_name_matches(pool: PgPool) {
    let app = start_app(pool).await;

    let names = search_field(&app, "별숲", "name").await;

    assert_eq!(names.last().unwrap(), "솔중학교");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn wildcards_and_empty_queries_match_nothing(pool: PgPool) {
    let app = start_app(pool).await;

    for query in ["", " ", "%", "_", "\\", "s%r", "sen_or"] {
        assert_eq!(
            search_schools(&app, query).await["items"],
            json!([]),
            "{query:?}"
        );
    }
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn results_are_limited_to_30(pool: PgPool) {
    let app = TestApp::new(pool).await;
    for _ in 0..30 {
        app.create_school().await;
    }

    let results = search_schools(&app, "test").await;

    assert_eq!(results["items"].as_array().unwrap().len(), 30);
    assert_eq!(results["hasMore"], true);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn result_tells_whether_the_school_has_a_moderator(pool: PgPool) {
    let app = TestApp::new(pool).await;
    assert_eq!(search_field(&app, "test", "hasModerator").await, [false]);

    app.create_moderator(app.school_id).await;

    assert_eq!(search_field(&app, "test", "hasModerator").await, [true]);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn search_requires_a_session(pool: PgPool) {
    let app = TestApp::new(pool).await;

    app.server
        .get("/schools?q=test")
        .await
        .assert_error(401, "unauthenticated");
}
