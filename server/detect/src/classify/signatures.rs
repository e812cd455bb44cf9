//! Signatures: wide blanks whose caption or surroundings ask for one.

use super::surroundings::Surroundings;
use crate::FieldType;
use crate::blanks::BlankStyle;
use crate::captions::{CaptionedBlank, get_kind};
use crate::field::{Evidence, Field};
use crate::language::{CaptionKind, MANAGER_TITLE, Party};
use crate::page::Page;

const MIN_CAPTIONED_WIDTH: f64 = 45.0;
pub const MIN_SIGNATURE_WIDTH: f64 = 80.0;
pub const MIN_UNEXPLAINED_HEIGHT: f64 = 13.0;

pub fn find_signatures(page: &Page) -> impl Iterator<Item = Field> {
    page.blanks.iter().filter_map(|captioned| {
        let evidence = assess_evidence(captioned, &Surroundings::new(captioned, page))?;
        Some(Field {
            signer: captioned
                .get_signer()
                .filter(|_| !is_signed_by_officer(captioned)),
            ..Field::new(page, FieldType::Signature, captioned, evidence)
        })
    })
}

/// "By:" over "Robin Hale, Manager" is signed for the party that heads the block.
fn is_signed_by_officer(captioned: &CaptionedBlank) -> bool {
    get_kind(captioned.left) == Some(CaptionKind::SignatureMark)
        && captioned
            .below
            .is_some_and(|below| !below.meaning.is_exact || below.has_colon)
        && captioned
            .get_signer()
            .is_some_and(|signer| signer.party == Party::Agent(MANAGER_TITLE, None))
}

fn assess_evidence(captioned: &CaptionedBlank, surroundings: &Surroundings) -> Option<Evidence> {
    use CaptionKind::*;
    let blank = captioned.blank;
    // "Name:" below a line is followed by the name, so it does not say what the line is for.
    let is_above_name =
        captioned.left.is_none() && captioned.below.is_some_and(|caption| caption.has_colon);
    match captioned.get_kind() {
        _ if blank.bounds.width() < MIN_CAPTIONED_WIDTH => None,
        _ if blank.style == BlankStyle::TopEdge && !surroundings.has_date_in_row() => None,
        Some(Signature)
            if surroundings.is_heading_rule() || surroundings.is_table_of_contents() =>
        {
            None
        }
        Some(Signature) => Some(Evidence::Explicit),
        _ if blank.bounds.width() < MIN_SIGNATURE_WIDTH => None,
        Some(SignatureMark) => assess_marked_blank(captioned, surroundings),
        None | Some(Party | Label | Prose) if blank.has_signature_widget => {
            Some(Evidence::Convention)
        }
        Some(Party) => assess_party_blank(captioned, surroundings),
        None | Some(Label) => assess_unexplained_blank(captioned, surroundings),
        Some(Name) if is_above_name => assess_unexplained_blank(captioned, surroundings),
        _ => None,
    }
}

/// "Received by" can ask for a name, unlike a bare "By" or "X".
fn assess_marked_blank(
    captioned: &CaptionedBlank,
    surroundings: &Surroundings,
) -> Option<Evidence> {
    if captioned.is_in_sentence() && !surroundings.has_date_in_row()
        || surroundings.continues_sentence()
        || surroundings.is_detail_of_signature()
    {
        None
    } else if captioned.has_exact_caption() {
        Some(Evidence::Convention)
    } else if surroundings.has_row_neighbor(CaptionKind::Signature) {
        None
    } else if surroundings.has_date_in_row() {
        Some(Evidence::Context)
    } else {
        Some(Evidence::Position)
    }
}

/// A blank with only a role for a caption is for a signature or for a name.
fn assess_party_blank(captioned: &CaptionedBlank, surroundings: &Surroundings) -> Option<Evidence> {
    let party = captioned.get_signer()?.party;
    let has_date = if party.is_usual_signer() || has_role_below(captioned) {
        surroundings.has_date_in_row()
    } else {
        surroundings.has_adjacent_date()
    };
    let is_like_name = captioned.is_in_sentence()
        || surroundings.is_defined_term()
        || surroundings.is_in_preamble();
    if surroundings.has_explicit_sibling(party)
        || surroundings.is_row_header()
        || is_like_name && !(has_date && has_role_below(captioned))
    {
        None
    } else if !has_date {
        assess_undated_party_blank(captioned, party, surroundings)
    } else if captioned.has_exact_caption() {
        Some(Evidence::Convention)
    } else {
        // "Seller credit" on the left of a blank names no signer, but "Priya Nair, Seller" below it does.
        (has_role_below(captioned) || !party.is_principal()).then_some(Evidence::Context)
    }
}

/// Forms name agents, lawyers and lenders far more often than they ask them to sign.
fn assess_undated_party_blank(
    captioned: &CaptionedBlank,
    party: Party,
    surroundings: &Surroundings,
) -> Option<Evidence> {
    let is_exact = captioned.has_exact_caption();
    let is_below = has_role_below(captioned);
    let usually_signs = party.is_usual_signer();
    let is_in_contact_row = surroundings.has_row_neighbor(CaptionKind::Detail);
    if !is_exact && !is_below || surroundings.is_divider() || surroundings.is_header_cell() {
        return None;
    }
    if is_below && is_exact && usually_signs && !is_in_contact_row {
        return Some(Evidence::Convention);
    }
    let is_in_signing_block = party == Party::Witness
        || surroundings.has_attestation()
        || party.is_principal() && !is_in_contact_row && surroundings.follows_last_clause();
    let heads_contact_block = surroundings.has_blank_below(CaptionKind::Detail)
        && !surroundings.has_blank_below(CaptionKind::Name);
    let is_dated = surroundings.has_date_in_block() && !is_in_contact_row;
    if is_dated && (usually_signs || is_in_signing_block)
        || usually_signs && is_in_signing_block && (is_below || !heads_contact_block)
    {
        Some(Evidence::Context)
    } else {
        // "Listing broker" and "Buyer's agent" head the contact details that follow the signatures.
        let is_contact = is_in_contact_row
            || matches!(party, Party::Agent(_, Some(_)) | Party::Third(_, Some(_)))
                && !surroundings.is_isolated();
        (is_below && (is_exact && usually_signs || is_in_signing_block && !is_contact))
            .then_some(Evidence::Position)
    }
}

/// After an attestation, a line without a known caption is the signature that a date beside it or
/// a role in its column lacks.
fn assess_unexplained_blank(
    captioned: &CaptionedBlank,
    surroundings: &Surroundings,
) -> Option<Evidence> {
    let is_signature = captioned.blank.style == BlankStyle::Line
        && captioned.blank.bounds.height() >= MIN_UNEXPLAINED_HEIGHT
        && !captioned.is_in_sentence()
        && !surroundings.is_divider()
        && (surroundings.has_unexplained_date() || surroundings.has_unexplained_role())
        && !surroundings.has_signature_below()
        && !surroundings.is_in_preamble()
        && surroundings.has_attestation();
    is_signature.then_some(Evidence::Position)
}

fn has_role_below(captioned: &CaptionedBlank) -> bool {
    get_kind(captioned.below) == Some(CaptionKind::Party)
}
