//! Every operation against every kind of caller. `rules.txt` holds the requests and the outcomes.

mod callers;
mod fixture;
mod nul_characters;
mod openapi;
mod rules;
mod runner;
