mod declining;
mod friend_list;
pub mod helpers;
mod invites;
mod link_pages;
mod requests;
mod search;
mod suggestions;
