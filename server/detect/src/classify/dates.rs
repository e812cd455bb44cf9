//! A date is a field only if it belongs to a signature or to initials, which have one each.

use crate::FieldType;
use crate::blanks::Blank;
use crate::captions::{CaptionedBlank, get_kind};
use crate::field::{Evidence, Field, SigningDate};
use crate::language::{CaptionKind, Party};
use crate::page::Page;
use crate::spatial::{Neighborhood, SpatialIndex, find_minimum};

const MIN_DATE_WIDTH: f64 = 28.0;
const SHARED_DATE_WIDTH: f64 = 70.0;
const MAX_SHARED_DATE_RATIO: f64 = 0.45;
/// The width of one part of "___ / ___ / _____".
const MAX_DATE_PART_WIDTH: f64 = 60.0;
const MAX_DATE_PART_GAP: f64 = 14.0;
/// The width of the "/ 20" before a year.
const MAX_CENTURY_GAP: f64 = 24.0;
/// Only a signature on the left of a date can be further from it than this.
const MAX_ROW_GAP: f64 = 100.0;
const MAX_QUALIFIER_GAP: f64 = 150.0;
/// A name, a title and contact details can come between a signature and its date.
const MAX_DISTANCE_BELOW: f64 = 135.0;
const MAX_DISTANCE_ABOVE: f64 = 45.0;
/// A date outside the column of its signature can only be this far above or below it.
const MAX_DIAGONAL_DISTANCE: f64 = 45.0;

/// `fields` are those of `page`, in reading order.
pub fn attach_dates(fields: &mut [Field], page: &Page) {
    let positions = SpatialIndex::new(fields.iter().map(|field| field.blank), page.layout.size);
    let find_nearby_indices = |date: &CaptionedBlank| -> Vec<usize> {
        positions
            .find_indices(
                date.blank
                    .bounds
                    .inflate(0.0, MAX_DISTANCE_BELOW)
                    .get_full_row(),
            )
            .collect()
    };
    let mut unpaired_dates = Vec::new();
    for date in list_date_blanks(page) {
        match find_row_partner(&date, fields, find_nearby_indices(&date)) {
            Some(index) => attach_date(
                &mut fields[find_group_start(index, fields)],
                date.blank,
                Evidence::Explicit,
            ),
            None => unpaired_dates.push(date),
        }
    }
    for date in unpaired_dates
        .into_iter()
        .filter(|date| is_unqualified(date, page))
    {
        if let Some(index) = find_block_partner(&date, fields, find_nearby_indices(&date)) {
            attach_date(&mut fields[index], date.blank, Evidence::Convention);
        }
    }
    fields
        .iter_mut()
        .filter(|field| field.includes_date && field.date.is_none())
        .for_each(split_off_date);
}

/// Gives the right end of the blank of `field` to its date.
fn split_off_date(field: &mut Field) {
    let bounds = field.blank.bounds;
    let date_width = SHARED_DATE_WIDTH.min(MAX_SHARED_DATE_RATIO * bounds.width());
    if date_width >= MIN_DATE_WIDTH {
        let mut date = field.blank;
        date.bounds.left = bounds.right - date_width;
        field.blank.bounds.right = date.bounds.left;
        attach_date(field, date, Evidence::Convention);
    }
}

/// Returns whether no text around `date` says that it is the date of something else.
fn is_unqualified(date: &CaptionedBlank, page: &Page) -> bool {
    let area = date.blank.get_text_band().get_area_left(MAX_QUALIFIER_GAP);
    let mut texts = page
        .layout
        .phrases
        .find_items(area)
        .filter(|phrase| area.get_full_row().contains_center(phrase.bounds));
    let is_own_caption = date
        .left
        .is_some_and(|caption| caption.has_colon && caption.meaning.kind == CaptionKind::Date)
        || date.left.is_none() && date.below.is_some();
    let has_qualifier = texts
        .next_back()
        .is_some_and(|phrase| !phrase.meaning.is_exact && !page.is_in_blank(phrase.bounds));
    date.has_exact_caption() && (is_own_caption || !has_qualifier)
}

fn attach_date(field: &mut Field, blank: Blank, evidence: Evidence) {
    field.date = Some(SigningDate {
        blank,
        evidence: evidence.min(field.evidence),
    });
}

