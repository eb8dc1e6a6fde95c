//! Lists of students: search results, friends and requests.

pub mod handlers;
mod queries;
