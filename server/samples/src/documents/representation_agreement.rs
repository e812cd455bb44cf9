use super::BUYER_NAMES;
use super::clauses::Clause;
use super::layout::PageLayout;
use crate::form::build_form;

const FORM_NAME: &str = "Buyer Representation Agreement";

const CLAUSES: &[Clause] = &[
    Clause {
        heading: "Appointment",
        text: "The Buyers appoint Harborline Realty as their only brokerage for the purchase of a \
            home in Fairhaven and the surrounding county. They confirm that no other brokerage \
            represents them.",
    },
    Clause {
        heading: "What the brokerage will do",
        text: "The brokerage will search for suitable homes, arrange showings, explain recent \
            sales nearby, prepare and negotiate offers, and keep the Buyers informed until \
            closing.",
    },
    Clause {
        heading: "What the Buyers will do",
        text: "The Buyers will refer every home that interests them to the brokerage, give \
            accurate information about their finances, and say at open houses that they are \
            represented.",
    },
    Clause {
        heading: "Fee",
        text: "The fee is 2.5% of the purchase price and is due at closing. It was freely \
            negotiated. Any amount that the other side pays to the brokerage reduces what the \
            Buyers owe.",
    },
    Clause {
        heading: "Confidentiality",
        text: "The brokerage will not reveal the budget or the motives of the Buyers without \
            their permission, during this agreement or after it, unless the law requires it.",
    },
    Clause {
        heading: "Other clients",
        text: "The brokerage may represent other people who are interested in the same home. If \
            that happens, it will say so promptly and will not share the terms of one offer \
            with another client.",
    },
];

/// Creates a two-page agreement that two buyers and their broker sign and date. The buyers share
/// one initials box in each footer.
pub fn create_representation_agreement() -> Vec<u8> {
    let mut terms = PageLayout::new(FORM_NAME, 1, 2);
    terms.add_title(FORM_NAME, "How we work for you, and how we are paid.");
    terms.add_summary(&[
        ("Buyers", BUYER_NAMES),
        ("Brokerage", "Harborline Realty"),
        ("Term", "90 days"),
        ("Fee", "2.5% of the purchase price"),
    ]);
    terms.add_clauses(CLAUSES);
    terms.add_shared_initials_footer();

    let mut signatures = PageLayout::new(FORM_NAME, 2, 2);
    signatures.add_section_heading("Ending this agreement");
    signatures.add_paragraph(
        "Either side may end this agreement with seven days of written notice. The fee is still \
         due if, within 60 days after that, the Buyers agree to buy a home that the brokerage \
         showed to them.",
    );
    signatures.add_section_heading("Signatures");
    signatures.add_paragraph("We have read this agreement and accept its terms.");
    signatures.add_signature_pair("Buyer");
    signatures.add_signature_row(&[
        ("Broker's signature", 2.0),
        ("Date", 1.0),
        ("Licence number", 3.2),
    ]);
    signatures.add_shared_initials_footer();
    build_form(vec![terms.page, signatures.page])
}
