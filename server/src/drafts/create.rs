use chrono::{DateTime, Utc};
use sqlx::SqliteConnection;

use super::add_files::{find_repeated_upload, record_upload};
use super::normalize::normalize_upload;
use super::uncommitted_files::UncommittedFiles;
use super::upload::{Upload, parse_title};
use crate::audit::{AuditEventType, GENESIS_HASH, NewEvent, append_event};
use crate::context::AppContext;
use crate::documents::record::{DocumentRecord, get_document};
use crate::documents::search_index::update_search_index;
use crate::error::ApiResult;
use crate::request_metadata::RequestMetadata;
use crate::token::generate_id;

pub struct NewDocument<'a> {
    pub id: &'a str,
    pub agent_id: &'a str,
    pub title: &'a str,
    pub source_key: &'a str,
}

/// Creates a draft from `upload`, starts its detection and returns its id.
pub async fn create_draft(
    context: &AppContext,
    agent_id: &str,
    upload: Upload,
    request: &RequestMetadata,
) -> ApiResult<String> {
    let title = parse_title(upload.form.title.as_deref().unwrap_or_default())?;
    let reader = context.database.reader();
    if let Some(existing_id) = find_repeated_upload(reader, agent_id, &upload).await? {
        return Ok(existing_id);
    }
    let normalized = normalize_upload(context, upload, None).await?;
    let id = generate_id();
    let mut files = UncommittedFiles::default();
    files
        .move_path(
            normalized.upload.directory.path(),
            context.storage.get_document_directory(&id),
        )
        .await?;

    let mut transaction = context.database.begin_write().await?;
    // A concurrent retry can have committed during normalization.
    if let Some(existing_id) =
        find_repeated_upload(&mut *transaction, agent_id, &normalized.upload).await?
    {
        return Ok(existing_id);
    }
    let now = context.now();
    let new_document = NewDocument {
        id: &id,
        agent_id,
        title: &title,
        source_key: &normalized.source_key,
    };
    let document = insert_document(&mut transaction, new_document, request, now).await?;
    record_upload(&mut transaction, &document, &normalized, now).await?;
    update_search_index(&mut transaction, &id).await?;
    files.commit_with(transaction).await?;
    Ok(id)
}

/// Inserts a document without pages, with its `created` event.
pub async fn insert_document(
    connection: &mut SqliteConnection,
    document: NewDocument<'_>,
    request: &RequestMetadata,
    now: DateTime<Utc>,
) -> ApiResult<DocumentRecord> {
    sqlx::query!(
        "INSERT INTO documents
             (id, agent_id, title, status, source_key, created_at, last_event_at, last_audit_hash)
         VALUES (?1, ?2, ?3, 'draft', ?4, ?5, ?5, ?6)",
        document.id,
        document.agent_id,
        document.title,
        document.source_key,
        now,
        GENESIS_HASH,
    )
    .execute(&mut *connection)
    .await?;
    let event = NewEvent::new(AuditEventType::Created, now).with_request(request);
    append_event(connection, document.id, event).await?;
    get_document(connection, document.id).await
}
