//! Runs Tesseract on a montage of phrases and maps its words back to the page.

use curbsign_pdf::content::Word;
use image::GrayImage;
use itertools::Itertools;

use super::excerpts::is_prose;
use super::montage::{Strip, draw_montage, lay_out_strips};
use super::{Phrase, TextWidth};
use crate::ScanError;
use crate::raster::to_pixels;
use crate::tesseract::{RecognizedWord, Tesseract};

/// What Tesseract makes of the remains of a rule.
const RULE_ARTIFACTS: [char; 5] = ['_', '|', '—', '~', '‘'];
/// Tesseract refuses an image that is more than 32,767 px high.
const MAX_MONTAGE_LINE_COUNT: usize = 500;
/// A phrase this narrow is dirt, unless `is_narrow_text` accepts what it reads as.
const MAX_SPECK_WIDTH: i32 = to_pixels(9.0);
const LONE_CHARACTERS: [char; 9] = ['(', ')', '[', ']', '/', '$', '%', 'x', 'X'];

pub struct Recognition {
    pub words: Vec<Word>,
    /// The mean over all characters, from 0 to 100.
    pub confidence: f32,
}

pub fn recognize_phrases(
    tesseract: &mut Tesseract,
    phrases: &[Phrase],
    width: TextWidth,
    darkness: &GrayImage,
) -> Result<Recognition, ScanError> {
    let (mut words, mut all_results) = (Vec::new(), Vec::new());
    for batch in phrases.chunks(MAX_MONTAGE_LINE_COUNT) {
        let strips = lay_out_strips(batch, width, darkness);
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
    let mut words = results
        .iter()
        .filter(|result| strip.target.rows().contains(&result.bounds.center_y()))
        .map(|result| {
            (
                normalize_text(&result.text),
                strip.map_to_page(result.bounds.columns()),
            )
        })
        .filter(|(text, columns)| !text.is_empty() && !columns.is_empty())
        .map(|(text, columns)| strip.phrase.create_word(text, columns))
        .collect_vec();
    if strip.phrase.get_bounds().width() <= MAX_SPECK_WIDTH {
        words.retain(|word| is_narrow_text(&word.text));
    } else if words.is_empty() {
        // Illegible ink can be handwriting that fills a blank.
        words.extend(strip.phrase.create_unread_words());
    }
    // A colon that touches a rule reads as a semicolon, with which no caption ends.
    if let Some(word) = words
        .last_mut()
        .filter(|word| word.text.ends_with(';') && !is_prose(strip.phrase))
    {
        word.text = word.text.replace(';', ":");
    }
    words
}

fn is_narrow_text(text: &str) -> bool {
    text.contains(LONE_CHARACTERS)
        || text.contains(char::is_numeric)
        || text.eq_ignore_ascii_case("by")
}

/// Corrects Tesseract's usual confusions of punctuation in small print.
fn normalize_text(text: &str) -> String {
    // Vertical rules have been erased, so a lone bar is the pronoun.
    if text == "|" {
        return "I".to_owned();
    }
    text.trim_matches(RULE_ARTIFACTS)
        .replace('{', "(")
        .replace('}', ")")
}

fn measure_confidence(words: &[RecognizedWord]) -> f32 {
    let character_count: usize = words.iter().map(|word| word.text.len()).sum();
    let total: f32 = words
        .iter()
        .map(|word| word.confidence * word.text.len() as f32)
        .sum();
    total / character_count.max(1) as f32
}
