//! The `grant-moderator` and `revoke-moderator` commands. Each returns the line to print.

use anyhow::{Context, ensure};
use chrono::{DateTime, Utc};
use sqlx::PgPool;

use crate::auth::email_address::parse_email_address;

/// Refuses an account that has ever chosen a school: a student would judge reports on their own
/// items and see their classmates' ID photos.
pub async fn grant_moderator(
    pool: &PgPool,
    email: &str,
    school_code: &str,
    now: DateTime<Utc>,
) -> anyhow::Result<String> {
    let email = normalize_email(email)?;
    let school = sqlx::query!(
        "select id, name from schools where school_code = $1",
        school_code
    )
    .fetch_optional(pool)
    .await?
    .with_context(|| format!("no school has the code {school_code:?}"))?;

    let result = sqlx::query!(
        "insert into users (email, role, status, school_id, created_at)
         values ($1, 'moderator', 'verified', $2, $3)
         on conflict (email) do update set role = 'moderator', status = 'verified', school_id = $2
         where (users.status = 'unverified' and users.school_id is null and users.nickname is null)
             or users.id in (select id from moderators where school_id = $2)",
        email,
        school.id,
        now,
    )
    .execute(pool)
    .await?;
    ensure!(
        result.rows_affected() == 1,
        "{email} belongs to a student, to a moderator of another school or to an account that is \
         being deleted; use another address, or run revoke-moderator first"
    );
    Ok(format!("{email} is a moderator of {}", school.name))
}

/// Keeps the account, without a school, so that the history still names the moderator.
pub async fn revoke_moderator(pool: &PgPool, email: &str) -> anyhow::Result<String> {
    let email = normalize_email(email)?;
    let school = sqlx::query!(
        r#"with revoked as (
               update users set role = 'student', status = 'unverified', school_id = null
               from moderators where moderators.id = users.id and email = $1
               returning users.id, moderators.school_id
           ),
           deleted_sessions as (delete from sessions where user_id in (select id from revoked))
           select name, (
               select count(*) from moderators where school_id = schools.id and id <> revoked.id
           ) as "moderator_count!"
           from revoked join schools on schools.id = revoked.school_id"#,
        email,
    )
    .fetch_optional(pool)
    .await?
    .with_context(|| format!("{email} is not a moderator"))?;

    Ok(format!(
        "{email} is no longer a moderator of {}; remaining moderators: {}",
        school.name, school.moderator_count
    ))
}

fn normalize_email(email: &str) -> anyhow::Result<String> {
    let address = parse_email_address(email).with_context(|| format!("invalid EMAIL {email:?}"))?;
    Ok(address.to_string())
}
