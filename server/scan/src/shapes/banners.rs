//! Headings in white on a dark bar. They often name the party that signs below them.

use std::ops::RangeInclusive;

use image::GrayImage;

use super::outlines::is_rectangle;
use crate::raster::{
    Connectivity, PixelBox, close, combine_images, dilate, downsample, erode, find_median,
    find_runs, get_rows, get_value, group_runs, map_region, measure_coverage, to_pixels,
};

const BLOCK_PX: i32 = 2;
const HEIGHTS: RangeInclusive<i32> = to_pixels(9.0)..=to_pixels(40.0);
const MIN_WIDTH: i32 = to_pixels(40.0);
/// A banner has at most this fraction of the paper's brightness.
const MAX_RELATIVE_BRIGHTNESS: f32 = 0.65;
/// In blocks. Closing by this radius fills white letters.
const LETTER_RADIUS: i32 = 2;
/// In blocks. Opening by this radius detaches the rules of a table.
const RULE_RADIUS: i32 = 4;
/// Closing also turns a bold heading into a bar, but less of that bar is dark.
const MIN_DARK_COVERAGE: f32 = 0.7;

/// Redraws each banner of `page` as dark text on the surrounding paper colour.
pub fn invert_banners(page: &mut GrayImage) {
    let blocks = downsample(page, BLOCK_PX as usize);
    let paper = close(&blocks, HEIGHTS.end() / BLOCK_PX / 2);
    let dark_mask = combine_images(&blocks, &paper, |value, paper| {
        u8::from(f32::from(value) < MAX_RELATIVE_BRIGHTNESS * f32::from(paper))
    });
    let bars = dilate(
        &erode(&close(&dark_mask, LETTER_RADIUS), RULE_RADIUS),
        RULE_RADIUS,
    );
    for bar in group_runs(&find_runs(&bars, |value| value > 0), Connectivity::Four) {
        let bounds = bar.bounds.scale(BLOCK_PX);
        if bounds.width() >= MIN_WIDTH
            && HEIGHTS.contains(&bounds.height())
            && is_rectangle(&bar)
            && measure_coverage(&dark_mask, bar.bounds) >= MIN_DARK_COVERAGE
        {
            invert_banner(page, bounds, &paper);
        }
    }
}

/// Works column by column, because the light can change along the banner.
fn invert_banner(page: &mut GrayImage, banner: PixelBox, paper: &GrayImage) {
    let fill = find_median(get_rows(page, banner).flatten().copied());
    let (inner, outer) = (banner.expand(-BLOCK_PX), banner.expand(BLOCK_PX));
    for x in outer.columns() {
        let paper_value = get_value(paper, x / BLOCK_PX, banner.center_y() / BLOCK_PX);
        let text_rows = if inner.columns().contains(&x) {
            inner.rows()
        } else {
            inner.top..inner.top
        };
        for rows in [outer.top..text_rows.start, text_rows.end..outer.bottom] {
            map_region(page, PixelBox::new(x..x + 1, rows), |_| paper_value);
        }
        map_region(page, PixelBox::new(x..x + 1, text_rows), |value| {
            paper_value.saturating_sub(value.saturating_sub(fill))
        });
    }
}
