//! The colors of poll and Ask cards.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

/// The gradient on which the app draws a poll question or an Ask.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "card_color", rename_all = "lowercase")]
pub enum CardColor {
    Violet,
    Rose,
    Teal,
    Orange,
    Blue,
}
