//! SQLite access: one writer connection and a pool of read-only connections.

use std::ops::{Deref, DerefMut};
use std::path::Path;

use anyhow::Context;
use sqlx::sqlite::{SqliteConnectOptions, SqliteJournalMode, SqlitePoolOptions, SqliteSynchronous};
use sqlx::{Sqlite, SqliteConnection, SqlitePool, Transaction};
use tokio::sync::watch;

use crate::storage::write_file_durably;

pub const DATABASE_FILE_NAME: &str = "curbsign.db";
const MAX_READER_COUNT: u32 = 4;

pub struct Database {
    writer: SqlitePool,
    reader: SqlitePool,
    commits: watch::Sender<()>,
}

/// Adds the pragmas that the schema relies on to the options of a writing connection.
pub fn configure_writer(options: SqliteConnectOptions) -> SqliteConnectOptions {
    options
        .foreign_keys(true)
        // Without it, `INSERT OR REPLACE` skips the delete triggers that protect audit rows.
        .pragma("recursive_triggers", "ON")
        // Overwrites deleted rows, so that a purged account cannot be read from free pages.
        .pragma("secure_delete", "ON")
}

impl Database {
    /// Opens or creates the database in `data_directory` and applies pending migrations.
    pub async fn open(data_directory: &Path) -> anyhow::Result<Self> {
        let path = data_directory.join(DATABASE_FILE_NAME);
        if !path.exists() {
            // SQLite would make the file readable by other users. Its log copies this file's mode.
            write_file_durably(&path, []).await?;
        }
        let options = SqliteConnectOptions::new().filename(&path);
        let writer_options = configure_writer(options.clone())
            .create_if_missing(true)
            .journal_mode(SqliteJournalMode::Wal)
            .synchronous(SqliteSynchronous::Full);
        let writer = SqlitePoolOptions::new()
            .max_connections(1)
            .idle_timeout(None)
            .max_lifetime(None)
            .test_before_acquire(false)
            .connect_with(writer_options)
            .await
            .with_context(|| format!("cannot open {}", path.display()))?;
        let reader = SqlitePoolOptions::new()
            .max_connections(MAX_READER_COUNT)
            .test_before_acquire(false)
            .connect_lazy_with(options.read_only(true));
        Self::from_pools(writer, reader).await
    }

    /// Applies pending migrations through `writer`, which must have exactly one connection.
    pub async fn from_pools(writer: SqlitePool, reader: SqlitePool) -> anyhow::Result<Self> {
        sqlx::migrate!()
            .run(&writer)
            .await
            .context("cannot migrate the database")?;
        Ok(Self {
            writer,
            reader,
            commits: watch::Sender::new(()),
        })
    }

    /// The read-only pool. While holding a [`WriteTransaction`], read through that instead: an
    /// in-memory database has a single connection.
    pub fn reader(&self) -> &SqlitePool {
        &self.reader
    }

    /// Waits for the writer connection and takes SQLite's write lock.
    pub async fn begin_write(&self) -> sqlx::Result<WriteTransaction> {
        Ok(WriteTransaction {
            transaction: self.writer.begin_with("BEGIN IMMEDIATE").await?,
            commits: self.commits.clone(),
        })
    }

    /// Returns a receiver that is marked as changed by every later commit.
    pub fn subscribe_to_commits(&self) -> watch::Receiver<()> {
        self.commits.subscribe()
    }

    /// Empties the write-ahead log, which holds earlier versions of deleted rows.
    pub async fn truncate_log(&self) -> sqlx::Result<()> {
        sqlx::query("PRAGMA wal_checkpoint(TRUNCATE)")
            .execute(&self.writer)
            .await?;
        Ok(())
    }

    pub async fn close(&self) {
        // The writer closes last, because only it can checkpoint and remove the log.
        self.reader.close().await;
        self.writer.close().await;
    }
}

/// A transaction that holds the write lock. Dropping it rolls back.
pub struct WriteTransaction {
    transaction: Transaction<'static, Sqlite>,
    commits: watch::Sender<()>,
}

impl WriteTransaction {
    /// Commits, then wakes the job worker and the other subscribers.
    pub async fn commit(self) -> sqlx::Result<()> {
        self.transaction.commit().await?;
        self.commits.send_replace(());
        Ok(())
    }
}

impl Deref for WriteTransaction {
    type Target = SqliteConnection;

    fn deref(&self) -> &SqliteConnection {
        &self.transaction
    }
}

impl DerefMut for WriteTransaction {
    fn deref_mut(&mut self) -> &mut SqliteConnection {
        &mut self.transaction
    }
}
