use axum::http::header;
use axum::response::{IntoResponse, Response};
use curbsign_pdf::Rotation;

use super::file::get_file_path;
use super::marks::load_page_marks;
use super::page::{ImageSize, get_page};
use super::page_cache::load_cached;
use super::record::DocumentRecord;
use crate::context::AppContext;
use crate::error::ApiResult;

pub struct WebpImage(Vec<u8>);

impl IntoResponse for WebpImage {
    fn into_response(self) -> Response {
        let headers = [
            (header::CONTENT_TYPE, "image/webp"),
            (header::CACHE_CONTROL, "private, max-age=300"),
        ];
        (headers, self.0).into_response()
    }
}

/// Returns the image of `page` with the marks so far.
///
/// While a draft is edited, its image URLs keep the `draft_rotation` that they were issued with.
pub async fn load_page_image(
    context: &AppContext,
    document: &DocumentRecord,
    page: u32,
    size: ImageSize,
    draft_rotation: Option<Rotation>,
) -> ApiResult<WebpImage> {
    let width = size.get_width_pixels();
    let record = get_page(context.database.reader(), document, page).await?;
    let rotation = draft_rotation
        .filter(|_| document.status.is_draft())
        .unwrap_or(record.rotation);
    let (degrees, revision) = (rotation.to_degrees(), record.revision);
    let storage_key = format!("page-{page}-{width}-{degrees}-{revision}.webp");
    let image = load_cached(context, &document.id, &storage_key, async {
        let marks = load_page_marks(context, document, &record).await?;
        let path = get_file_path(context, &document.id, &document.source_key);
        Ok(context
            .pdf_worker
            .render_page(path, page, rotation, width, marks)
            .await?)
    });
    image.await.map(WebpImage)
}

/// Renders page 1 before anyone asks for it. A failure is left for that request to report.
pub async fn prerender_first_page(context: &AppContext, document: &DocumentRecord) {
    if let Err(error) = load_page_image(context, document, 1, ImageSize::Standard, None).await {
        tracing::warn!(document_id = document.id, %error, "cannot prerender page 1");
    }
}
