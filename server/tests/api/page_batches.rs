//! Pages that are requested together and so share a statement.

use futures_util::future::join_all;
use serde_json::Value;
use sqlx::PgPool;

use crate::{
    asks::helpers::{create_ask, send_answer, start_with_friends},
    blocks::helpers::block_student,
    board::helpers::{Authorship, create_post, get_like_path, set_hidden, start_board},
    inbox::helpers::DeliveredVote,
    support::{MIGRATOR, TestApp, TestUser},
    votes::helpers::cast_votes,
};

/// Enough for batches that mix all the requests of a test.
const REPEAT_COUNT: usize = 30;

/// Asserts that each viewer gets the same page among concurrent requests as alone. The pages must all
/// differ, or the test could not notice a mix-up.
async fn assert_pages_are_independent(requests: &[(&TestUser, &str)]) {
    let mut expected_pages: Vec<Value> = Vec::new();
    for (viewer, path) in requests {
        let page = viewer.get_json(path).await;
        assert!(!expected_pages.contains(&page), "repeated page: {page}");
        expected_pages.push(page);
    }

    let repeated_requests = requests.repeat(REPEAT_COUNT).into_iter();
    let pages = join_all(repeated_requests.map(|(viewer, path)| viewer.get_json(path))).await;

    for repeated_pages in pages.chunks(requests.len()) {
        assert_eq!(repeated_pages, expected_pages);
    }
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn each_viewer_gets_their_own_board(pool: PgPool) {
    let (app, author, liker) = start_board(pool).await;
    let named_post = create_post(&app, &author, Authorship::Named).await;
    let anonymous_post = create_post(&app, &author, Authorship::Anonymous).await;
    let hidden_post = create_post(&app, &author, Authorship::Named).await;
    set_hidden(&app, "posts", &hidden_post, true).await;
    liker.put(&get_like_path(&named_post)).await;
    let blocker = app.create_student("Yuna").await;
    block_student(&blocker, &author).await;
    let reporter = app.create_student("Hana").await;
    app.insert_report(&reporter, "post", &anonymous_post).await;
    let moderator = app.create_moderator(app.school_id).await;
    let outsider = app.create_student_of_another_school("Doyun").await;

    let viewers = [&author, &liker, &blocker, &reporter, &moderator, &outsider];

    assert_pages_are_independent(&viewers.map(|viewer| (viewer, "/posts"))).await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn each_request_keeps_its_own_cursor(pool: PgPool) {
    let (app, author, reader) = start_board(pool).await;
    for _ in 0..11 {
        create_post(&app, &author, Authorship::Named).await;
        create_post(&app, &reader, Authorship::Named).await;
    }
    let first_page = reader.get_json("/posts").await;

    let next_path = format!(
        "/posts?cursor={}",
        first_page["nextCursor"].as_str().unwrap()
    );

    assert_pages_are_independent(&[(&reader, "/posts"), (&reader, &next_path)]).await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn each_viewer_gets_their_own_ask_feed(pool: PgPool) {
    let (app, owner, answerer) = start_with_friends(pool).await;
    let other_friend = app.create_friend(&owner, "Hana").await;
    for _ in 0..3 {
        create_ask(&owner).await;
    }
    let ask = create_ask(&owner).await;
    send_answer(&answerer, &ask, "Quiet but funny").await;

    let viewers = [&owner, &answerer, &other_friend];

    assert_pages_are_independent(&viewers.map(|viewer| (viewer, "/asks/feed"))).await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn each_viewer_gets_their_own_inbox(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let first_vote = DeliveredVote::create(&app).await;
    let second_vote = DeliveredVote::create_from(&app, app.create_student("Yuna").await).await;
    cast_votes(&second_vote.voter, &second_vote.target, 3).await;
    app.deliver_anonymous_items();

    let viewers = [&first_vote.target, &first_vote.voter, &second_vote.target];

    assert_pages_are_independent(&viewers.map(|viewer| (viewer, "/inbox"))).await;
}
