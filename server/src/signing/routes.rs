use axum::Json;
use axum::extract::State;
use axum::http::Method;
use axum::response::{IntoResponse, Redirect, Response};
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::access::{SignerAccess, TokenPath, read_link};
use super::date::SignerLocale;
use super::decline::{self, DeclineRequest};
use super::download::record_download;
use super::page_text::{PageText, load_page_text};
use super::session::{SignerSession, load_session};
use super::submission::SubmitRequest;
use super::{submit, view};
use crate::context::AppContext;
use crate::documents::export::sign_pdf_url;
use crate::documents::link::render_link_notice;
use crate::documents::page::ImageSize;
use crate::documents::page_image::{WebpImage, load_page_image};
use crate::documents::verification::detect_alteration;
use crate::documents::wait::wait_for_seal;
use crate::error::ApiResult;
use crate::extract::{ApiJson, ApiPath, OptionalJson};
use crate::request_metadata::RequestMetadata;
use crate::web::{Notice, render_signer_page};

pub fn create_router() -> OpenApiRouter<AppContext> {
    OpenApiRouter::new()
        .routes(routes!(get_signer_page))
        .routes(routes!(report_view))
        .routes(routes!(submit_signature))
        .routes(routes!(decline_to_sign))
        .routes(routes!(get_signer_page_image))
        .routes(routes!(get_signer_page_text))
        .routes(routes!(download_as_signer))
}

/// Serves the signer page or a notice. It logs no view, because mail scanners fetch links.
#[utoipa::path(
    get, path = "/sign/{token}", tag = "signing", security(()), params(TokenPath),
    responses((status = OK, content_type = "text/html"))
)]
async fn get_signer_page(
    State(context): State<AppContext>,
    ApiPath(path): ApiPath<TokenPath>,
) -> ApiResult<Response> {
    match view::open_link(&context, &path.token).await? {
        Ok(access) => {
            let session = load_session(&context, access, &SignerLocale::default()).await?;
            Ok(render_signer_page(&session.to_page()))
        }
        Err(link) => Ok(render_link_notice(link.notice, link.document.as_deref())),
    }
}

/// Logs the party's first view and returns their session.
#[utoipa::path(
    post, path = "/sign/{token}/view", tag = "signing", security(()), params(TokenPath),
    request_body = SignerLocale, responses((status = OK, body = SignerSession))
)]
async fn report_view(
    State(context): State<AppContext>,
    ApiPath(path): ApiPath<TokenPath>,
    metadata: RequestMetadata,
    OptionalJson(locale): OptionalJson<SignerLocale>,
) -> ApiResult<Json<SignerSession>> {
    let access = view::open_link(&context, &path.token).await??;
    view::report_view(&context, &access, &metadata).await?;
    load_session(&context, access, &locale).await.map(Json)
}

/// Signs as the party. Repeating the request changes nothing.
#[utoipa::path(
    post, path = "/sign/{token}/submit", tag = "signing", security(()), params(TokenPath),
    request_body = SubmitRequest, responses((status = OK, body = SignerSession))
)]
async fn submit_signature(
    State(context): State<AppContext>,
    access: SignerAccess,
    metadata: RequestMetadata,
    ApiJson(request): ApiJson<SubmitRequest>,
) -> ApiResult<Json<SignerSession>> {
    submit::submit_signature(
        &context,
        &access,
        request.entries,
        &request.locale,
        &metadata,
    )
    .await?;
    // The last signer gets the download in this response.
    wait_for_seal(&context, &access.document.id).await?;
    let access = read_link(&context, &access.token).await??;
    load_session(&context, access, &request.locale)
        .await
        .map(Json)
}

/// Declines to sign, with a reason for the agent.
#[utoipa::path(
    post, path = "/sign/{token}/decline", tag = "signing", security(()), params(TokenPath),
    request_body = DeclineRequest, responses((status = OK, body = SignerSession))
)]
async fn decline_to_sign(
    State(context): State<AppContext>,
    access: SignerAccess,
    metadata: RequestMetadata,
    ApiJson(request): ApiJson<DeclineRequest>,
) -> ApiResult<Json<SignerSession>> {
    decline::decline_to_sign(&context, &access, request, &metadata).await?;
    let access = read_link(&context, &access.token).await??;
    load_session(&context, access, &SignerLocale::default())
        .await
        .map(Json)
}

/// Serves a page image with the markups and the values signed so far.
#[utoipa::path(
    get, path = "/sign/{token}/pages/{page}/{size}", tag = "signing", security(()),
    params(TokenPath, ("page" = u32, Path), ("size" = inline(ImageSize), Path)),
    responses((status = OK, content_type = "image/webp"))
)]
async fn get_signer_page_image(
    State(context): State<AppContext>,
    access: SignerAccess,
    ApiPath((_token, page, size)): ApiPath<(String, u32, ImageSize)>,
) -> ApiResult<WebpImage> {
    load_page_image(&context, &access.document, page, size, None).await
}

/// Returns a page's text for screen readers.
#[utoipa::path(
    get, path = "/sign/{token}/pages/{page}/text", tag = "signing", security(()),
    params(TokenPath, ("page" = u32, Path)), responses((status = OK, body = PageText))
)]
async fn get_signer_page_text(
    State(context): State<AppContext>,
    access: SignerAccess,
    ApiPath((_token, page)): ApiPath<(String, u32)>,
) -> ApiResult<Json<PageText>> {
    load_page_text(&context, &access.document, page)
        .await
        .map(Json)
}

/// Redirects to a signed URL of the sealed PDF or, before sealing, of the PDF so far.
#[utoipa::path(
    get, path = "/sign/{token}/download", tag = "signing", security(()), params(TokenPath),
    responses((status = SEE_OTHER))
)]
async fn download_as_signer(
    State(context): State<AppContext>,
    access: SignerAccess,
    metadata: RequestMetadata,
    method: Method,
) -> ApiResult<Response> {
    if detect_alteration(&context, &access.document).await? {
        return Ok(render_link_notice(Notice::Altered, Some(&access.document)));
    }
    if method != Method::HEAD {
        record_download(&context, &access, &metadata).await?;
    }
    Ok(Redirect::to(&sign_pdf_url(&context, &access.document.id)).into_response())
}
