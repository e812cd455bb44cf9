//! Groups glyphs into phrases: words on one baseline with no wide gap between them.

use std::ops::Range;

use curbsign_pdf::content::{Bounds, Word};
use image::GrayImage;
use itertools::Itertools;

use crate::raster::{
    Chain, PixelBox, chain_boxes, find_median, find_quantile, get_rows, to_pixels, to_points,
};

/// Anything lower is punctuation or a speck.
const MIN_LETTER_HEIGHT: i32 = to_pixels(2.8);
const MAX_WORD_GAP: i32 = to_pixels(14.0);
/// As a multiple of the height of the nearby letters.
const MAX_RELATIVE_WORD_GAP: f32 = 1.2;
/// A phrase's vertical band is that of its last few glyphs, so it follows a slight slope.
const BAND_GLYPH_COUNT: usize = 4;
const MIN_JOINED_LINES_WIDTH: i32 = to_pixels(50.0);
const MIN_PEAK_TO_VALLEY_RATIO: i32 = 3;
const MIN_FONT_SIZE: i32 = to_pixels(4.4);
/// The share of a phrase's letters that can rise above its capitals, such as joined ones.
const CAP_LINE_QUANTILE: f32 = 0.04;

// In ems.
const CAP_HEIGHT: f32 = 0.75;
const MIN_SPACE_WIDTH: f32 = 0.22;
const ASCENT: f64 = 0.75;
const DESCENT: f64 = 0.2;

#[derive(Clone)]
pub struct Phrase {
    /// The columns of each word. Never empty.
    pub words: Vec<Range<i32>>,
    pub baseline: i32,
    /// In pixels.
    pub font_size: f32,
    /// Encloses the glyphs of the whole phrase, also after `split_by`.
    pub glyph_bounds: PixelBox,
    pub ends_with_colon: bool,
}

impl Phrase {
    /// Returns the box from the cap line to the baseline.
    pub fn get_bounds(&self) -> PixelBox {
        let columns = self.words[0].start..self.words[self.words.len() - 1].end;
        PixelBox::new(
            columns,
            self.baseline - self.convert_ems(CAP_HEIGHT)..self.baseline,
        )
    }

    /// Converts a length in ems to pixels.
    pub fn convert_ems(&self, ems: f32) -> i32 {
        (ems * self.font_size).round() as i32
    }

    /// Returns the width in ems, to which the time of recognition is proportional.
    pub fn measure_length(&self) -> f32 {
        self.get_bounds().width() as f32 / self.font_size
    }

    /// Splits the phrase wherever `predicate` changes, and returns each part with its result.
    pub fn split_by(&self, predicate: impl Fn(&Range<i32>) -> bool) -> Vec<(bool, Self)> {
        let parts = self
            .words
            .chunk_by(|word, next| predicate(word) == predicate(next));
        parts
            .map(|words| {
                (
                    predicate(&words[0]),
                    Self {
                        words: words.to_vec(),
                        ..*self
                    },
                )
            })
            .collect()
    }

    /// Returns the words with empty text, which still show where the page is printed on.
    pub fn create_unread_words(&self) -> impl Iterator<Item = Word> {
        self.words
            .iter()
            .map(|columns| self.create_word(String::new(), columns.clone()))
    }

    pub fn create_word(&self, text: String, columns: Range<i32>) -> Word {
        let baseline = to_points(self.baseline);
        let font_size = to_points(self.convert_ems(1.0));
        let (top, bottom) = (
            baseline - ASCENT * font_size,
            baseline + DESCENT * font_size,
        );
        let bounds = Bounds::new(
            to_points(columns.start),
            top,
            to_points(columns.end),
            bottom,
        );
        Word {
            text,
            bounds,
            baseline,
            font_size,
        }
    }
}

/// Returns the phrases from top to bottom.
pub fn find_phrases(glyphs: &[PixelBox], darkness: &GrayImage) -> Vec<Phrase> {
    chain_glyphs(glyphs, darkness)
        .iter()
        .filter_map(|chain| create_phrase(chain, darkness))
        .sorted_by_key(|phrase| (phrase.baseline, phrase.words[0].start))
        .collect()
}

/// Returns the total darkness of each row of `region`.
pub fn sum_rows(darkness: &GrayImage, region: PixelBox) -> impl Iterator<Item = i32> {
    get_rows(darkness, region).map(|row| row.iter().map(|&value| i32::from(value)).sum())
}

