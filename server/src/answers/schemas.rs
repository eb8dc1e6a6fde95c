//! Request and response types for answers.

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::queries::AnswerRow;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SendAnswerRequest {
    pub client_id: Uuid,
    pub text: String,
}

/// An answer as the owner of its Ask sees it.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Answer {
    id: Uuid,
    text: String,
    hint: AnswerHint,
    is_read: bool,
    /// The end of the delivery interval in which the answer was sent.
    visible_at: DateTime<Utc>,
}

impl Answer {
    pub fn new(row: AnswerRow, hint_price: i32) -> Self {
        let hint = match row.hint_grade {
            Some(grade) => AnswerHint::Open { grade },
            None if row.has_hint => AnswerHint::Locked { price: hint_price },
            None => AnswerHint::Unavailable,
        };
        Self {
            id: row.id,
            text: row.text,
            hint,
            is_read: row.is_read,
            visible_at: row.visible_at,
        }
    }
}

/// The grade that the author had when answering.
#[derive(Serialize, ToSchema)]
#[serde(tag = "status", rename_all = "lowercase")]
pub enum AnswerHint {
    /// `price` is 0 for a Prime member.
    Locked {
        price: i32,
    },
    Open {
        grade: i16,
    },
    /// Fewer than 3 students of the school shared the grade.
    Unavailable,
}

#[derive(Serialize, ToSchema)]
pub struct AnswerHintPurchase {
    pub answer: Answer,
    /// The balance after the purchase.
    pub coins: i32,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MarkAnswersReadRequest {
    /// The `visibleAt` of the newest answer that the caller was shown. Later ones stay unread.
    pub last_visible_at: DateTime<Utc>,
}
