//! Refuses abusive text in English and Korean.

pub mod command;

use std::fs;
use std::path::Path;

use anyhow::{Context, bail};
use rustrict::{CensorStr, Type};

#[derive(Debug, Default)]
pub struct TextFilter {
    blocked_entries: Vec<String>,
    allowed_entries: Vec<String>,
}

impl TextFilter {
    /// Builds the filter, with the operator's entries if `extra_entries_path` is given.
    pub fn load(extra_entries_path: Option<&Path>) -> anyhow::Result<Self> {
        let mut filter = Self::default();
        let Some(path) = extra_entries_path else {
            return Ok(filter);
        };
        let source =
            fs::read_to_string(path).with_context(|| format!("cannot read {}", path.display()))?;
        for (index, line) in source.to_lowercase().lines().enumerate() {
            match line.split_once(' ') {
                Some(("block", entry)) => filter.blocked_entries.push(entry.to_owned()),
                Some(("allow", entry)) => filter.allowed_entries.push(entry.to_owned()),
                _ => bail!("line {}: expected `block` or `allow`", index + 1),
            }
        }
        Ok(filter)
    }

    pub fn is_blocked(&self, text: &str) -> bool {
        let mut text = text.to_lowercase();
        for entry in &self.allowed_entries {
            text = text.replace(entry, " ");
        }
        self.blocked_entries
            .iter()
            .any(|entry| text.contains(entry))
            || text
                .as_str()
                .is(Type::INAPPROPRIATE & Type::MODERATE_OR_HIGHER)
    }
}
