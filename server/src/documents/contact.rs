//! The people an agent has sent to, offered as suggestions on the Parties screen.

use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::{SqliteConnection, SqliteExecutor};
use utoipa::ToSchema;

use super::party::PartyRecord;
use crate::text::normalize_line;

const MAX_SUGGESTION_COUNT: u32 = 8;

#[derive(Serialize, ToSchema)]
pub struct Contact {
    pub name: String,
    pub email: String,
}

pub async fn save_contact(
    connection: &mut SqliteConnection,
    agent_id: &str,
    party: &PartyRecord,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    let search_text = format!(" {} {}", party.name, party.email).to_lowercase();
    sqlx::query!(
        "INSERT OR REPLACE INTO contacts (agent_id, email, name, search_text, last_used_at)
         VALUES (?, ?, ?, ?, ?)",
        agent_id,
        party.email,
        party.name,
        search_text,
        now,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_contact(
    connection: &mut SqliteConnection,
    agent_id: &str,
    email: &str,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM contacts WHERE agent_id = ? AND email = ?",
        agent_id,
        email
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Returns the most recently used contacts with a word that starts with `search`.
pub async fn search_contacts(
    executor: impl SqliteExecutor<'_>,
    agent_id: &str,
    search: &str,
) -> sqlx::Result<Vec<Contact>> {
    let word_prefix = format!(" {}", normalize_line(search)).to_lowercase();
    sqlx::query_as!(
        Contact,
        "SELECT name, email FROM contacts
         WHERE agent_id = ? AND instr(search_text, ?) > 0
         ORDER BY last_used_at DESC LIMIT ?",
        agent_id,
        word_prefix,
        MAX_SUGGESTION_COUNT,
    )
    .fetch_all(executor)
    .await
}
