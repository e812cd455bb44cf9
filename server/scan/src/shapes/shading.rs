//! Boxes without an outline: rectangles of the background with a sharp step on all four sides.
//! Uneven light has no steps, and a shadow is not an upright rectangle.

use std::ops::Range;

use curbsign_pdf::content::ShapeKind;
use image::GrayImage;
use itertools::iproduct;

use super::PixelShape;
use super::outlines::is_rectangle;
use crate::lighting::Ink;
use crate::raster::{
    Connectivity, PixelBox, combine_images, dilate, downsample, erode, find_maximum, find_median,
    find_runs, get_rows, get_value, group_runs, to_pixels,
};

/// The search runs on blocks of this side, which averages out noise.
const BLOCK_PX: i32 = 3;
/// The relative change of brightness that counts as a step.
const MIN_STEP: f32 = 0.018;
/// The distance in blocks from a flat region to the middle of its step, and to the far side.
const STEP_MIDDLE: i32 = 1;
const STEP_WIDTH: i32 = 4;
const MIN_WIDTH: i32 = to_pixels(14.0);
const MIN_HEIGHT: i32 = to_pixels(8.0);
const OUTLINE_TOLERANCE: i32 = to_pixels(4.0);
/// In a halftone, most cells of this side have a dot that is darker than noise and lighter than text.
const HALFTONE_CELL_SIDE: i32 = to_pixels(4.0);
const HALFTONE_DARKNESSES: Range<u8> = 24..100;

/// Returns tinted boxes as `ShadedBox` and white boxes on a tinted panel as `Box`.
pub fn find_shaded_boxes(background: &GrayImage) -> Vec<PixelShape> {
    let blocks = downsample(background, BLOCK_PX as usize);
    let steps = combine_images(&dilate(&blocks, 1), &erode(&blocks, 1), |max, min| {
        u8::from(f32::from(min) < (1.0 - MIN_STEP) * f32::from(max))
    });
    group_runs(&find_runs(&steps, 0), Connectivity::Four)
        .iter()
        .filter(|region| is_rectangle(region))
        .filter_map(|region| {
            let bounds = region.bounds.expand(STEP_MIDDLE).scale(BLOCK_PX);

            if bounds.width() < MIN_WIDTH || bounds.height() < MIN_HEIGHT {
                return None;
            }
            Some(PixelShape::new(
                classify_region(&blocks, region.bounds)?,
                bounds,
            ))
        })
        .collect()
}

/// A black-and-white scanner renders a tint as dots, which would pass for leaders and letters.
pub fn erase_halftone(ink: &mut Ink, shaded_box: PixelBox) {
    let [rows, columns] = [shaded_box.rows(), shaded_box.columns()]
        .map(|range| range.step_by(HALFTONE_CELL_SIDE as usize));
    let cells = iproduct!(rows, columns)
        .map(|(y, x)| PixelBox::new(x..x + HALFTONE_CELL_SIDE, y..y + HALFTONE_CELL_SIDE));
    let dot_darkness = find_median(cells.map(|cell| find_maximum(&ink.darkness, cell)));
    if !HALFTONE_DARKNESSES.contains(&dot_darkness) {
        return;
    }
    let region = shaded_box.expand(BLOCK_PX);
    for (y, x) in iproduct!(region.rows(), region.columns()) {
        if get_value(&ink.darkness, x, y) < HALFTONE_DARKNESSES.end {
            ink.erase_region(PixelBox::new(x..x + 1, y..y + 1));
        }
    }
}

/// A shaded box often has an outline so faint that only parts of it are found.
pub fn is_outline_fragment(bounds: PixelBox, shaded_box: PixelBox) -> bool {
    shaded_box.expand(OUTLINE_TOLERANCE).contains(bounds)
        && !shaded_box.expand(-OUTLINE_TOLERANCE / 2).intersects(bounds)
}

fn classify_region(blocks: &GrayImage, region: PixelBox) -> Option<ShapeKind> {
    let surroundings = region.expand(STEP_WIDTH);
    if !PixelBox::from_image(blocks).contains(surroundings) {
        return None;
    }
    let (inside, outside) = (
        measure_sides(blocks, region),
        measure_sides(blocks, surroundings),
    );
    let is_darker = |first: [f32; 4], second: [f32; 4]| {
        first
            .into_iter()
            .zip(second)
            .all(|(a, b)| a < (1.0 - MIN_STEP) * b)
    };
    if is_darker(inside, outside) {
        Some(ShapeKind::ShadedBox)
    } else {
        is_darker(outside, inside).then_some(ShapeKind::Box)
    }
}

/// Returns the mean brightness of the outermost row or column on each side of `region`.
fn measure_sides(blocks: &GrayImage, region: PixelBox) -> [f32; 4] {
    let sides = [
        PixelBox::new(region.columns(), region.top..region.top + 1),
        PixelBox::new(region.columns(), region.bottom - 1..region.bottom),
        PixelBox::new(region.left..region.left + 1, region.rows()),
        PixelBox::new(region.right - 1..region.right, region.rows()),
    ];
    sides.map(|side| {
        let values = get_rows(blocks, side).flatten();
        values.map(|&value| f32::from(value)).sum::<f32>() / side.area() as f32
    })
}

pub fn are_coincident(first: PixelBox, second: PixelBox) -> bool {
    first.expand(OUTLINE_TOLERANCE).contains(second)
        && second.expand(OUTLINE_TOLERANCE).contains(first)
}
