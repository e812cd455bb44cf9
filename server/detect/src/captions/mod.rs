//! Stage 4: which text belongs to which blank.

mod beside;
mod division;
mod implied;
mod inherited;
mod inner;
mod stacked;
mod tables;

use curbsign_pdf::content::Bounds;

use self::beside::Reach;
use crate::blanks::{Blank, PageBlanks};
use crate::language::{CaptionKind, Meaning, Signer};
use crate::layout::{PageLayout, Phrase};
use crate::spatial::{Bounded, Neighborhood, SpatialIndex};

/// Blanks whose lower edges are this close are ordered from left to right.
const ROW_TOLERANCE: f64 = 3.5;
const MAX_SENTENCE_GAP: f64 = 12.0;

#[derive(Clone, Copy, Debug)]
pub struct Caption {
    pub meaning: Meaning,
    pub bounds: Bounds,
    pub has_colon: bool,
}

impl From<&Phrase> for Caption {
    fn from(phrase: &Phrase) -> Self {
        Self {
            meaning: phrase.meaning,
            bounds: phrase.bounds,
            has_colon: phrase.text.contains(':'),
        }
    }
}

pub fn get_kind(caption: Option<Caption>) -> Option<CaptionKind> {
    caption.map(|caption| caption.meaning.kind)
}

#[derive(Clone, Debug)]
pub struct CaptionedBlank {
    pub blank: Blank,
    pub left: Option<Caption>,
    pub right: Option<Caption>,
    pub above: Option<Caption>,
    pub below: Option<Caption>,
    /// The text on the right, whether or not it is this blank's caption.
    pub following: Option<Caption>,
    /// Whether only punctuation separates it from the previous blank, as in "____ / ____".
    pub continues_run: bool,
}

impl CaptionedBlank {
    fn new(blank: Blank) -> Self {
        Self {
            blank,
            left: None,
            right: None,
            above: None,
            below: None,
            following: None,
            continues_run: false,
        }
    }

    /// Returns the captions, the most reliable first.
    pub fn list_captions(&self) -> impl Iterator<Item = Caption> + use<> {
        [self.below, self.left, self.right, self.above]
            .into_iter()
            .flatten()
    }

    /// Returns what the captions together ask for. The most specific one decides.
    pub fn get_kind(&self) -> Option<CaptionKind> {
        use CaptionKind::*;
        let kinds = [self.left, self.below, self.above, self.right].map(get_kind);
        if let [
            Some(SignatureMark),
            Some(kind @ (Signature | Initials | Date)),
            ..,
        ]
        | [Some(Name), Some(kind @ Signature), ..]
        | [Some(Time), Some(kind @ (Signature | Date)), ..] = kinds
            && self.below.is_some_and(|caption| !caption.has_colon)
        {
            return Some(kind);
        }
        kinds
            .into_iter()
            .flatten()
            .filter(|kind| kind.has_words())
            .min_by_key(|&kind| (!kind.is_known(), kind == Party))
    }

    pub fn get_signer(&self) -> Option<Signer> {
        self.list_captions()
            .filter(|caption| caption.meaning.kind.is_known())
            .find_map(|caption| caption.meaning.signer)
    }

    /// Returns whether the caption that decides `get_kind` is nothing but vocabulary.
    pub fn has_exact_caption(&self) -> bool {
        let kind = self.get_kind();
        self.list_captions()
            .any(|caption| Some(caption.meaning.kind) == kind && caption.meaning.is_exact)
    }

    pub fn is_in_sentence(&self) -> bool {
        [self.left, self.following]
            .into_iter()
            .flatten()
            .any(|text| {
                matches!(text.meaning.kind, CaptionKind::Label | CaptionKind::Prose)
                    && -text.bounds.measure_overlap_x(self.blank.bounds) <= MAX_SENTENCE_GAP
            })
    }

    /// Returns the blank together with the caption on its left: the column that it belongs to.
    pub fn get_column(&self) -> Bounds {
        let left = self
            .left
            .map_or(self.blank.bounds.left, |caption| caption.bounds.left);
        Bounds {
            left,
            ..self.blank.bounds
        }
    }
}

impl Bounded for CaptionedBlank {
    fn get_bounds(&self) -> Bounds {
        self.blank.bounds
    }
}

/// The phrases that already caption a blank, by index in `PageLayout::phrases`.
type ClaimedPhrases = Vec<bool>;

/// Returns the blanks in reading order. The clearer conventions claim their phrases first.
pub fn assign_captions(
    page_blanks: PageBlanks,
    layout: &PageLayout,
) -> SpatialIndex<CaptionedBlank> {
    let mut claimed = vec![false; layout.phrases.len()];
    let mut blanks = claim_captions(page_blanks.printed, layout, &mut claimed);
    let invisible_blanks = claim_captions(page_blanks.invisible, layout, &mut claimed).into_iter();
    blanks.extend(invisible_blanks.filter(|captioned| {
        captioned.get_kind().is_some() || captioned.blank.has_signature_widget
    }));
    sort_into_reading_order(&mut blanks);
    beside::assign_right_captions(&mut blanks, layout, &mut claimed);
    inherited::inherit_captions(&mut blanks, layout);

    let mut blanks = SpatialIndex::new(blanks, layout.size);
    implied::add_implied_blanks(&mut blanks, layout, &claimed);
    blanks
}

fn claim_captions(
    blanks: Vec<Blank>,
    layout: &PageLayout,
    claimed: &mut ClaimedPhrases,
) -> Vec<CaptionedBlank> {
    let mut blanks = tables::assign_cell_captions(blanks, layout, claimed);
    beside::assign_left_captions(&mut blanks, Reach::Adjacent, layout, claimed);
    let mut blanks = stacked::assign_stacked_captions(blanks, layout, claimed);
    beside::assign_left_captions(&mut blanks, Reach::Distant, layout, claimed);
    blanks
}

fn sort_into_reading_order(blanks: &mut [CaptionedBlank]) {
    blanks.sort_by(|first, second| {
        first
            .blank
            .bounds
            .bottom
            .total_cmp(&second.blank.bounds.bottom)
    });
    for row in blanks.chunk_by_mut(are_in_one_row) {
        row.sort_by(|first, second| first.blank.bounds.left.total_cmp(&second.blank.bounds.left));
    }
}

fn are_in_one_row(first: &CaptionedBlank, second: &CaptionedBlank) -> bool {
    (second.blank.bounds.bottom - first.blank.bounds.bottom).abs() <= ROW_TOLERANCE
}
