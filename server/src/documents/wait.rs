use std::time::Duration;

use super::record::{DocumentRecord, get_document};
use super::status::DocumentStatus;
use crate::context::AppContext;
use crate::error::ApiResult;

const SEAL_TIMEOUT: Duration = Duration::from_secs(2);

/// Returns the document once it satisfies `predicate`, which is evaluated after every commit.
pub async fn wait_for_document(
    context: &AppContext,
    document_id: &str,
    predicate: impl Fn(&DocumentRecord) -> bool,
) -> ApiResult<DocumentRecord> {
    let mut commits = context.database.subscribe_to_commits();
    loop {
        let document = get_document(context.database.reader(), document_id).await?;
        if predicate(&document) {
            return Ok(document);
        }
        commits.changed().await.map_err(anyhow::Error::from)?;
    }
}

/// Returns the document, after a short wait for the seal job if it has only just been completed.
pub async fn wait_for_seal(context: &AppContext, document_id: &str) -> ApiResult<DocumentRecord> {
    let sealed_document = wait_for_document(context, document_id, |document| {
        document.status != DocumentStatus::Completed || document.seal_hash.is_some()
    });
    match tokio::time::timeout(SEAL_TIMEOUT, sealed_document).await {
        Ok(result) => result,
        Err(_elapsed) => get_document(context.database.reader(), document_id).await,
    }
}
