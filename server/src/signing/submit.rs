use chrono::{DateTime, Utc};
use sqlx::SqliteConnection;
use sqlx::types::Json;
use tokio::sync::Semaphore;

use super::access::SignerAccess;
use super::date::SignerLocale;
use super::submission::{SignerEntries, Submission};
use super::view::record_first_view;
use crate::audit::{AuditEventType, NewEvent, append_event, metadata_key};
use crate::context::AppContext;
use crate::documents::field::{FieldType, list_fields};
use crate::documents::invitation::invite_next_parties;
use crate::documents::link::Channel;
use crate::documents::page::list_pages;
use crate::documents::party::{PartyRecord, list_parties};
use crate::documents::record::DocumentRecord;
use crate::documents::schedule::{schedule_push, schedule_task};
use crate::documents::status::{Transition, apply_transition};
use crate::error::ApiResult;
use crate::jobs::{DocumentTask, Notice};
use crate::low_priority::spawn_low_priority;
use crate::request_metadata::RequestMetadata;
use crate::web::DISCLOSURE_VERSION;

/// Bounds the memory that decoded signature images take at one time.
static DECODING_PERMITS: Semaphore = Semaphore::const_new(2);

/// Records a party's signature. A repeated request changes nothing and succeeds.
pub async fn submit_signature(
    context: &AppContext,
    access: &SignerAccess,
    entries: SignerEntries,
    locale: &SignerLocale,
    metadata: &RequestMetadata,
) -> ApiResult<()> {
    if access.party.has_signed() {
        return Ok(());
    }
    let submission = parse_submission(context, access, entries).await?;

    let mut transaction = context.database.begin_write().await?;
    let now = context.now();
    let access = access.reload(&mut transaction, now).await?;
    let SignerAccess {
        document, party, ..
    } = &access;
    if party.has_signed() {
        return Ok(());
    }
    party.require_can_sign(document, now)?;
    record_first_view(&mut transaction, &access, metadata, now).await?;
    record_signature(
        &mut transaction,
        &access,
        &submission,
        locale,
        metadata,
        now,
    )
    .await?;

    schedule_push(
        &mut transaction,
        document,
        format!("{} signed", party.name),
        now,
    )
    .await?;
    if access.channel == Channel::InPerson {
        let notice = Notice::SignedInPerson {
            party_id: party.id.clone(),
        };
        schedule_task(
            &mut transaction,
            document,
            DocumentTask::SendNotice(notice),
            now,
        )
        .await?;
    }
    if list_parties(&mut *transaction, &document.id)
        .await?
        .iter()
        .all(PartyRecord::has_signed)
    {
        complete_document(&mut transaction, document, metadata, now).await?;
    } else {
        invite_next_parties(&mut transaction, document, now).await?;
        schedule_task(
            &mut transaction,
            document,
            DocumentTask::RenderFirstPage,
            now,
        )
        .await?;
    }
    Ok(transaction.commit().await?)
}

async fn parse_submission(
    context: &AppContext,
    access: &SignerAccess,
    entries: SignerEntries,
) -> ApiResult<Submission> {
    let mut fields = list_fields(context.database.reader(), &access.document.id).await?;
    fields.retain(|field| field.belongs_to(&access.party.id));
    let pages = list_pages(context.database.reader(), &access.document).await?;
    let _permit = DECODING_PERMITS
        .acquire()
        .await
        .map_err(anyhow::Error::from)?;
    spawn_low_priority(move || Submission::parse(&entries, &fields, &pages))
        .await
        .map_err(anyhow::Error::from)?
}

async fn record_signature(
    connection: &mut SqliteConnection,
    access: &SignerAccess,
    submission: &Submission,
    locale: &SignerLocale,
    metadata: &RequestMetadata,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let time_zone = locale.get_time_zone(access.document.get_time_zone());
    let date_text = locale.format_date(now, time_zone)?;
    store_values(connection, &access.party, submission, &date_text).await?;

    let time_zone_name = time_zone.name();
    sqlx::query!(
        "UPDATE parties SET status = 'signed', signed_at = ?, signing_channel = ?, time_zone = ?
         WHERE id = ?",
        now,
        access.channel,
        time_zone_name,
        access.party.id,
    )
    .execute(&mut *connection)
    .await?;

    let event = access
        .create_event(AuditEventType::Signed, metadata, now)
        .with_metadata(metadata_key::DISCLOSURE_VERSION, DISCLOSURE_VERSION)
        .with_metadata(
            metadata_key::SIGNATURE_METHOD,
            submission.get_method(FieldType::Signature),
        )
        .with_metadata(
            metadata_key::INITIALS_METHOD,
            submission.get_method(FieldType::Initials),
        )
        .with_metadata(metadata_key::TIME_ZONE, time_zone_name)
        .with_metadata(
            metadata_key::VALUES_HASH,
            submission.compute_hash(&date_text).as_str(),
        );
    Ok(append_event(connection, &access.document.id, event).await?)
}

async fn store_values(
    connection: &mut SqliteConnection,
    party: &PartyRecord,
    submission: &Submission,
    date_text: &str,
) -> sqlx::Result<()> {
    let values = Json(submission.get_values(date_text));
    sqlx::query!(
        "UPDATE fields SET value = submitted.value FROM json_each(?) AS submitted
         WHERE document_id = ? AND fields.id = submitted.key",
        values,
        party.document_id,
    )
    .execute(&mut *connection)
    .await?;
    for (field_type, ink) in &submission.inks {
        let png = ink.image.as_png();
        sqlx::query!(
            "INSERT INTO ink_images (party_id, field_type, png) VALUES (?, ?, ?)",
            party.id,
            field_type,
            png
        )
        .execute(&mut *connection)
        .await?;
    }
    Ok(())
}

async fn complete_document(
    connection: &mut SqliteConnection,
    document: &DocumentRecord,
    metadata: &RequestMetadata,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    apply_transition(connection, &document.id, Transition::Complete).await?;
    sqlx::query!(
        "UPDATE documents SET completed_at = ? WHERE id = ?",
        now,
        document.id
    )
    .execute(&mut *connection)
    .await?;
    let event = NewEvent::new(AuditEventType::Completed, now).with_request(metadata);
    append_event(connection, &document.id, event).await?;
    schedule_task(connection, document, DocumentTask::Seal, now).await
}
