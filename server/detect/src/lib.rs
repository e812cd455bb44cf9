//! Detection of signature, initials and date fields.

mod detection;
mod error;
mod page_text;
mod source;

use curbsign_pdf::{ParsedPdf, Widget};

pub use detection::{Detection, FieldType, Role};
pub use error::DetectError;
pub use page_text::extract_page_text;

/// Returns the empty blanks from the 1-based `first_page` on, in reading order.
pub fn detect_fields(
    pdf: &ParsedPdf,
    _widgets: &[Widget],
    first_page: u32,
) -> Result<Vec<Detection>, DetectError> {
    source::read_pages(pdf, first_page)?;
    Ok(Vec::new())
}
