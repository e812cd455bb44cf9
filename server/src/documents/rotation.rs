//! Page rotations. Like markups they are part of a draft, so the stored PDF never changes.

use curbsign_pdf::{PageRotations, Rotation, rotate_pages};
use serde::{Deserialize, Serialize};
use sqlx::types::Json;
use sqlx::{SqliteConnection, SqliteExecutor};
use utoipa::ToSchema;

use super::file::get_file_path;
use super::record::DocumentRecord;
use crate::context::AppContext;
use crate::low_priority::spawn_low_priority;

#[derive(Serialize, Deserialize, ToSchema)]
pub struct PageRotation {
    pub page: u32,
    /// Clockwise from the page as uploaded: 0, 90, 180 or 270.
    pub degrees: u32,
}

/// Converts a value of the column `pages.rotation`.
pub fn decode_rotation(degrees: u32) -> sqlx::Result<Rotation> {
    Rotation::try_from(degrees).map_err(|error| sqlx::Error::Decode(error.into()))
}

/// Omits the pages that are as uploaded.
pub async fn list_rotations(
    executor: impl SqliteExecutor<'_>,
    document_id: &str,
) -> sqlx::Result<PageRotations> {
    let rows = sqlx::query!(
        r#"SELECT page AS "page: u32", rotation AS "rotation: u32"
           FROM pages WHERE document_id = ? AND rotation != 0"#,
        document_id,
    )
    .fetch_all(executor)
    .await?;
    rows.into_iter()
        .map(|row| Ok((row.page, decode_rotation(row.rotation)?)))
        .collect()
}

/// Sets the rotation of every page from `first_page` on: none, unless `rotations` has one.
pub async fn replace_rotations(
    connection: &mut SqliteConnection,
    document_id: &str,
    first_page: u32,
    rotations: &PageRotations,
) -> sqlx::Result<()> {
    let rotations = Json(rotations);
    sqlx::query!(
        "UPDATE pages SET rotation = coalesce(? ->> ('$.' || page), 0)
         WHERE document_id = ? AND page >= ?",
        rotations,
        document_id,
        first_page,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Returns the normalized PDF with its pages rotated as they are displayed.
pub async fn load_rotated_pdf(
    context: &AppContext,
    document: &DocumentRecord,
) -> anyhow::Result<Vec<u8>> {
    let pdf = tokio::fs::read(get_file_path(context, &document.id, &document.source_key)).await?;
    let rotations = list_rotations(context.database.reader(), &document.id).await?;
    // Under load the low-priority threads have a queue, which most documents need not join.
    if rotations.is_empty() {
        return Ok(pdf);
    }
    Ok(spawn_low_priority(move || rotate_pages(pdf, &rotations)).await??)
}
