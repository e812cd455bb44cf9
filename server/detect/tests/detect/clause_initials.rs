//! Initials that belong to one clause.

use crate::sketch::assert_fields;

#[test]
fn roles_after_a_clause_that_asks_for_initials() {
    assert_fields(
        "
        By their initials below, the parties accept that the deposit is the only remedy.
        TEXT

                         Buyer: _I:b1*_        Seller: _I:s1*_
        ",
    );
}

#[test]
fn request_at_the_end_of_a_clause() {
    assert_fields(
        "
        The tenant has tested every smoke alarm in the home. Initial here: __I:b1*__
        TEXT
        The tenant has received two keys for the front door. __I:b1*__ (initials)
        ",
    );
}

#[test]
fn clauses_under_an_instruction() {
    assert_fields(
        "
        Purchaser's acknowledgment (initial)
        (c) __I:b1*___ Purchaser has received copies of all reports that are listed above.
        (d) __I:b1*___ Purchaser has received the safety pamphlet.
        (e) Purchaser has (check one below):
              (i) ______ had ten days in which to inspect the home; or
              (ii) ______ waived the inspection.
        Agent's acknowledgment (initial)
        (f) __I:o1____ Agent has told the owner which duties the law imposes.
        ",
    );
}

#[test]
fn clauses_that_contain_check_marks() {
    assert_fields(
        "
        Seller's disclosure (initial)
        __I:s1*___ (a) Known hazards in the building (check one below):
                    ______ There are hazards, which are listed in the schedule.
                    ______ There are no known hazards.
        __I:s1*___ (b) Available records and reports (check one below):
        ",
    );
}

#[test]
fn clause_that_asks_for_its_own_initials() {
    assert_fields(
        "
        __I:b1__ __I:b2__ (Tenant's initials) Smoking is not allowed anywhere on the premises.
        TEXT
        __I:b1*___ Tenant understands that no pet may be kept without written consent.
        (initials)
        ",
    );
}

#[test]
fn alternatives_across_a_page_break() {
    assert_fields(
        "
        Buyer has (initial (i) or (ii) below):
           (i) __I:b1*~@__ had ten days in which to inspect the home.
        PAGE
        TOP
           (ii) __I:b1*~@__ chosen not to inspect the home.
        ",
    );
}

#[test]
fn alternatives_joined_by_or() {
    assert_fields(
        "
        Seller to initial:
        __I:s1*~@__ The home has a working carbon monoxide alarm on every floor.
        OR
        __I:s1*~@__ The home has no appliance that burns fuel.
        __I:s1*____ The water heater is braced as the building code requires.
        ",
    );
}

#[test]
fn clauses_that_may_not_apply_are_optional() {
    assert_fields(
        "
        Tenant: initial all that apply.
        __I:b1*~__ A parking space is included in the rent.
        __I:b1*~__ A storage locker is included in the rent.
        ",
    );
}

#[test]
fn initials_that_reject_an_offer_apply_later() {
    assert_fields(
        "
        This offer is rejected ____I:s1*!______   ____D:s1*!____
                               Seller initials     Date
        ",
    );
}

#[test]
fn request_after_a_clause_with_roles_below() {
    assert_fields(
        "
        TEXT

                                      (Buyer's initials required) __I:b1____  __I:b2____
                                                               Buyer         Buyer
        ",
    );
}

#[test]
fn initials_in_the_margin_with_caption_below() {
    assert_fields(
        "
        __I:b1*___   Tenant will keep the yard free of rubbish and will water the lawn
        Tenant       as often as the season requires during the whole of the tenancy.
        Initials
        ",
    );
}

#[test]
fn initials_at_the_end_of_each_clause() {
    assert_fields(
        "
        Tenant must initial each of these rules.
        1. No waterbeds are allowed anywhere in the building. __I:b1*__
        2. Rubbish is placed in the bins behind the garage. __I:b1*__
        3. The fee for a lost key is ________ dollars.
        ",
    );
}

#[test]
fn numbered_clause_initials() {
    assert_fields(
        "
        Please initial each item to show that you, the buyer, have read it.

        1. __I:b1*__ Inspections. You should have the home inspected by a professional.
        TEXT
        2. __I:b1*__ Survey
        TEXT
        3. __I:b1*__ Title
        ",
    );
}

#[test]
fn acknowledgement_without_an_instruction() {
    assert_fields(
        "
        _I:b1*_ Buyer acknowledges that the home is sold in its present condition.
        ",
    );
}

#[test]
fn pair_of_blanks_without_an_instruction() {
    assert_fields(
        "
        _I:b1_/_I:b2_ Buyer has received an estimate of the closing costs.
        ",
    );
}
