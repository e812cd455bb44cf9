use chrono::{DateTime, Utc};
use sqlx::SqliteConnection;

use super::party::list_parties;
use super::record::{DocumentRecord, get_document};
use super::schedule::schedule_task;
use super::status::{Transition, apply_transition};
use crate::audit::{AuditEventType, NewEvent, append_event, metadata_key};
use crate::error::ApiResult;
use crate::jobs::{DocumentTask, Notice};
use crate::request_metadata::RequestMetadata;

/// Voids a sent document and tells the parties who were already invited.
pub async fn void_document(
    connection: &mut SqliteConnection,
    document: &DocumentRecord,
    reason: Option<&str>,
    request: &RequestMetadata,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    apply_transition(connection, &document.id, Transition::Void).await?;
    sqlx::query!(
        "UPDATE documents SET void_reason = ? WHERE id = ?",
        reason,
        document.id
    )
    .execute(&mut *connection)
    .await?;
    let event = NewEvent::new(AuditEventType::Voided, now)
        .with_request(request)
        .with_metadata(metadata_key::REASON, reason);
    append_event(connection, &document.id, event).await?;

    for party in list_parties(&mut *connection, &document.id).await? {
        if party.is_invited() && party.email != document.agent_email {
            let task = DocumentTask::SendNotice(Notice::Voided { party_id: party.id });
            schedule_task(connection, document, task, now).await?;
        }
    }
    Ok(())
}

/// Voids every sent document of `agent_id`.
pub async fn void_sent_documents(
    connection: &mut SqliteConnection,
    agent_id: &str,
    request: &RequestMetadata,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let document_ids = sqlx::query_scalar!(
        "SELECT id FROM documents WHERE agent_id = ? AND status = 'sent'",
        agent_id
    )
    .fetch_all(&mut *connection)
    .await?;
    for document_id in document_ids {
        let document = get_document(&mut *connection, &document_id).await?;
        void_document(connection, &document, None, request, now).await?;
    }
    Ok(())
}
