pub mod helpers;
mod hints;
mod list;
