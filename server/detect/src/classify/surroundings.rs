//! What the text and the blanks around a blank say about it.

use curbsign_pdf::content::Bounds;

use crate::blanks::BlankStyle;
use crate::captions::{Caption, CaptionedBlank, get_kind};
use crate::language::{CaptionKind, Party, Term};
use crate::page::Page;
use crate::spatial::Neighborhood;

/// A rule that spans this fraction of the page is more often a divider than a blank.
const DIVIDER_WIDTH_RATIO: f64 = 0.7;
const MAX_HEADING_GAP_ABOVE: f64 = 18.0;
const MIN_HEADING_GAP_BELOW: f64 = 9.0;
/// A form names its parties in this fraction of its first page.
const PREAMBLE_END: f64 = 0.3;
/// Later pages, which can start another form, name the parties in this fraction.
const HEADER_END: f64 = 0.2;
/// How far above a blank the sentence that introduces its block can be.
const ATTESTATION_DISTANCE: f64 = 170.0;
/// The distance between the lines of one signer's block.
const BLOCK_LINE_DISTANCE: f64 = 48.0;
/// How far above its first line the role that heads a block can be.
const BLOCK_HEADING_DISTANCE: f64 = 75.0;
/// How far below a line the role can be, after a typed name.
const SECOND_LINE_DISTANCE: f64 = 32.0;

pub struct Surroundings<'a> {
    captioned: &'a CaptionedBlank,
    bounds: Bounds,
    page: &'a Page,
}

impl<'a> Surroundings<'a> {
    pub fn new(captioned: &'a CaptionedBlank, page: &'a Page) -> Self {
        Self {
            captioned,
            bounds: captioned.blank.bounds,
            page,
        }
    }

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

    /// Returns whether the role follows the blank within a sentence: "____ (Tenant) agrees".
    pub fn is_defined_term(&self) -> bool {
        let band = self.captioned.blank.get_text_band();
        self.captioned.right.is_some()
            && self.page.layout.count_prose_lines(band.top, band.bottom) > 0
    }

    pub fn is_in_preamble(&self) -> bool {
        let layout = &self.page.layout;
        let position = self.bounds.bottom / layout.size.height;
        if position >= PREAMBLE_END {
            return false;
        }
        let lines_above = layout.count_prose_lines(0.0, self.bounds.top);
        let lines_below = layout.count_prose_lines(self.bounds.bottom, self.page.get_footer_top());
        let is_header = position < HEADER_END
            && lines_above == 0
            && self.captioned.below.is_none()
            && !self.has_attestation();
        lines_above < lines_below && (self.page.index == 0 || is_header)
    }

    /// Returns whether a nearby blank asks for the signature of `party`, so this one is for the name.
    pub fn has_explicit_sibling(&self, party: Party) -> bool {
        let get_party = |other: &CaptionedBlank| -> Option<Party> {
            other.get_signer().map(|signer| signer.party)
        };
        let next_in_row = self
            .page
            .find_row_neighbors(self.captioned)
            .find(|other| other.blank.bounds.left > self.bounds.left);
        let mut following = next_in_row
            .into_iter()
            .chain(self.find_blanks_below())
            .filter(|other| asks_for_signature(other) && !self.has_separate_date_from(other));
        let area_above = self
            .captioned
            .get_column()
            .get_area_below(0.0)
            .get_area_above(BLOCK_LINE_DISTANCE);
        let mut preceding = self
            .page
            .blanks
            .find_items(area_above)
            .filter(|other| other.get_kind() == Some(CaptionKind::Signature));
        following.any(|other| {
            get_party(other).map_or(party != Party::Witness, |other_party| other_party == party)
        }) || !self.has_date_in_row() && preceding.any(|other| get_party(other) == Some(party))
    }

