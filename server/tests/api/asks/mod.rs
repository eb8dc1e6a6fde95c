//! Tests of Asks, answers and mutes.

mod access;
mod anonymity;
mod answering;
mod creating;
mod feed;
pub mod helpers;
mod hints;
mod muted_senders;
mod muted_words;
mod reading;
mod text_limits;
