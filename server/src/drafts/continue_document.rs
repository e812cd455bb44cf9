use super::create::create_draft;
use super::upload::{Upload, UploadedFile, generate_upload_key};
use crate::context::AppContext;
use crate::documents::export::format_pdf_name;
use crate::documents::file::get_file_path;
use crate::documents::verification::{VerificationStatus, verify_stored_pdf};
use crate::documents::wait::wait_for_seal;
use crate::error::{ApiError, ApiResult};
use crate::request_metadata::RequestMetadata;

/// Creates a draft whose upload is the sealed PDF of a completed document, and returns its id.
pub async fn continue_document(
    context: &AppContext,
    document_id: &str,
    request: &RequestMetadata,
) -> ApiResult<String> {
    let document = wait_for_seal(context, document_id).await?;
    if verify_stored_pdf(context, &document).await? != VerificationStatus::Intact {
        let message =
            "The stored PDF was altered after sealing. Upload the copy from your email instead.";
        return Err(ApiError::conflict("document_altered", message));
    }

    let mut upload = Upload::new(context)?;
    // The pages passed the limit at upload, and certificate pages do not count toward it.
    upload.max_page_count = u32::MAX;
    let storage_key = generate_upload_key();
    let sealed_path = get_file_path(context, document_id, document.require_sealed_key()?);
    tokio::fs::hard_link(&sealed_path, upload.get_path(&storage_key)).await?;
    upload.form.files.push(UploadedFile {
        name: format_pdf_name(&document),
        storage_key,
        byte_count: tokio::fs::metadata(sealed_path).await?.len() as usize,
        sha256: document.seal_hash.unwrap_or_default(),
    });
    upload.form.title = Some(document.title);
    create_draft(context, &document.agent_id, upload, request).await
}
