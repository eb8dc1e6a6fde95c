//! The supported file formats, and the recognition of one from a header row.

use anyhow::ensure;

/// The column names of one format, and its values for the kind of a school.
pub struct FileFormat {
    pub title: &'static str,
    pub school_code: &'static str,
    pub office_code: &'static str,
    pub name: &'static str,
    pub kind: &'static str,
    pub latitude: &'static str,
    pub longitude: &'static str,
    /// Alternatives in order of preference, each a list of optional columns to join.
    pub address_sources: &'static [&'static [&'static str]],
    pub middle_kind: &'static str,
    pub high_kind: &'static str,
    /// Whether a row of any other kind is skipped. If not, it is an error.
    pub skips_other_kinds: bool,
    /// Set for numeric codes, which a spreadsheet rounds or strips of leading zeros.
    pub school_code_digit_count: Option<usize>,
}

pub static FILE_FORMATS: [FileFormat; 3] = [
    FileFormat {
        title: "Korea's school location file",
        school_code: "학교ID",
        office_code: "시도교육청코드",
        name: "학교명",
        kind: "학교급구분",
        latitude: "위도",
        longitude: "경도",
        address_sources: &[&["소재지도로명주소"], &["소재지지번주소"]],
        middle_kind: "중학교",
        high_kind: "고등학교",
        skips_other_kinds: true,
        school_code_digit_count: None,
    },
    FileFormat {
        title: "HIFLD Public Schools",
        school_code: "NCESID",
        office_code: "DISTRICTID",
        name: "NAME",
        kind: "LEVEL_",
        latitude: "LATITUDE",
        longitude: "LONGITUDE",
        address_sources: &[&["ADDRESS", "CITY", "STATE"]],
        middle_kind: "MIDDLE",
        high_kind: "HIGH",
        skips_other_kinds: true,
        school_code_digit_count: Some(12),
    },
    FileFormat {
        title: "the plain CSV format",
        school_code: "schoolCode",
        office_code: "officeCode",
        name: "name",
        kind: "kind",
        latitude: "lat",
        longitude: "lng",
        address_sources: &[&["address"]],
        middle_kind: "middle",
        high_kind: "high",
        skips_other_kinds: false,
        school_code_digit_count: None,
    },
];

impl FileFormat {
    /// Pairs of a column name and its meaning.
    fn list_required_columns(&self) -> [(&'static str, &'static str); 6] {
        [
            (self.school_code, "school code"),
            (self.office_code, "office code"),
            (self.name, "school name"),
            (self.kind, "school kind"),
            (self.latitude, "latitude"),
            (self.longitude, "longitude"),
        ]
    }
}

/// A row, interpreted as the header of `format`.
pub struct Header {
    pub format: &'static FileFormat,
    column_keys: Vec<String>,
}

impl Header {
    pub fn new(format: &'static FileFormat, row: &csv::StringRecord) -> Self {
        let mut column_keys: Vec<_> = row.iter().map(compute_column_key).collect();
        // A spreadsheet can export trailing columns that have no name.
        while column_keys.pop_if(|key| key.is_empty()).is_some() {}
        Self {
            format,
            column_keys,
        }
    }

    pub fn count_columns(&self) -> usize {
        self.column_keys.len()
    }

    pub fn find_column_index(&self, column: &str) -> Option<usize> {
        let column_key = compute_column_key(column);
        self.column_keys.iter().position(|key| *key == column_key)
    }

    pub fn count_required_columns(&self) -> usize {
        let columns = self.format.list_required_columns();
        columns
            .iter()
            .filter_map(|(column, _)| self.find_column_index(column))
            .count()
    }

    /// Checks that each required column occurs exactly once.
    pub fn validate_columns(&self) -> anyhow::Result<()> {
        let mut missing_columns = Vec::new();
        for (column, meaning) in self.format.list_required_columns() {
            let column_key = compute_column_key(column);
            let column_count = self
                .column_keys
                .iter()
                .filter(|key| **key == column_key)
                .count();
            ensure!(
                column_count <= 1,
                "the header has {column_count} columns named {column}"
            );
            if column_count == 0 {
                missing_columns.push(format!("{column} ({meaning})"));
            }
        }
        ensure!(
            missing_columns.is_empty(),
            "the header resembles {} but lacks these columns: {}",
            self.format.title,
            missing_columns.join(", ")
        );
        Ok(())
    }
}

/// Makes `schoolCode`, `school_code` and `School Code` equal.
fn compute_column_key(column: &str) -> String {
    column
        .chars()
        .filter(|character| character.is_alphanumeric())
        .flat_map(char::to_lowercase)
        .collect()
}
