//! SQL for the log of moderator actions.

use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::schemas::{ModerationAction, ModerationActionKind};
use crate::{
    auth::Moderator,
    error::{ApiResult, ErrorCode},
    moderation::cases::{queries::CaseDetails, schemas::ReportCase},
    pagination::{Cursor, FETCH_LIMIT, Page},
    state::AppState,
};

pub struct NewAction<'a> {
    pub kind: ModerationActionKind,
    pub case_id: Option<Uuid>,
    pub verification_id: Option<Uuid>,
    pub reason: Option<&'a str>,
    pub suspension_ends_at: Option<DateTime<Utc>>,
    pub created_at: DateTime<Utc>,
}

impl NewAction<'_> {
    pub fn for_case(kind: ModerationActionKind, case_id: Uuid, created_at: DateTime<Utc>) -> Self {
        Self {
            kind,
            case_id: Some(case_id),
            verification_id: None,
            reason: None,
            suspension_ends_at: None,
            created_at,
        }
    }
}

#[derive(PartialEq)]
pub enum ActionFilter {
    All,
    ActiveSuspensions,
}

/// Refuses a second action of the same kind on one case.
pub async fn insert_action(
    connection: &mut PgConnection,
    moderator: &Moderator,
    action: &NewAction<'_>,
) -> ApiResult<()> {
    sqlx::query_scalar!(
        "insert into moderation_actions (school_id, moderator_id, kind, case_id, verification_id,
             reason, suspension_ends_at, created_at)
         values ($1, $2, $3, $4, $5, $6, $7, $8)
         on conflict on constraint moderation_actions_once_per_case do nothing
         returning id",
        moderator.school_id,
        moderator.id,
        action.kind as ModerationActionKind,
        action.case_id,
        action.verification_id,
        action.reason,
        action.suspension_ends_at,
        action.created_at,
    )
    .fetch_optional(connection)
    .await?
    .ok_or(ErrorCode::AlreadyDecided)?;
    Ok(())
}

pub async fn load_action_page(
    state: &AppState,
    school_id: Uuid,
    filter: ActionFilter,
    upper_bound: Cursor,
) -> sqlx::Result<Page<ModerationAction>> {
    let actions = sqlx::query!(
        r#"select id, kind as "kind: ModerationActionKind", reason, suspension_ends_at, created_at,
               is_suspension_active as "is_suspension_active!",
               (select email from users where id = moderator_id) as moderator_email,
               get_case_details(case_id) as "case_details: CaseDetails"
           from moderation_actions as action, lateral (
               select kind = 'suspend' and coalesce(suspension_ends_at > $2, true) and not exists (
                   select from moderation_actions where case_id = action.case_id and kind = 'lift'
               ) as is_suspension_active
           ) as suspension
           where school_id = $1 and ($3 or is_suspension_active) and (created_at, id) < ($4, $5)
           order by created_at desc, id desc limit $6"#,
        school_id,
        state.clock.now(),
        filter == ActionFilter::All,
        upper_bound.timestamp,
        upper_bound.id,
        FETCH_LIMIT,
    )
    .map(|row| ModerationAction {
        id: row.id,
        kind: row.kind,
        moderator_email: row.moderator_email,
        report_case: row
            .case_details
            .map(|details| ReportCase::new(state, details)),
        reason: row.reason,
        suspension_ends_at: row.suspension_ends_at,
        is_suspension_active: row.is_suspension_active,
        created_at: row.created_at,
    })
    .fetch_all(&state.pool)
    .await?;
    Ok(Page::from_rows(actions, |action| {
        Cursor::new(action.created_at, action.id)
    }))
}
