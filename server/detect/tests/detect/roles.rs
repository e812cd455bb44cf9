//! Whose a field is, and when it applies.

use crate::sketch::assert_fields;

#[test]
fn headings_above_two_columns() {
    assert_fields(
        "
        Transferors:                                  Transferees:

        Signature: ________S:s1______________         Signature: ________S:b1______________

        Print name: _________________________         Print name: _________________________

        Signature: ________S:s2______________         Signature: ________S:b2______________
        ",
    );
}

#[test]
fn heading_on_the_previous_page() {
    assert_fields(
        "
        TEXT
        Signed by the landlord
        PAGE
        TOP

        Signature ________S:s1______________________   Date ____D:s1________
        ",
    );
}

#[test]
fn subject_of_the_introducing_paragraph() {
    assert_fields(
        "
        The seller states that these answers are true, and allows every agent to give
        a copy of them to any buyer who is interested in the home.

        Signature ________S:s1______________________   Date ____D:s1________

        The buyer has read these answers and understands that they are not a warranty
        by the seller or by any agent who takes part in the sale.

        Signature ________S:b1______________________   Date ____D:b1________
        ",
    );
}

#[test]
fn printed_name_below_names_the_signer() {
    assert_fields(
        "
        (Signature) By, ________S:b1______________________________   Date: ____D:b1______
             Printed name of Buyer: ______________________________

        (Signature) By, ________S:s1______________________________   Date: ____D:s1______
             Printed name of Seller: _____________________________
        ",
    );
}

#[test]
fn agent_of_a_party_is_another_signer() {
    assert_fields(
        "
        ________S:o1________________   ___D:o1_____    ________S:o2________________   ___D:o2_____
        Buyer's agent                  Date            Agent for the seller           Date
        ",
    );
}

#[test]
fn party_or_their_agent_is_the_party() {
    assert_fields(
        "
        ________S:s1________________________          ________S:b1________________________
        Signature of manager/owner                    Signature of tenant or agent
        ",
    );
}

#[test]
fn either_party_stays_unassigned() {
    assert_fields(
        "
        ________S:?_________________________          ____D:?_________
        Signature of Buyer or Seller                  Date
        ",
    );
}

#[test]
fn numbers_in_captions_set_the_index() {
    assert_fields(
        "
        ________S:b2________________________          ________S:b1________________________
        Co-buyer's signature                          Buyer 1 signature
        ",
    );
}

#[test]
fn each_block_starts_with_the_first_signer() {
    assert_fields(
        "
        ________S:s1________________________          ________S:s2________________________
        Seller's signature                            Seller's signature
        TEXT

        ________S:s1________________________          ________S:s2________________________
        Seller's signature                            Seller's signature
        ",
    );
}

#[test]
fn text_repeated_for_each_signer_does_not_end_the_block() {
    assert_fields(
        "
        Buyer's signature ________S:b1______________________
        Tick here if this person acts for a company or a trust, and attach a copy of the
        document that gives them the authority to do so, unless it has been provided.

        Buyer's signature ________S:b2______________________
        Tick here if this person acts for a company or a trust, and attach a copy of the
        document that gives them the authority to do so, unless it has been provided.
        ",
    );
}

#[test]
fn headings_tell_two_brokers_apart() {
    assert_fields(
        "
        Broker for the buyer

        Broker's signature ________S:o1______________________
        TEXT

        Broker for the seller

        Broker's signature ________S:o2______________________
        ",
    );
}

#[test]
fn block_continues_on_the_next_page() {
    assert_fields(
        "
        FOOTER
        Tenant's signature ________S:b1______________________
        PAGE
        TOP

        Tenant's signature ________S:b2______________________
        ",
    );
}

#[test]
fn one_line_for_several_signers_is_shared() {
    assert_fields(
        "
        ________S:s1*_______________________________          ____D:s1*_______
        Signature(s) of Vendor(s)                             Date
        ",
    );
}

#[test]
fn client_takes_the_side_of_the_title() {
    assert_fields(
        "
        TOP
        Exclusive Listing Agreement
        TEXT
        FOOTER
        ________S:s1________________________          ________S:o1________________________
        Client's signature                            Broker's signature
        ",
    );
}

#[test]
fn acknowledgement_of_the_accepted_offer_applies_later() {
    assert_fields(
        "
        ________S:b1________________________          ________S:s1________________________
        Buyer                                         Seller

        Acknowledgement
        I have received my copy of this accepted agreement.

        ________S:b1!_______________________          ________S:s1!_______________________
        Buyer                                         Seller
        ",
    );
}

#[test]
fn acknowledgement_of_a_disclosure_applies_now() {
    assert_fields(
        "
        ________S:s1________________________
        Seller's signature

        Acknowledgement
        I have received my copy of this disclosure.

        ________S:b1________________________
        Buyer's signature
        ",
    );
}

#[test]
fn only_answer_to_an_offer_applies_now() {
    assert_fields(
        "
        ________S:b1________________________
        Buyer's signature

        Acceptance, counter-offer or rejection

        ________S:s1________________________
        Seller's signature
        ",
    );
}

#[test]
fn rejection_before_the_ordinary_signatures_applies_later() {
    assert_fields(
        "
        Offer rejected by the seller

        ________S:s1!_______________________
        Seller's signature
        PAGE
        ________S:b1________________________          ________S:s1________________________
        Buyer's signature                             Seller's signature
        ",
    );
}

#[test]
fn counter_offer_form_applies_now() {
    assert_fields(
        "
        Counter-offer

        ________S:s1________________________
        Seller's signature
        ",
    );
}

#[test]
fn signed_blanks_are_skipped_and_keep_their_index() {
    assert_fields(
        "
        ____INK_____________________    ____________    ________S:b2_____________    ___D:b2____
        Buyer's signature               Date            Buyer's signature            Date
        FOOTER
        Buyer's initials __INK___  __I:b2__               Seller's initials __I:s1__  __I:s2__
        ",
    );
}

#[test]
fn answered_choice_is_skipped() {
    assert_fields(
        "
        Each buyer initials one:
        __INK_____  __I:b2~@__ I have had ten days in which to inspect the home.

        __________  __I:b2~@__ I have chosen not to inspect the home.
        ",
    );
}
