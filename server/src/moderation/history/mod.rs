//! The log of every moderator action.

pub mod handlers;
pub mod queries;
pub mod schemas;
