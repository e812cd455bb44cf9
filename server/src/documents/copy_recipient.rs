use serde::Serialize;
use sqlx::types::Json;
use sqlx::{SqliteConnection, SqliteExecutor};
use utoipa::ToSchema;

use super::party::MailState;

/// Someone who receives the sealed PDF and signs nothing.
#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CopyRecipient {
    pub email: String,
    #[schema(required)]
    pub mail_state: Option<MailState>,
}

pub async fn list_copy_recipients(
    executor: impl SqliteExecutor<'_>,
    document_id: &str,
) -> sqlx::Result<Vec<CopyRecipient>> {
    sqlx::query_as!(
        CopyRecipient,
        r#"SELECT email, mail_state AS "mail_state: _"
           FROM copy_recipients WHERE document_id = ? ORDER BY position"#,
        document_id,
    )
    .fetch_all(executor)
    .await
}

pub async fn replace_copy_recipients(
    connection: &mut SqliteConnection,
    document_id: &str,
    emails: &[String],
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM copy_recipients WHERE document_id = ?",
        document_id
    )
    .execute(&mut *connection)
    .await?;
    let emails = Json(emails);
    sqlx::query!(
        "INSERT INTO copy_recipients (document_id, position, email)
         SELECT ?, key, value FROM json_each(?)",
        document_id,
        emails,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn set_copy_mail_state(
    connection: &mut SqliteConnection,
    document_id: &str,
    email: &str,
    mail_state: MailState,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE copy_recipients SET mail_state = ? WHERE document_id = ? AND email = ?",
        mail_state,
        document_id,
        email,
    )
    .execute(connection)
    .await?;
    Ok(())
}
