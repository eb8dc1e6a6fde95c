//! Sample text for tests of length limits.

/// One grapheme cluster each: two emoji sequences, a Hangul syllable, and that syllable as jamo.
pub const GRAPHEMES: [&str; 4] = ["👩🏽‍🚀", "👨‍👩‍👧‍👦", "한", "\u{1112}\u{1161}\u{11AB}"];
