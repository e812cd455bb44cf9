//! The inputs of a typical seal: two buyers who initial every page and sign the last.

use chrono::{DateTime, TimeDelta, Utc};
use curbsign_pdf::{
    Certificate, CertificateEvent, CertificateFile, CertificateParty, CertificateSender, InkImage,
    Mark, MarkContent, Outcome, Rect, SealInput, SealKey, generate_seal_key_pem, normalize_pdfs,
};
use curbsign_samples::fixtures::create_signature_png;

pub const DOCUMENT_ID: &str = "3f0c9a52-6b1e-4d7a-9c34-81e5f2a7b6d0";
pub const FILE_HASH: &str = "9f2c41ab77d0e5c31b8a60f4d2e97c1503ba6e48c5f1927d8e40ab3671cd5f09";
pub const LAST_HASH: &str = "ff1e6d20c48b7a9335e0d1c2b3a495867768594a3b2c1d0e0f1e2d3c4b5a6978";
pub const MAX_PAGE_COUNT: u32 = 300;

pub fn get_seal_time() -> DateTime<Utc> {
    "2026-01-11T02:21:04Z".parse().unwrap()
}

pub fn create_seal_key() -> SealKey {
    let pem = generate_seal_key_pem(get_seal_time()).unwrap();
    SealKey::from_pem(&pem.key, &pem.certificate, get_seal_time()).unwrap()
}

pub fn create_signature(loop_count: u32) -> InkImage {
    InkImage::from_upload(&create_signature_png(loop_count)).unwrap()
}

/// Normalizes `upload`. The result has no marks and no parties.
pub fn create_bare_input(upload: Vec<u8>) -> SealInput {
    let normalized = normalize_pdfs(None, vec![upload], MAX_PAGE_COUNT).unwrap();
    SealInput {
        certificate: create_certificate(normalized.files[0].pages.len() as u32),
        pdf: normalized.bytes,
        marks: Vec::new(),
        attachments: Vec::new(),
        sealed_at: get_seal_time(),
    }
}

pub fn create_signed_input(upload: Vec<u8>) -> SealInput {
    let mut input = create_bare_input(upload);
    for (index, name) in (0..).zip(["Maria Santos", "Sam Santos"]) {
        let signature = create_signature(8 - index);
        input.marks.extend(create_marks(
            index,
            &signature,
            input.certificate.page_count,
        ));
        input
            .certificate
            .parties
            .push(create_party(index, name, signature));
    }
    input
}

fn create_marks(party_index: u32, signature: &InkImage, page_count: u32) -> Vec<Mark> {
    let offset = f64::from(party_index) * 0.08;
    let create_mark = |page, [x, y, w, h]: [f64; 4], content| Mark {
        page,
        rect: Rect { x, y, w, h },
        content,
    };
    let initials = MarkContent::Ink {
        image: create_signature(2 + party_index),
        caption: None,
    };
    let signature = MarkContent::Ink {
        image: signature.clone(),
        caption: Some(format!("E-signed Jan 10, 2026, 9:1{party_index} PM EST")),
    };
    let date = MarkContent::FieldText("Jan 10, 2026".into());
    (1..=page_count)
        .map(|page| create_mark(page, [0.2 + offset, 0.91, 0.07, 0.025], initials.clone()))
        .chain([
            create_mark(page_count, [0.09, 0.52 + offset, 0.34, 0.032], signature),
            create_mark(page_count, [0.46, 0.53 + offset, 0.15, 0.022], date),
        ])
        .collect()
}

fn create_party(index: u32, name: &str, signature: InkImage) -> CertificateParty {
    let facts = [
        ("Signed", format!("Jan 11, 2026, 02:1{index}:09 UTC")),
        ("Viewed", format!("Jan 11, 2026, 02:0{index}:40 UTC")),
        ("Access", "Link emailed to this address".into()),
        (
            "Consent",
            "Agreed to electronic records (disclosure 2026-01)".into(),
        ),
        ("Method", "Signature drawn".into()),
        ("IP address", format!("203.0.113.{}", index + 7)),
        ("Device", "Safari on iPhone".into()),
    ];
    CertificateParty {
        name: name.into(),
        role: format!("Buyer {}", index + 1),
        email: format!("buyer{}@mail.example", index + 1),
        signature: Some(signature),
        facts: facts.map(|(label, value)| (label.into(), value)).into(),
    }
}

fn create_certificate(page_count: u32) -> Certificate {
    let descriptions = [
        "Created by the sender",
        "Sent for signing to Maria Santos and Sam Santos",
        "Viewed by Maria Santos",
        "Signed by Maria Santos",
        "Viewed by Sam Santos",
        "Signed by Sam Santos",
        "Completed: every party has signed",
    ];
    let events = (-6..)
        .zip(descriptions)
        .map(|(minutes, description)| CertificateEvent {
            at: get_seal_time() + TimeDelta::minutes(minutes),
            description: description.into(),
            ip: "203.0.113.24".into(),
        });
    Certificate {
        document_id: DOCUMENT_ID.into(),
        title: "Offer, 48 Alder Lane".into(),
        page_count,
        outcome: Outcome::Completed,
        ended_at: get_seal_time(),
        sender: CertificateSender {
            name: "Dana Reyes".into(),
            email: "dana@harbour.example".into(),
            brokerage: Some("Harborline Realty".into()),
            phone: Some("(555) 010-0142".into()),
        },
        files: vec![CertificateFile {
            name: "Offer.pdf".into(),
            first_page: 1,
            page_count,
            sha256: FILE_HASH.into(),
            is_embedded: false,
        }],
        markup_pages: Vec::new(),
        parties: Vec::new(),
        events: events.collect(),
        last_hash: LAST_HASH.into(),
        verify_url: "https://sign.example/verify".into(),
    }
}
