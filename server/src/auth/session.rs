//! Bearer sessions, stored as hashes.

use axum::extract::FromRequestParts;
use axum::http::request::Parts;
use axum::http::{HeaderMap, header};
use chrono::{DateTime, TimeDelta, Utc};
use serde::Serialize;
use sqlx::SqliteConnection;
use utoipa::ToSchema;

use crate::context::AppContext;
use crate::error::{ApiError, ApiResult};
use crate::token::{generate_id, generate_token, hash_token};

const SESSION_IDLE_TIMEOUT: TimeDelta = TimeDelta::days(90);
/// A session's expiry is extended at most this often, so that most requests only read.
const SESSION_RENEWAL_INTERVAL: TimeDelta = TimeDelta::days(1);

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(rename_all = "lowercase")]
pub enum SignInMethod {
    Code,
    Password,
}

/// The agent whose session token is in the `Authorization` header. Rejects with 401.
#[derive(Clone, Debug)]
pub struct CurrentAgent {
    pub id: String,
    pub email: String,
    pub session_id: String,
    pub sign_in_method: SignInMethod,
    pub signed_in_at: DateTime<Utc>,
    session_expires_at: DateTime<Utc>,
}

impl FromRequestParts<AppContext> for CurrentAgent {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, context: &AppContext) -> ApiResult<Self> {
        let token = read_bearer_token(&parts.headers).ok_or_else(ApiError::unauthenticated)?;
        let agent = find_session(context, token)
            .await?
            .ok_or_else(ApiError::unauthenticated)?;
        // The session is valid either way, and reading must keep working on a full disk.
        if let Err(error) = renew_session(context, &agent).await {
            tracing::warn!(%error, "cannot renew the session");
        }
        Ok(agent)
    }
}

fn read_bearer_token(headers: &HeaderMap) -> Option<&str> {
    let value = headers.get(header::AUTHORIZATION)?.to_str().ok()?;
    let (scheme, token) = value.split_once(' ')?;
    scheme.eq_ignore_ascii_case("bearer").then_some(token)
}

async fn find_session(context: &AppContext, token: &str) -> sqlx::Result<Option<CurrentAgent>> {
    let (token_hash, now) = (hash_token(token), context.now());
    sqlx::query_as!(
        CurrentAgent,
        r#"SELECT agents.id, agents.email, sessions.id AS session_id,
                  sessions.sign_in_method AS "sign_in_method: SignInMethod",
                  sessions.created_at AS "signed_in_at: DateTime<Utc>",
                  sessions.expires_at AS "session_expires_at: DateTime<Utc>"
           FROM sessions JOIN agents ON agents.id = sessions.agent_id
           WHERE sessions.token_hash = ? AND sessions.expires_at > ? AND agents.deleted_at IS NULL"#,
        token_hash,
        now
    )
    .fetch_optional(context.database.reader())
    .await
}

async fn renew_session(context: &AppContext, agent: &CurrentAgent) -> sqlx::Result<()> {
    let expires_at = context.now() + SESSION_IDLE_TIMEOUT;
    if expires_at - agent.session_expires_at < SESSION_RENEWAL_INTERVAL {
        return Ok(());
    }
    let mut transaction = context.database.begin_write().await?;
    sqlx::query!(
        "UPDATE sessions SET expires_at = ? WHERE id = ?",
        expires_at,
        agent.session_id
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await
}

/// Starts a session and returns its token.
pub async fn create_session(
    connection: &mut SqliteConnection,
    agent_id: &str,
    sign_in_method: SignInMethod,
    now: DateTime<Utc>,
) -> sqlx::Result<String> {
    sqlx::query!("DELETE FROM sessions WHERE expires_at <= ?", now)
        .execute(&mut *connection)
        .await?;

    let (id, token) = (generate_id(), generate_token());
    let (token_hash, expires_at) = (hash_token(&token), now + SESSION_IDLE_TIMEOUT);
    sqlx::query!(
        "INSERT INTO sessions (id, agent_id, token_hash, sign_in_method, created_at, expires_at)
         VALUES (?, ?, ?, ?, ?, ?)",
        id,
        agent_id,
        token_hash,
        sign_in_method,
        now,
        expires_at
    )
    .execute(connection)
    .await?;
    Ok(token)
}

/// Ends a session. The device token that it registered is deleted by cascade.
pub async fn end_session(context: &AppContext, session_id: &str) -> sqlx::Result<()> {
    let mut transaction = context.database.begin_write().await?;
    sqlx::query!("DELETE FROM sessions WHERE id = ?", session_id)
        .execute(&mut *transaction)
        .await?;
    transaction.commit().await
}
