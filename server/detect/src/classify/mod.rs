//! Stage 5: which blanks are signatures, initials and signing dates.

mod bare_lines;
mod certificates;
mod clause_lines;
mod clauses;
mod dates;
mod initials;
mod repetition;
mod signatures;
mod surroundings;

use crate::field::{Evidence, Field, sort_into_reading_order};
use crate::page::Page;
use crate::spatial::SpatialIndex;

/// Two fields that share this fraction of the smaller one are the same blank.
const MIN_DUPLICATE_OVERLAP: f64 = 0.3;

/// Returns the fields of `pages` in reading order, including those that are already filled.
pub fn classify_blanks(pages: &[Page]) -> Vec<Field> {
    let form_pages = certificates::exclude_certificates(pages);
    let mut fields = clauses::find_clause_initials(&form_pages);
    for page in &form_pages {
        fields.extend(initials::find_initials(page));
        let signatures: Vec<Field> = signatures::find_signatures(page).collect();
        let bare_signatures = bare_lines::find_bare_signatures(&signatures, page);
        fields.extend(signatures.into_iter().chain(bare_signatures));
    }
    repetition::apply_repetition(&mut fields, pages);
    fields.retain(|field| field.evidence > Evidence::Hint);
    fields.sort_by_key(|field| (field.page_index, std::cmp::Reverse(field.evidence)));
    fields
        .chunk_by(|field, next| field.page_index == next.page_index)
        .flat_map(|page_fields| {
            let page = &pages[page_fields[0].page_index];
            let mut page_fields = remove_duplicates(page_fields, page);
            sort_into_reading_order(&mut page_fields);
            dates::attach_dates(&mut page_fields, page);
            page_fields
        })
        .collect()
}

/// Keeps the first of the `fields` that occupy one blank.
fn remove_duplicates(fields: &[Field], page: &Page) -> Vec<Field> {
    let mut occupied = SpatialIndex::new([], page.layout.size);
    let mut unique_fields = Vec::new();
    for field in fields {
        let bounds = field.blank.bounds;
        let is_duplicate = occupied.find_items(bounds).any(|other| {
            bounds.intersect(*other).area()
                > MIN_DUPLICATE_OVERLAP * bounds.area().min(other.area())
        });
        if !is_duplicate {
            occupied.push(bounds);
            unique_fields.push(field.clone());
        }
    }
    unique_fields
}
