use chrono::{DateTime, TimeDelta, Utc};
use sqlx::types::Json;
use sqlx::{SqliteConnection, SqliteExecutor, SqlitePool};

use super::{Job, JobQueue};

const MAX_RETRY_DELAY_SECONDS: i64 = 600;

pub struct QueuedJob {
    pub id: i64,
    /// The [`Job`] as JSON. It is parsed when it runs, so an unreadable row blocks no other job.
    pub payload: String,
    pub run_at: DateTime<Utc>,
    pub failed_attempt_count: u32,
}

/// Adds `job` to the queue. It is removed with the agent if it has not run by then.
pub async fn enqueue(
    connection: &mut SqliteConnection,
    agent_id: &str,
    job: &Job,
    run_at: DateTime<Utc>,
) -> sqlx::Result<()> {
    insert_job(connection, Some(agent_id), job, run_at).await
}

pub async fn enqueue_without_agent(
    connection: &mut SqliteConnection,
    job: &Job,
    run_at: DateTime<Utc>,
) -> sqlx::Result<()> {
    insert_job(connection, None, job, run_at).await
}

async fn insert_job(
    connection: &mut SqliteConnection,
    agent_id: Option<&str>,
    job: &Job,
    run_at: DateTime<Utc>,
) -> sqlx::Result<()> {
    let (queue, payload) = (job.get_queue(), Json(job));
    sqlx::query!(
        "INSERT INTO jobs (agent_id, queue, payload, run_at) VALUES (?, ?, ?, ?)",
        agent_id,
        queue,
        payload,
        run_at
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Returns the earliest jobs of `queue`, due or not, up to its concurrency limit.
pub async fn list_upcoming_jobs(
    executor: impl SqliteExecutor<'_>,
    queue: JobQueue,
) -> sqlx::Result<Vec<QueuedJob>> {
    let limit = queue.get_concurrency_limit() as i64;
    sqlx::query_as!(
        QueuedJob,
        r#"SELECT id, payload, run_at AS "run_at: DateTime<Utc>",
                  failed_attempt_count AS "failed_attempt_count: u32"
           FROM jobs WHERE queue = ? ORDER BY run_at, id LIMIT ?"#,
        queue,
        limit
    )
    .fetch_all(executor)
    .await
}

/// Returns the waiting and running jobs of an agent.
pub async fn list_agent_jobs(pool: &SqlitePool, agent_id: &str) -> sqlx::Result<Vec<Job>> {
    let payloads = sqlx::query_scalar!(
        r#"SELECT payload AS "payload: Json<Job>" FROM jobs WHERE agent_id = ?"#,
        agent_id
    )
    .fetch_all(pool)
    .await?;
    Ok(payloads.into_iter().map(|Json(job)| job).collect())
}

pub async fn delete_job(connection: &mut SqliteConnection, job_id: i64) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM jobs WHERE id = ?", job_id)
        .execute(connection)
        .await?;
    Ok(())
}

pub async fn schedule_retry(
    connection: &mut SqliteConnection,
    job: &QueuedJob,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    let run_at = now + compute_retry_delay(job.failed_attempt_count);
    sqlx::query!(
        "UPDATE jobs SET run_at = ?, failed_attempt_count = failed_attempt_count + 1 WHERE id = ?",
        run_at,
        job.id
    )
    .execute(connection)
    .await?;
    Ok(())
}

fn compute_retry_delay(earlier_failure_count: u32) -> TimeDelta {
    let seconds = 2_i64.saturating_pow(earlier_failure_count);
    TimeDelta::seconds(seconds.min(MAX_RETRY_DELAY_SECONDS))
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn retry_delay_doubles_up_to_ten_minutes() {
        let delays =
            [0, 1, 2, 9, 10, u32::MAX].map(|count| compute_retry_delay(count).num_seconds());
        assert_eq!(delays, [1, 2, 4, 512, 600, 600]);
    }
}
