//! Text near a signature that names, or only seems to name, its signer.

use crate::sketch::assert_fields;

#[test]
fn heading_of_the_next_block_is_not_a_caption() {
    assert_fields(
        "
        LANDLORD:

        Sign: ________S:s1______________    Date: ____D:s1____
        TENANT(S):

        Sign: ________S:b1______________    Date: ____D:b1____
        ",
    );
}

#[test]
fn alternative_in_parentheses_is_still_an_agent() {
    assert_fields(
        "
        ______________S:o1____________________    ____D:o1____
        Broker's (or Associate's) Signature       Date
        ",
    );
}

#[test]
fn role_on_the_same_rule_names_the_signer() {
    assert_fields(
        "
        ________S:s1______________
        Seller's signature

        ____________________________________S:o1______________
        Escrow agent              Received by (signature)
        ",
    );
}

#[test]
fn end_of_a_clause_does_not_outrank_a_heading() {
    assert_fields(
        "
        TEXT
        reasonable attorney fees and costs.

        BUYER:

        ____D:b1____  ________S:b1______________
        Date          Signature
        ",
    );
}

#[test]
fn official_is_not_the_party_beside_it() {
    assert_fields(
        "
        ________S:b1______________      ________S:o1____________________
        Signature of Tenant             Signature of Housing Official
        ",
    );
}
