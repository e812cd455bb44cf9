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
mod rotations;
mod source;
mod spatial;

use curbsign_pdf::{ParsedPdf, Widget};
use itertools::Itertools;
use rayon::prelude::*;

pub use detection::{Detection, DetectionReport, FieldType, Role};
pub use error::DetectError;
use page::Page;
pub use page_text::extract_page_text;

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
    Ok(DetectionReport {
        detections: output::create_detections(&fields, &identities, &pages, &sources, first_page),
        rotations: rotations::list_rotations(&sources, &fields, first_page),
    })
}
