//! Captions on the left and on the right of a blank.

use curbsign_pdf::content::Bounds;

use super::{Caption, CaptionedBlank, ClaimedPhrases, are_in_one_row, get_kind};
use crate::blanks::{Blank, BlankStyle};
use crate::language::{CaptionKind, interpret_ending};
use crate::layout::{PageLayout, Phrase};
use crate::spatial::{Neighborhood, SpatialIndex, find_minimum};

const MAX_ADJACENT_GAP: f64 = 16.0;
/// The gap after a short caption in a column of longer ones.
const MAX_DISTANT_GAP: f64 = 150.0;
const MAX_FOLLOWING_GAP: f64 = 40.0;
const MAX_RUN_GAP: f64 = 42.0;
/// Text can start or end this far inside a blank.
const OVERLAP_TOLERANCE: f64 = 5.0;
/// Text between two blanks belongs to the nearer one if the gaps differ by this much.
const DECISIVE_GAP_DIFFERENCE: f64 = 9.0;

#[derive(Clone, Copy, PartialEq)]
pub enum Reach {
    /// Text that touches the blank or ends with a colon.
    Adjacent,
    Distant,
}

pub fn assign_left_captions(
    blanks: &mut [CaptionedBlank],
    reach: Reach,
    layout: &PageLayout,
    claimed: &mut ClaimedPhrases,
) {
    let is_writable =
        |captioned: &CaptionedBlank| -> bool { captioned.blank.style != BlankStyle::TopEdge };
    let bands = blanks
        .iter()
        .filter(|captioned| is_writable(captioned))
        .map(|captioned| captioned.blank.get_text_band());
    let bands = SpatialIndex::new(bands, layout.size);
    for captioned in blanks
        .iter_mut()
        .filter(|captioned| captioned.left.is_none() && is_writable(captioned))
    {
        let Some(index) = find_left_phrase(&captioned.blank, &bands, layout) else {
            continue;
        };
        let phrase = &layout.phrases[index];
        let is_adjacent = phrase.ends_with_colon()
            || captioned.blank.bounds.left - phrase.bounds.right <= MAX_ADJACENT_GAP;
        // A line number in the margin is no caption.
        if !claimed[index]
            && phrase.meaning.kind.has_words()
            && (is_adjacent || reach == Reach::Distant && phrase.meaning.kind.is_known())
        {
            captioned.left = Some(create_left_caption(phrase));
            claimed[index] = true;
        }
    }
}

/// Returns the nearest text on the left of `blank`, unless another blank is in between.
fn find_left_phrase(
    blank: &Blank,
    bands: &SpatialIndex<Bounds>,
    layout: &PageLayout,
) -> Option<usize> {
    let area = blank.get_text_band().get_area_left(MAX_DISTANT_GAP);
    let candidates = layout.phrases.find_indices(area).filter(|&index| {
        let phrase = &layout.phrases[index];
        is_level_with(phrase, area)
            && phrase.bounds.center_x() < area.right
            && phrase.bounds.right < blank.bounds.center_x()
    });
    let index = find_minimum(candidates, |&index| -layout.phrases[index].bounds.right)?;
    let text = layout.phrases[index].bounds;
    let gap = Bounds::new(
        text.right + OVERLAP_TOLERANCE,
        text.center_y(),
        area.right - OVERLAP_TOLERANCE,
        text.center_y(),
    );
    (gap.width() <= 0.0 || bands.find_items(gap).next().is_none()).then_some(index)
}

fn is_level_with(phrase: &Phrase, band: Bounds) -> bool {
    phrase.meaning.kind != CaptionKind::Connector
        && (band.top - 1.5..=band.bottom + 1.5).contains(&phrase.bounds.center_y())
}

fn create_left_caption(phrase: &Phrase) -> Caption {
    let mut meaning = phrase.meaning;
    if !meaning.is_exact && phrase.is_sentence_fragment() {
        meaning.kind = CaptionKind::Prose;
    }
    if !meaning.is_exact && !meaning.kind.is_field() {
        meaning = interpret_ending(&phrase.tokens).unwrap_or(meaning);
    }
    Caption {
        meaning,
        ..phrase.into()
    }
}

