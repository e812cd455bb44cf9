use axum::Json;
use axum::extract::State;
use chrono::{DateTime, Utc};
use curbsign_pdf::Rotation;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::list::{self, DocumentList, ListQuery};
use crate::auth::CurrentAgent;
use crate::context::AppContext;
use crate::documents::contact::{Contact, search_contacts};
use crate::documents::detail::Document;
use crate::documents::file::sign_file_url;
use crate::documents::owned::{DocumentPath, OwnedDocument, load_owned_detail};
use crate::documents::page::{self, ImageSize, PageImage};
use crate::documents::page_image::{WebpImage, load_page_image};
use crate::documents::record;
use crate::error::ApiResult;
use crate::extract::{ApiPath, ApiQuery};
use crate::signed_url::{SIGNED_URL_LIFETIME, ValidSignature};

pub fn create_router() -> OpenApiRouter<AppContext> {
    OpenApiRouter::new()
        .routes(routes!(list_documents))
        .routes(routes!(get_document))
        .routes(routes!(list_pages))
        .routes(routes!(get_page_image))
        .routes(routes!(list_contacts))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct PageList {
    pages: Vec<PageImage>,
    urls_expire_at: DateTime<Utc>,
}

#[derive(Deserialize)]
struct PageImageQuery {
    rotation: Option<Rotation>,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct ContactQuery {
    search: Option<String>,
}

#[derive(Serialize, ToSchema)]
struct ContactList {
    contacts: Vec<Contact>,
}

/// Lists the agent's documents, latest event first.
#[utoipa::path(
    get, path = "/documents", tag = "tracking", params(ListQuery),
    responses((status = OK, body = DocumentList))
)]
async fn list_documents(
    State(context): State<AppContext>,
    agent: CurrentAgent,
    ApiQuery(query): ApiQuery<ListQuery>,
) -> ApiResult<Json<DocumentList>> {
    list::list_documents(&context, &agent.id, query)
        .await
        .map(Json)
}

/// Returns a document with its parties and audit trail.
#[utoipa::path(
    get, path = "/documents/{id}", tag = "tracking", params(DocumentPath),
    responses((status = OK, body = Document))
)]
async fn get_document(
    State(context): State<AppContext>,
    agent: CurrentAgent,
    ApiPath(path): ApiPath<DocumentPath>,
) -> ApiResult<Json<Document>> {
    load_owned_detail(&context, &agent, &path.id)
        .await
        .map(Json)
}

/// Returns signed URLs of the page images. From Send on, they show the markups and the values.
#[utoipa::path(
    get, path = "/documents/{id}/pages", tag = "tracking", params(DocumentPath),
    responses((status = OK, body = PageList))
)]
async fn list_pages(
    State(context): State<AppContext>,
    OwnedDocument(document): OwnedDocument,
) -> ApiResult<Json<PageList>> {
    let now = context.now();
    let build_url = |path: &str| sign_file_url(&context, &document.id, path);
    let pages = page::list_pages(context.database.reader(), &document).await?;
    Ok(Json(PageList {
        pages: pages
            .iter()
            .map(|page| PageImage::new(page, build_url))
            .collect(),
        urls_expire_at: now + SIGNED_URL_LIFETIME,
    }))
}

/// Serves a page image by signed URL.
#[utoipa::path(
    get, path = "/files/documents/{id}/pages/{page}/{size}", tag = "tracking", security(()),
    params(DocumentPath, ("page" = u32, Path), ("size" = inline(ImageSize), Path)),
    responses((status = OK, content_type = "image/webp"))
)]
async fn get_page_image(
    State(context): State<AppContext>,
    _: ValidSignature,
    ApiPath((document_id, page, size)): ApiPath<(String, u32, ImageSize)>,
    ApiQuery(query): ApiQuery<PageImageQuery>,
) -> ApiResult<WebpImage> {
    let document = record::get_document(context.database.reader(), &document_id).await?;
    load_page_image(&context, &document, page, size, query.rotation).await
}

/// Suggests people that the agent has sent to before.
#[utoipa::path(
    get, path = "/contacts", tag = "tracking", params(ContactQuery),
    responses((status = OK, body = ContactList))
)]
async fn list_contacts(
    State(context): State<AppContext>,
    agent: CurrentAgent,
    ApiQuery(query): ApiQuery<ContactQuery>,
) -> ApiResult<Json<ContactList>> {
    let search = query.search.unwrap_or_default();
    let contacts = search_contacts(context.database.reader(), &agent.id, &search).await?;
    Ok(Json(ContactList { contacts }))
}
