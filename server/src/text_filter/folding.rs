//! Maps the many Unicode spellings of a character to one.

use unicode_normalization::{UnicodeNormalization, char::is_combining_mark};

/// The standalone consonants in the order of the conjoining finals that start at U+11A8.
const FINAL_CONSONANTS: &str = "ㄱㄲㄳㄴㄵㄶㄷㄹㄺㄻㄼㄽㄾㄿㅀㅁㅂㅄㅅㅆㅇㅈㅊㅋㅌㅍㅎ";

/// Lowercases `text`, removes accents and invisible characters, maps homoglyphs to ASCII and
/// composes separately typed jamo into syllables.
pub fn fold_characters(text: &str) -> String {
    prepare_jamo(text)
        .nfkd()
        .filter(|&character| !is_combining_mark(character) && !is_invisible(character))
        .flat_map(char::to_lowercase)
        .map(replace_homoglyph)
        .nfc()
        .collect()
}

pub fn is_hangul_syllable(character: char) -> bool {
    matches!(character, '가'..='힣')
}

/// Whether `character` is a jamo that `fold_characters` could not compose.
pub fn is_jamo(character: char) -> bool {
    matches!(character, '\u{1100}'..='\u{11FF}')
}

/// NFKC alone reads every standalone consonant as an initial, so ㅂㅏㄹ would not become 발, and it
/// would compose emoticons such as ㅠㅠ with the preceding consonant.
fn prepare_jamo(text: &str) -> String {
    let is_vowel = |character: char| matches!(character, 'ㅏ'..='ㅣ');
    let mut output = String::with_capacity(text.len());
    let mut characters = text.chars().peekable();
    while let Some(character) = characters.next() {
        let precedes_vowel = characters.peek().copied().is_some_and(is_vowel);
        output.push(match character {
            'ㅋ' | 'ㅠ' | 'ㅜ' | 'ㅡ' => '~',
            'ㄱ'..='ㅎ' if output.ends_with(is_vowel) && !precedes_vowel => {
                convert_to_final(character).unwrap_or(character)
            }
            _ => character,
        });
    }
    output
}

fn convert_to_final(consonant: char) -> Option<char> {
    FINAL_CONSONANTS
        .chars()
        .zip('\u{11A8}'..)
        .find_map(|(standalone, conjoining)| (standalone == consonant).then_some(conjoining))
}

/// Format characters, and the Hangul fillers, which Unicode classifies as letters.
fn is_invisible(character: char) -> bool {
    matches!(
        character,
        '\u{AD}'
            | '\u{115F}'..='\u{1160}'
            | '\u{200B}'..='\u{200F}'
            | '\u{202A}'..='\u{202E}'
            | '\u{2060}'..='\u{206F}'
            | '\u{FEFF}'
    )
}

/// Covers Cyrillic, Greek, small-capital and stroked letters, which NFKD leaves unchanged.
fn replace_homoglyph(character: char) -> char {
    match character {
        'а' | 'α' | 'ᴀ' | 'ɑ' => 'a',
        'в' | 'ь' | 'β' | 'ʙ' => 'b',
        'с' | 'ς' | 'ᴄ' | '¢' => 'c',
        'ԁ' | 'ᴅ' | 'đ' => 'd',
        'е' | 'ε' | 'ᴇ' => 'e',
        'ꜰ' | 'ғ' | 'ƒ' => 'f',
        'ɢ' | 'ɡ' => 'g',
        'н' | 'һ' | 'ʜ' => 'h',
        'і' | 'ι' | 'ɪ' | 'ı' => 'i',
        'ј' | 'ᴊ' => 'j',
        'к' | 'κ' | 'ᴋ' => 'k',
        'ӏ' | 'ʟ' | 'ł' => 'l',
        'м' | 'ᴍ' => 'm',
        'п' | 'η' | 'ɴ' => 'n',
        'о' | 'ο' | 'ᴏ' | 'ø' => 'o',
        'р' | 'ρ' | 'ᴘ' => 'p',
        'г' | 'ʀ' => 'r',
        'ѕ' | 'ꜱ' => 's',
        'т' | 'τ' | 'ᴛ' => 't',
        'υ' | 'μ' | 'ᴜ' => 'u',
        'ν' | 'ᴠ' => 'v',
        'ω' | 'ᴡ' => 'w',
        'х' | 'χ' => 'x',
        'у' | 'γ' | 'ʏ' => 'y',
        'ᴢ' => 'z',
        '‘' | '’' => '\'',
        _ => character,
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn removes_case_width_and_accents() {
        assert_eq!(fold_characters("ＣAfé"), "cafe");
    }

    #[test]
    fn removes_invisible_characters() {
        assert_eq!(fold_characters("a\u{200B}b 학\u{3164}교"), "ab 학교");
    }

    #[test]
    fn maps_cyrillic_homoglyphs_to_ascii() {
        assert_eq!(fold_characters("\u{441}\u{430}t"), "cat");
    }

    #[test]
    fn composes_jamo_with_final_consonants() {
        assert_eq!(fold_characters("ㅎㅏㄱㄱㅛㅇㅔ"), "학교에");
    }
}
