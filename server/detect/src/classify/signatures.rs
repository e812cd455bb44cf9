use curbsign_pdf::content::Bounds;

use crate::FieldType;
use crate::blanks::BlankStyle;
use crate::captions::{Caption, CaptionedBlank};
use crate::field::{Evidence, Field};
use crate::language::{CaptionKind, Party, Term};
use crate::page::Page;
use crate::spatial::Neighborhood;

const MIN_CAPTIONED_WIDTH: f64 = 45.0;
pub const MIN_SIGNATURE_WIDTH: f64 = 80.0;
/// A rule that spans this fraction of the page is more often a divider than a blank.
const DIVIDER_WIDTH_RATIO: f64 = 0.7;
/// A form names its parties in this fraction of its first page.
const PREAMBLE_END: f64 = 0.3;
/// How far above a blank the sentence that introduces its block can be.
const ATTESTATION_DISTANCE: f64 = 170.0;
/// The distance between the lines of one signer's block.
const BLOCK_LINE_DISTANCE: f64 = 48.0;
const MAX_SENTENCE_GAP: f64 = 12.0;

pub fn find_signatures(page: &Page) -> impl Iterator<Item = Field> {
    page.blanks.iter().filter_map(|captioned| {
        let evidence = Candidate {
            captioned,
            bounds: captioned.blank.bounds,
            page,
        }
        .assess_evidence()?;
        Some(Field::new(page, FieldType::Signature, captioned, evidence))
    })
}

struct Candidate<'a> {
    captioned: &'a CaptionedBlank,
    bounds: Bounds,
    page: &'a Page,
}

