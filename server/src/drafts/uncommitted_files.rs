use std::path::{Path, PathBuf};
use std::{fs, io};

use crate::database::WriteTransaction;
use crate::storage::move_durably;

/// Files and directories that are deleted on drop, unless the rows that name them commit.
#[derive(Default)]
pub struct UncommittedFiles {
    paths: Vec<PathBuf>,
}

impl UncommittedFiles {
    pub async fn move_path(&mut self, from: &Path, to: PathBuf) -> io::Result<()> {
        self.paths.push(to.clone());
        move_durably(from, to).await
    }

    pub async fn commit_with(mut self, transaction: WriteTransaction) -> sqlx::Result<()> {
        transaction.commit().await?;
        self.paths.clear();
        Ok(())
    }
}

impl Drop for UncommittedFiles {
    fn drop(&mut self) {
        for path in &self.paths {
            let result = if path.is_dir() {
                fs::remove_dir_all(path)
            } else {
                fs::remove_file(path)
            };
            if let Err(error) = result {
                tracing::warn!(path = %path.display(), %error, "cannot remove an uncommitted file");
            }
        }
    }
}
