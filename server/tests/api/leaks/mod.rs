//! One student writes every kind of anonymous item, and the tests examine all that others receive.

mod comparison;
mod identity;
mod scenario;
pub mod view;
