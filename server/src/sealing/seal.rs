use curbsign_pdf::{Attachment, SealInput, seal_pdf};
use sha2::{Digest, Sha256};

use super::completion_email::schedule_completion_emails;
use crate::context::AppContext;
use crate::documents::certificate::build_certificate;
use crate::documents::file::{get_file_path, list_files, store_file};
use crate::documents::marks::load_marks;
use crate::documents::record::DocumentRecord;
use crate::documents::rotation::load_rotated_pdf;
use crate::documents::schedule::schedule_push;
use crate::error::ApiResult;
use crate::low_priority::spawn_low_priority;

/// A fixed name, so that a retry overwrites the file of an attempt that did not commit.
const SEALED_KEY: &str = "sealed.pdf";

/// Seals a completed document once, then queues its emails and the agent's push.
pub async fn seal_document(context: &AppContext, document: &DocumentRecord) -> ApiResult<()> {
    if document.seal_hash.is_some() {
        return Ok(());
    }
    let (pdf, seal_hash) = build_sealed_pdf(context, document).await?;
    let byte_count = pdf.len();
    store_file(context, &document.id, SEALED_KEY, pdf).await?;

    let mut transaction = context.database.begin_write().await?;
    let now = context.now();
    sqlx::query!(
        "UPDATE documents
         SET sealed_key = ?, seal_hash = ?, verification_status = 'intact', verified_at = ?
         WHERE id = ?",
        SEALED_KEY,
        seal_hash,
        now,
        document.id,
    )
    .execute(&mut *transaction)
    .await?;
    schedule_completion_emails(&mut transaction, document, byte_count, now).await?;
    schedule_push(
        &mut transaction,
        document,
        "Completed and sealed".to_owned(),
        now,
    )
    .await?;
    Ok(transaction.commit().await?)
}

/// Returns the sealed PDF and its SHA-256.
async fn build_sealed_pdf(
    context: &AppContext,
    document: &DocumentRecord,
) -> anyhow::Result<(Vec<u8>, String)> {
    let input = SealInput {
        pdf: load_rotated_pdf(context, document).await?,
        marks: load_marks(context, document).await?,
        certificate: build_certificate(context, document).await?,
        attachments: load_signed_uploads(context, &document.id).await?,
        sealed_at: context.now(),
    };
    let seal_key = context.seal_key.clone();
    spawn_low_priority(move || {
        let pdf = seal_pdf(&input, &seal_key)?;
        let seal_hash = hex::encode(Sha256::digest(&pdf));
        Ok((pdf, seal_hash))
    })
    .await?
}

/// Flattening invalidates an upload's digital signatures, so the sealed PDF embeds the original.
async fn load_signed_uploads(
    context: &AppContext,
    document_id: &str,
) -> anyhow::Result<Vec<Attachment>> {
    let mut attachments = Vec::new();
    for file in list_files(context.database.reader(), document_id).await? {
        if file.has_digital_signature {
            let bytes =
                tokio::fs::read(get_file_path(context, document_id, &file.storage_key)).await?;
            attachments.push(Attachment {
                name: format!("{}.pdf", file.get_safe_stem()),
                bytes,
            });
        }
    }
    Ok(attachments)
}
