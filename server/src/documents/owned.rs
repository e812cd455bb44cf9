use axum::extract::FromRequestParts;
use axum::http::request::Parts;
use serde::Deserialize;
use utoipa::IntoParams;

use super::detail::{Document, load_detail};
use super::record::{DocumentRecord, get_document};
use crate::auth::CurrentAgent;
use crate::context::AppContext;
use crate::error::{ApiError, ApiResult};
use crate::extract::ApiPath;

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Path)]
pub struct DocumentPath {
    pub id: String,
}

/// Extracts the document of the `{id}` path parameter. Another agent's document is a 404.
///
/// The record is read outside a transaction, so a write reads it again under the write lock.
pub struct OwnedDocument(pub DocumentRecord);

impl FromRequestParts<AppContext> for OwnedDocument {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, context: &AppContext) -> ApiResult<Self> {
        let agent = CurrentAgent::from_request_parts(parts, context).await?;
        let ApiPath(path) = ApiPath::<DocumentPath>::from_request_parts(parts, context).await?;
        let document = get_document(context.database.reader(), &path.id).await?;
        require_owner(&agent, &document.agent_id)?;
        Ok(Self(document))
    }
}

/// Authorizes like [`OwnedDocument`] without its separate read, for the route that the app polls.
pub async fn load_owned_detail(
    context: &AppContext,
    agent: &CurrentAgent,
    document_id: &str,
) -> ApiResult<Document> {
    let detail = load_detail(context, document_id).await?;
    require_owner(agent, &detail.agent_id)?;
    Ok(detail)
}

fn require_owner(agent: &CurrentAgent, owner_id: &str) -> ApiResult<()> {
    if agent.id != owner_id {
        return Err(ApiError::not_found());
    }
    Ok(())
}
