//! SQL for creating a report.

use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::{
    rules::{TAKEDOWN_INTERVAL, is_urgent_reason},
    schemas::{CreateReportRequest, ReportReason, ReportState, ReportTargetType},
};
use crate::{auth::VerifiedStudent, database::lock_user_row};

pub struct NewReport<'a> {
    pub reporter: &'a VerifiedStudent,
    pub request: &'a CreateReportRequest,
    pub is_takedown: bool,
    pub created_at: DateTime<Utc>,
}

pub struct ExistingReport {
    pub state: ReportState,
    pub is_takedown: bool,
}

pub async fn find_existing_report(
    connection: &mut PgConnection,
    reporter_id: Uuid,
    target_id: Uuid,
) -> sqlx::Result<Option<ExistingReport>> {
    sqlx::query_as!(
        ExistingReport,
        r#"select state as "state: ReportState", is_takedown from reports
           where reporter_id = $1 and target_id = $2 and (state = 'open' or target_type <> 'user')"#,
        reporter_id,
        target_id,
    )
    .fetch_optional(connection)
    .await
}

/// Locks the reporter, so that concurrent reports on different items yield one takedown.
pub async fn is_takedown_available(
    connection: &mut PgConnection,
    reporter: &VerifiedStudent,
    target_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<bool> {
    lock_user_row(connection, reporter.id).await?;
    sqlx::query_scalar!(
        r#"select exists (select from moderators where school_id = $2)
               and not exists (select from report_cases where target_id = $3 and state = 'dismissed')
               and not exists (
                   select from reports where reporter_id = $1 and is_takedown and created_at > $4
               ) as "is_available!""#,
        reporter.id,
        reporter.school_id,
        target_id,
        now - TAKEDOWN_INTERVAL,
    )
    .fetch_one(connection)
    .await
}

/// Returns the ID of the item's open case, which the first report creates.
///
/// An answer stays visible after the reporter's change of school. Its case belongs to the school of
/// the Ask, since the moderators of the new school have no authority over the author.
pub async fn upsert_open_case(
    connection: &mut PgConnection,
    report: &NewReport<'_>,
    is_anonymous: bool,
) -> sqlx::Result<Uuid> {
    sqlx::query_scalar!(
        "insert into report_cases
             (school_id, target_type, target_id, is_anonymous, is_urgent, created_at)
         values (
             coalesce(
                 (select school_id from answers join asks on asks.id = ask_id where answers.id = $3),
                 $1
             ),
             $2, $3, $4, $5, $6
         )
         on conflict (target_id, school_id) where state = 'open'
             do update set is_urgent = report_cases.is_urgent or excluded.is_urgent
         returning id",
        report.reporter.school_id,
        report.request.target_type as ReportTargetType,
        report.request.target_id,
        is_anonymous,
        is_urgent_reason(report.request.reason),
        report.created_at,
    )
    .fetch_one(connection)
    .await
}

/// Returns the number of reports in the case, including the new one.
pub async fn insert_report(
    connection: &mut PgConnection,
    case_id: Uuid,
    report: &NewReport<'_>,
) -> sqlx::Result<i64> {
    sqlx::query_scalar!(
        r#"insert into reports
               (case_id, reporter_id, target_type, target_id, reason, is_takedown, created_at)
           values ($1, $2, $3, $4, $5, $6, $7)
           returning (select count(*) + 1 from reports where case_id = $1) as "report_count!""#,
        case_id,
        report.reporter.id,
        report.request.target_type as ReportTargetType,
        report.request.target_id,
        report.request.reason as ReportReason,
        report.is_takedown,
        report.created_at,
    )
    .fetch_one(connection)
    .await
}

pub async fn find_message_thread_id(pool: &PgPool, message_id: Uuid) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!("select thread_id from messages where id = $1", message_id)
        .fetch_optional(pool)
        .await
}