fn chain_glyphs(glyphs: &[PixelBox], darkness: &GrayImage) -> Vec<Chain> {
    let mut chains = Vec::new();
    for chain in chain_boxes(glyphs.iter().copied(), MAX_WORD_GAP, get_link_cost) {
        let Some(row) = find_line_boundary(chain.bounds, darkness) else {
            chains.push(chain);
            continue;
        };
        for rows in [chain.bounds.top..row, row..chain.bounds.bottom] {
            let parts = chain.boxes.iter().map(|glyph| {
                PixelBox::new(
                    glyph.columns(),
                    glyph.top.max(rows.start)..glyph.bottom.min(rows.end),
                )
            });
            chains.extend(chain_glyphs(
                &parts.filter(|part| part.height() > 0).collect_vec(),
                darkness,
            ));
        }
    }
    chains
}

/// Blur joins the descenders and ascenders of tightly set lines, which then form one chain.
/// Returns the nearly empty row between two of them.
fn find_line_boundary(bounds: PixelBox, darkness: &GrayImage) -> Option<i32> {
    if bounds.width() < MIN_JOINED_LINES_WIDTH {
        return None;
    }
    let sums = sum_rows(darkness, bounds).collect_vec();
    let is_valley = |&index: &usize| {
        let has_peak = |side: &[i32]| {
            side.iter()
                .any(|&sum| sum > MIN_PEAK_TO_VALLEY_RATIO * sums[index])
        };
        has_peak(&sums[..index]) && has_peak(&sums[index..])
    };
    let margin = MIN_LETTER_HEIGHT as usize;
    let valleys = (margin..sums.len().saturating_sub(margin)).filter(is_valley);
    Some(bounds.top + valleys.min_by_key(|&index| sums[index])? as i32)
}

fn is_letter(glyph: &PixelBox) -> bool {
    glyph.height() >= MIN_LETTER_HEIGHT
}

fn get_link_cost(chain: &Chain, glyph: PixelBox) -> Option<i32> {
    if chain.bounds.measure_vertical_gap(glyph) > 0 {
        return None;
    }
    let letters = chain.boxes.iter().rev().copied().filter(is_letter);
    let band = letters.take(BAND_GLYPH_COUNT).reduce(PixelBox::union)?;
    let overlap = -band.measure_vertical_gap(glyph);
    let max_gap = MAX_RELATIVE_WORD_GAP * band.height().max(glyph.height()) as f32;
    // A comma hangs from the baseline, so a third of its height is enough.
    let is_on_line = 3 * overlap >= band.height().min(glyph.height());
    let is_near = (glyph.left - chain.bounds.right) as f32 <= max_gap;
    (is_on_line && is_near).then_some((band.center_y() - glyph.center_y()).abs() - overlap)
}

fn create_phrase(chain: &Chain, darkness: &GrayImage) -> Option<Phrase> {
    let letters = chain.boxes.iter().copied().filter(is_letter).collect_vec();
    let baseline = find_baseline(&letters, darkness)?;
    let cap_line = find_quantile(letters.iter().map(|letter| letter.top), CAP_LINE_QUANTILE);
    let font_size = (baseline - cap_line) as f32 / CAP_HEIGHT;
    let words = chain
        .boxes
        .iter()
        .map(|glyph| glyph.columns())
        .coalesce(|word, next| {
            if ((next.start - word.end) as f32) < MIN_SPACE_WIDTH * font_size {
                Ok(word.start..word.end.max(next.end))
            } else {
                Err((word, next))
            }
        });
    (font_size >= MIN_FONT_SIZE as f32).then(|| Phrase {
        words: words.collect(),
        baseline,
        font_size,
        glyph_bounds: chain.bounds,
        ends_with_colon: ends_with_colon(chain, baseline),
    })
}

/// Looks for the colon's upper dot, since its lower dot can be a part of the rule that follows.
fn ends_with_colon(chain: &Chain, baseline: i32) -> bool {
    let mut marks = chain
        .boxes
        .iter()
        .rev()
        .take_while(|glyph| !is_letter(glyph));
    marks.any(|mark| baseline - mark.top >= MIN_LETTER_HEIGHT)
}

/// Returns the row in the lower half of `letters` at which the ink drops most. The bottoms of the
/// glyphs are unreliable, because blur joins letters with and without descenders.
fn find_baseline(letters: &[PixelBox], darkness: &GrayImage) -> Option<i32> {
    let bounds = letters.iter().copied().reduce(PixelBox::union)?;
    let first_row = find_median(letters.iter().map(|letter| letter.center_y()));
    let lower_half = PixelBox::new(bounds.columns(), first_row..bounds.bottom + 2);
    let drops = sum_rows(darkness, lower_half)
        .tuple_windows()
        .map(|(a, b, c, d)| a + b - c - d);
    Some(first_row + 2 + drops.position_max()? as i32)
}
