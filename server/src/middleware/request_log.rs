use std::time::Instant;

use axum::extract::{MatchedPath, Request};
use axum::middleware::Next;
use axum::response::{IntoResponse, Response};
use tracing::Instrument;

use crate::token::generate_id;

const REQUEST_ID_HEADER: &str = "x-request-id";

/// Logs one line per request, under an id that is also on the handler's lines and the response.
pub async fn log_request(route: Option<MatchedPath>, request: Request, next: Next) -> Response {
    let request_id = generate_id();
    // The URI holds link tokens, signatures and search terms, so only its route is logged.
    let route = route.as_ref().map_or("unmatched", MatchedPath::as_str);
    // A span at error level keeps its fields under every log filter.
    let span = tracing::error_span!("request", request_id, method = %request.method(), route);

    let start_time = Instant::now();
    let response = next.run(request).instrument(span.clone()).await;
    span.in_scope(|| {
        tracing::info!(
            status = response.status().as_u16(),
            duration_ms = start_time.elapsed().as_millis() as u64,
            "request handled"
        );
    });
    ([(REQUEST_ID_HEADER, request_id)], response).into_response()
}
