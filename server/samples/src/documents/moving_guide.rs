use super::clauses::Clause;
use super::layout::PageLayout;
use crate::form::build_form;

const FORM_NAME: &str = "Moving Guide";

const STEPS: &[Clause] = &[
    Clause {
        heading: "Six weeks before",
        text: "Ask three movers for a written estimate, and book the one that you prefer. Sell or \
            give away whatever you do not want to carry.",
    },
    Clause {
        heading: "Two weeks before",
        text: "Arrange power, water and internet at the new address, and have your mail \
            forwarded. Confirm that your home insurance starts on the day of closing.",
    },
    Clause {
        heading: "The day before",
        text: "Pack one box with bedding, chargers, medicine and coffee, and keep it in your own \
            car.",
    },
    Clause {
        heading: "On the day",
        text: "Photograph the meters, find the main water valve, test the smoke alarms and change \
            the locks.",
    },
];

/// Creates one page of text with nothing to sign.
pub fn create_document_without_fields() -> Vec<u8> {
    let mut layout = PageLayout::new(FORM_NAME, 1, 1);
    layout.add_title(
        FORM_NAME,
        "Four steps to a calm first day in your new home.",
    );
    layout.add_clauses(STEPS);
    build_form(vec![layout.page])
}
