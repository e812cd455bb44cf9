use serde::Deserialize;
use utoipa::ToSchema;

use crate::context::AppContext;
use crate::documents;
use crate::documents::limits::{MAX_TEXT_CHARACTERS, parse_line};
use crate::documents::record::get_document;
use crate::error::ApiResult;
use crate::request_metadata::RequestMetadata;

#[derive(Default, Deserialize, ToSchema)]
pub struct VoidRequest {
    /// Shown to the parties who were invited.
    reason: Option<String>,
}

pub async fn void_document(
    context: &AppContext,
    document_id: &str,
    request: VoidRequest,
    metadata: &RequestMetadata,
) -> ApiResult<()> {
    let reason = parse_line("The reason", request.reason.as_deref(), MAX_TEXT_CHARACTERS)?;
    let mut transaction = context.database.begin_write().await?;
    let now = context.now();
    let document = get_document(&mut *transaction, document_id).await?;
    document.require_open(now)?;
    documents::void_document(
        &mut transaction,
        &document,
        reason.as_deref(),
        metadata,
        now,
    )
    .await?;
    Ok(transaction.commit().await?)
}
