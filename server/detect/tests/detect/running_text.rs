//! Blanks within sentences whose words also occur in captions.

use crate::content::detect_in_content;
use crate::sketch::assert_fields;

#[test]
fn end_of_a_sentence_is_no_caption() {
    assert_fields(
        "
        TEXT
        original signature. The sum of ______________________ is due at closing.
        ",
    );
}

#[test]
fn number_of_days_at_the_start_of_a_line() {
    assert_fields(
        "
        Each change must be initialed by the buyer, who shall deliver the deposit within
        ______ days after the contract has been made.
        ",
    );
}

#[test]
fn by_between_two_blanks_of_a_sentence() {
    assert_fields(
        "
        This instrument was acknowledged before me on ______________ by ________________________
        ",
    );
}

#[test]
fn lower_case_by_on_the_last_line_of_a_sentence() {
    let content = "BT /F1 10 Tf 72 400 Td \
        (The seller states that the septic tank was last pumped and inspected) Tj \
        0 -12 Td (by ______________________.) Tj ET";

    assert_eq!(detect_in_content(content), "");
}

#[test]
fn date_of_an_event_beside_initials() {
    assert_fields(
        "
        Agent initials __I:o1__  Offer presented on ______________ (date)
        ",
    );
}
