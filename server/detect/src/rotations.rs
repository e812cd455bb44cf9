//! Which pages to turn upright.

use std::collections::HashSet;

use curbsign_pdf::{PageRotations, Rotation};

use crate::field::{Evidence, Field};
use crate::source::PageSource;

/// A page is rotated only on evidence: legible text, or a caption that asks for a field.
pub fn list_rotations(sources: &[PageSource], fields: &[Field], first_page: u32) -> PageRotations {
    let captioned_page_indices: HashSet<usize> = fields
        .iter()
        .filter(|field| field.evidence == Evidence::Explicit)
        .map(|field| field.page_index)
        .collect();
    sources
        .iter()
        .enumerate()
        .filter_map(|(index, source)| match source {
            PageSource::Scanned(page)
                if page.is_upright || captioned_page_indices.contains(&index) =>
            {
                Some((first_page + index as u32, page.rotation))
            }
            _ => None,
        })
        .filter(|&(_, rotation)| rotation != Rotation::NONE)
        .collect()
}
