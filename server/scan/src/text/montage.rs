//! Sets phrases from all over the page as one block of evenly sized, evenly dark text.

use std::ops::Range;

use image::{GrayImage, Luma};
use itertools::iproduct;

use super::Phrase;
use crate::raster::{PixelBox, WHITE, find_quantile, get_rows, sample_bicubic};

/// Tesseract scales each line to a height of 36 px, so a larger font gains nothing.
const FONT_SIZE_PX: f32 = 32.0;
const LINE_HEIGHT_PX: i32 = 52;
const LINE_WIDTH_PX: i32 = 1400;
const MARGIN_PX: i32 = 16;
const STRIP_GAP_PX: i32 = 24;
/// The darkness at this quantile of a strip becomes black.
const BLACK_QUANTILE: f32 = 0.98;

// The extent of a strip around its phrase, in ems.
const ASCENT: f32 = 0.88;
const DESCENT: f32 = 0.27;
const SIDE_PADDING: f32 = 0.1;

/// The copy of one phrase in the montage.
pub struct Strip<'a> {
    pub phrase: &'a Phrase,
    source: PixelBox,
    pub target: PixelBox,
}

impl Strip<'_> {
    /// Maps `columns` of the montage to the page, within the phrase.
    pub fn map_to_page(&self, columns: Range<i32>) -> Range<i32> {
        let bounds = self.phrase.get_bounds();
        let map_column = |x: i32| {
            let offset = (x - self.target.left) as f32 / get_scale(self.phrase);
            (self.source.left + offset.round() as i32).clamp(bounds.left, bounds.right)
        };
        map_column(columns.start)..map_column(columns.end)
    }
}

pub fn lay_out_strips(phrases: &[Phrase]) -> Vec<Strip<'_>> {
    let (mut left, mut top) = (MARGIN_PX, MARGIN_PX);
    let mut strips = Vec::new();
    for phrase in phrases {
        let source = PixelBox::new(
            phrase
                .get_bounds()
                .expand(phrase.convert_ems(SIDE_PADDING))
                .columns(),
            phrase.baseline - phrase.convert_ems(ASCENT)
                ..phrase.baseline + phrase.convert_ems(DESCENT),
        );
        let [width, height] = [source.width(), source.height()]
            .map(|length| (length as f32 * get_scale(phrase)) as i32);
        if left > MARGIN_PX && left + width > LINE_WIDTH_PX {
            (left, top) = (MARGIN_PX, top + LINE_HEIGHT_PX);
        }
        let target = PixelBox::new(left..left + width, top..top + height);
        left = target.right + STRIP_GAP_PX;
        strips.push(Strip {
            phrase,
            source,
            target,
        });
    }
    strips
}

/// Returns `None` if there are no `strips`.
pub fn draw_montage(strips: &[Strip], darkness: &GrayImage) -> Option<GrayImage> {
    let extent = strips
        .iter()
        .map(|strip| strip.target)
        .reduce(PixelBox::union)?
        .expand(MARGIN_PX);
    let mut montage =
        GrayImage::from_pixel(extent.right as u32, extent.bottom as u32, Luma([WHITE]));
    for strip in strips {
        draw_strip(&mut montage, strip, darkness);
    }
    Some(montage)
}

fn draw_strip(montage: &mut GrayImage, strip: &Strip, darkness: &GrayImage) {
    let Strip { source, target, .. } = *strip;
    let black = find_quantile(
        get_rows(darkness, source).flatten().copied(),
        BLACK_QUANTILE,
    );
    let gain = f32::from(WHITE) / f32::from(black.max(1));
    let scale = get_scale(strip.phrase);
    for (y, x) in iproduct!(target.rows(), target.columns()) {
        let source_x = source.left as f32 + ((x - target.left) as f32 + 0.5) / scale;
        let source_y = source.top as f32 + ((y - target.top) as f32 + 0.5) / scale;
        let value = sample_bicubic(darkness, source_x, source_y).unwrap_or(0);
        montage.put_pixel(
            x as u32,
            y as u32,
            Luma([WHITE - (f32::from(value) * gain) as u8]),
        );
    }
}

fn get_scale(phrase: &Phrase) -> f32 {
    FONT_SIZE_PX / phrase.font_size
}
