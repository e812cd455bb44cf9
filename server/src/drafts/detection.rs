use std::time::Duration;

use curbsign_detect::DetectionReport;
use curbsign_pdf::Widget;
use sqlx::types::Json;
use sqlx::{SqliteConnection, SqliteExecutor};
use tokio::time::timeout;

use super::detection_result::{DetectionResult, convert_detections, create_fields};
use crate::context::AppContext;
use crate::documents::field::{insert_fields, list_fields};
use crate::documents::file::get_file_path;
use crate::documents::limits::MAX_FIELD_COUNT;
use crate::documents::markup::list_markups;
use crate::documents::record::{DocumentRecord, get_document};
use crate::documents::rotation::{list_rotations, replace_rotations};
use crate::documents::status::{DocumentStatus, Transition, apply_transition};
use crate::documents::wait::wait_for_document;
use crate::error::ApiResult;

const DETECTION_TIMEOUT: Duration = Duration::from_secs(60);

/// Detects fields on the pages up to `page_count` that have not been covered, turns those pages
/// upright, and saves both.
///
/// Skipping, saving fields or adding pages cancels the run, so it never overwrites an edit.
pub async fn run_detection(
    context: &AppContext,
    document: &DocumentRecord,
    page_count: u32,
) -> ApiResult<()> {
    let is_cancelled = |document: &DocumentRecord| {
        document.status != DocumentStatus::Detecting || document.page_count != page_count
    };
    let outcome = tokio::select! {
        cancellation = wait_for_document(context, &document.id, is_cancelled) => return cancellation.map(drop),
        outcome = detect_new_pages(context, document) => outcome,
    };
    let report = outcome.unwrap_or_else(|error| {
        tracing::warn!(
            document_id = document.id,
            error = format!("{error:#}"),
            "detection failed"
        );
        DetectionReport::default()
    });

    let mut transaction = context.database.begin_write().await?;
    if is_cancelled(&get_document(&mut *transaction, &document.id).await?) {
        return Ok(());
    }
    save_report(&mut transaction, document, report).await?;
    end_detection(&mut transaction, &document.id).await?;
    Ok(transaction.commit().await?)
}

/// Returns everything that detection found in the document, once it has ended.
pub async fn wait_for_detection(
    context: &AppContext,
    document_id: &str,
) -> ApiResult<Vec<DetectionResult>> {
    let end = wait_for_document(context, document_id, |document| {
        document.status != DocumentStatus::Detecting
    });
    match timeout(DETECTION_TIMEOUT, end).await {
        Ok(result) => drop(result?),
        Err(_elapsed) => skip_detection(context, document_id).await?,
    }
    let rotations = list_rotations(context.database.reader(), document_id).await?;
    let results = list_results(context.database.reader(), document_id).await?;
    Ok(results
        .iter()
        .map(|result| result.apply_rotation(&rotations))
        .collect())
}

pub async fn skip_detection(context: &AppContext, document_id: &str) -> ApiResult<()> {
    let mut transaction = context.database.begin_write().await?;
    end_detection(&mut transaction, document_id).await?;
    Ok(transaction.commit().await?)
}

/// Sets a detecting document to `ready`. A document in another status is unchanged.
pub async fn end_detection(connection: &mut SqliteConnection, document_id: &str) -> ApiResult<()> {
    if get_document(&mut *connection, document_id).await?.status == DocumentStatus::Detecting {
        apply_transition(connection, document_id, Transition::FinishDetection).await?;
        sqlx::query!(
            "UPDATE documents SET detected_page_count = page_count WHERE id = ?",
            document_id
        )
        .execute(connection)
        .await?;
    }
    Ok(())
}

async fn detect_new_pages(
    context: &AppContext,
    document: &DocumentRecord,
) -> anyhow::Result<DetectionReport> {
    let widgets_by_file = sqlx::query_scalar!(
        r#"SELECT widgets AS "widgets: Json<Vec<Widget>>" FROM document_files WHERE document_id = ?"#,
        document.id,
    )
    .fetch_all(context.database.reader())
    .await?;
    let widgets = widgets_by_file
        .into_iter()
        .flat_map(|Json(widgets)| widgets)
        .collect();
    let path = get_file_path(context, &document.id, &document.source_key);
    let detection = context
        .pdf_worker
        .detect(path, widgets, document.detected_page_count + 1);
    Ok(timeout(DETECTION_TIMEOUT, detection).await??)
}

async fn save_report(
    connection: &mut SqliteConnection,
    document: &DocumentRecord,
    DetectionReport {
        detections,
        rotations,
    }: DetectionReport,
) -> anyhow::Result<()> {
    let document_id = &document.id;
    let first_page = document.detected_page_count + 1;
    replace_rotations(connection, document_id, first_page, &rotations).await?;

    let mut new_results = convert_detections(&detections)?;
    let existing_fields = list_fields(&mut *connection, document_id).await?;
    let markup_count = list_markups(&mut *connection, document_id).await?.len();
    new_results.truncate(MAX_FIELD_COUNT.saturating_sub(existing_fields.len() + markup_count));
    insert_fields(
        connection,
        document_id,
        &create_fields(&new_results, &rotations, &existing_fields),
    )
    .await?;

    let mut results = Json(list_results(&mut *connection, document_id).await?);
    results.extend(new_results);
    sqlx::query!(
        "INSERT OR REPLACE INTO detections (document_id, results) VALUES (?, ?)",
        document_id,
        results
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// The stored results are in the coordinates of the pages as uploaded.
async fn list_results(
    executor: impl SqliteExecutor<'_>,
    document_id: &str,
) -> sqlx::Result<Vec<DetectionResult>> {
    let results = sqlx::query_scalar!(
        r#"SELECT results AS "results: Json<Vec<DetectionResult>>" FROM detections WHERE document_id = ?"#,
        document_id,
    )
    .fetch_optional(executor)
    .await?;
    Ok(results.map_or_else(Vec::new, |Json(results)| results))
}
