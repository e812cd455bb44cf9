use axum::Json;
use axum::extract::{DefaultBodyLimit, State};
use axum::http::StatusCode;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::detection_result::DetectionResult;
use super::free_space::{self, FreeSpaceRequest, FreeSpaceResponse};
use super::rename::{self, RenameRequest};
use super::save_fields::{self, FieldList, SaveFieldsRequest, load_field_list};
use super::save_parties::{self, PartyList, SavePartiesRequest};
use super::upload::{MAX_UPLOAD_BODY_BYTES, Upload, UploadForm};
use super::{add_files, continue_document, copy, create, delete, detection};
use crate::auth::CurrentAgent;
use crate::context::AppContext;
use crate::documents::detail::{Document, load_detail};
use crate::documents::owned::{DocumentPath, OwnedDocument};
use crate::error::ApiResult;
use crate::extract::ApiJson;
use crate::request_metadata::RequestMetadata;

pub fn create_router() -> OpenApiRouter<AppContext> {
    let upload_routes = OpenApiRouter::new()
        .routes(routes!(create_draft))
        .routes(routes!(add_files))
        .layer(DefaultBodyLimit::max(MAX_UPLOAD_BODY_BYTES));
    OpenApiRouter::new()
        .merge(upload_routes)
        .routes(routes!(rename_draft, delete_draft))
        .routes(routes!(wait_for_detection, skip_detection))
        .routes(routes!(list_fields, save_fields))
        .routes(routes!(find_free_space))
        .routes(routes!(save_parties))
        .routes(routes!(copy_to_draft))
        .routes(routes!(continue_document))
}

/// Creates a draft from one or more PDFs and starts detection.
#[utoipa::path(
    post, path = "/documents", tag = "drafts",
    request_body(content = UploadForm, content_type = "multipart/form-data"),
    responses((status = OK, body = Document))
)]
async fn create_draft(
    State(context): State<AppContext>,
    agent: CurrentAgent,
    metadata: RequestMetadata,
    upload: Upload,
) -> ApiResult<Json<Document>> {
    let draft_id = create::create_draft(&context, &agent.id, upload, &metadata).await?;
    load_detail(&context, &draft_id).await.map(Json)
}

/// Appends PDFs to a draft, keeping its fields, and starts detection on the new pages.
#[utoipa::path(
    post, path = "/documents/{id}/files", tag = "drafts", params(DocumentPath),
    request_body(content = UploadForm, content_type = "multipart/form-data"),
    responses((status = OK, body = Document))
)]
async fn add_files(
    State(context): State<AppContext>,
    OwnedDocument(document): OwnedDocument,
    upload: Upload,
) -> ApiResult<Json<Document>> {
    add_files::add_files(&context, &document.id, upload).await?;
    load_detail(&context, &document.id).await.map(Json)
}

/// Changes a draft's title.
#[utoipa::path(
    patch, path = "/documents/{id}", tag = "drafts", params(DocumentPath),
    request_body = RenameRequest,
    responses((status = OK, body = Document))
)]
async fn rename_draft(
    State(context): State<AppContext>,
    OwnedDocument(document): OwnedDocument,
    ApiJson(request): ApiJson<RenameRequest>,
) -> ApiResult<Json<Document>> {
    rename::rename_draft(&context, &document.id, request).await?;
    load_detail(&context, &document.id).await.map(Json)
}

/// Deletes a draft and its files.
#[utoipa::path(
    delete, path = "/documents/{id}", tag = "drafts", params(DocumentPath),
    responses((status = NO_CONTENT))
)]
async fn delete_draft(
    State(context): State<AppContext>,
    OwnedDocument(document): OwnedDocument,
) -> ApiResult<StatusCode> {
    delete::delete_draft(&context, &document.id).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Waits for detection, at most 60 seconds. Failure and timeout give an empty array.
#[utoipa::path(
    post, path = "/documents/{id}/detect", tag = "drafts", params(DocumentPath),
    responses((status = OK, body = Vec<DetectionResult>))
)]
async fn wait_for_detection(
    State(context): State<AppContext>,
    OwnedDocument(document): OwnedDocument,
) -> ApiResult<Json<Vec<DetectionResult>>> {
    detection::wait_for_detection(&context, &document.id)
        .await
        .map(Json)
}

