//! The production [`PushGateway`]: a client of a self-hosted gorush server.

use std::time::Duration;

use anyhow::ensure;
use async_trait::async_trait;
use itertools::Itertools;
use serde::Deserialize;
use serde_json::{Value, json};
use url::Url;

use super::{Device, DevicePlatform, PushGateway, PushMessage};

const REQUEST_TIMEOUT: Duration = Duration::from_secs(10);
const GORUSH_PLATFORM_IOS: u8 = 1;
const GORUSH_PLATFORM_ANDROID: u8 = 2;

pub struct PushRelay {
    client: reqwest::Client,
    push_url: Url,
    ios_bundle_id: String,
}

#[derive(Deserialize)]
struct RelayResponse {
    /// One entry per failed device. gorush fills it only when its `core.sync` setting is on.
    logs: Option<Vec<RelayFailure>>,
}

#[derive(Deserialize)]
struct RelayFailure {
    error: String,
}

impl PushRelay {
    pub fn new(push_url: Url, ios_bundle_id: String) -> reqwest::Result<Self> {
        Ok(Self {
            client: reqwest::Client::builder()
                .timeout(REQUEST_TIMEOUT)
                .no_proxy()
                .build()?,
            push_url,
            ios_bundle_id,
        })
    }

    fn build_notification(&self, message: &PushMessage, device: &Device) -> Value {
        // On Android, a `topic` would broadcast to the FCM topic of that name.
        let (platform, topic) = match device.platform {
            DevicePlatform::Ios => (GORUSH_PLATFORM_IOS, Some(&self.ios_bundle_id)),
            DevicePlatform::Android => (GORUSH_PLATFORM_ANDROID, None),
        };
        json!({
            "tokens": [device.token],
            "platform": platform,
            "topic": topic,
            "title": message.title,
            "message": message.body,
            "priority": "high",
            "sound": "default",
            "data": { "documentId": message.document_id },
        })
    }

    async fn post_notifications(&self, message: &PushMessage) -> reqwest::Result<RelayResponse> {
        let notifications = message
            .devices
            .iter()
            .map(|device| self.build_notification(message, device))
            .collect_vec();
        self.client
            .post(self.push_url.clone())
            .json(&json!({ "notifications": notifications }))
            .send()
            .await?
            .error_for_status()?
            .json()
            .await
    }
}

#[async_trait]
impl PushGateway for PushRelay {
    async fn send(&self, message: PushMessage) -> anyhow::Result<()> {
        // The URL can hold credentials, and the error is logged.
        let response = self
            .post_notifications(&message)
            .await
            .map_err(reqwest::Error::without_url)?;
        let failures = response.logs.unwrap_or_default();
        ensure!(
            failures.is_empty(),
            "the relay reported: {}",
            failures.iter().map(|failure| &failure.error).join("; ")
        );
        Ok(())
    }
}
