//! Names and contact details among signatures.

use crate::sketch::assert_fields;

#[test]
fn cross_before_a_printed_name() {
    assert_fields(
        "
        X ________S:s1______________________
          Seller's signature

        X __________________________________
          Seller's printed name
        ",
    );
}

#[test]
fn brokers_named_after_the_signatures() {
    assert_fields(
        "
        Buyer's signature ________S:b1______________________

        ______________________________          ______________________________
        Cooperating broker                      Listing broker
        ",
    );
}

#[test]
fn name_and_title_of_the_signer() {
    assert_fields(
        "
        ________S:s1______________________________
        Owner's signature

        __________________________________________
        Name and title of signatory
        ",
    );
}

#[test]
fn firm_name_above_the_signature_of_its_agent() {
    assert_fields(
        "
        Firm: ______________________________

        Agent signature: ________S:o1_______________
        Date: ____D:o1________
        ",
    );
}

#[test]
fn witness_name_starts_the_next_block() {
    assert_fields(
        "
        Tenant
        Full name: ______________________________

        Signature: ________S:b1__________________
        Witness name: ___________________________

        Witness signature: ________S:o1__________
        ",
    );
}

#[test]
fn date_after_several_contact_details() {
    assert_fields(
        "
        Buyer's signature: ________S:b1______________
        Name: ______________________________
        Address: ___________________________
        City: ______________________________
        Phone: _____________________________
        Fax: _______________________________
        Email: _____________________________
        Title: _____________________________
        Date: ____D:b1________
        ",
    );
}

#[test]
fn broker_name_beside_another_signers_date() {
    assert_fields(
        "
        Broker ______________________    Owner ______S:s1__________   Date ___D:s1____
        ",
    );
}

#[test]
fn seal_mark_does_not_caption_the_line_below() {
    assert_fields(
        "
        Borrower ______S:b1__________ (Seal)

                                ______________________
        ",
    );
}
