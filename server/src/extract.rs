//! Extractors whose rejections are [`ApiError`]s.

use axum::Json;
use axum::body::Bytes;
use axum::extract::multipart::{MultipartError, MultipartRejection};
use axum::extract::rejection::{BytesRejection, JsonRejection, PathRejection, QueryRejection};
use axum::extract::{FromRequest, FromRequestParts, Path, Query, Request};
use axum::http::StatusCode;
use serde::de::DeserializeOwned;
use tower_http::timeout::TimeoutError;

use crate::error::{ApiError, ApiResult};

#[derive(FromRequest)]
#[from_request(via(Json), rejection(ApiError))]
pub struct ApiJson<T>(pub T);

#[derive(FromRequestParts)]
#[from_request(via(Path), rejection(ApiError))]
pub struct ApiPath<T>(pub T);

#[derive(FromRequestParts)]
#[from_request(via(Query), rejection(ApiError))]
pub struct ApiQuery<T>(pub T);

/// A JSON body that is `T::default()` when the request has none.
pub struct OptionalJson<T>(pub T);

impl<T: DeserializeOwned + Default, S: Send + Sync> FromRequest<S> for OptionalJson<T> {
    type Rejection = ApiError;

    async fn from_request(request: Request, state: &S) -> ApiResult<Self> {
        let bytes = Bytes::from_request(request, state).await?;
        if bytes.is_empty() {
            return Ok(Self(T::default()));
        }
        let Json(value) = Json::from_bytes(&bytes)?;
        Ok(Self(value))
    }
}

impl From<PathRejection> for ApiError {
    fn from(_: PathRejection) -> Self {
        Self::not_found()
    }
}

macro_rules! convert_rejections {
    ($($rejection:ty),+) => {$(
        impl From<$rejection> for ApiError {
            fn from(rejection: $rejection) -> Self {
                describe_rejection(rejection.status(), &rejection)
            }
        }
    )+};
}

convert_rejections!(
    BytesRejection,
    JsonRejection,
    MultipartError,
    MultipartRejection,
    QueryRejection
);

/// The rejection's own text is not used, because it can quote the request body.
fn describe_rejection(
    status: StatusCode,
    rejection: &(dyn std::error::Error + 'static),
) -> ApiError {
    if anyhow::Chain::new(rejection).any(|cause| cause.is::<TimeoutError>()) {
        ApiError::new(
            StatusCode::REQUEST_TIMEOUT,
            "request_timeout",
            "The connection stalled before everything was sent. Check your signal and try again.",
        )
    } else if status == StatusCode::PAYLOAD_TOO_LARGE {
        ApiError::new(status, "request_too_large", "That's too large to send.")
    } else {
        ApiError::new(
            status,
            "malformed_request",
            "Some of the information sent was missing or unreadable. Try again.",
        )
    }
}
