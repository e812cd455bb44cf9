//! Conversion of an [`OutgoingEmail`] to a MIME message.

use lettre::Message;
use lettre::message::header::{ContentTransferEncoding, ContentType};
use lettre::message::{Body, Mailbox, MultiPart, SinglePart};

use super::{Attachment, MailError, OutgoingEmail, Recipient};
use crate::text::normalize_line;
use crate::token::generate_id;

pub fn build_message(sender: &Mailbox, email: OutgoingEmail) -> Result<Message, MailError> {
    let from_name = normalize_display_name(email.from_name).or_else(|| sender.name.clone());
    let mut builder = Message::builder()
        .message_id(Some(format!(
            "<{}@{}>",
            generate_id(),
            sender.email.domain()
        )))
        .from(Mailbox::new(from_name, sender.email.clone()))
        .to(build_mailbox(email.to).ok_or(MailError::RecipientRefused)?)
        .subject(normalize_line(&email.content.subject));
    if let Some(reply_to) = email.reply_to.and_then(build_mailbox) {
        builder = builder.reply_to(reply_to);
    }

    let content = MultiPart::alternative_plain_html(email.content.text, email.content.html);
    let body = match email.attachment {
        Some(attachment) => MultiPart::mixed()
            .multipart(content)
            .singlepart(build_pdf_part(attachment)),
        None => content,
    };
    builder.multipart(body).map_err(|error| {
        tracing::error!(%error, "cannot build the email");
        MailError::MessageRefused
    })
}

fn build_mailbox(recipient: Recipient) -> Option<Mailbox> {
    let address = recipient.email.parse().ok()?;
    Some(Mailbox::new(
        normalize_display_name(recipient.name),
        address,
    ))
}

/// lettre panics on a display name that contains a line break.
fn normalize_display_name(name: Option<String>) -> Option<String> {
    name.as_deref().map(normalize_line)
}

fn build_pdf_part(attachment: Attachment) -> SinglePart {
    let content_type = ContentType::parse("application/pdf").expect("the MIME type is valid");
    // Any other encoding lets mail servers rewrite line endings, which would break the seal.
    let body = Body::new_with_encoding(attachment.bytes, ContentTransferEncoding::Base64)
        .expect("base64 encodes any bytes");
    lettre::message::Attachment::new(attachment.file_name).body(body, content_type)
}
