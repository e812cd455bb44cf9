//! Tells upright text from upside-down text without OCR.

use image::GrayImage;
use itertools::Itertools;

use super::phrases::{Phrase, sum_rows};
use crate::raster::PixelBox;

/// In ems: covers descenders, which are ascenders if the page is upside down.
const MARGIN: f32 = 0.25;
/// A row with at least this fraction of the densest row's ink is within the x-height.
const MIN_CORE_DENSITY: f32 = 0.5;
/// Skips the blurred edge of the x-height.
const EDGE_ROW_COUNT: usize = 1;
/// About 50 ascenders. It draws the result towards 0 on a page with only a few words.
const NEUTRAL_INK: f32 = 60_000.0;

/// Returns a value from -1 (upside down) to 1 (upright): Latin text has more ink in capitals and
/// ascenders than in descenders. Text in capitals only gives about 0.
pub fn measure_uprightness(phrases: &[Phrase], darkness: &GrayImage) -> f32 {
    let (mut ink_above, mut ink_below) = (0.0, 0.0);
    for phrase in phrases {
        let bounds = phrase.get_bounds();
        let region = PixelBox::new(
            bounds.columns(),
            bounds.expand(phrase.convert_ems(MARGIN)).rows(),
        );
        let densities = sum_rows(darkness, region)
            .map(|sum| sum as f32)
            .collect_vec();
        let threshold = MIN_CORE_DENSITY * densities.iter().copied().fold(0.0, f32::max);
        ink_above += sum_ink_before_core(densities.iter().copied(), threshold);
        ink_below += sum_ink_before_core(densities.iter().copied().rev(), threshold);
    }
    (ink_above - ink_below) / (ink_above + ink_below + NEUTRAL_INK)
}

/// Sums outwards from the x-height. The running minimum keeps the adjacent line's ink out.
fn sum_ink_before_core(densities: impl Iterator<Item = f32>, threshold: f32) -> f32 {
    let outer_rows = densities
        .take_while(|&density| density < threshold)
        .collect_vec();
    let (mut total, mut minimum) = (0.0, f32::MAX);
    for &density in outer_rows.iter().rev().skip(EDGE_ROW_COUNT) {
        minimum = minimum.min(density);
        total += minimum;
    }
    total
}
