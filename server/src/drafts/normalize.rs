//! Normalizes an upload, and maps each `Refusal` to an error message with a corrective action.

use curbsign_pdf::{NormalizedFile, Refusal};

use super::upload::{Upload, UploadedFile};
use crate::context::AppContext;
use crate::documents::file::get_file_path;
use crate::documents::limits::MAX_PAGE_COUNT;
use crate::documents::record::DocumentRecord;
use crate::error::{ApiError, ApiResult};
use crate::pdf_worker::{NormalizeRequest, PdfWorkerError};
use crate::token::generate_id;

/// An upload whose directory also holds the normalized PDF, named `source_key`.
pub struct NormalizedUpload {
    pub upload: Upload,
    pub source_key: String,
    /// One entry per file of `upload`.
    pub files: Vec<NormalizedFile>,
}

/// Normalizes the files of `upload` into one PDF that starts with the pages of `base`, if any.
pub async fn normalize_upload(
    context: &AppContext,
    upload: Upload,
    base: Option<&DocumentRecord>,
) -> ApiResult<NormalizedUpload> {
    let source_key = format!("normalized-{}.pdf", generate_id());
    let request = NormalizeRequest {
        base: base.map(|document| get_file_path(context, &document.id, &document.source_key)),
        sources: upload
            .form
            .files
            .iter()
            .map(|file| upload.get_path(&file.storage_key))
            .collect(),
        output: upload.get_path(&source_key),
        max_page_count: upload.max_page_count,
    };
    let result = context.pdf_worker.normalize(request).await;
    let files = result.map_err(|error| describe_failure(error, &upload.form.files))?;

    let page_count: usize = files.iter().map(|file| file.pages.len()).sum();
    if let Some(expected) = upload.form.expected_page_count
        && expected as usize != page_count
    {
        let message = format!(
            "The PDF came out with {page_count} pages instead of {expected}, so it wasn't saved."
        );
        return Err(ApiError::invalid("page_count_mismatch", message));
    }
    Ok(NormalizedUpload {
        upload,
        source_key,
        files,
    })
}

fn describe_failure(error: PdfWorkerError, files: &[UploadedFile]) -> ApiError {
    let PdfWorkerError::Refused {
        source_index,
        reason,
    } = error
    else {
        return error.into();
    };
    const REPRINT: &str = "Print it to a new PDF and upload that.";
    let (code, explanation) = match reason {
        Refusal::NotPdf => (
            "not_pdf",
            "isn't a PDF. Save or print it as a PDF, or photograph its pages.".to_owned(),
        ),
        Refusal::Empty => (
            "empty_pdf",
            "is empty. Download it again, or ask for a new copy.".to_owned(),
        ),
        Refusal::Damaged => (
            "damaged_pdf",
            "is damaged or incomplete. Download it again, or print it to a new PDF.".to_owned(),
        ),
        Refusal::PasswordProtected => (
            "password_protected",
            format!("needs a password to open. {REPRINT}"),
        ),
        Refusal::DynamicXfa => (
            "dynamic_form",
            format!("is a dynamic (XFA) form that only Adobe Reader can show. {REPRINT}"),
        ),
        Refusal::Undrawable => (
            "unsupported_pdf",
            format!("has content that can't be shown faithfully. {REPRINT}"),
        ),
        Refusal::TooManyPages => (
            "too_many_pages",
            format!(
                "takes this document over {MAX_PAGE_COUNT} pages. Split it and send the parts separately."
            ),
        ),
    };
    ApiError::invalid(
        code,
        format!("“{}” {explanation}", files[source_index].name),
    )
}
