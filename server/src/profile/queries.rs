//! SQL for the caller's own profile.

use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::{
    nickname::{Nickname, map_nickname_conflict},
    schemas::{CreateProfileRequest, UpdateProfileRequest},
};
use crate::{
    auth::EnrolledStudent,
    error::ApiResult,
    students::Gender,
    uploads::attachments::{UploadPath, attach_uploads, discard_uploads},
};

pub async fn is_nickname_available(
    pool: &PgPool,
    student: &EnrolledStudent,
    nickname: &Nickname,
) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"select not exists (
               select from users where school_id = $1 and nickname_key = $2 and id <> $3
           ) as "is_available!""#,
        student.school_id,
        nickname.key,
        student.id,
    )
    .fetch_one(pool)
    .await
}

/// Returns false, and changes nothing, if `user_id` already has a profile.
pub async fn insert_profile(
    connection: &mut PgConnection,
    user_id: Uuid,
    nickname: &Nickname,
    request: &CreateProfileRequest,
) -> ApiResult<bool> {
    let result = sqlx::query!(
        "update users set nickname = $2, nickname_key = $3, gender = $4, suggest_to_classmates = $5
         where id = $1 and nickname is null",
        user_id,
        nickname.text,
        nickname.key,
        request.gender as Gender,
        request.suggest_to_classmates,
    )
    .execute(connection)
    .await
    .map_err(map_nickname_conflict)?;
    Ok(result.rows_affected() == 1)
}

pub async fn update_profile_fields(
    connection: &mut PgConnection,
    user_id: Uuid,
    nickname: Option<&Nickname>,
    request: &UpdateProfileRequest,
) -> ApiResult<()> {
    sqlx::query!(
        "update users set nickname = coalesce($2, nickname),
             nickname_key = coalesce($3, nickname_key),
             suggest_to_classmates = coalesce($4, suggest_to_classmates),
             accepts_interest = coalesce($5, accepts_interest)
         where id = $1",
        user_id,
        nickname.map(|nickname| nickname.text.as_str()),
        nickname.map(|nickname| nickname.key.as_str()),
        request.suggest_to_classmates,
        request.accepts_interest,
    )
    .execute(connection)
    .await
    .map_err(map_nickname_conflict)?;
    Ok(())
}

/// Attaches `avatar` and discards the previous one. Repeating the call changes nothing.
pub async fn replace_avatar(
    connection: &mut PgConnection,
    user_id: Uuid,
    avatar: Option<UploadPath>,
) -> ApiResult<()> {
    let avatar_id = avatar.map(|UploadPath(upload_id)| upload_id);
    let previous_avatar_id = sqlx::query_scalar!(
        "select avatar_id from users where id = $1 for no key update",
        user_id
    )
    .fetch_one(&mut *connection)
    .await?;
    if avatar_id == previous_avatar_id {
        return Ok(());
    }

    attach_uploads(connection, user_id, avatar_id.as_slice()).await?;
    discard_uploads(connection, previous_avatar_id.as_slice()).await?;
    sqlx::query!(
        "update users set avatar_id = $2 where id = $1",
        user_id,
        avatar_id
    )
    .execute(connection)
    .await?;
    Ok(())
}
