//! The conversion of one CSV row to a school.

use anyhow::{Context, bail, ensure};
use csv::StringRecord;

use super::formats::Header;
use crate::text::collapse_whitespace;

const MAX_FIELD_LENGTH: usize = 200;

#[derive(Clone, Copy, PartialEq, sqlx::Type)]
#[sqlx(type_name = "school_kind", rename_all = "lowercase")]
pub enum SchoolKind {
    Middle,
    High,
}

#[derive(PartialEq)]
pub struct SchoolRecord {
    pub school_code: String,
    pub office_code: String,
    pub name: String,
    pub kind: SchoolKind,
    pub address: String,
    pub latitude: f64,
    pub longitude: f64,
}

pub struct SchoolRow<'a> {
    pub header: &'a Header,
    pub fields: &'a StringRecord,
}

impl SchoolRow<'_> {
    /// Returns `None` for a school that is neither a middle nor a high school.
    pub fn parse_school(&self) -> anyhow::Result<Option<SchoolRecord>> {
        self.validate_field_count()?;
        let Some(kind) = self.parse_kind()? else {
            return Ok(None);
        };
        let format = self.header.format;

        Ok(Some(SchoolRecord {
            school_code: self.parse_school_code()?,
            office_code: self.read_required_field(format.office_code)?,
            name: self.read_required_field(format.name)?,
            kind,
            address: self.parse_address()?,
            latitude: self.parse_degrees(format.latitude, 90.0)?,
            longitude: self.parse_degrees(format.longitude, 180.0)?,
        }))
    }

    /// Detects a truncated file, and an unquoted delimiter that shifts the later fields.
    fn validate_field_count(&self) -> anyhow::Result<()> {
        let column_count = self.header.count_columns();
        let field_count = self.fields.len();
        let has_extra_value = self
            .fields
            .iter()
            .skip(column_count)
            .any(|field| !field.is_empty());
        ensure!(
            field_count >= column_count && !has_extra_value,
            "the row has {field_count} fields, but the header has {column_count} columns"
        );
        Ok(())
    }

    fn parse_kind(&self) -> anyhow::Result<Option<SchoolKind>> {
        let format = self.header.format;
        let value = self.read_required_field(format.kind)?;
        if value.eq_ignore_ascii_case(format.middle_kind) {
            Ok(Some(SchoolKind::Middle))
        } else if value.eq_ignore_ascii_case(format.high_kind) {
            Ok(Some(SchoolKind::High))
        } else if format.skips_other_kinds {
            Ok(None)
        } else {
            bail!(
                "column {}: expected {} or {}, found {value:?}",
                format.kind,
                format.middle_kind,
                format.high_kind
            )
        }
    }

    fn parse_school_code(&self) -> anyhow::Result<String> {
        let column = self.header.format.school_code;
        let code = self.read_required_field(column)?;
        if let Some(digit_count) = self.header.format.school_code_digit_count {
            ensure!(
                code.len() == digit_count && code.bytes().all(|byte| byte.is_ascii_digit()),
                "column {column}: expected {digit_count} digits, found {code:?}; \
                 a spreadsheet must treat this column as text"
            );
        }
        Ok(code)
    }

    fn parse_address(&self) -> anyhow::Result<String> {
        for columns in self.header.format.address_sources {
            let mut parts = Vec::new();
            for column in *columns {
                parts.extend(self.read_field(column)?);
            }
            if !parts.is_empty() {
                return Ok(parts.join(", "));
            }
        }
        Ok(String::new())
    }

    fn parse_degrees(&self, column: &str, max_degrees: f64) -> anyhow::Result<f64> {
        let value = self.read_required_field(column)?;
        // No coordinate reaches 1,000, so a comma can only be a decimal separator.
        let degrees = value.replace(',', ".").parse::<f64>().ok();
        degrees.filter(|degrees| degrees.abs() <= max_degrees).with_context(|| {
            format!("column {column}: expected a number from -{max_degrees} to {max_degrees}, found {value:?}")
        })
    }

    fn read_required_field(&self, column: &str) -> anyhow::Result<String> {
        self.read_field(column)?
            .with_context(|| format!("column {column}: the value is empty"))
    }

    /// Collapses whitespace. Returns `None` if the column is absent or its value is empty.
    fn read_field(&self, column: &str) -> anyhow::Result<Option<String>> {
        let Some(index) = self.header.find_column_index(column) else {
            return Ok(None);
        };
        let value = collapse_whitespace(&self.fields[index]);
        ensure!(
            value.chars().count() <= MAX_FIELD_LENGTH,
            "column {column}: the value exceeds {MAX_FIELD_LENGTH} characters"
        );
        ensure!(
            !value.contains(char::is_control) && !value.contains(char::REPLACEMENT_CHARACTER),
            "column {column}: {value:?} has control or undecodable characters; save the file as UTF-8"
        );
        Ok((!value.is_empty()).then_some(value))
    }
}
