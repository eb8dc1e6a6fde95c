//! Friend requests and friendships between two students.

pub mod handlers;
pub mod queries;
