use curbsign_pdf::ParsedPdf;
use curbsign_pdf::content::{ContentExtractor, group_into_lines};
use itertools::Itertools;

use crate::DetectError;

/// Returns the text of the 1-based `page`, one printed line per line, by OCR if necessary.
pub fn extract_page_text(pdf: &ParsedPdf, page: u32) -> Result<String, DetectError> {
    let Some(content) = ContentExtractor::new(pdf).extract_page(page)? else {
        return Ok(curbsign_scan::read_page_text(pdf, page)?);
    };
    Ok(group_into_lines(content.words)
        .iter()
        .map(|line| line.iter().map(|word| &word.text).join(" "))
        .join("\n")
        .replace(char::REPLACEMENT_CHARACTER, ""))
}
