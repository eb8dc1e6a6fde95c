mod app;
mod clock;
mod fixtures;
mod responses;
mod users;

pub use hallnote_server::database::MIGRATOR;

pub use self::{
    app::TestApp,
    responses::ResponseExt,
    users::{StudentOptions, TestUser},
};
