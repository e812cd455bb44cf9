use super::{Sender, agent_notices, party_notices};
use crate::mail::EmailContent;

pub struct DocumentEmail<'a> {
    pub title: &'a str,
    pub sender: &'a Sender,
    /// `None` for a copy recipient, who is known only by address.
    pub recipient_name: Option<&'a str>,
    pub kind: DocumentEmailKind,
}

/// Each `*_text` is a formatted date, such as "Jan 24, 2027" or "Jan 11, 2027, 5:00 PM EST".
#[derive(Clone, Debug)]
pub enum DocumentEmailKind {
    Invitation {
        url: String,
        expires_text: String,
        sign_by_text: Option<String>,
        is_reminder: bool,
    },
    Completed {
        signer_names: Vec<String>,
        seal_hash: String,
        verify_url: String,
        /// Set when the sealed PDF is too large to attach.
        download_url: Option<String>,
    },
    Voided {
        reason: Option<String>,
    },
    SignedInPerson {
        signed_at_text: String,
    },
    /// Addressed to the agent, like the variants below.
    Declined {
        party_name: String,
        reason: String,
    },
    DocumentExpired {
        waiting_for: Vec<String>,
    },
    LinkExpired {
        party_name: String,
    },
    DeadlinePassed {
        sign_by_text: String,
        waiting_for: Vec<String>,
    },
}

pub fn render_document_email(email: &DocumentEmail<'_>) -> EmailContent {
    use DocumentEmailKind as Kind;

    let message = match &email.kind {
        Kind::Invitation {
            url,
            expires_text,
            sign_by_text,
            is_reminder,
        } => party_notices::compose_invitation(
            email,
            url,
            expires_text,
            sign_by_text.as_deref(),
            *is_reminder,
        ),
        Kind::Completed {
            signer_names,
            seal_hash,
            verify_url,
            download_url,
        } => party_notices::compose_completed(
            email,
            signer_names,
            seal_hash,
            verify_url,
            download_url.as_deref(),
        ),
        Kind::Voided { reason } => party_notices::compose_voided(email, reason.as_deref()),
        Kind::SignedInPerson { signed_at_text } => {
            party_notices::compose_signed_in_person(email, signed_at_text)
        }
        Kind::Declined { party_name, reason } => {
            agent_notices::compose_declined(email.title, party_name, reason)
        }
        Kind::DocumentExpired { waiting_for } => {
            agent_notices::compose_document_expired(email.title, waiting_for)
        }
        Kind::LinkExpired { party_name } => {
            agent_notices::compose_link_expired(email.title, party_name)
        }
        Kind::DeadlinePassed {
            sign_by_text,
            waiting_for,
        } => agent_notices::compose_deadline_passed(email.title, sign_by_text, waiting_for),
    };
    message.render()
}
