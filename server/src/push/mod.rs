//! Push notifications.

mod relay;

use async_trait::async_trait;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

pub use relay::PushRelay;

#[async_trait]
pub trait PushGateway: Send + Sync {
    async fn send(&self, message: PushMessage) -> anyhow::Result<()>;
}

/// One notification for every registered device of an agent.
#[derive(Clone, Debug, Serialize, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct PushMessage {
    pub agent_id: String,
    pub devices: Vec<Device>,
    pub title: String,
    pub body: String,
    /// The document that a tap opens.
    pub document_id: String,
}

#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
pub struct Device {
    /// The APNs or FCM device token.
    pub token: String,
    pub platform: DevicePlatform,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(rename_all = "lowercase")]
pub enum DevicePlatform {
    Ios,
    Android,
}
