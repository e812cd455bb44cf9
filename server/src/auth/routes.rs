use axum::Json;
use axum::extract::{DefaultBodyLimit, State};
use axum::http::StatusCode;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::{CurrentAgent, code, password, session};
use crate::context::AppContext;
use crate::email_address::require_email_address;
use crate::error::ApiResult;
use crate::extract::ApiJson;
use crate::request_metadata::RequestMetadata;

const MAX_BODY_BYTES: usize = 16 * 1024;

pub fn create_router() -> OpenApiRouter<AppContext> {
    OpenApiRouter::new()
        .routes(routes!(request_code))
        .routes(routes!(verify_code))
        .routes(routes!(sign_in_with_password))
        .routes(routes!(sign_out))
        .layer(DefaultBodyLimit::max(MAX_BODY_BYTES))
}

#[derive(Deserialize, ToSchema)]
struct CodeRequest {
    email: String,
}

#[derive(Deserialize, ToSchema)]
struct VerifyCodeRequest {
    email: String,
    code: String,
}

#[derive(Deserialize, ToSchema)]
struct PasswordSignInRequest {
    email: String,
    password: String,
}

#[derive(Serialize, ToSchema)]
struct SessionResponse {
    /// The bearer token of the new session.
    token: String,
}

/// Emails a six-digit code, which replaces any earlier one.
#[utoipa::path(
    post, path = "/auth/code/request", tag = "auth", security(()),
    request_body = CodeRequest, responses((status = NO_CONTENT))
)]
async fn request_code(
    State(context): State<AppContext>,
    metadata: RequestMetadata,
    ApiJson(request): ApiJson<CodeRequest>,
) -> ApiResult<StatusCode> {
    let email = require_email_address(&request.email)?;
    code::request_code(&context, &email, &metadata.ip).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Signs in with an emailed code, creating the account if the address has none.
#[utoipa::path(
    post, path = "/auth/code/verify", tag = "auth", security(()),
    request_body = VerifyCodeRequest, responses((status = OK, body = SessionResponse))
)]
async fn verify_code(
    State(context): State<AppContext>,
    ApiJson(request): ApiJson<VerifyCodeRequest>,
) -> ApiResult<Json<SessionResponse>> {
    let email = require_email_address(&request.email)?;
    let token = code::sign_in_with_code(&context, &email, &request.code).await?;
    Ok(Json(SessionResponse { token }))
}

/// Signs in with a password.
#[utoipa::path(
    post, path = "/auth/password", tag = "auth", security(()),
    request_body = PasswordSignInRequest, responses((status = OK, body = SessionResponse))
)]
async fn sign_in_with_password(
    State(context): State<AppContext>,
    metadata: RequestMetadata,
    ApiJson(request): ApiJson<PasswordSignInRequest>,
) -> ApiResult<Json<SessionResponse>> {
    let email = require_email_address(&request.email)?;
    let token =
        password::sign_in_with_password(&context, &email, &request.password, &metadata.ip).await?;
    Ok(Json(SessionResponse { token }))
}

/// Ends the session and removes the device token that it registered.
#[utoipa::path(post, path = "/auth/sign-out", tag = "auth", responses((status = NO_CONTENT)))]
async fn sign_out(State(context): State<AppContext>, agent: CurrentAgent) -> ApiResult<StatusCode> {
    session::end_session(&context, &agent.session_id).await?;
    Ok(StatusCode::NO_CONTENT)
}
