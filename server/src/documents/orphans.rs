//! Removal of files that no row names. A file is stored before its row commits and deleted after
//! its row is, so a process that stops in between leaves the file behind.

use std::collections::HashSet;
use std::ffi::OsString;
use std::io;
use std::path::Path;

use anyhow::ensure;

use super::file::list_storage_keys;
use crate::context::AppContext;
use crate::storage::remove_directory;

/// Must run before the server accepts requests, since an upload in progress looks like an orphan.
pub async fn remove_orphaned_files(context: &AppContext) -> anyhow::Result<()> {
    remove_orphaned_directories(context).await?;

    let reader = context.database.reader();
    let draft_ids = sqlx::query_scalar!("SELECT id FROM documents WHERE tab = 'drafts'")
        .fetch_all(reader)
        .await?;
    for document_id in draft_ids {
        let storage_keys = list_storage_keys(reader, &document_id).await?;
        let directory = context.storage.get_document_directory(&document_id);
        if let Err(error) = remove_other_pdfs(&directory, &storage_keys).await {
            tracing::error!(document_id, %error, "cannot clean the draft's directory");
        }
    }
    Ok(())
}

async fn remove_orphaned_directories(context: &AppContext) -> anyhow::Result<()> {
    let document_ids: HashSet<OsString> = sqlx::query_scalar!("SELECT id FROM documents")
        .fetch_all(context.database.reader())
        .await?
        .into_iter()
        .map(OsString::from)
        .collect();
    let first_agent = sqlx::query!("SELECT id FROM agents LIMIT 1")
        .fetch_optional(context.database.reader())
        .await?;
    let root = context.storage.get_documents_root();
    let mut entries = tokio::fs::read_dir(root).await?;
    while let Some(entry) = entries.next_entry().await? {
        if !document_ids.contains(&entry.file_name()) && entry.file_type().await?.is_dir() {
            // With a lost database every document would look like an orphan.
            ensure!(
                first_agent.is_some(),
                "{} holds documents but the database is empty; restore the database or move them away",
                root.display(),
            );
            remove_directory(entry.path()).await?;
        }
    }
    Ok(())
}

async fn remove_other_pdfs(directory: &Path, storage_keys: &[String]) -> io::Result<()> {
    let mut entries = tokio::fs::read_dir(directory).await?;
    while let Some(entry) = entries.next_entry().await? {
        let path = entry.path();
        let is_pdf = path.extension().is_some_and(|extension| extension == "pdf");
        if is_pdf
            && !storage_keys
                .iter()
                .any(|key| entry.file_name() == key.as_str())
        {
            tokio::fs::remove_file(path).await?;
        }
    }
    Ok(())
}
