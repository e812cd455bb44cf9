//! Conventions of signature lines.

use crate::sketch::assert_fields;

#[test]
fn captions_below_separate_lines() {
    assert_fields(
        "
        ________S:b1________________    ____D:b1_____    ________S:s1_____________    ___D:s1____
        Buyer's Signature               Date             Signature of Seller          Date
        ",
    );
}

#[test]
fn bracketed_roles_below_lines() {
    assert_fields(
        "
        ________S:o1_______________    ________S:b1________________           ____D:b1_______
        (Witness)                      (Purchaser)                   (Seal)   (Date)

        ________S:o2_______________    ________S:b2________________           ____D:b2_______
        (Witness)                      (Purchaser)                   (Seal)   (Date)
        ",
    );
}

#[test]
fn bare_roles_below_lines_without_dates() {
    assert_fields(
        "
        TEXT

        ________S:b1______________________          ________S:s1______________________
        Tenant                                      Landlord


        ________S:b2______________________          ________S:s2______________________
        Tenant                                      Landlord
        ",
    );
}

#[test]
fn centred_captions_below_lines() {
    assert_fields(
        "
        ________S:s1__________________________          ______D:s1__________
                      Owner                                     Date
        ",
    );
}

#[test]
fn captions_on_the_left() {
    assert_fields(
        "
        Buyer's signature: ________S:b1______________________  Date: ____D:b1________

        Seller signature ________S:s1________________________  Dated ____D:s1________
        ",
    );
}

#[test]
fn role_on_the_left_with_a_date() {
    assert_fields(
        "
        601   Buyer: ________S:b1___________________________________   Date: ____D:b1________

        602   Buyer: ________S:b2___________________________________   Date: ____D:b2________

        603   Seller: ________S:s1__________________________________   Date: ____D:s1________
        ",
    );
}

#[test]
fn role_on_the_left_after_an_attestation() {
    assert_fields(
        "
        TEXT
        In witness whereof the parties have executed this lease.

        Lessor: ________S:s1___________________     Lessee: ________S:b1___________________

                                                    Lessee: ________S:b2___________________
        ",
    );
}

#[test]
fn captions_on_the_right() {
    assert_fields(
        "
        ________S:b1____________________ Buyer     ____D:b1________ Date

        ________S:s1____________________ (Seller) ____D:s1________ (Date)
        ",
    );
}

#[test]
fn captions_above_lines() {
    assert_fields(
        "
        Tenant name

        ________________________________________

        Tenant signature

        ________S:b1____________________________

        Date

        ____D:b1____________
        ",
    );
}

#[test]
fn column_headings_above_several_lines() {
    assert_fields(
        "
        Tenant signature                            Date

        ________S:b1____________________            ____D:b1________

        ________S:b2____________________            ____D:b2________
        ",
    );
}

#[test]
fn one_heading_above_a_grid_of_lines() {
    assert_fields(
        "
        Signature of owners:

        ________S:s1______________________     ________S:s2______________________

        ________S:s3______________________     ________S:s4______________________
        ",
    );
}

#[test]
fn one_rule_with_several_captions() {
    assert_fields(
        "
        _______________________________________________________________________________________
        BACK
        ^^^^^^^^S:b1^^^^^^^^^^^^^^^^^^^^^^^^^^^^   ^^^D:b1^^^^^
        Buyer's signature                          Date          Time        Address
        ",
    );
}

#[test]
fn one_rule_for_two_signers() {
    assert_fields(
        "
        _______________________________________________________________________________________
        BACK
        ^^^^^^^^S:s1^^^^^^^^^^^^^^^^^   ^^^D:s1^^^^   ^^^^^^^^S:b1^^^^^^^^^^^^^^^^   ^^^D:b1^^^
        Seller                              Date      Purchaser                            Date
        ",
    );
}

#[test]
fn one_caption_for_a_signature_and_its_date() {
    assert_fields(
        "
        __________________________________________________
        BACK
        ^^^^^^^^S:b1^^^^^^^^^^^^^^^^^^^^^^^   ^^^^D:b1^^^^
        Buyer's signature and date
        ",
    );
}

#[test]
fn request_for_a_name_beside_the_caption() {
    assert_fields(
        "
        (x)________________________________________________________________________________
        BACK
           ^^^^^S:b1^^^^^^^^^^^^^^^^^^^^^^^^^^^^^^^^^^^^^^^^^^^^^^^^^^^^^^^^   ^^^^D:b1^^^^
           Buyer's signature  Print name here                                    Date
        ",
    );
}

#[test]
fn numbered_lines_under_a_heading() {
    assert_fields(
        "
        Signature of tenants

        1. ________S:b1______________________   Date ____D:b1________

        2. ________S:b2______________________   Date ____D:b2________
        ",
    );
}

#[test]
fn witnesses_beside_the_parties() {
    assert_fields(
        "
        In witness whereof the parties have signed.

        Witnesses:                                    Landlord:

        ________S:o1______________________            ________S:s1______________________

        ________S:o2______________________            Print name: ______________________
        ",
    );
}

#[test]
fn checkboxes_typed_as_parentheses_do_not_divide_a_caption() {
    assert_fields(
        "
        _________________S:?____________________
        ( ) Buyer ( ) Seller Signature
        ",
    );
}
