use std::sync::LazyLock;

use askama::Template;
use axum::http::{HeaderName, StatusCode, header};
use axum::response::{Html, IntoResponse, Response};
use base64::prelude::{BASE64_STANDARD, Engine};
use sha2::{Digest, Sha256};

use super::assets::get_manifest;

static CONTENT_SECURITY_POLICY: LazyLock<String> = LazyLock::new(|| {
    let stylesheet_hash = BASE64_STANDARD.encode(Sha256::digest(&get_manifest().stylesheet));
    format!(
        "default-src 'none'; script-src 'self'; style-src 'sha256-{stylesheet_hash}'; \
         img-src 'self' data:; font-src 'self'; connect-src 'self'; \
         base-uri 'none'; form-action 'none'; frame-ancestors 'none'"
    )
});

/// Renders `template` with the headers that keep a link token out of caches, referrers and indexes.
pub fn render_page(status: StatusCode, template: &impl Template) -> Response {
    let headers = [
        (
            header::CONTENT_SECURITY_POLICY,
            CONTENT_SECURITY_POLICY.as_str(),
        ),
        (header::CACHE_CONTROL, "private, no-store"),
        (header::REFERRER_POLICY, "no-referrer"),
        (header::X_CONTENT_TYPE_OPTIONS, "nosniff"),
        (header::X_FRAME_OPTIONS, "DENY"),
        (HeaderName::from_static("x-robots-tag"), "noindex, nofollow"),
    ];
    match template.render() {
        Ok(html) => (status, headers, Html(html)).into_response(),
        Err(error) => {
            tracing::error!(%error, "failed to render a page template");
            StatusCode::INTERNAL_SERVER_ERROR.into_response()
        }
    }
}
