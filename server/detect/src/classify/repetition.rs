//! A footer is the same on every page, so what one page makes clear holds for the others.

use std::collections::HashMap;

use itertools::Itertools;

use crate::FieldType;
use crate::field::{Evidence, Field};
use crate::page::Page;

/// Positions that differ by less than this fraction of the page are the same.
const POSITION_TOLERANCE: f64 = 0.012;
/// Each page is compared with this many pages before and after it.
const PAGE_WINDOW: usize = 3;

pub fn apply_repetition(fields: &mut [Field], pages: &[Page]) {
    let is_footer_initials = |field: &Field| -> bool {
        field.field_type == FieldType::Initials
            && !field.is_inline
            && pages[field.page_index].is_in_footer(field.blank.bounds)
    };
    let footers: HashMap<usize, Vec<Field>> = fields
        .iter()
        .filter(|field| is_footer_initials(field))
        .cloned()
        .into_group_map_by(|field| field.page_index);
    for field in fields.iter_mut().filter(|field| is_footer_initials(field)) {
        let copies: Vec<&Field> = (field.page_index.saturating_sub(PAGE_WINDOW)
            ..=field.page_index + PAGE_WINDOW)
            .filter(|&page_index| page_index != field.page_index)
            .filter_map(|page_index| {
                footers
                    .get(&page_index)?
                    .iter()
                    .find(|other| have_same_position(field, other, pages))
            })
            .collect();
        if copies.is_empty() {
            continue;
        }
        field.signer = field
            .signer
            .or_else(|| copies.iter().find_map(|copy| copy.signer));
        field.is_required = true;
        if field.signer.is_some() || copies.iter().any(|copy| copy.evidence > Evidence::Hint) {
            field.evidence = field.evidence.max(Evidence::Convention);
        }
    }
}

fn have_same_position(first: &Field, second: &Field, pages: &[Page]) -> bool {
    let compute_position = |field: &Field| -> (f64, f64) {
        let size = pages[field.page_index].layout.size;
        (
            field.blank.bounds.center_x() / size.width,
            field.blank.bounds.bottom / size.height,
        )
    };
    let ((first_x, first_y), (second_x, second_y)) =
        (compute_position(first), compute_position(second));
    (first_x - second_x).abs() <= POSITION_TOLERANCE
        && (first_y - second_y).abs() <= POSITION_TOLERANCE
}
