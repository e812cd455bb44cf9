//! A captured photo is centred on its PDF page, which can leave white bars beside it.

use std::ops::Range;

use curbsign_pdf::Rect;
use image::{GrayImage, imageops};

use crate::raster::{PixelBox, get_rows};

const MIN_BAR_BRIGHTNESS: u8 = 253;
/// Resampling blends this many pixels of the photo with the bar.
const BLENDED_PX: i32 = 2;
/// A photo's border is darker than white over this fraction of its length. A scan's margin ends
/// at a few letters instead, and is kept.
const MIN_BORDER_COVERAGE: f32 = 0.95;

/// Returns the photo and its position on the page.
pub fn crop_white_bars(render: &GrayImage) -> (GrayImage, Rect) {
    let page = PixelBox::from_image(render);
    let columns = find_photo_range(render, page.columns(), |x| {
        PixelBox::new(x..x + 1, page.rows())
    });
    let rows = find_photo_range(render, page.rows(), |y| {
        PixelBox::new(columns.clone(), y..y + 1)
    });
    let frame = PixelBox::new(columns, rows);
    let [x, y, width, height] =
        [frame.left, frame.top, frame.width(), frame.height()].map(|value| value as u32);
    let position = Rect {
        x: f64::from(x) / f64::from(render.width()),
        y: f64::from(y) / f64::from(render.height()),
        w: f64::from(width) / f64::from(render.width()),
        h: f64::from(height) / f64::from(render.height()),
    };
    (
        imageops::crop_imm(render, x, y, width, height).to_image(),
        position,
    )
}

/// Returns the rows or columns between the bars, or all of `indices` if there are no bars.
fn find_photo_range(
    render: &GrayImage,
    indices: Range<i32>,
    get_line: impl Fn(i32) -> PixelBox,
) -> Range<i32> {
    let measure_line = |index: i32| -> f32 {
        let pixels = get_rows(render, get_line(index)).flatten();
        let dark_count = pixels.filter(|&&value| value < MIN_BAR_BRIGHTNESS).count();
        dark_count as f32 / get_line(index).area() as f32
    };
    let mut used_indices = indices.clone().filter(|&index| measure_line(index) > 0.0);
    let (Some(first), Some(last)) = (used_indices.next(), used_indices.next_back()) else {
        return indices;
    };
    let (first, last) = (first + BLENDED_PX, last - BLENDED_PX);
    if first < last && measure_line(first).min(measure_line(last)) >= MIN_BORDER_COVERAGE {
        first..last + 1
    } else {
        indices
    }
}
