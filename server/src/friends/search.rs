//! Parameters of the lists that are ordered by match position and then by nickname.

use base64::{Engine, prelude::BASE64_URL_SAFE_NO_PAD};
use serde::Deserialize;
use utoipa::IntoParams;

use crate::{error::ApiResult, profile::nickname::compute_nickname_key, text::SEARCH_QUERY};

/// The `nickname_key` of the last row of a page. It is unique within a school.
#[derive(Default, Deserialize)]
#[serde(try_from = "String")]
pub struct NicknameCursor(pub String);

impl From<NicknameCursor> for String {
    fn from(cursor: NicknameCursor) -> Self {
        BASE64_URL_SAFE_NO_PAD.encode(cursor.0)
    }
}

impl TryFrom<String> for NicknameCursor {
    type Error = &'static str;

    fn try_from(encoded: String) -> Result<Self, Self::Error> {
        BASE64_URL_SAFE_NO_PAD
            .decode(encoded)
            .ok()
            .and_then(|bytes| String::from_utf8(bytes).ok())
            .filter(|nickname_key| !nickname_key.contains(char::is_control))
            .map(Self)
            .ok_or("the value is not the nextCursor of a page")
    }
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct NicknameSearchQuery {
    /// Any part of a nickname. Case and Unicode normalization form are ignored.
    q: Option<String>,
    /// The `nextCursor` of the previous page.
    #[param(value_type = Option<String>)]
    cursor: Option<NicknameCursor>,
}

pub struct NicknameSearch {
    /// Matches every nickname if empty.
    pub search_key: String,
    /// The exclusive lower bound of the page; empty for the first page.
    pub cursor_key: String,
}

impl NicknameSearchQuery {
    pub fn parse_search(self) -> ApiResult<NicknameSearch> {
        let search_text = SEARCH_QUERY.validate_format(self.q.as_deref().unwrap_or_default())?;
        Ok(NicknameSearch {
            search_key: compute_nickname_key(search_text),
            cursor_key: self.cursor.unwrap_or_default().0,
        })
    }
}
