//! Liking a post.

use futures_util::future::join_all;
use serde_json::json;
use sqlx::PgPool;

use super::helpers::{Authorship::Named, create_post, get_like_path, start_board};
use crate::support::{MIGRATOR, ResponseExt, list_field};

#[sqlx::test(migrator = "MIGRATOR")]
async fn like_is_counted_for_everyone_and_marked_for_its_sender_only(pool: PgPool) {
    let (app, author, reader) = start_board(pool).await;
    let post = create_post(&app, &author, Named).await;

    reader.put(&get_like_path(&post)).await.expect_json();

    assert_eq!(list_field(&author, "/posts", "likeCount").await, json!([1]));
    assert_eq!(
        list_field(&author, "/posts", "isLiked").await,
        json!([false])
    );
    assert_eq!(
        list_field(&reader, "/posts", "isLiked").await,
        json!([true])
    );
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn concurrent_likes_count_once_per_student(pool: PgPool) {
    let (app, author, reader) = start_board(pool).await;
    let path = get_like_path(&create_post(&app, &author, Named).await);

    let students = [&author, &reader, &author, &reader];
    join_all(students.map(|student| student.put(&path).into_future())).await;

    assert_eq!(list_field(&reader, "/posts", "likeCount").await, json!([2]));
}

#[sqlx::test(migrator = "MIGRATOR")]
async fn repeated_unlike_removes_only_the_callers_like(pool: PgPool) {
    let (app, author, reader) = start_board(pool).await;
    let path = get_like_path(&create_post(&app, &author, Named).await);
    author.put(&path).await.expect_json();
    reader.put(&path).await.expect_json();

    reader.delete(&path).await.expect_json();
    let likes = reader.delete(&path).await.expect_json();

    assert_eq!(likes, json!({ "isLiked": false, "likeCount": 1 }));
}
