//! How an account becomes a student of a school: the rules, then a location check or an ID photo.

mod handlers;
mod photo_form;
pub mod queries;
mod rules;
mod rules_acceptance;
mod schemas;
mod school_change;

use axum::middleware::map_request;
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::{state::AppState, uploads::body_limit::raise_multipart_body_limit};

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::create_verification))
        .routes(routes!(rules_acceptance::accept_community_rules))
        .routes(routes!(school_change::start_school_change))
        .layer(map_request(raise_multipart_body_limit))
}
