//! Tests of the socket and the relay between processes.

mod helpers;
mod relay;
mod socket;
