use std::io;
use std::path::Path;

use futures_util::TryStreamExt;
use serde::Serialize;
use sha2::{Digest, Sha256};
use tokio_util::io::ReaderStream;
use utoipa::ToSchema;

use super::file::get_file_path;
use super::limits::MEBIBYTE;
use super::record::DocumentRecord;
use crate::context::AppContext;
use crate::error::ApiResult;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum VerificationStatus {
    Intact,
    Altered,
    Unknown,
}

/// Compares the SHA-256 of a file with the document's `seal_hash`.
pub fn compare_with_seal(document: &DocumentRecord, sha256: &str) -> VerificationStatus {
    if document.seal_hash.as_deref() == Some(sha256) {
        VerificationStatus::Intact
    } else {
        VerificationStatus::Altered
    }
}

/// Hashes the stored sealed PDF and records the result on the document.
pub async fn verify_stored_pdf(
    context: &AppContext,
    document: &DocumentRecord,
) -> ApiResult<VerificationStatus> {
    let path = get_file_path(context, &document.id, document.require_sealed_key()?);
    let status = match hash_file(&path).await {
        Ok(sha256) => compare_with_seal(document, &sha256),
        Err(error) if error.kind() == io::ErrorKind::NotFound => VerificationStatus::Altered,
        Err(error) => return Err(error.into()),
    };
    if status == VerificationStatus::Altered {
        tracing::error!(
            document_id = document.id,
            "stored sealed PDF does not match seal_hash"
        );
    }

    let mut transaction = context.database.begin_write().await?;
    let now = context.now();
    sqlx::query!(
        "UPDATE documents SET verification_status = ?, verified_at = ? WHERE id = ?",
        status,
        now,
        document.id,
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await?;
    Ok(status)
}

/// Runs [`verify_stored_pdf`] if the document is sealed. An unsealed document is never altered.
pub async fn detect_alteration(context: &AppContext, document: &DocumentRecord) -> ApiResult<bool> {
    Ok(document.sealed_key.is_some()
        && verify_stored_pdf(context, document).await? == VerificationStatus::Altered)
}

async fn hash_file(path: &Path) -> io::Result<String> {
    let mut chunks = ReaderStream::with_capacity(tokio::fs::File::open(path).await?, MEBIBYTE / 4);
    let mut hasher = Sha256::new();
    while let Some(chunk) = chunks.try_next().await? {
        hasher.update(&chunk);
    }
    Ok(hex::encode(hasher.finalize()))
}
