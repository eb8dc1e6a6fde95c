//! Request and response types for lists of posts.

use chrono::NaiveDate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::board::posts::schemas::PostCategory;

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct PostFeedQuery {
    pub category: Option<PostCategory>,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct PostSearchQuery {
    /// Words separated by whitespace. Each must occur in the title or the body, in any case.
    pub q: String,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct UpcomingDatesQuery {
    /// The date in the caller's time zone.
    pub today: NaiveDate,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UpcomingDate {
    pub post_id: Uuid,
    pub category: PostCategory,
    pub title: String,
    pub event_date: NaiveDate,
}

#[derive(Serialize, ToSchema)]
pub struct UpcomingDates {
    pub items: Vec<UpcomingDate>,
}
