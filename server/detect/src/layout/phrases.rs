//! Division of a printed line into phrases: one caption, or one line of a paragraph, each.

use curbsign_pdf::content::{Bounds, Word};
use itertools::Itertools;

use super::PageShapes;
use crate::language::{
    CaptionKind, Meaning, Term, Token, Tokenizer, contains_term, interpret_tokens,
};
use crate::spatial::{Bounded, Neighborhood};

/// In ems. A wider gap separates any two words.
const MAX_WORD_GAP: f64 = 1.5;
/// In ems. A wider gap separates two captions, but not the words of justified text.
const MAX_CAPTION_WORD_GAP: f64 = 0.7;
/// In points: how far a baseline can be above and below a rule that its text is written on.
pub const MAX_HEIGHT_ABOVE_RULE: f64 = 6.5;
const MAX_DEPTH_BELOW_RULE: f64 = 2.0;
const OVERHEAD_RULE_DISTANCE: f64 = 8.0;
/// The length of "Init.".
const MAX_ABBREVIATION_LENGTH: usize = 5;
/// The length of "Approx.".
const MAX_CAPITALIZED_ABBREVIATION_LENGTH: usize = 7;
/// No caption has more words, so longer text needs no interpretation to be split.
const MAX_CAPTION_WORD_COUNT: usize = 10;

#[derive(Debug)]
pub struct Phrase {
    pub text: String,
    pub bounds: Bounds,
    pub baseline: f64,
    pub font_size: f64,
    pub line_index: usize,
    pub tokens: Vec<Token>,
    pub meaning: Meaning,
}

impl Phrase {
    /// Returns whether a blank that holds only this phrase, such as "1." or "mm/dd/yy", is empty.
    pub fn is_placeholder(&self) -> bool {
        let is_enumerator = matches!(self.text.as_bytes(), [b'1'..=b'9', b'.' | b')']);
        let is_century = self.text.trim_start_matches(['/', ' ']) == "20";
        is_enumerator
            || is_century
            || contains_term(&self.tokens, Term::Placeholder)
            || self
                .tokens
                .iter()
                .all(|token| token.term == Term::DateFormat || token.term.is_connector())
    }

    /// Returns whether the phrase is the middle or the end of a sentence that began on another line.
    pub fn is_sentence_fragment(&self) -> bool {
        let is_abbreviation = |word: &str| -> bool { word.len() <= MAX_ABBREVIATION_LENGTH };
        self.text.ends_with('.')
            && !self
                .text
                .rsplit([' ', '/'])
                .next()
                .is_some_and(is_abbreviation)
            || self.text.starts_with(char::is_lowercase) && !self.meaning.is_exact
    }

    /// Returns whether the phrase announces what follows it.
    pub fn ends_with_colon(&self) -> bool {
        self.text.ends_with(':')
    }
}

impl Bounded for Phrase {
    fn get_bounds(&self) -> Bounds {
        self.bounds
    }
}

/// Returns whether text with `bounds` and `baseline` is written on `rule`.
pub fn rests_on_rule(bounds: Bounds, baseline: f64, rule: Bounds) -> bool {
    (-MAX_DEPTH_BELOW_RULE..=MAX_HEIGHT_ABOVE_RULE).contains(&(rule.top - baseline))
        && bounds.measure_overlap_x(rule) > bounds.width().min(rule.width()) / 2.0
}

pub fn split_line(
    line: &[Word],
    line_index: usize,
    shapes: &PageShapes,
    is_ocr: bool,
) -> Vec<Phrase> {
    let splitter = LineSplitter { shapes, is_ocr };
    let mut phrases = Vec::new();
    let mut start = 0;
    for end in 1..=line.len() {
        if line
            .get(end)
            .is_none_or(|next| splitter.is_phrase_break(&line[start..end], next))
        {
            phrases.push(splitter.create_phrase(&line[start..end], line_index));
            start = end;
        }
    }
    phrases
}

/// Returns whether one sentence ends and another starts within `words`.
fn contains_sentence_break(words: &[Word]) -> bool {
    words.iter().tuple_windows().any(|(word, next)| {
        let max_abbreviation_length = if word.text.starts_with(char::is_lowercase) {
            MAX_ABBREVIATION_LENGTH
        } else {
            MAX_CAPITALIZED_ABBREVIATION_LENGTH
        };
        word.text.len() > max_abbreviation_length
            && word.text.ends_with('.')
            && next.text.starts_with(char::is_uppercase)
    })
}

struct LineSplitter<'a> {
    shapes: &'a PageShapes,
    is_ocr: bool,
}

