//! A document and its parties as the agent's API shows them.

use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;

use super::copy_recipient::{CopyRecipient, list_copy_recipients};
use super::file::{DocumentFile, list_files};
use super::link::Channel;
use super::party::{MailState, PartyRecord, PartyStatus, list_parties};
use super::record::{DocumentRecord, get_document};
use super::role::Role;
use super::status::DocumentStatus;
use super::verification::VerificationStatus;
use crate::audit::{AuditEvent, is_chain_intact, list_events};
use crate::context::AppContext;
use crate::error::ApiResult;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Document {
    id: String,
    #[serde(skip)]
    pub(super) agent_id: String,
    title: String,
    status: DocumentStatus,
    page_count: u32,
    created_at: DateTime<Utc>,
    #[schema(required)]
    sent_at: Option<DateTime<Utc>>,
    #[schema(required)]
    completed_at: Option<DateTime<Utc>>,
    #[schema(required)]
    expires_at: Option<DateTime<Utc>>,
    #[schema(required)]
    sign_by: Option<DateTime<Utc>>,
    #[schema(required)]
    sign_by_time_zone: Option<String>,
    #[schema(required)]
    void_reason: Option<String>,
    /// SHA-256 of the sealed PDF; null until the seal job of a completed document has run.
    #[schema(required)]
    seal_hash: Option<String>,
    /// The result of the latest check of the stored sealed PDF.
    #[schema(required)]
    verification_status: Option<VerificationStatus>,
    #[schema(required)]
    verified_at: Option<DateTime<Utc>>,
    is_audit_chain_intact: bool,
    files: Vec<DocumentFile>,
    parties: Vec<Party>,
    copy_recipients: Vec<CopyRecipient>,
    /// Oldest first.
    audit_events: Vec<AuditEvent>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Party {
    id: String,
    name: String,
    email: String,
    role: Role,
    role_index: u32,
    #[schema(required)]
    role_label: Option<String>,
    order: u32,
    status: PartyStatus,
    #[schema(required)]
    mail_state: Option<MailState>,
    #[schema(required)]
    viewed_at: Option<DateTime<Utc>>,
    #[schema(required)]
    signed_at: Option<DateTime<Utc>>,
    #[schema(required)]
    declined_at: Option<DateTime<Utc>>,
    #[schema(required)]
    decline_reason: Option<String>,
    #[schema(required)]
    link_expires_at: Option<DateTime<Utc>>,
    is_link_expired: bool,
    /// It is this party's turn, and they have neither signed nor declined.
    can_sign: bool,
    /// The party has the agent's own address.
    is_agent: bool,
    signed_in_person: bool,
}

impl Party {
    pub fn new(party: PartyRecord, document: &DocumentRecord, now: DateTime<Utc>) -> Self {
        Self {
            is_link_expired: party.is_link_expired(now),
            can_sign: party.can_sign(document, now),
            is_agent: party.email == document.agent_email,
            signed_in_person: party.signing_channel == Some(Channel::InPerson),
            id: party.id,
            name: party.name,
            email: party.email,
            role: party.role,
            role_index: party.role_index,
            role_label: party.role_label,
            order: party.signing_order,
            status: party.status,
            mail_state: party.mail_state,
            viewed_at: party.viewed_at,
            signed_at: party.signed_at,
            declined_at: party.declined_at,
            decline_reason: party.decline_reason,
            link_expires_at: party.link_expires_at,
        }
    }
}

pub async fn load_detail(context: &AppContext, document_id: &str) -> ApiResult<Document> {
    // One snapshot: an event appended between two reads would look like a broken chain.
    let mut snapshot = context.database.reader().begin().await?;
    let document = get_document(&mut *snapshot, document_id).await?;
    let parties = list_parties(&mut *snapshot, document_id).await?;
    let audit_events = list_events(&mut *snapshot, document_id).await?;
    let files = list_files(&mut *snapshot, document_id).await?;
    let copy_recipients = list_copy_recipients(&mut *snapshot, document_id).await?;
    drop(snapshot);

    let now = context.now();
    Ok(Document {
        is_audit_chain_intact: is_chain_intact(
            document_id,
            &audit_events,
            &document.last_audit_hash,
        ),
        parties: parties
            .into_iter()
            .map(|party| Party::new(party, &document, now))
            .collect(),
        id: document.id,
        agent_id: document.agent_id,
        title: document.title,
        status: document.status,
        page_count: document.page_count,
        created_at: document.created_at,
        sent_at: document.sent_at,
        completed_at: document.completed_at,
        expires_at: document.expires_at,
        sign_by: document.sign_by,
        sign_by_time_zone: document.sign_by.and(document.time_zone),
        void_reason: document.void_reason,
        seal_hash: document.seal_hash,
        verification_status: document.verification_status,
        verified_at: document.verified_at,
        files,
        copy_recipients,
        audit_events,
    })
}
