//! Draws marks on a normalized PDF and appends pages to it.

use lopdf::ObjectId;

use crate::drawing::{Drawing, convert_to_forms};
use crate::marks::draw_mark;
use crate::structure::{PAGE_TREE_ID, add_form_page, create_page_tree};
use crate::update::Update;
use crate::{Mark, PdfError};

/// Returns the normalized PDF `pdf` with `marks` drawn on its pages.
pub fn stamp_pdf(pdf: &[u8], marks: &[Mark]) -> Result<Vec<u8>, PdfError> {
    let mut update = Update::open(pdf)?;
    let overlays = draw_overlays(&update, marks)?;
    apply_drawings(&mut update, overlays, Vec::new())?;
    update.save()
}

/// Returns one drawing for each page of `update`, with that page's marks.
pub(crate) fn draw_overlays(update: &Update, marks: &[Mark]) -> Result<Vec<Drawing>, PdfError> {
    let mut overlays: Vec<Drawing> = update
        .pages
        .iter()
        .map(|page| Drawing::new(page.size))
        .collect();
    let page_count = overlays.len() as u32;
    for mark in marks {
        let page = mark.page;
        let overlay = page
            .checked_sub(1)
            .and_then(|index| overlays.get_mut(index as usize))
            .ok_or(PdfError::PageOutOfRange { page, page_count })?;
        draw_mark(overlay, mark)?;
    }
    Ok(overlays)
}

/// Puts each of `overlays` on its page and appends `new_pages`. Returns the ids of all pages.
pub(crate) fn apply_drawings(
    update: &mut Update,
    overlays: Vec<Drawing>,
    new_pages: Vec<Drawing>,
) -> Result<Vec<ObjectId>, PdfError> {
    let (overlay_ids, mut drawings): (Vec<ObjectId>, Vec<Drawing>) = update
        .pages
        .iter()
        .map(|page| page.overlay_id)
        .zip(overlays)
        .filter(|(_, overlay)| !overlay.is_empty())
        .unzip();
    drawings.extend(new_pages);

    let changes = &mut update.changes;
    let mut page_ids: Vec<ObjectId> = update.pages.iter().map(|page| page.id).collect();
    for (index, form) in convert_to_forms(&drawings, changes)?
        .into_iter()
        .enumerate()
    {
        match overlay_ids.get(index) {
            Some(&overlay_id) => changes.set_object(overlay_id, form),
            None => page_ids.push(add_form_page(changes, form, drawings[index].size)),
        }
    }
    changes.set_object(PAGE_TREE_ID, create_page_tree(&page_ids));
    Ok(page_ids)
}
