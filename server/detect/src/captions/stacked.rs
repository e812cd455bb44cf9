//! Captions below and above a blank, and the division of a rule that carries several.

use curbsign_pdf::content::Bounds;
use itertools::Itertools;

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
/// The most that a part of a rule starts before its caption.
const MAX_CAPTION_INDENT: f64 = 20.0;
const MIN_DATE_WIDTH: f64 = 58.0;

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
        below.retain(|&index| self.is_caption_below(&self.layout.phrases[index], blank));
        below.dedup_by(|index, previous| {
            is_name_prompt(
                &self.layout.phrases[*index],
                &self.layout.phrases[*previous],
            )
        });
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

    fn is_caption_below(&self, phrase: &Phrase, blank: &Blank) -> bool {
        let gap = measure_gap(phrase.bounds, blank.bounds);
        let is_exact =
            phrase.meaning.is_exact && phrase.meaning.kind.is_known() && !phrase.ends_with_colon();
        let max_gap = if is_exact {
            MAX_EXACT_GAP_BELOW
        } else {
            MAX_GAP_BELOW
        };
        let fits_blank = phrase.meaning.kind.is_field() && is_exact
            || phrase.meaning.kind == CaptionKind::Signature
            || phrase.bounds.width() <= blank.bounds.width() + MAX_CAPTION_INDENT;
        phrase.meaning.kind != CaptionKind::Prose
            && fits_blank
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
            || phrase.ends_with_colon()
            || phrase.meaning.kind == CaptionKind::Signature;
        if !phrase.meaning.kind.is_known()
            || !is_caption
            || phrase.text.ends_with('.') && phrase.meaning.kind.is_field()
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

/// Returns whether `phrase` is the "Print name" right after a signature's caption. The name then
/// goes below the rule, which is too short there for a signature.
fn is_name_prompt(phrase: &Phrase, previous: &Phrase) -> bool {
    (previous.meaning.kind, phrase.meaning.kind) == (CaptionKind::Signature, CaptionKind::Name)
        && phrase.bounds.left - previous.bounds.right <= MAX_CAPTION_INDENT
}

fn measure_gap(text: Bounds, blank: Bounds) -> f64 {
    -text.intersect(blank).height()
}

/// Returns one part of `whole` for each of `captions`, with that caption in `get_slot`.
fn divide_blank(
    whole: &CaptionedBlank,
    captions: &[Caption],
    get_slot: fn(&mut CaptionedBlank) -> &mut Option<Caption>,
) -> Vec<CaptionedBlank> {
    let mut parts = vec![whole.clone()];
    for (index, &caption) in captions.iter().enumerate() {
        if index > 0 {
            let previous = &mut parts[index - 1].blank.bounds;
            let end = captions
                .get(index + 1)
                .map_or(previous.right, |next| next.bounds.left);
            previous.right = compute_boundary(
                Bounds {
                    right: end,
                    ..*previous
                },
                captions[index - 1],
                caption,
            );
            let bounds = Bounds {
                left: previous.right,
                ..whole.blank.bounds
            };
            parts.push(CaptionedBlank::new(Blank {
                bounds,
                has_signature_widget: false,
                ..whole.blank
            }));
        }
        *get_slot(&mut parts[index]) = Some(caption);
    }
    parts
}

/// Returns where the part for `caption` starts within `span`, which it shares with `previous`.
fn compute_boundary(span: Bounds, previous: Caption, caption: Caption) -> f64 {
    let half_gap = (caption.bounds.left - previous.bounds.right) / 2.0;
    let indent = (previous.bounds.left - span.left)
        .min(half_gap)
        .clamp(0.0, MAX_CAPTION_INDENT);
    let boundary = (caption.bounds.left - indent)
        .max(span.left)
        .min(span.right);
    if caption.meaning.kind == CaptionKind::Date {
        boundary.min((span.right - MIN_DATE_WIDTH).max(span.center_x()))
    } else {
        boundary
    }
}
