pub mod activity;
mod erasure;
pub mod helpers;
mod requests;
mod scheduling;
