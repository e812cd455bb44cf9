//! The content of the certificate pages, taken from the audit trail.

use anyhow::Context;
use chrono::{DateTime, Utc};
use curbsign_pdf::{
    Certificate, CertificateEvent, CertificateFile, CertificateParty, CertificateSender, Outcome,
};
use itertools::Itertools;

use super::device::describe_device;
use super::field::FieldType;
use super::file::list_files;
use super::link::Channel;
use super::marks::{InkImages, load_ink_images};
use super::markup::list_markups;
use super::party::{PartyRecord, list_parties};
use super::record::DocumentRecord;
use crate::audit::{AuditEvent, AuditEventType, list_events, metadata_key};
use crate::context::AppContext;

/// Builds the certificate of a completed, voided or expired document, up to the event that ended it.
pub async fn build_certificate(
    context: &AppContext,
    document: &DocumentRecord,
) -> anyhow::Result<Certificate> {
    let reader = context.database.reader();
    let events = list_events(reader, &document.id).await?;
    let (final_index, outcome) = events
        .iter()
        .enumerate()
        .find_map(|(index, event)| Some((index, get_outcome(event)?)))
        .with_context(|| format!("document {} has no final audit event", document.id))?;
    let files = list_files(reader, &document.id).await?;
    let markups = list_markups(reader, &document.id).await?;
    let parties = list_parties(reader, &document.id).await?;
    let ink_images = load_ink_images(reader, &document.id).await?;
    let sender = find_sender(&events)
        .with_context(|| format!("document {} has no sent event with a sender", document.id))?;

    Ok(Certificate {
        document_id: document.id.clone(),
        title: document.title.clone(),
        page_count: document.page_count,
        outcome,
        ended_at: events[final_index].at.parse()?,
        sender,
        files: files
            .into_iter()
            .map(|file| CertificateFile {
                is_embedded: file.has_digital_signature && outcome == Outcome::Completed,
                name: file.name,
                first_page: file.first_page,
                page_count: file.page_count,
                sha256: file.sha256,
            })
            .collect(),
        markup_pages: markups
            .iter()
            .map(|markup| markup.page)
            .sorted()
            .dedup()
            .collect(),
        parties: parties
            .into_iter()
            .map(|party| convert_party(party, &events, &ink_images))
            .collect(),
        events: events[..=final_index]
            .iter()
            .map(convert_event)
            .try_collect()?,
        last_hash: events[final_index].hash.clone(),
        verify_url: context.config.build_url("/verify"),
    })
}

fn find_sender(events: &[AuditEvent]) -> Option<CertificateSender> {
    let sent_event = events
        .iter()
        .find(|event| event.event_type == AuditEventType::Sent)?;
    let get_metadata = |key: &str| sent_event.metadata.get(key).cloned();
    Some(CertificateSender {
        name: get_metadata(metadata_key::SENDER_NAME)?,
        email: get_metadata(metadata_key::SENDER_EMAIL)?,
        brokerage: get_metadata(metadata_key::SENDER_BROKERAGE),
        phone: get_metadata(metadata_key::SENDER_PHONE),
    })
}

fn get_outcome(event: &AuditEvent) -> Option<Outcome> {
    match event.event_type {
        AuditEventType::Completed => Some(Outcome::Completed),
        AuditEventType::Voided => Some(Outcome::Voided),
        AuditEventType::Expired => Some(Outcome::Expired),
        _ => None,
    }
}

