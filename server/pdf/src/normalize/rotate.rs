//! Rotates pages of a normalized PDF. The result is a normalized PDF again.

use hayro::hayro_interpret::util::RectExt;
use hayro::hayro_syntax::object::dict::keys::ROTATE;
use hayro::hayro_syntax::page::Page;
use lopdf::{Dictionary, Document};

use super::packet::format_overlay_call;
use super::page::PageFrame;
use crate::objects::{convert_dictionary, create_stream};
use crate::update::Update;
use crate::{PageRotations, ParsedPdf, PdfError, Rotation};

/// Returns the normalized PDF `pdf` with each page of `rotations` rotated. No content is redrawn.
pub fn rotate_pages(pdf: Vec<u8>, rotations: &PageRotations) -> Result<Vec<u8>, PdfError> {
    if rotations.values().all(|&turn| turn == Rotation::NONE) {
        return Ok(pdf);
    }
    let mut update = Update::open(&pdf)?;
    let parsed = ParsedPdf::open(pdf)?;
    for (&page, &rotation) in rotations {
        let dictionary = rotate_page(parsed.get_page(page)?, rotation, &mut update.changes)?;
        let page_id = update.pages[page as usize - 1].id;
        update.changes.set_object(page_id, dictionary);
    }
    update.save()
}

/// Returns the new page dictionary, whose overlay is in the new displayed coordinates.
fn rotate_page(
    page: &Page<'_>,
    rotation: Rotation,
    changes: &mut Document,
) -> Result<Dictionary, PdfError> {
    let degrees: i64 = page.raw().get(ROTATE).ok_or(PdfError::NotNormalized)?;
    let frame = PageFrame {
        media_box: page.media_box().to_kurbo(),
        crop_box: page.crop_box().to_kurbo(),
        rotation: (degrees + i64::from(rotation.to_degrees())) % 360,
    };
    let calls = read_calls_before_overlay(page).ok_or(PdfError::NotNormalized)?;
    let calls = format!("{calls}\n{}", format_overlay_call(frame));
    let contents = create_stream(Dictionary::new(), calls.as_bytes())?;

    let mut dictionary = convert_dictionary(page.raw());
    dictionary.set("Rotate", frame.rotation);
    dictionary.set("Contents", changes.add_object(contents));
    Ok(dictionary)
}

/// The last line of a normalized page's content stream draws the overlay.
fn read_calls_before_overlay<'a>(page: &'a Page<'_>) -> Option<&'a str> {
    let calls = str::from_utf8(page.page_stream()?).ok()?;
    Some(calls.trim_end().rsplit_once('\n')?.0)
}
