use chrono::{DateTime, Utc};
use chrono_tz::Tz;
use sqlx::SqliteExecutor;
use sqlx::types::Json;

use super::status::DocumentStatus;
use super::time_zone::{format_local_time, parse_time_zone};
use super::verification::VerificationStatus;
use crate::emails::Sender;
use crate::error::{ApiError, ApiResult};

/// A row of `documents` with the contact details of its agent.
#[derive(Clone, Debug)]
pub struct DocumentRecord {
    pub id: String,
    pub sequence: i64,
    pub title: String,
    pub status: DocumentStatus,
    pub source_key: String,
    pub sealed_key: Option<String>,
    pub seal_hash: Option<String>,
    pub verification_status: Option<VerificationStatus>,
    pub verified_at: Option<DateTime<Utc>>,
    pub page_count: u32,
    pub detected_page_count: u32,
    pub created_at: DateTime<Utc>,
    pub sent_at: Option<DateTime<Utc>>,
    pub completed_at: Option<DateTime<Utc>>,
    pub expires_at: Option<DateTime<Utc>>,
    pub sign_by: Option<DateTime<Utc>>,
    pub time_zone: Option<String>,
    pub void_reason: Option<String>,
    pub last_event_at: DateTime<Utc>,
    pub last_audit_hash: String,
    pub agent_id: String,
    pub agent_email: String,
    pub agent_name: Option<String>,
    pub agent_brokerage: Option<String>,
    pub agent_phone: Option<String>,
}

impl DocumentRecord {
    /// Returns `Expired` from `expires_at` on, even before the expiry job has stored that status.
    pub fn get_status_at(&self, now: DateTime<Utc>) -> DocumentStatus {
        let is_past_expiry = self.expires_at.is_some_and(|expires_at| expires_at <= now);
        match self.status {
            DocumentStatus::Sent if is_past_expiry => DocumentStatus::Expired,
            status => status,
        }
    }

    pub fn is_open(&self, now: DateTime<Utc>) -> bool {
        self.get_status_at(now) == DocumentStatus::Sent
    }

    pub fn require_open(&self, now: DateTime<Utc>) -> ApiResult<()> {
        match self.get_status_at(now) {
            DocumentStatus::Sent => Ok(()),
            status => Err(status.to_conflict()),
        }
    }

    pub fn require_draft(&self) -> ApiResult<()> {
        if self.status.is_draft() {
            Ok(())
        } else {
            Err(self.status.to_conflict())
        }
    }

    pub fn require_sealed_key(&self) -> ApiResult<&str> {
        match (&self.sealed_key, self.status) {
            (Some(sealed_key), _) => Ok(sealed_key),
            (None, DocumentStatus::Completed) => Err(ApiError::conflict(
                "not_sealed_yet",
                "The sealed PDF is still being made. Try again in a moment.",
            )),
            (None, status) => Err(status.to_conflict()),
        }
    }

    pub fn get_sender(&self) -> Sender {
        Sender {
            name: self
                .agent_name
                .as_ref()
                .unwrap_or(&self.agent_email)
                .clone(),
            email: self.agent_email.clone(),
            brokerage: self.agent_brokerage.clone(),
            phone: self.agent_phone.clone(),
        }
    }

    pub fn get_time_zone(&self) -> Tz {
        parse_time_zone(self.time_zone.as_deref()).unwrap_or(Tz::UTC)
    }

    pub fn format_sign_by(&self) -> Option<String> {
        self.sign_by
            .map(|sign_by| format_local_time(sign_by, self.get_time_zone()))
    }
}

/// Returns the documents with `document_ids`, in that order.
pub async fn list_documents_by_id(
    executor: impl SqliteExecutor<'_>,
    document_ids: &[&str],
) -> sqlx::Result<Vec<DocumentRecord>> {
    let document_ids = Json(document_ids);
    sqlx::query_as!(
        DocumentRecord,
        r#"SELECT documents.id, sequence AS "sequence!", title, status AS "status: _",
                  source_key, sealed_key,
                  seal_hash, verification_status AS "verification_status: _",
                  verified_at AS "verified_at: _", page_count AS "page_count: _",
                  detected_page_count AS "detected_page_count: _",
                  documents.created_at AS "created_at: _", sent_at AS "sent_at: _",
                  completed_at AS "completed_at: _", expires_at AS "expires_at: _",
                  sign_by AS "sign_by: _", time_zone, void_reason,
                  last_event_at AS "last_event_at: _", last_audit_hash, agent_id,
                  agents.email AS agent_email, agents.name AS agent_name,
                  agents.brokerage AS agent_brokerage, agents.phone AS agent_phone
           FROM json_each(?) AS requested
           CROSS JOIN documents ON documents.id = requested.value
           CROSS JOIN agents ON agents.id = documents.agent_id
           ORDER BY requested.rowid"#,
        document_ids,
    )
    .fetch_all(executor)
    .await
}

/// Finds a document of any agent. Handlers get theirs from [`super::owned::OwnedDocument`].
pub async fn find_document(
    executor: impl SqliteExecutor<'_>,
    document_id: &str,
) -> sqlx::Result<Option<DocumentRecord>> {
    Ok(list_documents_by_id(executor, &[document_id]).await?.pop())
}

/// Like [`find_document`], with 404 for an unknown `document_id`.
pub async fn get_document(
    executor: impl SqliteExecutor<'_>,
    document_id: &str,
) -> ApiResult<DocumentRecord> {
    find_document(executor, document_id)
        .await?
        .ok_or_else(ApiError::not_found)
}
