//! SQL for school search.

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

/// Lists the schools whose name or address contains each word of `query`. In a name, the Hangul
/// syllables of a word need not be adjacent, because Korean abbreviations omit syllables.
pub async fn list_matching_schools(
    pool: &PgPool,
    query: &str,
    limit: i64,
) -> sqlx::Result<Vec<School>> {
    sqlx::query_as!(
        School,
        r#"with terms as materialized (
               select term, '%' || regexp_replace(term, '[가-힣]', '%\&%', 'g') || '%' as name_pattern
               from regexp_split_to_table($1, '\s+') as word, normalize_school_text(word) as term
               where term <> ''
           )
           select id, name, address, allows_location_check, allows_anonymous_posts,
               exists (select from moderators where school_id = schools.id) as "has_moderator!"
           from schools
           where exists (select from terms)
               and search_tokens @> array(select unnest(list_school_tokens(term)) from terms)
               and true = all (
                   select name_key like name_pattern or strpos(address_key, term) > 0 from terms
               )
           order by
               starts_with(name_key, (select normalize_school_text($1))) desc,
               name_key like all (array(select name_pattern from terms)) desc,
               name_key like any (array(select term || '%' from terms)) desc,
               length(name_key), name_key, address_key
           limit $2"#,
        query,
        limit,
    )
    .fetch_all(pool)
    .await
}
