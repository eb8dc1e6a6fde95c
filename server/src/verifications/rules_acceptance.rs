//! The confirmation of the minimum age and the community rules.

use axum::extract::State;

use super::schemas::AcceptRulesRequest;
use crate::{
    account::me::{Me, load_me},
    auth::AuthenticatedUser,
    error::{ApiResult, ErrorCode},
    extract::Json,
    state::AppState,
};

/// Records that the caller has the minimum age and accepts the community rules.
#[utoipa::path(
    post,
    path = "/me/rules-acceptance",
    request_body = AcceptRulesRequest,
    responses((status = 200, body = Me))
)]
pub async fn accept_community_rules(
    State(state): State<AppState>,
    user: AuthenticatedUser,
    Json(request): Json<AcceptRulesRequest>,
) -> ApiResult<Json<Me>> {
    if !request.confirms_minimum_age {
        return Err(ErrorCode::RulesNotAccepted.with_field("confirmsMinimumAge"));
    }
    if !request.accepts_rules {
        return Err(ErrorCode::RulesNotAccepted.with_field("acceptsRules"));
    }

    sqlx::query!(
        "update users set rules_accepted_at = $2 where id = $1 and rules_accepted_at is null",
        user.id,
        state.clock.now(),
    )
    .execute(&state.pool)
    .await?;
    Ok(Json(load_me(&state, user.id).await?))
}
