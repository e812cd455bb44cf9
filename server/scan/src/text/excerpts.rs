//! The reasons to read a phrase, each with the columns of the phrase that it needs.

use std::ops::Range;

use super::Phrase;
use crate::raster::{PixelBox, to_pixels};

const MAX_CAPTION_DISTANCE_LEFT: i32 = to_pixels(90.0);
const MAX_CAPTION_DISTANCE_RIGHT: i32 = to_pixels(30.0);
const MAX_CAPTION_DISTANCE_BELOW: i32 = to_pixels(18.0);
const MAX_CAPTION_DISTANCE_ABOVE: i32 = to_pixels(22.0);
/// A blank up to this wide at the start of a sentence can be for initials.
const MAX_CLAUSE_BLANK_WIDTH: i32 = to_pixels(75.0);
/// The instruction to initial a clause is in the two lines above it, or in its own first two.
const MAX_INSTRUCTION_DISTANCE_ABOVE: i32 = to_pixels(28.0);
const MAX_INSTRUCTION_DISTANCE_BELOW: i32 = to_pixels(10.0);

// Lengths in ems.
/// A longer phrase is prose.
const MAX_CAPTION_LENGTH: f32 = 28.0;
const MAX_LABEL_LENGTH: f32 = 14.0;
/// A shorter phrase is an enumerator, a line number or a bullet.
pub const MIN_TEXT_LENGTH: f32 = 2.2;
/// How much prose is read before and after a blank in the middle of a sentence.
const LENGTH_BEFORE_BLANK: f32 = 9.0;
const LENGTH_AFTER_BLANK: f32 = 5.0;
/// Covers a paragraph's run-in heading or its subject.
const OPENING_LENGTH: f32 = 13.0;

pub fn is_prose(phrase: &Phrase) -> bool {
    phrase.measure_length() > MAX_CAPTION_LENGTH
}

/// A label, such as "Signature:", can have only white space as its blank.
pub fn is_label(phrase: &Phrase) -> bool {
    phrase.ends_with_colon && phrase.measure_length() <= MAX_LABEL_LENGTH
}

/// Returns the columns of `phrase` that can be the caption or the value of `blank`.
pub fn find_caption(phrase: &Phrase, blank: PixelBox) -> Option<Range<i32>> {
    let bounds = phrase.get_bounds();
    let row = PixelBox::new(
        blank.left - MAX_CAPTION_DISTANCE_LEFT..blank.right + MAX_CAPTION_DISTANCE_RIGHT,
        blank.rows(),
    );
    let column = PixelBox::new(
        blank.columns(),
        blank.top - MAX_CAPTION_DISTANCE_ABOVE..blank.bottom + MAX_CAPTION_DISTANCE_BELOW,
    );
    if !is_prose(phrase) {
        return (bounds.intersects(row) || bounds.intersects(column)).then(|| bounds.columns());
    }
    let is_before_blank = bounds.left < blank.left;
    // Prose that lies mostly within the blank is inside a frame or above a separator.
    let is_within_blank = 2 * bounds.measure_horizontal_gap(blank) < -bounds.width();
    (bounds.intersects(row) && !is_within_blank).then(|| {
        if is_before_blank {
            bounds.right - phrase.convert_ems(LENGTH_BEFORE_BLANK)..bounds.right
        } else {
            bounds.left..bounds.left + phrase.convert_ems(LENGTH_AFTER_BLANK)
        }
    })
}

/// Returns whether `blank` is short and has a sentence after it but no text before it.
pub fn starts_clause(blank: PixelBox, phrases: &[Phrase]) -> bool {
    let first_text = phrases
        .iter()
        .filter(|phrase| {
            phrase.get_bounds().measure_vertical_gap(blank) < 0
                && phrase.measure_length() >= MIN_TEXT_LENGTH
        })
        .min_by_key(|phrase| phrase.get_bounds().left);
    blank.width() <= MAX_CLAUSE_BLANK_WIDTH
        && first_text.is_some_and(|text| {
            (blank.left..blank.right + MAX_CAPTION_DISTANCE_RIGHT).contains(&text.get_bounds().left)
                && text.measure_length() > OPENING_LENGTH
        })
}

/// Returns the columns of `phrase` if it can say that `clause_blank` is for initials.
pub fn find_instruction(phrase: &Phrase, clause_blank: PixelBox) -> Option<Range<i32>> {
    let bounds = phrase.get_bounds();
    let is_near = bounds.bottom > clause_blank.top - MAX_INSTRUCTION_DISTANCE_ABOVE
        && bounds.top < clause_blank.bottom + MAX_INSTRUCTION_DISTANCE_BELOW;
    is_near.then(|| bounds.columns())
}

/// Returns the columns of a heading, or of the first words of a paragraph.
pub fn get_opening(phrase: &Phrase) -> Range<i32> {
    let bounds = phrase.get_bounds();
    if is_prose(phrase) {
        bounds.left..bounds.left + phrase.convert_ems(OPENING_LENGTH)
    } else {
        bounds.columns()
    }
}