impl Candidate<'_> {
    fn assess_evidence(&self) -> Option<Evidence> {
        let has_widget = self.captioned.blank.has_signature_widget;
        match self.captioned.get_kind() {
            _ if self.captioned.blank.style == BlankStyle::TopEdge && !self.has_date_in_row() => {
                None
            }
            Some(CaptionKind::Signature) => (self.bounds.width() >= MIN_CAPTIONED_WIDTH
                && !self.is_heading_rule())
            .then_some(Evidence::Explicit),
            _ if self.bounds.width() < MIN_SIGNATURE_WIDTH => None,
            Some(CaptionKind::SignatureMark) => {
                (!self.is_in_sentence()).then_some(Evidence::Convention)
            }
            None | Some(CaptionKind::Party | CaptionKind::Label | CaptionKind::Prose)
                if has_widget =>
            {
                Some(Evidence::Convention)
            }
            Some(CaptionKind::Party) => self.assess_party_blank(),
            None | Some(CaptionKind::Label) => self.assess_unexplained_blank(),
            _ => None,
        }
    }

    /// A blank with only a role for a caption is for a signature or for a name.
    fn assess_party_blank(&self) -> Option<Evidence> {
        let party = self.captioned.get_signer()?.party;
        let is_party = |caption: &Caption| -> bool { caption.meaning.kind == CaptionKind::Party };
        let is_exact = self
            .captioned
            .list_captions()
            .find(is_party)?
            .meaning
            .is_exact;
        let is_below = self.captioned.below.as_ref().is_some_and(is_party);
        if self.is_in_sentence()
            || self.has_explicit_sibling(party)
            || self.is_in_preamble() && !(is_below && self.has_date_in_row())
        {
            return None;
        }
        let usually_signs = party.is_principal()
            || matches!(
                party,
                Party::Witness | Party::Third("Notary" | "Spouse" | "Guarantor", _)
            );
        if self.has_date_in_row() {
            Some(if is_exact {
                Evidence::Convention
            } else {
                Evidence::Context
            })
        } else if !is_exact && !is_below || self.is_divider() {
            None
        } else if is_below && is_exact && usually_signs {
            Some(Evidence::Convention)
        } else if self.has_own_date_below() {
            Some(Evidence::Context)
        } else if !self.has_attestation() {
            None
        } else if usually_signs
            && (is_below
                || self.has_blank_below(CaptionKind::Name)
                || !self.has_blank_below(CaptionKind::Detail))
        {
            Some(Evidence::Context)
        } else {
            (is_below && !self.has_row_neighbor(CaptionKind::Detail)).then_some(Evidence::Position)
        }
    }

    /// A line without a known caption is a signature if nothing else explains the date beside it.
    fn assess_unexplained_blank(&self) -> Option<Evidence> {
        let is_signature = self.captioned.blank.style == BlankStyle::Line
            && self.has_date_in_row()
            && !self
                .page
                .find_row_neighbors(self.captioned)
                .any(can_be_signature)
            && !self.has_row_neighbor(CaptionKind::Initials)
            && !self.is_in_sentence()
            && !self.is_in_preamble()
            && self.has_attestation();
        is_signature.then_some(Evidence::Position)
    }

    fn is_divider(&self) -> bool {
        self.captioned.get_column().width() >= DIVIDER_WIDTH_RATIO * self.page.layout.size.width
            && (self.captioned.left.is_none() || self.captioned.blank.style == BlankStyle::Enclosed)
    }

    /// Returns whether this is the rule or the bar of a heading such as "Signatures".
    fn is_heading_rule(&self) -> bool {
        let is_plural = self.captioned.left.is_none()
            && self
                .captioned
                .list_captions()
                .any(|caption| caption.meaning.is_plural);
        let is_narrow = |other: &CaptionedBlank| -> bool {
            other.get_column().width() < DIVIDER_WIDTH_RATIO * self.page.layout.size.width
        };
        let area = self
            .bounds
            .get_area_below(ATTESTATION_DISTANCE)
            .get_full_row();
        let mut signatures_below = self.page.blanks.find_items(area).filter(|other| {
            can_be_signature(other) && !other.blank.is_in_row_with(&self.captioned.blank)
        });
        !self.has_date_in_row()
            && (is_plural && self.captioned.get_signer().is_none()
                || self.is_divider() && (is_plural || signatures_below.any(is_narrow)))
    }

    fn is_in_sentence(&self) -> bool {
        [self.captioned.left, self.captioned.following]
            .into_iter()
            .flatten()
            .any(|text| {
                matches!(text.meaning.kind, CaptionKind::Label | CaptionKind::Prose)
                    && -text.bounds.measure_overlap_x(self.bounds) <= MAX_SENTENCE_GAP
            })
    }

    fn is_in_preamble(&self) -> bool {
        let layout = &self.page.layout;
        self.bounds.bottom < PREAMBLE_END * layout.size.height
            && self.page.index == 0
            && layout.count_prose_lines(0.0, self.bounds.top)
                < layout.count_prose_lines(self.bounds.bottom, layout.size.height)
    }

    /// Returns whether a nearby blank asks for the signature of `party`, so this one is for the name.
    fn has_explicit_sibling(&self, party: Party) -> bool {
        let row_neighbors = self
            .page
            .find_row_neighbors(self.captioned)
            .filter(|other| other.blank.bounds.left > self.bounds.left);
        row_neighbors
            .take(1)
            .chain(self.find_blanks_below())
            .any(|other| {
                matches!(
                    other.get_kind(),
                    Some(CaptionKind::Signature | CaptionKind::SignatureMark)
                ) && other
                    .get_signer()
                    .is_none_or(|signer| signer.party == party)
            })
    }

    fn has_date_in_row(&self) -> bool {
        self.has_row_neighbor(CaptionKind::Date)
    }

    fn has_own_date_below(&self) -> bool {
        let is_date =
            |other: &&CaptionedBlank| -> bool { other.get_kind() == Some(CaptionKind::Date) };
        self.find_blanks_below()
            .filter(is_date)
            .any(|date| !self.page.find_row_neighbors(date).any(can_be_signature))
    }

    fn has_row_neighbor(&self, kind: CaptionKind) -> bool {
        self.page
            .find_row_neighbors(self.captioned)
            .any(|other| other.get_kind() == Some(kind))
    }

    fn has_blank_below(&self, kind: CaptionKind) -> bool {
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

    fn has_attestation(&self) -> bool {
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
}

fn can_be_signature(captioned: &CaptionedBlank) -> bool {
    matches!(
        captioned.get_kind(),
        Some(CaptionKind::Signature | CaptionKind::SignatureMark | CaptionKind::Party)
    )
}
