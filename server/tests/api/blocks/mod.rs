mod content;
pub mod helpers;
mod relationships;
