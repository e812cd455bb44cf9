//! Signers that a field's own caption does not name.

use crate::FieldType;
use crate::captions::{CaptionedBlank, get_kind};
use crate::field::Field;
use crate::language::{
    CaptionKind, MANAGER_TITLE, Party, Side, Signer, Term, introduces_principal,
};
use crate::layout::Phrase;
use crate::page::Page;
use crate::spatial::{Neighborhood, find_minimum};

// Costs are in points of vertical distance.
const OTHER_COLUMN_LEFT_COST: f64 = 30.0;
const OTHER_COLUMN_RIGHT_COST: f64 = 90.0;
const HORIZONTAL_COST: f64 = 0.05;
const SENTENCE_COST: f64 = 70.0;
const SECOND_LINE_COST: f64 = 25.0;
/// A name above a signature can end the previous block, so its distance counts twice, up to this.
const MAX_NAME_ABOVE_COST: f64 = 20.0;
/// A name below a signature can start the next block, so it must be much nearer than one above.
const NAME_BELOW_COST_FACTOR: f64 = 3.0;

/// The distance from a blank to the second line of its caption.
const SECOND_LINE_DISTANCE: f64 = 26.0;
/// The gap between two lines of a paragraph.
const MAX_LEADING_EMS: f64 = 1.1;
const MAX_PARAGRAPH_LINE_COUNT: usize = 8;
/// The distance from a signature to the caption of the printed name below it.
const NAME_DISTANCE: f64 = 45.0;
/// Initials belong to the text just above them, not to a distant heading.
const MAX_INITIALS_COST: f64 = 130.0;
/// A form's title is in this fraction of its first page.
const TITLE_END: f64 = 0.2;
/// A form is about one side if it mentions that side this many times as often as the other.
const MIN_MENTION_RATIO: usize = 2;

pub fn infer_missing_signers(fields: &mut [Field], pages: &[Page]) {
    for field in fields.iter_mut().filter(|field| field.signer.is_none()) {
        let page = &pages[field.page_index];
        field.signer = find_signer_on_same_rule(field, page)
            .or_else(|| find_nearest_signer(field, page))
            .or_else(|| {
                let previous_page = &pages[field.page_index.checked_sub(1)?];
                find_last_heading(previous_page)
                    .filter(|_| field.field_type == FieldType::Signature)
            });
    }
}

/// One rule can ask for "Escrow agent" and then for "Received by".
fn find_signer_on_same_rule(field: &Field, page: &Page) -> Option<Signer> {
    let area = field
        .blank
        .get_text_band()
        .inflate(0.0, -2.0)
        .get_area_left(1.0);
    page.blanks
        .find_items(area)
        .filter(|other| other.blank.bounds.left < area.left)
        .filter(|other| get_kind(other.below) == Some(CaptionKind::Party))
        .find_map(CaptionedBlank::get_signer)
}

fn find_nearest_signer(field: &Field, page: &Page) -> Option<Signer> {
    let max_cost = match field.field_type {
        FieldType::Initials if page.is_in_footer(field.blank.bounds) => SENTENCE_COST,
        FieldType::Initials => MAX_INITIALS_COST,
        _ => f64::MAX,
    };
    let candidates = page
        .layout
        .find_phrases_between(0.0, field.blank.bounds.bottom + NAME_DISTANCE)
        .filter_map(|phrase| Some((phrase, compute_cost(phrase, field)?)))
        .filter(|(phrase, _)| !starts_next_block(phrase, field, page));
    let (phrase, _) =
        find_minimum(candidates, |(_, cost)| *cost).filter(|(_, cost)| *cost < max_cost)?;
    Some(Signer {
        is_plural: false,
        ..find_paragraph_subject(phrase, page)?
    })
}

/// Returns whether `phrase` is below `field` and its signer has a signature beside or below it.
fn starts_next_block(phrase: &Phrase, field: &Field, page: &Page) -> bool {
    let area = phrase
        .bounds
        .union(phrase.bounds.get_area_below(NAME_DISTANCE))
        .get_full_row();
    phrase.bounds.center_y() > field.blank.bounds.bottom
        && page.blanks.find_items(area).any(|other| {
            other.get_kind() == Some(CaptionKind::Signature)
                && other.get_signer() == phrase.meaning.signer
        })
}

/// Returns the first signer in the paragraph that ends with `last_line`.
fn find_paragraph_subject(last_line: &Phrase, page: &Page) -> Option<Signer> {
    let lines = std::iter::successors(Some(last_line), |line| {
        let area = line.bounds.get_area_above(MAX_LEADING_EMS * line.font_size);
        let previous_line = page
            .layout
            .phrases
            .find_items(area)
            .rfind(|other| other.line_index < line.line_index);
        previous_line.filter(|_| !line.meaning.kind.is_known())
    });
    lines
        .take(MAX_PARAGRAPH_LINE_COUNT)
        .filter_map(get_named_signer)
        .last()
}

/// "In witness whereof" names nobody, and neither does "Elm Management Inc., its manager".
fn get_named_signer(phrase: &Phrase) -> Option<Signer> {
    phrase.meaning.signer.filter(|signer| {
        phrase.meaning.is_exact
            || !matches!(
                signer.party,
                Party::Witness | Party::Agent(MANAGER_TITLE, None)
            )
    })
}

