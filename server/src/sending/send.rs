use chrono::{DateTime, Utc};
use itertools::Itertools;
use serde::Deserialize;
use sqlx::SqliteConnection;
use utoipa::ToSchema;

use super::deadline::{check_deadline, schedule_deadline_tasks};
use super::rules::list_send_problems;
use crate::audit::{AuditEventType, NewEvent, append_event, metadata_key};
use crate::context::AppContext;
use crate::documents::contact::save_contact;
use crate::documents::field::{Field, FieldType, list_fields};
use crate::documents::file::list_files;
use crate::documents::invitation::invite_next_parties;
use crate::documents::party::{PartyRecord, list_parties};
use crate::documents::record::{DocumentRecord, get_document};
use crate::documents::schedule::schedule_task;
use crate::documents::status::{DocumentStatus, Transition, apply_transition};
use crate::documents::time_zone::parse_time_zone;
use crate::error::{ApiError, ApiResult};
use crate::jobs::DocumentTask;
use crate::rate_limit::Limit;
use crate::request_metadata::RequestMetadata;

#[derive(Default, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SendRequest {
    /// The deadline that signers are shown. It does not shorten a link's life.
    sign_by: Option<DateTime<Utc>>,
    /// The agent's IANA time zone, for the times in emails. Defaults to UTC.
    time_zone: Option<String>,
}

pub async fn send_document(
    context: &AppContext,
    document_id: &str,
    request: SendRequest,
    metadata: &RequestMetadata,
) -> ApiResult<()> {
    let mut transaction = context.database.begin_write().await?;
    let now = context.now();
    let document = get_document(&mut *transaction, document_id).await?;
    require_active_agent(&mut transaction, &document.agent_id).await?;
    if document.status == DocumentStatus::Sent {
        return Ok(());
    }
    apply_transition(&mut transaction, document_id, Transition::Send).await?;
    sqlx::query!(
        "DELETE FROM fields WHERE document_id = ? AND NOT enabled",
        document_id
    )
    .execute(&mut *transaction)
    .await?;
    let parties = list_parties(&mut *transaction, document_id).await?;
    let fields = list_fields(&mut *transaction, document_id).await?;
    let problems = list_send_problems(&parties, &fields);
    if let Some(problem) = problems.first() {
        return Err(
            ApiError::invalid("send_blocked", problem.message.clone()).with_problems(problems)
        );
    }
    if let Some(sign_by) = request.sign_by {
        check_deadline(sign_by, now)?;
        schedule_deadline_tasks(&mut transaction, &document, sign_by, now).await?;
    }

    for party in &parties {
        context
            .rate_limiter
            .consume(
                &mut transaction,
                Limit::InvitationsPerAccount,
                &document.agent_id,
                now,
            )
            .await?;
        save_contact(&mut transaction, &document.agent_id, party, now).await?;
        ensure_required_signature(&mut transaction, party, &fields).await?;
    }
    let time_zone = parse_time_zone(request.time_zone.as_deref())
        .unwrap_or_default()
        .name();
    sqlx::query!(
        "UPDATE documents SET sent_at = ?, sign_by = ?, time_zone = ? WHERE id = ?",
        now,
        request.sign_by,
        time_zone,
        document_id,
    )
    .execute(&mut *transaction)
    .await?;
    append_sent_event(&mut transaction, &document, &parties, metadata, now).await?;
    invite_next_parties(&mut transaction, &document, now).await?;
    schedule_task(
        &mut transaction,
        &document,
        DocumentTask::RenderFirstPage,
        now,
    )
    .await?;
    Ok(transaction.commit().await?)
}

/// The account can be deleted between the request's authentication and its transaction.
async fn require_active_agent(connection: &mut SqliteConnection, agent_id: &str) -> ApiResult<()> {
    sqlx::query!(
        "SELECT id FROM agents WHERE id = ? AND deleted_at IS NULL",
        agent_id
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(ApiError::unauthenticated)?;
    Ok(())
}

/// Makes the first signature field of `party` required if all of them are optional.
async fn ensure_required_signature(
    connection: &mut SqliteConnection,
    party: &PartyRecord,
    fields: &[Field],
) -> sqlx::Result<()> {
    let signatures = fields
        .iter()
        .filter(|field| field.field_type == FieldType::Signature && field.belongs_to(&party.id));
    if signatures.clone().any(|field| field.required) {
        return Ok(());
    }
    let first_id = signatures
        .min_by(|a, b| a.page.cmp(&b.page).then(a.y.total_cmp(&b.y)))
        .map(|field| &field.id);
    sqlx::query!(
        "UPDATE fields SET required = TRUE WHERE document_id = ? AND id = ?",
        party.document_id,
        first_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

async fn append_sent_event(
    connection: &mut SqliteConnection,
    document: &DocumentRecord,
    parties: &[PartyRecord],
    metadata: &RequestMetadata,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    let files = list_files(&mut *connection, &document.id).await?;
    let file_hashes = files.iter().map(|file| &file.sha256).join(" ");
    let recipients = parties
        .iter()
        .map(|party| format!("{} ({})", party.name, party.email))
        .join(", ");
    let sender = document.get_sender();
    let event = NewEvent::new(AuditEventType::Sent, now)
        .with_request(metadata)
        .with_metadata(metadata_key::FILE_HASHES, file_hashes.as_str())
        .with_metadata(metadata_key::RECIPIENTS, recipients.as_str())
        .with_metadata(metadata_key::SENDER_NAME, sender.name.as_str())
        .with_metadata(metadata_key::SENDER_EMAIL, sender.email.as_str())
        .with_metadata(metadata_key::SENDER_BROKERAGE, sender.brokerage.as_deref())
        .with_metadata(metadata_key::SENDER_PHONE, sender.phone.as_deref());
    append_event(connection, &document.id, event).await
}
