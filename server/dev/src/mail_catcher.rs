use std::collections::HashSet;
use std::sync::Mutex;

use async_trait::async_trait;
use chrono::{DateTime, Utc};
use curbsign::mail::{MailError, Mailer, OutgoingEmail};
use curbsign::token::generate_id;
use serde::{Deserialize, Serialize};

use crate::Journal;

const REFUSED_ADDRESS_SUFFIX: &str = "@refused.test";

#[derive(Clone, Debug, Serialize, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct CaughtEmail {
    pub id: String,
    pub sent_at: DateTime<Utc>,
    pub to: String,
    pub to_name: Option<String>,
    pub from_name: Option<String>,
    pub reply_to: Option<String>,
    pub subject: String,
    pub text: String,
    pub html: String,
    #[serde(skip_serializing_if = "Option::is_none")]
    pub attachment: Option<CaughtAttachment>,
}

#[derive(Clone, Debug, Serialize, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct CaughtAttachment {
    pub file_name: String,
    pub bytes: Vec<u8>,
}

impl CaughtEmail {
    pub fn find_sign_in_code(&self) -> Option<&str> {
        self.subject
            .split_whitespace()
            .find(|word| word.len() == 6 && word.bytes().all(|byte| byte.is_ascii_digit()))
    }

    /// Returns the path of the signing link, `/sign/{token}`.
    pub fn find_signing_path(&self) -> Option<&str> {
        let start = self.text.find("/sign/")?;
        self.text[start..].split_whitespace().next()
    }

    fn get_byte_count(&self) -> usize {
        let attachment_size = self.attachment.as_ref().map_or(0, |file| file.bytes.len());
        self.text.len() + self.html.len() + attachment_size
    }
}

impl From<OutgoingEmail> for CaughtEmail {
    fn from(email: OutgoingEmail) -> Self {
        Self {
            id: generate_id(),
            sent_at: Utc::now(),
            to: email.to.email,
            to_name: email.to.name,
            from_name: email.from_name,
            reply_to: email.reply_to.map(|recipient| recipient.email),
            subject: email.content.subject,
            text: email.content.text,
            html: email.content.html,
            attachment: email.attachment.map(|attachment| CaughtAttachment {
                file_name: attachment.file_name,
                bytes: attachment.bytes,
            }),
        }
    }
}

/// A [`Mailer`] that keeps emails instead of sending them. It refuses addresses at `refused.test`.
#[derive(Default)]
pub struct MailCatcher {
    emails: Journal<CaughtEmail>,
    faults: Mutex<Faults>,
}

#[derive(Default)]
struct Faults {
    is_down: bool,
    refused_addresses: HashSet<String>,
    max_message_bytes: Option<usize>,
}

impl MailCatcher {
    pub fn new(emails: Journal<CaughtEmail>) -> Self {
        Self {
            emails,
            faults: Mutex::default(),
        }
    }

    /// Returns the accepted emails, oldest first.
    pub fn list_emails(&self) -> Vec<CaughtEmail> {
        self.emails.list_entries(|_| true)
    }

    pub fn list_emails_to(&self, address: &str) -> Vec<CaughtEmail> {
        self.emails
            .list_entries(|email| email.to.eq_ignore_ascii_case(address))
    }

    /// While `is_down`, every delivery fails with [`MailError::Temporary`].
    pub fn set_down(&self, is_down: bool) {
        self.faults.lock().unwrap().is_down = is_down;
    }

    pub fn refuse_address(&self, address: &str) {
        self.faults
            .lock()
            .unwrap()
            .refused_addresses
            .insert(address.to_owned());
    }

    /// Limits the combined size of the text, the HTML and the attachment.
    pub fn limit_message_size(&self, max_byte_count: usize) {
        self.faults.lock().unwrap().max_message_bytes = Some(max_byte_count);
    }

    fn check_faults(&self, email: &CaughtEmail) -> Result<(), MailError> {
        let faults = self.faults.lock().unwrap();
        if faults.is_down {
            return Err(MailError::Temporary);
        }
        if email.to.ends_with(REFUSED_ADDRESS_SUFFIX)
            || faults.refused_addresses.contains(&email.to)
        {
            return Err(MailError::RecipientRefused);
        }
        if faults
            .max_message_bytes
            .is_some_and(|limit| email.get_byte_count() > limit)
        {
            return Err(MailError::MessageTooLarge);
        }
        Ok(())
    }
}

#[async_trait]
impl Mailer for MailCatcher {
    async fn send(&self, email: OutgoingEmail) -> Result<(), MailError> {
        let email = CaughtEmail::from(email);
        self.check_faults(&email)?;
        self.emails
            .append_entry(email)
            .map_err(|_| MailError::Temporary)
    }
}
