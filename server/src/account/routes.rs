use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::password::{self, SetPasswordRequest};
use super::profile::{self, Agent, UpdateAccountRequest};
use super::push;
use crate::auth::CurrentAgent;
use crate::context::AppContext;
use crate::error::ApiResult;
use crate::extract::ApiJson;
use crate::push::Device;
use crate::request_metadata::RequestMetadata;

pub fn create_router() -> OpenApiRouter<AppContext> {
    OpenApiRouter::new()
        .routes(routes!(get_account, update_account))
        .routes(routes!(set_password))
        .routes(routes!(register_device))
}

/// Returns the signed-in agent.
#[utoipa::path(get, path = "/account", tag = "account", responses((status = OK, body = Agent)))]
async fn get_account(
    State(context): State<AppContext>,
    agent: CurrentAgent,
) -> ApiResult<Json<Agent>> {
    profile::get_profile(&context, &agent).await.map(Json)
}

/// Changes the agent's details or notification setting.
#[utoipa::path(
    patch, path = "/account", tag = "account",
    request_body = UpdateAccountRequest, responses((status = OK, body = Agent))
)]
async fn update_account(
    State(context): State<AppContext>,
    agent: CurrentAgent,
    ApiJson(request): ApiJson<UpdateAccountRequest>,
) -> ApiResult<Json<Agent>> {
    profile::update_profile(&context, &agent, request).await?;
    profile::get_profile(&context, &agent).await.map(Json)
}

/// Sets or changes the password, and ends the agent's other sessions.
#[utoipa::path(
    put, path = "/account/password", tag = "account",
    request_body = SetPasswordRequest, responses((status = OK, body = Agent))
)]
async fn set_password(
    State(context): State<AppContext>,
    agent: CurrentAgent,
    metadata: RequestMetadata,
    ApiJson(request): ApiJson<SetPasswordRequest>,
) -> ApiResult<Json<Agent>> {
    password::set_password(&context, &agent, request, &metadata.ip).await?;
    profile::get_profile(&context, &agent).await.map(Json)
}

/// Registers this session's device for push notifications.
#[utoipa::path(
    put, path = "/account/device-token", tag = "account",
    request_body = Device, responses((status = NO_CONTENT))
)]
async fn register_device(
    State(context): State<AppContext>,
    agent: CurrentAgent,
    ApiJson(device): ApiJson<Device>,
) -> ApiResult<StatusCode> {
    push::register_device(&context, &agent, device).await?;
    Ok(StatusCode::NO_CONTENT)
}
