//! Blanks that are only white space after a caption, as in "Signature:" with no line.

use curbsign_pdf::content::Bounds;

use super::{CaptionedBlank, ClaimedPhrases};
use crate::blanks::{Blank, BlankStyle};
use crate::language::CaptionKind;
use crate::layout::{PageLayout, Phrase};
use crate::spatial::{Neighborhood, SpatialIndex};

const SIGNATURE_WIDTH: f64 = 190.0;
const SIGNATURE_HEIGHT: f64 = 36.0;
const DATE_WIDTH: f64 = 100.0;
const CAPTION_PADDING: f64 = 3.0;
const PAGE_MARGIN: f64 = 30.0;
/// A caption with a blank of its own kind this close below is that blank's heading.
const HEADING_DISTANCE: f64 = 70.0;

pub fn add_implied_blanks(
    blanks: &mut SpatialIndex<CaptionedBlank>,
    layout: &PageLayout,
    claimed: &ClaimedPhrases,
) {
    let implied_blanks: Vec<CaptionedBlank> = layout
        .phrases
        .iter()
        .zip(claimed)
        .filter(|(phrase, is_claimed)| {
            !**is_claimed
                && announces_blank(phrase, layout)
                && phrase.meaning.is_exact
                && !is_heading(phrase, blanks)
        })
        .filter_map(|(phrase, _)| {
            create_blank_below(phrase, blanks, layout)
                .or_else(|| create_blank_beside(phrase, blanks, layout))
        })
        .collect();
    implied_blanks
        .into_iter()
        .for_each(|blank| blanks.push(blank));
}

/// Returns whether a colon, or the slashes of "Date   /   /", follow `phrase`.
fn announces_blank(phrase: &Phrase, layout: &PageLayout) -> bool {
    match phrase.meaning.kind {
        CaptionKind::Signature => phrase.ends_with_colon(),
        CaptionKind::Date => {
            phrase.text.ends_with([':', '/'])
                || layout
                    .find_phrases_within(phrase.bounds.get_area_right(DATE_WIDTH))
                    .any(|next| next.text.starts_with('/'))
        }
        _ => false,
    }
}

fn is_heading(phrase: &Phrase, blanks: &SpatialIndex<CaptionedBlank>) -> bool {
    let area = phrase
        .bounds
        .get_area_below(HEADING_DISTANCE)
        .get_full_row();
    !phrase.text.starts_with(char::is_uppercase)
        || phrase.tokens.iter().any(|token| token.is_plural)
        || phrase.meaning.kind == CaptionKind::Signature
            && blanks.find_items(area).any(|blank| {
                matches!(
                    blank.get_kind(),
                    Some(CaptionKind::Signature | CaptionKind::SignatureMark | CaptionKind::Party)
                )
            })
}

/// Free space under a caption is the blank if the form continues on the right of that space.
fn create_blank_below(
    phrase: &Phrase,
    blanks: &SpatialIndex<CaptionedBlank>,
    layout: &PageLayout,
) -> Option<CaptionedBlank> {
    let column = Bounds {
        right: phrase.bounds.left + SIGNATURE_WIDTH,
        ..phrase.bounds
    };
    let mut bounds = column
        .inflate(0.0, CAPTION_PADDING)
        .get_area_below(SIGNATURE_HEIGHT);
    let texts = layout
        .phrases
        .find_items(bounds.union(bounds.get_area_right(DATE_WIDTH)));
    bounds.right = texts
        .map(|text| text.bounds.left - CAPTION_PADDING)
        .reduce(f64::min)?
        .min(bounds.right);
    let is_free = bounds.width() >= SIGNATURE_WIDTH / 2.0
        && blanks
            .find_items(bounds)
            .all(|other| !bounds.contains_center(other.blank.bounds));
    (is_free && phrase.meaning.kind == CaptionKind::Signature).then(|| CaptionedBlank {
        above: Some(phrase.into()),
        ..CaptionedBlank::new(Blank::new(bounds, BlankStyle::Enclosed))
    })
}

fn create_blank_beside(
    phrase: &Phrase,
    blanks: &SpatialIndex<CaptionedBlank>,
    layout: &PageLayout,
) -> Option<CaptionedBlank> {
    let width = if phrase.meaning.kind == CaptionKind::Date {
        DATE_WIDTH
    } else {
        SIGNATURE_WIDTH
    };
    let area = phrase
        .bounds
        .inflate(CAPTION_PADDING, -CAPTION_PADDING)
        .get_area_right(width);
    let other_blanks = blanks
        .find_items(area)
        .filter(|other| other.blank.bounds.left > phrase.bounds.left)
        .map(|other| other.blank.get_text_band());
    let right = layout
        .phrases
        .find_items(area)
        .filter(|other| !other.is_placeholder())
        .map(|other| other.bounds)
        .chain(layout.shapes.vertical_rules.find_items(area).copied())
        .chain(other_blanks.filter(|band| band.intersects(area)))
        .map(|obstacle| obstacle.left - CAPTION_PADDING)
        .fold(area.right.min(layout.size.width - PAGE_MARGIN), f64::min);
    let rule = Bounds::new(area.left, phrase.bounds.bottom, right, phrase.bounds.bottom);
    (rule.width() >= width / 2.0).then(|| CaptionedBlank {
        left: Some(phrase.into()),
        ..CaptionedBlank::new(Blank::from_rule(rule, layout))
    })
}
