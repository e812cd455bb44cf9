use crate::context::AppContext;
use crate::documents::record::get_document;
use crate::error::ApiResult;
use crate::storage::remove_directory;

pub async fn delete_draft(context: &AppContext, document_id: &str) -> ApiResult<()> {
    let mut transaction = context.database.begin_write().await?;
    get_document(&mut *transaction, document_id)
        .await?
        .require_draft()?;
    sqlx::query!("DELETE FROM documents WHERE id = ?", document_id)
        .execute(&mut *transaction)
        .await?;
    transaction.commit().await?;
    Ok(remove_directory(context.storage.get_document_directory(document_id)).await?)
}
