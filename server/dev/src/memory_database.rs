use curbsign::database::{Database, configure_writer};
use sqlx::sqlite::{SqliteConnectOptions, SqlitePoolOptions};
use sqlx::{ConnectOptions, SqliteConnection};

/// An in-memory SQLite database that exists until this value is dropped.
pub struct MemoryDatabase {
    options: SqliteConnectOptions,
    /// SQLite discards the database with its last connection, and a pool can close its own.
    _connection: SqliteConnection,
}

impl MemoryDatabase {
    pub async fn create() -> sqlx::Result<Self> {
        let options = configure_writer("sqlite::memory:".parse()?);
        Ok(Self {
            _connection: options.connect().await?,
            options,
        })
    }

    pub async fn connect(&self) -> anyhow::Result<Database> {
        // Without a write-ahead log, readers would conflict with the writer on a second connection.
        let pool = SqlitePoolOptions::new()
            .max_connections(1)
            .connect_with(self.options.clone())
            .await?;
        Database::from_pools(pool.clone(), pool).await
    }
}
