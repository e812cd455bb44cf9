use chrono::{DateTime, Utc};
use sqlx::SqliteConnection;

use super::link::LINK_LIFETIME;
use super::party::{PartyRecord, list_parties};
use super::record::DocumentRecord;
use super::schedule::schedule_task;
use crate::error::ApiResult;
use crate::jobs::DocumentTask;

/// Invites the parties of the lowest signing order that has not fully signed, if they are not
/// invited yet.
pub async fn invite_next_parties(
    connection: &mut SqliteConnection,
    document: &DocumentRecord,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let mut parties = list_parties(&mut *connection, &document.id).await?;
    parties.retain(|party| !party.has_signed());
    let current_order = parties.iter().map(|party| party.signing_order).min();
    for party in &parties {
        if Some(party.signing_order) == current_order && !party.is_invited() {
            invite_party(connection, document, party, now).await?;
        }
    }
    Ok(())
}

/// Starts a new link generation for `party`, which invalidates all of its earlier links.
pub async fn invite_party(
    connection: &mut SqliteConnection,
    document: &DocumentRecord,
    party: &PartyRecord,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let generation = party.link_generation + 1;
    let link_expires_at = now + LINK_LIFETIME;
    sqlx::query!(
        "UPDATE parties
         SET link_generation = ?, link_expires_at = ?, is_link_expiry_reported = FALSE,
             mail_state = 'queued'
         WHERE id = ?",
        generation,
        link_expires_at,
        party.id,
    )
    .execute(&mut *connection)
    .await?;
    extend_expiry(connection, document, link_expires_at).await?;

    let task = DocumentTask::SendLink {
        party_id: party.id.clone(),
        generation,
        is_reminder: false,
    };
    schedule_task(connection, document, task, now).await
}

/// Moves the document's expiry out to `expires_at` if it is earlier, and schedules the expiry
/// check for that time.
pub async fn extend_expiry(
    connection: &mut SqliteConnection,
    document: &DocumentRecord,
    expires_at: DateTime<Utc>,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE documents SET expires_at = ?1
         WHERE id = ?2 AND (expires_at IS NULL OR expires_at < ?1)",
        expires_at,
        document.id,
    )
    .execute(&mut *connection)
    .await?;
    schedule_task(connection, document, DocumentTask::ApplyExpiry, expires_at).await
}
