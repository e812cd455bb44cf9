//! Resolves a link token to its party.

use axum::extract::FromRequestParts;
use axum::http::StatusCode;
use axum::http::request::Parts;
use chrono::{DateTime, Utc};
use serde::Deserialize;
use sqlx::SqliteConnection;
use utoipa::IntoParams;

use crate::audit::{AuditEventType, NewEvent, metadata_key};
use crate::context::AppContext;
use crate::documents::link::Channel;
use crate::documents::party::{PartyRecord, find_party};
use crate::documents::record::{DocumentRecord, get_document};
use crate::documents::status::DocumentStatus;
use crate::error::{ApiError, ApiResult};
use crate::extract::ApiPath;
use crate::request_metadata::RequestMetadata;
use crate::token::hash_token;
use crate::web::Notice;

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Path)]
pub struct TokenPath {
    pub token: String,
}

/// What a valid link gives access to.
pub struct SignerAccess {
    pub token: String,
    pub document: DocumentRecord,
    pub party: PartyRecord,
    pub channel: Channel,
}

pub struct InvalidLink {
    pub notice: Notice,
    /// `None` for an unknown token.
    pub document: Option<Box<DocumentRecord>>,
}

impl SignerAccess {
    /// Reads the link again under the write lock that `connection` holds.
    pub async fn reload(
        &self,
        connection: &mut SqliteConnection,
        now: DateTime<Utc>,
    ) -> ApiResult<Self> {
        Ok(resolve_link(connection, &self.token, now).await??)
    }

    pub fn create_event(
        &self,
        event_type: AuditEventType,
        metadata: &RequestMetadata,
        now: DateTime<Utc>,
    ) -> NewEvent {
        NewEvent::new(event_type, now)
            .with_request(metadata)
            .with_party(&self.party.id, &self.party.name)
            .with_metadata(metadata_key::EMAIL, self.party.email.as_str())
            .with_metadata(metadata_key::CHANNEL, self.channel.as_str())
    }
}

impl FromRequestParts<AppContext> for SignerAccess {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, context: &AppContext) -> ApiResult<Self> {
        let ApiPath(path) = ApiPath::<TokenPath>::from_request_parts(parts, context).await?;
        Ok(read_link(context, &path.token).await??)
    }
}

impl From<InvalidLink> for ApiError {
    fn from(link: InvalidLink) -> Self {
        let (status, code, message) = match link.notice {
            Notice::Unknown => (
                StatusCode::NOT_FOUND,
                "link_unknown",
                "This link isn't valid. Ask your agent for a new one.",
            ),
            Notice::Expired => (
                StatusCode::GONE,
                "link_expired",
                "This link has expired. Ask your agent for a new one.",
            ),
            Notice::Replaced => (
                StatusCode::GONE,
                "link_replaced",
                "This link was replaced. Use the newest email, or contact your agent.",
            ),
            Notice::Altered => (
                StatusCode::CONFLICT,
                "document_altered",
                "The stored PDF was altered after sealing. Contact your agent.",
            ),
            Notice::Voided => (
                StatusCode::GONE,
                "document_voided",
                "This document was voided. Contact your agent.",
            ),
        };
        Self::new(status, code, message)
    }
}

pub async fn read_link(
    context: &AppContext,
    token: &str,
) -> ApiResult<Result<SignerAccess, InvalidLink>> {
    let mut connection = context.database.reader().acquire().await?;
    resolve_link(&mut connection, token, context.now()).await
}

async fn resolve_link(
    connection: &mut SqliteConnection,
    token: &str,
    now: DateTime<Utc>,
) -> ApiResult<Result<SignerAccess, InvalidLink>> {
    let token_hash = hash_token(token);
    let link = sqlx::query!(
        r#"SELECT party_id, document_id, generation AS "generation: u32",
                  channel AS "channel: Channel", link_tokens.expires_at AS "expires_at: DateTime<Utc>"
           FROM link_tokens JOIN parties ON parties.id = party_id WHERE token_hash = ?"#,
        token_hash,
    )
    .fetch_optional(&mut *connection)
    .await?;
    let Some(link) = link else {
        return Ok(Err(InvalidLink {
            notice: Notice::Unknown,
            document: None,
        }));
    };

    let document = get_document(&mut *connection, &link.document_id).await?;
    let party = find_party(connection, &link.document_id, &link.party_id).await?;
    let current_party = party.filter(|party| party.link_generation == link.generation);
    let notice = match (document.get_status_at(now), current_party) {
        (_, None) => Notice::Replaced,
        (DocumentStatus::Voided, _) => Notice::Voided,
        (DocumentStatus::Expired, _) => Notice::Expired,
        _ if link.expires_at <= now => Notice::Expired,
        (_, Some(party)) => {
            return Ok(Ok(SignerAccess {
                token: token.to_owned(),
                document,
                party,
                channel: link.channel,
            }));
        }
    };
    Ok(Err(InvalidLink {
        notice,
        document: Some(Box::new(document)),
    }))
}
