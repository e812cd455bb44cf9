//! What a caption asks for.

use super::dates::{asks_for_date, is_signing_date};
use super::party_captions::{is_assent, is_role_with_typed_name, names_cosigner_with_jurisdiction};
use super::signer::find_signer;
use super::{Signer, Term, Token, contains_term, find_first_signer};

/// Text with this many words from outside the caption vocabulary is a sentence.
const MIN_PROSE_WEIGHT: usize = 5;
const VERB_WEIGHT: usize = 3;
/// A caption can have this many such words: "Signature of person giving notice".
const MAX_SIGNATURE_FOREIGN_WEIGHT: usize = 3;
const MAX_FOREIGN_WEIGHT: usize = 2;
/// The length of "tenant's initials here" at the end of a sentence.
const ENDING_TOKEN_COUNT: usize = 3;

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum CaptionKind {
    Signature,
    /// "By:", "X" or "(Seal)".
    SignatureMark,
    Initials,
    /// A date with no qualifier. "Closing date" is a `Label`.
    Date,
    /// Only a signer, as in "Buyer": the blank is for a signature, initials or a name.
    Party,
    Name,
    Time,
    /// A contact detail or an amount.
    Detail,
    /// Any other short text.
    Label,
    Prose,
    /// Only numbers and enumerators.
    Number,
    /// Only punctuation and conjunctions.
    Connector,
}

impl CaptionKind {
    /// Returns whether a caption of this kind can belong to a field.
    pub fn is_field(self) -> bool {
        matches!(
            self,
            Self::Signature | Self::SignatureMark | Self::Initials | Self::Date | Self::Party
        )
    }

    /// Returns whether the vocabulary explains a caption of this kind.
    pub fn is_known(self) -> bool {
        self.is_field() || matches!(self, Self::Name | Self::Time | Self::Detail)
    }

    pub fn has_words(self) -> bool {
        !matches!(self, Self::Number | Self::Connector)
    }
}

#[derive(Clone, Copy, Debug)]
pub struct Meaning {
    pub kind: CaptionKind,
    pub signer: Option<Signer>,
    /// Whether every word is in the caption vocabulary. "Date of acceptance" is not exact.
    pub is_exact: bool,
    /// Whether it says "signatures", as a heading does.
    pub is_plural: bool,
    pub mentions_date: bool,
}

pub fn interpret_tokens(tokens: &[Token]) -> Meaning {
    let kind = classify_without_remark(tokens).unwrap_or_else(|| classify_tokens(tokens));
    let signer = if kind == CaptionKind::Prose {
        find_first_signer(tokens)
    } else {
        find_signer(tokens)
    };
    Meaning {
        kind,
        signer,
        is_exact: match kind {
            CaptionKind::Date => {
                !contains_term(tokens, Term::Acceptance) && !contains_term(tokens, Term::Unknown)
            }
            CaptionKind::Party if is_assent(tokens) => true,
            _ => compute_foreign_weight(tokens) == 0,
        },
        mentions_date: contains_term(tokens, Term::Date),
        is_plural: tokens
            .iter()
            .any(|token| token.term == Term::Signature && token.is_plural),
    }
}

/// Returns the caption that ends a sentence, as in "... of this page. Buyer's initials".
pub fn interpret_ending(tokens: &[Token]) -> Option<Meaning> {
    let last_clause = tokens
        .iter()
        .rposition(|token| token.starts_clause)
        .map(|start| interpret_tokens(&tokens[start..]));
    let last_words = (1..=ENDING_TOKEN_COUNT.min(tokens.len()))
        .rev()
        .map(|length| interpret_tokens(&tokens[tokens.len() - length..]))
        .filter(|meaning| meaning.kind == CaptionKind::Initials);
    last_clause
        .into_iter()
        .chain(last_words)
        .find(|meaning| meaning.is_exact && meaning.kind.is_field())
}

/// Returns whether `tokens` speak of initials, as opposed to an "initial deposit".
pub fn mentions_initials(tokens: &[Token]) -> bool {
    tokens
        .iter()
        .enumerate()
        .any(|(index, token)| match token.term {
            Term::Initials => true,
            Term::Initial => tokens.get(index + 1).is_none_or(|next| {
                next.starts_clause
                    || next.is_parenthesized != token.is_parenthesized
                    || !matches!(
                        next.term,
                        Term::Unknown
                            | Term::Detail
                            | Term::DatePart
                            | Term::Date
                            | Term::AgentSide(_)
                            | Term::Number(1..)
                    )
            }),
            _ => false,
        })
}

/// A remark in parentheses does not change a caption that is clear without it.
fn classify_without_remark(tokens: &[Token]) -> Option<CaptionKind> {
    tokens.iter().find(|token| token.is_parenthesized)?;
    let main_tokens: Vec<Token> = tokens
        .iter()
        .filter(|token| !token.is_parenthesized)
        .copied()
        .collect();
    let kind = classify_tokens(&main_tokens);
    matches!(
        kind,
        CaptionKind::Signature | CaptionKind::Initials | CaptionKind::Name
    )
    .then_some(kind)
}

