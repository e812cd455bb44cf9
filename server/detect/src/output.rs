//! Stage 7: a box for each field that is still empty.

use std::collections::HashSet;

use curbsign_pdf::content::Bounds;

use crate::blanks::{Blank, BlankStyle};
use crate::field::{Evidence, Field};
use crate::page::Page;
use crate::roles::Identity;
use crate::source::PageSource;
use crate::spatial::{SpatialIndex, find_minimum};
use crate::{Detection, FieldType};

const SIGNATURE_HEIGHT: f64 = 25.0;
const INITIALS_HEIGHT: f64 = 18.0;
const DATE_HEIGHT: f64 = 14.0;
/// Keeps a box off its cell's border and off the next box.
const BOX_INSET: f64 = 0.5;
const MIN_BOX_SIDE: f64 = 6.0;

/// `identities` has one entry for each of `fields`, and `sources` one for each of `pages`.
pub fn create_detections(
    fields: &[Field],
    identities: &[Option<Identity>],
    pages: &[Page],
    sources: &[PageSource],
    first_page: u32,
) -> Vec<Detection> {
    let is_filled =
        |field: &Field| -> bool { field.blank.is_filled(&pages[field.page_index].layout) };
    let (filled, empty): (Vec<_>, Vec<_>) = fields
        .iter()
        .zip(identities.iter().map(Option::as_ref))
        .partition(|(field, _)| is_filled(field));
    let answered_choices: HashSet<(u32, u32)> =
        filled.into_iter().filter_map(identify_choice).collect();
    let mut outputs: Vec<PageOutput> = pages
        .iter()
        .zip(sources)
        .map(|(page, source)| PageOutput::new(page, source, first_page))
        .collect();
    empty
        .into_iter()
        .filter(|&entry| {
            identify_choice(entry).is_none_or(|choice| !answered_choices.contains(&choice))
        })
        .flat_map(|(field, identity)| {
            outputs[field.page_index].create_field_detections(field, identity)
        })
        .collect()
}

/// Returns the choice that a field is an alternative in, and the index of the signer who makes it.
fn identify_choice((field, identity): (&Field, Option<&Identity>)) -> Option<(u32, u32)> {
    Some((
        field.choice_number?,
        identity.map_or(0, |identity| identity.index),
    ))
}

/// Turns the fields of one page into detections.
struct PageOutput<'a> {
    page: &'a Page,
    source: &'a PageSource,
    first_page: u32,
    boxes: SpatialIndex<Bounds>,
}

impl<'a> PageOutput<'a> {
    fn new(page: &'a Page, source: &'a PageSource, first_page: u32) -> Self {
        Self {
            page,
            source,
            first_page,
            boxes: SpatialIndex::new([], page.layout.size),
        }
    }

    /// Returns the detection for `field`, and the one for its date if that is empty too.
    fn create_field_detections(
        &mut self,
        field: &Field,
        identity: Option<&Identity>,
    ) -> Vec<Detection> {
        let date = field
            .date
            .filter(|date| !date.blank.is_filled(&self.page.layout));
        let date = date.map(|date| (FieldType::Date, date.blank, date.evidence));
        [(field.field_type, field.blank, field.evidence)]
            .into_iter()
            .chain(date)
            .filter_map(|part| self.create_detection(field, part, identity))
            .collect()
    }

    fn create_detection(
        &mut self,
        field: &Field,
        (field_type, blank, evidence): (FieldType, Blank, Evidence),
        identity: Option<&Identity>,
    ) -> Option<Detection> {
        let bounds = self.reserve_box(compute_box(&blank, field_type))?;
        Some(Detection {
            page: self.first_page + self.page.index as u32,
            field_type,
            rect: self.source.map_to_page(bounds),
            role_guess: identity.map(|identity| identity.role),
            role_index: identity.map(|identity| identity.index),
            role_label: identity.and_then(|identity| identity.label.clone()),
            confidence: evidence.get_confidence(),
            is_shared: identity.is_some_and(|identity| identity.is_shared),
            required: field.is_required,
            section: field.section.map(str::to_owned),
            // `first_page` keeps the groups of pages that are added later apart from earlier ones.
            choice_group: field
                .choice_number
                .map(|number| format!("choice-{}-{number}", self.first_page)),
        })
    }

    /// Returns the largest part of `bounds` that no earlier box covers.
    fn reserve_box(&mut self, bounds: Bounds) -> Option<Bounds> {
        let free = self
            .boxes
            .find_items(bounds)
            .try_fold(bounds, |free, &occupied| subtract_bounds(free, occupied))?;
        (free.width().min(free.height()) >= MIN_BOX_SIDE).then(|| {
            self.boxes.push(free);
            free
        })
    }
}

fn compute_box(blank: &Blank, field_type: FieldType) -> Bounds {
    if blank.style == BlankStyle::Enclosed {
        return blank.bounds.inflate(-BOX_INSET, -BOX_INSET);
    }
    let height = match field_type {
        FieldType::Signature => SIGNATURE_HEIGHT,
        FieldType::Initials => INITIALS_HEIGHT,
        FieldType::Date => DATE_HEIGHT,
    };
    Bounds {
        top: blank.bounds.top.max(blank.bounds.bottom - height),
        ..blank.bounds.inflate(-BOX_INSET, 0.0)
    }
}

fn subtract_bounds(bounds: Bounds, occupied: Bounds) -> Option<Bounds> {
    let occupied = occupied.inflate(BOX_INSET, BOX_INSET);
    let parts = [
        Bounds {
            right: occupied.left,
            ..bounds
        },
        Bounds {
            left: occupied.right,
            ..bounds
        },
        Bounds {
            bottom: occupied.top,
            ..bounds
        },
        Bounds {
            top: occupied.bottom,
            ..bounds
        },
    ];
    find_minimum(parts.map(|part| part.intersect(bounds)), |part| {
        -part.area()
    })
}
