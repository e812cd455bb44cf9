//! Synchronization with the job worker.

use curbsign::context::AppContext;
use curbsign::jobs::{self, JobQueue, QueuedJob};

/// Returns once the running worker has finished every job in `queues` that is due.
pub async fn wait_for_due_jobs(context: &AppContext, queues: &[JobQueue]) -> sqlx::Result<()> {
    // The worker checks the queue after every commit, so this makes it notice an adjusted clock.
    context.database.begin_write().await?.commit().await?;
    let mut commits = context.database.subscribe_to_commits();
    while find_due_job(context, queues).await?.is_some() {
        commits.changed().await.expect("`context` owns the sender");
    }
    Ok(())
}

/// Returns the job in `queues` that has been due for longest.
pub async fn find_due_job(
    context: &AppContext,
    queues: &[JobQueue],
) -> sqlx::Result<Option<QueuedJob>> {
    // One snapshot, so that a job which enqueues another in a different queue is not missed.
    let mut snapshot = context.database.reader().begin().await?;
    let mut upcoming_jobs = Vec::new();
    for &queue in queues {
        upcoming_jobs.extend(jobs::list_upcoming_jobs(&mut *snapshot, queue).await?);
    }
    Ok(upcoming_jobs
        .into_iter()
        .filter(|job| job.run_at <= context.now())
        .min_by_key(|job| (job.run_at, job.id)))
}
