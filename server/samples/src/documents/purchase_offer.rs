use super::clauses::OFFER_CLAUSES;
use super::layout::PageLayout;
use super::signing_blocks::SIGNATURE_ROW_HEIGHT;
use super::{BUYER_NAMES, PROPERTY_ADDRESS, SELLER_NAMES};
use crate::form::build_form;

const FORM_NAME: &str = "Offer to Purchase";
/// Two blocks, each with a heading, one line of text and two signature rows.
const SIGNATURE_BLOCKS_HEIGHT: f64 = 2.0 * (52.0 + 2.0 * SIGNATURE_ROW_HEIGHT);

/// Creates an offer between two buyers and two sellers. Each of the four initials every footer, and
/// on the last page has a signature, a date and a witness line.
pub fn create_purchase_offer(page_count: u32) -> Vec<u8> {
    let mut clauses = (1..).zip(OFFER_CLAUSES.iter().cycle()).peekable();
    let pages = (1..=page_count).map(|page_number| {
        let is_last_page = page_number == page_count;
        let reserved_height = if is_last_page {
            SIGNATURE_BLOCKS_HEIGHT
        } else {
            0.0
        };
        let mut layout = PageLayout::new(FORM_NAME, page_number, page_count);
        if page_number == 1 {
            add_introduction(&mut layout);
        }
        while let Some((number, clause)) =
            clauses.next_if(|(_, clause)| layout.has_room_for(clause, reserved_height))
        {
            layout.add_clause(number, clause);
        }
        if is_last_page {
            add_signature_block(
                &mut layout,
                "Buyer",
                "Offer",
                "We offer to buy the Property on these terms.",
            );
            add_signature_block(
                &mut layout,
                "Seller",
                "Acceptance",
                "We agree to sell the Property on these terms.",
            );
        }
        layout.add_initials_footer();
        layout.page
    });
    build_form(pages.collect())
}

fn add_introduction(layout: &mut PageLayout) {
    layout.add_title(
        FORM_NAME,
        "Residential property. Once accepted, this offer is a binding contract.",
    );
    layout.add_summary(&[
        ("Property", PROPERTY_ADDRESS),
        ("Purchase price", "$512,000"),
        ("Buyers", BUYER_NAMES),
        ("Deposit", "$25,000"),
        ("Sellers", SELLER_NAMES),
        ("Closing date", "45 days after acceptance"),
    ]);
}

fn add_signature_block(layout: &mut PageLayout, role: &str, heading: &str, statement: &str) {
    layout.add_section_heading(heading);
    layout.add_paragraph(statement);
    let caption = format!("{role}'s signature");
    for _ in 0..2 {
        layout.add_signature_row(&[(&caption, 2.2), ("Date", 1.0), ("Witness", 1.7)]);
    }
}
