//! Short-lived URLs that need no session.

use std::sync::Arc;

use axum::extract::FromRequestParts;
use axum::http::StatusCode;
use axum::http::request::Parts;
use chrono::{DateTime, TimeDelta, Utc};

use crate::config::Config;
use crate::context::AppContext;
use crate::error::{ApiError, ApiResult};
use crate::secrets::SecretKey;

pub const SIGNED_URL_LIFETIME: TimeDelta = TimeDelta::minutes(5);

pub struct UrlSigner {
    config: Arc<Config>,
    key: SecretKey,
}

impl UrlSigner {
    pub fn new(config: Arc<Config>, key: SecretKey) -> Self {
        Self { config, key }
    }

    /// Returns an absolute URL that is valid for [`SIGNED_URL_LIFETIME`].
    ///
    /// `path_and_query` must be percent-encoded, because the signature covers its exact bytes.
    pub fn sign_url(&self, path_and_query: &str, now: DateTime<Utc>) -> String {
        let separator = if path_and_query.contains('?') {
            '&'
        } else {
            '?'
        };
        let expiry = (now + SIGNED_URL_LIFETIME).timestamp();
        let message = format!("{path_and_query}{separator}expires={expiry}");
        let signature = self.key.sign_message(&message);
        self.config
            .build_url(&format!("{message}&signature={signature}"))
    }

    /// Returns the expiry as a Unix timestamp, or `None` unless the signature is valid.
    fn read_verified_expiry(&self, path_and_query: &str) -> Option<i64> {
        let (message, signature) = path_and_query.rsplit_once("&signature=")?;
        if !self.key.is_valid_signature(message, signature) {
            return None;
        }
        let (_, expiry) = message.rsplit_once("expires=")?;
        expiry.parse().ok()
    }
}

/// Rejects a request unless its URL came from [`UrlSigner::sign_url`] and has not expired.
pub struct ValidSignature;

impl FromRequestParts<AppContext> for ValidSignature {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, context: &AppContext) -> ApiResult<Self> {
        let is_valid = parts
            .uri
            .path_and_query()
            .and_then(|target| context.url_signer.read_verified_expiry(target.as_str()))
            .is_some_and(|expiry| context.now().timestamp() < expiry);
        if !is_valid {
            return Err(ApiError::new(
                StatusCode::FORBIDDEN,
                "url_expired",
                "This download link has expired. Go back and start the download again.",
            ));
        }
        Ok(Self)
    }
}
