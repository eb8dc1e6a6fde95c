mod availability;
mod edits;
pub mod helpers;
mod setup;
