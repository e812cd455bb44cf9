//! Links for signing on the agent's phone. They are never the links that parties get by email.

use chrono::{DateTime, TimeDelta, Utc};
use serde::Serialize;
use utoipa::ToSchema;

use crate::context::AppContext;
use crate::documents::link::{Channel, issue_link};
use crate::documents::party::get_party;
use crate::documents::record::get_document;
use crate::error::ApiResult;

const SESSION_LIFETIME: TimeDelta = TimeDelta::minutes(30);

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SigningSession {
    url: String,
    expires_at: DateTime<Utc>,
}

pub async fn start_session(
    context: &AppContext,
    document_id: &str,
    party_id: &str,
) -> ApiResult<SigningSession> {
    let mut transaction = context.database.begin_write().await?;
    let now = context.now();
    let document = get_document(&mut *transaction, document_id).await?;
    let party = get_party(&mut *transaction, document_id, party_id).await?;
    party.require_can_sign(&document, now)?;
    let channel = if party.email == document.agent_email {
        Channel::Agent
    } else {
        Channel::InPerson
    };
    let expires_at = now + SESSION_LIFETIME;
    let path = issue_link(&mut transaction, &party, channel, expires_at).await?;
    transaction.commit().await?;
    Ok(SigningSession {
        url: context.config.build_url(&path),
        expires_at,
    })
}

pub async fn end_sessions(context: &AppContext, document_id: &str) -> ApiResult<()> {
    let mut transaction = context.database.begin_write().await?;
    sqlx::query!(
        "DELETE FROM link_tokens
         WHERE channel != 'email' AND party_id IN (SELECT id FROM parties WHERE document_id = ?)",
        document_id,
    )
    .execute(&mut *transaction)
    .await?;
    Ok(transaction.commit().await?)
}
