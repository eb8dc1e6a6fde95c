//! How an account becomes a student of a school: the rules, then a location check or an ID photo.

mod handlers;
mod photo_form;
pub mod queries;
mod rules;
mod rules_acceptance;
mod schemas;
mod school_change;

use axum::extract::DefaultBodyLimit;
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::{state::AppState, uploads::processor::MAX_PHOTO_FORM_BYTES};

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::create_verification))
        .layer(DefaultBodyLimit::max(MAX_PHOTO_FORM_BYTES))
        .routes(routes!(rules_acceptance::accept_community_rules))
        .routes(routes!(school_change::start_school_change))
}
