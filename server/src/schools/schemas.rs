use serde::Serialize;
use utoipa::ToSchema;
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
