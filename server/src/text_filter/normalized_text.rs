//! The form in which texts and list entries are compared.
//!
//! Separators and repeats are removed from the searched string and recorded beside it, so one
//! search finds `word`, `w o r d` and `wooord`, and an entry can still demand a whole word.

use std::iter::repeat_n;

use super::folding::{is_hangul_syllable, is_jamo};

const CLAUSE_PUNCTUATION: [char; 7] = ['.', ',', '!', '?', ';', ':', '\n'];

/// What separates a character from the previous one, from weakest to strongest.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord)]
pub enum Boundary {
    None,
    /// Either inside a word or between two: punctuation without a space, a change of script, or
    /// the space between two single characters.
    Ambiguous,
    Word,
    Clause,
}

/// Consecutive occurrences of one character.
#[derive(Clone, Copy, Debug)]
pub struct Run {
    pub boundary: Boundary,
    pub length: usize,
    /// The index in `split_tokens` of the token where the run starts.
    pub token_index: usize,
}

#[derive(Debug, Default)]
pub struct NormalizedText {
    /// Letters and digits only, one character per run.
    pub key: String,
    /// Indexed by byte offset in `key`; `None` at UTF-8 continuation bytes.
    pub runs: Vec<Option<Run>>,
}

/// Splits after each whitespace character, so a token keeps the line break that ends it.
pub fn split_tokens(folded_text: &str) -> impl Iterator<Item = &str> {
    folded_text.split_inclusive(char::is_whitespace)
}

impl NormalizedText {
    /// `folded_text` is the output of `fold_characters`.
    pub fn new(folded_text: &str) -> Self {
        let mut text = Self::default();
        let mut boundary = Boundary::Clause;
        let mut follows_single_character = false;
        for (token_index, token) in split_tokens(folded_text).enumerate() {
            let character_count = token.matches(char::is_alphanumeric).count();
            if character_count == 1 && follows_single_character {
                boundary = Boundary::Ambiguous;
            }
            if character_count > 0 {
                text.push_token(token, token_index, boundary);
                follows_single_character = character_count == 1;
                boundary = Boundary::Word;
            }
            if token.trim_end_matches(' ').ends_with(CLAUSE_PUNCTUATION) {
                boundary = Boundary::Clause;
            }
        }
        text
    }

    /// The boundary before the character at byte `offset` of `key`, or at the end of the text.
    pub fn get_boundary(&self, offset: usize) -> Boundary {
        let run = self.runs.get(offset).copied().flatten();
        run.map_or(Boundary::Clause, |run| run.boundary)
    }

    fn push_token(&mut self, token: &str, token_index: usize, mut boundary: Boundary) {
        let latin_letter_count = token.bytes().filter(u8::is_ascii_alphabetic).count();
        let token = token.trim_end().trim_end_matches(CLAUSE_PUNCTUATION);
        let hangul_range = token.find(is_hangul_syllable).unwrap_or(0)
            ..token.rfind(is_hangul_syllable).unwrap_or(0);
        let mut previous_script = None;
        for (offset, original) in token.char_indices() {
            let character = replace_leetspeak(original, latin_letter_count);
            let is_padding = original.is_ascii_digit() && hangul_range.contains(&offset);
            let script = Some(get_script(original));
            if script != previous_script {
                boundary = boundary.max(Boundary::Ambiguous);
            }
            previous_script = script;
            if character == '\'' {
                // Otherwise "who're" would match an entry without the apostrophe.
                boundary = boundary.max(Boundary::Word);
            } else if character.is_alphanumeric() && !is_padding {
                self.push_character(character, token_index, boundary);
                boundary = Boundary::None;
            }
        }
    }

    fn push_character(&mut self, character: char, token_index: usize, boundary: Boundary) {
        if boundary < Boundary::Word
            && self.key.ends_with(character)
            && let Some(run) = self.runs.iter_mut().flatten().next_back()
        {
            run.length += 1;
            return;
        }
        self.key.push(character);
        self.runs.push(Some(Run {
            boundary,
            length: 1,
            token_index,
        }));
        self.runs.extend(repeat_n(None, character.len_utf8() - 1));
    }
}

#[derive(Clone, Copy, PartialEq)]
enum Script {
    HangulSyllable,
    Jamo,
    OtherLetter,
    Digit,
    Symbol,
}

fn get_script(character: char) -> Script {
    match character {
        _ if is_hangul_syllable(character) => Script::HangulSyllable,
        _ if is_jamo(character) => Script::Jamo,
        _ if character.is_alphabetic() => Script::OtherLetter,
        _ if character.is_numeric() => Script::Digit,
        _ => Script::Symbol,
    }
}

/// Digits need two letters in their token, which leaves `455`, `A55` and `3x` as they are.
fn replace_leetspeak(character: char, latin_letter_count: usize) -> char {
    match (character, latin_letter_count) {
        ('@', 1..) | ('4', 2..) => 'a',
        ('$', 1..) | ('5', 2..) => 's',
        ('!' | '1', 2..) => 'i',
        ('0', 2..) => 'o',
        ('3', 2..) => 'e',
        ('7', 2..) => 't',
        _ => character,
    }
}
