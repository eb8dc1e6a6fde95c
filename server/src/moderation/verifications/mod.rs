//! The queue of ID photos and the decisions on them.

pub mod handlers;
mod queries;
mod schemas;
