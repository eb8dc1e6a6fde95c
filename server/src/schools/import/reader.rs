//! Reads a school file: its encoding, its delimiter, its header and its rows.

use std::collections::BTreeMap;

use anyhow::{Context, bail, ensure};
use chardetng::{EncodingDetector, Iso2022JpDetection, Utf8Detection};
use csv::StringRecord;
use unicode_normalization::UnicodeNormalization;

use super::{
    formats::{FILE_FORMATS, Header},
    records::{SchoolRecord, SchoolRow},
};

const DELIMITERS: [u8; 4] = *b",;\t|";
/// Titles and notes may precede the header.
const HEADER_SEARCH_ROW_COUNT: usize = 20;

pub struct SchoolFile {
    pub schools: Vec<SchoolRecord>,
    /// Rows of other kinds of school, and exact repeats of an earlier row.
    pub skipped_count: i64,
}

struct HeaderMatch {
    header: Header,
    delimiter: u8,
    row_index: usize,
}

pub fn read_school_file(bytes: &[u8]) -> anyhow::Result<SchoolFile> {
    let text = decode_text(bytes);
    let HeaderMatch {
        header,
        delimiter,
        row_index,
    } = find_header(&text)?;
    header.validate_columns()?;

    let mut schools_by_code = BTreeMap::new();
    let mut skipped_count = 0;
    for fields in read_rows(&text, delimiter).skip(row_index + 1) {
        let fields = fields?;
        if fields.iter().all(str::is_empty) {
            continue;
        }
        let describe_line = || format!("line {}", find_line_number(&text, &fields));
        let row = SchoolRow {
            header: &header,
            fields: &fields,
        };
        let Some(school) = row.parse_school().with_context(describe_line)? else {
            skipped_count += 1;
            continue;
        };
        match schools_by_code.get(&school.school_code) {
            None => {
                schools_by_code.insert(school.school_code.clone(), school);
            }
            Some(earlier_school) if *earlier_school == school => skipped_count += 1,
            Some(_) => bail!(
                "{}: column {}: an earlier row has the code {:?} with other values",
                describe_line(),
                header.format.school_code,
                school.school_code
            ),
        }
    }

    ensure!(
        !schools_by_code.is_empty(),
        "the file lists no middle or high school"
    );
    Ok(SchoolFile {
        schools: schools_by_code.into_values().collect(),
        skipped_count,
    })
}

fn decode_text(bytes: &[u8]) -> String {
    let mut detector = EncodingDetector::new(Iso2022JpDetection::Deny);
    detector.feed(bytes, true);
    // Without the `kr` hint, a short CP949 file can pass for another legacy encoding.
    let (text, _, _) = detector
        .guess(Some(b"kr"), Utf8Detection::Allow)
        .decode(bytes);
    text.nfc().collect()
}

/// Finds the delimiter, row and format under which the most required columns are present.
fn find_header(text: &str) -> anyhow::Result<HeaderMatch> {
    let mut candidates = Vec::new();
    for delimiter in DELIMITERS {
        for (row_index, row) in read_rows(text, delimiter)
            .take(HEADER_SEARCH_ROW_COUNT)
            .enumerate()
        {
            let row = row?;
            candidates.extend(FILE_FORMATS.iter().map(|format| HeaderMatch {
                header: Header::new(format, &row),
                delimiter,
                row_index,
            }));
        }
    }

    candidates
        .into_iter()
        .max_by_key(|candidate| candidate.header.count_required_columns())
        .filter(|candidate| candidate.header.count_required_columns() > 0)
        .with_context(|| {
            format!(
                "none of the first {HEADER_SEARCH_ROW_COUNT} rows is a known CSV header, \
                 such as schoolCode,officeCode,name,kind,lat,lng"
            )
        })
}

fn read_rows(text: &str, delimiter: u8) -> impl Iterator<Item = csv::Result<StringRecord>> {
    csv::ReaderBuilder::new()
        .delimiter(delimiter)
        .has_headers(false)
        .flexible(true)
        .trim(csv::Trim::All)
        .from_reader(text.as_bytes())
        .into_records()
}

/// The `csv` crate positions a row where the previous one ended: before blank lines, and before
/// the line feed of a CRLF.
fn find_line_number(text: &str, row: &StringRecord) -> u64 {
    let position = row
        .position()
        .expect("the reader sets the position of each row");
    let skipped_line_count = text
        .bytes()
        .skip(position.byte() as usize)
        .take_while(|byte| matches!(byte, b'\r' | b'\n'))
        .filter(|byte| *byte == b'\n')
        .count();
    position.line() + skipped_line_count as u64
}
