//! Sign-in with a password.

use axum::http::StatusCode;
use sqlx::SqliteExecutor;

use super::get_network_key;
use super::password_hash::verify_password;
use super::session::{SignInMethod, create_session};
use crate::context::AppContext;
use crate::error::{ApiError, ApiResult};
use crate::rate_limit::Limit;

#[derive(PartialEq)]
struct Credentials {
    agent_id: String,
    password_hash: String,
}

/// Returns a session token. An unknown address, an account without a password and a wrong
/// password all give the same error.
pub async fn sign_in_with_password(
    context: &AppContext,
    email: &str,
    password: &str,
    ip: &str,
) -> ApiResult<String> {
    count_password_attempt(context, email, ip).await?;
    let credentials = find_credentials(context.database.reader(), email).await?;
    let password_hash = credentials.as_ref().map(|row| row.password_hash.as_str());
    let is_correct = verify_password(password, password_hash).await?;
    let credentials = credentials
        .filter(|_| is_correct)
        .ok_or_else(create_wrong_password_error)?;

    let mut transaction = context.database.begin_write().await?;
    // The password may have been changed, or the account deleted, during the verification.
    if find_credentials(&mut *transaction, email).await?.as_ref() != Some(&credentials) {
        return Err(create_wrong_password_error());
    }
    let token = create_session(
        &mut transaction,
        &credentials.agent_id,
        SignInMethod::Password,
        context.now(),
    )
    .await?;
    transaction.commit().await?;
    Ok(token)
}

/// Commits an attempt before its verification, so parallel guesses cannot exceed the limits.
pub async fn count_password_attempt(context: &AppContext, email: &str, ip: &str) -> ApiResult<()> {
    let mut transaction = context.database.begin_write().await?;
    for (limit, key) in [
        (Limit::PasswordAttemptsPerAddress, email),
        (Limit::PasswordAttemptsPerIp, &get_network_key(ip)),
    ] {
        context
            .rate_limiter
            .consume(&mut transaction, limit, key, context.now())
            .await?;
    }
    Ok(transaction.commit().await?)
}

async fn find_credentials(
    executor: impl SqliteExecutor<'_>,
    email: &str,
) -> sqlx::Result<Option<Credentials>> {
    sqlx::query_as!(
        Credentials,
        r#"SELECT id AS agent_id, password_hash AS "password_hash!" FROM agents
           WHERE email = ? AND deleted_at IS NULL AND password_hash IS NOT NULL"#,
        email
    )
    .fetch_optional(executor)
    .await
}

fn create_wrong_password_error() -> ApiError {
    ApiError::new(
        StatusCode::UNAUTHORIZED,
        "wrong_password",
        "That email and password don't match. Try again, or sign in with an emailed code.",
    )
}
