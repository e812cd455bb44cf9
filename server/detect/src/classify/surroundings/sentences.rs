//! Blanks that are part of a sentence, although a word beside them could be a caption.

use super::Surroundings;
use crate::captions::get_kind;
use crate::language::CaptionKind;
use crate::spatial::Neighborhood;

const MAX_WORD_GAP: f64 = 9.0;
/// The distance between the lines of a paragraph.
const MAX_LINE_SPACING: f64 = 12.0;

impl Surroundings<'_> {
    /// Returns whether the role follows the blank within a sentence: "____ (Tenant) agrees".
    pub fn is_defined_term(&self) -> bool {
        let band = self.captioned.blank.get_text_band();
        let mut row_texts = self.page.layout.find_phrases_between(band.top, band.bottom);
        self.captioned.right.is_some()
            && row_texts.any(|text| {
                matches!(text.meaning.kind, CaptionKind::Prose | CaptionKind::Label)
                    && !self.page.is_in_blank(text.bounds)
            })
    }

    /// Returns whether the caption is a word of a sentence with several blanks: "on ____ by ____".
    pub fn continues_sentence(&self) -> bool {
        let is_word = self.captioned.left.is_some_and(|left| !left.has_colon)
            && !get_kind(self.captioned.below).is_some_and(CaptionKind::is_field);
        let column = self.captioned.get_column();
        let follows_blank = self.page.find_row_neighbors(self.captioned).any(|other| {
            (0.0..=MAX_WORD_GAP).contains(&(column.left - other.blank.bounds.right))
                && get_kind(other.left) == Some(CaptionKind::Prose)
        });
        is_word && (follows_blank || self.ends_paragraph())
    }

    /// Returns whether a lower-case caption continues the unfinished sentence on the line above.
    fn ends_paragraph(&self) -> bool {
        let is_lower_case = self.captioned.left.is_some_and(|left| {
            let mut phrases = self.page.layout.find_phrases_within(left.bounds);
            phrases.any(|phrase| phrase.text.starts_with(char::is_lowercase))
        });
        let line = self.captioned.blank.get_text_band().get_full_row();
        let mut lines_above = self
            .page
            .layout
            .find_phrases_within(line.get_area_above(MAX_LINE_SPACING));
        is_lower_case
            && lines_above.next_back().is_some_and(|text| {
                text.meaning.kind == CaptionKind::Prose && !text.text.ends_with(['.', ':'])
            })
    }
}
