use sqlx::SqliteConnection;
use tempfile::TempDir;

use super::create::{NewDocument, insert_document};
use super::detection::end_detection;
use super::uncommitted_files::UncommittedFiles;
use crate::context::AppContext;
use crate::documents::copy_recipient::{list_copy_recipients, replace_copy_recipients};
use crate::documents::field::{insert_fields, list_fields};
use crate::documents::file::{get_file_path, list_storage_keys};
use crate::documents::markup::{insert_markups, list_markups};
use crate::documents::party::{insert_party, list_parties};
use crate::documents::record::DocumentRecord;
use crate::documents::search_index::update_search_index;
use crate::documents::status::{Transition, apply_transition};
use crate::error::ApiResult;
use crate::request_metadata::RequestMetadata;
use crate::token::generate_id;

/// Creates a draft with the pages, fields, markups and parties of `source`, and returns its id.
pub async fn copy_to_draft(
    context: &AppContext,
    source: &DocumentRecord,
    request: &RequestMetadata,
) -> ApiResult<String> {
    if source.status.is_draft() {
        return Err(source.status.to_conflict());
    }
    let id = generate_id();
    let staging_directory = link_pdfs(context, source).await?;
    let mut files = UncommittedFiles::default();
    files
        .move_path(
            staging_directory.path(),
            context.storage.get_document_directory(&id),
        )
        .await?;

    let mut transaction = context.database.begin_write().await?;
    let new_document = NewDocument {
        id: &id,
        agent_id: &source.agent_id,
        title: &source.title,
        source_key: &source.source_key,
    };
    insert_document(&mut transaction, new_document, request, context.now()).await?;
    copy_pages(&mut transaction, source, &id).await?;
    copy_preparation(&mut transaction, &source.id, &id).await?;
    apply_transition(&mut transaction, &id, Transition::Upload).await?;
    end_detection(&mut transaction, &id).await?;
    update_search_index(&mut transaction, &id).await?;
    files.commit_with(transaction).await?;
    Ok(id)
}

/// Hard links store each PDF once, and either document can be deleted without the other.
async fn link_pdfs(context: &AppContext, source: &DocumentRecord) -> ApiResult<TempDir> {
    let directory = context.storage.create_temporary_directory()?;
    for key in list_storage_keys(context.database.reader(), &source.id).await? {
        tokio::fs::hard_link(
            get_file_path(context, &source.id, &key),
            directory.path().join(key),
        )
        .await?;
    }
    Ok(directory)
}

async fn copy_pages(
    connection: &mut SqliteConnection,
    source: &DocumentRecord,
    target_id: &str,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO document_files (document_id, first_page, page_count, name, storage_key,
                                     byte_count, sha256, has_digital_signature, widgets)
         SELECT ?, first_page, page_count, name, storage_key, byte_count, sha256,
                has_digital_signature, widgets
         FROM document_files WHERE document_id = ?",
        target_id,
        source.id,
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!(
        "INSERT INTO pages (document_id, page, width, height, rotation)
         SELECT ?, page, width, height, rotation FROM pages WHERE document_id = ?",
        target_id,
        source.id,
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!(
        "UPDATE documents SET page_count = ? WHERE id = ?",
        source.page_count,
        target_id
    )
    .execute(connection)
    .await?;
    Ok(())
}

async fn copy_preparation(
    connection: &mut SqliteConnection,
    source_id: &str,
    target_id: &str,
) -> sqlx::Result<()> {
    let fields = list_fields(&mut *connection, source_id).await?;
    insert_fields(connection, target_id, &fields).await?;
    let markups = list_markups(&mut *connection, source_id).await?;
    insert_markups(connection, target_id, &markups).await?;
    for party in list_parties(&mut *connection, source_id).await? {
        insert_party(connection, target_id, &party.into()).await?;
    }
    let recipients = list_copy_recipients(&mut *connection, source_id).await?;
    let emails: Vec<String> = recipients
        .into_iter()
        .map(|recipient| recipient.email)
        .collect();
    replace_copy_recipients(connection, target_id, &emails).await
}
