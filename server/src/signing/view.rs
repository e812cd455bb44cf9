use chrono::{DateTime, Utc};
use sqlx::SqliteConnection;

use super::access::{InvalidLink, SignerAccess, read_link};
use crate::audit::{AuditEventType, append_event};
use crate::context::AppContext;
use crate::documents::expiry::apply_expiry;
use crate::error::ApiResult;
use crate::request_metadata::RequestMetadata;
use crate::web::Notice;

/// Resolves a link that is being opened. If it has expired, records that as the expiry job would.
pub async fn open_link(
    context: &AppContext,
    token: &str,
) -> ApiResult<Result<SignerAccess, InvalidLink>> {
    let link = read_link(context, token).await?;
    if let Err(InvalidLink {
        notice: Notice::Expired,
        document: Some(document),
    }) = &link
    {
        apply_expiry(context, &document.id).await?;
    }
    Ok(link)
}

/// Logs the party's `viewed` event, unless they have one.
pub async fn report_view(
    context: &AppContext,
    access: &SignerAccess,
    metadata: &RequestMetadata,
) -> ApiResult<()> {
    if access.party.viewed_at.is_some() {
        return Ok(());
    }
    let mut transaction = context.database.begin_write().await?;
    let now = context.now();
    let access = access.reload(&mut transaction, now).await?;
    record_first_view(&mut transaction, &access, metadata, now).await?;
    Ok(transaction.commit().await?)
}

/// Signing and declining call this too, since the page's own report may have been lost.
pub async fn record_first_view(
    connection: &mut SqliteConnection,
    access: &SignerAccess,
    metadata: &RequestMetadata,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    if access.party.viewed_at.is_some() {
        return Ok(());
    }
    sqlx::query!(
        "UPDATE parties SET status = 'viewed', viewed_at = ? WHERE id = ?",
        now,
        access.party.id
    )
    .execute(&mut *connection)
    .await?;
    let event = access.create_event(AuditEventType::Viewed, metadata, now);
    append_event(connection, &access.document.id, event).await
}
