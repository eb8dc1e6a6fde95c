//! Tests of student search, friend requests and invites.

mod declining;
mod friend_list;
pub mod helpers;
mod invites;
mod link_pages;
mod requests;
mod search;
mod suggestions;
