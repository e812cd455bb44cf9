//! The files in the data directory.

use std::fs::{DirBuilder, File, TryLockError};
use std::io::{self, Write};
use std::os::unix::fs::DirBuilderExt;
use std::path::{self, Path, PathBuf};

use anyhow::{Context, bail};
use tempfile::{NamedTempFile, TempDir};
use tokio::task::spawn_blocking;

pub const DOCUMENTS_DIRECTORY_NAME: &str = "documents";
const TEMPORARY_DIRECTORY_NAME: &str = "tmp";
const LOCK_FILE_NAME: &str = "server.lock";
const OWNER_ONLY_MODE: u32 = 0o700;

pub struct Storage {
    documents_root: PathBuf,
    temporary_root: PathBuf,
}

impl Storage {
    /// Creates the subdirectories and removes the temporary files of an earlier process.
    pub async fn open(data_directory: &Path) -> io::Result<Self> {
        let data_directory = path::absolute(data_directory)?;
        let storage = Self {
            documents_root: data_directory.join(DOCUMENTS_DIRECTORY_NAME),
            temporary_root: data_directory.join(TEMPORARY_DIRECTORY_NAME),
        };
        remove_directory(&storage.temporary_root).await?;
        create_private_directory(&storage.temporary_root)?;
        create_private_directory(&storage.documents_root)?;
        Ok(storage)
    }

    /// Returns the parent of every document directory.
    pub fn get_documents_root(&self) -> &Path {
        &self.documents_root
    }

    /// `document_id` must come from the database or from a signed URL.
    pub fn get_document_directory(&self, document_id: &str) -> PathBuf {
        self.documents_root.join(document_id)
    }

    /// Creates a directory on the documents' file system, so that its files can be moved atomically.
    pub fn create_temporary_directory(&self) -> io::Result<TempDir> {
        TempDir::new_in(&self.temporary_root)
    }

    /// Creates an unnamed file, which the operating system removes when it is closed.
    pub fn create_temporary_file(&self) -> io::Result<File> {
        tempfile::tempfile_in(&self.temporary_root)
    }
}

/// Creates `data_directory` and locks it against other servers until the returned file is closed.
pub fn lock_data_directory(data_directory: &Path) -> anyhow::Result<File> {
    let name = data_directory.display();
    let file = create_private_directory(data_directory)
        .and_then(|()| File::create(data_directory.join(LOCK_FILE_NAME)))
        .with_context(|| format!("cannot write to the data directory {name}"))?;
    match file.try_lock() {
        Ok(()) => Ok(file),
        Err(TryLockError::WouldBlock) => bail!("another server is using the data directory {name}"),
        Err(TryLockError::Error(error)) => Err(error).context(format!("cannot lock {name}")),
    }
}

/// Creates or replaces `path` atomically, with its parent directories, and waits for the disk.
/// The file is accessible to the current user only.
pub async fn write_file_durably(
    path: impl AsRef<Path>,
    bytes: impl Into<Vec<u8>>,
) -> io::Result<()> {
    let (path, bytes) = (path::absolute(path)?, bytes.into());
    spawn_blocking(move || {
        let directory = create_parent_directory(&path)?;
        let mut file = NamedTempFile::new_in(directory)?;
        file.write_all(&bytes)?;
        file.as_file().sync_all()?;
        file.persist(&path)?;
        sync_path(directory)
    })
    .await?
}

/// Renames a file or a directory, creating the parents of `to`, and waits for the disk.
pub async fn move_durably(from: impl AsRef<Path>, to: impl AsRef<Path>) -> io::Result<()> {
    let (from, to) = (path::absolute(from)?, path::absolute(to)?);
    spawn_blocking(move || {
        sync_recursively(&from)?;
        let directory = create_parent_directory(&to)?;
        std::fs::rename(&from, &to)?;
        sync_path(directory)
    })
    .await?
}

/// Removes `directory` with its contents. A missing directory is not an error.
pub async fn remove_directory(directory: impl AsRef<Path>) -> io::Result<()> {
    match tokio::fs::remove_dir_all(directory).await {
        Err(error) if error.kind() == io::ErrorKind::NotFound => Ok(()),
        result => result,
    }
}

/// Creates `directory` and its missing parents durably, accessible to the current user only.
pub fn create_private_directory(directory: &Path) -> io::Result<()> {
    if directory.is_dir() {
        return Ok(());
    }
    let directory = path::absolute(directory)?;
    let parent = create_parent_directory(&directory)?;
    // `recursive` tolerates a concurrent creation of the same directory.
    DirBuilder::new()
        .recursive(true)
        .mode(OWNER_ONLY_MODE)
        .create(&directory)?;
    sync_path(parent)
}

/// Creates the parent of `absolute_path` with [`create_private_directory`] and returns it.
pub fn create_parent_directory(absolute_path: &Path) -> io::Result<&Path> {
    let parent = absolute_path.parent().ok_or(io::ErrorKind::InvalidInput)?;
    create_private_directory(parent)?;
    Ok(parent)
}

fn sync_recursively(path: &Path) -> io::Result<()> {
    if path.is_dir() {
        for entry in path.read_dir()? {
            sync_recursively(&entry?.path())?;
        }
    }
    sync_path(path)
}

fn sync_path(path: &Path) -> io::Result<()> {
    File::open(path)?.sync_all()
}
