//! The queue of reported items and the decisions on them.

pub mod handlers;
pub mod queries;
mod sanctions;
pub mod schemas;
