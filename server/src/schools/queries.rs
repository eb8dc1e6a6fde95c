use sqlx::PgPool;
use uuid::Uuid;

use super::schemas::School;

pub async fn find_school(pool: &PgPool, school_id: Uuid) -> sqlx::Result<Option<School>> {
    sqlx::query_as!(
        School,
        r#"select id, name, address, allows_location_check, allows_anonymous_posts,
               exists (select from moderators where school_id = schools.id) as "has_moderator!"
           from schools where id = $1"#,
        school_id,
    )
    .fetch_optional(pool)
    .await
}
