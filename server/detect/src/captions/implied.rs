//! Blanks that are only white space after a caption, as in "Signature:" with no line.

use curbsign_pdf::content::Bounds;

use super::{CaptionedBlank, ClaimedPhrases};
use crate::blanks::{Blank, BlankStyle};
use crate::language::CaptionKind;
use crate::layout::{PageLayout, Phrase};
use crate::spatial::{Neighborhood, SpatialIndex};

const SIGNATURE_WIDTH: f64 = 190.0;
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
                && phrase.ends_with_colon()
                && phrase.meaning.is_exact
                && !is_heading(phrase, blanks)
        })
        .filter_map(|(phrase, _)| create_implied_blank(phrase, blanks, layout))
        .collect();
    implied_blanks
        .into_iter()
        .for_each(|blank| blanks.push(blank));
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

fn create_implied_blank(
    phrase: &Phrase,
    blanks: &SpatialIndex<CaptionedBlank>,
    layout: &PageLayout,
) -> Option<CaptionedBlank> {
    let width = match phrase.meaning.kind {
        CaptionKind::Signature => SIGNATURE_WIDTH,
        CaptionKind::Date => DATE_WIDTH,
        _ => return None,
    };
    let area = phrase
        .bounds
        .inflate(CAPTION_PADDING, -CAPTION_PADDING)
        .get_area_right(width);
    let other_blanks = blanks
        .find_items(area)
        .filter(|other| other.blank.style != BlankStyle::TopEdge)
        .map(|other| other.blank.get_text_band());
    let right = (layout.phrases.find_items(area).map(|other| other.bounds))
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
