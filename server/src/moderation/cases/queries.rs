//! SQL for report cases and their decisions.

use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::schemas::ItemVisibility;
use crate::{
    error::{ApiResult, ErrorCode},
    pagination::{Cursor, FETCH_LIMIT},
    reports::{
        schemas::{ReportReason, ReportState, ReportTargetType},
        targets::lock_target,
    },
};

#[derive(Debug, sqlx::Type)]
#[sqlx(type_name = "snapshot_content")]
pub struct SnapshotContent {
    pub author_nickname: Option<String>,
    pub title: Option<String>,
    pub text: Option<String>,
    pub parent_text: Option<String>,
    pub photo_ids: Vec<Uuid>,
}

#[derive(Debug, sqlx::Type)]
#[sqlx(type_name = "case_details")]
pub struct CaseDetails {
    pub id: Uuid,
    pub target_type: ReportTargetType,
    pub is_anonymous: bool,
    pub is_urgent: bool,
    pub created_at: DateTime<Utc>,
    pub report_count: i64,
    pub reasons: Vec<ReportReason>,
    pub visibility: ItemVisibility,
    pub snapshots: Vec<SnapshotContent>,
}

pub struct LockedCase {
    pub id: Uuid,
    pub school_id: Uuid,
    pub target_type: ReportTargetType,
    pub target_id: Uuid,
    pub is_anonymous: bool,
}

pub async fn list_open_cases(
    pool: &PgPool,
    school_id: Uuid,
    lower_bound: Cursor,
) -> sqlx::Result<Vec<CaseDetails>> {
    sqlx::query_scalar!(
        r#"select get_case_details(id) as "details!: CaseDetails" from report_cases
           where school_id = $1 and state = 'open' and (not is_urgent, created_at, id) > (
               exists (select from report_cases where id = $3 and school_id = $1 and not is_urgent),
               $2, $3
           )
           order by not is_urgent, created_at, id limit $4"#,
        school_id,
        lower_bound.timestamp,
        lower_bound.id,
        FETCH_LIMIT,
    )
    .fetch_all(pool)
    .await
}

pub async fn lock_case(
    connection: &mut PgConnection,
    school_id: Uuid,
    case_id: Uuid,
) -> ApiResult<LockedCase> {
    // These columns never change, so they can be read before the lock.
    let case = sqlx::query_as!(
        LockedCase,
        r#"select id, school_id, target_type as "target_type: ReportTargetType", target_id,
               is_anonymous
           from report_cases where id = $1 and school_id = $2"#,
        case_id,
        school_id,
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or(ErrorCode::NotFound)?;
    lock_target(connection, case.target_id).await?;
    Ok(case)
}

/// Moves an open case and its reports to `state`, and returns the reporters' IDs.
pub async fn close_case(
    connection: &mut PgConnection,
    case: &LockedCase,
    state: ReportState,
) -> ApiResult<Vec<Uuid>> {
    sqlx::query_scalar!(
        "update report_cases set state = $2 where id = $1 and state = 'open' returning id",
        case.id,
        state as ReportState,
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or(ErrorCode::AlreadyDecided)?;

    let reporter_ids = sqlx::query_scalar!(
        "update reports set state = $2 where case_id = $1 returning reporter_id",
        case.id,
        state as ReportState,
    );
    Ok(reporter_ids.fetch_all(connection).await?)
}

/// Returns `None` for an erased account.
pub async fn find_author_id(
    connection: &mut PgConnection,
    case: &LockedCase,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "select id from users
         where id = (select author_id from report_snapshots where case_id = $1 limit 1)
         for key share",
        case.id,
    )
    .fetch_optional(connection)
    .await
}

pub async fn has_suspension(
    connection: &mut PgConnection,
    case: &LockedCase,
) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"select exists (
               select from moderation_actions where case_id = $1 and kind = 'suspend'
           ) as "exists!""#,
        case.id,
    )
    .fetch_one(connection)
    .await
}
