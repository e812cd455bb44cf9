use std::fs::{self, File};
use std::io;
use std::path::PathBuf;

use serde::Serialize;
use sqlx::SqliteExecutor;
use tokio::task::spawn_blocking;
use utoipa::ToSchema;

use crate::context::AppContext;
use crate::text::sanitize_file_name;

/// One uploaded PDF of a document.
#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DocumentFile {
    pub name: String,
    pub first_page: u32,
    pub page_count: u32,
    pub sha256: String,
    pub has_digital_signature: bool,
    #[serde(skip)]
    pub storage_key: String,
    #[serde(skip)]
    pub byte_count: u32,
}

impl DocumentFile {
    /// Returns `name` without its extension, as one path component.
    pub fn get_safe_stem(&self) -> String {
        sanitize_file_name(self.name.trim_end_matches(".pdf").trim_end_matches(".PDF"))
    }
}

pub async fn list_files(
    executor: impl SqliteExecutor<'_>,
    document_id: &str,
) -> sqlx::Result<Vec<DocumentFile>> {
    sqlx::query_as!(
        DocumentFile,
        r#"SELECT name, first_page AS "first_page: _", page_count AS "page_count: _", sha256,
                  has_digital_signature AS "has_digital_signature: _", storage_key,
                  byte_count AS "byte_count: _"
           FROM document_files WHERE document_id = ? ORDER BY first_page"#,
        document_id,
    )
    .fetch_all(executor)
    .await
}

/// Returns the file names of the document's uploads and of its normalized PDF.
pub async fn list_storage_keys(
    executor: impl SqliteExecutor<'_>,
    document_id: &str,
) -> sqlx::Result<Vec<String>> {
    sqlx::query_scalar!(
        "SELECT storage_key FROM document_files WHERE document_id = ?1
         UNION ALL SELECT source_key FROM documents WHERE id = ?1",
        document_id,
    )
    .fetch_all(executor)
    .await
}

pub fn get_file_path(context: &AppContext, document_id: &str, storage_key: &str) -> PathBuf {
    context
        .storage
        .get_document_directory(document_id)
        .join(storage_key)
}

/// Writes a file into an existing document directory, atomically and durably.
///
/// It never creates the directory, so it cannot leave a file behind for a deleted document.
pub async fn store_file(
    context: &AppContext,
    document_id: &str,
    storage_key: &str,
    bytes: Vec<u8>,
) -> io::Result<()> {
    let staging_directory = context.storage.create_temporary_directory()?;
    let directory = context.storage.get_document_directory(document_id);
    let storage_key = storage_key.to_owned();
    spawn_blocking(move || {
        let staged_path = staging_directory.path().join(&storage_key);
        fs::write(&staged_path, bytes)?;
        File::open(&staged_path)?.sync_all()?;
        fs::rename(staged_path, directory.join(storage_key))?;
        File::open(directory)?.sync_all()
    })
    .await?
}

/// Returns a signed URL of `relative_path` under the document's file routes.
pub fn sign_file_url(context: &AppContext, document_id: &str, relative_path: &str) -> String {
    let path = format!("/files/documents/{document_id}/{relative_path}");
    context.url_signer.sign_url(&path, context.now())
}
