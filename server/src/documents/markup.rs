use curbsign_pdf::Rect;
use serde::{Deserialize, Serialize};
use sqlx::types::Json;
use sqlx::{SqliteConnection, SqliteExecutor};
use utoipa::ToSchema;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum MarkupType {
    Strike,
    Text,
    Check,
}

/// A change that the agent draws on a page before Send.
#[derive(Clone, Debug, Serialize, ToSchema)]
pub struct Markup {
    pub id: String,
    #[serde(rename = "type")]
    pub markup_type: MarkupType,
    pub page: u32,
    pub x: f64,
    pub y: f64,
    pub w: f64,
    pub h: f64,
    #[schema(required)]
    pub text: Option<String>,
}

impl Markup {
    pub fn get_rect(&self) -> Rect {
        Rect {
            x: self.x,
            y: self.y,
            w: self.w,
            h: self.h,
        }
    }
}

/// Returns the document's markups in the order in which they were saved.
pub async fn list_markups(
    executor: impl SqliteExecutor<'_>,
    document_id: &str,
) -> sqlx::Result<Vec<Markup>> {
    sqlx::query_as!(
        Markup,
        r#"SELECT id, type AS "markup_type: _", page AS "page: _", x, y, w, h, text
           FROM markups WHERE document_id = ? ORDER BY rowid"#,
        document_id,
    )
    .fetch_all(executor)
    .await
}

pub async fn insert_markups(
    connection: &mut SqliteConnection,
    document_id: &str,
    markups: &[Markup],
) -> sqlx::Result<()> {
    let markups = Json(markups);
    sqlx::query!(
        "INSERT INTO markups (document_id, id, type, page, x, y, w, h, text)
         SELECT ?, value ->> 'id', value ->> 'type', value ->> 'page', value ->> 'x', value ->> 'y',
                value ->> 'w', value ->> 'h', value ->> 'text'
         FROM json_each(?) ORDER BY key",
        document_id,
        markups,
    )
    .execute(connection)
    .await?;
    Ok(())
}
