//! Blocks that apply only later, such as the rejection of an offer.

use std::collections::HashMap;

use crate::FieldType;
use crate::field::Field;
use crate::language::{CaptionKind, Party, REJECTION_LABEL, Term, Token, contains_term};
use crate::layout::Phrase;
use crate::page::Page;
use crate::spatial::Neighborhood;

/// How far above its first signature a block's heading can be.
const HEADING_DISTANCE: f64 = 130.0;
/// A heading this close to a signature cannot be that of an earlier clause.
const OWN_HEADING_DISTANCE: f64 = 30.0;
const MAX_HEADING_TOKEN_COUNT: usize = 9;
/// The gap between "This offer is rejected" and its blank.
const MAX_STATEMENT_GAP: f64 = 20.0;

/// A party's first signature is the form's purpose whatever the text above it, so a counter-offer
/// form, and the one line on which a seller accepts, counters or rejects, are not sections.
pub fn assign_sections(fields: &mut [Field], pages: &[Page]) {
    let (mut signatures, initials): (Vec<&mut Field>, Vec<&mut Field>) = fields
        .iter_mut()
        .partition(|field| field.field_type == FieldType::Signature);
    for field in initials {
        field.section = find_statement_label(field, &pages[field.page_index]);
    }

    let mut last_signed_page: HashMap<Option<Party>, usize> = HashMap::new();
    let mut previous: Option<Field> = None;
    for row in signatures.chunk_by_mut(|field, next| field.is_in_row_with(next)) {
        let page = &pages[row[0].page_index];
        let has_signed = row.iter().all(|field| {
            last_signed_page
                .get(&get_principal(field))
                .is_some_and(|index| index + 1 >= page.index)
        });
        let section = find_section(row[0], previous.as_ref(), has_signed, page);
        for field in row.iter_mut() {
            field.section = section;
            if section.is_none() {
                last_signed_page.extend([(get_principal(field), page.index), (None, page.index)]);
            }
        }
        previous = Some(row[0].clone());
    }
}

/// `None` stands for anyone.
fn get_principal(field: &Field) -> Option<Party> {
    field
        .get_party()
        .filter(|party| matches!(party, Party::Principal(_)))
}

fn find_statement_label(field: &Field, page: &Page) -> Option<&'static str> {
    let area = field
        .blank
        .get_text_band()
        .inflate(0.0, -2.0)
        .get_area_left(MAX_STATEMENT_GAP);
    let statements = page
        .layout
        .phrases
        .find_items(area)
        .filter(|phrase| phrase.tokens.len() <= MAX_HEADING_TOKEN_COUNT);
    statements
        .flat_map(|phrase| &phrase.tokens)
        .find_map(|token| match token.term {
            Term::LaterEvent(label) => Some(label),
            _ => None,
        })
}

fn find_section(
    field: &Field,
    previous: Option<&Field>,
    has_signed: bool,
    page: &Page,
) -> Option<&'static str> {
    let previous = previous.filter(|previous| previous.page_index == field.page_index);
    let bottom = field.blank.get_text_band().top;
    let top = bottom
        - if has_signed {
            HEADING_DISTANCE
        } else {
            OWN_HEADING_DISTANCE
        };
    let introduction: Vec<&Phrase> = page
        .layout
        .find_phrases_between(
            previous.map_or(top, |previous| previous.blank.bounds.bottom.max(top)),
            bottom,
        )
        .filter(|phrase| !phrase.meaning.is_exact)
        .collect();
    let continues_block = introduction
        .iter()
        .all(|phrase| phrase.meaning.kind != CaptionKind::Prose);
    read_section_label(&introduction, has_signed)
        .or_else(|| previous?.section.filter(|_| continues_block))
}

fn read_section_label(introduction: &[&Phrase], has_signed: bool) -> Option<&'static str> {
    let mentions_acceptance = introduction
        .iter()
        .any(|phrase| contains_term(&phrase.tokens, Term::Acceptance));
    if mentions_acceptance && !has_signed {
        return None;
    }
    introduction
        .iter()
        .filter_map(|phrase| find_heading(phrase))
        .flatten()
        .find_map(|token| match token.term {
            Term::LaterEvent(label) if has_signed || label == REJECTION_LABEL => Some(label),
            Term::Confirmation if mentions_acceptance => Some("Confirmation of acceptance"),
            Term::Acknowledgement if mentions_acceptance => Some("Acknowledgement"),
            _ => None,
        })
}

/// Returns the words of `phrase` before its first verb or full stop, if they are few.
fn find_heading(phrase: &Phrase) -> Option<&[Token]> {
    let is_enumerator = |clause: &&[Token]| -> bool {
        clause
            .iter()
            .all(|token| matches!(token.term, Term::Number(_)))
    };
    let mut clauses = phrase
        .tokens
        .chunk_by(|_, next| !next.starts_clause && next.term != Term::Verb);
    let heading = clauses.find(|clause| !is_enumerator(clause))?;
    let is_heading = heading.len() <= MAX_HEADING_TOKEN_COUNT
        && !contains_term(heading, Term::Condition)
        && !phrase.text.starts_with(char::is_lowercase);
    is_heading.then_some(heading)
}
