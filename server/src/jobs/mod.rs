//! The persisted job queue. A job is enqueued in the transaction of the change that causes it.

mod job;
mod lane;
mod queue;

pub use job::*;
pub use lane::Lane;
pub use queue::{
    QueuedJob, delete_job, enqueue, enqueue_without_agent, list_agent_jobs, list_upcoming_jobs,
    schedule_retry,
};
