//! Page images and text, produced on first use and cached in the document's directory.

use std::collections::BTreeMap;
use std::io;
use std::path::{Path, PathBuf};
use std::sync::{Arc, Weak};

use tokio::sync::{Mutex, OwnedMutexGuard};

use super::file::{get_file_path, store_file};
use crate::context::AppContext;
use crate::error::ApiResult;

static LOCKS: Mutex<BTreeMap<PathBuf, Weak<Mutex<()>>>> = Mutex::const_new(BTreeMap::new());

/// Returns the file `storage_key`, awaiting `producer` and storing its bytes if there is none.
pub async fn load_cached(
    context: &AppContext,
    document_id: &str,
    storage_key: &str,
    producer: impl Future<Output = ApiResult<Vec<u8>>>,
) -> ApiResult<Vec<u8>> {
    let path = get_file_path(context, document_id, storage_key);
    let _guard = lock_path(&path).await;
    match tokio::fs::read(&path).await {
        Err(error) if error.kind() == io::ErrorKind::NotFound => {}
        result => return Ok(result?),
    }

    let bytes = producer.await?;
    if let Err(error) = store_file(context, document_id, storage_key, bytes.clone()).await {
        tracing::warn!(document_id, storage_key, %error, "cannot cache the file");
    }
    Ok(bytes)
}

/// Makes concurrent requests for one file wait for a single producer.
async fn lock_path(path: &Path) -> OwnedMutexGuard<()> {
    let mut locks = LOCKS.lock().await;
    locks.retain(|_, lock| lock.strong_count() > 0);
    let lock = locks.get(path).and_then(Weak::upgrade).unwrap_or_default();
    locks.insert(path.to_owned(), Arc::downgrade(&lock));
    drop(locks);
    lock.lock_owned().await
}
