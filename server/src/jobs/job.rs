use serde::{Deserialize, Serialize};

use super::Lane;

/// Background work. A job holds no secret, and running it twice is harmless.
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
}

impl Job {
    pub fn get_lane(&self) -> Lane {
        match self {
            Self::SendSignInCode { .. } => Lane::SignIn,
            Self::SendPush { .. } => Lane::Delivery,
            Self::PurgeAccount { .. } => Lane::Maintenance,
        }
    }
}
