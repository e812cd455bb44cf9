//! Recognition takes time in proportion to a line's width, and condensed text reads nearly as well.

use std::ops::Range;

use image::GrayImage;

use super::Phrase;
use super::excerpts::MIN_TEXT_LENGTH;
use crate::raster::{PixelBox, find_quantile, get_rows, to_pixels};

const USUAL_WIDTH_FACTOR: f32 = 0.75;
const MIN_WIDTH_FACTOR: f32 = 0.55;
/// Blur has already narrowed the gaps of print that is this small.
const MAX_SMALL_FONT_SIZE: i32 = to_pixels(8.0);
/// Half of the darkness at this quantile is the edge of a stroke.
const STROKE_QUANTILE: f32 = 0.98;

// In ems.
const MAX_SMALL_CAPTION_LENGTH: f32 = 12.0;
/// A shorter phrase has too few strokes to measure its typeface.
const MIN_MEASURABLE_LENGTH: f32 = 10.0;
/// The mean distance between strokes to which a wide typeface is condensed.
const STROKE_SPACING: f32 = 0.21;
/// Above the baseline: within every letter, and clear of most serifs and bars.
const STROKE_HEIGHTS: Range<f32> = 0.12..0.4;

#[derive(Clone, Copy)]
pub enum TextWidth {
    /// For text that a person will read.
    Printed,
    /// For detection, which tolerates a wrong letter.
    Condensed,
}

impl TextWidth {
    /// Returns the factor by which `phrase` is narrowed in the montage.
    pub fn choose_factor(self, phrase: &Phrase, darkness: &GrayImage) -> f32 {
        match self {
            Self::Printed => 1.0,
            Self::Condensed => choose_condensed_factor(phrase, darkness),
        }
    }
}

fn choose_condensed_factor(phrase: &Phrase, darkness: &GrayImage) -> f32 {
    let length = phrase.measure_length();
    let is_small = phrase.convert_ems(1.0) <= MAX_SMALL_FONT_SIZE;
    if length < MIN_TEXT_LENGTH || (is_small && length <= MAX_SMALL_CAPTION_LENGTH) {
        1.0
    } else if is_small || length < MIN_MEASURABLE_LENGTH {
        USUAL_WIDTH_FACTOR
    } else {
        let condensed_length = STROKE_SPACING * count_strokes(phrase, darkness);
        (condensed_length / length).clamp(MIN_WIDTH_FACTOR, USUAL_WIDTH_FACTOR)
    }
}

/// Returns the mean number of strokes that a row of `phrase` crosses.
fn count_strokes(phrase: &Phrase, darkness: &GrayImage) -> f32 {
    let [top, bottom] = [STROKE_HEIGHTS.end, STROKE_HEIGHTS.start]
        .map(|height| phrase.baseline - phrase.convert_ems(height));
    let band = PixelBox::new(phrase.get_bounds().columns(), top..bottom);
    let threshold = find_quantile(get_rows(darkness, band).flatten().copied(), STROKE_QUANTILE) / 2;
    let edges = get_rows(darkness, band)
        .flat_map(|row| row.windows(2))
        .filter(|pair| pair[0] <= threshold && pair[1] > threshold);
    edges.count() as f32 / band.height().max(1) as f32
}
