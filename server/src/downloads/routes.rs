use axum::Json;
use axum::extract::State;
use axum::response::Response;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::emailed_link;
use super::prepare::{self, Download};
use super::response::create_file_response;
use crate::context::AppContext;
use crate::documents::export::{export_audit_trail, export_pdf};
use crate::documents::owned::{DocumentPath, OwnedDocument};
use crate::documents::record::get_document;
use crate::error::ApiResult;
use crate::extract::ApiPath;
use crate::request_metadata::RequestMetadata;
use crate::signed_url::ValidSignature;

pub fn create_router() -> OpenApiRouter<AppContext> {
    OpenApiRouter::new()
        .routes(routes!(prepare_download))
        .routes(routes!(get_pdf))
        .routes(routes!(get_audit_trail))
        .routes(routes!(follow_download_link))
}

/// Returns signed URLs of the PDF and the audit trail of a completed, voided or expired document.
#[utoipa::path(
    get, path = "/documents/{id}/download", tag = "downloads", params(DocumentPath),
    responses((status = OK, body = Download))
)]
async fn prepare_download(
    State(context): State<AppContext>,
    OwnedDocument(document): OwnedDocument,
    metadata: RequestMetadata,
) -> ApiResult<Json<Download>> {
    prepare::prepare_download(&context, &document.id, &metadata)
        .await
        .map(Json)
}

/// Serves the PDF by signed URL.
#[utoipa::path(
    get, path = "/files/documents/{id}/pdf", tag = "downloads", security(()), params(DocumentPath),
    responses((status = OK, content_type = "application/pdf"))
)]
async fn get_pdf(
    State(context): State<AppContext>,
    _: ValidSignature,
    ApiPath(path): ApiPath<DocumentPath>,
) -> ApiResult<Response> {
    let document = get_document(context.database.reader(), &path.id).await?;
    let entry = export_pdf(&context, &document).await?;
    Ok(create_file_response(entry, "application/pdf").await?)
}

/// Serves the audit trail by signed URL.
#[utoipa::path(
    get, path = "/files/documents/{id}/audit-trail", tag = "downloads", security(()),
    params(DocumentPath), responses((status = OK, content_type = "application/json"))
)]
async fn get_audit_trail(
    State(context): State<AppContext>,
    _: ValidSignature,
    ApiPath(path): ApiPath<DocumentPath>,
) -> ApiResult<Response> {
    let document = get_document(context.database.reader(), &path.id).await?;
    let entry = export_audit_trail(&context, &document).await?;
    Ok(create_file_response(entry, "application/json").await?)
}

/// Redirects the link of a completion email to a signed URL of the sealed PDF.
#[utoipa::path(
    get, path = "/download/{token}", tag = "downloads", security(()),
    params(("token" = String, Path)), responses((status = SEE_OTHER))
)]
async fn follow_download_link(
    State(context): State<AppContext>,
    ApiPath(token): ApiPath<String>,
) -> ApiResult<Response> {
    emailed_link::follow_download_link(&context, &token).await
}
