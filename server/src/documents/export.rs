//! The files of a document that leave the server: its PDF and its audit trail.

use std::fs::File;
use std::io::{Seek, Write};

use serde::Serialize;
use tokio::sync::Semaphore;

use super::certificate::build_certificate;
use super::detail::{Document, load_detail};
use super::file::{get_file_path, list_files, sign_file_url};
use super::marks::load_marks;
use super::record::{DocumentRecord, get_document};
use super::rotation::load_rotated_pdf;
use super::status::DocumentStatus;
use crate::context::AppContext;
use crate::error::ApiResult;
use crate::low_priority::spawn_low_priority;
use crate::text::sanitize_file_name;

const AUDIT_TRAIL_FORMAT_VERSION: u32 = 1;

/// Bounds the number of unsealed PDFs that are in memory at one time.
static BUILD_PERMITS: Semaphore = Semaphore::const_new(2);

pub struct ExportEntry {
    pub name: String,
    pub content: ExportContent,
}

pub enum ExportContent {
    File(File),
    Bytes(Vec<u8>),
}

#[derive(Serialize)]
#[serde(rename_all = "camelCase")]
struct AuditTrail {
    format_version: u32,
    #[serde(flatten)]
    document: Document,
}

pub fn sign_pdf_url(context: &AppContext, document_id: &str) -> String {
    sign_file_url(context, document_id, "pdf")
}

pub fn format_pdf_name(document: &DocumentRecord) -> String {
    let suffix = match document.status {
        DocumentStatus::Completed if document.sealed_key.is_some() => " (signed)",
        DocumentStatus::Voided => " (voided)",
        DocumentStatus::Expired => " (expired)",
        _ => "",
    };
    format!("{}{suffix}.pdf", sanitize_file_name(&document.title))
}

pub fn format_audit_trail_name(document: &DocumentRecord) -> String {
    format!("{} (audit trail).json", sanitize_file_name(&document.title))
}

/// Returns the sealed PDF or, without one, the pages with the marks so far.
pub async fn export_pdf(context: &AppContext, document: &DocumentRecord) -> ApiResult<ExportEntry> {
    Ok(ExportEntry {
        name: format_pdf_name(document),
        content: ExportContent::File(open_pdf(context, document).await?),
    })
}

pub async fn export_audit_trail(
    context: &AppContext,
    document: &DocumentRecord,
) -> ApiResult<ExportEntry> {
    let trail = AuditTrail {
        format_version: AUDIT_TRAIL_FORMAT_VERSION,
        document: load_detail(context, &document.id).await?,
    };
    let json = serde_json::to_vec_pretty(&trail).map_err(anyhow::Error::from)?;
    Ok(ExportEntry {
        name: format_audit_trail_name(document),
        content: ExportContent::Bytes(json),
    })
}

/// Returns the PDF, the audit trail and the unchanged uploads, under distinct names. An error entry
/// replaces each file that cannot be opened.
pub async fn list_export_entries(
    context: &AppContext,
    document_id: &str,
) -> ApiResult<Vec<ExportEntry>> {
    let document = get_document(context.database.reader(), document_id).await?;
    let pdf = open_pdf(context, &document).await;
    let mut entries = vec![
        create_file_entry(document_id, format_pdf_name(&document), pdf),
        export_audit_trail(context, &document).await?,
    ];
    for (number, file) in (1..).zip(list_files(context.database.reader(), document_id).await?) {
        let name = format!("{} (upload {number}).pdf", file.get_safe_stem());
        let upload = open_stored_file(context, document_id, &file.storage_key).await;
        entries.push(create_file_entry(document_id, name, upload));
    }
    Ok(entries)
}

fn create_file_entry(document_id: &str, name: String, file: anyhow::Result<File>) -> ExportEntry {
    match file {
        Ok(file) => ExportEntry {
            name,
            content: ExportContent::File(file),
        },
        Err(error) => {
            tracing::error!(
                document_id,
                error = format!("{error:#}"),
                "cannot export a file"
            );
            let message = format!(
                "“{name}” is not in this export, because the server could not read it.\n\
                 Export again. If it is still missing, contact whoever runs your Curbsign server.\n"
            );
            ExportEntry {
                name: format!("ERROR - {name} is missing.txt"),
                content: ExportContent::Bytes(message.into_bytes()),
            }
        }
    }
}

async fn open_pdf(context: &AppContext, document: &DocumentRecord) -> anyhow::Result<File> {
    match &document.sealed_key {
        Some(sealed_key) => open_stored_file(context, &document.id, sealed_key).await,
        None => build_unsealed_pdf(context, document).await,
    }
}

async fn open_stored_file(
    context: &AppContext,
    document_id: &str,
    storage_key: &str,
) -> anyhow::Result<File> {
    let file = tokio::fs::File::open(get_file_path(context, document_id, storage_key)).await?;
    Ok(file.into_std().await)
}

/// Returns a temporary file, so that a slow client holds neither memory nor a permit.
async fn build_unsealed_pdf(
    context: &AppContext,
    document: &DocumentRecord,
) -> anyhow::Result<File> {
    let permit = BUILD_PERMITS.acquire().await?;
    let source = load_rotated_pdf(context, document).await?;
    let marks = load_marks(context, document).await?;
    let certificate = match document.status {
        DocumentStatus::Voided | DocumentStatus::Expired => {
            Some(build_certificate(context, document).await?)
        }
        _ => None,
    };
    let mut file = context.storage.create_temporary_file()?;
    spawn_low_priority(move || {
        // The task outlives a cancelled request, so it owns the permit.
        let _permit = permit;
        let pdf = match certificate {
            Some(certificate) => curbsign_pdf::export_record(&source, &marks, &certificate)?,
            None => curbsign_pdf::stamp_pdf(&source, &marks)?,
        };
        file.write_all(&pdf)?;
        file.rewind()?;
        Ok(file)
    })
    .await?
}
