//! Rules that structure a page instead of being blanks.

use super::{ATTESTATION_DISTANCE, Surroundings, can_be_signature};
use crate::blanks::BlankStyle;
use crate::captions::{Caption, get_kind};
use crate::language::CaptionKind;
use crate::spatial::Neighborhood;

/// A rule that spans this fraction of the page is more often a divider than a blank.
const DIVIDER_WIDTH_RATIO: f64 = 0.7;
const MAX_HEADING_GAP_ABOVE: f64 = 18.0;
const MIN_HEADING_GAP_BELOW: f64 = 9.0;
const MAX_HEADER_CELL_HEIGHT: f64 = 18.0;

impl Surroundings<'_> {
    pub fn is_divider(&self) -> bool {
        self.captioned.get_column().width() >= DIVIDER_WIDTH_RATIO * self.page.layout.size.width
            && (self.captioned.left.is_none() || self.captioned.blank.style == BlankStyle::Enclosed)
    }

    /// Returns whether this is the rule or the bar of a heading such as "Signatures".
    pub fn is_heading_rule(&self) -> bool {
        let is_plural = self.captioned.left.is_none()
            && self
                .captioned
                .list_captions()
                .any(|caption| caption.meaning.is_plural);
        let is_heading = is_plural && self.captioned.get_signer().is_none()
            || self.is_divider()
                && (is_plural
                    || self.is_spaced_like_divider()
                    || self.has_narrow_signature_below());
        is_heading && !self.has_date_in_row()
    }

    /// A heading is close above its rule or well below it, and a caption is the other way round.
    fn is_spaced_like_divider(&self) -> bool {
        let is_close_above = |caption: Caption| -> bool {
            !caption.has_colon && self.bounds.height() < MAX_HEADING_GAP_ABOVE
        };
        let is_far_below = |caption: Caption| -> bool {
            caption.bounds.top - self.bounds.bottom > MIN_HEADING_GAP_BELOW
        };
        self.captioned.blank.style == BlankStyle::Line
            && (self.captioned.above.is_some_and(is_close_above)
                || self.captioned.below.is_some_and(is_far_below))
    }

    fn has_narrow_signature_below(&self) -> bool {
        let area = self
            .bounds
            .get_area_below(ATTESTATION_DISTANCE)
            .get_full_row();
        self.page.blanks.find_items(area).any(|other| {
            can_be_signature(other)
                && !other.blank.is_in_row_with(&self.captioned.blank)
                && other.get_column().width() < DIVIDER_WIDTH_RATIO * self.page.layout.size.width
        })
    }

    /// Returns whether this is the space beside the text of a table's column header.
    pub fn is_header_cell(&self) -> bool {
        self.captioned.blank.style == BlankStyle::Enclosed
            && self.bounds.height() <= MAX_HEADER_CELL_HEIGHT
            && self.captioned.left.is_some_and(|left| !left.has_colon)
            && self.has_blank_below(CaptionKind::Name)
    }

    /// Returns whether this is the dot leader between a heading and its page number.
    pub fn is_table_of_contents(&self) -> bool {
        self.captioned
            .left
            .is_some_and(|caption| !caption.has_colon)
            && self.captioned.below.is_none()
            && get_kind(self.captioned.following) == Some(CaptionKind::Number)
            && self
                .page
                .find_row_neighbors(self.captioned)
                .next()
                .is_none()
    }
}