/// Returns how unlikely it is that `phrase` names the signer of `field`.
fn compute_cost(phrase: &Phrase, field: &Field) -> Option<f64> {
    get_named_signer(phrase)?;
    let gap = -phrase.bounds.measure_overlap_x(field.column);
    if phrase.bounds.center_y() > field.blank.bounds.bottom {
        return compute_cost_below(phrase, field).filter(|_| gap <= 0.0);
    }
    let kind = phrase.meaning.kind;
    let distance = (field.blank.get_text_band().top - phrase.bounds.bottom).max(0.0);
    let is_on_left = phrase.bounds.left < field.column.left;
    let column_cost = if gap <= 0.0 || is_on_left && distance == 0.0 && kind.is_known() {
        0.0
    } else if is_on_left {
        OTHER_COLUMN_LEFT_COST
    } else {
        OTHER_COLUMN_RIGHT_COST
    };
    let kind_cost = match kind {
        CaptionKind::Detail if phrase.is_sentence_fragment() => SENTENCE_COST,
        CaptionKind::Name => distance.min(MAX_NAME_ABOVE_COST),
        CaptionKind::Label if introduces_principal(&phrase.tokens) => 0.0,
        _ if kind.is_known() => 0.0,
        _ => SENTENCE_COST,
    };
    Some(distance + HORIZONTAL_COST * gap.max(0.0) + column_cost + kind_cost)
}

/// Below a blank, only the second line of its caption or a printed name can name its signer.
fn compute_cost_below(phrase: &Phrase, field: &Field) -> Option<f64> {
    let distance = phrase.bounds.top - field.blank.bounds.bottom;
    match phrase.meaning.kind {
        CaptionKind::Party
            if distance <= SECOND_LINE_DISTANCE
                && field.has_caption_below
                && phrase.meaning.is_exact
                && !phrase.ends_with_colon() =>
        {
            Some(SECOND_LINE_COST + distance)
        }
        CaptionKind::Name => Some(NAME_BELOW_COST_FACTOR * (distance + 1.0)),
        _ => None,
    }
}

fn find_last_heading(page: &Page) -> Option<Signer> {
    let mut headings = page.layout.phrases.iter().rev().filter(|phrase| {
        matches!(
            phrase.meaning.kind,
            CaptionKind::Party | CaptionKind::Signature | CaptionKind::Name
        ) && phrase.meaning.is_exact
    });
    headings.find_map(|heading| heading.meaning.signer)
}

/// Tells two blocks that each say only "Broker" apart by headings such as "Broker for the seller".
pub fn infer_agent_sides(fields: &mut [Field], pages: &[Page]) {
    let mut agents: Vec<&mut Field> = fields
        .iter_mut()
        .filter(|field| matches!(field.get_party(), Some(Party::Agent(_, None))))
        .collect();
    // Initials have no heading, and would end up with another signer than their signature.
    if agents.len() < 2
        || agents
            .iter()
            .any(|field| field.field_type == FieldType::Initials)
    {
        return;
    }
    for field in &mut agents {
        let headings = pages[field.page_index]
            .layout
            .find_phrases_between(0.0, field.blank.bounds.bottom)
            .filter_map(|phrase| {
                let signer = phrase
                    .meaning
                    .signer
                    .filter(|signer| matches!(signer.party, Party::Agent(_, Some(_))))?;
                Some((
                    signer,
                    compute_cost(phrase, field).filter(|_| phrase.meaning.kind.is_known())?,
                ))
            });
        field.signer = find_minimum(headings, |(_, cost)| *cost)
            .map(|(signer, _)| signer)
            .or(field.signer);
    }
}

/// Decides whether "Client" is a buyer or a seller, by the form's title or else by its text.
pub fn resolve_clients(fields: &mut [Field], pages: &[Page]) {
    let mut clients = fields
        .iter_mut()
        .filter_map(|field| field.signer.as_mut())
        .filter(|signer| signer.party == Party::Client)
        .peekable();
    if clients.peek().is_none() {
        return;
    }
    let title = pages[0]
        .layout
        .find_phrases_between(0.0, TITLE_END * pages[0].layout.size.height);
    let side = find_dominant_side(title)
        .or_else(|| find_dominant_side(pages.iter().flat_map(|page| page.layout.phrases.iter())));
    for client in clients {
        client.party = side.map_or(Party::EitherPrincipal, Party::Principal);
    }
}

fn find_dominant_side<'a>(phrases: impl Iterator<Item = &'a Phrase>) -> Option<Side> {
    let (mut buyer_count, mut seller_count) = (0, 0);
    for token in phrases.flat_map(|phrase| &phrase.tokens) {
        match token.term {
            Term::Principal(Side::Buyer) => buyer_count += 1,
            Term::Principal(Side::Seller) | Term::AgentSide(Side::Seller) => seller_count += 1,
            _ => {}
        }
    }
    if buyer_count > MIN_MENTION_RATIO * seller_count {
        Some(Side::Buyer)
    } else {
        (seller_count > MIN_MENTION_RATIO * buyer_count).then_some(Side::Seller)
    }
}
