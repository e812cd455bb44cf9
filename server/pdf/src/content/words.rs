//! Assembly of glyphs into words, and of underscores and dot leaders into rules.

use unicode_normalization::UnicodeNormalization;

use super::{Bounds, Word};

// Distances are in ems.
const ASCENT: f64 = 0.75;
const DESCENT: f64 = 0.2;
const UNDERSCORE_DEPTH: f64 = 0.12;
const MAX_LETTER_GAP: f64 = 0.15;
/// A narrower space glyph is an artefact of editing, not a word break.
const MIN_SPACE_WIDTH: f64 = 0.05;
const MAX_KERNING_OVERLAP: f64 = 0.35;
const MAX_LEADER_GAP: f64 = 0.65;
const MAX_TRACKING_GAP: f64 = 0.5;
const MAX_BASELINE_SHIFT: f64 = 0.2;
const MAX_LINE_SHIFT: f64 = 0.3;

const MIN_LEADER_LENGTH: usize = 5;
const MIN_TRACKED_LETTER_COUNT: usize = 4;

#[derive(Clone, Copy)]
pub struct PageGlyph {
    pub character: char,
    pub left: f64,
    pub right: f64,
    pub baseline: f64,
    pub font_size: f64,
}

impl PageGlyph {
    /// Returns the part of the glyph that a lower-case letter or an underscore occupies.
    pub fn get_core_bounds(&self) -> Bounds {
        let top = self.baseline - ASCENT / 2.0 * self.font_size;
        Bounds::new(
            self.left,
            top,
            self.right,
            self.baseline + UNDERSCORE_DEPTH * self.font_size,
        )
    }

    fn measure_gap(&self, next: &Self) -> f64 {
        (next.left - self.right) / self.font_size
    }

    fn is_followed_by(&self, next: &Self, max_gap: f64) -> bool {
        (next.baseline - self.baseline).abs() <= MAX_BASELINE_SHIFT * self.font_size
            && (-MAX_KERNING_OVERLAP..=max_gap).contains(&self.measure_gap(next))
    }

    /// Returns how much this glyph counts towards `MIN_LEADER_LENGTH`.
    fn get_leader_length(&self) -> usize {
        match self.character {
            '_' | '＿' => MIN_LEADER_LENGTH,
            '…' => 3,
            '—' | '─' | '―' => 2,
            '.' | '·' | '-' | '–' => 1,
            _ => 0,
        }
    }
}

/// Returns the words, in reading order, and the rules that `glyphs` spell.
pub fn assemble_words(glyphs: &[PageGlyph]) -> (Vec<Word>, Vec<Bounds>) {
    let mut fragments = Vec::new();
    let mut rules = Vec::new();
    let mut remaining = glyphs;
    while let Some(first) = remaining.first() {
        let glyph_count = if first.character.is_whitespace() {
            1
        } else if let Some(glyph_count) = measure_leader(remaining) {
            let y = first.get_core_bounds().bottom;
            rules.push(Bounds::new(
                first.left,
                y,
                remaining[glyph_count - 1].right,
                y,
            ));
            glyph_count
        } else {
            let glyph_count = measure_word(remaining);
            fragments.push(create_word(&remaining[..glyph_count]));
            glyph_count
        };
        remaining = &remaining[glyph_count..];
    }
    let lines = group_into_lines(fragments).into_iter();
    (
        lines
            .flat_map(|line| join_tracked_letters(join_fragments(line)))
            .collect(),
        rules,
    )
}

/// Groups `words` by baseline, from top to bottom, and sorts each line from left to right.
pub fn group_into_lines(mut words: Vec<Word>) -> Vec<Vec<Word>> {
    words.sort_by(|first, second| first.baseline.total_cmp(&second.baseline));
    let mut lines: Vec<Vec<Word>> = Vec::new();
    for word in words {
        match lines.last_mut() {
            Some(line) if is_on_line(&word, line) => line.push(word),
            _ => lines.push(vec![word]),
        }
    }
    for line in &mut lines {
        line.sort_by(|first, second| first.bounds.left.total_cmp(&second.bounds.left));
    }
    lines
}

fn is_on_line(word: &Word, line: &[Word]) -> bool {
    let median = &line[line.len() / 2];
    word.baseline - median.baseline <= MAX_LINE_SHIFT * word.font_size.min(median.font_size)
}

