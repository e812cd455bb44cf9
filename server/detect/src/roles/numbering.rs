//! Which of several signers of one role a field belongs to. Within a block of signatures or a
//! group of initials, the first field of a role is its first signer's.

use std::collections::HashMap;

use crate::FieldType;
use crate::field::Field;
use crate::language::{CaptionKind, Party};
use crate::page::Page;

/// The distance between the rows of one group of initials.
const MAX_INITIALS_ROW_DISTANCE: f64 = 32.0;
/// This many lines of text after a role's only signature start a new block. After several, one does.
const BLOCK_SEPARATOR_LINE_COUNT: usize = 2;

#[derive(Clone, Copy, Default)]
pub struct SignerPosition {
    /// 1-based among the signers of the same party.
    pub number: u32,
    pub is_shared: bool,
}

/// Returns `party` without the details that differ between the captions of one person.
pub fn normalize_party(party: Party) -> Party {
    match party {
        Party::Agent(_, side) => Party::Agent("", side),
        other => other,
    }
}

/// Returns one position for each of `fields`, which are in reading order.
pub fn number_signers(fields: &[Field], pages: &[Page]) -> Vec<SignerPosition> {
    let mut indices_by_role: HashMap<(Party, FieldType), Vec<usize>> = HashMap::new();
    for (index, field) in fields.iter().enumerate() {
        if let Some(party) = field.get_party() {
            indices_by_role
                .entry((normalize_party(party), field.field_type))
                .or_default()
                .push(index);
        }
    }
    let mut positions = vec![SignerPosition::default(); fields.len()];
    for block in indices_by_role
        .values()
        .flat_map(|indices| split_into_blocks(indices, fields, pages))
    {
        let mut number = 0;
        for &index in &block {
            let field = &fields[index];
            number = field
                .signer
                .and_then(|signer| signer.number)
                .unwrap_or(number + 1);
            positions[index] = SignerPosition {
                number,
                is_shared: block.len() == 1 && can_be_shared(field),
            };
        }
    }
    positions
}

fn split_into_blocks(indices: &[usize], fields: &[Field], pages: &[Page]) -> Vec<Vec<usize>> {
    let mut blocks: Vec<Vec<usize>> = Vec::new();
    for &index in indices {
        match blocks.last_mut() {
            Some(block)
                if continues_block(
                    &fields[index],
                    &fields[block[block.len() - 1]],
                    block.len(),
                    pages,
                ) =>
            {
                block.push(index)
            }
            _ => blocks.push(vec![index]),
        }
    }
    blocks
}

fn continues_block(field: &Field, previous: &Field, block_size: usize, pages: &[Page]) -> bool {
    if field.is_in_row_with(previous) {
        return true;
    }
    if field.section != previous.section || field.page_index > previous.page_index + 1 {
        return false;
    }
    let line_count = count_prose_lines_between(previous, field, pages);
    if field.field_type == FieldType::Signature {
        return line_count
            < if block_size == 1 {
                BLOCK_SEPARATOR_LINE_COUNT
            } else {
                1
            };
    }
    field.page_index == previous.page_index
        && !(field.is_inline || previous.is_inline)
        && line_count == 0
        && field.blank.bounds.bottom - previous.blank.bounds.bottom <= MAX_INITIALS_ROW_DISTANCE
}

fn count_prose_lines_between(upper: &Field, lower: &Field, pages: &[Page]) -> usize {
    let (top, bottom) = (upper.blank.bounds.bottom, lower.blank.bounds.bottom);
    let (upper_page, lower_page) = (&pages[upper.page_index], &pages[lower.page_index]);
    if upper.page_index == lower.page_index {
        return count_separating_lines(upper_page, top, bottom);
    }
    count_separating_lines(upper_page, top, upper_page.get_footer_top())
        + count_separating_lines(lower_page, 0.0, bottom)
}

/// Counts up to `BLOCK_SEPARATOR_LINE_COUNT`, without text that the page repeats for each signer.
fn count_separating_lines(page: &Page, top: f64, bottom: f64) -> usize {
    let layout = &page.layout;
    layout
        .find_phrases_between(top, bottom)
        .filter(|phrase| phrase.meaning.kind == CaptionKind::Prose)
        .filter(|phrase| {
            layout
                .phrases
                .iter()
                .filter(|other| other.text == phrase.text)
                .count()
                == 1
        })
        .take(BLOCK_SEPARATOR_LINE_COUNT)
        .count()
}

/// Returns whether all signers of the role use `field` if the form gives them no other.
fn can_be_shared(field: &Field) -> bool {
    field.signer.is_some_and(|signer| {
        signer.party.is_principal()
            && signer.number.is_none()
            && (signer.is_plural || field.field_type == FieldType::Initials)
    })
}
