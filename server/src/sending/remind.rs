use chrono::{DateTime, Utc};
use sqlx::SqliteConnection;

use crate::audit::{AuditEventType, NewEvent, append_event};
use crate::context::AppContext;
use crate::documents::party::{MailState, PartyRecord, get_party, set_mail_state};
use crate::documents::record::{DocumentRecord, get_document};
use crate::documents::schedule::schedule_task;
use crate::error::{ApiError, ApiResult};
use crate::jobs::DocumentTask;
use crate::rate_limit::Limit;
use crate::request_metadata::RequestMetadata;

pub async fn remind_party(
    context: &AppContext,
    document_id: &str,
    party_id: &str,
    metadata: &RequestMetadata,
) -> ApiResult<()> {
    let mut transaction = context.database.begin_write().await?;
    let now = context.now();
    let document = get_document(&mut *transaction, document_id).await?;
    let party = get_party(&mut *transaction, document_id, party_id).await?;
    party.require_can_sign(&document, now)?;
    if party.is_link_expired(now) {
        let message = format!("{}'s link has expired. Resend it instead.", party.name);
        return Err(ApiError::conflict("link_expired", message));
    }
    consume_follow_up_quota(context, &mut transaction, &party).await?;
    let event = NewEvent::new(AuditEventType::ReminderSent, now).with_request(metadata);
    schedule_reminder(&mut transaction, &document, &party, event, now).await?;
    Ok(transaction.commit().await?)
}

/// Appends `event` for `party` and queues an email with another link of the current generation.
pub async fn schedule_reminder(
    connection: &mut SqliteConnection,
    document: &DocumentRecord,
    party: &PartyRecord,
    event: NewEvent,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    append_event(
        connection,
        &document.id,
        event.with_party(&party.id, &party.name),
    )
    .await?;
    set_mail_state(connection, party, MailState::Queued).await?;
    let task = DocumentTask::SendLink {
        party_id: party.id.clone(),
        generation: party.link_generation,
        is_reminder: true,
    };
    schedule_task(connection, document, task, now).await
}

/// Counts a resend or a reminder. The key is the role, so that a new address does not reset it.
pub async fn consume_follow_up_quota(
    context: &AppContext,
    connection: &mut SqliteConnection,
    party: &PartyRecord,
) -> ApiResult<()> {
    let key = format!(
        "{}:{:?}:{}",
        party.document_id, party.role, party.role_index
    );
    context
        .rate_limiter
        .consume(connection, Limit::ResendsPerParty, &key, context.now())
        .await
}
