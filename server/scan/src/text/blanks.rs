//! The spaces in which someone could write. Detection decides later which of them are fields.

use std::ops::Range;

use curbsign_pdf::content::ShapeKind;

use super::Phrase;
use crate::raster::{PixelBox, to_pixels};
use crate::shapes::PixelShape;

/// The height of the writing space above a rule.
const WRITING_HEIGHT: i32 = to_pixels(7.0);
/// Wider than a checkbox.
const MIN_WIDTH: i32 = to_pixels(14.0);
/// A taller box is a frame around a section.
const MAX_HEIGHT: i32 = to_pixels(110.0);
const MAX_BRACKET_WIDTH: i32 = to_pixels(6.0);
const MAX_BRACKETED_WIDTH: i32 = to_pixels(90.0);

pub fn find_blanks(shapes: &[PixelShape], phrases: &[Phrase]) -> Vec<PixelBox> {
    let drawn_blanks = shapes.iter().filter_map(|shape| find_blank(shape, phrases));
    let bracketed_blanks = phrases
        .iter()
        .filter_map(|phrase| find_bracketed_blank(phrase, phrases));
    drawn_blanks.chain(bracketed_blanks).collect()
}

/// Returns the gap after `phrase` if the words on both sides of it are as narrow as brackets.
fn find_bracketed_blank(phrase: &Phrase, phrases: &[Phrase]) -> Option<PixelBox> {
    let is_bracket = |word: &Range<i32>| word.end - word.start <= MAX_BRACKET_WIDTH;
    let opening = phrase.words.last().filter(|word| is_bracket(word))?;
    let bounds = phrase.get_bounds();
    let closing = phrases
        .iter()
        .filter(|next| next.get_bounds().measure_vertical_gap(bounds) < 0)
        .map(|next| &next.words[0])
        .find(|word| {
            is_bracket(word)
                && (MIN_WIDTH..MAX_BRACKETED_WIDTH).contains(&(word.start - opening.end))
        })?;
    Some(PixelBox::new(opening.end..closing.start, bounds.rows()))
}

fn find_blank(shape: &PixelShape, phrases: &[Phrase]) -> Option<PixelBox> {
    let bounds = shape.bounds;
    match shape.kind {
        ShapeKind::HorizontalRule => {
            let space = PixelBox::new(bounds.columns(), bounds.top - WRITING_HEIGHT..bounds.bottom);
            (bounds.width() - measure_underlined_width(bounds, phrases) >= MIN_WIDTH)
                .then_some(space)
        }
        ShapeKind::Box | ShapeKind::Oval | ShapeKind::ShadedBox => {
            (bounds.width() >= MIN_WIDTH && bounds.height() <= MAX_HEIGHT).then_some(bounds)
        }
        ShapeKind::VerticalRule | ShapeKind::Graphic => None,
    }
}

fn measure_underlined_width(rule: PixelBox, phrases: &[Phrase]) -> i32 {
    let space = PixelBox::new(rule.columns(), rule.top - WRITING_HEIGHT / 2..rule.top);
    let underlined = phrases
        .iter()
        .map(Phrase::get_bounds)
        .filter(|bounds| bounds.intersects(space));
    underlined
        .map(|bounds| -bounds.measure_horizontal_gap(space))
        .sum()
}
