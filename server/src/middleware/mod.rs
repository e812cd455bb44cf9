//! The layers around every route.

mod drain;
mod headers;
mod load_shedding;
mod request_log;

use std::any::Any;
use std::sync::Arc;

use anyhow::anyhow;
use axum::Router;
use axum::extract::{DefaultBodyLimit, Request};
use axum::http::{Extensions, HeaderMap, StatusCode, Version, header};
use axum::middleware::{Next, from_fn, from_fn_with_state, map_request, map_response_with_state};
use axum::response::{IntoResponse, Response};
use tokio::sync::Semaphore;
use tower::ServiceBuilder;
use tower_http::catch_panic::CatchPanicLayer;
use tower_http::compression::predicate::SizeAbove;
use tower_http::compression::{CompressionLayer, Predicate};
use tower_http::timeout::RequestBodyTimeoutLayer;

use crate::context::AppContext;
use crate::error::ApiError;

/// Fits a submission with two ink images. Upload routes set their own limit.
const DEFAULT_MAX_BODY_BYTES: usize = 4 * 1024 * 1024;
/// Smaller bodies, such as a polled document, fit in the first flight of TCP segments anyway.
const MIN_COMPRESSED_BYTES: u64 = 12 * 1024;
const MAX_CONCURRENT_REQUEST_COUNT: usize = 2048;
const COMPRESSIBLE_TYPES: [&str; 4] = ["text/", "application/json", "image/svg", "font/ttf"];

pub fn apply_middleware(router: Router, context: &AppContext) -> Router {
    let compression = CompressionLayer::new()
        .compress_when(SizeAbove::new(MIN_COMPRESSED_BYTES).and(is_compressible));
    let client_timeout = context.config.get_client_timeout();
    // Outermost first.
    let layers = ServiceBuilder::new()
        .layer(from_fn(run_to_completion))
        .layer(from_fn(request_log::log_request))
        .layer(map_response_with_state(
            context.clone(),
            headers::add_security_headers,
        ))
        .layer(headers::create_cors_layer())
        .layer(map_request(drain::drain_body_on_drop))
        .layer(from_fn_with_state(
            Arc::new(Semaphore::new(MAX_CONCURRENT_REQUEST_COUNT)),
            load_shedding::shed_excess_request,
        ))
        .layer(DefaultBodyLimit::max(DEFAULT_MAX_BODY_BYTES))
        .layer(CatchPanicLayer::custom(convert_panic))
        .layer(compression);
    // The timeout wraps the others, so that it also ends the draining of a stalled body.
    router
        .layer(layers)
        .layer(RequestBodyTimeoutLayer::new(client_timeout))
}

/// Runs a mutating request in its own task. A disconnect would otherwise cancel the handler
/// between two steps, such as storing a file and committing the row that names it.
async fn run_to_completion(request: Request, next: Next) -> Response {
    if request.method().is_safe() {
        return next.run(request).await;
    }
    tokio::spawn(next.run(request))
        .await
        .unwrap_or_else(|error| ApiError::from(anyhow!(error)).into_response())
}

fn convert_panic(_: Box<dyn Any + Send>) -> Response {
    ApiError::from(anyhow!("the handler panicked")).into_response()
}

fn is_compressible(_: StatusCode, _: Version, headers: &HeaderMap, _: &Extensions) -> bool {
    headers
        .get(header::CONTENT_TYPE)
        .is_some_and(|content_type| {
            COMPRESSIBLE_TYPES
                .iter()
                .any(|prefix| content_type.as_bytes().starts_with(prefix.as_bytes()))
        })
}
