pub mod helpers;
mod history;
mod purchases;
mod refunds;
mod renewals;
mod verification;
