//! Tests of one-to-one chat.

mod delivery;
pub mod helpers;
mod hidden_messages;
mod history;
mod refusals;
mod threads;
mod unread_counts;
