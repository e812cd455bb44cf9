//! Emails that tell the agent that a document needs their attention.

use super::layout::{Block, Chip, Message, Tone, join_names};

const FOOTER: &str = "You’re getting this email because you sent this document with Curbsign.";

pub fn compose_declined<'a>(title: &'a str, party_name: &str, reason: &'a str) -> Message<'a> {
    Message {
        subject: format!("{party_name} declined to sign: {title}"),
        chip: Some(Chip::new(Tone::Error, "Declined")),
        heading: title,
        summary: format!("{party_name} declined to sign. Any other parties can still sign."),
        blocks: vec![
            Block::Quote {
                label: format!("{party_name} wrote"),
                text: reason,
            },
            create_next_step("resend the link, or to void it"),
        ],
        sender: None,
        footer: FOOTER,
    }
}

pub fn compose_document_expired<'a>(title: &'a str, waiting_for: &[String]) -> Message<'a> {
    let names = join_names(waiting_for);
    Message {
        subject: format!("Expired: {title} (not signed by {names})"),
        chip: Some(Chip::new(Tone::Warning, "Expired")),
        heading: title,
        summary: "This document expired before everyone had signed. Its links no longer work."
            .to_owned(),
        blocks: vec![
            Block::Facts(vec![("Not signed by", names)]),
            create_next_step("copy it to a new draft, with the same fields and parties"),
        ],
        sender: None,
        footer: FOOTER,
    }
}

pub fn compose_link_expired<'a>(title: &'a str, party_name: &str) -> Message<'a> {
    Message {
        subject: format!("{party_name}’s link expired: {title}"),
        chip: Some(Chip::new(Tone::Warning, "Link expired")),
        heading: title,
        summary: format!(
            "{party_name} didn’t sign before their link expired. The document is still open."
        ),
        blocks: vec![create_next_step("send them a new link")],
        sender: None,
        footer: FOOTER,
    }
}

pub fn compose_deadline_passed<'a>(
    title: &'a str,
    sign_by_text: &str,
    waiting_for: &[String],
) -> Message<'a> {
    let names = join_names(waiting_for);
    Message {
        subject: format!("Deadline passed: {title} (waiting for {names})"),
        chip: Some(Chip::new(Tone::Warning, "Deadline passed")),
        heading: title,
        summary: "Your deadline has passed and not everyone has signed. Their links still work."
            .to_owned(),
        blocks: vec![
            Block::Facts(vec![
                ("Sign by", sign_by_text.to_owned()),
                ("Waiting for", names),
            ]),
            create_next_step("send a reminder, or to void it if the offer has lapsed"),
        ],
        sender: None,
        footer: FOOTER,
    }
}

fn create_next_step(action: &str) -> Block<'static> {
    Block::Paragraph(format!("Open the document in Curbsign to {action}."))
}
