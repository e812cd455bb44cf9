use chrono::{DateTime, Utc};
use sqlx::SqliteConnection;

use super::party::list_parties;
use super::record::{DocumentRecord, get_document};
use super::schedule::schedule_task;
use super::status::{DocumentStatus, Transition, apply_transition};
use crate::audit::{AuditEventType, NewEvent, append_event};
use crate::context::AppContext;
use crate::error::ApiResult;
use crate::jobs::{DocumentTask, Notice};

/// Records that the document or a party's link has expired, and tells the agent once.
pub async fn apply_expiry(context: &AppContext, document_id: &str) -> ApiResult<()> {
    let mut transaction = context.database.begin_write().await?;
    let now = context.now();
    let document = get_document(&mut *transaction, document_id).await?;
    if document.is_open(now) {
        report_expired_links(&mut transaction, &document, now).await?;
    } else if document.status == DocumentStatus::Sent {
        expire_document(&mut transaction, &document, now).await?;
    }
    Ok(transaction.commit().await?)
}

async fn expire_document(
    connection: &mut SqliteConnection,
    document: &DocumentRecord,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    apply_transition(connection, &document.id, Transition::Expire).await?;
    append_event(
        connection,
        &document.id,
        NewEvent::new(AuditEventType::Expired, now),
    )
    .await?;
    let task = DocumentTask::SendNotice(Notice::DocumentExpired);
    schedule_task(connection, document, task, now).await
}

async fn report_expired_links(
    connection: &mut SqliteConnection,
    document: &DocumentRecord,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    for party in list_parties(&mut *connection, &document.id).await? {
        if party.can_sign(document, now)
            && party.is_link_expired(now)
            && !party.is_link_expiry_reported
        {
            sqlx::query!(
                "UPDATE parties SET is_link_expiry_reported = TRUE WHERE id = ?",
                party.id
            )
            .execute(&mut *connection)
            .await?;
            let task = DocumentTask::SendNotice(Notice::LinkExpired { party_id: party.id });
            schedule_task(connection, document, task, now).await?;
        }
    }
    Ok(())
}
