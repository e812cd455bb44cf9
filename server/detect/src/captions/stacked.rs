//! Captions below and above a blank.

use curbsign_pdf::content::Bounds;
use itertools::Itertools;

use super::division::divide_blank;
use super::{Caption, CaptionedBlank, ClaimedPhrases, get_kind};
use crate::blanks::{Blank, BlankStyle};
use crate::language::CaptionKind;
use crate::layout::{PageLayout, Phrase};
use crate::spatial::{Neighborhood, SpatialIndex, find_minimum};

/// A caption this close under a blank belongs to no other blank.
const TIGHT_GAP: f64 = 4.5;
const MAX_GAP_BELOW: f64 = 10.0;
/// For a caption that is nothing but vocabulary, as in a double-spaced letter.
const MAX_EXACT_GAP_BELOW: f64 = 17.0;
const MAX_GAP_ABOVE: f64 = 16.0;
/// Less space between a heading and a rule makes the rule a decoration.
const MIN_HEIGHT_UNDER_CAPTION: f64 = 12.0;
const ALIGNMENT_TOLERANCE: f64 = 8.0;
/// Other text that is this much wider than a blank only passes under it.
const MAX_CAPTION_OVERHANG: f64 = 20.0;

/// Works from the bottom up: the last rule of a stack shows whether captions are above or below.
pub fn assign_stacked_captions(
    mut blanks: Vec<CaptionedBlank>,
    layout: &PageLayout,
    claimed: &mut ClaimedPhrases,
) -> Vec<CaptionedBlank> {
    let mut stack = Stack {
        blanks: SpatialIndex::new(blanks.iter().map(|captioned| captioned.blank), layout.size),
        layout,
        is_unavailable: claimed.clone(),
    };
    blanks.sort_by(|first, second| {
        second
            .blank
            .bounds
            .bottom
            .total_cmp(&first.blank.bounds.bottom)
    });
    let mut parts = Vec::new();
    for row in blanks.chunk_by(super::are_in_one_row) {
        let mut headers = Vec::new();
        for captioned in row {
            let (below, above) = stack.find_captions(captioned);
            below
                .iter()
                .chain(&above)
                .for_each(|&index| claimed[index] = true);
            let get_captions = |indices: &[usize]| -> Vec<Caption> {
                indices
                    .iter()
                    .map(|&index| Caption::from(&layout.phrases[index]))
                    .collect()
            };
            for part in divide_blank(captioned, &get_captions(&below), |part| &mut part.below) {
                parts.extend(divide_blank(&part, &get_captions(&above), |part| {
                    &mut part.above
                }));
            }
            headers.extend(above);
        }
        headers
            .into_iter()
            .for_each(|index| stack.is_unavailable[index] = true);
    }
    parts
}

struct Stack<'a> {
    blanks: SpatialIndex<Blank>,
    layout: &'a PageLayout,
    is_unavailable: ClaimedPhrases,
}

