//! Tests of the school import and search.

mod helpers;
mod import;
mod import_errors;
mod search;
