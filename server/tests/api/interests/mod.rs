mod anonymity;
pub mod helpers;
mod sending;
