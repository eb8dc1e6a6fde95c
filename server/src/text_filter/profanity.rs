//! Uses rustrict for the misspelled and masked profanity that no list can enumerate.
//!
//! On whole sentences rustrict also flags school topics ("sex chromosomes", "Nazi Germany") and
//! parts of names ("Annalise", "Ishita"), so only a detection that covers a whole word counts.

use rustrict::{Censor, Type};

use super::folding::{is_hangul_syllable, is_jamo};

/// Shorter detections coincide with formulas, such as `t*t`.
const MIN_OBFUSCATED_WORD_LENGTH: usize = 4;
/// Shorter detections coincide with names and abbreviations, such as Nga and FDIC.
const MIN_PLAIN_WORD_LENGTH: usize = 5;
const FORMULA_OPERATORS: [char; 3] = ['+', '=', '^'];

pub fn is_profane_token(token: &str) -> bool {
    token.contains('🖕')
        || token
            .split(|character| is_hangul_syllable(character) || is_jamo(character))
            .map(|word| word.trim_matches(|character: char| !character.is_alphabetic()))
            .any(is_profane_word)
}

fn is_profane_word(word: &str) -> bool {
    let is_plain = word
        .chars()
        .all(|character| character.is_ascii_alphabetic() || matches!(character, '-' | '\''));
    // Nobody obfuscates a term for biology class, so obfuscation widens the threshold.
    let (minimum_length, threshold) = if is_plain {
        let profane = Type::PROFANE & Type::MODERATE_OR_HIGHER;
        (
            MIN_PLAIN_WORD_LENGTH,
            profane | (Type::OFFENSIVE & Type::SEVERE),
        )
    } else {
        let categories = Type::PROFANE | Type::OFFENSIVE | Type::SEXUAL;
        (
            MIN_OBFUSCATED_WORD_LENGTH,
            categories & Type::MODERATE_OR_HIGHER,
        )
    };
    word.chars().count() >= minimum_length
        && !word.contains(FORMULA_OPERATORS)
        && Censor::from_str(word)
            .with_censor_threshold(threshold)
            .with_censor_first_character_threshold(threshold)
            .censor()
            .chars()
            .all(|character| character == '*')
}
