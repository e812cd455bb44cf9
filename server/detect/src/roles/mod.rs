//! Stage 6: whose each field is, and when it applies.

mod context;
mod identities;
mod numbering;
mod sections;

pub use identities::Identity;

use crate::field::Field;
use crate::page::Page;

/// Completes `fields`, which are in reading order, and returns the signer of each.
pub fn assign_roles(fields: &mut [Field], pages: &[Page]) -> Vec<Option<Identity>> {
    context::infer_missing_signers(fields, pages);
    context::infer_agent_sides(fields, pages);
    context::resolve_clients(fields, pages);
    sections::assign_sections(fields, pages);
    identities::create_identities(fields, &numbering::number_signers(fields, pages))
}