impl LineSplitter<'_> {
    fn create_phrase(&self, words: &[Word], line_index: usize) -> Phrase {
        let tokens = self.tokenize_words(words);
        let middle_word = &words[words.len() / 2];
        let mut meaning = interpret_tokens(&tokens);
        let starts_as_caption = words[0].text.starts_with(char::is_uppercase)
            && tokens.first().is_some_and(|token| {
                matches!(
                    token.term,
                    Term::Signature | Term::Sign | Term::Initials | Term::Initial
                )
            });
        if meaning.kind.is_field() && !starts_as_caption && contains_sentence_break(words) {
            (meaning.kind, meaning.is_exact) = (CaptionKind::Prose, false);
        }
        Phrase {
            text: words.iter().map(|word| &word.text).join(" "),
            bounds: Bounds {
                left: words[0].bounds.left,
                right: words[words.len() - 1].bounds.right,
                ..middle_word.bounds
            },
            baseline: middle_word.baseline,
            font_size: middle_word.font_size,
            line_index,
            meaning,
            tokens,
        }
    }

    fn tokenize_words(&self, words: &[Word]) -> Vec<Token> {
        Tokenizer::tokenize_words(words.iter().map(|word| word.text.as_str()), self.is_ocr)
    }

    fn is_phrase_break(&self, words: &[Word], next: &Word) -> bool {
        let last = &words[words.len() - 1];
        let gap = Bounds {
            left: last.bounds.right,
            right: next.bounds.left,
            ..next.bounds
        };
        let mut gap_ems = gap.width() / last.font_size.min(next.font_size);
        if gap_ems > MAX_CAPTION_WORD_GAP && self.has_blank_in(gap) || self.has_border_in(gap) {
            return true;
        }
        if gap_ems > MAX_CAPTION_WORD_GAP && self.is_filled_by_checkbox(gap) {
            gap_ems = 0.0;
        }
        gap_ems > MAX_WORD_GAP
            || words.len() <= MAX_CAPTION_WORD_COUNT && self.is_caption_break(words, next, gap_ems)
    }

    /// Returns whether `words` are a complete caption although `next` follows closely.
    fn is_caption_break(&self, words: &[Word], next: &Word, gap_ems: f64) -> bool {
        let last = &words[words.len() - 1];
        if next.text.starts_with(char::is_lowercase)
            || last.text.ends_with('/')
            || next.text.starts_with('/')
        {
            return false;
        }
        let interpret_words =
            |words: &[Word]| -> Meaning { interpret_tokens(&self.tokenize_words(words)) };
        let is_parenthesized = words[0].text.starts_with('(')
            && words.iter().position(|word| word.text.ends_with(')')) == Some(words.len() - 1)
            && !last.text.to_lowercase().ends_with("(s)");
        let starts_value = self.find_rule_under(next) != self.find_rule_under(last);
        if is_parenthesized || starts_value {
            return interpret_words(words).kind.is_known() || starts_value;
        }
        let has_own_rule = self.find_rule_over(next) != self.find_rule_over(last);
        if gap_ems <= MAX_CAPTION_WORD_GAP && !has_own_rule {
            return false;
        }
        match (
            interpret_words(words).kind,
            interpret_words(std::slice::from_ref(next)).kind,
        ) {
            (
                CaptionKind::Party,
                CaptionKind::Signature | CaptionKind::Initials | CaptionKind::Name,
            ) => false,
            (kind, CaptionKind::Date) => kind.is_known(),
            (CaptionKind::Date, next_kind) => has_own_rule || next_kind.is_known(),
            (kind, next_kind) => {
                gap_ems > MAX_CAPTION_WORD_GAP && kind.is_known() && next_kind.is_known()
            }
        }
    }

    fn has_blank_in(&self, gap: Bounds) -> bool {
        let lower_half = Bounds::new(
            gap.center_x(),
            gap.center_y(),
            gap.center_x(),
            gap.bottom + MAX_DEPTH_BELOW_RULE,
        );
        self.shapes
            .horizontal_rules
            .find_items(lower_half)
            .next()
            .is_some()
    }

    fn has_border_in(&self, gap: Bounds) -> bool {
        let center_line = Bounds::new(gap.left, gap.center_y(), gap.right, gap.center_y());
        self.shapes
            .vertical_rules
            .find_items(center_line)
            .any(|rule| rule.height() > gap.height())
    }

    fn is_filled_by_checkbox(&self, gap: Bounds) -> bool {
        self.shapes
            .checkboxes
            .find_items(gap)
            .any(|checkbox| gap.width() - checkbox.width() <= MAX_WORD_GAP * gap.height())
    }

    fn find_rule_under(&self, word: &Word) -> Option<&Bounds> {
        let area = word.bounds.inflate(0.0, MAX_HEIGHT_ABOVE_RULE);
        self.shapes
            .horizontal_rules
            .find_items(area)
            .find(|rule| rests_on_rule(word.bounds, word.baseline, **rule))
    }

    fn find_rule_over(&self, word: &Word) -> Option<&Bounds> {
        let area = word
            .bounds
            .get_area_above(OVERHEAD_RULE_DISTANCE)
            .inflate(0.0, MAX_DEPTH_BELOW_RULE);
        self.shapes.horizontal_rules.find_items(area).next_back()
    }
}
