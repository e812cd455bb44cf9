//! Runs queued jobs.
//!
//! A job's row stays unchanged while it runs, so start-up resumes an interrupted job at once.

use std::collections::HashSet;
use std::panic::AssertUnwindSafe;
use std::time::Duration;

use anyhow::{Context, anyhow};
use futures_util::FutureExt;
use futures_util::future::join_all;
use tokio::task::JoinSet;
use tokio::time::sleep;
use tokio_util::sync::CancellationToken;

use crate::context::AppContext;
use crate::dispatch::run_job;
use crate::jobs::{self, Job, JobQueue, QueuedJob};

/// Bounds how late a job starts after the system clock has jumped.
const MAX_POLL_INTERVAL: Duration = Duration::from_secs(30);
const DATABASE_RETRY_INTERVAL: Duration = Duration::from_secs(1);

/// Runs jobs as they become due. After `shutdown`, returns once the running jobs have ended.
pub async fn run_worker(context: AppContext, shutdown: CancellationToken) {
    join_all(JobQueue::ALL.map(|queue| QueueWorker::new(context.clone(), queue).run(&shutdown)))
        .await;
}

struct QueueWorker {
    context: AppContext,
    queue: JobQueue,
    /// Each task returns the id of its job.
    tasks: JoinSet<i64>,
    running_job_ids: HashSet<i64>,
}

impl QueueWorker {
    fn new(context: AppContext, queue: JobQueue) -> Self {
        Self {
            context,
            queue,
            tasks: JoinSet::new(),
            running_job_ids: HashSet::new(),
        }
    }

    async fn run(mut self, shutdown: &CancellationToken) {
        let mut commits = self.context.database.subscribe_to_commits();
        while !shutdown.is_cancelled() {
            let delay = self.start_due_jobs().await.unwrap_or_else(|error| {
                tracing::error!(%error, queue = ?self.queue, "cannot read the job queue");
                DATABASE_RETRY_INTERVAL
            });
            tokio::select! {
                Some(Ok(job_id)) = self.tasks.join_next() => {
                    self.running_job_ids.remove(&job_id);
                }
                _ = commits.changed(), if self.has_capacity() => {}
                () = sleep(delay) => {}
                () = shutdown.cancelled() => {}
            }
        }
        self.tasks.join_all().await;
    }

    /// Starts due jobs up to the queue's limit and returns the delay until the next check.
    async fn start_due_jobs(&mut self) -> sqlx::Result<Duration> {
        for job in jobs::list_upcoming_jobs(self.context.database.reader(), self.queue).await? {
            let delay = (job.run_at - self.context.now())
                .to_std()
                .unwrap_or_default();
            if !delay.is_zero() {
                return Ok(delay.min(MAX_POLL_INTERVAL));
            }
            if self.has_capacity() && self.running_job_ids.insert(job.id) {
                let context = self.context.clone();
                self.tasks.spawn(async move {
                    execute_job(&context, &job).await;
                    job.id
                });
            }
        }
        Ok(MAX_POLL_INTERVAL)
    }

    fn has_capacity(&self) -> bool {
        self.running_job_ids.len() < self.queue.get_concurrency_limit()
    }
}

/// Runs `job` once, then deletes it or schedules its retry.
#[tracing::instrument(name = "job", skip_all, fields(job_id = job.id))]
pub async fn execute_job(context: &AppContext, job: &QueuedJob) {
    let result = run_payload(context, &job.payload).await;
    if let Err(error) = &result {
        let attempt = job.failed_attempt_count + 1;
        tracing::warn!(error = format!("{error:#}"), attempt, "job failed");
    }
    // Returning with the row unchanged would run the job again at once, and resend its email
    // for as long as the disk is full.
    while let Err(error) = record_result(context, job, &result).await {
        tracing::error!(%error, "cannot record the job's result");
        sleep(DATABASE_RETRY_INTERVAL).await;
    }
}

async fn run_payload(context: &AppContext, payload: &str) -> anyhow::Result<()> {
    let job: Job = serde_json::from_str(payload).context("cannot parse the job's payload")?;
    AssertUnwindSafe(run_job(context, &job))
        .catch_unwind()
        .await
        .unwrap_or_else(|_| Err(anyhow!("the job panicked")))
}

async fn record_result(
    context: &AppContext,
    job: &QueuedJob,
    result: &anyhow::Result<()>,
) -> sqlx::Result<()> {
    let mut transaction = context.database.begin_write().await?;
    match result {
        Ok(()) => jobs::delete_job(&mut transaction, job.id).await?,
        Err(_) => jobs::schedule_retry(&mut transaction, job, context.now()).await?,
    }
    transaction.commit().await
}
