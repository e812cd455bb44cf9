use std::time::Duration;

use axum::extract::State;
use axum::http::{HeaderName, HeaderValue, header};
use axum::response::Response;
use tower_http::cors::{AllowHeaders, AllowMethods, Any, CorsLayer};

use crate::context::AppContext;

const PREFLIGHT_MAX_AGE: Duration = Duration::from_secs(3600);
const STRICT_TRANSPORT_POLICY: &str = "max-age=31536000";

/// A handler that sets one of these headers keeps its own value.
const DEFAULT_HEADERS: [(HeaderName, &str); 5] = [
    (header::CACHE_CONTROL, "no-store"),
    (
        header::CONTENT_SECURITY_POLICY,
        "script-src 'none'; frame-ancestors 'none'",
    ),
    (header::REFERRER_POLICY, "no-referrer"),
    (header::X_CONTENT_TYPE_OPTIONS, "nosniff"),
    (header::X_FRAME_OPTIONS, "DENY"),
];

pub async fn add_security_headers(
    State(context): State<AppContext>,
    mut response: Response,
) -> Response {
    let is_https = context.config.is_https();
    let strict_transport =
        is_https.then_some((header::STRICT_TRANSPORT_SECURITY, STRICT_TRANSPORT_POLICY));
    for (name, value) in DEFAULT_HEADERS.into_iter().chain(strict_transport) {
        response
            .headers_mut()
            .entry(name)
            .or_insert(HeaderValue::from_static(value));
    }
    response
}

/// Allows every origin. The API uses no cookies, so a page can act only with a token that it holds.
pub fn create_cors_layer() -> CorsLayer {
    CorsLayer::new()
        .allow_origin(Any)
        .allow_methods(AllowMethods::mirror_request())
        .allow_headers(AllowHeaders::mirror_request())
        .expose_headers(Any)
        .max_age(PREFLIGHT_MAX_AGE)
}
