//! Words and shapes of photographed and scanned pages.

mod error;
mod tesseract;

use curbsign_pdf::content::{Bounds, PageContent, Word};
use curbsign_pdf::{ParsedPdf, Rect};
use itertools::Itertools;

pub use error::ScanError;
use tesseract::Tesseract;
pub use tesseract::check_tesseract;

const RENDER_WIDTH_PX: u32 = 1700;

pub struct ScannedPage {
    /// The upright, rectified page, in points.
    pub content: PageContent,
}

impl ScannedPage {
    /// Maps `bounds` from the coordinates of `content` to the page as uploaded.
    pub fn map_to_page(&self, bounds: Bounds) -> Rect {
        let size = self.content.size;
        Rect {
            x: bounds.left / size.width,
            y: bounds.top / size.height,
            w: (bounds.right - bounds.left) / size.width,
            h: (bounds.bottom - bounds.top) / size.height,
        }
    }
}

/// Returns one `ScannedPage` for each of the 1-based `pages`, in the same order.
pub fn read_scanned_pages(pdf: &ParsedPdf, pages: &[u32]) -> Result<Vec<ScannedPage>, ScanError> {
    pages.iter().map(|&page| read_page(pdf, page)).collect()
}

/// Returns all of the text of the 1-based `page`.
pub fn read_page_text(pdf: &ParsedPdf, page: u32) -> Result<String, ScanError> {
    let words = read_page(pdf, page)?.content.words;
    Ok(words.into_iter().map(|word| word.text).join(" "))
}

fn read_page(pdf: &ParsedPdf, page: u32) -> Result<ScannedPage, ScanError> {
    let size = pdf.get_page_size(page)?;
    let image = pdf.render_gray(page, RENDER_WIDTH_PX)?;
    let scale = size.width / f64::from(image.width());
    let words = Tesseract::spawn()?
        .recognize_words(&image)?
        .into_iter()
        .map(|word| Word {
            text: word.text,
            bounds: Bounds {
                left: word.bounds.left * scale,
                top: word.bounds.top * scale,
                right: word.bounds.right * scale,
                bottom: word.bounds.bottom * scale,
            },
            baseline: word.bounds.bottom * scale,
            font_size: (word.bounds.bottom - word.bounds.top) * scale,
        })
        .collect();
    let shapes = Vec::new();
    Ok(ScannedPage {
        content: PageContent {
            size,
            words,
            shapes,
        },
    })
}
