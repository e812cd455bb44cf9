//! Chooses the text to recognize: the captions of blanks, then the headings above them.
//! Recognition dominates the cost of a page, and most of a contract is prose far from any blank.

use std::ops::Range;

use curbsign_pdf::content::ShapeKind;
use itertools::Itertools;

use super::Phrase;
use crate::raster::{PixelBox, to_pixels};
use crate::shapes::PixelShape;

/// The height of the writing space above a rule.
const WRITING_HEIGHT: i32 = to_pixels(7.0);
const MIN_BLANK_WIDTH: i32 = to_pixels(13.0);
/// A taller box is a frame around a section.
const MAX_BLANK_HEIGHT: i32 = to_pixels(80.0);
const MAX_CAPTION_DISTANCE_BESIDE: i32 = to_pixels(90.0);
const MAX_CAPTION_DISTANCE_BELOW: i32 = to_pixels(18.0);
const MAX_CAPTION_DISTANCE_ABOVE: i32 = to_pixels(22.0);
/// The distance given to text that has no blank below it: it can head a block on the next page.
const DISTANCE_WITHOUT_BLANK: i32 = to_pixels(300.0);
const MAX_LEAD_IN_DISTANCE: i32 = to_pixels(70.0);

// In ems.
/// A longer phrase is prose, of which only an end is read.
const MAX_HEADING_LENGTH: f32 = 30.0;
const EXCERPT_LENGTH: f32 = 14.0;
/// A shorter phrase away from any blank is a line number or a bullet.
const MIN_HEADING_LENGTH: f32 = 2.2;
const MAX_LINE_SPACING: f32 = 1.6;
/// Headings are read, nearest to a blank first, up to this total length.
const CONTEXT_BUDGET: f32 = 160.0;
/// Bounds the time for a page that is full of blanks, or of noise that looks like them.
const CAPTION_BUDGET: f32 = 1200.0;

/// A partition of a page's words.
#[derive(Default)]
pub struct Selection {
    pub selected: Vec<Phrase>,
    pub skipped: Vec<Phrase>,
}

pub fn select_text_near_blanks(phrases: &[Phrase], shapes: &[PixelShape]) -> Selection {
    let blanks = shapes
        .iter()
        .filter_map(|shape| find_blank(shape, phrases))
        .collect_vec();
    let mut excerpts = phrases
        .iter()
        .map(|phrase| list_caption_excerpts(phrase, &blanks))
        .collect_vec();
    add_context_excerpts(&mut excerpts, phrases, &blanks);
    let mut selection = Selection::default();
    let mut budget = CAPTION_BUDGET + CONTEXT_BUDGET;
    // Signature blocks are usually at the bottom, so the top of the page runs out of budget first.
    for (phrase, excerpts) in phrases.iter().zip(excerpts).rev() {
        let is_selected = |word: &Range<i32>| {
            budget > 0.0
                && excerpts
                    .iter()
                    .any(|columns| word.start < columns.end && columns.start < word.end)
        };
        for (is_selected, part) in phrase.split_by(is_selected) {
            if is_selected {
                budget -= part.measure_length();
                selection.selected.push(part);
            } else {
                selection.skipped.push(part);
            }
        }
    }
    selection
}

