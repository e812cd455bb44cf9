use chrono::{DateTime, Utc};
use sqlx::SqliteConnection;

use super::record::DocumentRecord;
use crate::error::ApiResult;
use crate::jobs::{DocumentTask, Job, enqueue};

/// Enqueues `task` in the transaction of the change that causes it.
pub async fn schedule_task(
    connection: &mut SqliteConnection,
    document: &DocumentRecord,
    task: DocumentTask,
    run_at: DateTime<Utc>,
) -> ApiResult<()> {
    let job = Job::Document {
        document_id: document.id.clone(),
        task,
    };
    Ok(enqueue(connection, &document.agent_id, &job, run_at).await?)
}

/// Enqueues a push to the agent, with `title` above the document's title.
pub async fn schedule_push(
    connection: &mut SqliteConnection,
    document: &DocumentRecord,
    title: String,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let job = Job::SendPush {
        agent_id: document.agent_id.clone(),
        title,
        body: document.title.clone(),
        document_id: document.id.clone(),
    };
    Ok(enqueue(connection, &document.agent_id, &job, now).await?)
}
