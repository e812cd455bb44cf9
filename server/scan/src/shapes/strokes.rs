//! Continuous horizontal and vertical strokes, found from long runs of ink.

use std::ops::Range;

use image::GrayImage;
use itertools::Itertools;

use crate::lighting::Ink;
use crate::raster::{
    Component, Connectivity, PixelBox, find_median, find_runs, get_value, group_runs, to_pixels,
    transpose_mask,
};

/// Longer than the bar of a letter.
const MIN_RUN_LENGTH: i32 = to_pixels(7.0);
/// Shorter than three underscores, longer than a dash.
pub const MIN_RULE_LENGTH: i32 = to_pixels(12.0);
const MAX_THICKNESS: i32 = to_pixels(3.6);
/// The serifs of a blurred word join into a stroke too, but letters are attached all along it.
/// A rule has a bare stretch of this length, or is longer than any word.
const MIN_BARE_LENGTH: i32 = to_pixels(9.0);
const MAX_WORD_LENGTH: i32 = to_pixels(60.0);
/// A shorter vertical stroke can be the stem of a letter, so it must end at a rule.
const MAX_STEM_LENGTH: i32 = to_pixels(24.0);
const JOINT_TOLERANCE: i32 = to_pixels(1.0);
/// The blur beside a stroke, which is lighter than the mask's threshold.
const HALO_WIDTH: i32 = to_pixels(0.8);

pub struct Strokes {
    pub horizontal: Vec<PixelBox>,
    pub vertical: Vec<PixelBox>,
}

/// A horizontal stroke, or a vertical one in transposed coordinates.
struct Stroke {
    bounds: PixelBox,
    /// The rows that the stroke covers in each column of `bounds`.
    cross_sections: Vec<Range<i32>>,
}

/// Erases and returns the strokes.
pub fn extract_strokes(ink: &mut Ink) -> Strokes {
    let horizontal_strokes = find_strokes(&ink.mask)
        .filter(|stroke| stroke.is_rule(&ink.mask, MIN_RULE_LENGTH))
        .collect_vec();
    let horizontal = horizontal_strokes
        .iter()
        .map(Stroke::get_core)
        .collect_vec();
    let transposed_mask = transpose_mask(&ink.mask);
    let vertical_strokes = find_strokes(&transposed_mask).filter(|stroke| {
        match count_joints(stroke.bounds.transpose(), &horizontal) {
            0 => stroke.is_rule(&transposed_mask, MAX_STEM_LENGTH),
            1 => stroke.is_rule(&transposed_mask, MIN_RULE_LENGTH),
            _ => true,
        }
    });
    for stroke in &horizontal_strokes {
        erase_horizontal_stroke(ink, stroke);
    }
    let mut vertical = Vec::new();
    for stroke in vertical_strokes {
        for (y, columns) in stroke.list_cross_sections() {
            ink.erase_region(PixelBox::new(
                columns.start - HALO_WIDTH..columns.end + HALO_WIDTH,
                y..y + 1,
            ));
        }
        vertical.push(stroke.get_core().transpose());
    }
    Strokes {
        horizontal,
        vertical,
    }
}

fn find_strokes(mask: &GrayImage) -> impl Iterator<Item = Stroke> {
    let mut runs = find_runs(mask, 1);
    runs.retain(|run| run.length() >= MIN_RUN_LENGTH);
    group_runs(&runs, Connectivity::Eight)
        .into_iter()
        .map(Stroke::new)
        .filter(|stroke| stroke.get_core().height() <= MAX_THICKNESS)
}

impl Stroke {
    fn new(Component { bounds, runs }: Component) -> Self {
        let mut cross_sections = vec![bounds.bottom..bounds.top; bounds.width() as usize];
        for run in runs {
            let indices = (run.left - bounds.left) as usize..(run.right - bounds.left) as usize;
            for rows in &mut cross_sections[indices] {
                *rows = rows.start.min(run.y)..run.y + 1;
            }
        }
        Self {
            bounds,
            cross_sections,
        }
    }

    fn list_cross_sections(&self) -> impl Iterator<Item = (i32, &Range<i32>)> {
        self.bounds.columns().zip(&self.cross_sections)
    }

    /// Returns the stroke's typical rows, without the effect of slope and of attached letters.
    fn get_core(&self) -> PixelBox {
        let top = find_median(self.cross_sections.iter().map(|rows| rows.start));
        let bottom = find_median(self.cross_sections.iter().map(|rows| rows.end));
        PixelBox::new(self.bounds.columns(), top..bottom)
    }

    fn is_rule(&self, mask: &GrayImage, min_length: i32) -> bool {
        let length = self.bounds.width();
        length > MAX_WORD_LENGTH
            || (length >= min_length && self.measure_bare_length(mask) >= MIN_BARE_LENGTH)
    }

    /// Returns the length of the longest stretch to which no ink is attached.
    fn measure_bare_length(&self, mask: &GrayImage) -> i32 {
        let (mut length, mut max_length) = (0, 0);
        for (x, rows) in self.list_cross_sections() {
            length = if count_attached_sides(mask, x, rows) == 0 {
                length + 1
            } else {
                0
            };
            max_length = max_length.max(length);
        }
        max_length
    }
}

/// Counts the sides on which ink continues for two pixels. One pixel is only a ragged edge.
fn count_attached_sides(mask: &GrayImage, x: i32, rows: &Range<i32>) -> usize {
    let is_attached = |y: &i32| get_value(mask, x, *y) > 0 && get_value(mask, x, y + 1) > 0;
    [rows.start - 2, rows.end]
        .into_iter()
        .filter(is_attached)
        .count()
}

/// Counts the ends of the vertical `stroke` that touch one of the horizontal `rules`.
fn count_joints(stroke: PixelBox, rules: &[PixelBox]) -> usize {
    let is_joint = |&y: &i32| {
        let end = PixelBox::new(stroke.columns(), y..y).expand(JOINT_TOLERANCE);
        rules.iter().any(|rule| rule.intersects(end))
    };
    [stroke.top, stroke.bottom]
        .into_iter()
        .filter(is_joint)
        .count()
}

/// Keeps the descenders and the handwriting that cross the stroke, and the letters that touch it.
fn erase_horizontal_stroke(ink: &mut Ink, stroke: &Stroke) {
    for (x, rows) in stroke.list_cross_sections() {
        if count_attached_sides(&ink.mask, x, rows) == 2 {
            continue;
        }
        for y in rows.start - HALO_WIDTH..rows.end + HALO_WIDTH {
            let outer_y = if y < rows.start { y - 1 } else { y + 1 };
            if rows.contains(&y) || get_value(&ink.mask, x, outer_y) == 0 {
                ink.erase_region(PixelBox::new(x..x + 1, y..y + 1));
            }
        }
    }
}