/// Returns the space in which someone could write on or in `shape`.
fn find_blank(shape: &PixelShape, phrases: &[Phrase]) -> Option<PixelBox> {
    let bounds = shape.bounds;
    match shape.kind {
        ShapeKind::HorizontalRule => {
            let space = PixelBox::new(bounds.columns(), bounds.top - WRITING_HEIGHT..bounds.bottom);
            (bounds.width() - measure_underlined_width(bounds, phrases) >= MIN_BLANK_WIDTH)
                .then_some(space)
        }
        ShapeKind::Box | ShapeKind::Oval | ShapeKind::ShadedBox => {
            (bounds.width() >= MIN_BLANK_WIDTH && bounds.height() <= MAX_BLANK_HEIGHT)
                .then_some(bounds)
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

/// Returns the columns of `phrase` that can be the caption of one of the `blanks`.
fn list_caption_excerpts(phrase: &Phrase, blanks: &[PixelBox]) -> Vec<Range<i32>> {
    let bounds = phrase.get_bounds();
    let find_excerpt = |blank: &PixelBox| {
        let horizontal_gap = bounds.measure_horizontal_gap(*blank);
        if bounds.measure_vertical_gap(*blank) < 0 && horizontal_gap <= MAX_CAPTION_DISTANCE_BESIDE
        {
            let is_before_blank = bounds.left < blank.left;
            return Some(get_excerpt(
                phrase,
                if is_before_blank {
                    blank.left.min(bounds.right)
                } else {
                    bounds.left
                },
            ));
        }
        let rows =
            blank.top - MAX_CAPTION_DISTANCE_ABOVE..blank.bottom + MAX_CAPTION_DISTANCE_BELOW;
        (!is_prose(phrase) && bounds.intersects(PixelBox::new(blank.columns(), rows)))
            .then(|| bounds.columns())
    };
    blanks.iter().filter_map(find_excerpt).collect()
}

/// Adds headings and the first words of paragraphs, which say who signs below them.
fn add_context_excerpts(excerpts: &mut [Vec<Range<i32>>], phrases: &[Phrase], blanks: &[PixelBox]) {
    let candidates = phrases
        .iter()
        .zip(excerpts)
        .filter(|(phrase, excerpts)| {
            excerpts.is_empty() && phrase.measure_length() >= MIN_HEADING_LENGTH
        })
        .map(|(phrase, excerpts)| (measure_distance_to_blank(phrase, blanks), phrase, excerpts))
        .filter(|(distance, phrase, _)| {
            let is_near = *distance <= MAX_LEAD_IN_DISTANCE;
            let is_first_line = !continues_paragraph(phrase, phrases);
            if is_prose(phrase) {
                is_near && is_first_line
            } else {
                is_near || is_first_line
            }
        })
        .sorted_by_key(|(distance, ..)| *distance);
    let mut budget = CONTEXT_BUDGET;
    for (_, phrase, excerpts) in candidates {
        let columns = get_excerpt(phrase, phrase.get_bounds().left);
        budget -= columns.len() as f32 / phrase.font_size;
        if budget < 0.0 {
            break;
        }
        excerpts.push(columns);
    }
}

fn is_prose(phrase: &Phrase) -> bool {
    phrase.measure_length() > MAX_HEADING_LENGTH
}

/// Returns the columns of a heading, or those of prose that are near `anchor_x`.
fn get_excerpt(phrase: &Phrase, anchor_x: i32) -> Range<i32> {
    let bounds = phrase.get_bounds();
    if !is_prose(phrase) {
        return bounds.columns();
    }
    let reach = phrase.convert_ems(EXCERPT_LENGTH);
    bounds.left.max(anchor_x - reach)..bounds.right.min(anchor_x + reach)
}

fn measure_distance_to_blank(phrase: &Phrase, blanks: &[PixelBox]) -> i32 {
    let top = phrase.get_bounds().top;
    let distances = blanks
        .iter()
        .map(|blank| blank.bottom - top)
        .filter(|&distance| distance >= 0);
    distances.fold(DISTANCE_WITHOUT_BLANK, i32::min)
}

fn continues_paragraph(phrase: &Phrase, phrases: &[Phrase]) -> bool {
    let spacings = phrase.convert_ems(0.5)..=phrase.convert_ems(MAX_LINE_SPACING);
    phrases.iter().any(|previous| {
        spacings.contains(&(phrase.baseline - previous.baseline))
            && is_prose(previous)
            && previous
                .get_bounds()
                .measure_horizontal_gap(phrase.get_bounds())
                < 0
    })
}
