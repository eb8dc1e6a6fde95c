//! Validation of the text that users write. Lengths count grapheme clusters.

use std::sync::LazyLock;

use regex::Regex;
use unicode_segmentation::UnicodeSegmentation;

use crate::{
    error::{ApiResult, ErrorCode},
    text_filter::TextFilter,
};

/// The longest emoji sequence has 35 bytes. The cap bounds text made of stacked combining marks.
const MAX_BYTES_PER_GRAPHEME: usize = 35;

/// Matches non-empty text that draws nothing, such as Hangul fillers or zero-width spaces.
static INVISIBLE_TEXT: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(r"^[\s\p{Default_Ignorable_Code_Point}\u{2800}]+$").expect("the pattern is valid")
});

pub const NICKNAME: TextRule = TextRule::new("nickname", 2, 12);
pub const ASK: TextRule = TextRule::new("text", 5, 100);
pub const ANSWER: TextRule = TextRule::new("text", 1, 300);
pub const POST_TITLE: TextRule = TextRule::new("title", 1, 60);
pub const POST_BODY: TextRule = TextRule::new("body", 0, 2000);
pub const COMMENT: TextRule = TextRule::new("text", 1, 500);
pub const MESSAGE: TextRule = TextRule::new("text", 1, 1000);
pub const MUTED_WORD: TextRule = TextRule::new("word", 1, 30);
pub const MODERATION_REASON: TextRule = TextRule::new("reason", 1, 200);
pub const SEARCH_QUERY: TextRule = TextRule::new("q", 0, 60);

/// Published in the OpenAPI document as `TextLimits`, against which the app's forms type-check.
pub const PUBLISHED_RULES: [(&str, TextRule); 10] = [
    ("nickname", NICKNAME),
    ("ask", ASK),
    ("answer", ANSWER),
    ("postTitle", POST_TITLE),
    ("postBody", POST_BODY),
    ("comment", COMMENT),
    ("message", MESSAGE),
    ("mutedWord", MUTED_WORD),
    ("moderationReason", MODERATION_REASON),
    ("searchQuery", SEARCH_QUERY),
];

pub struct TextRule {
    field: &'static str,
    pub min_length: usize,
    pub max_length: usize,
}

impl TextRule {
    const fn new(field: &'static str, min_length: usize, max_length: usize) -> Self {
        Self {
            field,
            min_length,
            max_length,
        }
    }

    /// Checks text that other students will read, and returns it trimmed.
    pub fn validate_text<'a>(&self, text: &'a str, filter: &TextFilter) -> ApiResult<&'a str> {
        let text = self.validate_format(text)?;
        if filter.is_blocked(text) {
            return Err(ErrorCode::TextBlocked.with_field(self.field));
        }
        Ok(text)
    }

    /// Checks a one-line text that other students will read, and returns it with single spaces.
    pub fn validate_line(&self, text: &str, filter: &TextFilter) -> ApiResult<String> {
        let line = collapse_whitespace(text);
        self.validate_text(&line, filter)?;
        Ok(line)
    }

    /// Checks the length and the characters alone, and returns the text trimmed.
    pub fn validate_format<'a>(&self, text: &'a str) -> ApiResult<&'a str> {
        let text = text.trim();
        if text.len() > self.max_length * MAX_BYTES_PER_GRAPHEME {
            return Err(ErrorCode::TextTooLong.with_field(self.field));
        }
        if text.chars().any(is_forbidden_control_character) || INVISIBLE_TEXT.is_match(text) {
            return Err(ErrorCode::InvalidCharacters.with_field(self.field));
        }

        let length = text.graphemes(true).count();
        if length < self.min_length {
            return Err(ErrorCode::TextTooShort.with_field(self.field));
        }
        if length > self.max_length {
            return Err(ErrorCode::TextTooLong.with_field(self.field));
        }
        Ok(text)
    }
}

/// Trims `text` and replaces each run of whitespace, line breaks included, with one space.
pub fn collapse_whitespace(text: &str) -> String {
    text.split_whitespace().collect::<Vec<_>>().join(" ")
}

fn is_forbidden_control_character(character: char) -> bool {
    character.is_control() && !matches!(character, '\n' | '\r' | '\t')
}

#[cfg(test)]
mod tests {
    use super::*;

    fn get_error_code(text: &str) -> Option<ErrorCode> {
        let rule = TextRule::new("text", 2, 3);
        rule.validate_format(text).err().map(|error| error.code)
    }

    #[test]
    fn emoji_sequence_counts_as_one_character() {
        assert_eq!(get_error_code(&"👩🏽‍❤️‍💋‍👨🏿".repeat(3)), None);
    }

    #[test]
    fn surrounding_whitespace_does_not_count() {
        assert_eq!(get_error_code(" a \n"), Some(ErrorCode::TextTooShort));
    }

    #[test]
    fn stacked_combining_marks_exceed_the_byte_cap() {
        let text = format!("ab{}", "\u{301}".repeat(100));

        assert_eq!(get_error_code(&text), Some(ErrorCode::TextTooLong));
    }

    #[test]
    fn text_of_only_invisible_characters_is_refused() {
        let text = "\u{3164} \u{200B}";

        assert_eq!(get_error_code(text), Some(ErrorCode::InvalidCharacters));
    }

    #[test]
    fn nul_character_is_refused() {
        assert_eq!(get_error_code("a\0b"), Some(ErrorCode::InvalidCharacters));
    }
}
