//! Outgoing email.

mod message;
mod smtp;

use async_trait::async_trait;

pub use smtp::SmtpMailer;

#[async_trait]
pub trait Mailer: Send + Sync {
    /// Returns `Ok` once the mail server has accepted `email`.
    async fn send(&self, email: OutgoingEmail) -> Result<(), MailError>;
}

#[derive(Clone, Debug)]
pub struct OutgoingEmail {
    pub to: Recipient,
    /// Replaces the display name of the configured sender address.
    pub from_name: Option<String>,
    pub reply_to: Option<Recipient>,
    pub content: EmailContent,
    pub attachment: Option<Attachment>,
}

#[derive(Clone, Debug)]
pub struct Recipient {
    pub name: Option<String>,
    pub email: String,
}

#[derive(Clone, Debug)]
pub struct EmailContent {
    pub subject: String,
    pub html: String,
    pub text: String,
}

/// A PDF file.
#[derive(Clone, Debug)]
pub struct Attachment {
    pub file_name: String,
    pub bytes: Vec<u8>,
}

/// Only `Temporary` is worth retrying with the same email.
#[derive(Clone, Copy, Debug, PartialEq, Eq, thiserror::Error)]
pub enum MailError {
    #[error("the mail server refused the recipient")]
    RecipientRefused,
    #[error("the mail server refused the message")]
    MessageRefused,
    #[error("the message exceeds the mail server's size limit")]
    MessageTooLarge,
    #[error("the mail server is unavailable")]
    Temporary,
}
