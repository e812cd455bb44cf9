//! Signatures among the other blanks of a block.

use crate::sketch::assert_fields;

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
fn caption_above_free_space() {
    assert_fields(
        "
        Signature of tenant:


        ^^^^^^^^S:b1^^^^^^^^^^^^^^^^^^^^   on the _____ day of ______________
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
fn statement_beside_the_line() {
    assert_fields(
        "
        Signed by the vendor           )
        in the presence of:            )              ________S:s1______________________
                                                      Vendor

        ________S:o1______________________
        Signature of witness

        __________________________________
        Name of witness
        ",
    );
}

#[test]
fn typed_name_between_the_role_and_the_line() {
    assert_fields(
        "
        In witness whereof the parties have executed this agreement.

        Buyer: Maria Santos                           Seller: Priya Nair


        ________S:b1______________________            ________S:s1______________________

        Dated: ____D:b1________                       Dated: ____D:s1________
        ",
    );
}

#[test]
fn address_lines_below_a_signature() {
    assert_fields(
        "
        Accepted by the undersigned.

        Seller: ________S:s1______________________   Date: ____D:s1________

        Address: _________________________________

                 _________________________________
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
