use crate::context::AppContext;

/// Handles `Job::PurgeAccount`.
pub async fn purge_account(context: &AppContext, agent_id: &str) -> anyhow::Result<()> {
    let mut transaction = context.database.begin_write().await?;
    sqlx::query!("DELETE FROM agents WHERE id = ?", agent_id)
        .execute(&mut *transaction)
        .await?;
    Ok(transaction.commit().await?)
}
