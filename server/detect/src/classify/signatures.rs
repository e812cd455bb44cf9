use curbsign_pdf::content::Bounds;

use crate::FieldType;
use crate::blanks::BlankStyle;
use crate::captions::{CaptionedBlank, get_kind};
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
/// How far above its first line the role that heads a block can be.
const BLOCK_HEADING_DISTANCE: f64 = 75.0;
/// How far below a line the role can be, after a typed name.
const SECOND_LINE_DISTANCE: f64 = 32.0;
/// Later pages, which can start another form, name the parties in this fraction.
const HEADER_END: f64 = 0.2;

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
                (!self.captioned.is_in_sentence()).then_some(Evidence::Convention)
            }
            None | Some(CaptionKind::Party | CaptionKind::Label | CaptionKind::Prose)
                if has_widget =>
            {
                Some(Evidence::Convention)
            }
            Some(CaptionKind::Party) => self.assess_party_blank(),
            None | Some(CaptionKind::Label) => self.assess_unexplained_blank(),
            // "Name:" below a line is followed by the name, so it is not the line's caption.
            Some(CaptionKind::Name)
                if self.captioned.left.is_none()
                    && self
                        .captioned
                        .below
                        .is_some_and(|caption| caption.has_colon) =>
            {
                self.assess_unexplained_blank()
            }
            _ => None,
        }
    }

    /// A blank with only a role for a caption is for a signature or for a name.
    fn assess_party_blank(&self) -> Option<Evidence> {
        let party = self.captioned.get_signer()?.party;
        let is_exact = self.captioned.has_exact_caption();
        let is_below = get_kind(self.captioned.below) == Some(CaptionKind::Party);
        if self.captioned.is_in_sentence()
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
        } else if self.has_date_in_block()
            && (usually_signs || self.has_attestation())
            && !self.has_row_neighbor(CaptionKind::Detail)
        {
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

    /// After an attestation, a line without a known caption is the signature that a date beside it
    /// or a role in its column lacks.
    fn assess_unexplained_blank(&self) -> Option<Evidence> {
        let is_free_line = self.captioned.blank.style == BlankStyle::Line
            && !self.captioned.is_in_sentence()
            && !self.is_divider();
        if !is_free_line || self.is_in_preamble() || !self.has_attestation() {
            return None;
        }
        let has_unexplained_date = self.has_date_in_row()
            && !self
                .page
                .find_row_neighbors(self.captioned)
                .any(can_be_signature)
            && !self.has_row_neighbor(CaptionKind::Initials);
        let is_explained_below = self.find_blanks_below().any(asks_for_signature);
        (!is_explained_below && (has_unexplained_date || self.has_unexplained_role()))
            .then_some(Evidence::Position)
    }

    /// Returns whether a role heads or follows this line, and no other blank is nearer to it.
    fn has_unexplained_role(&self) -> bool {
        let line = self.bounds.get_area_below(0.0);
        let area = line
            .get_area_above(BLOCK_HEADING_DISTANCE)
            .union(line.get_area_below(SECOND_LINE_DISTANCE));
        let mut roles =
            self.page.layout.find_phrases_within(area).filter(|phrase| {
                phrase.meaning.kind == CaptionKind::Party && phrase.meaning.is_exact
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

    fn is_in_preamble(&self) -> bool {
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
    fn has_explicit_sibling(&self, party: Party) -> bool {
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
            .filter(|other| asks_for_signature(other));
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

    fn has_date_in_row(&self) -> bool {
        self.has_row_neighbor(CaptionKind::Date)
    }

    /// Returns whether the line above or below is a date that has no signature in its own row.
    fn has_date_in_block(&self) -> bool {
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

fn asks_for_signature(captioned: &CaptionedBlank) -> bool {
    matches!(
        captioned.get_kind(),
        Some(CaptionKind::Signature | CaptionKind::SignatureMark)
    )
}

fn can_be_signature(captioned: &CaptionedBlank) -> bool {
    asks_for_signature(captioned) || captioned.get_kind() == Some(CaptionKind::Party)
}
