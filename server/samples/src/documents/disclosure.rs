use super::PROPERTY_ADDRESS;
use super::clauses::Clause;
use super::layout::PageLayout;
use crate::form::build_form;

const FORM_NAME: &str = "Property Disclosure";

const CLAUSES: &[Clause] = &[
    Clause {
        heading: "Water and drainage",
        text: "Rain entered the north corner of the basement once, six years ago. The downspout \
            was rerouted that spring, and the basement has been dry since.",
    },
    Clause {
        heading: "Paint and materials",
        text: "The house was built in 1962 and may contain lead paint under newer coats. The \
            Sellers have no test results and know of no asbestos.",
    },
    Clause {
        heading: "Heating and roof",
        text: "The furnace is four years old and is serviced every autumn. The roof was replaced \
            nine years ago.",
    },
];

/// Creates a one-page disclosure. Each of two buyers initials one statement and then one of two
/// alternatives; two buyers and two sellers sign and date.
pub fn create_disclosure() -> Vec<u8> {
    let mut layout = PageLayout::new(FORM_NAME, 1, 1);
    layout.add_title(
        FORM_NAME,
        "What the Sellers know about the home. This statement is not a warranty.",
    );
    layout.add_summary(&[("Property", PROPERTY_ADDRESS), ("Year built", "1962")]);
    layout.add_clauses(CLAUSES);
    layout.add_section_heading("Buyers' statements (initial)");
    layout.add_initialled_statement("The Buyers have read this disclosure and kept a copy of it.");
    layout.add_section_heading("Lead test (each Buyer initials one)");
    layout.add_initialled_statement(
        "I have received ten days in which to test the home for lead; or",
    );
    layout.add_initialled_statement("I have waived the opportunity to test the home for lead.");
    layout.add_section_heading("Signatures");
    layout.add_paragraph("Each of us confirms that our statements above are accurate.");
    layout.add_party_signatures();
    build_form(vec![layout.page])
}
