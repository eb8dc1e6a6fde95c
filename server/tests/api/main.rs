//! Tests of the real router on a real PostgreSQL. Each test gets a database of its own.

mod account;
mod asks;
mod billing;
mod blocks;
mod board;
mod chat;
mod deletion;
mod email_sign_in;
mod errors;
mod export;
mod friends;
mod inbox;
mod interests;
mod moderation;
mod notifications;
mod operations;
mod passkeys;
mod profile;
mod realtime;
mod reports;
mod schools;
mod sessions;
mod support;
mod uploads;
mod verifications;
mod votes;
