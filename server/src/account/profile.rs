use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::auth::{CurrentAgent, SignInMethod};
use crate::context::AppContext;
use crate::error::{ApiError, ApiResult};
use crate::text::normalize_line;

const MAX_NAME_LENGTH: usize = 120;
const MAX_PHONE_LENGTH: usize = 40;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Agent {
    id: String,
    email: String,
    #[schema(required)]
    name: Option<String>,
    #[schema(required)]
    brokerage: Option<String>,
    #[schema(required)]
    phone: Option<String>,
    has_password: bool,
    push_enabled: bool,
    /// Whether the server has a push relay.
    is_push_available: bool,
    /// How the current session began.
    sign_in_method: SignInMethod,
    created_at: DateTime<Utc>,
}

/// An absent property is unchanged. An empty `brokerage` or `phone` is cleared.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UpdateAccountRequest {
    #[schema(nullable = false, min_length = 1, max_length = 120)]
    name: Option<String>,
    #[schema(nullable = false, max_length = 120)]
    brokerage: Option<String>,
    #[schema(nullable = false, max_length = 40)]
    phone: Option<String>,
    #[schema(nullable = false)]
    push_enabled: Option<bool>,
}

pub async fn get_profile(context: &AppContext, agent: &CurrentAgent) -> ApiResult<Agent> {
    let row = sqlx::query!(
        r#"SELECT id, email, name, brokerage, phone, push_enabled,
                  password_hash IS NOT NULL AS "has_password!: bool",
                  created_at AS "created_at: DateTime<Utc>"
           FROM agents WHERE id = ?"#,
        agent.id
    )
    .fetch_optional(context.database.reader())
    .await?
    .ok_or_else(ApiError::unauthenticated)?;
    Ok(Agent {
        id: row.id,
        email: row.email,
        name: row.name,
        brokerage: row.brokerage,
        phone: row.phone,
        has_password: row.has_password,
        push_enabled: row.push_enabled,
        is_push_available: context.push_gateway.is_some(),
        sign_in_method: agent.sign_in_method,
        created_at: row.created_at,
    })
}

pub async fn update_profile(
    context: &AppContext,
    agent: &CurrentAgent,
    request: UpdateAccountRequest,
) -> ApiResult<()> {
    let name = parse_text(request.name, MAX_NAME_LENGTH, "invalid_name", "name")?;
    let brokerage = parse_text(
        request.brokerage,
        MAX_NAME_LENGTH,
        "invalid_brokerage",
        "brokerage",
    )?;
    let phone = parse_text(
        request.phone,
        MAX_PHONE_LENGTH,
        "invalid_phone",
        "phone number",
    )?;
    if name.as_deref() == Some("") {
        let message = "Enter your name, so your clients know who is writing.";
        return Err(ApiError::invalid("invalid_name", message));
    }

    let mut transaction = context.database.begin_write().await?;
    sqlx::query!(
        "UPDATE agents
         SET name = COALESCE(?, name),
             brokerage = NULLIF(COALESCE(?, brokerage), ''),
             phone = NULLIF(COALESCE(?, phone), ''),
             push_enabled = COALESCE(?, push_enabled)
         WHERE id = ?",
        name,
        brokerage,
        phone,
        request.push_enabled,
        agent.id
    )
    .execute(&mut *transaction)
    .await?;
    Ok(transaction.commit().await?)
}

fn parse_text(
    input: Option<String>,
    max_length: usize,
    error_code: &'static str,
    label: &str,
) -> ApiResult<Option<String>> {
    match input.as_deref().map(normalize_line) {
        Some(text) if text.chars().count() > max_length => Err(ApiError::invalid(
            error_code,
            format!("Your {label} can be at most {max_length} characters."),
        )),
        text => Ok(text),
    }
}
