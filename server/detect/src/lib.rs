//! Detection of signature, initials and date fields.

mod blanks;
mod captions;
mod classify;
mod detection;
mod error;
mod field;
mod language;
mod layout;
mod output;
mod page;
mod page_text;
mod roles;
mod source;
mod spatial;

use curbsign_pdf::{PageRotations, ParsedPdf, Rotation, Widget};
use itertools::Itertools;
use rayon::prelude::*;

pub use detection::{Detection, DetectionReport, FieldType, Role};
pub use error::DetectError;
use page::Page;
pub use page_text::extract_page_text;
use source::PageSource;

/// Finds the empty fields from the 1-based `first_page` on.
pub fn detect_fields(
    pdf: &ParsedPdf,
    widgets: &[Widget],
    first_page: u32,
) -> Result<DetectionReport, DetectError> {
    let sources = source::read_pages(pdf, first_page)?;
    let widgets_by_page = widgets.iter().into_group_map_by(|widget| widget.page);
    let pages: Vec<Page> = sources
        .par_iter()
        .enumerate()
        .map(|(index, source)| {
            let page_widgets = widgets_by_page.get(&(first_page + index as u32));
            Page::analyze_source(index, source, page_widgets.map_or(&[], Vec::as_slice))
        })
        .collect();
    let mut fields = classify::classify_blanks(&pages);
    let identities = roles::assign_roles(&mut fields, &pages);
    let detections = output::create_detections(&fields, &identities, &pages, &sources, first_page);
    Ok(DetectionReport {
        rotations: list_rotations(&sources, &detections, first_page),
        detections,
    })
}

/// A page is rotated only on evidence: legible text, or a field whose caption was read.
fn list_rotations(
    sources: &[PageSource],
    detections: &[Detection],
    first_page: u32,
) -> PageRotations {
    let has_field = |page: u32| detections.iter().any(|detection| detection.page == page);
    (first_page..)
        .zip(sources)
        .filter_map(|(page, source)| match source {
            PageSource::Scanned(scanned) if scanned.is_upright || has_field(page) => {
                Some((page, scanned.rotation))
            }
            _ => None,
        })
        .filter(|&(_, rotation)| rotation != Rotation::NONE)
        .collect()
}
