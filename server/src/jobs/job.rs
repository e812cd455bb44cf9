use serde::{Deserialize, Serialize};

use super::Lane;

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
    pub fn get_lane(&self) -> Lane {
        match self {
            Self::SendSignInCode { .. } => Lane::SignIn,
            Self::SendPush { .. } => Lane::Delivery,
            Self::PurgeAccount { .. } => Lane::Maintenance,
            Self::Document { task, .. } => task.get_lane(),
        }
    }

    /// Tells whether the purge of a deleted account waits for this job.
    pub fn is_owed_to_signers(&self) -> bool {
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
    fn get_lane(&self) -> Lane {
        match self {
            Self::Detect { .. } => Lane::Detection,
            Self::RenderFirstPage | Self::Seal => Lane::Pdf,
            Self::SendLink { .. } | Self::SendNotice(_) | Self::SendCompletion { .. } => {
                Lane::Delivery
            }
            Self::RemindBeforeDeadline { .. } | Self::ApplyExpiry => Lane::Maintenance,
        }
    }
}
