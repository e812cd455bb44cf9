//! The error type of every handler and its JSON body.

use std::{fmt, io};

use axum::Json;
use axum::http::{StatusCode, header};
use axum::response::{IntoResponse, Response};
use serde::Serialize;
use utoipa::ToSchema;

const SQLITE_FULL: &str = "13";

pub type ApiResult<T> = Result<T, ApiError>;

/// The body of every error response.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ErrorBody {
    #[schema(value_type = String)]
    pub code: &'static str,
    /// Text to show to the user.
    pub message: String,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub remaining_attempts: Option<u32>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub retry_after_seconds: Option<u32>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub problems: Option<Vec<SendProblem>>,
}

/// One reason why a document cannot be sent.
#[derive(Clone, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SendProblem {
    pub code: SendProblemCode,
    pub message: String,
    #[schema(required)]
    pub field_id: Option<String>,
    #[schema(required)]
    pub party_id: Option<String>,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum SendProblemCode {
    NoParties,
    MissingName,
    InvalidEmail,
    DuplicateEmail,
    UnassignedField,
    MissingParty,
    MissingSignature,
    InvalidChoice,
}

#[derive(Debug)]
pub struct ApiError {
    status: StatusCode,
    body: Box<ErrorBody>,
    /// The cause of a server error. It is logged and never sent.
    cause: Option<anyhow::Error>,
}

impl ApiError {
    pub fn new(status: StatusCode, code: &'static str, message: impl Into<String>) -> Self {
        Self {
            status,
            body: Box::new(ErrorBody {
                code,
                message: message.into(),
                remaining_attempts: None,
                retry_after_seconds: None,
                problems: None,
            }),
            cause: None,
        }
    }

    pub fn not_found() -> Self {
        Self::new(
            StatusCode::NOT_FOUND,
            "not_found",
            "We couldn't find that. It may have been deleted.",
        )
    }

    /// The only error that tells the app that its session has ended.
    pub fn unauthenticated() -> Self {
        Self::new(
            StatusCode::UNAUTHORIZED,
            "unauthenticated",
            "You've been signed out. Sign in again to continue.",
        )
    }

    pub fn invalid(code: &'static str, message: impl Into<String>) -> Self {
        Self::new(StatusCode::UNPROCESSABLE_ENTITY, code, message)
    }

    pub fn conflict(code: &'static str, message: impl Into<String>) -> Self {
        Self::new(StatusCode::CONFLICT, code, message)
    }

    pub fn is_not_found(&self) -> bool {
        self.status == StatusCode::NOT_FOUND
    }

    pub fn with_problems(mut self, problems: Vec<SendProblem>) -> Self {
        self.body.problems = Some(problems);
        self
    }

    pub fn with_remaining_attempts(mut self, attempt_count: u32) -> Self {
        self.body.remaining_attempts = Some(attempt_count);
        self
    }

    pub fn with_retry_after(mut self, seconds: u32) -> Self {
        self.body.retry_after_seconds = Some(seconds);
        self
    }
}

impl fmt::Display for ApiError {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        write!(formatter, "{} ({})", self.body.code, self.status)
    }
}

impl std::error::Error for ApiError {
    fn source(&self) -> Option<&(dyn std::error::Error + 'static)> {
        self.cause.as_ref().map(AsRef::as_ref)
    }
}

impl From<anyhow::Error> for ApiError {
    fn from(cause: anyhow::Error) -> Self {
        let error = if cause.chain().any(is_storage_full) {
            Self::new(
                StatusCode::INSUFFICIENT_STORAGE,
                "storage_full",
                "The server is out of storage space, so this wasn't saved. Try again later.",
            )
        } else {
            Self::new(
                StatusCode::INTERNAL_SERVER_ERROR,
                "internal_error",
                "Something went wrong on our side. Try again in a moment.",
            )
        };
        Self {
            cause: Some(cause),
            ..error
        }
    }
}

impl From<sqlx::Error> for ApiError {
    fn from(cause: sqlx::Error) -> Self {
        anyhow::Error::new(cause).into()
    }
}

impl From<io::Error> for ApiError {
    fn from(cause: io::Error) -> Self {
        anyhow::Error::new(cause).into()
    }
}

impl IntoResponse for ApiError {
    fn into_response(self) -> Response {
        if let Some(cause) = &self.cause {
            tracing::error!(error = format!("{cause:#}"), "request failed");
        }
        let retry_after = self
            .body
            .retry_after_seconds
            .map(|seconds| [(header::RETRY_AFTER, seconds)]);
        (self.status, retry_after, Json(self.body)).into_response()
    }
}

fn is_storage_full(error: &(dyn std::error::Error + 'static)) -> bool {
    if let Some(sqlx::Error::Database(error)) = error.downcast_ref() {
        return error.code().as_deref() == Some(SQLITE_FULL);
    }
    error.downcast_ref::<io::Error>().is_some_and(|error| {
        matches!(
            error.kind(),
            io::ErrorKind::StorageFull | io::ErrorKind::QuotaExceeded
        )
    })
}

#[cfg(test)]
mod tests {
    use sqlx::{Connection, SqliteConnection};

    use super::*;

    #[test]
    fn full_disk_is_reported_as_insufficient_storage() {
        let cause = anyhow::Error::new(io::Error::from(io::ErrorKind::StorageFull));
        let error = ApiError::from(cause.context("cannot write the upload"));
        assert_eq!(error.status, StatusCode::INSUFFICIENT_STORAGE);
    }

    #[tokio::test]
    async fn full_database_is_reported_as_insufficient_storage() {
        let mut connection = SqliteConnection::connect("sqlite::memory:").await.unwrap();
        let cause = sqlx::raw_sql("PRAGMA max_page_count = 1; CREATE TABLE items (id)")
            .execute(&mut connection)
            .await
            .unwrap_err();
        assert_eq!(ApiError::from(cause).body.code, "storage_full");
    }

    #[test]
    fn cause_of_a_server_error_is_not_in_the_body() {
        let error = ApiError::from(io::Error::other("private detail"));
        assert_eq!(error.status, StatusCode::INTERNAL_SERVER_ERROR);
        assert!(!error.body.message.contains("private detail"));
    }
}
