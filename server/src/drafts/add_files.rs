use chrono::{DateTime, Utc};
use curbsign_pdf::NormalizedFile;
use sqlx::types::Json;
use sqlx::{SqliteConnection, SqliteExecutor};

use super::normalize::{NormalizedUpload, normalize_upload};
use super::uncommitted_files::UncommittedFiles;
use super::upload::{Upload, UploadedFile, check_packet_limits};
use crate::context::AppContext;
use crate::documents::file::{get_file_path, list_files};
use crate::documents::record::{DocumentRecord, get_document};
use crate::documents::schedule::schedule_task;
use crate::documents::status::{Transition, apply_transition};
use crate::error::{ApiError, ApiResult};
use crate::jobs::DocumentTask;

/// Appends the files of `upload` to a draft and starts detection on their pages.
pub async fn add_files(context: &AppContext, document_id: &str, upload: Upload) -> ApiResult<()> {
    let reader = context.database.reader();
    let base = get_document(reader, document_id).await?;
    match find_repeated_upload(reader, &base.agent_id, &upload).await? {
        Some(existing_id) if existing_id == document_id => return Ok(()),
        Some(_) => {
            let message =
                "That upload was already added to another document. Choose the file again.";
            return Err(ApiError::conflict("upload_id_in_use", message));
        }
        None => {}
    }
    base.require_draft()?;
    let stored_files = list_files(reader, document_id).await?;
    let stored_byte_count = stored_files
        .iter()
        .map(|file| file.byte_count as usize)
        .sum();
    check_packet_limits(stored_files.len(), stored_byte_count, &upload.form.files)?;

    let normalized = normalize_upload(context, upload, Some(&base)).await?;
    let mut files = UncommittedFiles::default();
    let upload_keys = normalized
        .upload
        .form
        .files
        .iter()
        .map(|file| &file.storage_key);
    for key in upload_keys
        .chain([&normalized.source_key])
        .collect::<Vec<_>>()
    {
        files
            .move_path(
                &normalized.upload.get_path(key),
                get_file_path(context, document_id, key),
            )
            .await?;
    }

    let mut transaction = context.database.begin_write().await?;
    let document = get_document(&mut *transaction, document_id).await?;
    if document.source_key != base.source_key {
        let message = "Other pages were being added at the same time. Try again.";
        return Err(ApiError::conflict("concurrent_upload", message));
    }
    record_upload(&mut transaction, &document, &normalized, context.now()).await?;
    files.commit_with(transaction).await?;
    let previous_path = get_file_path(context, document_id, &base.source_key);
    if let Err(error) = tokio::fs::remove_file(previous_path).await {
        tracing::warn!(document_id, %error, "cannot remove the previous normalized PDF");
    }
    Ok(())
}

/// Returns the id of the document that already received an upload with the same `upload_id`.
pub async fn find_repeated_upload(
    executor: impl SqliteExecutor<'_>,
    agent_id: &str,
    upload: &Upload,
) -> sqlx::Result<Option<String>> {
    sqlx::query_scalar!(
        "SELECT document_id FROM uploads WHERE agent_id = ? AND upload_id = ?",
        agent_id,
        upload.form.upload_id,
    )
    .fetch_optional(executor)
    .await
}

/// Inserts the files and pages of `normalized` after those of `document` and schedules detection.
pub async fn record_upload(
    connection: &mut SqliteConnection,
    document: &DocumentRecord,
    normalized: &NormalizedUpload,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    apply_transition(connection, &document.id, Transition::Upload).await?;
    let form = &normalized.upload.form;
    let mut page_count = document.page_count;
    for (uploaded_file, normalized_file) in form.files.iter().zip(&normalized.files) {
        insert_file(
            connection,
            &document.id,
            page_count + 1,
            uploaded_file,
            normalized_file,
        )
        .await?;
        page_count += normalized_file.pages.len() as u32;
    }
    sqlx::query!(
        "UPDATE documents SET source_key = ?, page_count = ? WHERE id = ?",
        normalized.source_key,
        page_count,
        document.id,
    )
    .execute(&mut *connection)
    .await?;
    if let Some(upload_id) = &form.upload_id {
        sqlx::query!(
            "INSERT INTO uploads (agent_id, upload_id, document_id) VALUES (?, ?, ?)",
            document.agent_id,
            upload_id,
            document.id,
        )
        .execute(&mut *connection)
        .await?;
    }
    schedule_task(
        connection,
        document,
        DocumentTask::Detect { page_count },
        now,
    )
    .await?;
    schedule_task(connection, document, DocumentTask::RenderFirstPage, now).await
}

async fn insert_file(
    connection: &mut SqliteConnection,
    document_id: &str,
    first_page: u32,
    uploaded: &UploadedFile,
    normalized: &NormalizedFile,
) -> sqlx::Result<()> {
    let (page_count, byte_count) = (normalized.pages.len() as u32, uploaded.byte_count as u32);
    let (pages, widgets) = (Json(&normalized.pages), Json(&normalized.widgets));
    sqlx::query!(
        "INSERT INTO document_files (document_id, first_page, page_count, name, storage_key,
                                     byte_count, sha256, has_digital_signature, widgets)
         VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)",
        document_id,
        first_page,
        page_count,
        uploaded.name,
        uploaded.storage_key,
        byte_count,
        uploaded.sha256,
        normalized.has_digital_signature,
        widgets,
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!(
        "INSERT INTO pages (document_id, page, width, height)
         SELECT ?, ? + key, value ->> 'width', value ->> 'height' FROM json_each(?)",
        document_id,
        first_page,
        pages,
    )
    .execute(connection)
    .await?;
    Ok(())
}
