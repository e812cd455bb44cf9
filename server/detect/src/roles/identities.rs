//! The role, index and label by which Field review knows a signer.

use std::collections::HashMap;

use super::numbering::{SignerPosition, normalize_party};
use crate::field::Field;
use crate::language::{Party, Side};
use crate::spatial::find_minimum;
use crate::{FieldType, Role};

/// A row has at most this many fields on either side of a witness.
const MAX_ROW_OFFSET: usize = 3;

#[derive(Clone)]
pub struct Identity {
    pub role: Role,
    pub index: u32,
    pub label: Option<String>,
    pub is_shared: bool,
}

/// One person who is neither buyer nor seller.
#[derive(Clone, Copy, PartialEq, Eq, Hash)]
enum OtherSigner {
    WitnessFor(Side, u32),
    Numbered(Party, u32),
}

#[derive(Default)]
struct OtherSigners {
    identities: HashMap<OtherSigner, Identity>,
    label_counts: HashMap<String, u32>,
}

impl OtherSigners {
    /// Returns the identity of `signer`. A new signer with a label that is in use gets a number.
    fn get_identity(&mut self, signer: OtherSigner, label: String) -> Identity {
        let index = self.identities.len() as u32 + 1;
        let identity = self.identities.entry(signer).or_insert_with(|| {
            let count = self.label_counts.entry(label.clone()).or_default();
            *count += 1;
            let label = if *count > 1 {
                format!("{label} {count}")
            } else {
                label
            };
            Identity {
                role: Role::Other,
                index,
                label: Some(label),
                is_shared: false,
            }
        });
        identity.clone()
    }
}

pub fn create_identities(fields: &[Field], positions: &[SignerPosition]) -> Vec<Option<Identity>> {
    let mut other_signers = OtherSigners::default();
    let mut create_identity = |index: usize| -> Option<Identity> {
        let SignerPosition { number, is_shared } = positions[index];
        let party = fields[index].get_party()?;
        let numbered = OtherSigner::Numbered(normalize_party(party), number);
        Some(match party {
            Party::Client | Party::EitherPrincipal => return None,
            Party::Principal(side) => Identity {
                role: convert_to_role(side),
                index: number,
                label: None,
                is_shared,
            },
            Party::Agent(title, side)
            | Party::Cosigner(title, side)
            | Party::Third(title, side) => {
                other_signers.get_identity(numbered, format_label(title, side))
            }
            Party::Witness => match find_witnessed_signer(index, fields, positions) {
                Some((side, number)) => {
                    let label = format!("Witness for {} {number}", format_side(side));
                    other_signers.get_identity(OtherSigner::WitnessFor(side, number), label)
                }
                None => other_signers.get_identity(numbered, "Witness".to_owned()),
            },
        })
    };
    (0..fields.len()).map(&mut create_identity).collect()
}

/// Returns the side and number of the nearest buyer or seller who signs in the witness's row.
fn find_witnessed_signer(
    witness_index: usize,
    fields: &[Field],
    positions: &[SignerPosition],
) -> Option<(Side, u32)> {
    let witness = &fields[witness_index];
    let nearby_fields = fields
        .iter()
        .zip(positions)
        .take(witness_index + MAX_ROW_OFFSET + 1)
        .skip(witness_index.saturating_sub(MAX_ROW_OFFSET));
    let candidates = nearby_fields.filter_map(|(field, position)| match field.get_party()? {
        Party::Principal(side)
            if field.field_type == FieldType::Signature && field.is_in_row_with(witness) =>
        {
            Some((
                side,
                position.number,
                (field.blank.bounds.center_x() - witness.blank.bounds.center_x()).abs(),
            ))
        }
        _ => None,
    });
    find_minimum(candidates, |(.., distance)| *distance).map(|(side, number, _)| (side, number))
}

fn convert_to_role(side: Side) -> Role {
    match side {
        Side::Buyer => Role::Buyer,
        Side::Seller => Role::Seller,
    }
}

fn format_side(side: Side) -> &'static str {
    match side {
        Side::Buyer => "Buyer",
        Side::Seller => "Seller",
    }
}

fn format_label(title: &str, side: Option<Side>) -> String {
    match side {
        Some(side) => format!("{}'s {}", format_side(side), title.to_lowercase()),
        None => title.to_owned(),
    }
}
