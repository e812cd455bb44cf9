use std::collections::BTreeMap;

use chrono::SecondsFormat;
use sqlx::types::Json;
use sqlx::{SqliteConnection, SqliteExecutor};

use super::chain::compute_hash;
use super::{AuditEvent, AuditEventType, NewEvent, metadata_key};
use crate::token::generate_id;

/// Chains `new_event` to the document's last event. `connection` must be in a write transaction.
pub async fn append_event(
    connection: &mut SqliteConnection,
    document_id: &str,
    new_event: NewEvent,
) -> sqlx::Result<()> {
    let prev_hash = sqlx::query_scalar!(
        "SELECT last_audit_hash FROM documents WHERE id = ?",
        document_id
    )
    .fetch_one(&mut *connection)
    .await?;
    let mut event = AuditEvent {
        id: generate_id(),
        event_type: new_event.event_type,
        at: new_event.at.to_rfc3339_opts(SecondsFormat::Millis, true),
        ip: new_event.ip,
        user_agent: new_event.user_agent,
        party_id: new_event.party_id,
        party_name: new_event.metadata.get(metadata_key::PARTY_NAME).cloned(),
        metadata: new_event.metadata,
        prev_hash,
        hash: String::new(),
    };
    event.hash = compute_hash(document_id, &event);

    let metadata = Json(&event.metadata);
    sqlx::query!(
        "INSERT INTO audit_events
             (id, document_id, party_id, type, at, ip, user_agent, metadata, prev_hash, hash)
         VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)",
        event.id,
        document_id,
        event.party_id,
        event.event_type,
        event.at,
        event.ip,
        event.user_agent,
        metadata,
        event.prev_hash,
        event.hash,
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!(
        "UPDATE documents SET last_audit_hash = ?, last_event_at = ? WHERE id = ?",
        event.hash,
        new_event.at,
        document_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Returns the document's events, oldest first.
pub async fn list_events(
    executor: impl SqliteExecutor<'_>,
    document_id: &str,
) -> sqlx::Result<Vec<AuditEvent>> {
    sqlx::query!(
        r#"SELECT id, party_id, type AS "event_type: AuditEventType", at, ip, user_agent, metadata,
                  prev_hash, hash
           FROM audit_events WHERE document_id = ? ORDER BY sequence"#,
        document_id,
    )
    .map(|row| {
        // Unparsable metadata must show as a broken chain, not make the document unreadable.
        let metadata: BTreeMap<String, String> = serde_json::from_str(&row.metadata)
            .unwrap_or_else(|_| BTreeMap::from([("unparsable".to_owned(), row.metadata)]));
        AuditEvent {
            id: row.id,
            event_type: row.event_type,
            at: row.at,
            ip: row.ip,
            user_agent: row.user_agent,
            party_id: row.party_id,
            party_name: metadata.get(metadata_key::PARTY_NAME).cloned(),
            metadata,
            prev_hash: row.prev_hash,
            hash: row.hash,
        }
    })
    .fetch_all(executor)
    .await
}
