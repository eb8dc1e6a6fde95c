mod anonymity;
mod contents;
mod helpers;
