//! Captions that ask for a date, and those among them that can mean the date of signing.

use super::{Term, Token, contains_term};

/// "Date of signature" and "Signature date" ask for a date; "Signature and date" does not.
pub fn asks_for_date(tokens: &[Token]) -> bool {
    let date_part_count = tokens
        .iter()
        .filter(|token| token.term == Term::DatePart)
        .count();
    let date_index = tokens.iter().position(|token| {
        matches!(token.term, Term::Date | Term::DateFormat)
            || token.term == Term::DatePart && date_part_count == 3
    });
    let signature_index = tokens.iter().position(|token| {
        matches!(
            token.term,
            Term::Signature | Term::Sign | Term::Initials | Term::Initial | Term::Principal(_)
        )
    });
    match (date_index, signature_index) {
        (Some(date_index), Some(signature_index)) if signature_index < date_index => {
            !tokens[date_index - 1].term.is_connector()
        }
        _ => date_index.is_some(),
    }
}

/// Any word that is not known to be harmless can make a date a term of the contract. The
/// exception is the one word that names what is signed, as in "Date offer signed".
pub fn is_signing_date(tokens: &[Token]) -> bool {
    use Term::*;
    let is_harmless = |token: &Token| -> bool {
        match token.term {
            Date | DateFormat | DatePart | Time | Number(_) | Preposition | By => true,
            Signature | Sign | Initials | Attestation | Acceptance | Acknowledgement => true,
            Principal(_) | Client | Agent(_) | Witness => true,
            // "Date and place of signing".
            Detail => contains_term(tokens, And) && contains_term(tokens, Attestation),
            Filler | Condition => token.is_parenthesized,
            term => term.is_connector(),
        }
    };
    let is_part_of_sentence = [tokens.first(), tokens.last()]
        .into_iter()
        .flatten()
        .any(|token| matches!(token.term, Preposition | By));
    let max_unknown_count =
        usize::from(contains_term(tokens, Sign) || contains_term(tokens, Acceptance));
    let unknown_count = tokens.iter().filter(|token| token.term == Unknown).count();
    unknown_count <= max_unknown_count
        && tokens
            .iter()
            .all(|token| token.term == Unknown || is_harmless(token))
        && !is_part_of_sentence
}
