//! Joins dots, dashes and the pieces of broken strokes into horizontal rules.

use image::GrayImage;
use itertools::Itertools;

use super::strokes::MIN_RULE_LENGTH;
use crate::lighting::{Ink, MIN_PRINT_DARKNESS};
use crate::raster::{
    Component, PixelBox, chain_boxes, find_maximum, find_median, get_rows, measure_coverage,
    to_pixels,
};

const MAX_DOT_HEIGHT: i32 = to_pixels(2.4);
const MAX_VERTICAL_OFFSET: i32 = to_pixels(0.8);
/// Spans a few dots that have merged with the caption below them.
const MAX_LINK_DISTANCE: i32 = to_pixels(12.0);
/// A space between two underscore runs is wider than this.
const MAX_STROKE_GAP: i32 = to_pixels(0.8);
/// Noise interrupts a faint stroke for this long. Blur narrows a space to about twice as much.
const MAX_DROPOUT_WIDTH: i32 = to_pixels(0.4);
const MAX_DOT_GAP: i32 = to_pixels(6.5);
/// A leader ends at a gap that is this much wider than its usual gap.
const DOT_GAP_TOLERANCE: i32 = to_pixels(1.2);
const MIN_DOT_COUNT: usize = 5;
const MIN_FAINT_DOT_COUNT: usize = 16;
/// The space above a leader is empty, unlike that above a row of letter fragments or halftone dots.
const CLEARANCE: i32 = to_pixels(3.0);
const MAX_CLEARANCE_COVERAGE: f32 = 0.1;

/// Erases the leaders. Returns all horizontal rules, and the components that are not part of one.
/// `original_darkness` is that of `ink` before `strokes` were erased.
pub fn extract_rules(
    ink: &mut Ink,
    original_darkness: &GrayImage,
    strokes: Vec<PixelBox>,
    mut components: Vec<Component>,
) -> (Vec<PixelBox>, Vec<Component>) {
    let dots = components
        .iter()
        .map(|component| component.bounds)
        .filter(|bounds| bounds.height() <= MAX_DOT_HEIGHT);
    let rows = chain_boxes(dots.chain(strokes), MAX_LINK_DISTANCE, |row, piece| {
        let offset = (row.last_box().center_y() - piece.center_y()).abs();
        (offset <= MAX_VERTICAL_OFFSET).then_some(offset)
    });
    let mut rules = Vec::new();
    for row in rows {
        for pieces in split_at_gaps(ink, original_darkness, &row.boxes) {
            if let Some(rule) = join_pieces(ink, pieces) {
                pieces
                    .iter()
                    .filter(|piece| is_dot(piece))
                    .for_each(|dot| ink.erase_region(dot.expand(1)));
                rules.push(rule);
            }
        }
    }
    components.retain(|component| measure_coverage(&ink.mask, component.bounds) > 0.0);
    (rules, components)
}

fn is_dot(piece: &PixelBox) -> bool {
    piece.width() < MIN_RULE_LENGTH
}

fn split_at_gaps<'a>(
    ink: &Ink,
    original_darkness: &GrayImage,
    pieces: &'a [PixelBox],
) -> Vec<&'a [PixelBox]> {
    let gaps = list_gaps(pieces);
    let widths = gaps
        .iter()
        .map(|&gap| measure_blank_width(original_darkness, gap))
        .collect_vec();
    let max_dot_gap = (find_median(widths.iter().copied()) + DOT_GAP_TOLERANCE).min(MAX_DOT_GAP);
    let is_dotted = pieces.iter().filter(|piece| is_dot(piece)).count() >= MIN_DOT_COUNT;
    let max_width = if is_dotted {
        max_dot_gap
    } else {
        MAX_DROPOUT_WIDTH
    };
    let mut joints = gaps.iter().zip(widths).map(|(&gap, width)| {
        gap.width() <= MAX_STROKE_GAP || (width <= max_width && is_clear_above(ink, gap))
    });
    pieces
        .chunk_by(|_, _| joints.next() == Some(true))
        .collect()
}

/// Returns the space before each piece but the first. Its width is negative if pieces overlap.
fn list_gaps(pieces: &[PixelBox]) -> Vec<PixelBox> {
    let mut right = i32::MIN;
    let pairs = pieces.iter().tuple_windows();
    pairs
        .map(|(previous, &piece)| {
            right = right.max(previous.right);
            PixelBox::new(right..piece.left, previous.union(piece).rows())
        })
        .collect()
}

/// Returns the widest stretch of `gap` that has no ink at all, not even ink too faint for the mask.
fn measure_blank_width(darkness: &GrayImage, gap: PixelBox) -> i32 {
    let threshold = find_maximum(darkness, gap.expand(1)) / 3;
    let (mut width, mut max_width) = (0, 0);
    for x in gap.columns() {
        let mut column = get_rows(darkness, PixelBox::new(x..x + 1, gap.rows())).flatten();
        width = if column.all(|&value| value <= threshold) {
            width + 1
        } else {
            0
        };
        max_width = max_width.max(width);
    }
    max_width
}

/// In a dim photo, a few faint specks line up by chance.
fn is_noise(ink: &Ink, dots: &[PixelBox]) -> bool {
    let peaks = dots.iter().map(|&dot| find_maximum(&ink.darkness, dot));
    dots.len() < MIN_FAINT_DOT_COUNT && find_median(peaks) < MIN_PRINT_DARKNESS
}

fn is_clear_above(ink: &Ink, bounds: PixelBox) -> bool {
    let clearance = PixelBox::new(bounds.columns(), bounds.top - CLEARANCE..bounds.top - 1);
    measure_coverage(&ink.mask, clearance) <= MAX_CLEARANCE_COVERAGE
}

fn join_pieces(ink: &Ink, pieces: &[PixelBox]) -> Option<PixelBox> {
    let extent = pieces.iter().copied().reduce(PixelBox::union)?;
    let longest = pieces.iter().max_by_key(|piece| piece.width())?;
    if !is_dot(longest) {
        return Some(PixelBox::new(extent.columns(), longest.rows()));
    }
    let rule = PixelBox::new(extent.columns(), pieces[pieces.len() / 2].rows());
    let ink_length: i32 = pieces.iter().map(|piece| piece.width()).sum();
    let has_enough_ink = pieces.len() >= MIN_DOT_COUNT || ink_length >= MIN_RULE_LENGTH;
    let is_leader = has_enough_ink
        && rule.width() >= MIN_RULE_LENGTH
        && is_clear_above(ink, rule)
        && !is_noise(ink, pieces);
    is_leader.then_some(rule)
}
