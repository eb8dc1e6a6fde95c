//! `GET /me`, whose body other routes also return after they change the account.

use axum::extract::State;
use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    auth::{AuthenticatedUser, Role, UserStatus},
    error::ApiResult,
    extract::Json,
    schools::{queries::find_school, schemas::School},
    state::AppState,
    students::{Gender, sign_avatar_url},
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Me {
    id: Uuid,
    email: String,
    role: Role,
    status: UserStatus,
    has_accepted_rules: bool,
    requires_photo_verification: bool,
    /// Set while `status` is `rejected`.
    #[schema(required)]
    rejection_reason: Option<String>,
    #[schema(required)]
    suspension: Option<OwnSuspension>,
    #[schema(required)]
    school: Option<School>,
    #[schema(required)]
    grade: Option<i16>,
    #[schema(required)]
    class_no: Option<i16>,
    /// Null for a moderator, and for a student before Profile Setup.
    #[schema(required)]
    nickname: Option<String>,
    #[schema(required)]
    avatar_url: Option<String>,
    #[schema(required)]
    gender: Option<Gender>,
    suggest_to_classmates: bool,
    accepts_interest: bool,
    coins: i32,
    prime_coins: i32,
    is_prime: bool,
    #[schema(required)]
    prime_until: Option<DateTime<Utc>>,
    minimum_age: u8,
    support_email: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct OwnSuspension {
    reason: String,
    /// Null if the suspension lasts until a moderator lifts it.
    #[schema(required)]
    ends_at: Option<DateTime<Utc>>,
}

/// Returns the caller's account.
#[utoipa::path(get, path = "/me", responses((status = 200, body = Me)))]
pub async fn get_me(State(state): State<AppState>, user: AuthenticatedUser) -> ApiResult<Json<Me>> {
    Ok(Json(load_me(&state, user.id).await?))
}

pub async fn load_me(state: &AppState, user_id: Uuid) -> sqlx::Result<Me> {
    let now = state.clock.now();
    let user = sqlx::query!(
        r#"select email, role as "role: Role", status as "status: UserStatus", rules_accepted_at,
               requires_photo_verification, school_id, grade, class_no, nickname, avatar_id,
               gender as "gender: Gender", suggest_to_classmates, accepts_interest, coins,
               prime_coins, prime_until,
               (select reason from verifications
                where user_id = users.id and state = 'rejected' and users.status = 'rejected'
                order by created_at desc limit 1) as rejection_reason
           from users join wallets on wallets.user_id = users.id
           where users.id = $1"#,
        user_id,
    )
    .fetch_one(&state.pool)
    .await?;
    let suspension = sqlx::query_as!(
        OwnSuspension,
        r#"select reason as "reason!", ends_at from find_active_suspensions($1, $2)
           order by ends_at desc nulls first limit 1"#,
        user_id,
        now,
    )
    .fetch_optional(&state.pool)
    .await?;
    let school = match user.school_id {
        Some(school_id) => find_school(&state.pool, school_id).await?,
        None => None,
    };

    Ok(Me {
        id: user_id,
        email: user.email,
        role: user.role,
        status: match user.status {
            UserStatus::Verified if suspension.is_some() => UserStatus::Suspended,
            status => status,
        },
        has_accepted_rules: user.rules_accepted_at.is_some(),
        requires_photo_verification: user.requires_photo_verification,
        rejection_reason: user.rejection_reason,
        suspension,
        school,
        grade: user.grade,
        class_no: user.class_no,
        nickname: user.nickname,
        avatar_url: sign_avatar_url(state, user.avatar_id),
        gender: user.gender,
        suggest_to_classmates: user.suggest_to_classmates,
        accepts_interest: user.accepts_interest,
        coins: user.coins,
        prime_coins: user.prime_coins,
        is_prime: user
            .prime_until
            .is_some_and(|prime_until| prime_until > now),
        prime_until: user.prime_until,
        minimum_age: state.config.minimum_age,
        support_email: state.config.get_support_email().to_string(),
    })
}
