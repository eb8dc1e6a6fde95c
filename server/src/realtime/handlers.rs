//! The HTTP upgrade to a WebSocket.

use axum::{
    extract::{
        State,
        ws::{WebSocketUpgrade, rejection::WebSocketUpgradeRejection},
    },
    http::{HeaderMap, header::SEC_WEBSOCKET_PROTOCOL},
    response::Response,
};

use super::connection::serve_socket;
use crate::{
    error::{ApiError, ApiResult, ErrorCode},
    state::AppState,
};

const PROTOCOL: &str = "hallnote.v1";
const TOKEN_PROTOCOL_PREFIX: &str = "bearer.";

/// Fits the longest message with every character escaped.
const MAX_FRAME_BYTES: usize = 128 * 1024;

/// Allocated for every socket, idle or not. It grows for a larger frame.
const READ_BUFFER_BYTES: usize = 512;

/// Opens the WebSocket of any signed-in account. It carries `ClientEvent` and `ServerEvent`.
///
/// The client offers the subprotocols `hallnote.v1` and `bearer.{accessToken}`. An invalid token
/// gets close code 4401 after the upgrade, since JavaScript cannot read the status of a handshake.
#[utoipa::path(get, path = "/socket", responses((status = 101)))]
pub async fn open_socket(
    State(state): State<AppState>,
    headers: HeaderMap,
    upgrade: Result<WebSocketUpgrade, WebSocketUpgradeRejection>,
) -> ApiResult<Response> {
    let access_token = find_access_token(&headers)
        .ok_or(ErrorCode::Unauthenticated)?
        .to_owned();
    let upgrade = upgrade.map_err(|rejection| {
        ApiError::from(ErrorCode::InvalidRequest).with_message(rejection.body_text())
    })?;

    Ok(upgrade
        .protocols([PROTOCOL])
        .read_buffer_size(READ_BUFFER_BYTES)
        .max_frame_size(MAX_FRAME_BYTES)
        .max_message_size(MAX_FRAME_BYTES)
        .on_upgrade(|socket| serve_socket(state, socket, access_token)))
}

fn find_access_token(headers: &HeaderMap) -> Option<&str> {
    headers
        .get_all(SEC_WEBSOCKET_PROTOCOL)
        .iter()
        .filter_map(|value| value.to_str().ok())
        .flat_map(|protocols| protocols.split(','))
        .find_map(|protocol| protocol.trim().strip_prefix(TOKEN_PROTOCOL_PREFIX))
}
