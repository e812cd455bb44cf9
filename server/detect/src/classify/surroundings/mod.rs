//! What the text and the blanks around a blank say about it.

mod dividers;
mod sentences;

use curbsign_pdf::content::Bounds;

use crate::blanks::BlankStyle;
use crate::captions::{CaptionedBlank, get_kind};
use crate::language::{CaptionKind, Party, Term};
use crate::page::Page;
use crate::spatial::Neighborhood;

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
/// The width of "Signature:" between a row's header and its blank.
const MAX_ROW_CAPTION_WIDTH: f64 = 80.0;
/// Fewer lines only introduce a list of names.
const MIN_CLAUSE_LINE_COUNT: usize = 3;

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

    /// Returns whether the caption below asks for a name or a detail of the signature above.
    pub fn is_detail_of_signature(&self) -> bool {
        let is_detail = self.captioned.below.is_some_and(|below| {
            !below.has_colon
                && matches!(below.meaning.kind, CaptionKind::Name | CaptionKind::Detail)
        });
        let area = self.bounds.get_area_above(BLOCK_HEADING_DISTANCE);
        is_detail
            && !self.has_date_in_row()
            && self
                .page
                .blanks
                .find_items(area)
                .any(|other| other.get_kind() == Some(CaptionKind::Signature))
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

    /// Returns whether the page has sentences above this blank and only a signature block below.
    pub fn follows_last_clause(&self) -> bool {
        let layout = &self.page.layout;
        let band = self.captioned.blank.get_text_band().get_full_row();
        let remaining_blanks = self.page.blanks.find_items(Bounds {
            bottom: layout.size.height,
            ..band
        });
        layout.count_prose_lines(self.bounds.bottom, self.page.get_footer_top()) == 0
            && layout.count_prose_lines(0.0, self.bounds.top) >= MIN_CLAUSE_LINE_COUNT
            && remaining_blanks
                .filter_map(CaptionedBlank::get_kind)
                .all(|kind| kind.is_field() || kind == CaptionKind::Name)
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
            .filter(|other| asks_for_signature(other) && !self.has_separate_date_from(other))
            .filter(|other| !self.repeats_caption_of(other));
        let area_above = self
            .captioned
            .get_column()
            .get_area_below(0.0)
            .get_area_above(BLOCK_LINE_DISTANCE);
        let mut preceding = self
            .page
            .blanks
            .find_items(area_above)
            .filter(|other| other.get_kind() == Some(CaptionKind::Signature))
            .filter(|other| !self.repeats_caption_of(other));
        following.any(|other| match (party, get_party(other)) {
            (_, None) => party != Party::Witness,
            (Party::Agent(..), Some(Party::Agent(_, None))) => true,
            (_, Some(other_party)) => other_party == party,
        }) || !self.has_date_in_row() && preceding.any(|other| get_party(other) == Some(party))
    }

    /// Returns whether this is the first cell of a table row that has a signature of its own.
    pub fn is_row_header(&self) -> bool {
        let area = self
            .bounds
            .inflate(0.0, -2.0)
            .get_area_right(MAX_ROW_CAPTION_WIDTH);
        self.captioned.blank.style == BlankStyle::Enclosed
            && self.page.blanks.find_items(area).any(|other| {
                other.get_kind() == Some(CaptionKind::Signature) && other.get_signer().is_none()
            })
    }

    /// Returns whether a role heads or follows this line, and no other blank is nearer to it.
    pub fn has_unexplained_role(&self) -> bool {
        let line = self.bounds.get_area_below(0.0);
        let area = line
            .get_area_above(BLOCK_HEADING_DISTANCE)
            .union(line.get_area_below(SECOND_LINE_DISTANCE));
        let mut roles = self.page.layout.find_phrases_within(area).filter(|phrase| {
            phrase.meaning.kind == CaptionKind::Party
                && (phrase.meaning.is_exact || phrase.text.contains(':'))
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

    /// Two lines with a role below each are for two signers, even if only one says "Signed".
    fn repeats_caption_of(&self, other: &CaptionedBlank) -> bool {
        [self.captioned, other]
            .iter()
            .all(|captioned| get_kind(captioned.below) == Some(CaptionKind::Party))
            && get_kind(other.left) == Some(CaptionKind::Signature)
    }

    fn has_separate_date_from(&self, other: &CaptionedBlank) -> bool {
        !other.blank.is_in_row_with(&self.captioned.blank)
            && self.has_date_in_row()
            && Surroundings::new(other, self.page).has_date_in_row()
    }

    /// Returns whether no other blank is beside or below this one.
    pub fn is_isolated(&self) -> bool {
        self.page
            .find_row_neighbors(self.captioned)
            .chain(self.find_blanks_below())
            .next()
            .is_none()
    }

    pub fn has_date_in_row(&self) -> bool {
        self.has_row_neighbor(CaptionKind::Date)
    }

    /// Returns whether the row has a date with no other signer's blank between it and this one.
    pub fn has_adjacent_date(&self) -> bool {
        let (before, after): (Vec<_>, Vec<_>) = self
            .page
            .find_row_neighbors(self.captioned)
            .filter(|other| other.get_kind().is_some_and(CaptionKind::is_field))
            .partition(|other| other.blank.bounds.left < self.bounds.left);
        [before.last(), after.first()]
            .into_iter()
            .flatten()
            .any(|other| other.get_kind() == Some(CaptionKind::Date))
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
        use Term::*;
        self.has_term_above(&[Signature, Sign, Attestation, Acknowledgement, Acceptance])
    }

    /// Returns whether the text that can introduce this blank's block has one of `terms`.
    pub fn has_term_above(&self, terms: &[Term]) -> bool {
        self.page
            .layout
            .find_phrases_between(self.bounds.top - ATTESTATION_DISTANCE, self.bounds.bottom)
            .flat_map(|phrase| &phrase.tokens)
            .any(|token| terms.contains(&token.term))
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