impl Stack<'_> {
    /// Returns the indices of the phrases below and above `captioned` that are its captions.
    fn find_captions(&self, captioned: &CaptionedBlank) -> (Vec<usize>, Vec<usize>) {
        if captioned.above.is_some() || captioned.below.is_some() {
            return Default::default();
        }
        let blank = &captioned.blank;
        let mut below = self.find_nearest_line(
            blank.bounds,
            blank.bounds.get_area_below(MAX_EXACT_GAP_BELOW),
        );
        below.retain(|&index| self.is_caption_below(&self.layout.phrases[index], captioned));
        let has_known_caption = below
            .iter()
            .any(|&index| self.layout.phrases[index].meaning.kind.is_known());
        if !has_known_caption {
            below.truncate(1);
        }
        let has_left_caption = get_kind(captioned.left)
            .is_some_and(|kind| kind.has_words() && kind != CaptionKind::Party);
        if has_known_caption || has_left_caption || blank.style == BlankStyle::TopEdge {
            return (below, Vec::new());
        }
        let mut above =
            self.find_nearest_line(blank.bounds, blank.bounds.get_area_above(MAX_GAP_ABOVE));
        above.retain(|&index| self.is_caption_above(&self.layout.phrases[index], blank));
        (below, above)
    }

    /// Returns the available phrases, from left to right, of the line in `area` nearest to `blank`.
    fn find_nearest_line(&self, blank: Bounds, area: Bounds) -> Vec<usize> {
        let get_bounds = |index: usize| -> Bounds { self.layout.phrases[index].bounds };
        let candidates: Vec<usize> = self
            .layout
            .phrases
            .find_indices(area)
            .filter(|&index| {
                let text = get_bounds(index);
                !(blank.top..blank.bottom).contains(&text.center_y())
                    && self.layout.phrases[index].meaning.kind.has_words()
                    && text.measure_overlap_x(blank) >= text.width().min(blank.width()) / 3.0
            })
            .collect();
        let Some(&nearest) =
            find_minimum(&candidates, |&&index| measure_gap(get_bounds(index), blank))
        else {
            return candidates;
        };
        let line = get_bounds(nearest).get_full_row();
        candidates
            .into_iter()
            .filter(|&index| {
                !self.is_unavailable[index]
                    && line.contains_center(get_bounds(index))
                    && !self.has_rule_between(get_bounds(index), blank)
            })
            .sorted_by(|&first, &second| get_bounds(first).left.total_cmp(&get_bounds(second).left))
            .collect()
    }

    fn has_rule_between(&self, text: Bounds, blank: Bounds) -> bool {
        let common = text.intersect(blank);
        let gap = Bounds::new(
            common.center_x(),
            common.bottom + TIGHT_GAP,
            common.center_x(),
            common.top - 3.0,
        );
        gap.height() > 0.0
            && self
                .layout
                .shapes
                .horizontal_rules
                .find_items(gap)
                .next()
                .is_some()
    }

    fn is_caption_below(&self, phrase: &Phrase, captioned: &CaptionedBlank) -> bool {
        let blank = &captioned.blank;
        let gap = measure_gap(phrase.bounds, blank.bounds);
        let heads_next_block = phrase.meaning.kind == CaptionKind::Party
            && phrase.ends_with_colon()
            && captioned.left.is_some()
            && (gap > TIGHT_GAP || phrase.bounds.left < blank.bounds.left - ALIGNMENT_TOLERANCE);
        let is_exact =
            phrase.meaning.is_exact && phrase.meaning.kind.is_known() && !phrase.ends_with_colon();
        let max_gap = if is_exact {
            MAX_EXACT_GAP_BELOW
        } else {
            MAX_GAP_BELOW
        };
        let fits_blank = phrase.meaning.kind.is_field() && is_exact
            || phrase.meaning.kind == CaptionKind::Signature
            || phrase.bounds.width() <= blank.bounds.width() + MAX_CAPTION_OVERHANG;
        phrase.meaning.kind != CaptionKind::Prose
            && !(phrase.meaning.kind.is_field() && phrase.is_sentence_fragment())
            && fits_blank
            && !heads_next_block
            && (gap <= TIGHT_GAP || gap <= max_gap && !self.has_nearer_blank(phrase.bounds, gap))
    }

    /// Returns whether a blank on the left of `text`, or a box below it, is within `distance`.
    fn has_nearer_blank(&self, text: Bounds, distance: f64) -> bool {
        let mut blanks_below = self.blanks.find_items(text.get_area_below(distance));
        let mut blanks_left = self.blanks.find_items(text.get_area_left(distance));
        blanks_below
            .any(|other| other.style == BlankStyle::Enclosed && other.bounds.top > text.center_y())
            || blanks_left.any(|other| {
                other.bounds.right < text.center_x()
                    && other.get_text_band().get_full_row().contains_center(text)
            })
    }

    fn is_caption_above(&self, phrase: &Phrase, blank: &Blank) -> bool {
        let is_caption = phrase.meaning.is_exact
            && phrase.meaning.kind != CaptionKind::SignatureMark
            || phrase.ends_with_colon()
            || phrase.meaning.kind == CaptionKind::Signature;
        if !phrase.meaning.kind.is_known()
            || !is_caption
            || phrase.is_sentence_fragment()
            || blank.bounds.height() < MIN_HEIGHT_UNDER_CAPTION
        {
            return false;
        }
        let upper_blanks = self
            .blanks
            .find_items(phrase.bounds.get_area_above(MAX_EXACT_GAP_BELOW))
            .filter(|upper| upper.bounds.bottom < phrase.bounds.center_y());
        let Some(upper) = find_minimum(upper_blanks, |upper| -upper.bounds.bottom)
            .filter(|_| !phrase.ends_with_colon())
        else {
            return true;
        };
        let upper_gap = measure_gap(phrase.bounds, upper.bounds);
        match blank.style {
            BlankStyle::Enclosed => measure_gap(phrase.bounds, blank.bounds) < upper_gap + 1.0,
            _ => {
                upper_gap > TIGHT_GAP
                    && (upper_gap > MAX_GAP_BELOW
                        || blank.bounds.width() <= upper.bounds.width() + ALIGNMENT_TOLERANCE)
            }
        }
    }
}

fn measure_gap(text: Bounds, blank: Bounds) -> f64 {
    -text.intersect(blank).height()
}
