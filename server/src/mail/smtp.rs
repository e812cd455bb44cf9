//! The production [`Mailer`].

use std::time::Duration;

use anyhow::Context;
use async_trait::async_trait;
use lettre::message::Mailbox;
use lettre::transport::smtp::{Error as SmtpError, PoolConfig};
use lettre::{AsyncSmtpTransport, AsyncTransport, Tokio1Executor};
use tokio::time::timeout;

use super::message::build_message;
use super::{MailError, Mailer, OutgoingEmail};
use crate::low_priority::spawn_low_priority;

const BASE_SEND_TIMEOUT: Duration = Duration::from_secs(30);
const SEND_TIMEOUT_PER_MEBIBYTE: Duration = Duration::from_secs(10);

/// RFC 3463 status codes and phrases that identify the cause of a permanent reply.
const SIZE_MARKERS: [&str; 6] = ["5.3.4", "5.2.3", "too large", "too big", "too long", "size"];
const MAILBOX_FULL_MARKER: &str = "5.2.2";
const CONFIGURATION_MARKERS: [&str; 6] = [
    "5.1.7",
    "5.1.8",
    "sender address",
    "relay access",
    "relaying denied",
    "authenticat",
];

pub struct SmtpMailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
}

impl SmtpMailer {
    pub fn new(smtp_url: &str, sender: Mailbox) -> anyhow::Result<Self> {
        let transport = AsyncSmtpTransport::<Tokio1Executor>::from_url(smtp_url)
            .context("CURBSIGN_SMTP_URL must be an smtp:// or smtps:// URL")?
            // lettre would return a timed-out connection to its pool, where it stalls later emails.
            .pool_config(PoolConfig::new().max_size(0))
            .build();
        Ok(Self { transport, sender })
    }
}

#[async_trait]
impl Mailer for SmtpMailer {
    async fn send(&self, email: OutgoingEmail) -> Result<(), MailError> {
        let mebibytes = count_attachment_mebibytes(&email);
        let recipient = email.to.email.clone();
        let sender = self.sender.clone();
        let message = spawn_low_priority(move || build_message(&sender, email))
            .await
            .map_err(|_| MailError::Temporary)??;

        // lettre's own timeout does not interrupt a reply that never arrives.
        let send_timeout = BASE_SEND_TIMEOUT + SEND_TIMEOUT_PER_MEBIBYTE * mebibytes;
        match timeout(send_timeout, self.transport.send(message)).await {
            Ok(Ok(_)) => Ok(()),
            Ok(Err(error)) => Err(report_error(&error, &recipient)),
            Err(_) => {
                tracing::warn!(?send_timeout, "SMTP delivery timed out");
                Err(MailError::Temporary)
            }
        }
    }
}

fn count_attachment_mebibytes(email: &OutgoingEmail) -> u32 {
    let byte_count = email.attachment.as_ref().map_or(0, |file| file.bytes.len());
    (byte_count / (1024 * 1024)) as u32
}

fn report_error(error: &SmtpError, recipient: &str) -> MailError {
    // Replies quote the address, which must neither reach the log nor match a marker.
    let reply = error
        .to_string()
        .to_lowercase()
        .replace(recipient, "[recipient]");
    tracing::warn!(reply, "SMTP delivery failed");
    match error.status() {
        Some(status) => classify_reply(status.into(), &reply),
        None if error.is_client() && reply.contains("smtputf8") => MailError::RecipientRefused,
        None => MailError::Temporary,
    }
}

/// lettre does not say which command failed, so the cause is read from the reply. A fault in the
/// server's own settings is temporary: the email goes out once the operator has corrected it.
fn classify_reply(status: u16, reply: &str) -> MailError {
    let has_marker = |markers: &[&str]| markers.iter().any(|marker| reply.contains(marker));
    match status {
        // Authentication or TLS is required, or has failed.
        530 | 534 | 535 | 538 => MailError::Temporary,
        552 if reply.contains(MAILBOX_FULL_MARKER) => MailError::RecipientRefused,
        552 => MailError::MessageTooLarge,
        500.. if has_marker(&SIZE_MARKERS) => MailError::MessageTooLarge,
        _ if has_marker(&CONFIGURATION_MARKERS) => MailError::Temporary,
        501 if reply.contains("5.1.3") => MailError::RecipientRefused,
        550 | 551 | 553 | 556 => MailError::RecipientRefused,
        500.. => MailError::MessageRefused,
        _ => MailError::Temporary,
    }
}

#[cfg(test)]
mod tests {
    use super::MailError::*;
    use super::*;

    #[test]
    fn replies_are_classified_by_cause() {
        for (status, reply, expected) in [
            (550, "5.1.1 user unknown", RecipientRefused),
            (552, "5.2.2 mailbox full", RecipientRefused),
            (501, "5.1.3 bad address syntax", RecipientRefused),
            (552, "exceeded storage allocation", MessageTooLarge),
            (554, "5.3.4 rejected", MessageTooLarge),
            (550, "message too large", MessageTooLarge),
            (554, "5.7.1 content rejected", MessageRefused),
            (501, "syntax error in parameters", MessageRefused),
            (521, "host does not accept mail", MessageRefused),
            (541, "rejected by policy", MessageRefused),
            (555, "parameters not recognized", MessageRefused),
            (530, "5.7.0 must issue starttls first", Temporary),
            (534, "5.7.9 mechanism is too weak", Temporary),
            (538, "5.7.11 encryption required", Temporary),
            (451, "4.7.1 try again later", Temporary),
            (535, "5.7.8 bad credentials", Temporary),
            (554, "5.7.1 relay access denied", Temporary),
            (553, "5.7.1 sender address rejected", Temporary),
        ] {
            assert_eq!(classify_reply(status, reply), expected, "{status} {reply}");
        }
    }
}