/// Returns the number of glyphs in the underscore run or dot leader at the start of `glyphs`.
fn measure_leader(glyphs: &[PageGlyph]) -> Option<usize> {
    let mut length = glyphs[0].get_leader_length();
    if length == 0 {
        return None;
    }
    let is_underscore = length == MIN_LEADER_LENGTH;
    let mut first_gap = None;
    let mut last_index = 0;
    for (index, glyph) in list_visible_glyphs(glyphs).skip(1) {
        let glyph_length = glyph.get_leader_length();
        let is_same_kind = glyph_length > 0 && (glyph_length == MIN_LEADER_LENGTH) == is_underscore;
        let gap = glyphs[last_index].measure_gap(glyph);
        let is_evenly_spaced = (gap - *first_gap.get_or_insert(gap)).abs() <= MAX_LETTER_GAP;
        if !(is_same_kind
            && is_evenly_spaced
            && glyphs[last_index].is_followed_by(glyph, MAX_LEADER_GAP))
        {
            break;
        }
        length += glyph_length;
        last_index = index;
    }
    (length >= MIN_LEADER_LENGTH).then_some(last_index + 1)
}

/// Returns the number of glyphs in the word at the start of `glyphs`.
fn measure_word(glyphs: &[PageGlyph]) -> usize {
    let mut last_index = 0;
    for (index, glyph) in list_visible_glyphs(glyphs).skip(1) {
        let max_gap = if index > last_index + 1 {
            MIN_SPACE_WIDTH
        } else {
            MAX_LETTER_GAP
        };
        if !glyphs[last_index].is_followed_by(glyph, max_gap)
            || measure_leader(&glyphs[index..]).is_some()
        {
            break;
        }
        last_index = index;
    }
    last_index + 1
}

fn list_visible_glyphs(glyphs: &[PageGlyph]) -> impl Iterator<Item = (usize, &PageGlyph)> {
    glyphs
        .iter()
        .enumerate()
        .filter(|(_, glyph)| !glyph.character.is_whitespace())
}

fn create_word(glyphs: &[PageGlyph]) -> Word {
    let (first, last) = (glyphs[0], glyphs[glyphs.len() - 1]);
    let PageGlyph {
        baseline,
        font_size,
        ..
    } = glyphs[glyphs.len() / 2];
    let mut text: String = list_visible_glyphs(glyphs)
        .map(|(_, glyph)| glyph.character)
        .collect();
    if !text.is_ascii() {
        // Word processors map the "ti" ligature, which has no code point, to U+019F.
        text = text.replace('\u{19f}', "ti").nfkc().collect();
    }
    let bounds = Bounds::new(
        first.left,
        baseline - ASCENT * font_size,
        last.right,
        baseline + DESCENT * font_size,
    );
    Word {
        text,
        bounds,
        baseline,
        font_size,
    }
}

/// Joins the parts of words that were drawn out of order, and drops overprinted copies.
fn join_fragments(line: Vec<Word>) -> Vec<Word> {
    let mut words: Vec<Word> = Vec::with_capacity(line.len());
    for fragment in line {
        match words.last_mut() {
            Some(word) if is_overprint(word, &fragment) => {}
            Some(word) if measure_gap(word, &fragment).abs() < MIN_SPACE_WIDTH => {
                append_word(word, &fragment)
            }
            _ => words.push(fragment),
        }
    }
    words
}

fn is_overprint(word: &Word, copy: &Word) -> bool {
    copy.bounds.left - word.bounds.left < MAX_LETTER_GAP * word.font_size && word.text == copy.text
}

/// Joins letter-spaced text such as "B U Y E R".
fn join_tracked_letters(line: Vec<Word>) -> Vec<Word> {
    let is_letter = |word: &Word| -> bool { word.text.chars().count() == 1 };
    let run_lengths: Vec<usize> = line
        .chunk_by(|word, next| {
            is_letter(word) && is_letter(next) && measure_gap(word, next) <= MAX_TRACKING_GAP
        })
        .map(<[Word]>::len)
        .collect();
    let mut remaining = line.into_iter();
    let mut words = Vec::with_capacity(remaining.len());
    for run_length in run_lengths {
        let run = remaining.by_ref().take(run_length);
        if run_length < MIN_TRACKED_LETTER_COUNT {
            words.extend(run);
        } else {
            words.extend(run.reduce(|mut word, letter| {
                append_word(&mut word, &letter);
                word
            }));
        }
    }
    words
}

fn measure_gap(word: &Word, next: &Word) -> f64 {
    (next.bounds.left - word.bounds.right) / word.font_size
}

fn append_word(word: &mut Word, suffix: &Word) {
    word.text.push_str(&suffix.text);
    word.bounds.right = suffix.bounds.right;
}
