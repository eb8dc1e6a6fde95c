//! Request and response types for school search.

use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct School {
    pub id: Uuid,
    pub name: String,
    pub address: String,
    pub allows_location_check: bool,
    pub allows_anonymous_posts: bool,
    pub has_moderator: bool,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct SchoolSearchQuery {
    /// Words of a school's name or address.
    pub q: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SchoolSearchResults {
    /// Best match first.
    pub items: Vec<School>,
    /// Whether further schools match. A more specific query finds them.
    pub has_more: bool,
}
