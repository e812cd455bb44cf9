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
fn company_blocks_signed_by_an_officer() {
    assert_fields(
        "
        SELLER:                                       PURCHASER:
        Alder Holdings LLC,                           Birch Partners Inc.,
        a limited liability company                   a corporation

        By: ________S:s1__________________            By: ________S:b1__________________
        Name: ____________________________            Name: ____________________________
        Title: ___________________________            Its: _____________________________
        Date: ____D:s1____________________            Date: ____D:b1____________________
        ",
    );
}

#[test]
fn line_above_a_name_and_title() {
    assert_fields(
        "
        In witness whereof the parties have executed this agreement.

        LANDLORD:                                     TENANT:


        ________S:s1______________________            ________S:b1______________________
        Name:                                         Name:
        Title:                                        Title:
        ",
    );
}

#[test]
fn typed_name_below_the_line() {
    assert_fields(
        "
        The undersigned have executed this deed.


        ________S:s1______________________            ________S:b1______________________
        Priya Nair, Grantor                           Maria Santos
                                                      Grantee
        ",
    );
}

#[test]
fn cross_before_the_line() {
    assert_fields(
        "
        X________S:b1_________________________        X ________S:s1________________________
        Buyer                                         Seller
        ",
    );
}

#[test]
fn seal_after_the_line() {
    assert_fields(
        "
        Purchasers:

        ________S:b1________________________(SEAL)    Date ____D:b1________

        ________S:b2________________________(SEAL)    Date ____D:b2________
        ",
    );
}

#[test]
fn remark_below_a_role_decides_between_name_and_signature() {
    assert_fields(
        "
        Tenant: ____________________________      ________S:b1________________    ___D:b1_____
                (print name)                      (signature)                     (date)
        ",
    );
}

#[test]
fn long_caption_with_a_remark() {
    assert_fields(
        "
        ________S:s1_____________________________________________________     ____D:s1_______
        Signature of owner (if a company, an officer who can bind it)         Date
        ",
    );
}

#[test]
fn role_and_purpose_on_two_lines() {
    assert_fields(
        "
        ________S:b1________________________        ________S:s1________________________
        Signature                                   Signature
        (Purchaser)                                 (Vendor)
        ",
    );
}

#[test]
fn boxes_with_captions_above() {
    assert_fields(
        "
        Signature of landlord                       Date

        {_______S:s1________________________}       {___D:s1________}

        Signature of tenant                         Date

        {_______S:b1________________________}       {___D:b1________}
        ",
    );
}

#[test]
fn boxes_with_captions_below() {
    assert_fields(
        "
        {_______S:b1________________________}       {_______S:s1________________________}
        Signature of buyer                          Signature of seller


        {_______D:b1________________________}       {_______D:s1________________________}
        Date                                        Date
        ",
    );
}

#[test]
fn boxes_with_captions_on_the_left() {
    assert_fields(
        "
        Renter 1

        Full name           {___________________________________}

        Signature           {_______S:b1________________________}

        Dated               {___D:b1________}

        Renter 2

        Full name           {___________________________________}

        Signature           {_______S:b2________________________}

        Dated               {___D:b2________}
        ",
    );
}

#[test]
fn caption_without_a_line() {
    assert_fields(
        "
        Tenant signature: ^^^^^^^^S:b1^^^^^^^^^^^^^^^^^^^^^^^      Date: ^^^^D:b1^^^^^^^^^^
        ",
    );
}

#[test]
fn caption_at_the_end_of_a_sentence() {
    assert_fields(
        "
        I have received a copy of the notice. Signed ________S:?_____________  Date ___D:?______
        ",
    );
}

#[test]
fn name_and_signature_in_one_row() {
    assert_fields(
        "
        Buyer: ______________________   Signature: ________S:b1____________   Date: ___D:b1____

        Seller: _____________________   Signature: ________S:s1____________   Date: ___D:s1____
        ",
    );
}

#[test]
fn firm_name_before_its_signature() {
    assert_fields(
        "
        Listing broker _________________________________________________   Lic. # ___________

        By ________S:o1_________________________   Lic. # _____________   Date ____D:o1______
        ",
    );
}

#[test]
fn notary_line() {
    assert_fields(
        "
        Sworn before me this _____ day of ______________, 20____.

                                                      ________S:o1______________________
                                                      Notary Public
        My commission expires: ______________
        ",
    );
}

#[test]
fn person_named_only_by_capacity() {
    assert_fields(
        "
        The undersigned certifies that this statement is complete.

        ________S:?_______________________________          ____D:?___________
        Person completing this form                         Date
        ",
    );
}

#[test]
fn acknowledged_by_with_a_date() {
    assert_fields(
        "
        Received by: ________S:?_______________________   Date: ____D:?________
        ",
    );
}
