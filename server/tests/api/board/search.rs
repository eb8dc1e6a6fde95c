//! Searching the posts of a school.

use rand::{RngExt, SeedableRng, rngs::StdRng};
use serde_json::json;
use sqlx::PgPool;

use super::helpers::{create_post_with, create_titled_posts, start_board, submit_edit};
use crate::support::{MIGRATOR, ResponseExt, list_field};

#[sqlx::test(migrator = "MIGRATOR")]
async fn search_requires_every_word_in_the_title_or_the_body(pool: PgPool) {
    let (app, author, reader) = start_board(pool).await;
    create_post_with(
        &app,
        &author,
        json!({ "title": "Math", "body": "Midterm notes" }),
    )
    .await;
    create_post_with(&app, &author, json!({ "title": "Math club", "body": "" })).await;

    let titles = list_field(&reader, "/posts/search?q=MIDTERM+math", "title").await;

    assert_eq!(titles, json!(["Math"]));
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn search_finds_a_korean_word_inside_a_compound(pool: PgPool) {
    let (app, author, reader) = start_board(pool).await;
    create_titled_posts(&app, &author, &["수학시험은 언제예요", "급식 메뉴"]).await;

    let page = reader
        .get("/posts/search")
        .add_query_param("q", "시험")
        .await
        .expect_json();

    assert_eq!(page["items"][0]["title"], "수학시험은 언제예요");
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn search_reads_a_wildcard_as_text(pool: PgPool) {
    let (app, author, reader) = start_board(pool).await;
    create_titled_posts(&app, &author, &["Counts for 30%", "Counts for 30 points"]).await;

    let titles = list_field(&reader, "/posts/search?q=30%25", "title").await;

    assert_eq!(titles, json!(["Counts for 30%"]));
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn search_finds_any_part_of_a_body(pool: PgPool) {
    let (app, author, reader) = start_board(pool).await;
    let body = "École fête 🎉\n수학\u{3000}시험은 3/14 (금), a_b C:\\notes Привет";
    let post = create_post_with(&app, &author, json!({ "body": body })).await;
    let characters: Vec<char> = body.chars().collect();
    let mut rng = StdRng::seed_from_u64(1);

    for _ in 0..60 {
        let start_index = rng.random_range(0..characters.len());
        let length = rng.random_range(1..=12);
        let part: String = characters[start_index..].iter().take(length).collect();
        let request = reader.get("/posts/search").add_query_param("q", &part);

        let page = request.await.expect_json();

        assert_eq!(page["items"][0]["id"], post["id"], "q: {part:?}");
    }
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn search_omits_a_post_that_only_has_the_letter_pairs_of_the_word(pool: PgPool) {
    let (app, author, reader) = start_board(pool).await;
    create_titled_posts(&app, &author, &["Map at the gate"]).await;

    let titles = list_field(&reader, "/posts/search?q=math", "title").await;

    assert_eq!(titles, json!([]));
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn search_finds_an_edited_post_by_its_new_text(pool: PgPool) {
    let (app, author, reader) = start_board(pool).await;
    let post = create_post_with(&app, &author, json!({ "title": "Math" })).await;

    submit_edit(&author, &post, json!({ "title": "Biology" })).await;

    let titles = list_field(&reader, "/posts/search?q=biology", "title").await;
    assert_eq!(titles, json!(["Biology"]));
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn second_page_continues_with_the_older_matches(pool: PgPool) {
    let (app, author, reader) = start_board(pool).await;
    create_titled_posts(&app, &author, &["Oldest quiz", "Lunch menu"]).await;
    create_titled_posts(&app, &author, &["Newer quiz"; 20]).await;
    let first_page = reader.get_json("/posts/search?q=quiz").await;

    let cursor = first_page["nextCursor"].as_str().unwrap();
    let path = format!("/posts/search?q=quiz&cursor={cursor}");

    assert_eq!(
        list_field(&reader, &path, "title").await,
        json!(["Oldest quiz"])
    );
}
