//! SQL for passkeys.

use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgPool, types::Json};
use uuid::Uuid;
use webauthn_rs::prelude::{CredentialID, Passkey};

use super::schemas::{PasskeyPlatform, PasskeySummary};
use crate::auth::UserStatus;

pub struct PasskeyOwner {
    pub email: String,
    pub credential_ids: Vec<CredentialID>,
}

pub struct StoredPasskey {
    pub id: Uuid,
    pub credential: Json<Passkey>,
    pub owner_status: UserStatus,
}

pub async fn load_owner(pool: &PgPool, user_id: Uuid) -> sqlx::Result<PasskeyOwner> {
    sqlx::query_as!(
        PasskeyOwner,
        r#"select email,
               array(select credential_id from passkeys where user_id = $1) as "credential_ids!"
           from users where id = $1"#,
        user_id,
    )
    .fetch_one(pool)
    .await
}

/// Returns `None` if any account already has a passkey with this credential ID.
pub async fn insert_passkey(
    pool: &PgPool,
    user_id: Uuid,
    passkey: &Passkey,
    platform: PasskeyPlatform,
    now: DateTime<Utc>,
) -> sqlx::Result<Option<PasskeySummary>> {
    sqlx::query_as!(
        PasskeySummary,
        r#"insert into passkeys (user_id, credential_id, credential, platform, created_at)
           values ($1, $2, $3, $4, $5)
           on conflict (credential_id) do nothing
           returning id, platform as "platform: PasskeyPlatform", created_at, last_used_at"#,
        user_id,
        passkey.cred_id(),
        Json(passkey) as _,
        platform as PasskeyPlatform,
        now,
    )
    .fetch_optional(pool)
    .await
}

/// The lock keeps two sign-ins from passing the check of one signature counter value.
pub async fn lock_passkey(
    connection: &mut PgConnection,
    user_id: Uuid,
    credential_id: &[u8],
) -> sqlx::Result<Option<StoredPasskey>> {
    sqlx::query_as!(
        StoredPasskey,
        r#"select passkeys.id, credential as "credential: Json<Passkey>",
               status as "owner_status: UserStatus"
           from passkeys
           join users on users.id = user_id
           where user_id = $1 and credential_id = $2
           for update of passkeys"#,
        user_id,
        credential_id,
    )
    .fetch_optional(connection)
    .await
}

pub async fn record_use(
    connection: &mut PgConnection,
    passkey: &StoredPasskey,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "update passkeys set credential = $2, last_used_at = $3 where id = $1",
        passkey.id,
        &passkey.credential as _,
        now,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn list_summaries(pool: &PgPool, user_id: Uuid) -> sqlx::Result<Vec<PasskeySummary>> {
    sqlx::query_as!(
        PasskeySummary,
        r#"select id, platform as "platform: PasskeyPlatform", created_at, last_used_at
           from passkeys where user_id = $1
           order by created_at desc, id"#,
        user_id,
    )
    .fetch_all(pool)
    .await
}

pub async fn delete_passkey(pool: &PgPool, user_id: Uuid, id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "delete from passkeys where user_id = $1 and id = $2",
        user_id,
        id
    )
    .execute(pool)
    .await?;
    Ok(())
}
