//! Wordings of captions, each below a line and on its left.

use itertools::Itertools;

use crate::sketch::{create_pdf, detect_in_pdf, format_code};

const SIGNATURE_LINE: &str = "____________________________________________";
const SHORT_LINE: &str = "______________";

/// Returns the `captions` that do not give `expected` on `line`, after the sketch `context`.
fn find_failures(context: &str, line: &str, captions: &[&str], expected: &str) -> Vec<String> {
    captions
        .iter()
        .flat_map(|caption| [format!("{line}\n{caption}"), format!("{caption}: {line}")])
        .filter(|sketch| {
            let detections = detect_in_pdf(create_pdf(&format!("{context}\n\n{sketch}")));
            detections
                .iter()
                .map(format_code)
                .join(" ")
                .replace('*', "")
                != expected
        })
        .collect()
}

#[track_caller]
fn assert_signatures(captions: &[&str], expected: &str) {
    assert_eq!(
        find_failures("", SIGNATURE_LINE, captions, expected),
        [""; 0]
    );
}

#[track_caller]
fn assert_dates(captions: &[&str], expected: &str) {
    let signature = format!("Buyer's signature: {SIGNATURE_LINE}");
    assert_eq!(
        find_failures(&signature, SHORT_LINE, captions, expected),
        [""; 0]
    );
}

#[test]
fn signatures_of_buyers() {
    let captions = [
        "Purchaser's Signature",
        "SIGNATURE OF BUYER/TENANT",
        "Signature - Lessee",
        "Resident (sign here)",
        "Signed by the tenant",
        "Signature of prospective purchaser",
        "Buyer #1 Signature",
        "Signature of Grantee or Agent",
        "Tenant/s signature",
        "*Buyer's signature (required)",
        "Tenant (print name and sign)",
        "Signature de l'acheteur",
        "Signature of buyer or buyer's authorized representative",
    ];
    assert_signatures(&captions, "S:b1");
}

#[test]
fn signatures_of_sellers() {
    let captions = [
        "Vendor signature",
        "Signature of Property Owner",
        "Signature of lessor/agent",
        "Owner/Manager Signature",
        "Signature of residential rental provider",
        "Seller's authorized signatory",
        "Landlord or landlord's agent signature",
        "Signature of registered proprietor",
        "Signature of seller (transferor) or person authorized to act for the estate",
        "Signature of owner of record or of the person who holds a valid power of attorney",
    ];
    assert_signatures(&captions, "S:s1");
}

#[test]
fn signatures_of_others() {
    let captions = [
        "Signature of Licensee",
        "Buyer's Agent Signature",
        "Listing Broker/Agent signature",
        "Signature of seller's spouse",
        "Witness to tenant's signature",
        "Signature of Notary",
        "Authorized to bind the brokerage",
        "Co-signer signature",
        "Signature of real estate salesperson or broker",
        "Signature of buyer's/tenant's agent",
        "Agent (broker representing seller) signature",
        "Signature of settlement agent",
    ];
    assert_signatures(&captions, "S:o1");
}

#[test]
fn captions_that_ask_for_no_signature() {
    let captions = [
        "Printed name of person signing",
        "Name of authorized signatory",
        "Print name (if different from signature)",
        "Print name as it appears in signature",
        "Title of signer",
        "Buyer's address",
        "Seller's attorney",
        "Place of signature",
        "Yard sign",
        "Email for electronic signature",
    ];
    assert_signatures(&captions, "");
}

#[test]
fn initials_of_buyers() {
    let captions = [
        "Buyer Initial",
        "BUYER(S) INITIALS",
        "Tenant's init.",
        "Initialed by Lessee",
        "Purchaser to initial",
        "Buyer's initials required",
    ];
    assert_eq!(find_failures("", SHORT_LINE, &captions, "I:b1"), [""; 0]);
}

#[test]
fn signing_dates() {
    let captions = [
        "Dated",
        "Date signed",
        "Date of signature",
        "Signature date",
        "Date of signing",
        "Date of execution",
        "Today's date",
        "Date/Time",
        "Date (day, month, year)",
        "MM-DD-YYYY",
    ];
    assert_dates(&captions, "S:b1 D:b1");
}

#[test]
fn dates_that_are_terms_of_the_contract() {
    let captions = [
        "Closing Date",
        "Effective date",
        "Binding agreement date",
        "Move-in date",
        "Date of lease",
        "Due date",
        "End date",
        "Listing date",
        "Completion date",
        "Date of report",
        "Date of sale",
        "Date (closing)",
        "Date required",
        "As of date",
        "Rental date",
        "Check in date",
        "Date from",
    ];
    assert_dates(&captions, "S:b1");
}
