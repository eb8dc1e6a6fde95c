mod app;
mod clock;
mod fixtures;
mod responses;
mod socket;
mod users;

pub use hallnote_server::database::MIGRATOR;

pub use self::{
    app::TestApp,
    responses::ResponseExt,
    socket::TestSocket,
    users::{StudentOptions, TestUser},
};
