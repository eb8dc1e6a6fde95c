//! Copies of reported items, which an edit or a deletion of the item leaves unchanged.

use chrono::{DateTime, TimeDelta, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::schemas::{CreateReportRequest, ReportTargetType};
use crate::state::AppState;

const RETENTION_AFTER_DECISION: TimeDelta = TimeDelta::days(90);

pub(super) struct Snapshot {
    author_id: Option<Uuid>,
    /// `None` for an anonymous item.
    pub author_nickname: Option<String>,
    title: Option<String>,
    text: Option<String>,
    parent_text: Option<String>,
    photo_ids: Vec<Uuid>,
}

/// Returns `None` unless the reporter can see the item and is not its author.
pub(super) async fn capture_snapshot(
    connection: &mut PgConnection,
    reporter_id: Uuid,
    request: &CreateReportRequest,
    now: DateTime<Utc>,
) -> sqlx::Result<Option<Snapshot>> {
    sqlx::query_as!(
        Snapshot,
        r#"select author_id, author_nickname, title, text, parent_text,
               array_remove(photo_ids, null) as "photo_ids!"
           from (
               select 'post'::report_target_type, id, posts.author_id, author_nickname,
                   posts.title, posts.body, null, posts.photo_ids
               from find_visible_posts($1) join posts using (id)
               union all
               select 'comment', comments.id, comments.author_id, author_nickname,
                   null, comments.text, posts.title, '{}'
               from find_visible_comments($1) join comments using (id)
               join posts on posts.id = comments.post_id
               union all
               select 'ask', id, owner_id, owner_nickname, null, text, null, '{}'
               from find_visible_asks($1)
               union all
               select 'answer', answers.id, author_id, null, null, answers.text, asks.text, '{}'
               from find_visible_answers($1, $4) join answers using (id)
               join asks on asks.id = answers.ask_id
               union all
               select 'message', messages.id, sender_id, peer_nickname,
                   null, text, null, array[photo_id]
               from messages join visible_threads as thread on thread.id = thread_id
               where member_id = $1 and not hidden
               union all
               select 'user', id, id, nickname, null, null, null, array[avatar_id]
               from students
               where school_id = (select school_id from users where id = $1) and (
                   exists (select from list_schoolmates($1) where id = students.id)
                   or exists (select from blocks where blocker_id = $1 and blocked_id = students.id)
               )
           ) as item (target_type, id, author_id, author_nickname, title, text, parent_text, photo_ids)
           where target_type = $2 and id = $3 and author_id is distinct from $1"#,
        reporter_id,
        request.target_type as ReportTargetType,
        request.target_id,
        now,
    )
    .fetch_optional(connection)
    .await
}

/// Does nothing if the case already has a snapshot with the same content.
pub(super) async fn insert_snapshot(
    connection: &mut PgConnection,
    case_id: Uuid,
    snapshot: &Snapshot,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "insert into report_snapshots
             (case_id, author_id, author_nickname, title, text, parent_text, photo_ids, created_at)
         select $1, $2, $3, $4, $5, $6, $7, $8
         where not exists (
             select from report_snapshots
             where case_id = $1
                 and (author_nickname, title, text, photo_ids) is not distinct from ($3, $4, $5, $7)
         )",
        case_id,
        snapshot.author_id,
        snapshot.author_nickname,
        snapshot.title,
        snapshot.text,
        snapshot.parent_text,
        &snapshot.photo_ids,
        now,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Deletes the snapshots of an account that is being erased; call it before deleting the account.
///
/// Pass the student's own choice as `includes_anonymous_items`: a moderator who sees named and
/// anonymous snapshots disappear together can link them.
pub async fn erase_author_snapshots(
    connection: &mut PgConnection,
    author_id: Uuid,
    includes_anonymous_items: bool,
) -> sqlx::Result<()> {
    sqlx::query!(
        "delete from report_snapshots where author_id = $1 and (author_nickname is not null or $2)",
        author_id,
        includes_anonymous_items,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Keeps the snapshots of a suspension with no end date, which a moderator needs in order to lift it.
pub async fn delete_expired_snapshots(state: &AppState) -> anyhow::Result<()> {
    sqlx::query!(
        "delete from report_snapshots
         where created_at <= $1 and (
             select created_at <= $1 and (kind <> 'suspend' or suspension_ends_at is not null)
             from moderation_actions where case_id = report_snapshots.case_id
             order by kind = 'lift' desc limit 1
         )",
        state.clock.now() - RETENTION_AFTER_DECISION,
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}
