//! Streams a multipart upload into a temporary directory.

use std::path::PathBuf;

use axum::extract::multipart::Field;
use axum::extract::{FromRequest, Multipart, Request};
use axum::http::StatusCode;
use sha2::{Digest, Sha256};
use tempfile::TempDir;
use tokio::io::{AsyncWriteExt, BufWriter};
use utoipa::ToSchema;

use crate::context::AppContext;
use crate::documents::limits::{
    MAX_DOCUMENT_BYTES, MAX_FILE_BYTES, MAX_FILE_COUNT, MAX_NAME_CHARACTERS, MAX_PAGE_COUNT,
    MEBIBYTE, parse_line,
};
use crate::error::{ApiError, ApiResult};
use crate::text::normalize_line;
use crate::token::generate_id;

/// Above [`MAX_DOCUMENT_BYTES`], so that the refusal that names the file comes first.
pub const MAX_UPLOAD_BODY_BYTES: usize = MAX_DOCUMENT_BYTES + MAX_FILE_BYTES + MEBIBYTE;
const MAX_TEXT_PART_BYTES: usize = 4096;
const WRITE_BUFFER_BYTES: usize = 256 * 1024;

/// The parts of an upload request.
#[derive(Default, ToSchema)]
#[schema(rename_all = "camelCase")]
pub struct UploadForm {
    /// Required for a new document.
    pub title: Option<String>,
    /// One part per PDF, in page order.
    #[schema(rename = "file", value_type = Vec<String>, format = Binary)]
    pub files: Vec<UploadedFile>,
    /// Replaces the name of the first file.
    pub file_name: Option<String>,
    /// An idempotency key: a repeated request returns the document of the first.
    pub upload_id: Option<String>,
    /// The upload is refused if the files have another number of pages.
    pub expected_page_count: Option<u32>,
}

pub struct UploadedFile {
    pub name: String,
    pub storage_key: String,
    pub byte_count: usize,
    pub sha256: String,
}

/// A received upload. Dropping it deletes the files that are still in `directory`.
pub struct Upload {
    pub form: UploadForm,
    pub directory: TempDir,
    /// The page limit of the document that receives this upload.
    pub max_page_count: u32,
}

impl Upload {
    pub fn new(context: &AppContext) -> ApiResult<Self> {
        Ok(Self {
            form: UploadForm::default(),
            directory: context.storage.create_temporary_directory()?,
            max_page_count: MAX_PAGE_COUNT,
        })
    }

    pub fn get_path(&self, storage_key: &str) -> PathBuf {
        self.directory.path().join(storage_key)
    }

    async fn receive_file(&mut self, mut part: Field<'_>) -> ApiResult<()> {
        let name = self
            .form
            .file_name
            .take()
            .unwrap_or_else(|| parse_file_name(part.file_name()));
        let storage_key = generate_upload_key();
        let file = tokio::fs::File::create(self.get_path(&storage_key)).await?;
        let mut writer = BufWriter::with_capacity(WRITE_BUFFER_BYTES, file);
        let mut hasher = Sha256::new();
        let mut byte_count = 0;
        while let Some(chunk) = part.chunk().await? {
            byte_count += chunk.len();
            if byte_count > MAX_FILE_BYTES {
                let limit = MAX_FILE_BYTES / MEBIBYTE;
                let message = format!(
                    "“{name}” is over {limit} MB. Compress it or split it, then try again."
                );
                return Err(ApiError::new(
                    StatusCode::PAYLOAD_TOO_LARGE,
                    "file_too_large",
                    message,
                ));
            }
            hasher.update(&chunk);
            writer.write_all(&chunk).await?;
        }
        writer.flush().await?;
        let sha256 = hex::encode(hasher.finalize());
        self.form.files.push(UploadedFile {
            name,
            storage_key,
            byte_count,
            sha256,
        });
        check_packet_limits(0, 0, &self.form.files)
    }
}

impl FromRequest<AppContext> for Upload {
    type Rejection = ApiError;

    async fn from_request(request: Request, context: &AppContext) -> ApiResult<Self> {
        let mut multipart = Multipart::from_request(request, context).await?;
        let mut upload = Self::new(context)?;
        while let Some(part) = multipart.next_field().await? {
            let form = &mut upload.form;
            match part.name().unwrap_or_default() {
                "file" => upload.receive_file(part).await?,
                "title" => form.title = Some(parse_title(&read_text(part).await?)?),
                "fileName" => form.file_name = Some(parse_file_name(Some(&read_text(part).await?))),
                "uploadId" => {
                    form.upload_id = Some(read_text(part).await?).filter(|id| !id.is_empty())
                }
                "expectedPageCount" => form.expected_page_count = Some(read_count(part).await?),
                _ => {}
            }
        }
        let Some(first_file) = upload.form.files.first_mut() else {
            return Err(ApiError::invalid("missing_file", "Choose a PDF to upload."));
        };
        // A `fileName` part that follows the file has not been applied yet.
        if let Some(name) = upload.form.file_name.take() {
            first_file.name = name;
        }
        Ok(upload)
    }
}

pub fn generate_upload_key() -> String {
    format!("upload-{}.pdf", generate_id())
}

pub fn parse_title(text: &str) -> ApiResult<String> {
    match parse_line("The title", Some(text), MAX_NAME_CHARACTERS) {
        Ok(Some(title)) => Ok(title),
        _ => Err(ApiError::invalid(
            "invalid_title",
            format!("Give the document a title of 1 to {MAX_NAME_CHARACTERS} characters."),
        )),
    }
}

/// Refuses the first of `new_files` that takes a document past its file count or size limit.
pub fn check_packet_limits(
    stored_file_count: usize,
    stored_byte_count: usize,
    new_files: &[UploadedFile],
) -> ApiResult<()> {
    let mut byte_count = stored_byte_count;
    for (index, file) in new_files.iter().enumerate() {
        let name = &file.name;
        byte_count += file.byte_count;
        if stored_file_count + index >= MAX_FILE_COUNT {
            let message = format!(
                "“{name}” doesn't fit: a document holds up to {MAX_FILE_COUNT} PDFs. Send it separately."
            );
            return Err(ApiError::invalid("too_many_files", message));
        }
        if byte_count > MAX_DOCUMENT_BYTES {
            let limit = MAX_DOCUMENT_BYTES / MEBIBYTE;
            let message =
                format!("“{name}” takes this document over {limit} MB. Send it separately.");
            return Err(ApiError::new(
                StatusCode::PAYLOAD_TOO_LARGE,
                "document_too_large",
                message,
            ));
        }
    }
    Ok(())
}

fn parse_file_name(name: Option<&str>) -> String {
    let name: String = normalize_line(name.unwrap_or_default())
        .chars()
        .take(MAX_NAME_CHARACTERS)
        .collect();
    if name.is_empty() {
        "Document.pdf".to_owned()
    } else {
        name
    }
}

/// Reads at most [`MAX_TEXT_PART_BYTES`] of `part`, which is more than any valid value has.
async fn read_text(mut part: Field<'_>) -> ApiResult<String> {
    let mut bytes = Vec::new();
    while let Some(chunk) = part.chunk().await? {
        bytes.extend_from_slice(&chunk);
        bytes.truncate(MAX_TEXT_PART_BYTES);
    }
    Ok(String::from_utf8_lossy(&bytes).into_owned())
}

async fn read_count(part: Field<'_>) -> ApiResult<u32> {
    let count = read_text(part).await?.trim().parse();
    count.map_err(|_| ApiError::invalid("malformed_request", "The page count must be a number."))
}
