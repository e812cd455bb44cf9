//! The persisted job queues. A job is enqueued in the transaction of the change that causes it.

mod job;
mod queue;
mod store;

pub use job::*;
pub use queue::JobQueue;
pub use store::{
    QueuedJob, delete_job, enqueue, enqueue_without_agent, list_agent_jobs, list_upcoming_jobs,
    schedule_retry,
};
