//! One-time sign-in codes. Nothing here depends on whether the address has an account until the
//! code is proved, so responses cannot reveal it.

use axum::http::StatusCode;
use chrono::{DateTime, TimeDelta, Utc};
use sqlx::SqliteConnection;

use super::get_network_key;
use super::session::{SignInMethod, create_session};
use crate::context::AppContext;
use crate::emails::render_code_email;
use crate::error::{ApiError, ApiResult};
use crate::jobs::{self, Job};
use crate::mail::{MailError, OutgoingEmail, Recipient};
use crate::rate_limit::Limit;
use crate::token::generate_id;

const CODE_LIFETIME: TimeDelta = TimeDelta::minutes(10);
const MAX_ATTEMPT_COUNT: u32 = 5;

/// Invalidates the address's earlier code and enqueues the email with a new one.
pub async fn request_code(context: &AppContext, email: &str, ip: &str) -> ApiResult<()> {
    let mut transaction = context.database.begin_write().await?;
    let now = context.now();
    for (limit, key) in [
        (Limit::DailyCodesPerAddress, email),
        (Limit::CodesPerAddress, email),
        (Limit::CodesPerIp, &get_network_key(ip)),
    ] {
        context
            .rate_limiter
            .consume(&mut transaction, limit, key, now)
            .await?;
    }

    sqlx::query!(
        "DELETE FROM sign_in_codes WHERE email = ? OR expires_at <= ?",
        email,
        now
    )
    .execute(&mut *transaction)
    .await?;
    let (code_id, expires_at) = (generate_id(), now + CODE_LIFETIME);
    sqlx::query!(
        "INSERT INTO sign_in_codes (id, email, expires_at) VALUES (?, ?, ?)",
        code_id,
        email,
        expires_at
    )
    .execute(&mut *transaction)
    .await?;
    jobs::enqueue_without_agent(&mut transaction, &Job::SendSignInCode { code_id }, now).await?;
    Ok(transaction.commit().await?)
}

/// Handles [`Job::SendSignInCode`]. The code is generated here, so the queue never holds it.
pub async fn send_sign_in_code(context: &AppContext, code_id: &str) -> anyhow::Result<()> {
    let code = format!("{:06}", rand::random_range(0..1_000_000));
    let Some(email) = store_code_hash(context, code_id, &code).await? else {
        return Ok(());
    };
    let email = OutgoingEmail {
        to: Recipient { name: None, email },
        from_name: None,
        reply_to: None,
        content: render_code_email(&code),
        attachment: None,
    };
    match context.mailer.send(email).await {
        Ok(()) => {}
        Err(error @ MailError::Temporary) => return Err(error.into()),
        Err(error) => tracing::warn!(%error, "sign-in code is undeliverable"),
    }
    Ok(())
}

/// Returns the address to send `code` to, or `None` if its request was replaced or has expired.
async fn store_code_hash(
    context: &AppContext,
    code_id: &str,
    code: &str,
) -> sqlx::Result<Option<String>> {
    // The hash is keyed, because a plain hash of six digits is reversed by trying them all.
    let code_hash = context
        .sign_in_code_key
        .sign_message(&build_hash_input(code_id, code));
    let mut transaction = context.database.begin_write().await?;
    let now = context.now();
    let email = sqlx::query_scalar!(
        "UPDATE sign_in_codes SET code_hash = ? WHERE id = ? AND expires_at > ? RETURNING email",
        code_hash,
        code_id,
        now
    )
    .fetch_optional(&mut *transaction)
    .await?;
    transaction.commit().await?;
    Ok(email)
}

/// Returns a session token. Guesses are compared and counted under the write lock, so parallel
/// ones cannot exceed [`MAX_ATTEMPT_COUNT`].
pub async fn sign_in_with_code(context: &AppContext, email: &str, code: &str) -> ApiResult<String> {
    let mut transaction = context.database.begin_write().await?;
    let now = context.now();
    let attempt = sqlx::query!(
        r#"UPDATE sign_in_codes SET attempt_count = attempt_count + 1
           WHERE email = ? AND expires_at > ?
           RETURNING id, code_hash, attempt_count AS "number: u32""#,
        email,
        now
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(create_expired_error)?;
    if attempt.number > MAX_ATTEMPT_COUNT {
        return Err(create_wrong_code_error(0));
    }

    let hash_input = build_hash_input(&attempt.id, &code.replace(char::is_whitespace, ""));
    let is_correct = attempt.code_hash.is_some_and(|hash| {
        context
            .sign_in_code_key
            .is_valid_signature(&hash_input, &hash)
    });
    if !is_correct {
        transaction.commit().await?;
        return Err(create_wrong_code_error(MAX_ATTEMPT_COUNT - attempt.number));
    }

    sqlx::query!("DELETE FROM sign_in_codes WHERE id = ?", attempt.id)
        .execute(&mut *transaction)
        .await?;
    let agent_id = find_or_create_agent(&mut transaction, email, now).await?;
    let token = create_session(&mut transaction, &agent_id, SignInMethod::Code, now).await?;
    transaction.commit().await?;
    Ok(token)
}

async fn find_or_create_agent(
    connection: &mut SqliteConnection,
    email: &str,
    now: DateTime<Utc>,
) -> sqlx::Result<String> {
    let new_id = generate_id();
    sqlx::query!(
        "INSERT INTO agents (id, email, created_at) VALUES (?, ?, ?) ON CONFLICT DO NOTHING",
        new_id,
        email,
        now
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query_scalar!(
        "SELECT id FROM agents WHERE email = ? AND deleted_at IS NULL",
        email
    )
    .fetch_one(connection)
    .await
}

fn build_hash_input(code_id: &str, code: &str) -> String {
    format!("{code_id}:{code}")
}

fn create_expired_error() -> ApiError {
    let message = "That code has expired. Request a new one.";
    ApiError::new(StatusCode::UNAUTHORIZED, "code_expired", message).with_remaining_attempts(0)
}

fn create_wrong_code_error(remaining_attempts: u32) -> ApiError {
    let error = if remaining_attempts == 0 {
        let message = "Too many wrong tries. Request a new code.";
        ApiError::new(StatusCode::TOO_MANY_REQUESTS, "too_many_attempts", message)
    } else {
        let noun = if remaining_attempts == 1 {
            "try"
        } else {
            "tries"
        };
        let message = format!("That code isn't right. {remaining_attempts} {noun} left.");
        ApiError::new(StatusCode::UNAUTHORIZED, "wrong_code", message)
    };
    error.with_remaining_attempts(remaining_attempts)
}
