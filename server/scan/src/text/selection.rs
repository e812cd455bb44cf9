//! Chooses the text to recognize: the captions of blanks, then the headings above them.
//! Recognition dominates the cost of a page, and most of a contract is prose far from any blank.

use std::ops::Range;

use itertools::Itertools;

use super::Phrase;
use super::blanks::find_blanks;
use super::excerpts::{
    MIN_TEXT_LENGTH, find_caption, find_instruction, get_opening, is_label, is_prose, starts_clause,
};
use crate::raster::{PixelBox, to_pixels};
use crate::shapes::PixelShape;

/// The distance given to text that has no blank below it: it can head a block on the next page.
const DISTANCE_WITHOUT_BLANK: i32 = to_pixels(200.0);
/// A paragraph that starts this close above a blank can say who signs there.
const MAX_LEAD_IN_DISTANCE: i32 = to_pixels(70.0);
/// Smaller text away from a blank is a copyright notice or the like.
const MIN_HEADING_FONT_SIZE: i32 = to_pixels(6.4);
/// In ems.
const LINE_SPACINGS: Range<f32> = 0.5..1.6;

// Total lengths in ems, which bound the time for a page.
const CAPTION_BUDGET: f32 = 900.0;
const INSTRUCTION_BUDGET: f32 = 600.0;
const HEADING_BUDGET: f32 = 80.0;
/// About three words.
const MIN_PAGE_LENGTH: f32 = 10.0;
/// The fixed cost of a line of the montage.
const LINE_OVERHEAD: f32 = 1.0;

/// A partition of a page's words.
#[derive(Default)]
pub struct Selection {
    pub selected: Vec<Phrase>,
    pub skipped: Vec<Phrase>,
}

/// Some columns of the phrase at an index.
type Excerpt = (usize, Range<i32>);

pub fn select_text_near_blanks(phrases: &[Phrase], shapes: &[PixelShape]) -> Selection {
    let blanks = find_blanks(shapes, phrases);
    let clause_blanks = blanks
        .iter()
        .copied()
        .filter(|&blank| starts_clause(blank, phrases))
        .collect_vec();
    // Signature blocks are usually at the bottom, so the top of the page runs out of budget first.
    let captions = list_excerpts(phrases, &blanks, find_caption)
        .into_iter()
        .rev();
    let labels = phrases
        .iter()
        .positions(is_label)
        .map(|index| (index, get_opening(&phrases[index])));
    let instructions = list_excerpts(phrases, &clause_blanks, find_instruction);
    let mut excerpts = take_within_budget(captions.chain(labels).unique(), phrases, CAPTION_BUDGET);
    excerpts.extend(take_within_budget(
        instructions,
        phrases,
        INSTRUCTION_BUDGET,
    ));
    let mut headings = list_headings(phrases, &blanks);
    headings.retain(|heading| excerpts.iter().all(|excerpt| excerpt.0 != heading.0));
    excerpts.extend(take_within_budget(headings, phrases, HEADING_BUDGET));
    excerpts.extend(find_orientation_sample(phrases, &excerpts));
    partition_words(phrases, excerpts)
}

/// A page of nothing but prose still needs some legible text to show which way up it is.
fn find_orientation_sample(phrases: &[Phrase], excerpts: &[Excerpt]) -> Option<Excerpt> {
    let length: f32 = excerpts
        .iter()
        .map(|excerpt| measure_excerpt(excerpt, phrases))
        .sum();
    let index = phrases.iter().position(is_prose)?;
    (length < MIN_PAGE_LENGTH).then(|| (index, get_opening(&phrases[index])))
}

/// Returns the length in ems.
fn measure_excerpt((index, columns): &Excerpt, phrases: &[Phrase]) -> f32 {
    columns.len() as f32 / phrases[*index].font_size
}

fn list_excerpts(
    phrases: &[Phrase],
    blanks: &[PixelBox],
    find_columns: fn(&Phrase, PixelBox) -> Option<Range<i32>>,
) -> Vec<Excerpt> {
    let pairs = phrases.iter().enumerate().cartesian_product(blanks);
    pairs
        .filter_map(|((index, phrase), &blank)| Some((index, find_columns(phrase, blank)?)))
        .unique()
        .collect()
}

/// Returns headings and paragraph openings. The likeliest to name a signer come first.
fn list_headings(phrases: &[Phrase], blanks: &[PixelBox]) -> Vec<Excerpt> {
    phrases
        .iter()
        .enumerate()
        .map(|(index, phrase)| (index, phrase, measure_distance_to_blank(phrase, blanks)))
        .filter(|&(_, phrase, distance)| can_be_heading(phrase, distance, phrases))
        .sorted_by_key(|&(_, phrase, distance)| rank_heading(phrase, distance))
        .map(|(index, phrase, _)| (index, get_opening(phrase)))
        .collect()
}

/// Short, large text close above a blank has the lowest rank.
fn rank_heading(phrase: &Phrase, distance_to_blank: i32) -> i32 {
    let relative_size = phrase.font_size / MIN_HEADING_FONT_SIZE as f32;
    (distance_to_blank as f32 * phrase.measure_length() / relative_size.powi(4)) as i32
}

fn can_be_heading(phrase: &Phrase, distance_to_blank: i32, phrases: &[Phrase]) -> bool {
    if phrase.measure_length() < MIN_TEXT_LENGTH || phrase.convert_ems(1.0) < MIN_HEADING_FONT_SIZE
    {
        return false;
    }
    let is_lead_in = distance_to_blank <= MAX_LEAD_IN_DISTANCE;
    if is_prose(phrase) {
        is_lead_in && !continues_paragraph(phrase, phrases)
    } else {
        is_lead_in || !continues_paragraph(phrase, phrases)
    }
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
    phrases.iter().any(|previous| {
        LINE_SPACINGS.contains(&((phrase.baseline - previous.baseline) as f32 / phrase.font_size))
            && is_prose(previous)
            && previous
                .get_bounds()
                .measure_horizontal_gap(phrase.get_bounds())
                < 0
    })
}

fn take_within_budget(
    excerpts: impl IntoIterator<Item = Excerpt>,
    phrases: &[Phrase],
    mut budget: f32,
) -> Vec<Excerpt> {
    let is_affordable = |excerpt: &Excerpt| {
        budget -= measure_excerpt(excerpt, phrases) + LINE_OVERHEAD;
        budget >= 0.0
    };
    excerpts.into_iter().take_while(is_affordable).collect()
}

fn partition_words(phrases: &[Phrase], excerpts: Vec<Excerpt>) -> Selection {
    let columns_by_index = excerpts.into_iter().into_group_map();
    let mut selection = Selection::default();
    for (index, phrase) in phrases.iter().enumerate() {
        let is_in_excerpt = |word: &Range<i32>| {
            let mut ranges = columns_by_index.get(&index).into_iter().flatten();
            ranges.any(|columns| word.start < columns.end && columns.start < word.end)
        };
        for (is_selected, part) in phrase.split_by(is_in_excerpt) {
            if is_selected {
                selection.selected.push(part);
            } else {
                selection.skipped.push(part);
            }
        }
    }
    selection
}
