//! Blocks that apply only later, such as the rejection of an offer.

use std::collections::HashSet;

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
/// A heading has a capital among this many first characters. Small capitals extract in mixed case.
const HEADING_CASE_SAMPLE_SIZE: usize = 10;
/// The gap between "This offer is rejected" and its blank.
const MAX_STATEMENT_GAP: f64 = 20.0;

/// A party's only signature is the form's purpose whatever the text above it, so a counter-offer
/// form, and the one line on which a seller accepts, counters or rejects, are not sections.
pub fn assign_sections(fields: &mut [Field], pages: &[Page]) {
    let (mut signatures, initials): (Vec<&mut Field>, Vec<&mut Field>) = fields
        .iter_mut()
        .partition(|field| field.field_type == FieldType::Signature);
    for field in initials {
        field.section = find_statement_label(field, &pages[field.page_index]);
    }

    let mut ordinary_signatures = OrdinarySignatures::default();
    let mut previous: Option<Field> = None;
    for row in signatures.chunk_by_mut(|field, next| field.is_in_row_with(next)) {
        let has_signed = row
            .iter()
            .all(|field| ordinary_signatures.has_signer_of(field));
        let section = find_section(
            row[0],
            previous.as_ref(),
            has_signed,
            &pages[row[0].page_index],
        );
        for field in row.iter_mut() {
            field.section = section;
            ordinary_signatures.record_field(field);
        }
        previous = Some(row[0].clone());
    }
    for field in signatures {
        field.section = field
            .section
            .filter(|_| ordinary_signatures.has_signer_of(field));
    }
}

/// The page index and party of each signature outside a section. `None` stands for any party.
#[derive(Default)]
struct OrdinarySignatures(HashSet<(usize, Option<Party>)>);

impl OrdinarySignatures {
    fn record_field(&mut self, field: &Field) {
        if field.section.is_none() {
            self.0.extend([
                (field.page_index, field.get_party()),
                (field.page_index, None),
            ]);
        }
    }

    /// Looks only at adjacent pages, since further ones can belong to another form of a packet.
    fn has_signer_of(&self, field: &Field) -> bool {
        let party = field
            .get_party()
            .filter(|party| matches!(party, Party::Principal(_)));
        (field.page_index.saturating_sub(1)..=field.page_index + 1)
            .any(|page_index| self.0.contains(&(page_index, party)))
    }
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
    let top = previous.map_or(0.0, |previous| previous.blank.bounds.bottom);
    let introduction: Vec<&Phrase> = page
        .layout
        .find_phrases_between(top.max(bottom - HEADING_DISTANCE), bottom)
        .filter(|phrase| !phrase.meaning.is_exact)
        .collect();
    let continues_block = introduction
        .iter()
        .all(|phrase| phrase.meaning.kind != CaptionKind::Prose);
    // Only a rejection is ever printed before a party's ordinary signature.
    let is_plausible = |(label, heading): &(&str, &Phrase)| -> bool {
        has_signed
            || *label == REJECTION_LABEL && bottom - heading.bounds.bottom <= OWN_HEADING_DISTANCE
    };
    match read_section_label(&introduction).filter(is_plausible) {
        Some((label, _)) => Some(label),
        None => previous?.section.filter(|_| continues_block),
    }
}

/// Returns the label that `introduction` gives its block, and the heading that it is from.
fn read_section_label<'a>(introduction: &[&'a Phrase]) -> Option<(&'static str, &'a Phrase)> {
    let mentions_acceptance = introduction
        .iter()
        .any(|phrase| contains_term(&phrase.tokens, Term::Acceptance));
    let can_accept = introduction
        .iter()
        .filter_map(|phrase| find_heading(phrase))
        .any(|heading| contains_term(heading, Term::Acceptance));
    let read_label = |token: &Token| -> Option<&'static str> {
        match token.term {
            Term::LaterEvent(_) if can_accept => Some("Response"),
            Term::LaterEvent(label) => Some(label),
            Term::Confirmation if can_accept => Some("Confirmation of acceptance"),
            Term::Acknowledgement if mentions_acceptance => Some("Acknowledgement"),
            _ => None,
        }
    };
    introduction
        .iter()
        .find_map(|&phrase| Some((find_heading(phrase)?.iter().find_map(read_label)?, phrase)))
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
        && phrase
            .text
            .chars()
            .take(HEADING_CASE_SAMPLE_SIZE)
            .any(char::is_uppercase);
    is_heading.then_some(heading)
}
