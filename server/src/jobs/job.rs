use serde::{Deserialize, Serialize};

use super::JobQueue;

/// With the concurrency limit of [`JobQueue::Completion`], bounds its attachment bytes in memory.
const MAX_SMALL_ATTACHMENT_BYTES: usize = 4 * 1024 * 1024;

/// Background work. A job holds no secret, and running it twice changes nothing that is stored.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize)]
#[serde(tag = "type", rename_all = "snake_case")]
pub enum Job {
    SendSignInCode {
        code_id: String,
    },
    SendPush {
        agent_id: String,
        title: String,
        body: String,
        document_id: String,
    },
    PurgeAccount {
        agent_id: String,
    },
    /// Dropped if the document has been deleted.
    Document {
        document_id: String,
        task: DocumentTask,
    },
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum DocumentTask {
    /// Obsolete once the document no longer has `page_count` pages.
    Detect {
        page_count: u32,
    },
    RenderFirstPage,
    SendLink {
        party_id: String,
        generation: u32,
        is_reminder: bool,
    },
    SendNotice(Notice),
    RemindBeforeDeadline {
        reminder_number: u32,
    },
    ApplyExpiry,
    Seal,
    SendCompletion {
        addressee_index: usize,
        attachment_byte_count: usize,
    },
}

/// An email that has neither a signing link nor an attachment.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum Notice {
    Voided { party_id: String },
    SignedInPerson { party_id: String },
    Declined { party_id: String },
    LinkExpired { party_id: String },
    DocumentExpired,
    DeadlinePassed,
}

impl Job {
    pub fn get_queue(&self) -> JobQueue {
        match self {
            Self::SendSignInCode { .. } => JobQueue::SignIn,
            Self::SendPush { .. } => JobQueue::Delivery,
            Self::PurgeAccount { .. } => JobQueue::Maintenance,
            Self::Document { task, .. } => task.get_queue(),
        }
    }

    /// Tells whether the purge of a deleted account waits for this job.
    pub fn blocks_purge(&self) -> bool {
        let Self::Document { task, .. } = self else {
            return false;
        };
        matches!(
            task,
            DocumentTask::Seal
                | DocumentTask::SendCompletion { .. }
                | DocumentTask::SendNotice(Notice::Voided { .. } | Notice::SignedInPerson { .. })
        )
    }
}

impl DocumentTask {
    fn get_queue(&self) -> JobQueue {
        match self {
            Self::Detect { .. } => JobQueue::Detection,
            Self::RenderFirstPage | Self::Seal => JobQueue::Pdf,
            Self::SendLink { .. } | Self::SendNotice(_) => JobQueue::Delivery,
            Self::SendCompletion {
                attachment_byte_count: ..=MAX_SMALL_ATTACHMENT_BYTES,
                ..
            } => JobQueue::Completion,
            Self::SendCompletion { .. } => JobQueue::LargeCompletion,
            Self::RemindBeforeDeadline { .. } | Self::ApplyExpiry => JobQueue::Maintenance,
        }
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn only_small_attachments_are_sent_in_parallel() {
        let byte_counts = [MAX_SMALL_ATTACHMENT_BYTES, MAX_SMALL_ATTACHMENT_BYTES + 1];
        let limits = byte_counts.map(|attachment_byte_count| {
            let task = DocumentTask::SendCompletion {
                addressee_index: 0,
                attachment_byte_count,
            };
            task.get_queue().get_concurrency_limit()
        });
        assert_eq!(limits, [8, 1]);
    }
}
