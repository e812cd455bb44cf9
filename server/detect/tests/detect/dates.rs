//! Which dates are signing dates, and whose.

use crate::sketch::assert_fields;

#[test]
fn date_before_the_signature() {
    assert_fields(
        "
        Date ____D:b1______  Buyer ________S:b1______________________________
        (Print name) ________________________________________________________

        Date ____D:b2______  Buyer ________S:b2______________________________
        ",
    );
}

#[test]
fn dates_before_signatures_in_two_columns() {
    assert_fields(
        "
        ___D:b1_____   ________S:b1_______________    ___D:s1_____   ________S:s1_______________
        Date           Buyer                          Date           Seller
        ",
    );
}

#[test]
fn date_above_the_signature() {
    assert_fields(
        "
        Date: ____D:b1____________                    Date: ____D:s1____________

        Buyer ________S:b1__________________          Seller ________S:s1__________________

        Date: ____D:b2____________                    Date: ____D:s2____________

        Buyer ________S:b2__________________          Seller ________S:s2__________________
        ",
    );
}

#[test]
fn date_beside_the_printed_name() {
    assert_fields(
        "
        Tenant:

        Sign: ________S:b1____________________

        Print: _______________________________  Date: ____D:b1________
        ",
    );
}

#[test]
fn format_as_the_caption() {
    assert_fields(
        "
        ________S:b1__________________    ___D:b1______    ________S:s1___________   ___D:s1_____
        Buyer's signature                 MO/DA/YR         Seller's signature        dd/mm/yyyy
        ",
    );
}

#[test]
fn date_divided_by_slashes() {
    assert_fields(
        "
        Signature of tenant ________S:b1____________________       Date: _____/_____/_____
        BACK
                                                                        ^^^^^^D:b1^^^^^^
        ",
    );
}

#[test]
fn date_divided_into_captioned_boxes() {
    assert_fields(
        "
        Signature of tenant                           Date

        {_______S:b1________________________}         {____}{____}{______}
        BACK
                                                      ^^^^^^^^D:b1^^^^^^^^
                                                       Day   Month   Year
        ",
    );
}

#[test]
fn date_that_is_only_slashes() {
    assert_fields(
        "
        Signature of tenant

        {_______S:b1________________________} Date ^^^^^^D:b1^^^^^^^^
        BACK
                                                         /     /
        ",
    );
}

#[test]
fn dates_of_staggered_columns_stay_in_their_column() {
    assert_fields(
        "
        Seller ________S:s1__________________
                                                      Buyer ________S:b1__________________
        Date ____D:s1________________________
                                                      Date ____D:b1_______________________
        ",
    );
}

#[test]
fn date_followed_by_a_time() {
    assert_fields(
        "
        Seller ________S:s1______________________  Date ____D:s1______  Time ________ am/pm
        ",
    );
}

#[test]
fn date_beyond_a_witness_belongs_to_the_party() {
    assert_fields(
        "
        ________S:b1_________________    ________S:o1_________________    ____D:b1_______
        Buyer                            Witness                          Date
        ",
    );
}

#[test]
fn contract_dates_beside_a_signature_are_not_fields() {
    assert_fields(
        "
        Closing date: ________________         Date of possession: ________________

        Buyer's signature ________S:b1________________   Effective date ________________

        Date of birth ________________         Expiry Date ________________
        ",
    );
}

#[test]
fn acceptance_date_above_a_signature_is_not_a_field() {
    assert_fields(
        "
        ______________________________            ______________________________
        Date of offer                             Date of acceptance

        ________S:b1__________________            ________S:s1__________________
        Buyer signature                           Seller signature
        ",
    );
}

#[test]
fn deadline_in_a_sentence_above_a_signature_is_not_a_field() {
    assert_fields(
        "
        This offer lapses unless it has been accepted by ________________ (Date)

        ________S:b1__________________________
        Buyer's signature
        ",
    );
}

#[test]
fn deadline_table_above_a_signature_is_not_a_field() {
    assert_fields(
        "
        Inspection deadline           ______________________ (Date)

        ________S:b1____________________________________
        Buyer's signature
        ",
    );
}

#[test]
fn header_date_is_not_a_field() {
    assert_fields(
        "
        TOP
        Notice of Inspection                                     Date: ________________
        TEXT
        TEXT
        TEXT
        TEXT

        ________S:b1__________________________
        Buyer's signature
        ",
    );
}

#[test]
fn slashes_without_a_caption() {
    assert_fields(
        "
        Vendor's signature ________S:s1______________ on ___D:s1___ / ___ / ___
        ",
    );
}

#[test]
fn date_that_names_what_is_signed() {
    assert_fields(
        "
        Buyer's signature ______S:b1____________   Date contract signed ____D:b1______
        ",
    );
}

#[test]
fn date_and_place_of_signing() {
    assert_fields(
        "
        Buyer's signature ______S:b1__________   Date and place of signing ____D:b1______
        ",
    );
}

#[test]
fn century_printed_before_the_year() {
    assert_fields(
        "
        Vendor's signature ________S:s1______________   Date ___D:s1___ / 20___
        ",
    );
}
