//! The harness that the tests of all features share.

mod app;
mod clock;
mod fixtures;
mod json;
mod locks;
mod responses;
mod socket;
mod text;
mod users;

pub use hallnote_server::database::MIGRATOR;

pub use self::{
    app::TestApp,
    json::{collect_field, collect_ids, get_id, list_field, list_page_ids},
    responses::ResponseExt,
    socket::TestSocket,
    text::GRAPHEMES,
    users::{StudentOptions, TestUser},
};
