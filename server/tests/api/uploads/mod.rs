//! Tests of photo uploads.

mod anonymity;
mod cleanup;
mod download;
pub mod helpers;
pub mod images;
mod upload;