fn classify_tokens(tokens: &[Token]) -> CaptionKind {
    let has = |term: Term| -> bool { contains_term(tokens, term) };
    let foreign_weight = compute_foreign_weight(tokens);
    let is_caption = foreign_weight <= MAX_FOREIGN_WEIGHT;
    let is_date = asks_for_date(tokens);
    let continues_sentence = tokens
        .last()
        .is_some_and(|token| token.term == Term::Preposition);
    if is_date && is_signing_date(tokens) {
        CaptionKind::Date
    } else if !is_date && asks_for_signature(tokens, foreign_weight) {
        CaptionKind::Signature
    } else if is_role_with_typed_name(tokens) {
        CaptionKind::Party
    } else if foreign_weight >= MIN_PROSE_WEIGHT {
        CaptionKind::Prose
    } else if is_date {
        CaptionKind::Label
    } else if has(Term::Name) {
        CaptionKind::Name
    } else if is_caption && mentions_initials(tokens) {
        CaptionKind::Initials
    } else if is_caption && names_cosigner_with_jurisdiction(tokens) {
        CaptionKind::Party
    } else if has(Term::Detail) {
        CaptionKind::Detail
    } else if !is_caption || continues_sentence {
        CaptionKind::Label
    } else {
        classify_remainder(tokens)
    }
}

/// "Signature of ..." can be any length, and "Place of signature" asks for something else.
fn asks_for_signature(tokens: &[Token], foreign_weight: usize) -> bool {
    let Some(index) = tokens
        .iter()
        .position(|token| token.term == Term::Signature)
    else {
        return foreign_weight == 0 && asks_to_print_and_sign(tokens);
    };
    let is_preceded_by = |term: Term| -> bool { contains_term(&tokens[..index], term) };
    let is_object = is_preceded_by(Term::Preposition)
        && (is_preceded_by(Term::Name) || is_preceded_by(Term::Detail))
        && !is_preceded_by(Term::And);
    let is_short = foreign_weight <= MAX_SIGNATURE_FOREIGN_WEIGHT;
    let is_signature_of = index == 0
        && !tokens[0].is_plural
        && tokens
            .get(1)
            .is_some_and(|next| next.term == Term::Preposition && !next.starts_clause);
    let is_complete = tokens
        .last()
        .is_some_and(|last| !last.term.is_connector() && last.term != Term::Preposition);
    (is_short || is_signature_of && is_complete) && !is_object && !contains_term(tokens, Term::Verb)
}

/// "Print name and sign" does; "Name and title of signer" does not.
fn asks_to_print_and_sign(tokens: &[Token]) -> bool {
    contains_term(tokens, Term::Name)
        && tokens.windows(2).any(|pair| {
            matches!(
                (pair[0].term, pair[1].term),
                (Term::And, Term::Sign) | (Term::Sign, Term::And)
            )
        })
}

/// Classifies a short caption that does not name what its blank is for.
fn classify_remainder(tokens: &[Token]) -> CaptionKind {
    let is_connector = |token: &Token| -> bool { token.term.is_connector() };
    let has_mark = contains_term(tokens, Term::SignatureMark)
        || tokens
            .iter()
            .rfind(|token| !token.is_parenthesized && token.term != Term::Comma)
            .is_some_and(|token| token.term == Term::By);
    let mut known_words = tokens
        .iter()
        .take_while(|token| token.term != Term::Unknown);
    if known_words.any(|token| token.term == Term::Sign) {
        CaptionKind::Signature
    } else if contains_term(tokens, Term::Time) {
        CaptionKind::Time
    } else if has_mark && !contains_term(tokens, Term::Unknown) {
        CaptionKind::SignatureMark
    } else if find_signer(tokens).is_some() {
        CaptionKind::Party
    } else if tokens.iter().all(is_connector) {
        CaptionKind::Connector
    } else if tokens
        .iter()
        .all(|token| is_connector(token) || matches!(token.term, Term::Number(_)))
    {
        CaptionKind::Number
    } else {
        CaptionKind::Label
    }
}

fn compute_foreign_weight(tokens: &[Token]) -> usize {
    tokens
        .iter()
        .map(|token| match token.term {
            Term::Verb => VERB_WEIGHT,
            Term::Unknown
            | Term::Attestation
            | Term::LaterEvent(_)
            | Term::Acceptance
            | Term::Acknowledgement
            | Term::Confirmation
            | Term::Check
            | Term::AuditRecord
            | Term::AuditSubject
            | Term::AuditDetail => 1,
            _ => 0,
        })
        .sum()
}
