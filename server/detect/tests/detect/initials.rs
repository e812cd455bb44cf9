//! Conventions of initials.

use crate::sketch::assert_fields;

#[test]
fn one_caption_governs_several_blanks() {
    assert_fields(
        "
        FOOTER
        Buyer's Initials __I:b1__  __I:b2__       Page 1 of 9      Seller's Initials __I:s1__  __I:s2__
        ",
    );
}

#[test]
fn blanks_in_parentheses() {
    assert_fields(
        "
        FOOTER
        Tenant's initials (__I:b1__) (__I:b2__)          Landlord's initials ( __I:s1__ )( __I:s2__ )
        ",
    );
}

#[test]
fn empty_brackets() {
    assert_fields(
        "
        FOOTER
        Buyer initials [^^I:b1^^] [^^I:b2^^]             Seller initials (^^I:s1^^) (^^I:s2^^)
        ",
    );
}

#[test]
fn blanks_divided_by_a_slash() {
    assert_fields(
        "
        FOOTER
        Seller Initials: _I:s1_/_I:s2_   Address ___________________   Buyer Initials: _I:b1_/_I:b2_
        ",
    );
}

#[test]
fn one_request_for_several_roles() {
    assert_fields(
        "
        FOOTER
        Initialled by Agent __I:o1__ and Owner __I:s1__, __I:s2__ and Buyer __I:b1__, __I:b2__
        ",
    );
}

#[test]
fn roles_without_the_word_initials() {
    assert_fields(
        "
        FOOTER
        Buyer (_I:b1_) (_I:b2_) and Seller (_I:s1_) (_I:s2_) have each received this page.
        ",
    );
}

#[test]
fn roles_after_the_blanks_on_every_page() {
    assert_fields(
        "
        FOOTER
        [_I:b1_] Buyer [_I:b2_] Buyer [_I:s1_] Seller [_I:s2_] Seller have read this page
        PAGE
        FOOTER
        [_I:b1_] Buyer [_I:b2_] Buyer [_I:s1_] Seller [_I:s2_] Seller have read this page
        ",
    );
}

#[test]
fn caption_after_the_blanks() {
    assert_fields(
        "
        FOOTER
        __I:b1__  __I:b2__ Buyer's Initials                  __I:s1__  __I:s2__ Seller's Initials
        ",
    );
}

#[test]
fn roles_after_the_blanks_of_one_request() {
    assert_fields(
        "
        FOOTER
        Initials: __I:b1*__ Tenant __I:s1*__ Landlord
        ",
    );
}

#[test]
fn one_caption_below_two_blanks() {
    assert_fields(
        "
        FOOTER
        __I:s1__  __I:s2__                                        __I:b1__  __I:b2__
         Seller(s) Initials                                        Buyer(s) Initials
        ",
    );
}

#[test]
fn roles_below_the_blanks() {
    assert_fields(
        "
        FOOTER
        Initials: __I:s1__ / __I:s2__                         Initials: __I:b1__ / __I:b2__
                 Seller     Seller                                     Buyer      Buyer
        ",
    );
}

#[test]
fn each_with_a_date() {
    assert_fields(
        "
        FOOTER
        ___I:b1________   ___D:b1____   ___I:b2________   ___D:b2____   ___I:s1*_______   __D:s1*__
        Buyer Initials    Date          Buyer Initials    Date          Seller Initials   Date
        ",
    );
}

#[test]
fn two_rows_with_dates() {
    assert_fields(
        "
        FOOTER
        Owner's Initials __I:s1__ Date ___D:s1____        Purchaser's Initials __I:b1__ Date ___D:b1___
        Owner's Initials __I:s2__ Date ___D:s2____        Purchaser's Initials __I:b2__ Date ___D:b2___
        ",
    );
}

#[test]
fn one_date_after_a_pair_belongs_to_the_first_signer() {
    assert_fields(
        "
        FOOTER
        Buyer's Initials (__I:b1__)(__I:b2__) Date ____D:b1______
        ",
    );
}

#[test]
fn contact_line_below_the_footer_is_no_caption() {
    assert_fields(
        "
        FOOTER
        Buyer's Initials __I:b1__  __I:b2__               Seller's Initials __I:s1__  __I:s2__
        Harborline Realty          Phone:                                             Fax:
        ",
    );
}

#[test]
fn oval_for_all_signers_of_a_role_is_shared() {
    assert_fields(
        "
        FOOTER
        Initials of Buyer(s): <__I:b1*___>                Initials of Seller(s): <__I:s1*___>
        ",
    );
}

#[test]
fn boxes_under_roles() {
    assert_fields(
        "
        FOOTER
        Vendor's initials                 Purchaser's initials

        {_I:s1_} {_I:s2_}                 {_I:b1_} {_I:b2_}
        ",
    );
}

#[test]
fn request_below_roles() {
    assert_fields(
        "
        FOOTER
        Buyer __I:b1__ / __I:b2__                  Seller __I:s1__ / __I:s2__
                (initials)                                  (initials)
        ",
    );
}

#[test]
fn caption_with_a_split_word() {
    assert_fields(
        "
        FOOTER
        B uyer's I nitials __I:b1__  __I:b2__
        ",
    );
}

#[test]
fn boxes_without_a_role() {
    assert_fields(
        "
        FOOTER
                                                           {_I:?_}{_I:?_} {_I:?_}{_I:?_}
                                                                      Initials
        ",
    );
}

#[test]
fn initials_and_date_below_a_shared_footer_line() {
    assert_fields(
        "
        FOOTER
        ___________________________   ___________________________   ___________________________
        BACK
        ^^I:b1^^^^^^^^   ^^^D:b1^^^   ^^I:b2^^^^^^^^   ^^^D:b2^^^   ^^I:s1*^^^^^^^   ^^D:s1*^^^
        Buyer's Initials      Date    Buyer's Initials      Date    Seller's Initials     Date
        ",
    );
}

#[test]
fn address_between_initials() {
    assert_fields(
        "
        FOOTER
        ___I:s1*_______   __D:s1*___   __________________________   ___I:b1*_______   __D:b1*___
        Seller's Initials   Date       Property Address             Buyer's Initials   Date
        ",
    );
}

#[test]
fn request_between_two_groups() {
    assert_fields(
        "
        FOOTER
        {_I:s1__}{_I:s2__} Initials        Residential Contract       Initials {_I:b1__}{_I:b2__}
         Seller    Seller                                                       Buyer    Buyer
        ",
    );
}

#[test]
fn roles_inside_a_footer_sentence() {
    assert_fields(
        "
        FOOTER
        Buyer(s) __I:b1__ __I:b2__ and Seller(s) __I:s1__ __I:s2__ acknowledge they have read this page
        ",
    );
}

#[test]
fn single_role_footer_sentence() {
    assert_fields(
        "
        FOOTER
        Seller (__I:s1__) (__I:s2__) and Broker/Sales Associate (__I:o1__) have received this page.
        ",
    );
}

#[test]
fn blanks_after_the_sentence_in_a_footer() {
    assert_fields(
        "
        FOOTER
        Buyer and Seller have read this page   __I:b1__ __I:b2__      __I:s1__ __I:s2__
                                               Buyer                  Seller
        ",
    );
}

#[test]
fn footer_that_repeats_each_role() {
    assert_fields(
        "
        FOOTER
        _I:b1_ Buyer _I:b2_ Buyer _I:s1_ Seller _I:s2_ Seller have read this page
        ",
    );
}
