//! Synchronization with the job worker.

use curbsign::context::AppContext;
use curbsign::jobs::{self, Lane, QueuedJob};

/// Returns once the running worker has finished every job in `lanes` that is due.
pub async fn wait_for_due_jobs(context: &AppContext, lanes: &[Lane]) -> sqlx::Result<()> {
    // The worker checks the queue after every commit, so this makes it notice an adjusted clock.
    context.database.begin_write().await?.commit().await?;
    let mut commits = context.database.subscribe_to_commits();
    while find_due_job(context, lanes).await?.is_some() {
        commits.changed().await.expect("`context` owns the sender");
    }
    Ok(())
}

/// Returns the job in `lanes` that has been due for longest.
pub async fn find_due_job(context: &AppContext, lanes: &[Lane]) -> sqlx::Result<Option<QueuedJob>> {
    // One snapshot, so that a job which enqueues another in a different lane is not missed.
    let mut snapshot = context.database.reader().begin().await?;
    let mut upcoming_jobs = Vec::new();
    for &lane in lanes {
        upcoming_jobs.extend(jobs::list_upcoming_jobs(&mut *snapshot, lane).await?);
    }
    Ok(upcoming_jobs
        .into_iter()
        .filter(|job| job.run_at <= context.now())
        .min_by_key(|job| (job.run_at, job.id)))
}
