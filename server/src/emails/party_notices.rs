//! Emails that go to the parties in the agent's name.

use super::DocumentEmail;
use super::layout::{Block, Chip, Message, Tone, join_names};

const FOOTER: &str = "Sent with Curbsign, which never asks for money or sends wiring instructions.";

pub fn compose_invitation<'a>(
    email: &DocumentEmail<'a>,
    url: &'a str,
    expires_text: &str,
    sign_by_text: Option<&str>,
    is_reminder: bool,
) -> Message<'a> {
    let (subject_prefix, chip, request) = if is_reminder {
        (
            "Reminder to sign",
            Chip::new(Tone::Warning, "Reminder"),
            "is still waiting for your signature",
        )
    } else {
        (
            "Please sign",
            Chip::new(Tone::Info, "Signature requested"),
            "sent you this document to review and sign",
        )
    };
    let facts = [
        ("Signer", email.recipient_name),
        ("Sign by", sign_by_text),
        ("Link works until", Some(expires_text)),
    ]
    .into_iter()
    .filter_map(|(label, value)| Some((label, value?.to_owned())))
    .collect();
    Message {
        subject: format_subject(subject_prefix, email),
        chip: Some(chip),
        heading: email.title,
        summary: format!(
            "{} {request}. You can sign on your phone, with no app or account.",
            email.sender.name
        ),
        blocks: vec![
            Block::Button {
                label: "Review and sign",
                url,
            },
            Block::Facts(facts),
        ],
        sender: Some(email.sender),
        footer: "Please don’t forward this email: anyone who has the link can sign as you. \
                 Curbsign never asks for money or sends wiring instructions.",
    }
}

pub fn compose_completed<'a>(
    email: &DocumentEmail<'a>,
    signer_names: &[String],
    seal_hash: &'a str,
    verify_url: &'a str,
    download_url: Option<&'a str>,
) -> Message<'a> {
    let summary = match download_url {
        None => {
            "Everyone has signed. The sealed PDF is attached, with its audit trail on the last pages. \
                 Keep it for your records."
        }
        Some(_) => {
            "Everyone has signed. The sealed PDF is too large to attach, so download it \
                    within 14 days and keep it for your records."
        }
    };
    let download_button = download_url.map(|url| Block::Button {
        label: "Download sealed PDF",
        url,
    });
    let details = [
        Block::Facts(vec![("Signed by", join_names(signer_names))]),
        Block::Seal {
            hash: seal_hash,
            verify_url,
        },
    ];
    Message {
        subject: format_subject("Completed", email),
        chip: Some(Chip::new(Tone::Success, "Signed and sealed")),
        heading: email.title,
        summary: summary.to_owned(),
        blocks: download_button.into_iter().chain(details).collect(),
        sender: Some(email.sender),
        footer: FOOTER,
    }
}

pub fn compose_voided<'a>(email: &DocumentEmail<'a>, reason: Option<&'a str>) -> Message<'a> {
    let sender_name = &email.sender.name;
    let quote = reason.map(|text| Block::Quote {
        label: format!("{sender_name} wrote"),
        text,
    });
    let next_step = Block::Paragraph(
        "There is nothing you need to do. If there is a new version, it will come in its own email.".to_owned(),
    );
    Message {
        subject: format_subject("Voided", email),
        chip: Some(Chip::new(Tone::Error, "Voided")),
        heading: email.title,
        summary: format!("{sender_name} voided this document, so it can no longer be signed."),
        blocks: quote.into_iter().chain([next_step]).collect(),
        sender: Some(email.sender),
        footer: FOOTER,
    }
}

pub fn compose_signed_in_person<'a>(
    email: &DocumentEmail<'a>,
    signed_at_text: &str,
) -> Message<'a> {
    let sender_name = &email.sender.name;
    Message {
        subject: format_subject("Signed in person", email),
        chip: Some(Chip::new(Tone::Success, "Signed in person")),
        heading: email.title,
        summary: format!(
            "This document was just signed in your name, in person, on {sender_name}’s device. \
             You’ll get the sealed PDF once everyone has signed."
        ),
        blocks: vec![
            Block::Facts(vec![("Signed", signed_at_text.to_owned())]),
            Block::Paragraph(format!(
                "If that wasn’t you, keep this email and tell {sender_name} or their brokerage right away."
            )),
        ],
        sender: Some(email.sender),
        footer: FOOTER,
    }
}

/// Names the recipient too, so that a couple who share a mailbox can tell their emails apart.
fn format_subject(prefix: &str, email: &DocumentEmail<'_>) -> String {
    match email.recipient_name {
        Some(name) => format!("{prefix}: {} (for {name})", email.title),
        None => format!("{prefix}: {}", email.title),
    }
}
