//! WebAuthn passkeys, and the files that associate the phone apps with this host.

pub mod association;
pub mod ceremonies;
mod management;
mod queries;
mod registration;
pub mod relying_party;
mod schemas;
mod sign_in;

use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(registration::start_passkey_registration))
        .routes(routes!(registration::finish_passkey_registration))
        .routes(routes!(sign_in::start_passkey_sign_in))
        .routes(routes!(sign_in::finish_passkey_sign_in))
        .routes(routes!(management::list_passkeys))
        .routes(routes!(management::delete_passkey))
        .routes(routes!(association::get_apple_app_site_association))
        .routes(routes!(association::get_android_asset_links))
}
