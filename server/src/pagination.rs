//! Keyset pagination over `(timestamp, id)`.

use base64::{Engine, prelude::BASE64_URL_SAFE_NO_PAD};
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

pub const PAGE_SIZE: usize = 20;

/// The SQL `LIMIT` of a page. The extra row shows whether another page follows.
pub const FETCH_LIMIT: i64 = PAGE_SIZE as i64 + 1;

/// The sort key of the last row of a page. Clients can decode it, so it must hold only values
/// that the page already shows.
#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize)]
#[serde(into = "String", try_from = "String")]
pub struct Cursor {
    pub timestamp: DateTime<Utc>,
    pub id: Uuid,
}

impl Cursor {
    pub fn new(timestamp: DateTime<Utc>, id: Uuid) -> Self {
        Self { timestamp, id }
    }

    fn decode(encoded: &str) -> Option<Self> {
        let bytes = BASE64_URL_SAFE_NO_PAD.decode(encoded).ok()?;
        let (microseconds, id) = bytes.split_first_chunk()?;
        let timestamp = DateTime::from_timestamp_micros(i64::from_be_bytes(*microseconds))
            .filter(|timestamp| *timestamp >= DateTime::UNIX_EPOCH)?;
        Some(Self::new(timestamp, Uuid::from_slice(id).ok()?))
    }
}

impl From<Cursor> for String {
    fn from(cursor: Cursor) -> Self {
        let microseconds = cursor.timestamp.timestamp_micros().to_be_bytes();
        BASE64_URL_SAFE_NO_PAD.encode([&microseconds[..], cursor.id.as_bytes()].concat())
    }
}

impl TryFrom<String> for Cursor {
    type Error = &'static str;

    fn try_from(encoded: String) -> Result<Self, Self::Error> {
        Self::decode(&encoded).ok_or("the value is not the nextCursor of a page")
    }
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct PageQuery {
    /// The `nextCursor` of the previous page.
    #[param(value_type = Option<String>)]
    pub cursor: Option<Cursor>,
}

impl PageQuery {
    /// The exclusive bound of a newest-first page. The first page gets a bound above every row,
    /// so that one index scan serves all pages.
    pub fn get_upper_bound(&self) -> Cursor {
        self.cursor
            .unwrap_or(Cursor::new(DateTime::<Utc>::MAX_UTC, Uuid::max()))
    }

    /// The exclusive bound of an oldest-first page.
    pub fn get_lower_bound(&self) -> Cursor {
        self.cursor
            .unwrap_or(Cursor::new(DateTime::UNIX_EPOCH, Uuid::nil()))
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Page<T> {
    pub items: Vec<T>,
    /// Null on the last page.
    #[schema(required)]
    pub next_cursor: Option<String>,
}

impl<T> Page<T> {
    /// Builds a page from the result of a query with `LIMIT FETCH_LIMIT`.
    pub fn from_rows<C: Into<String>>(mut rows: Vec<T>, get_cursor: impl Fn(&T) -> C) -> Self {
        let has_next_page = rows.len() > PAGE_SIZE;
        rows.truncate(PAGE_SIZE);
        Self {
            next_cursor: rows
                .last()
                .filter(|_| has_next_page)
                .map(|row| get_cursor(row).into()),
            items: rows,
        }
    }

    pub fn map<U>(self, convert_item: impl FnMut(T) -> U) -> Page<U> {
        Page {
            items: self.items.into_iter().map(convert_item).collect(),
            next_cursor: self.next_cursor,
        }
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn build_page(row_count: u128) -> Page<u128> {
        Page::from_rows((1..=row_count).collect(), |row| {
            Cursor::new(DateTime::UNIX_EPOCH, Uuid::from_u128(*row))
        })
    }

    #[test]
    fn cursor_survives_encoding() {
        let cursor = Cursor::new(
            "2027-03-02T09:00:00.123456Z".parse().unwrap(),
            Uuid::new_v4(),
        );

        assert_eq!(Cursor::try_from(String::from(cursor)), Ok(cursor));
    }

    #[test]
    fn cursor_before_the_epoch_is_refused() {
        let cursor = Cursor::new(DateTime::<Utc>::MIN_UTC, Uuid::nil());

        assert!(Cursor::try_from(String::from(cursor)).is_err());
    }

    #[test]
    fn exactly_full_page_has_no_next_cursor() {
        assert_eq!(build_page(20).next_cursor, None);
    }

    #[test]
    fn next_cursor_names_the_last_returned_row() {
        let cursor = Cursor::try_from(build_page(21).next_cursor.unwrap());

        assert_eq!(cursor.unwrap().id, Uuid::from_u128(20));
    }
}
