//! Stage 1: the words and shapes of each page, from the PDF or, where it has no text, from OCR.

use curbsign_pdf::content::{Bounds, ContentExtractor, PageContent};
use curbsign_pdf::{ParsedPdf, PdfError, Rect, Widget};
use curbsign_scan::{ScannedPage, read_scanned_pages};
use rayon::prelude::*;

use crate::DetectError;

pub enum PageSource {
    Extracted(PageContent),
    Scanned(ScannedPage),
}

impl PageSource {
    pub fn get_content(&self) -> &PageContent {
        match self {
            Self::Extracted(content) => content,
            Self::Scanned(page) => &page.content,
        }
    }

    /// Maps `bounds` from the coordinates of the content to the page as uploaded.
    pub fn map_to_page(&self, bounds: Bounds) -> Rect {
        match self {
            Self::Extracted(PageContent { size, .. }) => {
                let bounds = bounds.intersect(Bounds::new(0.0, 0.0, size.width, size.height));
                Rect {
                    x: bounds.left / size.width,
                    y: bounds.top / size.height,
                    w: bounds.width() / size.width,
                    h: bounds.height() / size.height,
                }
            }
            Self::Scanned(page) => page.map_to_page(bounds),
        }
    }

    /// Maps `widget` from the page as uploaded to the content.
    pub fn map_widget(&self, widget: &Widget) -> Widget {
        let rect = match self {
            Self::Extracted(_) => widget.rect,
            Self::Scanned(page) => page.map_from_page(widget.rect),
        };
        Widget { rect, ..*widget }
    }
}

/// Returns one source for each page from the 1-based `first_page` on.
pub fn read_pages(pdf: &ParsedPdf, first_page: u32) -> Result<Vec<PageSource>, DetectError> {
    let page_numbers: Vec<u32> = (first_page..=pdf.get_page_count()).collect();
    let contents = extract_pages(pdf, &page_numbers)?;
    let scanned_page_numbers: Vec<u32> = page_numbers
        .into_iter()
        .zip(&contents)
        .filter_map(|(page_number, content)| content.is_none().then_some(page_number))
        .collect();
    let mut scanned_pages = read_scanned_pages(pdf, &scanned_page_numbers)?.into_iter();
    Ok(contents
        .into_iter()
        .filter_map(|content| match content {
            Some(content) => Some(PageSource::Extracted(content)),
            None => scanned_pages.next().map(PageSource::Scanned),
        })
        .collect())
}

/// Gives each thread one range of pages, so that it loads each font once.
fn extract_pages(
    pdf: &ParsedPdf,
    page_numbers: &[u32],
) -> Result<Vec<Option<PageContent>>, PdfError> {
    let chunk_size = page_numbers
        .len()
        .div_ceil(rayon::current_num_threads())
        .max(1);
    page_numbers
        .par_chunks(chunk_size)
        .flat_map_iter(|chunk| {
            let extractor = ContentExtractor::new(pdf);
            chunk
                .iter()
                .map(move |&page_number| extractor.extract_page(page_number))
        })
        .collect()
}
