//! SQL for school verification.

use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgExecutor, PgPool};
use uuid::Uuid;

use super::{
    rules::Applicant,
    schemas::{Coordinates, Enrollment},
};
use crate::{
    auth::UserStatus, error::ApiResult, profile::nickname::map_nickname_conflict,
    uploads::attachments::discard_uploads,
};

pub(super) struct SchoolLocation {
    pub coordinates: Coordinates,
    pub allows_location_check: bool,
}

pub(super) async fn find_school_location(
    pool: &PgPool,
    school_id: Uuid,
) -> sqlx::Result<Option<SchoolLocation>> {
    sqlx::query!(
        "select lat, lng, allows_location_check from schools where id = $1",
        school_id
    )
    .map(|row| SchoolLocation {
        coordinates: Coordinates {
            lat: row.lat,
            lng: row.lng,
        },
        allows_location_check: row.allows_location_check,
    })
    .fetch_optional(pool)
    .await
}

/// Whether a moderator of `school_id` asked `user_id` for an ID and has approved none since. Unlike
/// `requires_photo_verification`, this also holds for a student who was at another school then.
pub(super) async fn has_unmet_photo_requirement(
    pool: &PgPool,
    user_id: Uuid,
    school_id: Uuid,
) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"select exists (
               select from report_snapshots
               join moderation_actions as requirement using (case_id)
               where author_id = $1 and school_id = $2 and kind = 'require_photo'
                   and not exists (
                       select from verifications
                       join moderation_actions as approval on verification_id = verifications.id
                       where user_id = $1 and approval.school_id = $2 and approval.kind = 'approve'
                           and approval.created_at >= requirement.created_at
                   )
           ) as "exists!""#,
        user_id,
        school_id,
    )
    .fetch_one(pool)
    .await
}

/// A transaction that changes a verification locks its `users` row first.
pub(super) async fn lock_applicant(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
) -> sqlx::Result<Applicant> {
    sqlx::query_as!(
        Applicant,
        r#"select status as "status: UserStatus", school_id, requires_photo_verification,
               rules_accepted_at is not null as "has_accepted_rules!"
           from users where id = $1 for no key update"#,
        user_id,
    )
    .fetch_one(executor)
    .await
}

/// Deletes the pending verification of `user_id`, if any, and discards its ID photo.
pub async fn withdraw_pending_verification(
    connection: &mut PgConnection,
    user_id: Uuid,
) -> sqlx::Result<()> {
    let photo_id = sqlx::query_scalar!(
        "delete from verifications where user_id = $1 and state = 'pending' returning photo_id",
        user_id,
    )
    .fetch_optional(&mut *connection)
    .await?
    .flatten();
    discard_uploads(connection, photo_id.as_slice()).await
}

/// Deletes the friendships and friend requests of `user_id` in both directions, and the
/// notifications about them.
pub(super) async fn clear_friendships(
    connection: &mut PgConnection,
    user_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "with deleted_requests as (
             delete from friend_requests where requester_id = $1 or addressee_id = $1
             returning addressee_id, requester_id
         ), deleted_friendships as (
             delete from friendships where user_id = $1 or friend_id = $1
             returning user_id, friend_id
         )
         delete from notifications
         where kind in ('friend_request', 'friend_accepted') and (user_id, subject_id) in (
             select * from deleted_requests union all select * from deleted_friendships
         )",
        user_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Clears the nickname of `user_id` if a student of `school_id` has it. Profile Setup then repeats.
pub(super) async fn clear_conflicting_nickname(
    connection: &mut PgConnection,
    user_id: Uuid,
    school_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "update users set nickname = null, nickname_key = null
         from users as holder
         where users.id = $1 and holder.school_id = $2 and holder.nickname_key = users.nickname_key",
        user_id,
        school_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub(super) async fn update_enrollment(
    connection: &mut PgConnection,
    user_id: Uuid,
    enrollment: &Enrollment,
    status: UserStatus,
) -> ApiResult<()> {
    sqlx::query!(
        "update users set status = $2, school_id = $3, grade = $4, class_no = $5 where id = $1",
        user_id,
        status as UserStatus,
        enrollment.school_id,
        enrollment.grade,
        enrollment.class_no,
    )
    .execute(connection)
    .await
    .map_err(map_nickname_conflict)?;
    Ok(())
}

pub(super) async fn insert_location_verification(
    connection: &mut PgConnection,
    user_id: Uuid,
    school_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "insert into verifications (user_id, school_id, method, state, created_at)
         values ($1, $2, 'location', 'approved', $3)",
        user_id,
        school_id,
        now,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub(super) async fn insert_photo_verification(
    connection: &mut PgConnection,
    user_id: Uuid,
    school_id: Uuid,
    photo_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "insert into verifications (user_id, school_id, method, state, photo_id, created_at)
         values ($1, $2, 'photo', 'pending', $3, $4)",
        user_id,
        school_id,
        photo_id,
        now,
    )
    .execute(connection)
    .await?;
    Ok(())
}
