//! Nothing that a reader observes depends on who wrote an anonymous post or comment.

use futures_util::future::join_all;
use serde_json::{Value, json};
use sqlx::PgPool;

use super::helpers::{
    Authorship::{Anonymous, Named},
    create_comment, create_post, create_post_with, delete_user_row, get_comments_path,
    get_like_path, get_post_path, list_comment_field, move_to_another_school, start_board,
    submit_edit, submit_post,
};
use crate::{
    blocks::helpers::block_student,
    support::{MIGRATOR, ResponseExt, TestApp, TestUser, list_field},
};

/// An anonymous post, two anonymous comments and a like, all by `author`.
struct AnonymousActivity {
    app: TestApp,
    author: TestUser,
    reader: TestUser,
    anonymous_post: Value,
    readers_post: Value,
}

impl AnonymousActivity {
    async fn create(pool: PgPool) -> Self {
        let (app, author, reader) = start_board(pool).await;
        let photo_path = app.insert_upload(&author).await;
        let content =
            json!({ "category": "exam", "eventDate": "2027-03-10", "photoUrls": [photo_path] });
        let anonymous_post = create_post_with(&app, &author, content).await;
        let readers_post = create_post(&app, &reader, Named).await;
        create_comment(&app, &author, &anonymous_post, Anonymous).await;
        create_comment(&app, &author, &readers_post, Anonymous).await;
        author
            .put(&get_like_path(&anonymous_post))
            .await
            .expect_json();
        Self {
            app,
            author,
            reader,
            anonymous_post,
            readers_post,
        }
    }

    /// The response of every route that shows the activity.
    async fn read_board(&self, viewer: &TestUser) -> Value {
        let paths = [
            "/posts",
            "/posts?category=exam",
            "/posts/search?q=pencil",
            "/posts/upcoming?today=2027-03-03",
            &get_post_path(&self.anonymous_post),
            &get_comments_path(&self.anonymous_post),
            &get_comments_path(&self.readers_post),
        ];
        join_all(paths.map(|path| viewer.get_json(path)))
            .await
            .into()
    }

    async fn assert_unaffected_by(&self, change: impl Future<Output = ()>) {
        let expected_responses = self.read_board(&self.reader).await;
        change.await;
        assert_eq!(self.read_board(&self.reader).await, expected_responses);
    }
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn no_response_names_the_author_to_anyone(pool: PgPool) {
    let activity = AnonymousActivity::create(pool).await;
    let AnonymousActivity {
        app,
        author,
        reader,
        ..
    } = &activity;
    let moderator = app.create_moderator(app.school_id).await;

    for viewer in [reader, &moderator, author] {
        let responses = activity.read_board(viewer).await.to_string();

        for identifier in [&author.id.to_string(), &author.email, "Minseo"] {
            assert!(
                !responses.contains(identifier),
                "{identifier} in {responses}"
            );
        }
    }
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn only_the_author_recognizes_anonymous_items(pool: PgPool) {
    let AnonymousActivity {
        app: _app,
        author,
        reader,
        anonymous_post: post,
        ..
    } = AnonymousActivity::create(pool).await;

    for (viewer, expected) in [(&author, true), (&reader, false)] {
        assert_eq!(
            viewer.get_json(&get_post_path(&post)).await["isAuthor"],
            expected
        );
        assert_eq!(
            list_comment_field(viewer, &post, "isAuthor").await,
            json!([expected])
        );
    }
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn blocking_the_author_changes_no_response(pool: PgPool) {
    let activity = AnonymousActivity::create(pool).await;

    let change = block_student(&activity.reader, &activity.author);

    activity.assert_unaffected_by(change).await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn block_by_the_author_changes_no_response(pool: PgPool) {
    let activity = AnonymousActivity::create(pool).await;

    let change = block_student(&activity.author, &activity.reader);

    activity.assert_unaffected_by(change).await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn suspension_of_the_author_changes_no_response(pool: PgPool) {
    let activity = AnonymousActivity::create(pool).await;

    let change = activity.app.insert_suspension(&activity.author);

    activity.assert_unaffected_by(change).await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn authors_change_of_school_changes_no_response(pool: PgPool) {
    let activity = AnonymousActivity::create(pool).await;

    let change = move_to_another_school(&activity.app, &activity.author);

    activity.assert_unaffected_by(change).await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn authors_deletion_request_changes_no_response(pool: PgPool) {
    let activity = AnonymousActivity::create(pool).await;

    let change = activity.app.set_status(&activity.author, "deleting");

    activity.assert_unaffected_by(change).await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn erasure_of_the_author_changes_no_response(pool: PgPool) {
    let activity = AnonymousActivity::create(pool).await;

    let change = delete_user_row(&activity.app, &activity.author);

    activity.assert_unaffected_by(change).await;
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn anonymous_post_of_a_blocked_student_accepts_likes_and_comments(pool: PgPool) {
    let (app, author, reader) = start_board(pool).await;
    let post = create_post(&app, &author, Anonymous).await;
    block_student(&reader, &author).await;

    reader.put(&get_like_path(&post)).await.expect_json();
    create_comment(&app, &reader, &post, Named).await;
    create_comment(&app, &reader, &post, Anonymous).await;

    assert_eq!(list_field(&reader, "/posts", "likeCount").await, json!([1]));
    assert_eq!(
        list_field(&reader, "/posts", "commentCount").await,
        json!([2])
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn anonymous_comment_of_a_blocked_student_notifies_the_author_of_the_post(pool: PgPool) {
    let (app, author, reader) = start_board(pool).await;
    let post = create_post(&app, &author, Anonymous).await;
    block_student(&author, &reader).await;

    create_comment(&app, &reader, &post, Anonymous).await;

    assert_eq!(
        author.get_json("/badges").await["unreadNotificationCount"],
        1
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn post_of_an_erased_author_accepts_comments(pool: PgPool) {
    let (app, author, reader) = start_board(pool).await;
    let post = create_post(&app, &author, Anonymous).await;
    delete_user_row(&app, &author).await;

    let comment = create_comment(&app, &reader, &post, Anonymous).await;

    assert_eq!(comment["pseudonymNumber"], 1);
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn search_does_not_match_the_authors_nickname(pool: PgPool) {
    let (app, author, reader) = start_board(pool).await;
    create_post(&app, &author, Anonymous).await;

    assert_eq!(
        list_field(&reader, "/posts/search?q=Minseo", "id").await,
        json!([])
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn edit_cannot_change_whether_a_post_is_anonymous(pool: PgPool) {
    let (app, author, reader) = start_board(pool).await;
    let post = create_post(&app, &author, Anonymous).await;

    let changes = json!({ "anonymous": false, "title": "Edited" });
    submit_edit(&author, &post, changes).await.expect_json();

    assert_eq!(list_field(&reader, "/posts", "author").await, json!([null]));
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn photo_of_a_named_post_cannot_attach_to_an_anonymous_one(pool: PgPool) {
    let (app, author, _) = start_board(pool).await;
    let paths = [app.insert_upload(&author).await];
    create_post_with(
        &app,
        &author,
        json!({ "anonymous": false, "photoUrls": paths }),
    )
    .await;

    let response = submit_post(&author, json!({ "anonymous": true, "photoUrls": paths })).await;

    response.assert_error(422, "upload_unavailable");
}
