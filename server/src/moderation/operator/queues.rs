//! The `list-queues` command.

use chrono::{DateTime, Utc};
use sqlx::PgPool;

const HEADER: &str = "CASES  URGENT  VERIFICATIONS  OLDEST  MODERATORS  SCHOOL";

/// Returns a table of the schools that have an account or an open case, longest wait first.
pub async fn list_queues(pool: &PgPool, now: DateTime<Utc>) -> anyhow::Result<String> {
    let schools = sqlx::query!(
        r#"select school_code, name, case_count as "case_count!", urgent_count as "urgent_count!",
               verification_count as "verification_count!",
               least(oldest_case_at, oldest_verification_at) as waiting_since,
               (select count(*) from moderators where school_id = schools.id) as "moderator_count!"
           from schools,
               lateral (
                   select count(*), count(*) filter (where is_urgent), min(created_at)
                   from report_cases where school_id = schools.id and state = 'open'
               ) as open_cases (case_count, urgent_count, oldest_case_at),
               lateral (
                   select count(*), min(created_at)
                   from verifications where school_id = schools.id and state = 'pending'
               ) as pending_verifications (verification_count, oldest_verification_at)
           where case_count > 0 or exists (select from users where school_id = schools.id)
           order by waiting_since, school_code"#,
    )
    .fetch_all(pool)
    .await?;

    let mut lines = vec![HEADER.to_string()];
    lines.extend(schools.into_iter().map(|school| {
        let oldest_age = match school.waiting_since {
            Some(waiting_since) => format!("{} h", (now - waiting_since).num_hours()),
            None => "-".to_string(),
        };
        let flag = if school.moderator_count == 0 {
            "  NO MODERATOR"
        } else {
            ""
        };
        format!(
            "{:>5}  {:>6}  {:>13}  {oldest_age:>6}  {:>10}  {} {}{flag}",
            school.case_count,
            school.urgent_count,
            school.verification_count,
            school.moderator_count,
            school.school_code,
            school.name,
        )
    }));
    Ok(lines.join("\n"))
}
