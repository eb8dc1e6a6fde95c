//! Validation and comparison of nicknames.

use std::sync::LazyLock;

use caseless::Caseless;
use regex::Regex;
use unicode_normalization::UnicodeNormalization;
use unicode_segmentation::UnicodeSegmentation;

use crate::{
    database::violates_constraint,
    error::{ApiError, ApiResult, ErrorCode},
    text::{NICKNAME, collapse_whitespace},
    text_filter::TextFilter,
};

const EMOJI_PRESENTATION_SELECTOR: char = '\u{FE0F}';

/// Matches a grapheme cluster that has no base character or has a character that draws nothing.
/// The ignorable code points include the Hangul fillers, and U+2800 is the blank Braille pattern.
static INVISIBLE_CHARACTER: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(r"^\p{M}|[\p{Cc}\p{Cf}\p{Co}\p{Z}\p{Default_Ignorable_Code_Point}\u{2800}--\x20]")
        .expect("the pattern is valid")
});

/// An emoji, in which joiners and presentation selectors have a visible effect.
static EMOJI_SEQUENCE: LazyLock<Regex> = LazyLock::new(|| {
    let element = r"\p{Extended_Pictographic}[\p{Emoji_Modifier}\uFE0F]?";
    Regex::new(&format!(
        r"^({element}(\u200D{element})*|[0-9#*]\uFE0F\u20E3)$"
    ))
    .expect("the pattern is valid")
});

/// A nickname that passed validation.
pub struct Nickname {
    pub text: String,
    pub key: String,
}

pub fn parse_nickname(input: &str, filter: &TextFilter) -> ApiResult<Nickname> {
    let text = NICKNAME.validate_text(input, filter)?;
    if has_invisible_characters(text) {
        return Err(ErrorCode::InvalidCharacters.with_field("nickname"));
    }
    // A doubled space would let a nickname pass for another student's.
    let text: String = collapse_whitespace(text).nfc().collect();
    Ok(Nickname {
        key: compute_nickname_key(&text),
        text,
    })
}

/// The form in which nicknames are compared: NFKC with case folding.
pub fn compute_nickname_key(nickname: &str) -> String {
    nickname
        .chars()
        .filter(|character| *character != EMOJI_PRESENTATION_SELECTOR)
        .nfkc()
        .default_case_fold()
        .nfkc()
        .collect()
}

pub fn map_nickname_conflict(error: sqlx::Error) -> ApiError {
    if violates_constraint(&error, "users_nickname_unique") {
        return ErrorCode::NicknameTaken.with_field("nickname");
    }
    error.into()
}

fn has_invisible_characters(text: &str) -> bool {
    text.graphemes(true).any(|grapheme| {
        INVISIBLE_CHARACTER.is_match(grapheme) && !EMOJI_SEQUENCE.is_match(grapheme)
    })
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn equivalent_spellings_share_a_key() {
        let pairs = [
            ("Yuna", "yUNA"),
            ("Yuna", "Ｙｕｎａ"),
            ("Straße", "STRASSE"),
            ("유나", "\u{110B}\u{1172}\u{1102}\u{1161}"),
            ("Yuna\u{2764}", "Yuna\u{2764}\u{FE0F}"),
        ];

        for (first, second) in pairs {
            assert_eq!(compute_nickname_key(first), compute_nickname_key(second));
        }
    }

    #[test]
    fn characters_that_draw_nothing_are_invisible() {
        let nicknames = [
            "Yu\u{200B}na",
            "Yu\u{200D}na",
            "Yuna\u{FE0F}",
            "\u{202E}Yuna",
            "\u{3164}\u{3164}",
            "\u{2800}\u{2800}",
            "Yu\nna",
            "Yu\u{A0}na",
            "\u{301}Yuna",
            "Yuna🌱\u{200D}",
        ];

        for nickname in nicknames {
            assert!(has_invisible_characters(nickname), "{nickname:?}");
        }
    }

    #[test]
    fn letters_spaces_and_emoji_sequences_are_visible() {
        for nickname in [
            "jun_07",
            "김 유나",
            "ㅋㅋ",
            "Zoe\u{308}",
            "Yuna❤️",
            "👩🏽‍🚀🏳️‍🌈",
            "No 1️⃣",
        ] {
            assert!(!has_invisible_characters(nickname), "{nickname:?}");
        }
    }
}
