//! Comments, their per-post pseudonyms and the notification of the post's author.

pub mod handlers;
mod labels;
mod queries;
mod schemas;
