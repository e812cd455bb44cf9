//! "Export everything": a ZIP archive with one directory per document, written as it is downloaded.

use std::cell::Cell;
use std::collections::HashSet;
use std::io::{self, Seek, Write};

use axum::body::{Body, Bytes};
use chrono::{DateTime, Datelike, Timelike, Utc};
use futures_util::{StreamExt, TryStreamExt, stream};
use serde::Serialize;
use tokio::runtime::Handle;
use tokio::sync::Semaphore;
use tokio::task::spawn_blocking;
use tokio_util::io::{ReaderStream, SyncIoBridge};
use utoipa::ToSchema;
use zip::ZipWriter;
use zip::write::SimpleFileOptions;

use super::abortable_writer::AbortableWriter;
use crate::context::AppContext;
use crate::documents::{self, ExportContent, ExportEntry};
use crate::error::{ApiError, ApiResult};
use crate::text::sanitize_file_name;

const PIPE_CAPACITY_BYTES: usize = 64 * 1024;
/// PDFs barely compress, but some readers reject a streamed entry that is stored uncompressed.
const FASTEST_DEFLATE_LEVEL: i64 = 1;

/// An export occupies a blocking thread for as long as its download takes.
static EXPORT_PERMITS: Semaphore = Semaphore::const_new(8);

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ExportResponse {
    /// Signed URL of the ZIP archive, valid for 5 minutes.
    url: String,
    file_name: String,
}

struct ExportedDocument {
    id: String,
    title: String,
    created_at: DateTime<Utc>,
    last_event_at: DateTime<Utc>,
}

pub fn create_export_link(context: &AppContext, agent_id: &str) -> ExportResponse {
    let now = context.now();
    ExportResponse {
        url: context
            .url_signer
            .sign_url(&format!("/files/exports/{agent_id}"), now),
        file_name: format_archive_name(now),
    }
}

pub fn format_archive_name(now: DateTime<Utc>) -> String {
    format!("Curbsign export {}.zip", now.date_naive())
}

/// Returns the archive as a streamed body. A failure aborts the download instead of ending it.
pub async fn stream_archive(context: AppContext, agent_id: &str) -> ApiResult<Body> {
    let permit = EXPORT_PERMITS
        .acquire()
        .await
        .map_err(anyhow::Error::from)?;
    let documents = list_documents(&context, agent_id).await?;

    let (pipe_writer, pipe_reader) = tokio::io::duplex(PIPE_CAPACITY_BYTES);
    let writer_task = spawn_blocking(move || {
        let _permit = permit;
        write_archive(&context, &documents, SyncIoBridge::new(pipe_writer))
            .inspect_err(|error| tracing::warn!(error = format!("{error:#}"), "export aborted"))
    });
    let writer_result = stream::once(async { writer_task.await?.map(|()| Bytes::new()) });
    let chunks = ReaderStream::with_capacity(pipe_reader, PIPE_CAPACITY_BYTES).err_into();
    Ok(Body::from_stream(chunks.chain(writer_result)))
}

async fn list_documents(context: &AppContext, agent_id: &str) -> ApiResult<Vec<ExportedDocument>> {
    // A signed URL can outlive the account.
    sqlx::query!(
        "SELECT id FROM agents WHERE id = ? AND deleted_at IS NULL",
        agent_id
    )
    .fetch_optional(context.database.reader())
    .await?
    .ok_or_else(ApiError::not_found)?;
    Ok(sqlx::query_as!(
        ExportedDocument,
        r#"SELECT id, title, created_at AS "created_at: DateTime<Utc>",
                  last_event_at AS "last_event_at: DateTime<Utc>"
           FROM documents WHERE agent_id = ? ORDER BY created_at"#,
        agent_id
    )
    .fetch_all(context.database.reader())
    .await?)
}

fn write_archive(
    context: &AppContext,
    documents: &[ExportedDocument],
    output: impl Write,
) -> anyhow::Result<()> {
    let is_aborted = &Cell::new(false);
    let mut archive = ZipWriter::new_stream(AbortableWriter { output, is_aborted });
    add_documents(context, documents, &mut archive).inspect_err(|_| is_aborted.set(true))?;
    archive.finish()?;
    Ok(())
}

fn add_documents(
    context: &AppContext,
    documents: &[ExportedDocument],
    archive: &mut ZipWriter<impl Write + Seek>,
) -> anyhow::Result<()> {
    let mut used_names = HashSet::new();
    for document in documents {
        let directory_name = reserve_directory_name(document, &mut used_names);
        let options = SimpleFileOptions::default()
            .compression_level(Some(FASTEST_DEFLATE_LEVEL))
            .last_modified_time(convert_to_zip_time(document.last_event_at));
        for entry in list_entries(context, &document.id)? {
            archive.start_file(format!("{directory_name}/{}", entry.name), options)?;
            match entry.content {
                ExportContent::File(mut file) => _ = io::copy(&mut file, archive)?,
                ExportContent::Bytes(bytes) => archive.write_all(&bytes)?,
            }
        }
    }
    Ok(())
}

fn list_entries(context: &AppContext, document_id: &str) -> ApiResult<Vec<ExportEntry>> {
    match Handle::current().block_on(documents::list_export_entries(context, document_id)) {
        // A draft can be deleted while the export runs.
        Err(error) if error.is_not_found() => Ok(Vec::new()),
        result => result,
    }
}

/// Returns a name that is not in `used_names`, even on a case-insensitive file system.
fn reserve_directory_name(document: &ExportedDocument, used_names: &mut HashSet<String>) -> String {
    let name = format!(
        "{} {}",
        document.created_at.date_naive(),
        sanitize_file_name(&document.title)
    );
    if used_names.insert(name.to_lowercase()) {
        name
    } else {
        format!("{name} ({:.8})", document.id)
    }
}

fn convert_to_zip_time(time: DateTime<Utc>) -> zip::DateTime {
    let [month, day, hour, minute, second] = [
        time.month(),
        time.day(),
        time.hour(),
        time.minute(),
        time.second(),
    ]
    .map(|part| part as u8);
    zip::DateTime::from_date_and_time(time.year() as u16, month, day, hour, minute, second)
        .unwrap_or_default()
}
