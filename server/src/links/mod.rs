//! The page that a browser shows when a shared link did not open the app. It reads no database, so
//! it cannot reveal whether the link exists or who shared it.

use axum::{
    http::header,
    response::{Html, IntoResponse, Response},
};
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::{extract::Path, friends::InviteCode, state::AppState};

const PAGE_TEMPLATE: &str = include_str!("page.html");

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_invite_link_page))
        .routes(routes!(get_ask_link_page))
}

/// Serves a page with a button that opens the invite in the app.
#[utoipa::path(
    get,
    path = "/links/invite/{code}",
    security(()),
    params(("code" = String, Path)),
    responses((status = 200, content_type = "text/html", body = String))
)]
async fn get_invite_link_page(Path(code): Path<InviteCode>) -> Response {
    render_page(&code.build_link_path())
}

/// Serves a page with a button that opens the Ask in the app.
#[utoipa::path(
    get,
    path = "/links/ask/{id}",
    security(()),
    params(("id" = Uuid, Path)),
    responses((status = 200, content_type = "text/html", body = String))
)]
async fn get_ask_link_page(Path(id): Path<Uuid>) -> Response {
    render_page(&build_ask_link_path(id))
}

pub fn build_ask_link_path(ask_id: Uuid) -> String {
    format!("/links/ask/{ask_id}")
}

/// `link_path` is inserted without escaping, so it must be built from parsed values.
fn render_page(link_path: &str) -> Response {
    let app_url = format!("hallnote://{}", link_path.trim_start_matches('/'));
    let headers = [
        (
            header::CONTENT_SECURITY_POLICY,
            "default-src 'none'; style-src 'unsafe-inline'; img-src data:; frame-ancestors 'none'",
        ),
        (header::REFERRER_POLICY, "no-referrer"),
    ];
    (headers, Html(PAGE_TEMPLATE.replace("{app_url}", &app_url))).into_response()
}
