use std::ops::RangeInclusive;

use axum::http::StatusCode;
use chrono::TimeDelta;
use serde::Deserialize;
use utoipa::ToSchema;

use crate::auth::{self, CurrentAgent, SignInMethod};
use crate::context::AppContext;
use crate::error::{ApiError, ApiResult};

const PASSWORD_LENGTHS: RangeInclusive<usize> = 10..=128;
/// For this long after a code sign-in, a forgotten password can be replaced without knowing it.
const PASSWORD_RESET_WINDOW: TimeDelta = TimeDelta::minutes(15);

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SetPasswordRequest {
    #[schema(min_length = 10, max_length = 128)]
    password: String,
    /// Required if a password is set, unless the session began with a code in the last 15 minutes.
    #[schema(nullable = false)]
    current_password: Option<String>,
}

/// Sets the password and ends the agent's other sessions.
pub async fn set_password(
    context: &AppContext,
    agent: &CurrentAgent,
    request: SetPasswordRequest,
    ip: &str,
) -> ApiResult<()> {
    validate_length(&request.password)?;
    authorize_change(context, agent, request.current_password.as_deref(), ip).await?;
    let password_hash = auth::hash_password(&request.password).await?;

    let mut transaction = context.database.begin_write().await?;
    // A concurrent password change may have ended this session during the hashing.
    let update = sqlx::query!(
        "UPDATE agents SET password_hash = ?
         WHERE id = (SELECT agent_id FROM sessions WHERE sessions.id = ?)",
        password_hash,
        agent.session_id
    )
    .execute(&mut *transaction)
    .await?;
    if update.rows_affected() == 0 {
        return Err(ApiError::unauthenticated());
    }
    sqlx::query!(
        "DELETE FROM sessions WHERE agent_id = ? AND id != ?",
        agent.id,
        agent.session_id
    )
    .execute(&mut *transaction)
    .await?;
    Ok(transaction.commit().await?)
}

fn validate_length(password: &str) -> ApiResult<()> {
    if PASSWORD_LENGTHS.contains(&password.chars().count()) {
        return Ok(());
    }
    let (min_length, max_length) = PASSWORD_LENGTHS.into_inner();
    let message = format!("Use a password of {min_length} to {max_length} characters.");
    Err(ApiError::invalid("invalid_password", message))
}

async fn authorize_change(
    context: &AppContext,
    agent: &CurrentAgent,
    current_password: Option<&str>,
    ip: &str,
) -> ApiResult<()> {
    let has_recent_code = agent.sign_in_method == SignInMethod::Code
        && context.now() - agent.signed_in_at < PASSWORD_RESET_WINDOW;
    let password_hash =
        sqlx::query_scalar!("SELECT password_hash FROM agents WHERE id = ?", agent.id)
            .fetch_one(context.database.reader())
            .await?;
    if has_recent_code || password_hash.is_none() {
        return Ok(());
    }

    let Some(current_password) = current_password.filter(|password| !password.is_empty()) else {
        let message = "Enter your current password.";
        return Err(ApiError::new(
            StatusCode::FORBIDDEN,
            "current_password_required",
            message,
        ));
    };
    auth::count_password_attempt(context, &agent.email, ip).await?;
    if !auth::verify_password(current_password, password_hash.as_deref()).await? {
        let message = "That isn't your current password. To reset it, sign in again with a code.";
        return Err(ApiError::new(
            StatusCode::FORBIDDEN,
            "wrong_password",
            message,
        ));
    }
    Ok(())
}
