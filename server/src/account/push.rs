use crate::auth::CurrentAgent;
use crate::context::AppContext;
use crate::error::{ApiError, ApiResult};
use crate::push::{Device, DevicePlatform, PushMessage};
use crate::token::generate_id;

const MAX_DEVICE_TOKEN_LENGTH: usize = 4096;

/// Binds the token to the current session, replacing the session's earlier token and taking it
/// from whoever used the device before.
pub async fn register_device(
    context: &AppContext,
    agent: &CurrentAgent,
    device: Device,
) -> ApiResult<()> {
    let is_valid = (1..=MAX_DEVICE_TOKEN_LENGTH).contains(&device.token.len())
        && device.token.bytes().all(|byte| byte.is_ascii_graphic());
    if !is_valid {
        let message = "This phone couldn't be registered for notifications.";
        return Err(ApiError::invalid("invalid_device_token", message));
    }

    let (id, now) = (generate_id(), context.now());
    let mut transaction = context.database.begin_write().await?;
    // Selecting from `sessions` inserts nothing if a concurrent sign-out has ended the session.
    sqlx::query!(
        "INSERT OR REPLACE INTO device_tokens (id, agent_id, session_id, token, platform, updated_at)
         SELECT ?, agent_id, id, ?, ?, ? FROM sessions WHERE id = ?",
        id,
        device.token,
        device.platform,
        now,
        agent.session_id
    )
    .execute(&mut *transaction)
    .await?;
    Ok(transaction.commit().await?)
}

/// Handles `Job::SendPush`. A failed delivery is logged and not retried.
pub async fn send_push(
    context: &AppContext,
    agent_id: &str,
    title: &str,
    body: &str,
    document_id: &str,
) -> anyhow::Result<()> {
    let Some(gateway) = &context.push_gateway else {
        return Ok(());
    };
    let devices = list_subscribed_devices(context, agent_id).await?;
    if devices.is_empty() {
        return Ok(());
    }
    let message = PushMessage {
        agent_id: agent_id.to_owned(),
        devices,
        title: title.to_owned(),
        body: body.to_owned(),
        document_id: document_id.to_owned(),
    };
    if let Err(error) = gateway.send(message).await {
        tracing::warn!(error = format!("{error:#}"), agent_id, "push failed");
    }
    Ok(())
}

async fn list_subscribed_devices(
    context: &AppContext,
    agent_id: &str,
) -> sqlx::Result<Vec<Device>> {
    let now = context.now();
    sqlx::query_as!(
        Device,
        r#"SELECT device_tokens.token, device_tokens.platform AS "platform: DevicePlatform"
           FROM device_tokens
           JOIN agents ON agents.id = device_tokens.agent_id
           JOIN sessions ON sessions.id = device_tokens.session_id
           WHERE agents.id = ? AND agents.push_enabled AND sessions.expires_at > ?"#,
        agent_id,
        now
    )
    .fetch_all(context.database.reader())
    .await
}
