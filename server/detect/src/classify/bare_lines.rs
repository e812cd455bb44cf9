//! Signature lines with no known caption, which only the page's other signatures identify.

use super::signatures::{MIN_SIGNATURE_WIDTH, MIN_UNEXPLAINED_HEIGHT};
use super::surroundings::Surroundings;
use crate::FieldType;
use crate::blanks::BlankStyle;
use crate::captions::CaptionedBlank;
use crate::field::{Evidence, Field};
use crate::language::Term;
use crate::layout::Phrase;
use crate::page::Page;
use crate::spatial::{Neighborhood, SpatialIndex};

/// The gap between the signatures of two signers in one column.
const MAX_STACK_GAP: f64 = 36.0;
const ALIGNMENT_TOLERANCE: f64 = 6.0;
const NAME_WORD_COUNT: std::ops::RangeInclusive<usize> = 2..=4;

/// Returns the signatures of `page` that are not among its `signatures`.
pub fn find_bare_signatures(signatures: &[Field], page: &Page) -> Vec<Field> {
    let uncaptioned = signatures
        .iter()
        .filter(|field| field.column == field.blank.bounds && !field.has_caption_below)
        .map(|field| field.blank.bounds);
    let uncaptioned = SpatialIndex::new(uncaptioned, page.layout.size);
    let repeats_line_above = |captioned: &CaptionedBlank| -> bool {
        let bounds = captioned.blank.bounds;
        captioned.get_kind().is_none()
            && uncaptioned
                .find_items(bounds.get_area_above(MAX_STACK_GAP))
                .any(|upper| {
                    (upper.left - bounds.left)
                        .abs()
                        .max((upper.right - bounds.right).abs())
                        <= ALIGNMENT_TOLERANCE
                })
    };
    page.blanks
        .iter()
        .filter(|captioned| is_free_line(captioned))
        .filter(|captioned| {
            repeats_line_above(captioned)
                || signatures.is_empty() && is_above_typed_name(captioned, page)
        })
        .map(|captioned| Field::new(page, FieldType::Signature, captioned, Evidence::Position))
        .collect()
}

fn is_free_line(captioned: &CaptionedBlank) -> bool {
    let blank = captioned.blank;
    blank.style == BlankStyle::Line
        && blank.bounds.width() >= MIN_SIGNATURE_WIDTH
        && blank.bounds.height() >= MIN_UNEXPLAINED_HEIGHT
        && captioned.left.is_none()
        && !captioned.is_in_sentence()
}

fn is_above_typed_name(captioned: &CaptionedBlank, page: &Page) -> bool {
    let surroundings = Surroundings::new(captioned, page);
    captioned.below.is_some_and(|below| {
        page.layout
            .find_phrases_within(below.bounds)
            .any(is_personal_name)
    }) && !surroundings.is_divider()
        && !surroundings.is_in_preamble()
        && surroundings.has_term_above(&[Term::Attestation])
}

fn is_personal_name(phrase: &Phrase) -> bool {
    NAME_WORD_COUNT.contains(&phrase.tokens.len())
        && !phrase.ends_with_colon()
        && phrase
            .text
            .split(' ')
            .all(|word| word.starts_with(char::is_uppercase))
        && phrase
            .tokens
            .iter()
            .all(|token| matches!(token.term, Term::Unknown | Term::Number(0)))
}
