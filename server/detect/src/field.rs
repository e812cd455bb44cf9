use curbsign_pdf::content::Bounds;

use crate::FieldType;
use crate::blanks::Blank;
use crate::captions::CaptionedBlank;
use crate::language::{Party, Signer};
use crate::page::Page;

/// Why a blank counts as a field, from the weakest reason to the strongest.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord)]
pub enum Evidence {
    /// Not enough by itself: the field is dropped unless other pages repeat it.
    Hint,
    /// It has no caption, but is where such a field usually is.
    Position,
    /// Its caption is only a signer, and the text around it speaks of signing.
    Context,
    /// A convention that other blanks rarely follow, such as "By:" or a signer's role under a line.
    Convention,
    /// A caption or an instruction asks for it.
    Explicit,
}

impl Evidence {
    pub fn get_confidence(self) -> f64 {
        match self {
            Self::Hint => 0.2,
            Self::Position => 0.45,
            Self::Context => 0.7,
            Self::Convention => 0.9,
            Self::Explicit => 0.98,
        }
    }
}

/// A signature or initials, with the date that belongs to it.
#[derive(Clone, Debug)]
pub struct Field {
    pub page_index: usize,
    pub field_type: FieldType,
    pub blank: Blank,
    /// The blank together with the caption on its left.
    pub column: Bounds,
    pub has_caption_below: bool,
    pub evidence: Evidence,
    pub signer: Option<Signer>,
    pub date: Option<SigningDate>,
    /// Whether the caption asks for the date in the same blank: "Signature and date".
    pub includes_date: bool,
    /// Whether the field initials one clause, as opposed to a page.
    pub is_inline: bool,
    pub is_required: bool,
    /// Fields with the same number are alternatives.
    pub choice_number: Option<u32>,
    pub section: Option<&'static str>,
}

#[derive(Clone, Copy, Debug)]
pub struct SigningDate {
    pub blank: Blank,
    pub evidence: Evidence,
}

impl Field {
    pub fn new(
        page: &Page,
        field_type: FieldType,
        captioned: &CaptionedBlank,
        evidence: Evidence,
    ) -> Self {
        Self {
            page_index: page.index,
            field_type,
            blank: captioned.blank,
            column: captioned.get_column(),
            has_caption_below: captioned.below.is_some(),
            evidence,
            signer: captioned.get_signer(),
            date: None,
            includes_date: captioned
                .list_captions()
                .any(|caption| caption.meaning.is_exact && caption.meaning.mentions_date),
            is_inline: false,
            is_required: true,
            choice_number: None,
            section: None,
        }
    }

    pub fn get_party(&self) -> Option<Party> {
        self.signer.map(|signer| signer.party)
    }

    pub fn is_in_row_with(&self, other: &Self) -> bool {
        self.page_index == other.page_index && self.blank.is_in_row_with(&other.blank)
    }
}

pub fn sort_into_reading_order(fields: &mut [Field]) {
    fields.sort_by(|first, second| {
        first.page_index.cmp(&second.page_index).then(
            first
                .blank
                .bounds
                .bottom
                .total_cmp(&second.blank.bounds.bottom),
        )
    });
    for row in fields.chunk_by_mut(Field::is_in_row_with) {
        row.sort_by(|first, second| first.blank.bounds.left.total_cmp(&second.blank.bounds.left));
    }
}
