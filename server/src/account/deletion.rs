//! Account deletion: access ends at once, and a job removes the data after the last pending email.

use chrono::{DateTime, TimeDelta, Utc};
use sqlx::SqliteConnection;

use crate::auth::CurrentAgent;
use crate::context::AppContext;
use crate::error::ApiResult;
use crate::jobs::{self, Job};
use crate::request_metadata::RequestMetadata;
use crate::{documents, storage};

/// How long the purge waits for pending seals and emails to signers.
const MAX_PURGE_DELAY: TimeDelta = TimeDelta::hours(24);
const MIN_RECHECK_DELAY: TimeDelta = TimeDelta::milliseconds(250);
const MAX_RECHECK_DELAY: TimeDelta = TimeDelta::minutes(10);
/// Bounds how long one transaction of the purge holds the write lock.
const DOCUMENTS_PER_TRANSACTION: u32 = 10;

pub async fn delete_account(
    context: &AppContext,
    agent: &CurrentAgent,
    metadata: &RequestMetadata,
) -> ApiResult<()> {
    let mut transaction = context.database.begin_write().await?;
    let now = context.now();
    documents::void_sent_documents(&mut transaction, &agent.id, metadata, now).await?;
    delete_links(&mut transaction, &agent.id).await?;
    sqlx::query!(
        "UPDATE agents SET deleted_at = ?, password_hash = NULL WHERE id = ?",
        now,
        agent.id
    )
    .execute(&mut *transaction)
    .await?;
    sqlx::query!("DELETE FROM sessions WHERE agent_id = ?", agent.id)
        .execute(&mut *transaction)
        .await?;
    sqlx::query!("DELETE FROM sign_in_codes WHERE email = ?", agent.email)
        .execute(&mut *transaction)
        .await?;
    // The job has no agent, so that it can still be retried after deleting the agent's row.
    let job = Job::PurgeAccount {
        agent_id: agent.id.clone(),
    };
    jobs::enqueue_without_agent(&mut transaction, &job, now).await?;
    Ok(transaction.commit().await?)
}

/// Keeps the links of voided documents, which show nothing but the void notice.
async fn delete_links(connection: &mut SqliteConnection, agent_id: &str) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM link_tokens WHERE party_id IN (
             SELECT parties.id FROM documents JOIN parties ON parties.document_id = documents.id
             WHERE documents.agent_id = ? AND documents.status != 'voided')",
        agent_id
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!(
        "DELETE FROM download_tokens
         WHERE document_id IN (SELECT id FROM documents WHERE agent_id = ?)",
        agent_id
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Handles [`Job::PurgeAccount`].
pub async fn purge_account(context: &AppContext, agent_id: &str) -> anyhow::Result<()> {
    if let Some(run_at) = find_recheck_time(context, agent_id).await? {
        let mut transaction = context.database.begin_write().await?;
        let job = Job::PurgeAccount {
            agent_id: agent_id.to_owned(),
        };
        jobs::enqueue_without_agent(&mut transaction, &job, run_at).await?;
        return Ok(transaction.commit().await?);
    }

    while purge_document_batch(context, agent_id).await? > 0 {}
    let mut transaction = context.database.begin_write().await?;
    sqlx::query!("DELETE FROM agents WHERE id = ?", agent_id)
        .execute(&mut *transaction)
        .await?;
    transaction.commit().await?;
    Ok(context.database.truncate_log().await?)
}

/// Returns when to try again, or `None` if the purge can proceed.
async fn find_recheck_time(
    context: &AppContext,
    agent_id: &str,
) -> sqlx::Result<Option<DateTime<Utc>>> {
    let deleted_at = sqlx::query_scalar!(
        r#"SELECT deleted_at AS "deleted_at!: DateTime<Utc>" FROM agents WHERE id = ?"#,
        agent_id
    )
    .fetch_optional(context.database.reader())
    .await?;
    let Some(deleted_at) = deleted_at else {
        return Ok(None);
    };

    let (now, deadline) = (context.now(), deleted_at + MAX_PURGE_DELAY);
    if now >= deadline || !has_pending_delivery(context, agent_id).await? {
        return Ok(None);
    }
    let delay = (now - deleted_at).clamp(MIN_RECHECK_DELAY, MAX_RECHECK_DELAY);
    Ok(Some(deadline.min(now + delay)))
}

async fn has_pending_delivery(context: &AppContext, agent_id: &str) -> sqlx::Result<bool> {
    let pending_jobs = jobs::list_agent_jobs(context.database.reader(), agent_id).await?;
    // A download link issued after the deletion replaces an attachment that was too large.
    let has_download_link = sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT 1 FROM documents JOIN download_tokens ON document_id = documents.id
                          WHERE agent_id = ?) AS "has_download_link!: bool""#,
        agent_id
    )
    .fetch_one(context.database.reader())
    .await?;
    Ok(has_download_link || pending_jobs.iter().any(Job::blocks_purge))
}

/// Returns the number of documents removed. If the server stops between the commit and the
/// removal of the files, start-up removes them as orphans.
async fn purge_document_batch(context: &AppContext, agent_id: &str) -> anyhow::Result<usize> {
    let mut transaction = context.database.begin_write().await?;
    let document_ids = sqlx::query_scalar!(
        "DELETE FROM documents
         WHERE id IN (SELECT id FROM documents WHERE agent_id = ? LIMIT ?)
         RETURNING id",
        agent_id,
        DOCUMENTS_PER_TRANSACTION
    )
    .fetch_all(&mut *transaction)
    .await?;
    transaction.commit().await?;

    for document_id in &document_ids {
        storage::remove_directory(context.storage.get_document_directory(document_id)).await?;
    }
    Ok(document_ids.len())
}
