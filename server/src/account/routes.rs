use axum::Json;
use axum::extract::State;
use axum::http::{StatusCode, header};
use axum::response::{IntoResponse, Response};
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::export::{self, ExportResponse};
use super::password::{self, SetPasswordRequest};
use super::profile::{self, Agent, UpdateAccountRequest};
use super::{deletion, push};
use crate::auth::CurrentAgent;
use crate::content_disposition::create_attachment_header;
use crate::context::AppContext;
use crate::error::ApiResult;
use crate::extract::{ApiJson, ApiPath};
use crate::push::Device;
use crate::request_metadata::RequestMetadata;
use crate::signed_url::ValidSignature;

pub fn create_router() -> OpenApiRouter<AppContext> {
    OpenApiRouter::new()
        .routes(routes!(get_account, update_account, delete_account))
        .routes(routes!(set_password))
        .routes(routes!(register_device))
        .routes(routes!(create_export_link))
        .routes(routes!(download_export))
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

/// Voids the agent's sent documents, ends every session and deletes all of the account's data.
#[utoipa::path(delete, path = "/account", tag = "account", responses((status = OK, body = Agent)))]
async fn delete_account(
    State(context): State<AppContext>,
    agent: CurrentAgent,
    metadata: RequestMetadata,
) -> ApiResult<Json<Agent>> {
    let profile = profile::get_profile(&context, &agent).await?;
    deletion::delete_account(&context, &agent, &metadata).await?;
    Ok(Json(profile))
}

/// Returns a link to an archive of every document and audit trail.
#[utoipa::path(
    get, path = "/account/export", tag = "account",
    responses((status = OK, body = ExportResponse))
)]
async fn create_export_link(
    State(context): State<AppContext>,
    agent: CurrentAgent,
) -> Json<ExportResponse> {
    Json(export::create_export_link(&context, &agent.id))
}

/// Streams the archive. Needs the signed URL from `GET /account/export`.
#[utoipa::path(
    get, path = "/files/exports/{agentId}", tag = "account", security(()),
    params(("agentId" = String, Path)), responses((status = OK, content_type = "application/zip"))
)]
async fn download_export(
    State(context): State<AppContext>,
    _: ValidSignature,
    ApiPath(agent_id): ApiPath<String>,
) -> ApiResult<Response> {
    let headers = [
        (header::CONTENT_TYPE, "application/zip".to_owned()),
        create_attachment_header(&export::format_archive_name(context.now())),
    ];
    Ok((headers, export::stream_archive(context, &agent_id).await?).into_response())
}
