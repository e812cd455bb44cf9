//! Who a caption or a sentence names.

use itertools::{Itertools, chain};

use super::{Term, Token, contains_term, introduces_principal};

const MAX_SIGNER_NUMBER: u32 = 8;
/// The longest mention of a signer, as in "buyer's and/or seller's designated agent".
const MAX_MENTION_LENGTH: usize = 8;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash)]
pub enum Side {
    Buyer,
    Seller,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash)]
pub enum Party {
    Principal(Side),
    /// A principal whose side only the whole form tells.
    Client,
    /// "Buyer or Seller": the form leaves it open.
    EitherPrincipal,
    Agent(&'static str, Option<Side>),
    Witness,
    Cosigner(&'static str, Option<Side>),
    Third(&'static str, Option<Side>),
}

impl Party {
    pub fn is_usual_signer(self) -> bool {
        !matches!(self, Self::Agent(..) | Self::Third(..))
    }

    pub fn is_principal(self) -> bool {
        matches!(
            self,
            Self::Principal(_) | Self::Client | Self::EitherPrincipal
        )
    }
}

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub struct Signer {
    pub party: Party,
    /// The 2 of "Buyer 2" or "Co-buyer".
    pub number: Option<u32>,
    pub is_plural: bool,
}

/// Returns the signer that a whole caption names.
pub fn find_signer(tokens: &[Token]) -> Option<Signer> {
    let tokens = if introduces_principal(tokens) {
        &tokens[..1]
    } else {
        tokens
    };
    let index = tokens.iter().position(names_party)?;
    Some(Signer {
        party: identify_party(tokens, index),
        number: find_number(tokens, index),
        is_plural: tokens[index].is_plural,
    })
}

/// Returns the first signer that a sentence mentions, which is usually its subject.
pub fn find_first_signer(tokens: &[Token]) -> Option<Signer> {
    let start = tokens.iter().position(names_party)?;
    let length = tokens[start..]
        .iter()
        .take(MAX_MENTION_LENGTH)
        .take_while(|token| {
            names_party(token)
                || matches!(
                    token.term,
                    Term::And | Term::Or | Term::Slash | Term::Filler
                )
        })
        .count();
    find_signer(&tokens[start.saturating_sub(1)..start + length])
}

fn names_party(token: &Token) -> bool {
    matches!(
        token.term,
        Term::Principal(_)
            | Term::Client
            | Term::Agent(_)
            | Term::Witness
            | Term::Cosigner(_)
            | Term::ThirdParty(_)
    )
}

/// "Seller's agent" is an agent, but "Seller or agent" and "Agent/seller" are the seller.
fn identify_party(tokens: &[Token], first_index: usize) -> Party {
    let mentions_side = |side: Side| -> bool {
        contains_term(tokens, Term::Principal(side)) || contains_term(tokens, Term::AgentSide(side))
    };
    let (side, principal) = match (mentions_side(Side::Buyer), mentions_side(Side::Seller)) {
        (true, false) => (Some(Side::Buyer), Party::Principal(Side::Buyer)),
        (false, true) => (Some(Side::Seller), Party::Principal(Side::Seller)),
        (true, true) => (None, Party::EitherPrincipal),
        (false, false) => (None, Party::Client),
    };
    let find_other_party = |tokens_part: &[Token]| -> Option<Party> {
        let is_remark = |token: &Token| -> bool {
            token.is_parenthesized && !tokens[first_index].is_parenthesized
        };
        tokens_part
            .iter()
            .filter(|token| !is_remark(token))
            .find_map(|token| match token.term {
                Term::Agent(title) => Some(Party::Agent(title, side)),
                Term::Cosigner(title) => Some(Party::Cosigner(title, side)),
                Term::ThirdParty(title) => Some(Party::Third(title, side)),
                Term::Witness => Some(Party::Witness),
                _ => None,
            })
    };
    let has_principal_alternative = split_alternatives(tokens).any(|alternative| {
        let names_principal =
            |token: &Token| matches!(token.term, Term::Principal(_) | Term::Client);
        alternative.iter().any(names_principal) && find_other_party(alternative).is_none()
    });
    find_other_party(tokens)
        .filter(|_| !has_principal_alternative)
        .unwrap_or(principal)
}

/// Splits `tokens` at "or" and "/", except that "buyer's/tenant's agent" is one signer.
fn split_alternatives(tokens: &[Token]) -> impl Iterator<Item = &[Token]> {
    let terms = tokens.iter().map(|token| token.term);
    let boundaries = terms.tuple_windows().positions(|window| match window {
        (Term::Principal(_), Term::Slash, Term::Principal(_)) => false,
        (_, separator, _) => matches!(separator, Term::Or | Term::Slash),
    });
    chain!([0], boundaries.map(|index| index + 1), [tokens.len()])
        .tuple_windows()
        .map(|(start, end)| &tokens[start..end])
}

fn find_number(tokens: &[Token], party_index: usize) -> Option<u32> {
    let ordinal = tokens[..party_index]
        .last()
        .and_then(|token| match token.term {
            Term::Ordinal(number) => Some(number),
            _ => None,
        });
    let mut following_terms = tokens[party_index + 1..].iter().map(|token| token.term);
    ordinal.or_else(|| {
        match following_terms
            .find(|term| !matches!(term, Term::Signature | Term::Initials | Term::Number(0)))?
        {
            Term::Number(number @ ..=MAX_SIGNER_NUMBER) => Some(number),
            _ => None,
        }
    })
}
