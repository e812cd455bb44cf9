use serde::Serialize;
use utoipa::ToSchema;

use crate::audit::{AuditEventType, NewEvent, append_event, metadata_key};
use crate::context::AppContext;
use crate::documents::export::{format_audit_trail_name, format_pdf_name, sign_pdf_url};
use crate::documents::file::sign_file_url;
use crate::documents::status::DocumentStatus;
use crate::documents::verification::{VerificationStatus, verify_stored_pdf};
use crate::documents::wait::wait_for_seal;
use crate::error::ApiResult;
use crate::request_metadata::RequestMetadata;

/// The URLs are signed and last 5 minutes.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Download {
    url: String,
    file_name: String,
    /// Null for a voided or expired document, which is not sealed.
    #[schema(required)]
    seal_hash: Option<String>,
    #[schema(required)]
    verification_status: Option<VerificationStatus>,
    audit_trail_url: String,
    audit_trail_file_name: String,
}

/// Verifies the stored PDF, logs the download and returns its URLs.
pub async fn prepare_download(
    context: &AppContext,
    document_id: &str,
    metadata: &RequestMetadata,
) -> ApiResult<Download> {
    let document = wait_for_seal(context, document_id).await?;
    let verification_status = match document.status {
        DocumentStatus::Completed => Some(verify_stored_pdf(context, &document).await?),
        DocumentStatus::Voided | DocumentStatus::Expired => None,
        status => return Err(status.to_conflict()),
    };

    let mut transaction = context.database.begin_write().await?;
    let event = NewEvent::new(AuditEventType::Downloaded, context.now())
        .with_request(metadata)
        .with_metadata(metadata_key::SEAL_HASH, document.seal_hash.as_deref());
    append_event(&mut transaction, document_id, event).await?;
    transaction.commit().await?;

    Ok(Download {
        url: sign_pdf_url(context, document_id),
        file_name: format_pdf_name(&document),
        audit_trail_url: sign_file_url(context, document_id, "audit-trail"),
        audit_trail_file_name: format_audit_trail_name(&document),
        seal_hash: document.seal_hash,
        verification_status,
    })
}
