use std::collections::BTreeMap;

use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;

use crate::request_metadata::RequestMetadata;

/// Keys of [`AuditEvent::metadata`].
pub mod metadata_key {
    pub const CHANNEL: &str = "channel";
    pub const CORRECTION_ONLY: &str = "correctionOnly";
    pub const DISCLOSURE_VERSION: &str = "disclosureVersion";
    pub const EMAIL: &str = "email";
    pub const FILE_HASHES: &str = "fileHashes";
    pub const INITIALS_METHOD: &str = "initialsMethod";
    pub const PARTY_NAME: &str = "partyName";
    pub const PREVIOUS_EMAIL: &str = "previousEmail";
    pub const PREVIOUS_NAME: &str = "previousName";
    pub const REASON: &str = "reason";
    pub const RECIPIENTS: &str = "recipients";
    pub const SEAL_HASH: &str = "sealHash";
    pub const SENDER_BROKERAGE: &str = "senderBrokerage";
    pub const SENDER_EMAIL: &str = "senderEmail";
    pub const SENDER_NAME: &str = "senderName";
    pub const SENDER_PHONE: &str = "senderPhone";
    pub const SIGNATURE_METHOD: &str = "signatureMethod";
    pub const TIME_ZONE: &str = "timeZone";
    pub const VALUES_HASH: &str = "valuesHash";
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum AuditEventType {
    Created,
    Sent,
    Viewed,
    Signed,
    Completed,
    Voided,
    LinkResent,
    Downloaded,
    Declined,
    Expired,
    ReminderSent,
}

#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AuditEvent {
    pub id: String,
    #[serde(rename = "type")]
    pub event_type: AuditEventType,
    /// UTC with milliseconds, exactly as it is hashed.
    #[schema(format = DateTime)]
    pub at: String,
    /// Empty for an event that no request caused.
    pub ip: String,
    pub user_agent: String,
    #[schema(required)]
    pub party_id: Option<String>,
    #[schema(required)]
    pub party_name: Option<String>,
    pub metadata: BTreeMap<String, String>,
    pub prev_hash: String,
    pub hash: String,
}

impl AuditEvent {
    pub fn get_metadata(&self, key: &str) -> Option<&str> {
        self.metadata.get(key).map(String::as_str)
    }
}

/// An event before it is chained and stored.
pub struct NewEvent {
    pub(super) event_type: AuditEventType,
    pub(super) at: DateTime<Utc>,
    pub(super) ip: String,
    pub(super) user_agent: String,
    pub(super) party_id: Option<String>,
    pub(super) metadata: BTreeMap<String, String>,
}

impl NewEvent {
    pub fn new(event_type: AuditEventType, at: DateTime<Utc>) -> Self {
        Self {
            event_type,
            at,
            ip: String::new(),
            user_agent: String::new(),
            party_id: None,
            metadata: BTreeMap::new(),
        }
    }

    pub fn with_request(mut self, request: &RequestMetadata) -> Self {
        self.ip.clone_from(&request.ip);
        self.user_agent.clone_from(&request.user_agent);
        self
    }

    /// Records `name` too, so that a later correction of the party does not change the trail.
    pub fn with_party(mut self, party_id: &str, name: &str) -> Self {
        self.party_id = Some(party_id.to_owned());
        self.with_metadata(metadata_key::PARTY_NAME, name)
    }

    /// Adds `value` under `key`; `None` adds nothing.
    pub fn with_metadata<'a>(mut self, key: &str, value: impl Into<Option<&'a str>>) -> Self {
        if let Some(value) = value.into() {
            self.metadata.insert(key.to_owned(), value.to_owned());
        }
        self
    }
}
