use std::sync::atomic::{AtomicBool, Ordering};

use anyhow::ensure;
use async_trait::async_trait;
use chrono::{DateTime, Utc};
use curbsign::push::{PushGateway, PushMessage};
use serde::{Deserialize, Serialize};

use crate::Journal;

#[derive(Clone, Debug, Serialize, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct RecordedPush {
    pub sent_at: DateTime<Utc>,
    #[serde(flatten)]
    pub message: PushMessage,
}

/// A [`PushGateway`] that keeps messages instead of sending them.
#[derive(Default)]
pub struct PushRecorder {
    pushes: Journal<RecordedPush>,
    is_down: AtomicBool,
}

impl PushRecorder {
    pub fn new(pushes: Journal<RecordedPush>) -> Self {
        Self {
            pushes,
            is_down: AtomicBool::new(false),
        }
    }

    /// Returns the recorded pushes, oldest first.
    pub fn list_pushes(&self) -> Vec<RecordedPush> {
        self.pushes.list_entries(|_| true)
    }

    /// While `is_down`, every delivery fails.
    pub fn set_down(&self, is_down: bool) {
        self.is_down.store(is_down, Ordering::SeqCst);
    }
}

#[async_trait]
impl PushGateway for PushRecorder {
    async fn send(&self, message: PushMessage) -> anyhow::Result<()> {
        ensure!(
            !self.is_down.load(Ordering::SeqCst),
            "the push relay is down"
        );
        let sent_at = Utc::now();
        Ok(self
            .pushes
            .append_entry(RecordedPush { sent_at, message })?)
    }
}