/// Finds the runs of `blanks`, which are in reading order, and the text that follows each run.
pub fn assign_right_captions(
    blanks: &mut [CaptionedBlank],
    layout: &PageLayout,
    claimed: &mut ClaimedPhrases,
) {
    for row in blanks.chunk_by_mut(are_in_one_row) {
        for index in 0..row.len() {
            let gap = row.get(index + 1).map_or(f64::MAX, |next| {
                next.blank.bounds.left - row[index].blank.bounds.right
            });
            let phrase_index = find_following_phrase(&row[index].blank, gap, layout);
            row[index].following = phrase_index.map(|index| Caption::from(&layout.phrases[index]));
            match phrase_index {
                None if gap <= MAX_RUN_GAP => row[index + 1].continues_run = true,
                Some(phrase_index)
                    if !claimed[phrase_index]
                        && is_right_caption(&layout.phrases[phrase_index], &row[0]) =>
                {
                    row[index].right = row[index].following;
                    claimed[phrase_index] = true;
                }
                _ => {}
            }
        }
        resolve_text_between_blanks(row);
        assign_last_role(row);
    }
}

fn find_following_phrase(blank: &Blank, gap: f64, layout: &PageLayout) -> Option<usize> {
    let area = blank
        .get_text_band()
        .get_area_right((gap - 1.0).min(MAX_FOLLOWING_GAP));
    let candidates = layout.phrases.find_indices(area).filter(|&index| {
        let phrase = &layout.phrases[index];
        is_level_with(phrase, area) && phrase.bounds.left >= area.left - OVERLAP_TOLERANCE
    });
    find_minimum(candidates, |&index| layout.phrases[index].bounds.left)
        .filter(|_| blank.style != BlankStyle::TopEdge)
}

/// In a row whose first blank has its caption elsewhere, "Date" starts a blank of its own.
fn is_right_caption(phrase: &Phrase, row_start: &CaptionedBlank) -> bool {
    let kind = phrase.meaning.kind;
    let has_other_convention = [row_start.left, row_start.above, row_start.below]
        .iter()
        .any(Option::is_some);
    let starts_blank = phrase.ends_with_colon()
        || kind == CaptionKind::Date && has_other_convention && !phrase.text.starts_with('(');
    kind.is_known() && !starts_blank
}

/// Text between two blanks first goes to the second. In "____ Buyer ____ Seller", where the row
/// starts with a blank and ends with text, it belongs to the first.
fn resolve_text_between_blanks(row: &mut [CaptionedBlank]) {
    let has_leading_caption = row[0].list_captions().any(|caption| {
        caption.meaning.kind.has_words()
            && (caption.meaning.kind != CaptionKind::Initials || caption.meaning.signer.is_some())
    });
    let has_trailing_caption = row[row.len() - 1]
        .following
        .is_some_and(|caption| caption.meaning.kind.is_known() || caption.meaning.signer.is_some());
    for index in 1..row.len() {
        let Some(caption) = row[index - 1].following.filter(|caption| {
            row[index]
                .left
                .is_some_and(|left| left.bounds == caption.bounds)
        }) else {
            continue;
        };
        let gap_before = caption.bounds.left - row[index - 1].blank.bounds.right;
        let gap_after = row[index].blank.bounds.left - caption.bounds.right;
        let belongs_to_previous = has_trailing_caption
            && !has_leading_caption
            && gap_before < gap_after + DECISIVE_GAP_DIFFERENCE
            || get_kind(row[index].below).is_some_and(CaptionKind::is_known)
                && gap_before + DECISIVE_GAP_DIFFERENCE < gap_after;
        if belongs_to_previous && !caption.has_colon && caption.meaning.kind.is_known() {
            row[index - 1].right = row[index].left.take();
        }
    }
}

/// In "____ Buyer ____ Seller have read this page", the last caption runs on into a sentence.
fn assign_last_role(row: &mut [CaptionedBlank]) {
    if let [.., previous, last] = row
        && get_kind(previous.right) == Some(CaptionKind::Party)
        && last.get_kind().is_none()
        && let Some(mut caption) = last
            .following
            .filter(|caption| caption.meaning.signer.is_some())
    {
        caption.meaning.kind = CaptionKind::Party;
        caption.meaning.is_exact = true;
        last.right = Some(caption);
    }
}
