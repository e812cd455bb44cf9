use serde::Deserialize;
use utoipa::ToSchema;

use super::upload::parse_title;
use crate::context::AppContext;
use crate::documents::record::get_document;
use crate::documents::search_index::update_search_index;
use crate::error::ApiResult;

#[derive(Deserialize, ToSchema)]
pub struct RenameRequest {
    title: String,
}

pub async fn rename_draft(
    context: &AppContext,
    document_id: &str,
    request: RenameRequest,
) -> ApiResult<()> {
    let title = parse_title(&request.title)?;
    let mut transaction = context.database.begin_write().await?;
    get_document(&mut *transaction, document_id)
        .await?
        .require_draft()?;
    sqlx::query!(
        "UPDATE documents SET title = ? WHERE id = ?",
        title,
        document_id
    )
    .execute(&mut *transaction)
    .await?;
    update_search_index(&mut transaction, document_id).await?;
    Ok(transaction.commit().await?)
}
