//! A document that Curbsign has already stamped, uploaded again for the remaining signers.

use curbsign_detect::{Detection, FieldType, Role};
use curbsign_pdf::{
    Certificate, CertificateEvent, CertificateParty, CertificateSender, InkImage, Mark,
    MarkContent, Outcome, export_record,
};
use curbsign_samples::create_purchase_offer;
use curbsign_samples::fixtures::create_signature_png;
use itertools::Itertools;

use crate::samples::join_pdfs;
use crate::sketch::detect_in_pdf;

fn create_mark(detection: &Detection) -> Mark {
    let image = InkImage::from_upload(&create_signature_png(3)).unwrap();
    let caption = "E-signed Jan 10, 2027, 3:22 PM EST";
    let content = match detection.field_type {
        FieldType::Signature => MarkContent::Ink {
            image,
            caption: Some(caption.to_owned()),
        },
        FieldType::Initials => MarkContent::Ink {
            image,
            caption: None,
        },
        FieldType::Date => MarkContent::FieldText("March 4, 2027".to_owned()),
    };
    Mark {
        page: detection.page,
        rect: detection.rect,
        content,
    }
}

fn create_certificate() -> Certificate {
    Certificate {
        document_id: "document-1".to_owned(),
        title: "Offer to Purchase".to_owned(),
        page_count: 3,
        outcome: Outcome::Completed,
        ended_at: Default::default(),
        sender: CertificateSender {
            name: "Dana Reyes".to_owned(),
            email: "dana@example.test".to_owned(),
            brokerage: None,
            phone: None,
        },
        files: Vec::new(),
        markup_pages: Vec::new(),
        parties: vec![CertificateParty {
            name: "Maria Santos".to_owned(),
            role: "Buyer 1".to_owned(),
            email: "maria@example.test".to_owned(),
            signature: InkImage::from_upload(&create_signature_png(3)).ok(),
            facts: vec![("Signed".to_owned(), "March 4, 2027".to_owned())],
        }],
        events: vec![CertificateEvent {
            at: Default::default(),
            description: "Signed by Buyer 1".to_owned(),
            ip: "192.0.2.1".to_owned(),
        }],
        last_hash: "0".repeat(64),
        verify_url: "https://example.test/verify".to_owned(),
    }
}

#[track_caller]
fn assert_unsigned_fields_remain(is_signed: fn(&Detection) -> bool) {
    let pdf = join_pdfs(vec![create_purchase_offer(3)]);
    let (signed, expected): (Vec<_>, Vec<_>) =
        detect_in_pdf(pdf.clone()).into_iter().partition(is_signed);
    let marks = signed.iter().map(create_mark).collect_vec();

    let completed = export_record(&pdf, &marks, &create_certificate()).unwrap();

    assert_eq!(detect_in_pdf(join_pdfs(vec![completed])), expected);
}

#[test]
fn stamped_fields_and_the_certificate_are_skipped_and_other_fields_are_unchanged() {
    assert_unsigned_fields_remain(|detection| {
        (detection.role_guess, detection.role_index) == (Some(Role::Buyer), Some(1))
    });
}

#[test]
fn every_witness_remains_after_both_buyers_have_signed() {
    assert_unsigned_fields_remain(|detection| detection.role_guess == Some(Role::Buyer));
}
