use super::vocabulary::{Term, find_similar_term, find_term};

/// Shorter unknown words are enumerators, abbreviations or OCR noise.
const MIN_UNKNOWN_WORD_LENGTH: usize = 3;
const MAX_SPLIT_PREFIX_LENGTH: usize = 5;

#[derive(Clone, Copy, Debug)]
pub struct Token {
    pub term: Term,
    pub is_plural: bool,
    pub is_parenthesized: bool,
    /// Whether the token follows the end of a sentence, a colon or an opening parenthesis.
    pub starts_clause: bool,
}

pub fn contains_term(tokens: &[Token], term: Term) -> bool {
    tokens.iter().any(|token| token.term == term)
}

/// Turns consecutive words into tokens.
#[derive(Default)]
pub struct Tokenizer {
    tokens: Vec<Token>,
    is_ocr: bool,
    is_in_parentheses: bool,
    is_at_clause_start: bool,
}

impl Tokenizer {
    /// An empty word stands for text that OCR did not read.
    pub fn tokenize_words<'a>(
        words: impl IntoIterator<Item = &'a str>,
        is_ocr: bool,
    ) -> Vec<Token> {
        let mut tokenizer = Self {
            is_ocr,
            ..Self::default()
        };
        let mut words = words.into_iter().peekable();
        while let Some(word) = words.next() {
            match words.next_if(|next| is_split_word(word, next)) {
                Some(rest) => tokenizer.add_word(&[word, rest].concat()),
                None => tokenizer.add_word(word),
            }
        }
        tokenizer.tokens
    }

    fn add_word(&mut self, word: &str) {
        if word.is_empty() {
            self.add_token(Term::Unknown, false);
        }
        let lower_case_word = join_hyphenated_term(join_dotted_abbreviation(word.to_lowercase()));
        let mut remaining = lower_case_word.as_str();
        while let Some(first) = remaining.chars().next() {
            let length = if is_letter(first) {
                let length = remaining
                    .find(|character| !is_letter(character))
                    .unwrap_or(remaining.len());
                self.add_letters(&remaining[..length], remaining[length..].starts_with("(s)"));
                length
            } else if first.is_ascii_digit() {
                let length = remaining
                    .find(|character: char| !character.is_ascii_digit())
                    .unwrap_or(remaining.len());
                self.add_token(
                    Term::Number(remaining[..length].parse().unwrap_or(0)),
                    false,
                );
                length
            } else if let Some(suffix) = ["(s)", "/s"]
                .into_iter()
                .find(|suffix| is_whole_prefix(remaining, suffix))
            {
                suffix.len()
            } else {
                self.add_punctuation(first);
                first.len_utf8()
            };
            remaining = &remaining[length..];
        }
    }

    fn add_letters(&mut self, letters: &str, has_plural_suffix: bool) {
        // An unmapped glyph is a symbol at the edge of a word, and a ligature inside it.
        let letters = letters.trim_matches(char::REPLACEMENT_CHARACTER);
        if matches!(letters, "" | "s") {
            return;
        }
        let is_enumerator = letters.len() < MIN_UNKNOWN_WORD_LENGTH
            || letters.chars().all(|letter| "ivx".contains(letter));
        let term = find_term(letters)
            .or_else(|| is_enumerator.then_some(Term::Number(0)))
            .or_else(|| (self.is_ocr || !letters.is_ascii()).then(|| find_similar_term(letters))?)
            .unwrap_or(Term::Unknown);
        // "Buyer(s)" is shared like "Buyers", but "Signature(s)" is no heading like "Signatures".
        self.add_token(
            term,
            letters.ends_with('s') || has_plural_suffix && term != Term::Signature,
        );
    }

    fn add_punctuation(&mut self, character: char) {
        match character {
            '(' | '[' | '{' => (self.is_in_parentheses, self.is_at_clause_start) = (true, true),
            ')' | ']' | '}' => self.is_in_parentheses = false,
            '.' | ';' | ':' => self.is_at_clause_start = true,
            '/' => self.add_token(Term::Slash, false),
            '&' => self.add_token(Term::And, false),
            ',' => self.add_token(Term::Comma, false),
            '$' | '%' => self.add_token(Term::Detail, false),
            _ => {}
        }
    }

    fn add_token(&mut self, term: Term, is_plural: bool) {
        self.tokens.push(Token {
            term,
            is_plural,
            is_parenthesized: self.is_in_parentheses,
            starts_clause: std::mem::take(&mut self.is_at_clause_start),
        });
    }
}

/// Returns whether uneven letter spacing has split a known word, as in "S ignature".
fn is_split_word(start: &str, rest: &str) -> bool {
    let start = start.trim_start_matches('(');
    if start.len() > MAX_SPLIT_PREFIX_LENGTH || !start.starts_with(char::is_uppercase) {
        return false;
    }
    let rest = rest
        .split(|character| !is_letter(character))
        .next()
        .unwrap_or_default()
        .to_lowercase();
    !rest.is_empty()
        && find_term(&rest).is_none()
        && find_term(&(start.to_lowercase() + &rest)).is_some()
}

/// Returns "(ls)" for "(l.s.)".
fn join_dotted_abbreviation(word: String) -> String {
    let is_abbreviation = word.matches('.').count() >= 2
        && !word.contains(char::is_numeric)
        && word
            .split('.')
            .all(|part| part.matches(is_letter).count() <= 1);
    if is_abbreviation {
        word.replace('.', "")
    } else {
        word
    }
}

/// Returns "cosigner" for "co-signer", but leaves "co-buyer", whose parts are the known words.
fn join_hyphenated_term(word: String) -> String {
    let joined_word = word.contains('-').then(|| word.replace('-', ""));
    joined_word
        .filter(|joined| {
            joined
                .split(|character| !is_letter(character))
                .any(|letters| find_term(letters).is_some())
        })
        .unwrap_or(word)
}

fn is_letter(character: char) -> bool {
    character.is_alphabetic() || character == char::REPLACEMENT_CHARACTER
}

fn is_whole_prefix(text: &str, prefix: &str) -> bool {
    text.strip_prefix(prefix)
        .is_some_and(|rest| !rest.starts_with(is_letter))
}