    /// Returns whether a role heads or follows this line, and no other blank is nearer to it.
    pub fn has_unexplained_role(&self) -> bool {
        let line = self.bounds.get_area_below(0.0);
        let area = line
            .get_area_above(BLOCK_HEADING_DISTANCE)
            .union(line.get_area_below(SECOND_LINE_DISTANCE));
        let mut roles = self.page.layout.find_phrases_within(area).filter(|phrase| {
            phrase.meaning.kind == CaptionKind::Party
                && (phrase.meaning.is_exact || phrase.text.contains(": "))
        });
        self.captioned.left.is_none()
            && roles.any(|role| {
                let is_below = role.bounds.top > line.top;
                let surroundings = role.bounds.inflate(0.0, role.font_size).union(line);
                let mut blanks = self
                    .page
                    .blanks
                    .find_items(surroundings)
                    .filter(|other| other.blank.bounds.bottom <= surroundings.bottom);
                (!is_below || self.captioned.below.is_some())
                    && blanks.all(|other| std::ptr::eq(other, self.captioned))
            })
    }

    fn has_separate_date_from(&self, other: &CaptionedBlank) -> bool {
        !other.blank.is_in_row_with(&self.captioned.blank)
            && self.has_date_in_row()
            && Surroundings::new(other, self.page).has_date_in_row()
    }

    pub fn has_date_in_row(&self) -> bool {
        self.has_row_neighbor(CaptionKind::Date)
    }

    /// Returns whether the line above or below is a date that has no signature in its own row.
    pub fn has_date_in_block(&self) -> bool {
        let area = self
            .captioned
            .get_column()
            .get_area_below(0.0)
            .inflate(-1.0, BLOCK_LINE_DISTANCE);
        let is_date = |other: &&CaptionedBlank| -> bool {
            other.get_kind() == Some(CaptionKind::Date)
                && other.blank.get_text_band().top <= area.bottom
        };
        self.page
            .blanks
            .find_items(area)
            .filter(is_date)
            .any(|date| !self.page.find_row_neighbors(date).any(can_be_signature))
    }

    pub fn has_row_neighbor(&self, kind: CaptionKind) -> bool {
        self.page
            .find_row_neighbors(self.captioned)
            .any(|other| other.get_kind() == Some(kind))
    }

    pub fn has_blank_below(&self, kind: CaptionKind) -> bool {
        self.find_blanks_below()
            .any(|other| other.get_kind() == Some(kind))
    }

    fn find_blanks_below(&self) -> impl Iterator<Item = &CaptionedBlank> {
        let area = self
            .captioned
            .get_column()
            .get_area_below(BLOCK_LINE_DISTANCE)
            .inflate(-1.0, 0.0);
        self.page.blanks.find_items(area).filter(move |other| {
            !other.blank.is_in_row_with(&self.captioned.blank)
                && other.blank.get_text_band().top <= area.bottom
        })
    }

    pub fn has_attestation(&self) -> bool {
        self.page
            .layout
            .find_phrases_between(self.bounds.top - ATTESTATION_DISTANCE, self.bounds.bottom)
            .flat_map(|phrase| &phrase.tokens)
            .any(|token| {
                matches!(
                    token.term,
                    Term::Signature | Term::Sign | Term::Attestation | Term::Acknowledgement
                )
            })
    }

    pub fn has_signature_below(&self) -> bool {
        self.find_blanks_below().any(asks_for_signature)
    }

    /// Returns whether the row has a date that no other blank accounts for.
    pub fn has_unexplained_date(&self) -> bool {
        self.has_date_in_row()
            && !self
                .page
                .find_row_neighbors(self.captioned)
                .any(can_be_signature)
            && !self.has_row_neighbor(CaptionKind::Initials)
    }
}

fn asks_for_signature(captioned: &CaptionedBlank) -> bool {
    matches!(
        captioned.get_kind(),
        Some(CaptionKind::Signature | CaptionKind::SignatureMark)
    )
}

fn can_be_signature(captioned: &CaptionedBlank) -> bool {
    asks_for_signature(captioned) || captioned.get_kind() == Some(CaptionKind::Party)
}
