//! Writes the schools of a file in one transaction.

use std::fmt;

use sqlx::{PgConnection, PgPool};

use super::{
    reader::SchoolFile,
    records::{SchoolKind, SchoolRecord},
};
use crate::database::collect_column;

const BATCH_SIZE: usize = 500;

#[derive(Debug, Default, PartialEq, Eq)]
pub struct ImportSummary {
    pub added_count: i64,
    pub updated_count: i64,
    /// The updated schools whose name changed.
    pub renamed_count: i64,
    pub unchanged_count: i64,
    pub skipped_count: i64,
    /// Stored schools that the file does not list. They stay, since students may belong to them.
    pub absent_count: i64,
}

impl fmt::Display for ImportSummary {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        write!(
            formatter,
            "{} added, {} updated ({} renamed), {} unchanged, {} skipped, {} absent and kept",
            self.added_count,
            self.updated_count,
            self.renamed_count,
            self.unchanged_count,
            self.skipped_count,
            self.absent_count
        )
    }
}

pub async fn upsert_schools(pool: &PgPool, file: &SchoolFile) -> sqlx::Result<ImportSummary> {
    let mut transaction = pool.begin().await?;
    // Serializes imports. Reads and foreign key checks do not wait for this lock.
    sqlx::query!("lock table schools in share row exclusive mode")
        .execute(&mut *transaction)
        .await?;

    let mut summary = ImportSummary::default();
    for batch in file.schools.chunks(BATCH_SIZE) {
        upsert_batch(&mut transaction, batch, &mut summary).await?;
    }
    let stored_count = sqlx::query_scalar!(r#"select count(*) as "count!" from schools"#)
        .fetch_one(&mut *transaction)
        .await?;
    transaction.commit().await?;

    let listed_count = file.schools.len() as i64;
    Ok(ImportSummary {
        unchanged_count: listed_count - summary.added_count - summary.updated_count,
        skipped_count: file.skipped_count,
        absent_count: stored_count - listed_count,
        ..summary
    })
}

/// Writes the new and changed `schools`, and adds their counts to `summary`.
async fn upsert_batch(
    connection: &mut PgConnection,
    schools: &[SchoolRecord],
    summary: &mut ImportSummary,
) -> sqlx::Result<()> {
    let counts = sqlx::query!(
        r#"with changes as (
               select listed.*, stored.name as stored_name
               from unnest($1::text[], $2::text[], $3::text[], $4::school_kind[], $5::text[],
                       $6::float8[], $7::float8[])
                   as listed (school_code, office_code, name, kind, address, lat, lng)
               left join schools as stored using (school_code)
               where (listed.office_code, listed.name, listed.kind, listed.lat, listed.lng)
                       is distinct from
                       (stored.office_code, stored.name, stored.kind, stored.lat, stored.lng)
                   or listed.address not in ('', stored.address)
           ), upserted as (
               insert into schools (school_code, office_code, name, kind, address, lat, lng)
               select school_code, office_code, name, kind, address, lat, lng from changes
               on conflict (school_code) do update set
                   office_code = excluded.office_code, name = excluded.name, kind = excluded.kind,
                   address = coalesce(nullif(excluded.address, ''), schools.address),
                   lat = excluded.lat, lng = excluded.lng
           )
           select count(*) filter (where stored_name is null) as "added_count!",
               count(stored_name) as "updated_count!",
               count(*) filter (where stored_name <> name) as "renamed_count!"
           from changes"#,
        &collect_column(schools, |school| school.school_code.clone()),
        &collect_column(schools, |school| school.office_code.clone()),
        &collect_column(schools, |school| school.name.clone()),
        collect_column(schools, |school| school.kind) as Vec<SchoolKind>,
        &collect_column(schools, |school| school.address.clone()),
        &collect_column(schools, |school| school.latitude),
        &collect_column(schools, |school| school.longitude),
    )
    .fetch_one(connection)
    .await?;

    summary.added_count += counts.added_count;
    summary.updated_count += counts.updated_count;
    summary.renamed_count += counts.renamed_count;
    Ok(())
}
