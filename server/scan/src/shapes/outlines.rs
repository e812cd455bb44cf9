//! Boxes, checkboxes and ovals, recognized by the paper that they enclose.

use std::ops::RangeInclusive;

use curbsign_pdf::content::ShapeKind;
use itertools::{Itertools, iproduct};

use super::PixelShape;
use super::strokes::Strokes;
use crate::lighting::Ink;
use crate::raster::{
    Component, Connectivity, PixelBox, find_median, find_runs, group_runs, to_pixels,
};

/// Includes the blur around the outline.
const OUTLINE_THICKNESS: i32 = to_pixels(2.4);
/// The distance from the enclosed paper to the middle of its outline.
const OUTLINE_OFFSET: i32 = to_pixels(0.5);
const CHECKBOX_SIDES: RangeInclusive<i32> = to_pixels(4.4)..=to_pixels(12.0);
const MAX_CHECKBOX_SIDE_DIFFERENCE: i32 = to_pixels(1.2);
/// Larger than the counter of a heading's "O".
const MIN_OVAL_WIDTH: i32 = to_pixels(15.0);
const MIN_BLANK_HEIGHT: i32 = to_pixels(7.0);
const MIN_RECTANGLE_COVERAGE: f32 = 0.92;
/// About half of a circle's rows are within a pixel of their median width.
const MIN_EVEN_ROW_FRACTION: f32 = 0.87;
/// The mean error of an oval's row widths, as a fraction of its width.
const MAX_OVAL_ERROR: f32 = 0.07;
/// A stroke that overshoots a rectangle by more than this belongs to a table.
const MAX_OVERSHOOT: i32 = to_pixels(5.0);

/// Erases and returns the ovals and checkboxes. Also returns the interiors of larger rectangles,
/// which can be boxes or table cells.
pub fn extract_outlines(ink: &mut Ink) -> (Vec<PixelShape>, Vec<PixelBox>) {
    let page_interior = PixelBox::from_image(&ink.mask).expand(-1);
    let (mut shapes, mut rectangles) = (Vec::new(), Vec::new());
    for hole in group_runs(&find_runs(&ink.mask, 0), Connectivity::Four) {
        let bounds = hole.bounds;
        if !page_interior.contains(bounds) {
            continue;
        }
        if is_checkbox(&hole) {
            ink.erase_region(bounds.expand(OUTLINE_THICKNESS));
            shapes.push(PixelShape::new(
                ShapeKind::Box,
                bounds.expand(OUTLINE_OFFSET),
            ));
        } else if is_oval(&hole) {
            erase_oval(ink, bounds);
            shapes.push(PixelShape::new(
                ShapeKind::Oval,
                bounds.expand(OUTLINE_OFFSET),
            ));
        } else if bounds.width().min(bounds.height()) >= MIN_BLANK_HEIGHT && is_rectangle(&hole) {
            rectangles.push(bounds);
        }
    }
    (shapes, rectangles)
}

/// Erases and returns the `rectangles` that stand alone, with the strokes that are not their sides.
pub fn extract_boxes(
    ink: &mut Ink,
    rectangles: &[PixelBox],
    mut strokes: Strokes,
) -> (Vec<PixelBox>, Strokes) {
    let interiors = rectangles
        .iter()
        .filter(|&&interior| !is_table_cell(interior, &strokes))
        .collect_vec();
    for &&interior in &interiors {
        strokes
            .horizontal
            .retain(|&stroke| !is_side(stroke, interior));
        strokes
            .vertical
            .retain(|&stroke| !is_side(stroke, interior));
        ink.erase_frame(
            interior.expand(OUTLINE_THICKNESS),
            interior.expand(-OUTLINE_OFFSET),
        );
    }
    let boxes = interiors
        .iter()
        .map(|interior| interior.expand(OUTLINE_OFFSET));
    (boxes.collect(), strokes)
}

pub fn is_rectangle(region: &Component) -> bool {
    let area: i32 = region.get_row_spans().map(|span| span.length()).sum();
    area as f32 >= MIN_RECTANGLE_COVERAGE * region.bounds.area() as f32
}

fn is_checkbox(hole: &Component) -> bool {
    let (width, height) = (hole.bounds.width(), hole.bounds.height());
    CHECKBOX_SIDES.contains(&width)
        && (width - height).abs() <= MAX_CHECKBOX_SIDE_DIFFERENCE
        && has_even_width(hole)
}

/// Unlike coverage of the bounds, this ignores a pixel by which `hole` extends into its outline.
fn has_even_width(hole: &Component) -> bool {
    let widths = hole.get_row_spans().map(|span| span.length()).collect_vec();
    let usual_width = find_median(widths.iter().copied());
    let even_rows = widths
        .iter()
        .filter(|&&width| (width - usual_width).abs() <= 1);
    even_rows.count() as f32 >= MIN_EVEN_ROW_FRACTION * widths.len() as f32
}

fn is_oval(hole: &Component) -> bool {
    let bounds = hole.bounds;
    if bounds.width() < MIN_OVAL_WIDTH || bounds.height() < MIN_BLANK_HEIGHT {
        return false;
    }
    let (width, height) = (bounds.width() as f32, bounds.height() as f32);
    let errors = hole.get_row_spans().map(|span| {
        let y = 2.0 * ((span.y - bounds.top) as f32 + 0.5) / height - 1.0;
        (span.length() as f32 / width - (1.0 - y * y).sqrt()).abs()
    });
    errors.sum::<f32>() / height <= MAX_OVAL_ERROR
}

fn is_side(stroke: PixelBox, interior: PixelBox) -> bool {
    stroke.intersects(interior.expand(OUTLINE_OFFSET))
        && !stroke.intersects(interior.expand(-OUTLINE_THICKNESS))
}

fn is_table_cell(interior: PixelBox, strokes: &Strokes) -> bool {
    let mut all_strokes = strokes.horizontal.iter().chain(&strokes.vertical);
    all_strokes.any(|&stroke| {
        is_side(stroke, interior) && !interior.expand(MAX_OVERSHOOT).contains(stroke)
    })
}

fn erase_oval(ink: &mut Ink, interior: PixelBox) {
    let (inner, outer) = (
        interior.expand(-OUTLINE_THICKNESS / 2),
        interior.expand(OUTLINE_THICKNESS),
    );
    for (y, x) in iproduct!(outer.rows(), outer.columns()) {
        if is_inside_ellipse(outer, x, y) && !is_inside_ellipse(inner, x, y) {
            ink.erase_region(PixelBox::new(x..x + 1, y..y + 1));
        }
    }
}

fn is_inside_ellipse(bounds: PixelBox, x: i32, y: i32) -> bool {
    let offset_x = (2 * x + 1 - bounds.left - bounds.right) as f32 / bounds.width() as f32;
    let offset_y = (2 * y + 1 - bounds.top - bounds.bottom) as f32 / bounds.height() as f32;
    offset_x.powi(2) + offset_y.powi(2) <= 1.0
}
