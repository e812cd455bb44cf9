//! Blanks that resemble fields but are not.

use crate::sketch::assert_fields;

#[test]
fn party_names_in_the_preamble() {
    assert_fields(
        "
        TOP
        Addendum to the contract between the undersigned parties

        Buyer: ______________________________________________    Date: ________________

        Seller: _____________________________________________
        TEXT
        TEXT
        ",
    );
}

#[test]
fn party_names_in_the_preamble_of_a_later_form() {
    assert_fields(
        "
        TEXT
        PAGE
        TOP
        Repair Addendum

        Buyer: ______________________________________________    Date: ________________

        Seller: _____________________________________________
        TEXT
        TEXT
        ",
    );
}

#[test]
fn party_names_in_a_sentence() {
    assert_fields(
        "
        This lease is signed between ______________________________ (Landlord) and
        ______________________________ (Tenant) for the home that is described below.

        The undersigned ______________________________ offers to buy the land from
                                 (Buyer)
        ",
    );
}

#[test]
fn contact_page() {
    assert_fields(
        "
        Notices to the parties go to the following addresses.

        Buyer: ______________________________        Seller: ______________________________

        Address: ____________________________        Address: _____________________________

        ___________________________   ___________    ___________________________   ___________
        Listing broker                License No.    Selling agent                 Phone
        ",
    );
}

#[test]
fn heading_below_a_divider() {
    assert_fields(
        "
        __________________________________________________________________________________________
        Signatures
        TEXT
        __________________________________________________________________________________________
        Tenant
        TEXT
        ",
    );
}

#[test]
fn heading_above_a_divider() {
    assert_fields(
        "
        Electronic signature
        __________________________________________________________________________________________
        TEXT
        ",
    );
}

#[test]
fn yes_and_no_blanks() {
    assert_fields(
        "
        Answer yes or no to each question.
        ______ Has the roof leaked while the seller owned the home?
        ______ Has the basement flooded?
        ",
    );
}

#[test]
fn blanks_that_choose_a_party() {
    assert_fields(
        "
        The survey is paid for by ______ Buyer ______ Seller.
        Transfer tax:    Buyer ______ %    Seller ______ %
        ",
    );
}

#[test]
fn initial_as_an_adjective() {
    assert_fields(
        "
        Initial deposit: ____________      Initial term ________ months
        The initial rent is due on the first day.
        ______ days after acceptance, the balance is due.
        ",
    );
}

#[test]
fn amounts_and_deadlines_that_name_a_party() {
    assert_fields(
        "
        The undersigned agree on these amounts and deadlines.

        Seller credit: ______________________________     Date: ______________

        Buyer deposit: ______________________________     Date: ______________
        ",
    );
}

#[test]
fn lines_for_additional_terms() {
    assert_fields(
        "
        Additional terms agreed by the buyer:

        __________________________________________________________

        __________________________________________________________
        ",
    );
}

#[test]
fn paragraph_that_continues_below_a_blank() {
    assert_fields(
        "
        A copy of this notice goes to ______________________________________ once it has the
        signature of every adult who lives in the home, and ________________________________
        is then returned to the office that prepared it, where it is kept for the
        __________________________________________
        Seller.
        ",
    );
}

#[test]
fn middle_initial() {
    assert_fields(
        "
        Last name ____________________  First name ________________  Initial ______

        Middle initial ______
        ",
    );
}

#[test]
fn sentence_that_ends_with_by() {
    assert_fields(
        "
        The inspection of the home must be completed by ______________________________

        Prepared by: ______________________________
        ",
    );
}

#[test]
fn place_of_signing() {
    assert_fields(
        "
        Signed at ______________________________ this ______ day of ________________, 20____
        ",
    );
}

#[test]
fn table_of_contents() {
    assert_fields(
        "
        Initial payment ______________________________________________________________ 2
        Signatures ___________________________________________________________________ 9
        Tenant's signature __________________________________________________________ 10
        ",
    );
}

#[test]
fn list_of_occupants() {
    assert_fields(
        "
        Only the people who are listed here may live in the home.

        Tenant 1: ______________________________     Date of birth: ______________

        Tenant 2: ______________________________     Date of birth: ______________
        ",
    );
}

#[test]
fn certificate_pages_of_a_signing_service() {
    assert_fields(
        "
        ________S:s1__________________
        Seller's signature
        PAGE
        Certificate of Completion
        Time zone: UTC
        Signer                                   Signature

        Maria Santos                             ______________________________
        IP address: 192.0.2.1
        PAGE
        Viewed at 10:02 UTC
        IP address: 192.0.2.7

        Signature: ______________________________
        ",
    );
}

#[test]
fn party_name_among_the_questions_after_an_introduction() {
    assert_fields(
        "
        TEXT

        Owner: ______________________________

        Year built: ______________
        ",
    );
}
