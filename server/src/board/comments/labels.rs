//! The "Author" label and the "Anonymous N" pseudonym of a comment.

use sqlx::PgConnection;
use uuid::Uuid;

use crate::board::posts::queries::LockedPost;

pub struct CommentLabels {
    pub has_author_label: bool,
    pub pseudonym_number: Option<i32>,
}

/// The author label links a comment to its post, so it requires the same anonymity on both.
/// Otherwise the post's author is labelled, and numbered, exactly like any other student.
pub async fn assign_labels(
    connection: &mut PgConnection,
    post: &LockedPost,
    commenter_id: Uuid,
    is_anonymous: bool,
) -> sqlx::Result<CommentLabels> {
    let has_author_label = post.author_id == Some(commenter_id) && post.anonymous == is_anonymous;
    let pseudonym_number = if is_anonymous && !has_author_label {
        Some(assign_pseudonym_number(connection, post, commenter_id).await?)
    } else {
        None
    };
    Ok(CommentLabels {
        has_author_label,
        pseudonym_number,
    })
}

/// Returns the commenter's number in `post`, which is the next unused one on a first comment.
async fn assign_pseudonym_number(
    connection: &mut PgConnection,
    post: &LockedPost,
    commenter_id: Uuid,
) -> sqlx::Result<i32> {
    // Unlike `do nothing`, `do update` returns the existing row.
    sqlx::query_scalar!(
        "insert into comment_pseudonyms as existing (post_id, author_id, number)
         select $1, $2, coalesce(max(number), 0) + 1 from comment_pseudonyms where post_id = $1
         on conflict (author_id, post_id) do update set number = existing.number
         returning number",
        post.id,
        commenter_id,
    )
    .fetch_one(connection)
    .await
}
