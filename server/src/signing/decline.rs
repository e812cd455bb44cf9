use serde::Deserialize;
use utoipa::ToSchema;

use super::access::SignerAccess;
use super::view::record_first_view;
use crate::audit::{AuditEventType, append_event, metadata_key};
use crate::context::AppContext;
use crate::documents::limits::{MAX_TEXT_CHARACTERS, parse_line};
use crate::documents::party::PartyStatus;
use crate::documents::schedule::{schedule_push, schedule_task};
use crate::error::{ApiError, ApiResult};
use crate::jobs::{DocumentTask, Notice};
use crate::request_metadata::RequestMetadata;

#[derive(Deserialize, ToSchema)]
pub struct DeclineRequest {
    reason: String,
}

/// Records that a party will not sign, and tells the agent. The other parties can still sign.
pub async fn decline_to_sign(
    context: &AppContext,
    access: &SignerAccess,
    request: DeclineRequest,
    metadata: &RequestMetadata,
) -> ApiResult<()> {
    let reason =
        parse_line("The reason", Some(&request.reason), MAX_TEXT_CHARACTERS)?.ok_or_else(|| {
            ApiError::invalid("missing_reason", "Tell your agent why you can't sign.")
        })?;

    let mut transaction = context.database.begin_write().await?;
    let now = context.now();
    let access = access.reload(&mut transaction, now).await?;
    let SignerAccess {
        document, party, ..
    } = &access;
    if party.status == PartyStatus::Declined {
        return Ok(());
    }
    party.require_can_sign(document, now)?;
    record_first_view(&mut transaction, &access, metadata, now).await?;
    sqlx::query!(
        "UPDATE parties SET status = 'declined', declined_at = ?, decline_reason = ? WHERE id = ?",
        now,
        reason,
        party.id,
    )
    .execute(&mut *transaction)
    .await?;
    let event = access
        .create_event(AuditEventType::Declined, metadata, now)
        .with_metadata(metadata_key::REASON, reason.as_str());
    append_event(&mut transaction, &document.id, event).await?;

    let notice = Notice::Declined {
        party_id: party.id.clone(),
    };
    schedule_task(
        &mut transaction,
        document,
        DocumentTask::SendNotice(notice),
        now,
    )
    .await?;
    schedule_push(
        &mut transaction,
        document,
        format!("{} declined to sign", party.name),
        now,
    )
    .await?;
    Ok(transaction.commit().await?)
}
