//! Every route, and the OpenAPI document that describes them.

use axum::Router;
use axum::extract::State;
use axum::http::StatusCode;
use utoipa::openapi::security::{Http, HttpAuthScheme, SecurityScheme};
use utoipa::openapi::{Content, OpenApi, Ref, ResponseBuilder};
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::context::AppContext;
use crate::error::{ApiError, ApiResult, ErrorBody};
use crate::middleware::apply_middleware;
use crate::{account, auth, downloads, drafts, sealing, sending, signing, tracking, web};

/// Operations need a session unless they declare `security(())`.
#[derive(utoipa::OpenApi)]
#[openapi(
    info(title = "Curbsign API", description = "The API of the Curbsign app and signer page."),
    components(schemas(ErrorBody)),
    security(("session" = []))
)]
struct ApiDocument;

pub fn create_router(context: &AppContext) -> Router {
    let router = Router::from(create_api_router())
        .fallback(async || ApiError::not_found())
        .method_not_allowed_fallback(reject_method)
        .with_state(context.clone());
    apply_middleware(router, context)
}

pub fn create_openapi_document() -> OpenApi {
    let mut document = create_api_router().into_openapi();
    document.info.license = None;
    document
        .components
        .get_or_insert_default()
        .add_security_scheme(
            "session",
            SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer)),
        );
    add_error_responses(&mut document);
    document
}

fn create_api_router() -> OpenApiRouter<AppContext> {
    OpenApiRouter::with_openapi(<ApiDocument as utoipa::OpenApi>::openapi())
        .routes(routes!(check_health))
        .merge(auth::create_router())
        .merge(account::create_router())
        .merge(tracking::create_router())
        .merge(drafts::create_router())
        .merge(sending::create_router())
        .merge(signing::create_router())
        .merge(sealing::create_router())
        .merge(downloads::create_router())
        .merge(web::create_router())
}

fn add_error_responses(document: &mut OpenApi) {
    let response = ResponseBuilder::new()
        .description("An error")
        .content(
            "application/json",
            Content::new(Some(Ref::from_schema_name("ErrorBody"))),
        )
        .build();
    let operations = document.paths.paths.values_mut().flat_map(|path| {
        [
            &mut path.get,
            &mut path.post,
            &mut path.put,
            &mut path.patch,
            &mut path.delete,
        ]
    });
    for operation in operations.flatten() {
        let responses = &mut operation.responses.responses;
        responses.insert("default".to_owned(), response.clone().into());
    }
}

/// Checks that the server can read its database.
#[utoipa::path(get, path = "/health", tag = "operations", security(()), responses((status = OK)))]
async fn check_health(State(context): State<AppContext>) -> ApiResult<StatusCode> {
    sqlx::query!("SELECT id FROM jobs LIMIT 1")
        .fetch_optional(context.database.reader())
        .await?;
    Ok(StatusCode::OK)
}

async fn reject_method() -> ApiError {
    ApiError::new(
        StatusCode::METHOD_NOT_ALLOWED,
        "method_not_allowed",
        "That action isn't available here.",
    )
}
