use anyhow::Context;
use chrono::{DateTime, Utc};
use itertools::Itertools;
use sqlx::SqliteConnection;

use crate::context::AppContext;
use crate::documents::copy_recipient::{CopyRecipient, list_copy_recipients};
use crate::documents::email::{Addressee, build_email, record_delivery};
use crate::documents::export::format_pdf_name;
use crate::documents::file::get_file_path;
use crate::documents::link::LINK_LIFETIME;
use crate::documents::party::{MailState, PartyRecord, list_parties};
use crate::documents::record::DocumentRecord;
use crate::documents::schedule::schedule_task;
use crate::emails::DocumentEmailKind;
use crate::error::ApiResult;
use crate::jobs::DocumentTask;
use crate::mail::{Attachment, MailError, OutgoingEmail};
use crate::token::{generate_token, hash_token};

/// Queues one job per address, so that a refused address never delays another.
pub async fn schedule_completion_emails(
    connection: &mut SqliteConnection,
    document: &DocumentRecord,
    attachment_byte_count: usize,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let parties = list_parties(&mut *connection, &document.id).await?;
    let copy_recipients = list_copy_recipients(&mut *connection, &document.id).await?;
    for (addressee_index, addressee) in list_addressees(document, &parties, &copy_recipients)
        .into_iter()
        .enumerate()
    {
        addressee
            .set_mail_state(connection, &document.id, MailState::Queued)
            .await?;
        let task = DocumentTask::SendCompletion {
            addressee_index,
            attachment_byte_count,
        };
        schedule_task(connection, document, task, now).await?;
    }
    Ok(())
}

/// Emails the sealed PDF, or a download link if the mail server refuses its size.
pub async fn send_completion_email(
    context: &AppContext,
    document: &DocumentRecord,
    addressee_index: usize,
) -> ApiResult<()> {
    let parties = list_parties(context.database.reader(), &document.id).await?;
    let copy_recipients = list_copy_recipients(context.database.reader(), &document.id).await?;
    let addressee = *list_addressees(document, &parties, &copy_recipients)
        .get(addressee_index)
        .with_context(|| format!("addressee_index {addressee_index} is out of range"))?;
    let build_completion_email = |download_url: Option<String>| {
        let kind = DocumentEmailKind::Completed {
            signer_names: parties.iter().map(|party| party.name.clone()).collect(),
            seal_hash: document.seal_hash.clone().unwrap_or_default(),
            verify_url: context.config.build_url("/verify"),
            download_url,
        };
        build_email(document, addressee, kind)
    };

    let path = get_file_path(context, &document.id, document.require_sealed_key()?);
    let attachment = Some(Attachment {
        file_name: format_pdf_name(document),
        bytes: tokio::fs::read(path).await?,
    });
    let mut result = context
        .mailer
        .send(OutgoingEmail {
            attachment,
            ..build_completion_email(None)
        })
        .await;
    if result == Err(MailError::MessageTooLarge) {
        let download_url = issue_download_link(context, &document.id).await?;
        result = context
            .mailer
            .send(build_completion_email(Some(download_url)))
            .await;
    }
    record_delivery(context, document, addressee, result).await
}

/// Lists each address once. The list of a completed document never changes, so a job can index it.
fn list_addressees<'a>(
    document: &'a DocumentRecord,
    parties: &'a [PartyRecord],
    copy_recipients: &'a [CopyRecipient],
) -> Vec<Addressee<'a>> {
    let parties = parties
        .iter()
        .map(|party| (&party.email, Addressee::Party(party)));
    let copies = copy_recipients
        .iter()
        .map(|copy| (&copy.email, Addressee::CopyRecipient(&copy.email)));
    parties
        .chain([(&document.agent_email, Addressee::Agent)])
        .chain(copies)
        .unique_by(|(email, _)| *email)
        .map(|(_, addressee)| addressee)
        .collect()
}

async fn issue_download_link(context: &AppContext, document_id: &str) -> sqlx::Result<String> {
    let token = generate_token();
    let (token_hash, expires_at) = (hash_token(&token), context.now() + LINK_LIFETIME);
    let mut transaction = context.database.begin_write().await?;
    sqlx::query!(
        "INSERT INTO download_tokens (token_hash, document_id, expires_at) VALUES (?, ?, ?)",
        token_hash,
        document_id,
        expires_at,
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await?;
    Ok(context.config.build_url(&format!("/download/{token}")))
}
