//! Verification of a copy that someone supplies. The copy is neither stored nor parsed.

use std::collections::BTreeSet;

use axum::extract::multipart::Field;
use axum::extract::{FromRequest, Multipart, Request};
use axum::http::StatusCode;
use curbsign_pdf::find_sealed_document_ids;
use sha2::{Digest, Sha256};
use sqlx::types::Json;
use utoipa::ToSchema;

use crate::context::AppContext;
use crate::documents::limits::{MAX_SEALED_BYTES, MEBIBYTE};
use crate::documents::verification::VerificationStatus;
use crate::error::{ApiError, ApiResult};

/// More than the length of the marker that holds a document id, which can span two chunks.
const OVERLAP_BYTES: usize = 256;
const MAX_DOCUMENT_ID_COUNT: usize = 64;

/// A multipart request with the part `file`.
#[derive(ToSchema)]
pub struct VerifyForm {
    #[schema(value_type = String, format = Binary)]
    pub file: SuppliedCopy,
}

pub struct SuppliedCopy {
    pub sha256: String,
    /// The ids of the documents that the copy claims to be sealed from.
    document_ids: BTreeSet<String>,
}

impl FromRequest<AppContext> for VerifyForm {
    type Rejection = ApiError;

    async fn from_request(request: Request, context: &AppContext) -> ApiResult<Self> {
        let mut multipart = Multipart::from_request(request, context).await?;
        while let Some(part) = multipart.next_field().await? {
            if part.name() == Some("file") {
                return Ok(Self {
                    file: scan_copy(part).await?,
                });
            }
        }
        Err(ApiError::invalid("missing_file", "Choose a PDF to verify."))
    }
}

async fn scan_copy(mut part: Field<'_>) -> ApiResult<SuppliedCopy> {
    let mut hasher = Sha256::new();
    let mut document_ids = BTreeSet::new();
    let mut window = Vec::new();
    let mut byte_count = 0;
    while let Some(chunk) = part.chunk().await? {
        byte_count += chunk.len();
        if byte_count > MAX_SEALED_BYTES {
            let message = format!(
                "Files over {} MB can't be verified here.",
                MAX_SEALED_BYTES / MEBIBYTE
            );
            return Err(ApiError::new(
                StatusCode::PAYLOAD_TOO_LARGE,
                "file_too_large",
                message,
            ));
        }
        hasher.update(&chunk);
        window.drain(..window.len().saturating_sub(OVERLAP_BYTES));
        window.extend_from_slice(&chunk);
        let remaining_count = MAX_DOCUMENT_ID_COUNT - document_ids.len();
        document_ids.extend(
            find_sealed_document_ids(&window)
                .into_iter()
                .take(remaining_count),
        );
    }
    Ok(SuppliedCopy {
        sha256: hex::encode(hasher.finalize()),
        document_ids,
    })
}

/// A copy is altered if its hash matches no seal although it carries the id of a sealed document.
pub async fn verify_public_copy(
    context: &AppContext,
    copy: &SuppliedCopy,
) -> sqlx::Result<VerificationStatus> {
    let document_ids = Json(&copy.document_ids);
    sqlx::query_scalar!(
        r#"SELECT CASE
               WHEN EXISTS (SELECT 1 FROM documents WHERE seal_hash = ?) THEN 'intact'
               WHEN EXISTS (
                   SELECT 1 FROM json_each(?) CROSS JOIN documents ON documents.id = value
                   WHERE seal_hash IS NOT NULL
               ) THEN 'altered'
               ELSE 'unknown'
           END AS "status!: VerificationStatus""#,
        copy.sha256,
        document_ids,
    )
    .fetch_one(context.database.reader())
    .await
}
