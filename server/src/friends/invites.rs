//! Invite links.

use axum::extract::State;
use rand::distr::{Alphanumeric, SampleString};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::schemas::{Schoolmate, SchoolmateRow};
use crate::{
    auth::VerifiedStudent,
    error::{ApiResult, ErrorCode},
    extract::{Json, Path},
    state::AppState,
};

const INVITE_CODE_LENGTH: usize = 12;

/// Holds only ASCII letters and digits, so it needs no escaping in a URL or in HTML.
#[derive(Deserialize)]
#[serde(try_from = "String")]
pub struct InviteCode(String);

impl InviteCode {
    pub fn build_link_path(&self) -> String {
        format!("/links/invite/{}", self.0)
    }
}

impl TryFrom<String> for InviteCode {
    type Error = String;

    fn try_from(code: String) -> Result<Self, String> {
        if code.len() != INVITE_CODE_LENGTH
            || !code.bytes().all(|byte| byte.is_ascii_alphanumeric())
        {
            return Err(format!(
                "code must have {INVITE_CODE_LENGTH} ASCII letters or digits"
            ));
        }
        Ok(Self(code))
    }
}

#[derive(Serialize, ToSchema)]
pub struct Invite {
    url: String,
}

/// Returns the caller's invite link, and creates it on first use.
#[utoipa::path(put, path = "/me/invite", responses((status = 200, body = Invite)))]
pub async fn create_invite(
    State(state): State<AppState>,
    student: VerifiedStudent,
) -> ApiResult<Json<Invite>> {
    let new_code = Alphanumeric.sample_string(&mut rand::rng(), INVITE_CODE_LENGTH);
    // `do nothing` would return no row for an existing invite.
    let code = sqlx::query_scalar!(
        "insert into invites (user_id, code) values ($1, $2)
         on conflict (user_id) do update set code = invites.code
         returning code",
        student.id,
        new_code,
    )
    .fetch_one(&state.pool)
    .await
    .map(InviteCode)?;
    Ok(Json(Invite {
        url: state.config.build_public_url(&code.build_link_path()),
    }))
}

/// Returns the student who shared an invite link.
///
/// The code of a blocked student or of another school's student is refused like an unknown one. A
/// link can be forwarded to anyone, so a friendship still takes a request and its acceptance.
#[utoipa::path(
    get,
    path = "/invites/{code}",
    params(("code" = String, Path)),
    responses((status = 200, body = Schoolmate))
)]
pub async fn get_invite_owner(
    State(state): State<AppState>,
    student: VerifiedStudent,
    Path(code): Path<InviteCode>,
) -> ApiResult<Json<Schoolmate>> {
    let row = sqlx::query_scalar!(
        r#"select profile as "profile!: SchoolmateRow"
           from invites
           join list_schoolmates($1) on id = user_id
           where code = $2"#,
        student.id,
        code.0,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or(ErrorCode::NotFound)?;
    Ok(Json(Schoolmate::new(&state, row)))
}
