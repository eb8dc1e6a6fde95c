//! The WebSocket: per-user fan-out in this process, and a relay to the other processes.

mod close_reason;
mod connection;
mod events;
mod handlers;
mod hub;
mod relay;
mod relay_payloads;

use utoipa::OpenApi;
use utoipa_axum::{router::OpenApiRouter, routes};

pub use self::{
    events::{ClientEvent, ServerEvent},
    hub::Hub,
    relay::Relay,
};
use crate::state::AppState;

/// No operation refers to the events, so they need explicit registration.
#[derive(OpenApi)]
#[openapi(components(schemas(ClientEvent, ServerEvent)))]
struct EventSchemas;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::with_openapi(EventSchemas::openapi()).routes(routes!(handlers::open_socket))
}
