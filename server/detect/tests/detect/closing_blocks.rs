//! Signature blocks of agreements that are drafted in a word processor.

use crate::sketch::assert_fields;

#[test]
fn roles_after_the_last_clause() {
    assert_fields(
        "
        TEXT

        Landlord ________S:s1______________________

        Tenant ________S:b1________________________
        ",
    );
}

#[test]
fn heading_that_states_assent() {
    assert_fields(
        "
        Accepted by Seller:                           Offered by Purchaser:

        ________S:s1______________________            ________S:b1______________________
        ",
    );
}

#[test]
fn long_typed_name_before_the_role() {
    assert_fields(
        "
        The undersigned have executed this deed.

        ________S:s1______________________________
        Harold James Linden, Grantor
        ",
    );
}

#[test]
fn typed_name_without_a_role() {
    assert_fields(
        "
        The undersigned has executed this deed.

        ________S:?_______________________
        Harold Linden
        ",
    );
}

#[test]
fn second_line_in_a_column() {
    assert_fields(
        "
        Executed by the undersigned.
        Sellers:

        ________S:s1______________________
        Tax No. ______________

        ________S:s2______________________
        ",
    );
}

#[test]
fn manager_signs_for_the_company() {
    assert_fields(
        "
        Landlord: Elm Property Management

        By: ________S:s1__________________
            Robin Hale, Manager
        ",
    );
}

#[test]
fn title_company_block() {
    assert_fields(
        "
        Seller:

        By: ________S:s1__________________

        Title Company:

        By: ________S:o1__________________
        ",
    );
}

#[test]
fn company_office_below_the_line() {
    assert_fields(
        "
        Executed by the purchaser

        ________S:b1______________________            ________S:b2______________________
        Director                                      Director/Secretary
        ",
    );
}

#[test]
fn dotted_seal_abbreviation() {
    assert_fields(
        "
        Purchaser ________S:b1______________________ L.S.
        ",
    );
}

#[test]
fn notary_with_a_jurisdiction() {
    assert_fields(
        "
        Sworn before me.

        ________S:o1__________________________________
        Notary Public, State of Ohio
        ",
    );
}

#[test]
fn signed_before_only_the_first_line() {
    assert_fields(
        "
        Signed   ________S:b1______________________
                 Buyer

                 ________S:b2______________________
                 Buyer
        ",
    );
}
