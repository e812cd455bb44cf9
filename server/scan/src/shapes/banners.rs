//! Headings in white on a dark bar. They often name the party that signs below them.

use std::ops::{Range, RangeInclusive};

use image::GrayImage;
use itertools::Itertools;

use super::outlines::is_rectangle;
use crate::raster::{
    Connectivity, PixelBox, WHITE, close, combine_images, dilate, downsample, erode, find_runs,
    get_value, group_runs, map_region, measure_coverage, to_pixels,
};

const BLOCK_PX: i32 = 2;
const HEIGHTS: RangeInclusive<i32> = to_pixels(9.0)..=to_pixels(40.0);
const MIN_WIDTH: i32 = to_pixels(40.0);
/// The blurred transition between a banner and the paper.
const EDGE_WIDTH: i32 = to_pixels(1.2);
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
        u8::from(is_dark(value, paper))
    });
    let bars = dilate(
        &erode(&close(&dark_mask, LETTER_RADIUS), RULE_RADIUS),
        RULE_RADIUS,
    );
    for bar in group_runs(&find_runs(&bars, 1), Connectivity::Four) {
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

/// Works column by column, because the banner's edges and the light can change along it.
fn invert_banner(page: &mut GrayImage, banner: PixelBox, paper: &GrayImage) {
    let outer = banner.expand(EDGE_WIDTH);
    for x in outer.columns() {
        let get_column = |rows: Range<i32>| PixelBox::new(x..x + 1, rows);
        let paper_value = get_value(paper, x / BLOCK_PX, banner.center_y() / BLOCK_PX);
        let dark_rows = outer
            .rows()
            .filter(|&y| is_dark(get_value(page, x, y), paper_value));
        let text_rows = match dark_rows.minmax().into_option() {
            Some((first, last)) if banner.expand(-EDGE_WIDTH).columns().contains(&x) => {
                first + EDGE_WIDTH..last + 1 - EDGE_WIDTH
            }
            _ => outer.top..outer.top,
        };
        let fill = text_rows
            .clone()
            .map(|y| get_value(page, x, y))
            .fold(WHITE, u8::min);
        map_region(page, get_column(outer.top..text_rows.start), |_| {
            paper_value
        });
        map_region(page, get_column(text_rows.end..outer.bottom), |_| {
            paper_value
        });
        map_region(page, get_column(text_rows), |value| {
            paper_value.saturating_sub(value - fill)
        });
    }
}

fn is_dark(value: u8, paper_value: u8) -> bool {
    f32::from(value) < MAX_RELATIVE_BRIGHTNESS * f32::from(paper_value)
}
