//! The `configure-school` command.

use anyhow::Context;
use clap::{Args, builder::BoolishValueParser};
use sqlx::PgPool;

#[derive(Args, Default)]
pub struct SchoolSettingChanges {
    /// Whether students can verify by location instead of by ID photo
    #[arg(long, value_name = "on|off", value_parser = BoolishValueParser::new())]
    #[arg(hide_possible_values = true)]
    pub location_check: Option<bool>,

    /// Whether new Board posts and comments can be anonymous
    #[arg(long, value_name = "on|off", value_parser = BoolishValueParser::new())]
    #[arg(hide_possible_values = true)]
    pub anonymous_posts: Option<bool>,
}

/// Returns a line with the school's settings after the change.
pub async fn configure_school(
    pool: &PgPool,
    school_code: &str,
    changes: SchoolSettingChanges,
) -> anyhow::Result<String> {
    let school = sqlx::query!(
        r#"update schools set allows_location_check = coalesce($2, allows_location_check),
               allows_anonymous_posts = coalesce($3, allows_anonymous_posts)
           where school_code = $1
           returning name, allows_location_check, allows_anonymous_posts,
               exists (select from moderators where school_id = schools.id) as "has_moderator!""#,
        school_code,
        changes.location_check,
        changes.anonymous_posts,
    )
    .fetch_optional(pool)
    .await?
    .with_context(|| format!("no school has the code {school_code:?}"))?;

    let format_switch = |is_on| if is_on { "on" } else { "off" };
    let mut output = format!(
        "{}: location check {}, anonymous posts {}",
        school.name,
        format_switch(school.allows_location_check),
        format_switch(school.allows_anonymous_posts),
    );
    if !school.allows_location_check && !school.has_moderator {
        output.push_str("\nwarning: no student can join until the school has a moderator");
    }
    Ok(output)
}
