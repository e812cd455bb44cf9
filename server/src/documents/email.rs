//! Addressing and delivery of the emails about a document.

use sqlx::SqliteConnection;

use super::copy_recipient::set_copy_mail_state;
use super::party::{MailState, PartyRecord, set_mail_state};
use super::record::DocumentRecord;
use crate::context::AppContext;
use crate::emails::{DocumentEmail, DocumentEmailKind, render_document_email};
use crate::error::ApiResult;
use crate::mail::{MailError, OutgoingEmail, Recipient};

#[derive(Clone, Copy)]
pub enum Addressee<'a> {
    Agent,
    Party(&'a PartyRecord),
    CopyRecipient(&'a str),
}

impl Addressee<'_> {
    /// Stores the state of the latest email where the agent sees it.
    pub async fn set_mail_state(
        self,
        connection: &mut SqliteConnection,
        document_id: &str,
        mail_state: MailState,
    ) -> sqlx::Result<()> {
        match self {
            Self::Agent => Ok(()),
            Self::Party(party) => set_mail_state(connection, party, mail_state).await,
            Self::CopyRecipient(email) => {
                set_copy_mail_state(connection, document_id, email, mail_state).await
            }
        }
    }
}

/// Builds an email. One that is not for the agent shows the agent's name and replies go to them.
pub fn build_email(
    document: &DocumentRecord,
    addressee: Addressee<'_>,
    kind: DocumentEmailKind,
) -> OutgoingEmail {
    let sender = document.get_sender();
    let agent = Recipient {
        name: document.agent_name.clone(),
        email: document.agent_email.clone(),
    };
    let (to, reply_to) = match addressee {
        Addressee::Agent => (agent, None),
        Addressee::Party(party) => (
            Recipient {
                name: Some(party.name.clone()),
                email: party.email.clone(),
            },
            Some(agent),
        ),
        Addressee::CopyRecipient(email) => (
            Recipient {
                name: None,
                email: email.to_owned(),
            },
            Some(agent),
        ),
    };
    let content = render_document_email(&DocumentEmail {
        title: &document.title,
        sender: &sender,
        recipient_name: to.name.as_deref(),
        kind,
    });
    let from_name = reply_to
        .is_some()
        .then(|| format!("{} via Curbsign", sender.name));
    OutgoingEmail {
        to,
        from_name,
        reply_to,
        content,
        attachment: None,
    }
}

/// Converts the result of sending to a final state. A temporary failure is an error, which makes
/// the job retry.
pub fn classify_delivery(
    document: &DocumentRecord,
    result: Result<(), MailError>,
) -> anyhow::Result<MailState> {
    match result {
        Ok(()) => Ok(MailState::Sent),
        Err(error @ MailError::Temporary) => Err(error.into()),
        Err(error) => {
            tracing::warn!(document_id = document.id, %error, "email failed permanently");
            Ok(MailState::Failed)
        }
    }
}

/// Like [`classify_delivery`], and stores the state on `addressee`.
pub async fn record_delivery(
    context: &AppContext,
    document: &DocumentRecord,
    addressee: Addressee<'_>,
    result: Result<(), MailError>,
) -> ApiResult<()> {
    let mail_state = classify_delivery(document, result)?;
    let mut transaction = context.database.begin_write().await?;
    addressee
        .set_mail_state(&mut transaction, &document.id, mail_state)
        .await?;
    Ok(transaction.commit().await?)
}
