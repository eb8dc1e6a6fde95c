//! Tests of the moderators' and the operator's tools.

mod decisions;
pub mod helpers;
mod operator;
mod photo_requirement;
mod queue;
mod side_channels;
mod suspensions;
mod verifications;
