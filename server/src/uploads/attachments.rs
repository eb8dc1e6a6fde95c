//! An upload attaches to one item only, so a photo cannot link an anonymous item to a named one.

use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::error::{ApiResult, ErrorCode};

const PATH_PREFIX: &str = "/uploads/";

/// The unsigned path by which a request names an upload: `/uploads/{id}`.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(into = "String", try_from = "String")]
#[schema(value_type = String)]
pub struct UploadPath(pub Uuid);

impl From<UploadPath> for String {
    fn from(UploadPath(upload_id): UploadPath) -> Self {
        format!("{PATH_PREFIX}{upload_id}")
    }
}

impl TryFrom<String> for UploadPath {
    type Error = &'static str;

    fn try_from(path: String) -> Result<Self, Self::Error> {
        path.strip_prefix(PATH_PREFIX)
            .and_then(|upload_id| upload_id.parse().ok())
            .map(Self)
            .ok_or("expected an upload path of the form /uploads/{id}")
    }
}

/// Claims `upload_ids` for one item. Call it in the transaction that writes the item, so that a
/// refusal rolls every claim back.
pub async fn attach_uploads(
    connection: &mut PgConnection,
    owner_id: Uuid,
    upload_ids: &[Uuid],
) -> ApiResult<()> {
    if upload_ids.is_empty() {
        return Ok(());
    }
    let result = sqlx::query!(
        "update uploads set state = 'attached'
         where id = any($1) and owner_id = $2 and state = 'unattached'",
        upload_ids,
        owner_id,
    )
    .execute(connection)
    .await?;

    if result.rows_affected() != upload_ids.len() as u64 {
        return Err(ErrorCode::UploadUnavailable.into());
    }
    Ok(())
}

/// Marks `upload_ids` for the job that deletes their objects.
pub async fn discard_uploads(
    connection: &mut PgConnection,
    upload_ids: &[Uuid],
) -> sqlx::Result<()> {
    sqlx::query!(
        "update uploads set state = 'discarded' where id = any($1)",
        upload_ids
    )
    .execute(connection)
    .await?;
    Ok(())
}
