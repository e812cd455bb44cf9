//! `curbsign backup`: a consistent copy of a data directory that may be in use.

use std::io;
use std::path::{self, Path, PathBuf};

use anyhow::{Context, bail, ensure};
use sqlx::sqlite::SqliteConnectOptions;
use sqlx::{ConnectOptions, Connection, SqliteConnection};
use tempfile::TempDir;
use tokio::fs;

use crate::database::DATABASE_FILE_NAME;
use crate::secrets::KEYS_DIRECTORY_NAME;
use crate::storage::{
    DOCUMENTS_DIRECTORY_NAME, create_parent_directory, create_private_directory, move_durably,
};

/// Writes a directory that `curbsign serve` can use as its data directory.
///
/// `output_directory` appears atomically. Page images are left out, since they are rendered again.
pub async fn create_backup(data_directory: &Path, output_directory: &Path) -> anyhow::Result<()> {
    let output_directory = path::absolute(output_directory)?;
    let is_occupied = output_directory
        .read_dir()
        .is_ok_and(|mut entries| entries.next().is_some());
    ensure!(!is_occupied, "{} is not empty", output_directory.display());

    let staging_root = TempDir::new_in(create_parent_directory(&output_directory)?)?;
    let staging_directory = staging_root.path().join("backup");
    create_private_directory(&staging_directory)?;
    let lost_files = copy_documents(data_directory, &staging_directory).await?;
    copy_keys(data_directory, &staging_directory)
        .await
        .context("cannot copy the keys")?;
    move_durably(&staging_directory, &output_directory).await?;

    // One lost file must not prevent a backup of all the others.
    if !lost_files.is_empty() {
        bail!(
            "the backup was written without these files, which the data directory lacks: {lost_files:?}"
        );
    }
    Ok(())
}

/// Copies a snapshot of the database and the files that it names, and returns those that are lost.
///
/// A stored file never changes, but the server can delete it after the snapshot. A later snapshot
/// no longer names such a file, so only one that two snapshots in a row name is lost.
async fn copy_documents(source: &Path, destination: &Path) -> anyhow::Result<Vec<PathBuf>> {
    let mut previously_missing = Vec::new();
    loop {
        copy_database(source, destination).await?;
        let mut missing = Vec::new();
        for relative_path in list_document_files(destination).await? {
            match copy_file(source, destination, &relative_path).await {
                Err(error) if error.kind() == io::ErrorKind::NotFound => {
                    missing.push(relative_path)
                }
                result => result.with_context(|| format!("cannot copy {relative_path:?}"))?,
            }
        }
        if missing.is_empty() || missing == previously_missing {
            return Ok(missing);
        }
        previously_missing = missing;
    }
}

async fn copy_database(source: &Path, destination: &Path) -> anyhow::Result<()> {
    let snapshot_path = destination.join(DATABASE_FILE_NAME);
    // `VACUUM INTO` needs a missing or empty file.
    fs::write(&snapshot_path, []).await?;
    let mut connection = open_database(source).await?;
    sqlx::query("VACUUM INTO ?")
        .bind(
            snapshot_path
                .to_str()
                .context("the output path is not UTF-8")?,
        )
        .execute(&mut connection)
        .await?;
    Ok(connection.close().await?)
}

/// Returns the files that the database in `data_directory` names, sorted and relative to it.
async fn list_document_files(data_directory: &Path) -> anyhow::Result<Vec<PathBuf>> {
    let mut connection = open_database(data_directory).await?;
    let paths = sqlx::query_scalar!(
        r#"SELECT id || '/' || source_key AS "path!: String" FROM documents
           UNION SELECT id || '/' || sealed_key FROM documents WHERE sealed_key IS NOT NULL
           UNION SELECT document_id || '/' || storage_key FROM document_files
           ORDER BY 1"#
    )
    .fetch_all(&mut connection)
    .await?;
    connection.close().await?;
    Ok(paths
        .iter()
        .map(|path| Path::new(DOCUMENTS_DIRECTORY_NAME).join(path))
        .collect())
}

async fn open_database(data_directory: &Path) -> anyhow::Result<SqliteConnection> {
    let path = data_directory.join(DATABASE_FILE_NAME);
    SqliteConnectOptions::new()
        .filename(&path)
        .read_only(true)
        .connect()
        .await
        .with_context(|| format!("cannot open {}", path.display()))
}

async fn copy_keys(source: &Path, destination: &Path) -> io::Result<()> {
    for entry in source.join(KEYS_DIRECTORY_NAME).read_dir()? {
        let relative_path = Path::new(KEYS_DIRECTORY_NAME).join(entry?.file_name());
        copy_file(source, destination, &relative_path).await?;
    }
    Ok(())
}

/// Does nothing if `destination` already has the file.
async fn copy_file(source: &Path, destination: &Path, relative_path: &Path) -> io::Result<()> {
    let target_path = destination.join(relative_path);
    if !target_path.exists() {
        create_parent_directory(&target_path)?;
        fs::copy(source.join(relative_path), target_path).await?;
    }
    Ok(())
}
