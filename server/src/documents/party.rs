use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::types::Json;
use sqlx::{SqliteConnection, SqliteExecutor};
use utoipa::ToSchema;

use super::link::Channel;
use super::record::DocumentRecord;
use super::role::{Role, format_role};
use super::time_zone::{format_local_time, parse_time_zone};
use crate::error::{ApiError, ApiResult};
use crate::token::generate_id;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum PartyStatus {
    Pending,
    Viewed,
    Signed,
    Declined,
}

/// The state of the latest email to a recipient. `sent` means that the SMTP server accepted it.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum MailState {
    Queued,
    Sent,
    Failed,
}

/// A row of `parties` that has not been replaced.
#[derive(Clone, Debug)]
pub struct PartyRecord {
    pub id: String,
    pub document_id: String,
    pub position: u32,
    pub name: String,
    pub email: String,
    pub role: Role,
    pub role_index: u32,
    pub role_label: Option<String>,
    pub signing_order: u32,
    pub status: PartyStatus,
    pub mail_state: Option<MailState>,
    pub link_generation: u32,
    pub link_expires_at: Option<DateTime<Utc>>,
    pub is_link_expiry_reported: bool,
    pub viewed_at: Option<DateTime<Utc>>,
    pub signed_at: Option<DateTime<Utc>>,
    pub signing_channel: Option<Channel>,
    pub time_zone: Option<String>,
    pub declined_at: Option<DateTime<Utc>>,
    pub decline_reason: Option<String>,
}

impl PartyRecord {
    pub fn is_invited(&self) -> bool {
        self.link_expires_at.is_some()
    }

    pub fn has_signed(&self) -> bool {
        self.status == PartyStatus::Signed
    }

    /// Tells whether it is this party's turn and they have neither signed nor declined.
    pub fn can_sign(&self, document: &DocumentRecord, now: DateTime<Utc>) -> bool {
        let is_undecided = matches!(self.status, PartyStatus::Pending | PartyStatus::Viewed);
        document.is_open(now) && self.is_invited() && is_undecided
    }

    /// Refuses with the reason why [`Self::can_sign`] is false.
    pub fn require_can_sign(&self, document: &DocumentRecord, now: DateTime<Utc>) -> ApiResult<()> {
        document.require_open(now)?;
        if self.can_sign(document, now) {
            Ok(())
        } else {
            Err(self.to_conflict())
        }
    }

    /// Builds the refusal of an action that this party's progress does not allow.
    pub fn to_conflict(&self) -> ApiError {
        let name = &self.name;
        let message = match self.status {
            PartyStatus::Signed => format!("{name} has already signed."),
            PartyStatus::Declined => format!("{name} declined, and needs a new link to sign."),
            PartyStatus::Pending | PartyStatus::Viewed => format!("It isn't {name}'s turn yet."),
        };
        ApiError::conflict("wrong_party_status", message)
    }

    pub fn is_link_expired(&self, now: DateTime<Utc>) -> bool {
        !self.has_signed()
            && self
                .link_expires_at
                .is_some_and(|expires_at| expires_at <= now)
    }

    /// Formats the time of signing in the signer's own time zone.
    pub fn format_signed_at(&self) -> Option<String> {
        Some(format_local_time(
            self.signed_at?,
            parse_time_zone(self.time_zone.as_deref())?,
        ))
    }

    pub fn format_role(&self) -> String {
        format_role(self.role, self.role_index, self.role_label.as_deref())
    }
}

/// What the agent enters about a party.
pub struct NewParty {
    pub position: u32,
    pub name: String,
    pub email: String,
    pub role: Role,
    pub role_index: u32,
    pub role_label: Option<String>,
    pub signing_order: u32,
}

impl From<PartyRecord> for NewParty {
    fn from(party: PartyRecord) -> Self {
        Self {
            position: party.position,
            name: party.name,
            email: party.email,
            role: party.role,
            role_index: party.role_index,
            role_label: party.role_label,
            signing_order: party.signing_order,
        }
    }
}

/// Inserts `party` and returns its id.
pub async fn insert_party(
    connection: &mut SqliteConnection,
    document_id: &str,
    party: &NewParty,
) -> sqlx::Result<String> {
    let party_id = generate_id();
    sqlx::query!(
        "INSERT INTO parties
             (id, document_id, position, name, email, role, role_index, role_label, signing_order)
         VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)",
        party_id,
        document_id,
        party.position,
        party.name,
        party.email,
        party.role,
        party.role_index,
        party.role_label,
        party.signing_order,
    )
    .execute(connection)
    .await?;
    Ok(party_id)
}

/// Returns the parties of all `document_ids`, by signing order.
pub async fn list_parties_of_documents(
    executor: impl SqliteExecutor<'_>,
    document_ids: &[&str],
) -> sqlx::Result<Vec<PartyRecord>> {
    let document_ids = Json(document_ids);
    let mut parties = sqlx::query_as!(
        PartyRecord,
        r#"SELECT parties.id, document_id, position AS "position: _", name, email, role AS "role: _",
                  role_index AS "role_index: _", role_label, signing_order AS "signing_order: _",
                  status AS "status: _", mail_state AS "mail_state: _",
                  link_generation AS "link_generation: _", link_expires_at AS "link_expires_at: _",
                  is_link_expiry_reported AS "is_link_expiry_reported: _",
                  viewed_at AS "viewed_at: _", signed_at AS "signed_at: _",
                  signing_channel AS "signing_channel: _", time_zone,
                  declined_at AS "declined_at: _", decline_reason
           FROM json_each(?) AS requested CROSS JOIN parties ON document_id = requested.value
           WHERE replaced_at IS NULL"#,
        document_ids,
    )
    .fetch_all(executor)
    .await?;
    // Every poll runs this query, and ORDER BY would make SQLite allocate a sorter for it.
    parties.sort_by_key(|party| (party.signing_order, party.position));
    Ok(parties)
}

pub async fn list_parties(
    executor: impl SqliteExecutor<'_>,
    document_id: &str,
) -> sqlx::Result<Vec<PartyRecord>> {
    list_parties_of_documents(executor, &[document_id]).await
}

pub async fn find_party(
    executor: impl SqliteExecutor<'_>,
    document_id: &str,
    party_id: &str,
) -> sqlx::Result<Option<PartyRecord>> {
    let parties = list_parties(executor, document_id).await?;
    Ok(parties.into_iter().find(|party| party.id == party_id))
}

/// Like [`find_party`], with 404 for an unknown or replaced `party_id`.
pub async fn get_party(
    executor: impl SqliteExecutor<'_>,
    document_id: &str,
    party_id: &str,
) -> ApiResult<PartyRecord> {
    find_party(executor, document_id, party_id)
        .await?
        .ok_or_else(ApiError::not_found)
}

pub fn list_unsigned_names(parties: &[PartyRecord]) -> Vec<String> {
    parties
        .iter()
        .filter(|party| !party.has_signed())
        .map(|party| party.name.clone())
        .collect()
}

/// Does nothing if a resend has started a newer generation since `party` was read.
pub async fn set_mail_state(
    connection: &mut SqliteConnection,
    party: &PartyRecord,
    mail_state: MailState,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE parties SET mail_state = ? WHERE id = ? AND link_generation = ?",
        mail_state,
        party.id,
        party.link_generation,
    )
    .execute(connection)
    .await?;
    Ok(())
}
