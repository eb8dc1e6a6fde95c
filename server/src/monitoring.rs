//! Prometheus metrics. Every label has a fixed set of values, so none names a student or an item.

use std::time::{Duration, Instant};

use axum::{
    Router,
    extract::{MatchedPath, Request},
    http::StatusCode,
    middleware::Next,
    response::Response,
    routing::get,
};
use metrics::{gauge, histogram};
use metrics_exporter_prometheus::{PrometheusBuilder, PrometheusHandle, PrometheusRecorder};
use tokio::time::sleep;

use crate::state::AppState;

const DURATION_BUCKETS_SECONDS: [f64; 11] = [
    0.001, 0.0025, 0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 1.0, 5.0, 30.0,
];
const UPKEEP_INTERVAL: Duration = Duration::from_secs(5);

pub fn build_recorder() -> anyhow::Result<PrometheusRecorder> {
    Ok(PrometheusBuilder::new()
        .set_buckets(&DURATION_BUCKETS_SECONDS)?
        .build_recorder())
}

pub fn build_metrics_router(state: AppState, handle: PrometheusHandle) -> Router {
    let render_metrics = async move || {
        update_gauges(&state);
        handle.render()
    };
    Router::new().route("/metrics", get(render_metrics))
}

/// Moves histogram samples into their buckets. Otherwise they accumulate while nothing scrapes.
pub async fn run_upkeep(handle: PrometheusHandle) {
    loop {
        sleep(UPKEEP_INTERVAL).await;
        handle.run_upkeep();
    }
}

pub async fn record_request(request: Request, next: Next) -> Response {
    let method = request.method().clone();
    let matched_path = request.extensions().get::<MatchedPath>().cloned();
    let started_at = Instant::now();
    let response = next.run(request).await;

    // A caller can send any path and any method, so only those of a route become a label.
    let status = response.status();
    let route = match matched_path {
        Some(path) if status != StatusCode::METHOD_NOT_ALLOWED => {
            format!("{method} {}", path.as_str())
        }
        _ => "unmatched".to_owned(),
    };
    histogram!(
        "hallnote_http_request_duration_seconds",
        "route" => route,
        "status" => status.as_str().to_owned(),
    )
    .record(started_at.elapsed());
    response
}

fn update_gauges(state: &AppState) {
    gauge!("hallnote_open_sockets").set(state.hub.count_open_sockets() as f64);
    gauge!("hallnote_pool_connections").set(state.pool.size());
    gauge!("hallnote_pool_idle_connections").set(state.pool.num_idle() as f64);
    gauge!("hallnote_pool_max_connections").set(state.pool.options().get_max_connections());
}
