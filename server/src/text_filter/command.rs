//! The `check-text` subcommand.

use std::{
    io::{self, BufRead, Write},
    path::PathBuf,
};

use anyhow::Context;

use super::TextFilter;

#[derive(Debug, clap::Args)]
pub struct CheckTextArguments {
    /// File of extra blocked and allowed entries.
    #[arg(long, env = "TEXT_FILTER_FILE")]
    pub text_filter_file: Option<PathBuf>,
}

/// Prints `blocked` or `allowed` for each line of standard input.
pub fn check_text(arguments: CheckTextArguments) -> anyhow::Result<()> {
    let filter = TextFilter::load(arguments.text_filter_file.as_deref())?;
    write_results(&filter, io::stdin().lock(), io::stdout().lock())
}

fn write_results(
    filter: &TextFilter,
    input: impl BufRead,
    mut output: impl Write,
) -> anyhow::Result<()> {
    for (index, line) in input.lines().enumerate() {
        let line = line.with_context(|| format!("cannot read input line {}", index + 1))?;
        let result = if filter.is_blocked(&line) {
            "blocked"
        } else {
            "allowed"
        };
        writeln!(output, "{result}").context("cannot write to standard output")?;
    }
    Ok(())
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn writes_one_result_per_input_line() {
        let filter = TextFilter::load(None).unwrap();
        let mut output = Vec::new();

        write_results(&filter, "hello\n\nfuck you".as_bytes(), &mut output).unwrap();

        assert_eq!(output, b"allowed\nallowed\nblocked\n");
    }

    #[test]
    fn names_the_input_line_that_is_not_utf8() {
        let filter = TextFilter::load(None).unwrap();

        let error = write_results(&filter, &b"hello\n\xff\n"[..], io::sink()).unwrap_err();

        assert_eq!(error.to_string(), "cannot read input line 2");
    }
}
