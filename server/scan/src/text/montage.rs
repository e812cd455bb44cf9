//! Sets phrases from all over the page as one block of evenly sized, evenly dark text.

use std::ops::Range;

use image::{GrayImage, Luma};

use super::{Phrase, TextWidth};
use crate::raster::{PixelBox, SamplePosition, WHITE, find_quantile, get_rows, sample_bicubic};

const FONT_SIZE_PX: f32 = 24.0;
const LINE_HEIGHT_PX: i32 = 36;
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
    scale_x: f32,
    scale_y: f32,
}

impl<'a> Strip<'a> {
    fn new(phrase: &'a Phrase, top: i32, width_factor: f32) -> Self {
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
        let scale_y = FONT_SIZE_PX / phrase.font_size;
        let scale_x = scale_y * width_factor;
        let target = PixelBox::new(
            MARGIN_PX..MARGIN_PX + (source.width() as f32 * scale_x) as i32,
            top..top + (source.height() as f32 * scale_y) as i32,
        );
        Self {
            phrase,
            source,
            target,
            scale_x,
            scale_y,
        }
    }

    /// Maps `columns` of the montage to the page, within the phrase.
    pub fn map_to_page(&self, columns: Range<i32>) -> Range<i32> {
        let bounds = self.phrase.get_bounds();
        let map_column = |x: i32| {
            let offset = (x - self.target.left) as f32 / self.scale_x;
            (self.source.left + offset.round() as i32).clamp(bounds.left, bounds.right)
        };
        map_column(columns.start)..map_column(columns.end)
    }
}

/// Gives each phrase its own line: Tesseract loses word spaces on a line that also has wider gaps.
pub fn lay_out_strips<'a>(
    phrases: &'a [Phrase],
    width: TextWidth,
    darkness: &GrayImage,
) -> Vec<Strip<'a>> {
    let tops = (MARGIN_PX..).step_by(LINE_HEIGHT_PX as usize);
    phrases
        .iter()
        .zip(tops)
        .map(|(phrase, top)| Strip::new(phrase, top, width.choose_factor(phrase, darkness)))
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
    let Strip {
        source,
        target,
        scale_x,
        scale_y,
        ..
    } = *strip;
    let black = find_quantile(
        get_rows(darkness, source).flatten().copied(),
        BLACK_QUANTILE,
    );
    let gain = f32::from(WHITE) / f32::from(black.max(1));
    let (left, width) = (source.left as f32 + 0.5 / scale_x, target.width());
    for (row_index, y) in (0..).zip(target.rows()) {
        let source_y = source.top as f32 + (row_index as f32 + 0.5) / scale_y;
        let [start, end] = [left, left + width as f32 / scale_x]
            .map(|x| SamplePosition::from_pixels((x, source_y)));
        for (offset, x) in (0..).zip(target.columns()) {
            let value =
                sample_bicubic(darkness, start.interpolate(end, offset, width)).unwrap_or(0);
            let brightness = WHITE - (f32::from(value) * gain - WHITE_CUTOFF) as u8;
            montage.put_pixel(x as u32, y as u32, Luma([brightness]));
        }
    }
}
