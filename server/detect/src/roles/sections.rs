//! Signature blocks that apply only later, such as the rejection of an offer.

use crate::FieldType;
use crate::field::Field;
use crate::language::{CaptionKind, Term, Token, contains_term};
use crate::layout::Phrase;
use crate::page::Page;

/// How far above its first signature a block's heading can be.
const HEADING_DISTANCE: f64 = 130.0;
const MAX_HEADING_TOKEN_COUNT: usize = 9;

/// A form's first block is its purpose, whatever the heading: a counter-offer form has no section.
pub fn assign_sections(fields: &mut [Field], pages: &[Page]) {
    let mut signatures: Vec<&mut Field> = fields
        .iter_mut()
        .filter(|field| field.field_type == FieldType::Signature)
        .collect();
    let mut previous: Option<Field> = None;
    for row in signatures.chunk_by_mut(|field, next| field.is_in_row_with(next)) {
        let section = previous
            .and_then(|previous| find_section(row[0], &previous, &pages[row[0].page_index]));
        row.iter_mut().for_each(|field| field.section = section);
        previous = Some(row[0].clone());
    }
}

fn find_section(field: &Field, previous: &Field, page: &Page) -> Option<&'static str> {
    let bottom = field.blank.get_text_band().top;
    let is_same_page = previous.page_index == field.page_index;
    let start = if is_same_page {
        previous.blank.bounds.bottom
    } else {
        0.0
    };
    let introduction: Vec<&Phrase> = page
        .layout
        .find_phrases_between(start.max(bottom - HEADING_DISTANCE), bottom)
        .filter(|phrase| !phrase.meaning.is_exact)
        .collect();
    let continues_block = is_same_page
        && introduction
            .iter()
            .all(|phrase| phrase.meaning.kind != CaptionKind::Prose);
    read_section_label(&introduction).or(previous.section.filter(|_| continues_block))
}

fn read_section_label(introduction: &[&Phrase]) -> Option<&'static str> {
    let mentions_acceptance = introduction
        .iter()
        .any(|phrase| contains_term(&phrase.tokens, Term::Acceptance));
    let headings: Vec<&[Token]> = introduction
        .iter()
        .filter_map(|phrase| find_heading(phrase))
        .collect();
    // One signature that serves to accept, counter or reject is the ordinary answer to an offer.
    let can_accept = headings
        .iter()
        .any(|heading| contains_term(heading, Term::Acceptance));
    headings
        .iter()
        .rev()
        .flat_map(|heading| heading.iter())
        .find_map(|token| match token.term {
            Term::LaterEvent(label) if !can_accept => Some(label),
            Term::Confirmation if can_accept => Some("Confirmation of acceptance"),
            Term::Acknowledgement if mentions_acceptance && !can_accept => Some("Acknowledgement"),
            _ => None,
        })
}

/// Returns the whole of a short phrase, or the run-in heading of a paragraph.
fn find_heading(phrase: &Phrase) -> Option<&[Token]> {
    let is_enumerator = |clause: &&[Token]| -> bool {
        clause
            .iter()
            .all(|token| matches!(token.term, Term::Number(_)))
    };
    let heading = phrase
        .tokens
        .chunk_by(|_, next| !next.starts_clause)
        .find(|clause| !is_enumerator(clause))?;
    let is_sentence =
        contains_term(heading, Term::Verb) || phrase.text.starts_with(char::is_lowercase);
    (heading.len() <= MAX_HEADING_TOKEN_COUNT && !is_sentence).then_some(heading)
}
