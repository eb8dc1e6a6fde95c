//! One post: reading, creating, editing and deleting it.

pub mod handlers;
pub mod queries;
pub mod rules;
pub mod schemas;
