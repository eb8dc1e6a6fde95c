pub mod activity;
mod anonymity;
mod erasure;
pub mod helpers;
mod requests;
mod scheduling;