/// Returns the blanks that ask for a date, with the parts of a divided date joined.
fn list_date_blanks(page: &Page) -> impl Iterator<Item = CaptionedBlank> {
    page.blanks
        .chunk_by(are_date_parts)
        .filter(|parts| {
            parts
                .iter()
                .any(|part| part.get_kind() == Some(CaptionKind::Date))
                || is_uncaptioned_date(parts, page)
        })
        .filter(|parts| !is_date_in_sentence(&parts[0]))
        .map(|parts| {
            let mut date = parts[0].clone();
            date.blank.bounds.right = parts[parts.len() - 1].blank.bounds.right;
            date.blank.has_value = parts.iter().any(|part| part.blank.has_value);
            date
        })
        .filter(|date| date.blank.bounds.width() >= MIN_DATE_WIDTH)
}

/// "... presented on ______ (date)" is the date of an event.
fn is_date_in_sentence(date: &CaptionedBlank) -> bool {
    get_kind(date.right) == Some(CaptionKind::Date)
        && date.left.is_some_and(|left| !left.meaning.is_exact)
}

/// Returns whether `parts` are "___/___/___" with no caption, or with only "on".
fn is_uncaptioned_date(parts: &[CaptionedBlank], page: &Page) -> bool {
    let [first, middle, _] = parts else {
        return false;
    };
    let area = middle.blank.get_text_band().inflate(MAX_DATE_PART_GAP, 0.0);
    first
        .list_captions()
        .all(|caption| caption.meaning.kind == CaptionKind::Label && caption.meaning.is_exact)
        && page
            .layout
            .find_phrases_within(area)
            .any(|phrase| phrase.text.starts_with('/'))
}

fn are_date_parts(part: &CaptionedBlank, next: &CaptionedBlank) -> bool {
    let gap = next.blank.bounds.left - part.blank.bounds.right;
    let has_century = get_kind(part.following) == Some(CaptionKind::Number);
    (next.continues_run && gap <= MAX_DATE_PART_GAP
        || has_century && (0.0..=MAX_CENTURY_GAP).contains(&gap))
        && [part, next].iter().all(|part| {
            part.blank.bounds.width() <= MAX_DATE_PART_WIDTH
                && matches!(
                    part.get_kind(),
                    None | Some(CaptionKind::Date | CaptionKind::Label)
                )
        })
}

/// Returns the nearest undated field on the left of `date`, or else on its right. A witness has
/// the date only if nobody else in the row needs it.
fn find_row_partner(date: &CaptionedBlank, fields: &[Field], indices: Vec<usize>) -> Option<usize> {
    let is_on_right = |field: &Field| -> bool { field.blank.bounds.left > date.blank.bounds.left };
    let measure_gap = |field: &Field| -> f64 { -field.column.measure_overlap_x(date.get_column()) };
    indices
        .into_iter()
        .filter(|&index| {
            let field = &fields[index];
            field.date.is_none()
                && field.blank.is_in_row_with(&date.blank)
                && (field.field_type == FieldType::Signature && !is_on_right(field)
                    || measure_gap(field) <= MAX_ROW_GAP)
        })
        .min_by_key(|&index| {
            let field = &fields[index];
            (
                is_on_right(field),
                field.field_type == FieldType::Initials,
                field.get_party() == Some(Party::Witness),
                measure_gap(field) as i64,
            )
        })
}

/// One date after several initials of a role goes to the first, whose signer always exists.
fn find_group_start(index: usize, fields: &[Field]) -> usize {
    let last = &fields[index];
    let is_in_group = |field: &&Field| -> bool {
        [field, last]
            .iter()
            .all(|field| field.field_type == FieldType::Initials)
            && field.date.is_none()
            && field.signer == last.signer
            && field.is_in_row_with(last)
    };
    index - fields[..index].iter().rev().take_while(is_in_group).count()
}

/// Returns the undated signature of the block that `date` is in, preferably one above it.
fn find_block_partner(
    date: &CaptionedBlank,
    fields: &[Field],
    indices: Vec<usize>,
) -> Option<usize> {
    let compute_cost = |field: &Field| -> Option<f64> {
        let distance = date.blank.bounds.bottom - field.blank.bounds.bottom;
        let gap = (-field.column.measure_overlap_x(date.get_column())).max(0.0);
        let max_distance = if gap > 0.0 {
            MAX_DIAGONAL_DISTANCE
        } else {
            MAX_DISTANCE_BELOW
        };
        let is_available = field.field_type == FieldType::Signature && field.date.is_none();
        let vertical_cost = if distance >= 0.0 {
            distance
        } else {
            MAX_DISTANCE_BELOW - distance
        };
        (is_available && (-MAX_DISTANCE_ABOVE..=max_distance).contains(&distance))
            .then_some(vertical_cost + gap)
    };
    let costs = indices
        .into_iter()
        .filter_map(|index| Some((index, compute_cost(&fields[index])?)));
    find_minimum(costs, |(_, cost)| *cost).map(|(index, _)| index)
}
