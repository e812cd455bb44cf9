use super::access::SignerAccess;
use crate::audit::{AuditEventType, append_event, list_events, metadata_key};
use crate::context::AppContext;
use crate::error::ApiResult;
use crate::request_metadata::RequestMetadata;

/// Logs a party's first download of the unsealed PDF and of the sealed one. Later downloads are not
/// logged, so that a link cannot fill the audit trail.
pub async fn record_download(
    context: &AppContext,
    access: &SignerAccess,
    metadata: &RequestMetadata,
) -> ApiResult<()> {
    let mut transaction = context.database.begin_write().await?;
    let seal_hash = access.document.seal_hash.as_deref();
    let is_logged = list_events(&mut *transaction, &access.document.id)
        .await?
        .iter()
        .any(|event| {
            event.event_type == AuditEventType::Downloaded
                && event.party_id.as_ref() == Some(&access.party.id)
                && event.get_metadata(metadata_key::SEAL_HASH) == seal_hash
        });
    if is_logged {
        return Ok(());
    }
    let event = access
        .create_event(AuditEventType::Downloaded, metadata, context.now())
        .with_metadata(metadata_key::SEAL_HASH, seal_hash);
    append_event(&mut transaction, &access.document.id, event).await?;
    Ok(transaction.commit().await?)
}
