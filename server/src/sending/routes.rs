use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::remind;
use super::resend::{self, ResendRequest};
use super::send::{self, SendRequest};
use super::signing_session::{self, SigningSession};
use super::void::{self, VoidRequest};
use crate::context::AppContext;
use crate::documents::detail::{Document, load_detail};
use crate::documents::owned::{DocumentPath, OwnedDocument};
use crate::error::ApiResult;
use crate::extract::{ApiJson, OptionalJson};
use crate::request_metadata::RequestMetadata;

pub fn create_router() -> OpenApiRouter<AppContext> {
    OpenApiRouter::new()
        .routes(routes!(send_document))
        .routes(routes!(resend_link))
        .routes(routes!(remind_party))
        .routes(routes!(void_document))
        .routes(routes!(start_signing_session, end_signing_sessions))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct PartyRequest {
    party_id: String,
}

/// Validates a draft and invites its first parties. Repeating the request changes nothing.
#[utoipa::path(
    post, path = "/documents/{id}/send", tag = "sending", params(DocumentPath),
    request_body = Option<SendRequest>,
    responses((status = OK, body = Document))
)]
async fn send_document(
    State(context): State<AppContext>,
    OwnedDocument(document): OwnedDocument,
    metadata: RequestMetadata,
    OptionalJson(request): OptionalJson<SendRequest>,
) -> ApiResult<Json<Document>> {
    send::send_document(&context, &document.id, request, &metadata).await?;
    load_detail(&context, &document.id).await.map(Json)
}

/// Sends a party a new link, invalidates their earlier ones, and can correct the party.
#[utoipa::path(
    post, path = "/documents/{id}/resend", tag = "sending", params(DocumentPath),
    request_body = ResendRequest,
    responses((status = OK, body = Document))
)]
async fn resend_link(
    State(context): State<AppContext>,
    OwnedDocument(document): OwnedDocument,
    metadata: RequestMetadata,
    ApiJson(request): ApiJson<ResendRequest>,
) -> ApiResult<Json<Document>> {
    resend::resend_link(&context, &document.id, request, &metadata).await?;
    load_detail(&context, &document.id).await.map(Json)
}

/// Emails a party a reminder. Their earlier links stay valid.
#[utoipa::path(
    post, path = "/documents/{id}/remind", tag = "sending", params(DocumentPath),
    request_body = PartyRequest,
    responses((status = OK, body = Document))
)]
async fn remind_party(
    State(context): State<AppContext>,
    OwnedDocument(document): OwnedDocument,
    metadata: RequestMetadata,
    ApiJson(request): ApiJson<PartyRequest>,
) -> ApiResult<Json<Document>> {
    remind::remind_party(&context, &document.id, &request.party_id, &metadata).await?;
    load_detail(&context, &document.id).await.map(Json)
}

/// Voids a sent document and tells the parties who were invited.
#[utoipa::path(
    post, path = "/documents/{id}/void", tag = "sending", params(DocumentPath),
    request_body = Option<VoidRequest>,
    responses((status = OK, body = Document))
)]
async fn void_document(
    State(context): State<AppContext>,
    OwnedDocument(document): OwnedDocument,
    metadata: RequestMetadata,
    OptionalJson(request): OptionalJson<VoidRequest>,
) -> ApiResult<Json<Document>> {
    void::void_document(&context, &document.id, request, &metadata).await?;
    load_detail(&context, &document.id).await.map(Json)
}

/// Issues a 30-minute link for signing on the agent's phone, as the agent or in person.
#[utoipa::path(
    post, path = "/documents/{id}/signing-session", tag = "sending", params(DocumentPath),
    request_body = PartyRequest,
    responses((status = OK, body = SigningSession))
)]
async fn start_signing_session(
    State(context): State<AppContext>,
    OwnedDocument(document): OwnedDocument,
    ApiJson(request): ApiJson<PartyRequest>,
) -> ApiResult<Json<SigningSession>> {
    signing_session::start_session(&context, &document.id, &request.party_id)
        .await
        .map(Json)
}

/// Invalidates the document's links for signing on the agent's phone.
#[utoipa::path(
    delete, path = "/documents/{id}/signing-session", tag = "sending", params(DocumentPath),
    responses((status = NO_CONTENT))
)]
async fn end_signing_sessions(
    State(context): State<AppContext>,
    OwnedDocument(document): OwnedDocument,
) -> ApiResult<StatusCode> {
    signing_session::end_sessions(&context, &document.id).await?;
    Ok(StatusCode::NO_CONTENT)
}
