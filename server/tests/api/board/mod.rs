//! Tests of the Board.

mod access;
mod anonymity;
mod comments;
mod feed;
pub mod helpers;
mod likes;
mod limits;
mod photos;
mod posts;
mod pseudonyms;
mod search;
mod visibility;
