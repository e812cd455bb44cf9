//! Stage 2: a page's words joined into phrases, and its shapes merged into whole rules.

mod phrases;
mod shapes;

use curbsign_pdf::PageSize;
use curbsign_pdf::content::{Bounds, PageContent, Word, group_into_lines};

pub use phrases::Phrase;
use phrases::{MAX_HEIGHT_ABOVE_RULE, rests_on_rule};
pub use shapes::{JOINT_TOLERANCE, PageShapes};

use crate::language::CaptionKind;
use crate::spatial::{Neighborhood, SpatialIndex};

/// E-signature tools label a signature in text of at most this size, at most this far from the ink.
const SIGNATURE_NOTE_THRESHOLDS: [(f64, f64); 2] = [(6.2, 0.0), (5.2, 80.0)];

pub struct PageLayout {
    pub size: PageSize,
    pub shapes: PageShapes,
    /// In reading order.
    pub phrases: SpatialIndex<Phrase>,
}

impl PageLayout {
    pub fn new(content: &PageContent, is_ocr: bool) -> Self {
        let mut shapes = PageShapes::new(content);
        let form_words = content
            .words
            .iter()
            .filter(|word| is_ocr || !is_signature_note(word, &shapes));
        let words = SpatialIndex::new(form_words.cloned(), content.size);
        shapes.remove_underlines(&words, content.size);
        let phrases = group_into_lines(words.into_items())
            .into_iter()
            .enumerate()
            .flat_map(|(line_index, line)| phrases::split_line(&line, line_index, &shapes, is_ocr));
        Self {
            size: content.size,
            phrases: SpatialIndex::new(phrases, content.size),
            shapes,
        }
    }

    /// Returns the phrases of each printed line, from top to bottom.
    pub fn list_lines(&self) -> impl DoubleEndedIterator<Item = &[Phrase]> {
        self.phrases
            .chunk_by(|phrase, next| phrase.line_index == next.line_index)
    }

    /// Returns the phrases whose centre is in `area`, in reading order.
    pub fn find_phrases_within(&self, area: Bounds) -> impl DoubleEndedIterator<Item = &Phrase> {
        self.phrases
            .find_items(area)
            .filter(move |phrase| area.contains_center(phrase.bounds))
    }

    /// Returns the phrases between the vertical positions `top` and `bottom`, in reading order.
    pub fn find_phrases_between(
        &self,
        top: f64,
        bottom: f64,
    ) -> impl DoubleEndedIterator<Item = &Phrase> {
        self.find_phrases_within(Bounds::new(0.0, top, self.size.width, bottom))
    }

    /// Returns the text that is written on `rule`, apart from placeholders.
    pub fn find_phrases_on_rule(&self, rule: Bounds) -> impl Iterator<Item = &Phrase> {
        self.phrases
            .find_items(rule.get_area_above(MAX_HEIGHT_ABOVE_RULE))
            .filter(move |phrase| {
                rests_on_rule(phrase.bounds, phrase.baseline, rule) && !phrase.is_placeholder()
            })
    }

    pub fn count_prose_lines(&self, top: f64, bottom: f64) -> usize {
        self.find_phrases_between(top, bottom)
            .filter(|phrase| phrase.meaning.kind == CaptionKind::Prose)
            .count()
    }
}

fn is_signature_note(word: &Word, shapes: &PageShapes) -> bool {
    SIGNATURE_NOTE_THRESHOLDS
        .iter()
        .any(|&(max_font_size, max_distance)| {
            let y = word.bounds.center_y();
            let area = Bounds::new(word.bounds.left - max_distance, y, word.bounds.right, y);
            word.font_size <= max_font_size && shapes.graphics.find_items(area).next().is_some()
        })
}
