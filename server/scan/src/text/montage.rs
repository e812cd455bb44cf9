//! Sets phrases from all over the page as one block of evenly sized, evenly dark text.

use std::ops::Range;

use image::{GrayImage, Luma};
use itertools::iproduct;

use super::Phrase;
use super::excerpts::MIN_TEXT_LENGTH;
use crate::raster::{PixelBox, WHITE, find_quantile, get_rows, sample_bicubic, to_pixels};

const FONT_SIZE_PX: f32 = 28.0;
/// Recognition takes time in proportion to a line's width, and condensed text reads as well.
const CONDENSED_WIDTH_FACTOR: f32 = 0.75;
/// Enumerators, and small captions of up to this many ems, do not, so they keep their width.
const MAX_SMALL_CAPTION_LENGTH: f32 = 12.0;
const MAX_SMALL_FONT_SIZE: i32 = to_pixels(8.0);
const LINE_HEIGHT_PX: i32 = 42;
const MARGIN_PX: i32 = 12;
/// The darkness at this quantile of a strip becomes black.
const BLACK_QUANTILE: f32 = 0.98;
/// Subtracted from the darkness, which clears the blur between letters.
const WHITE_CUTOFF: f32 = 36.0;

// The maximum extent of a strip around its phrase, in ems.
const ASCENT: f32 = 0.88;
const DESCENT: f32 = 0.27;
const SIDE_PADDING: f32 = 0.1;

/// The copy of one phrase in the montage.
pub struct Strip<'a> {
    pub phrase: &'a Phrase,
    source: PixelBox,
    pub target: PixelBox,
}

impl<'a> Strip<'a> {
    fn new(phrase: &'a Phrase, top: i32) -> Self {
        let glyphs = phrase.glyph_bounds.expand(1);
        let source_top = glyphs.top.max(phrase.baseline - phrase.convert_ems(ASCENT));
        let source_bottom = glyphs
            .bottom
            .min(phrase.baseline + phrase.convert_ems(DESCENT));
        let source = PixelBox::new(
            phrase
                .get_bounds()
                .expand(phrase.convert_ems(SIDE_PADDING))
                .columns(),
            source_top..source_bottom,
        );
        let (scale_x, scale_y) = get_scales(phrase);
        let target = PixelBox::new(
            MARGIN_PX..MARGIN_PX + (source.width() as f32 * scale_x) as i32,
            top..top + (source.height() as f32 * scale_y) as i32,
        );
        Self {
            phrase,
            source,
            target,
        }
    }

    /// Maps `columns` of the montage to the page, within the phrase.
    pub fn map_to_page(&self, columns: Range<i32>) -> Range<i32> {
        let bounds = self.phrase.get_bounds();
        let map_column = |x: i32| {
            let offset = (x - self.target.left) as f32 / get_scales(self.phrase).0;
            (self.source.left + offset.round() as i32).clamp(bounds.left, bounds.right)
        };
        map_column(columns.start)..map_column(columns.end)
    }
}

/// Gives each phrase its own line: Tesseract loses word spaces on a line that also has wider gaps.
pub fn lay_out_strips(phrases: &[Phrase]) -> Vec<Strip<'_>> {
    let tops = (MARGIN_PX..).step_by(LINE_HEIGHT_PX as usize);
    phrases
        .iter()
        .zip(tops)
        .map(|(phrase, top)| Strip::new(phrase, top))
        .collect()
}

pub fn draw_montage(strips: &[Strip], darkness: &GrayImage) -> GrayImage {
    let targets = strips.iter().map(|strip| strip.target);
    let extent = targets
        .fold(PixelBox::new(0..0, 0..0), PixelBox::union)
        .expand(MARGIN_PX);
    let mut montage =
        GrayImage::from_pixel(extent.right as u32, extent.bottom as u32, Luma([WHITE]));
    for strip in strips {
        draw_strip(&mut montage, strip, darkness);
    }
    montage
}

fn draw_strip(montage: &mut GrayImage, strip: &Strip, darkness: &GrayImage) {
    let Strip { source, target, .. } = *strip;
    let black = find_quantile(
        get_rows(darkness, source).flatten().copied(),
        BLACK_QUANTILE,
    );
    let gain = f32::from(WHITE) / f32::from(black.max(1));
    let (scale_x, scale_y) = get_scales(strip.phrase);
    for (y, x) in iproduct!(target.rows(), target.columns()) {
        let source_x = source.left as f32 + ((x - target.left) as f32 + 0.5) / scale_x;
        let source_y = source.top as f32 + ((y - target.top) as f32 + 0.5) / scale_y;
        let value = sample_bicubic(darkness, source_x, source_y).unwrap_or(0);
        montage.put_pixel(
            x as u32,
            y as u32,
            Luma([WHITE - (f32::from(value) * gain - WHITE_CUTOFF) as u8]),
        );
    }
}

fn get_scales(phrase: &Phrase) -> (f32, f32) {
    let scale = FONT_SIZE_PX / phrase.font_size;
    let is_small_caption = phrase.convert_ems(1.0) <= MAX_SMALL_FONT_SIZE
        && phrase.measure_length() <= MAX_SMALL_CAPTION_LENGTH;
    let keeps_width = is_small_caption || phrase.measure_length() < MIN_TEXT_LENGTH;
    let width_factor = if keeps_width {
        1.0
    } else {
        CONDENSED_WIDTH_FACTOR
    };
    (width_factor * scale, scale)
}
