//! Initials with a caption, as in footers. One caption can govern a whole run of blanks.

use itertools::Itertools;

use super::signatures::MIN_SIGNATURE_WIDTH;
use crate::FieldType;
use crate::blanks::BlankStyle;
use crate::captions::{Caption, CaptionedBlank, get_kind};
use crate::field::{Evidence, Field};
use crate::language::{CaptionKind, Term, contains_term, mentions_initials};
use crate::layout::Phrase;
use crate::page::Page;
use crate::spatial::Neighborhood;

const MAX_CAPTIONED_WIDTH: f64 = 170.0;
/// Blanks whose widths differ by less than this fraction are equal.
const WIDTH_TOLERANCE: f64 = 0.2;
/// Text this close to a row of blanks is part of their caption.
const CAPTION_DISTANCE: f64 = 16.0;
/// How far above the blanks a clause can ask for initials.
const INSTRUCTION_DISTANCE: f64 = 170.0;
/// How far above the blanks a condition such as "if you choose this" can be.
const CONDITION_DISTANCE: f64 = 12.0;

pub fn find_initials(page: &Page) -> Vec<Field> {
    let mut fields = Vec::new();
    for run in page
        .list_runs()
        .flat_map(|run| run.split(|captioned| !can_hold_initials(captioned, &run[0], page)))
    {
        for captioned in run {
            let captions = list_governing_captions(captioned, run);
            let Some(evidence) = assess_evidence(captioned, run, &captions, page) else {
                continue;
            };
            fields.push(Field {
                signer: captions.iter().find_map(|caption| caption.meaning.signer),
                is_required: !is_conditional(captioned, page),
                ..Field::new(page, FieldType::Initials, captioned, evidence)
            });
        }
    }
    fields
}

fn can_hold_initials(captioned: &CaptionedBlank, run_start: &CaptionedBlank, page: &Page) -> bool {
    use CaptionKind::*;
    let width = captioned.blank.bounds.width();
    let repeats_initials = get_kind(run_start.left) == Some(Initials)
        && (run_start.blank.bounds.width() - width).abs() <= WIDTH_TOLERANCE * width;
    match captioned.get_kind() {
        Some(Signature | Date | Time) => false,
        Some(Initials) => width <= MAX_CAPTIONED_WIDTH && !is_part_of_name(captioned, page),
        _ if repeats_initials => width <= MAX_CAPTIONED_WIDTH,
        Some(Name | Detail) => false,
        _ => width < MIN_SIGNATURE_WIDTH && captioned.blank.style != BlankStyle::TopEdge,
    }
}

/// Returns whether `captioned` is the "Initial" beside a first and a last name.
fn is_part_of_name(captioned: &CaptionedBlank, page: &Page) -> bool {
    let count_neighbors = |kind: CaptionKind| -> usize {
        page.find_row_neighbors(captioned)
            .filter(|other| other.get_kind() == Some(kind))
            .count()
    };
    captioned.get_signer().is_none()
        && count_neighbors(CaptionKind::Name) >= 2 + count_neighbors(CaptionKind::Initials)
}

/// Returns the captions of the whole `run`, those that say most about `captioned` first.
fn list_governing_captions(captioned: &CaptionedBlank, run: &[CaptionedBlank]) -> Vec<Caption> {
    let measure_distance = |caption: &Caption| -> f64 {
        (caption.bounds.center_x() - captioned.blank.bounds.center_x()).abs()
    };
    let mut run_captions: Vec<Caption> =
        run.iter().flat_map(CaptionedBlank::list_captions).collect();
    run_captions
        .sort_by(|first, second| measure_distance(first).total_cmp(&measure_distance(second)));
    [captioned.below, run[0].left, captioned.above]
        .into_iter()
        .flatten()
        .chain(run_captions)
        .filter(|caption| caption.meaning.kind.is_field())
        .collect()
}

fn assess_evidence(
    captioned: &CaptionedBlank,
    run: &[CaptionedBlank],
    captions: &[Caption],
    page: &Page,
) -> Option<Evidence> {
    let bounds = captioned.blank.bounds;
    if captions
        .iter()
        .any(|caption| caption.meaning.kind == CaptionKind::Initials)
    {
        return Some(Evidence::Explicit);
    }
    if captioned.blank.has_signature_widget {
        return Some(Evidence::Context);
    }
    let has_party = captions
        .iter()
        .any(|caption| caption.meaning.signer.is_some() && caption.meaning.is_exact);
    let is_amount = get_kind(captioned.following) == Some(CaptionKind::Detail);
    if !has_party || is_amount {
        return page.is_in_footer(bounds).then_some(Evidence::Hint);
    }
    let has_instruction = |distance: f64| -> bool {
        find_instructions(captioned, distance, page)
            .next()
            .is_some()
    };
    let is_choice_of_party = run[0].left.is_none_or(|left| !left.meaning.kind.is_field())
        && run.iter().all(|member| member.below.is_none())
        && !(page.is_in_footer(bounds) && has_repeated_party(captioned, page));
    if has_instruction(CAPTION_DISTANCE) {
        Some(Evidence::Convention)
    } else if is_choice_of_party || !has_several_parties(captioned, page) {
        page.is_in_footer(bounds).then_some(Evidence::Hint)
    } else if run.len() > 1 || page.is_in_footer(bounds) || has_instruction(INSTRUCTION_DISTANCE) {
        Some(Evidence::Context)
    } else {
        let band = captioned.blank.get_text_band();
        let mut row_texts = page.layout.find_phrases_between(band.top, band.bottom);
        row_texts
            .all(|phrase| phrase.meaning.is_exact)
            .then_some(Evidence::Position)
    }
}

/// Returns the phrases that mention initials from `distance` above `captioned` to just below it.
fn find_instructions<'a>(
    captioned: &CaptionedBlank,
    distance: f64,
    page: &'a Page,
) -> impl Iterator<Item = &'a Phrase> {
    let band = captioned.blank.get_text_band();
    let bottom = captioned
        .below
        .map_or(band.bottom, |caption| caption.bounds.bottom);
    page.layout
        .find_phrases_between(band.top - distance, bottom + CAPTION_DISTANCE)
        .filter(|phrase| mentions_initials(&phrase.tokens))
}

fn has_several_parties(captioned: &CaptionedBlank, page: &Page) -> bool {
    let row = page.find_row_neighbors(captioned).chain([captioned]);
    !row.filter_map(CaptionedBlank::get_signer)
        .map(|signer| signer.party)
        .all_equal()
}

/// "___ Buyer ___ Buyer ___ Seller" offers no choice between the parties.
fn has_repeated_party(captioned: &CaptionedBlank, page: &Page) -> bool {
    page.blanks
        .find_items(captioned.blank.get_text_band().get_full_row())
        .filter(|other| other.blank.is_in_row_with(&captioned.blank))
        .filter_map(CaptionedBlank::get_signer)
        .tuple_windows()
        .any(|(signer, next)| signer.party == next.party)
}

fn is_conditional(captioned: &CaptionedBlank, page: &Page) -> bool {
    find_instructions(captioned, CONDITION_DISTANCE, page)
        .any(|phrase| contains_term(&phrase.tokens, Term::Condition))
}
