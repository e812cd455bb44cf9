//! The text of a page, for screen readers.

use curbsign_pdf::{Mark, MarkContent};
use itertools::Itertools;
use serde::Serialize;
use utoipa::ToSchema;

use crate::context::AppContext;
use crate::documents::file::get_file_path;
use crate::documents::marks::load_page_marks;
use crate::documents::page::get_page;
use crate::documents::page_cache::load_cached;
use crate::documents::record::DocumentRecord;
use crate::error::ApiResult;

#[derive(Serialize, ToSchema)]
pub struct PageText {
    /// The printed text, followed by one line per markup and filled field.
    text: String,
}

pub async fn load_page_text(
    context: &AppContext,
    document: &DocumentRecord,
    page: u32,
) -> ApiResult<PageText> {
    let record = get_page(context.database.reader(), document, page).await?;
    let printed_text = load_cached(context, &document.id, &format!("page-{page}.txt"), async {
        let path = get_file_path(context, &document.id, &document.source_key);
        Ok(context
            .pdf_worker
            .extract_text(path, page)
            .await?
            .into_bytes())
    })
    .await?;

    let marks = load_page_marks(context, document, &record).await?;
    let mark_lines = marks.iter().map(describe_mark);
    let text = [String::from_utf8_lossy(&printed_text).into_owned()]
        .into_iter()
        .chain(mark_lines)
        .join("\n");
    Ok(PageText { text })
}

fn describe_mark(mark: &Mark) -> String {
    let action = match &mark.content {
        MarkContent::Strike => "The sender struck out text".to_owned(),
        MarkContent::MarkupText(text) => format!("The sender added “{text}”"),
        MarkContent::Check => "A check mark was added".to_owned(),
        MarkContent::FieldText(text) => format!("A signer entered “{text}”"),
        MarkContent::Ink { .. } => "A signer signed or initialled".to_owned(),
    };
    format!("{action}, {:.0}% down the page.", mark.rect.y * 100.0)
}
