use super::clauses::Clause;
use super::layout::PageLayout;
use super::{BUYER_NAMES, PROPERTY_ADDRESS, SELLER_NAMES};
use crate::form::build_form;

const FORM_NAME: &str = "Amendment to Offer";

const CLAUSES: &[Clause] = &[
    Clause {
        heading: "Price",
        text: "The purchase price is reduced from $512,000 to $507,500, because the inspection \
            found that the water heater needs to be replaced.",
    },
    Clause {
        heading: "Repairs",
        text: "Before closing, the Sellers will have a licensed electrician ground the three \
            outlets in the garage, and will give the Buyers a copy of the invoice.",
    },
    Clause {
        heading: "Other terms",
        text: "The inspection condition is satisfied. All other terms of the contract stay the \
            same.",
    },
];

/// Creates a one-page amendment that two buyers and two sellers sign and date. Its last block, in
/// which the sellers reject it, applies only later.
pub fn create_amendment() -> Vec<u8> {
    let mut layout = PageLayout::new(FORM_NAME, 1, 1);
    layout.add_title(
        FORM_NAME,
        "The parties agree to change their accepted offer as follows.",
    );
    layout.add_summary(&[
        ("Property", PROPERTY_ADDRESS),
        ("New purchase price", "$507,500"),
        ("Buyers", BUYER_NAMES),
        ("Sellers", SELLER_NAMES),
    ]);
    layout.add_clauses(CLAUSES);
    layout.add_section_heading("Agreement");
    layout.add_paragraph("This amendment takes effect when all parties have agreed to it.");
    layout.add_party_signatures();
    layout.add_section_heading("Rejection");
    layout.add_paragraph("The Sellers reject this amendment. The contract continues unchanged.");
    layout.add_signature_pair("Seller");
    build_form(vec![layout.page])
}
