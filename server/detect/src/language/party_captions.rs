//! Captions that name only a signer although they have other words.

use itertools::Itertools;

use super::{Term, Token, contains_term};

const MAX_NAME_TOKEN_COUNT: usize = 7;

/// Returns whether `tokens` read like "Notary Public in and for the State".
pub fn names_cosigner_with_jurisdiction(tokens: &[Token]) -> bool {
    let mut terms = tokens
        .iter()
        .map(|token| token.term)
        .filter(|&term| term != Term::Filler);
    matches!(
        terms.next_tuple(),
        Some((Term::Cosigner(_), Term::Preposition | Term::Comma))
    )
}

/// Returns whether `tokens` are a role and a name after a colon: "Landlord: Elm Management".
pub fn introduces_principal(tokens: &[Token]) -> bool {
    matches!(tokens, [role, name, ..] if matches!(role.term, Term::Principal(_))
        && name.term == Term::Unknown
        && name.starts_clause
        && !name.is_parenthesized)
}

/// Returns whether `tokens` read like "Harold James Linden, Seller".
pub fn is_role_with_typed_name(tokens: &[Token]) -> bool {
    let [name @ .., separator, role] = tokens else {
        return false;
    };
    matches!(
        (separator.term, role.term),
        (Term::Comma, Term::Principal(_))
    ) && name.len() <= MAX_NAME_TOKEN_COUNT
        && name
            .iter()
            .all(|token| matches!(token.term, Term::Unknown | Term::Number(0) | Term::And))
}

/// Returns whether `tokens` read like "Agreed and accepted by the seller".
pub fn is_assent(tokens: &[Token]) -> bool {
    use Term::*;
    contains_term(tokens, By)
        && tokens.iter().all(|token| {
            matches!(
                token.term,
                Attestation | Acceptance | Acknowledgement | By | And | Preposition | Principal(_)
            )
        })
}
