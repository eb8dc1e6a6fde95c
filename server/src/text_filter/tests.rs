//! Tests of the whole filter with its built-in lists.

use super::*;

#[track_caller]
fn assert_blocked(texts: &[&str]) {
    let filter = TextFilter::load(None).unwrap();
    for text in texts {
        assert!(filter.is_blocked(text), "expected {text:?} to be blocked");
    }
}

#[track_caller]
fn assert_allowed(texts: &[&str]) {
    let filter = TextFilter::load(None).unwrap();
    for text in texts {
        assert!(!filter.is_blocked(text), "expected {text:?} to be allowed");
    }
}

mod abuse {
    use super::*;

    #[test]
    fn blocks_profanity() {
        assert_blocked(&["what a shitty lunch", "아 씨발 늦었다"]);
    }

    #[test]
    fn blocks_threats() {
        assert_blocked(&["I’ll stab you", "내일 죽여 버린다"]);
    }

    #[test]
    fn blocks_sexual_demands() {
        assert_blocked(&["send me a naked pic", "속옷 사진 보내줘"]);
    }

    #[test]
    fn blocks_urging_self_harm() {
        assert_blocked(&["go drink bleach", "너나 자살해"]);
    }

    #[test]
    fn blocks_an_insult_after_a_target_and_modifiers() {
        assert_blocked(&["you are such a pig", "넌 진짜 완전 쓰레기야"]);
    }

    #[test]
    fn blocks_two_different_hostile_words() {
        assert_blocked(&["Sam is pathetic and ugly", "한심하고 역겹다"]);
    }
}

mod obfuscation {
    use super::*;

    #[test]
    fn blocks_spaced_letters() {
        assert_blocked(&["u r a m o r o n", "k. y. s.", "병 신 아"]);
    }

    #[test]
    fn blocks_punctuation_and_digits_inside_a_word() {
        assert_blocked(&["mo.ron", "병~신아", "씨12발"]);
    }

    #[test]
    fn blocks_repeated_letters() {
        assert_blocked(&["kiiilll yourseeelf", "씨이이이발"]);
    }

    #[test]
    fn blocks_leetspeak() {
        assert_blocked(&["k1ll y0ur$elf!"]);
    }

    #[test]
    fn blocks_homoglyphs() {
        assert_blocked(&["m\u{43E}r\u{3BF}n"]);
    }

    #[test]
    fn blocks_masked_letters() {
        assert_blocked(&["what a d*ck"]);
    }

    #[test]
    fn blocks_a_phrase_without_its_spaces() {
        assert_blocked(&["killyourself", "나가죽어"]);
    }

    #[test]
    fn blocks_initial_consonants_beside_emoticons() {
        assert_blocked(&["ㅅㅂㅠㅠ", "ㅋㅋㄲㅈㅋㅋ"]);
    }

    #[test]
    fn blocks_separately_typed_jamo() {
        assert_blocked(&["ㅂㅕㅇㅅㅣㄴ"]);
    }
}

mod harmless_text {
    use super::*;

    #[test]
    fn allows_text_without_letters() {
        assert_allowed(&["", " \n", "🎉!!", "455"]);
    }

    #[test]
    fn allows_school_topics() {
        assert_allowed(&[
            "Sex cells and the Nazi era are on the test",
            "자살 예방 포스터 그리자",
        ]);
    }

    #[test]
    fn allows_names_that_contain_profanity() {
        assert_allowed(&["Annalise", "Ishita09", "Hardik", "Nga", "Fukuda"]);
    }

    #[test]
    fn allows_formulas() {
        assert_allowed(&["C6H12O6", "x+x+x=3x", "t*t"]);
    }

    #[test]
    fn allows_a_match_that_spans_two_words() {
        assert_allowed(&["the U.S. hit back", "who're they", "두 시 발표야"]);
    }

    #[test]
    fn allows_a_word_with_fewer_repeats_than_the_entry() {
        assert_allowed(&["as good as new"]);
    }

    #[test]
    fn allows_a_blocked_word_inside_an_allowed_phrase() {
        assert_allowed(&["pond scum sample", "변화의 시발점", "새끼 오리"]);
    }

    #[test]
    fn allowed_phrase_does_not_exempt_the_rest_of_the_text() {
        assert_blocked(&["시발점 같은 소리 하네 시발"]);
    }

    #[test]
    fn allows_an_insult_without_a_target() {
        assert_allowed(&["my stupid pen broke", "쓰레기 치우자"]);
    }

    #[test]
    fn allows_a_target_and_an_insult_in_different_clauses() {
        assert_allowed(&["Thank you. Stupid bus was late"]);
    }

    #[test]
    fn allows_a_negated_insult() {
        assert_allowed(&["you are not ugly"]);
    }

    #[test]
    fn allows_one_hostile_word_twice() {
        assert_allowed(&["stupid rain and stupid wind"]);
    }

    #[test]
    fn allows_disclosure_of_distress() {
        assert_allowed(&["I want to kill myself", "요즘 죽고 싶어"]);
    }
}

mod extra_entries {
    use super::*;

    fn is_blocked_with(source: &str, text: &str) -> bool {
        TextFilter::with_extra_entries(source)
            .unwrap()
            .is_blocked(text)
    }

    fn load_from_file(source: &str) -> anyhow::Result<TextFilter> {
        let file = tempfile::NamedTempFile::new().unwrap();
        fs::write(file.path(), source).unwrap();
        TextFilter::load(Some(file.path()))
    }

    #[test]
    fn loads_entries_from_the_file() {
        assert!(load_from_file("block zorp").unwrap().is_blocked("Z0RRP"));
    }

    #[test]
    fn invalid_line_is_named_by_number() {
        let error = load_from_file("block zorp\nzorp").unwrap_err();

        assert!(format!("{error:#}").contains(": line 2: "));
    }

    #[test]
    fn missing_file_is_named_by_path() {
        let error = TextFilter::load(Some(Path::new("missing.txt"))).unwrap_err();

        assert_eq!(
            error.to_string(),
            "cannot read TEXT_FILTER_FILE missing.txt"
        );
    }

    #[test]
    fn pattern_matches_whole_words_by_default() {
        assert!(!is_blocked_with("block zorp", "zorple"));
    }

    #[test]
    fn wildcards_match_inside_a_word() {
        assert!(is_blocked_with("block *zorp*", "unzorped"));
    }

    #[test]
    fn anchors_match_only_at_clause_boundaries() {
        assert!(is_blocked_with("block ^zorp$", "Well, zorp! Bye"));
        assert!(!is_blocked_with("block ^zorp$", "zorp again"));
        assert!(!is_blocked_with("block ^zorp$", "a zorp"));
    }

    #[test]
    fn allow_overrides_the_built_in_lists_and_rustrict() {
        assert!(!is_blocked_with(
            "allow bitch creek",
            "We hiked to Bitch Creek"
        ));
    }

    #[test]
    fn allow_does_not_extend_to_repeated_letters() {
        assert!(is_blocked_with("block zorrp\nallow zorp", "zorrp"));
    }

    #[test]
    fn block_overrides_a_built_in_allow() {
        assert!(is_blocked_with("block scum", "pond scum"));
    }
}
