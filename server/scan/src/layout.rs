//! Everything that is known about a rectified page before OCR.

use image::GrayImage;

use crate::lighting::{Ink, estimate_background, measure_darkness};
use crate::raster::{PixelBox, to_pixels};
use crate::shapes::{PixelShape, extract_shapes};
use crate::text::{Phrase, find_phrases};

/// Slivers of the desk remain along the border, where no printer prints.
const BORDER_WIDTH: i32 = to_pixels(7.0);

pub struct PageLayout {
    pub shapes: Vec<PixelShape>,
    pub phrases: Vec<Phrase>,
    /// The darkness of the page with its shapes erased.
    pub text_darkness: GrayImage,
}

pub fn analyze_layout(page: &GrayImage) -> PageLayout {
    let page_bounds = PixelBox::from_image(page);
    let background = estimate_background(page);
    let mut ink = Ink::from_darkness(measure_darkness(page, &background));
    ink.erase_frame(page_bounds, page_bounds.expand(-BORDER_WIDTH));
    let (shapes, glyphs) = extract_shapes(&mut ink, &background);
    PageLayout {
        shapes,
        phrases: find_phrases(&glyphs, &ink.darkness),
        text_darkness: ink.darkness,
    }
}
