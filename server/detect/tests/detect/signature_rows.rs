//! Signatures that share a row with other blanks.

use crate::sketch::assert_fields;

#[test]
fn agent_sentence_then_by() {
    assert_fields(
        "
        Agent (Broker representing Seller) ___________________ By ________S:o1__________ Date __D:o1____
                                            (Please print)        (Licensee or Broker Signature)
        ",
    );
}

#[test]
fn two_signers_and_dates_in_a_row() {
    assert_fields(
        "
        Seller ______S:s1___________ Date __D:s1_____  Buyer ______S:b1___________ Date __D:b1_____
        Seller ______S:s2___________ Date __D:s2_____  Buyer ______S:b2___________ Date __D:b2_____
        ",
    );
}

#[test]
fn role_with_print_and_sign_columns() {
    assert_fields(
        "
        Print name                    Signature                        Date

        Buyer: __________________     ________S:b1________________     ___D:b1______

        Seller: _________________     ________S:s1________________     ___D:s1______
        ",
    );
}

#[test]
fn line_then_role_colon() {
    assert_fields(
        "
        TEXT

        ________S:s1______________________     ____D:s1________
        Landlord:                              Date:

        ________S:b1______________________     ____D:b1________
        Tenant:                                Date:
        ",
    );
}

#[test]
fn date_on_the_caption_line() {
    assert_fields(
        "
        ________S:b1______________________          ________S:s1______________________
        Buyer                                       Seller
        Date: ____D:b1__________                    Date: ____D:s1__________
        ",
    );
}

#[test]
fn numbered_signature_with_name_and_date_below() {
    assert_fields(
        "
        ________S:b1______________________________     ________S:s1______________________________
        1 Buyer's Signature                            1 Seller's Signature

        ____________________________   __D:b1_____     ____________________________   __D:s1_____
        Print or Type Name             Date            Print or Type Name             Date

        __________________________________________     __________________________________________
        Buyer's Address for Receiving Notice           Seller's Address for Receiving Notice
        ",
    );
}

#[test]
fn broker_names_after_signatures() {
    assert_fields(
        "
        Seller: ________S:s1__________________________________   Date: ____D:s1________

        Buyer's address for notices                 Seller's address for notices
        __________________________________          __________________________________
        __________________________________          __________________________________
        The brokers who are named below are the only ones to be paid under this contract.

        __________________________________          __________________________________
        Cooperating Sales Associate, if any         Listing Sales Associate

        __________________________________          __________________________________
        Cooperating Broker, if any                  Listing Broker
        ",
    );
}

#[test]
fn residents_sign_below() {
    assert_fields(
        "
        Resident or Residents (all sign below)        Owner or Owner's Representative

        ________S:b1______________________            ________S:s1______________________

        ________S:b2______________________
        ",
    );
}

#[test]
fn initials_beside_signature() {
    assert_fields(
        "
        Tenant signature ________S:b1______________   Initials __I:b1*__   Date ___D:b1_____
        ",
    );
}

#[test]
fn acceptance_sentence_with_role_below() {
    assert_fields(
        "
        Accepted this _____ day of ______________, 20____        ________S:s1________________
                                                                 Seller
        ",
    );
}

#[test]
fn phone_beside_signature() {
    assert_fields(
        "
        ________S:b1______________________          ____________________
        Buyer                                       Phone
        In witness of this the parties sign.

        ________S:s1______________________          ____________________
        Seller                                      Phone
        ",
    );
}

#[test]
fn one_caption_before_two_lines() {
    assert_fields(
        "
        Buyer signature:    ________S:b1______________    ________S:b2______________

        Date:               ________D:b1______________    ________D:b2______________
        ",
    );
}

#[test]
fn line_number_before_a_bare_line() {
    assert_fields(
        "
        31  The undersigned have executed this lease.
        32  Tenant: Maria Santos

        33  ________S:b1______________________
        ",
    );
}