/// Cancels a detection in progress.
#[utoipa::path(
    delete, path = "/documents/{id}/detect", tag = "drafts", params(DocumentPath),
    responses((status = NO_CONTENT))
)]
async fn skip_detection(
    State(context): State<AppContext>,
    OwnedDocument(document): OwnedDocument,
) -> ApiResult<StatusCode> {
    detection::skip_detection(&context, &document.id).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Returns the fields, markups and page rotations.
#[utoipa::path(
    get, path = "/documents/{id}/fields", tag = "drafts", params(DocumentPath),
    responses((status = OK, body = FieldList))
)]
async fn list_fields(
    State(context): State<AppContext>,
    OwnedDocument(document): OwnedDocument,
) -> ApiResult<Json<FieldList>> {
    load_field_list(&context, &document.id).await.map(Json)
}

/// Replaces a draft's fields, markups and page rotations, and cancels a detection in progress.
#[utoipa::path(
    put, path = "/documents/{id}/fields", tag = "drafts", params(DocumentPath),
    request_body = SaveFieldsRequest,
    responses((status = OK, body = FieldList))
)]
async fn save_fields(
    State(context): State<AppContext>,
    OwnedDocument(document): OwnedDocument,
    ApiJson(request): ApiJson<SaveFieldsRequest>,
) -> ApiResult<Json<FieldList>> {
    save_fields::save_fields(&context, &document, request).await?;
    load_field_list(&context, &document.id).await.map(Json)
}

/// Finds boxes near an anchor that cover as little printed content as possible.
#[utoipa::path(
    post, path = "/documents/{id}/free-space", tag = "drafts", params(DocumentPath),
    request_body = FreeSpaceRequest,
    responses((status = OK, body = FreeSpaceResponse))
)]
async fn find_free_space(
    State(context): State<AppContext>,
    OwnedDocument(document): OwnedDocument,
    ApiJson(request): ApiJson<FreeSpaceRequest>,
) -> ApiResult<Json<FreeSpaceResponse>> {
    free_space::find_free_space(&context, &document, request)
        .await
        .map(Json)
}

/// Replaces a draft's parties and copy recipients.
#[utoipa::path(
    put, path = "/documents/{id}/parties", tag = "drafts", params(DocumentPath),
    request_body = SavePartiesRequest,
    responses((status = OK, body = PartyList))
)]
async fn save_parties(
    State(context): State<AppContext>,
    OwnedDocument(document): OwnedDocument,
    ApiJson(request): ApiJson<SavePartiesRequest>,
) -> ApiResult<Json<PartyList>> {
    save_parties::save_parties(&context, &document.id, request)
        .await
        .map(Json)
}

/// Creates a draft with the pages, fields, markups and parties of a document that was sent.
#[utoipa::path(
    post, path = "/documents/{id}/copy", tag = "drafts", params(DocumentPath),
    responses((status = OK, body = Document))
)]
async fn copy_to_draft(
    State(context): State<AppContext>,
    OwnedDocument(document): OwnedDocument,
    metadata: RequestMetadata,
) -> ApiResult<Json<Document>> {
    let draft_id = copy::copy_to_draft(&context, &document, &metadata).await?;
    load_detail(&context, &draft_id).await.map(Json)
}

/// Creates a draft from the sealed PDF of a completed document, for other signers.
#[utoipa::path(
    post, path = "/documents/{id}/continue", tag = "drafts", params(DocumentPath),
    responses((status = OK, body = Document))
)]
async fn continue_document(
    State(context): State<AppContext>,
    OwnedDocument(document): OwnedDocument,
    metadata: RequestMetadata,
) -> ApiResult<Json<Document>> {
    let draft_id = continue_document::continue_document(&context, &document.id, &metadata).await?;
    load_detail(&context, &draft_id).await.map(Json)
}
