mod helpers;
mod import;
mod import_errors;
mod search;
