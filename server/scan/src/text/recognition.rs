//! Runs Tesseract on a montage of phrases and maps its words back to the page.

use curbsign_pdf::content::Word;
use image::GrayImage;
use itertools::Itertools;

use super::Phrase;
use super::montage::{Strip, draw_montage, lay_out_strips};
use crate::ScanError;
use crate::tesseract::{RecognizedWord, Tesseract};

/// What Tesseract makes of the remains of a rule.
const RULE_ARTIFACTS: [char; 5] = ['_', '|', '—', '~', '‘'];

#[derive(Default)]
pub struct Recognition {
    pub words: Vec<Word>,
    /// The mean over all characters, from 0 to 100.
    pub confidence: f32,
}

pub fn recognize_phrases(
    tesseract: &mut Tesseract,
    phrases: &[Phrase],
    darkness: &GrayImage,
) -> Result<Recognition, ScanError> {
    let strips = lay_out_strips(phrases);
    let Some(montage) = draw_montage(&strips, darkness) else {
        return Ok(Recognition::default());
    };
    let words = tesseract.recognize_words(&montage)?;
    Ok(Recognition {
        words: words
            .iter()
            .filter_map(|word| map_word(word, &strips))
            .collect_vec(),
        confidence: measure_confidence(&words),
    })
}

fn map_word(word: &RecognizedWord, strips: &[Strip]) -> Option<Word> {
    let strip = strips
        .iter()
        .filter(|strip| strip.target.rows().contains(&word.bounds.center_y()))
        .min_by_key(|strip| strip.target.measure_horizontal_gap(word.bounds))?;
    let text = match word.text.as_str() {
        // Vertical rules have been erased, so a lone bar is the pronoun.
        "|" => "I",
        text => text.trim_matches(RULE_ARTIFACTS),
    };
    let columns = strip.map_to_page(word.bounds.columns());
    (!text.is_empty() && !columns.is_empty())
        .then(|| strip.phrase.create_word(text.to_owned(), columns))
}

fn measure_confidence(words: &[RecognizedWord]) -> f32 {
    let character_count: usize = words.iter().map(|word| word.text.len()).sum();
    let total: f32 = words
        .iter()
        .map(|word| word.confidence * word.text.len() as f32)
        .sum();
    total / character_count.max(1) as f32
}