fn convert_party(
    party: PartyRecord,
    events: &[AuditEvent],
    ink_images: &InkImages,
) -> CertificateParty {
    let signed_event = events.iter().find(|event| {
        event.event_type == AuditEventType::Signed && event.party_id.as_ref() == Some(&party.id)
    });
    let get_metadata = |key: &str| signed_event?.get_metadata(key);
    let facts = [
        (
            "Signed",
            Some(
                party
                    .signed_at
                    .map_or("Did not sign".to_owned(), format_utc),
            ),
        ),
        ("Viewed", party.viewed_at.map(format_utc)),
        ("Declined", party.declined_at.map(format_utc)),
        (
            "Access",
            party
                .signing_channel
                .map(|channel| describe_channel(channel).to_owned()),
        ),
        (
            "Consent",
            get_metadata(metadata_key::DISCLOSURE_VERSION).map(describe_consent),
        ),
        (
            "Method",
            get_metadata(metadata_key::SIGNATURE_METHOD)
                .map(|method| format!("Signature {method}")),
        ),
        ("IP address", signed_event.map(|event| event.ip.clone())),
        (
            "Device",
            signed_event.map(|event| describe_device(&event.user_agent)),
        ),
    ];
    CertificateParty {
        role: party.format_role(),
        signature: ink_images.get(&(party.id, FieldType::Signature)).cloned(),
        name: party.name,
        email: party.email,
        facts: facts
            .into_iter()
            .filter_map(|(label, value)| Some((label.to_owned(), value?)))
            .collect(),
    }
}

fn describe_consent(disclosure_version: &str) -> String {
    format!("Agreed to electronic records (disclosure {disclosure_version})")
}

fn describe_channel(channel: Channel) -> &'static str {
    match channel {
        Channel::Email => "Link emailed to this address",
        Channel::Agent => "Signed in to Curbsign as the sender",
        Channel::InPerson => "In person on the sender's device, not through the emailed link",
    }
}

fn format_utc(time: DateTime<Utc>) -> String {
    time.format("%b %-d, %Y, %H:%M:%S UTC").to_string()
}

fn convert_event(event: &AuditEvent) -> anyhow::Result<CertificateEvent> {
    let mut description = describe_event(event);
    if event.get_metadata(metadata_key::CHANNEL) == Some(Channel::InPerson.as_str()) {
        description.push_str(" in person on the sender's device");
    }
    let previous_values = [metadata_key::PREVIOUS_NAME, metadata_key::PREVIOUS_EMAIL]
        .iter()
        .filter_map(|key| event.get_metadata(key))
        .join(", ");
    if !previous_values.is_empty() {
        description.push_str(&format!(", replacing {previous_values}"));
    }
    if let Some(reason) = event.get_metadata(metadata_key::REASON) {
        description.push_str(&format!(": “{reason}”"));
    }
    Ok(CertificateEvent {
        at: event.at.parse()?,
        description,
        ip: event.ip.clone(),
    })
}

fn describe_event(event: &AuditEvent) -> String {
    let get_metadata = |key: &str| event.get_metadata(key).unwrap_or_default();
    let name = get_metadata(metadata_key::PARTY_NAME);
    let email = get_metadata(metadata_key::EMAIL);
    match event.event_type {
        AuditEventType::Created => "Created by the sender".to_owned(),
        AuditEventType::Sent => format!(
            "Sent for signing to {}",
            get_metadata(metadata_key::RECIPIENTS)
        ),
        AuditEventType::Viewed => format!("Viewed by {name}"),
        AuditEventType::Signed => format!("Signed by {name}"),
        AuditEventType::Declined => format!("Declined by {name}"),
        AuditEventType::Completed => "Completed: every party has signed".to_owned(),
        AuditEventType::Voided => "Voided by the sender".to_owned(),
        AuditEventType::Expired => "Expired before every party had signed".to_owned(),
        AuditEventType::ReminderSent => format!("Reminder sent to {name}"),
        AuditEventType::LinkResent
            if event.metadata.contains_key(metadata_key::CORRECTION_ONLY) =>
        {
            format!("Party corrected to {name} ({email})")
        }
        AuditEventType::LinkResent => format!("New link sent to {name} ({email})"),
        AuditEventType::Downloaded if name.is_empty() => "Downloaded by the sender".to_owned(),
        AuditEventType::Downloaded => format!("Downloaded by {name}"),
    }
}
