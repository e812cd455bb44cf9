//! Runs Tesseract on a montage of phrases and maps its words back to the page.

use curbsign_pdf::content::Word;
use image::GrayImage;
use itertools::Itertools;

use super::Phrase;
use super::montage::{Strip, draw_montage, lay_out_strips};
use crate::ScanError;
use crate::raster::to_pixels;
use crate::tesseract::{RecognizedWord, Tesseract};

/// What Tesseract makes of the remains of a rule.
const RULE_ARTIFACTS: [char; 5] = ['_', '|', '—', '~', '‘'];
/// Tesseract refuses an image that is more than 32,767 px high.
const MAX_MONTAGE_LINE_COUNT: usize = 500;
/// Illegible ink of this width can be handwriting that fills a blank. Narrower ink is dirt.
const MIN_ILLEGIBLE_WIDTH: i32 = to_pixels(9.0);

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
    let (mut words, mut all_results) = (Vec::new(), Vec::new());
    for batch in phrases.chunks(MAX_MONTAGE_LINE_COUNT) {
        let strips = lay_out_strips(batch);
        let results = tesseract.recognize_words(&draw_montage(&strips, darkness))?;
        words.extend(
            strips
                .iter()
                .flat_map(|strip| map_strip_words(strip, &results)),
        );
        all_results.extend(results);
    }
    Ok(Recognition {
        words,
        confidence: measure_confidence(&all_results),
    })
}

fn map_strip_words(strip: &Strip, results: &[RecognizedWord]) -> Vec<Word> {
    let words = results
        .iter()
        .filter(|result| strip.target.rows().contains(&result.bounds.center_y()))
        .map(|result| {
            (
                clean_text(&result.text),
                strip.map_to_page(result.bounds.columns()),
            )
        })
        .filter(|(text, columns)| !text.is_empty() && !columns.is_empty())
        .map(|(text, columns)| strip.phrase.create_word(text.to_owned(), columns))
        .collect_vec();
    if words.is_empty() && strip.phrase.get_bounds().width() >= MIN_ILLEGIBLE_WIDTH {
        return strip.phrase.create_unread_words().collect();
    }
    words
}

fn clean_text(text: &str) -> &str {
    match text {
        // Vertical rules have been erased, so a lone bar is the pronoun.
        "|" => "I",
        _ => text.trim_matches(RULE_ARTIFACTS),
    }
}

fn measure_confidence(words: &[RecognizedWord]) -> f32 {
    let character_count: usize = words.iter().map(|word| word.text.len()).sum();
    let total: f32 = words
        .iter()
        .map(|word| word.confidence * word.text.len() as f32)
        .sum();
    total / character_count.max(1) as f32
}
