//! Stand-ins for the server's external services, shared by the dev server and the API tests.

mod clock;
mod ink;
mod job_queue;
mod journal;
mod mail_catcher;
mod memory_database;
mod push_recorder;

pub use clock::AdjustableClock;
pub use ink::build_submission;
pub use job_queue::{find_due_job, wait_for_due_jobs};
pub use journal::Journal;
pub use mail_catcher::{CaughtAttachment, CaughtEmail, MailCatcher};
pub use memory_database::MemoryDatabase;
pub use push_recorder::{PushRecorder, RecordedPush};
