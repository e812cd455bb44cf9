use axum::Json;
use axum::extract::{DefaultBodyLimit, State};
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::verify_copy::{self, VerifyForm};
use crate::context::AppContext;
use crate::documents::limits::{MAX_SEALED_BYTES, MEBIBYTE};
use crate::documents::owned::{DocumentPath, OwnedDocument};
use crate::documents::verification::{self, VerificationStatus, compare_with_seal};
use crate::documents::wait::wait_for_seal;
use crate::error::ApiResult;

pub fn create_router() -> OpenApiRouter<AppContext> {
    OpenApiRouter::new()
        .routes(routes!(verify_stored_pdf))
        .routes(routes!(verify_document_copy))
        .routes(routes!(verify_public_copy))
        .layer(DefaultBodyLimit::max(MAX_SEALED_BYTES + 8 * MEBIBYTE))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Verification {
    verification_status: VerificationStatus,
}

/// Compares the stored sealed PDF with the document's seal hash.
#[utoipa::path(
    post, path = "/documents/{id}/verify", tag = "sealing", params(DocumentPath),
    responses((status = OK, body = Verification))
)]
async fn verify_stored_pdf(
    State(context): State<AppContext>,
    OwnedDocument(document): OwnedDocument,
) -> ApiResult<Json<Verification>> {
    let document = wait_for_seal(&context, &document.id).await?;
    let verification_status = verification::verify_stored_pdf(&context, &document).await?;
    Ok(Json(Verification {
        verification_status,
    }))
}

/// Compares a copy with the document's seal hash.
#[utoipa::path(
    post, path = "/documents/{id}/verify-copy", tag = "sealing", params(DocumentPath),
    request_body(content = VerifyForm, content_type = "multipart/form-data"),
    responses((status = OK, body = Verification))
)]
async fn verify_document_copy(
    OwnedDocument(document): OwnedDocument,
    form: VerifyForm,
) -> ApiResult<Json<Verification>> {
    document.require_sealed_key()?;
    let verification_status = compare_with_seal(&document, &form.file.sha256);
    Ok(Json(Verification {
        verification_status,
    }))
}

/// Tells anyone whether a copy is intact, altered or unknown, and nothing else.
#[utoipa::path(
    post, path = "/verify", tag = "sealing", security(()),
    request_body(content = VerifyForm, content_type = "multipart/form-data"),
    responses((status = OK, body = Verification))
)]
async fn verify_public_copy(
    State(context): State<AppContext>,
    form: VerifyForm,
) -> ApiResult<Json<Verification>> {
    let verification_status = verify_copy::verify_public_copy(&context, &form.file).await?;
    Ok(Json(Verification {
        verification_status,
    }))
}
