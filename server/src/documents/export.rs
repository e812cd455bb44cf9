//! The files of a document that leave the server: its PDF and its audit trail.

use std::path::PathBuf;

use serde::Serialize;
use tokio::task::spawn_blocking;

use super::certificate::build_certificate;
use super::detail::{Document, load_detail};
use super::file::{get_file_path, list_files, sign_file_url};
use super::marks::load_marks;
use super::record::{DocumentRecord, get_document};
use super::status::DocumentStatus;
use crate::context::AppContext;
use crate::error::ApiResult;
use crate::text::sanitize_file_name;

const AUDIT_TRAIL_FORMAT_VERSION: u32 = 1;

pub struct ExportEntry {
    pub name: String,
    pub content: ExportContent,
}

pub enum ExportContent {
    File(PathBuf),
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
    let content = match &document.sealed_key {
        Some(sealed_key) => ExportContent::File(get_file_path(context, &document.id, sealed_key)),
        None => ExportContent::Bytes(build_unsealed_pdf(context, document).await?),
    };
    Ok(ExportEntry {
        name: format_pdf_name(document),
        content,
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

/// Returns the PDF, the audit trail and the unchanged uploads, under distinct names.
pub async fn list_export_entries(
    context: &AppContext,
    document_id: &str,
) -> ApiResult<Vec<ExportEntry>> {
    let document = get_document(context.database.reader(), document_id).await?;
    let mut entries = vec![
        export_pdf(context, &document).await?,
        export_audit_trail(context, &document).await?,
    ];
    for (number, file) in (1..).zip(list_files(context.database.reader(), document_id).await?) {
        entries.push(ExportEntry {
            name: format!("{} (upload {number}).pdf", file.get_safe_stem()),
            content: ExportContent::File(get_file_path(context, document_id, &file.storage_key)),
        });
    }
    Ok(entries)
}

async fn build_unsealed_pdf(
    context: &AppContext,
    document: &DocumentRecord,
) -> anyhow::Result<Vec<u8>> {
    let pdf = tokio::fs::read(get_file_path(context, &document.id, &document.source_key)).await?;
    let marks = load_marks(context, document).await?;
    let task = if matches!(
        document.status,
        DocumentStatus::Voided | DocumentStatus::Expired
    ) {
        let certificate = build_certificate(context, document).await?;
        spawn_blocking(move || curbsign_pdf::export_record(&pdf, &marks, &certificate))
    } else {
        spawn_blocking(move || curbsign_pdf::stamp_pdf(&pdf, &marks))
    };
    Ok(task.await??)
}
