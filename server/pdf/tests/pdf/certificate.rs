use curbsign_pdf::{
    Certificate, CertificateEvent, CertificateParty, Outcome, export_record, seal_pdf,
};
use curbsign_samples::fixtures::create_text_pages;

use crate::deal::{DOCUMENT_ID, FILE_HASH, LAST_HASH, create_seal_key, create_signed_input};
use crate::readers::{
    assert_valid_seal, assert_well_formed, count_pages, extract_text, read_output,
};

fn seal_with(edit_certificate: impl FnOnce(&mut Certificate)) -> Vec<u8> {
    let mut input = create_signed_input(create_text_pages(2));
    edit_certificate(&mut input.certificate);
    let sealed = seal_pdf(&input, &create_seal_key()).unwrap();
    assert_valid_seal(&sealed);
    sealed
}

#[track_caller]
fn assert_contains_all(pdf: &[u8], phrases: impl IntoIterator<Item = impl AsRef<str>>) {
    let text = extract_text(pdf);
    for phrase in phrases {
        assert!(
            text.contains(phrase.as_ref()),
            "{:?} is not in {text:?}",
            phrase.as_ref()
        );
    }
}

#[test]
fn certificate_lists_the_evidence_as_text() {
    let sealed = seal_with(|_| {});

    assert_contains_all(
        &sealed,
        [
            "Certificate of completion",
            "Offer, 48 Alder Lane",
            DOCUMENT_ID,
            "2 pages",
            "Dana Reyes",
            "Harborline Realty",
            "dana@harbour.example",
            "Buyer 2",
            "Sam Santos",
            "buyer2@mail.example",
            "203.0.113.8",
            "Safari on iPhone",
            "Offer.pdf",
            "pages 1–2",
            FILE_HASH,
            "Jan 11, 2026, 02:15:04 UTC",
            "Viewed by Maria Santos",
            LAST_HASH,
            "https://sign.example/verify",
        ],
    );
}

#[test]
fn certificate_shows_each_signature_image() {
    let images = read_output("pdfimages -list -f 3 FILE", &seal_with(|_| {}));

    assert_eq!(images.matches(" smask ").count(), 2);
}

#[test]
fn certificate_names_markup_pages_and_embedded_files_only_when_there_are_some() {
    let plain_text = extract_text(&seal_with(|_| {}));
    let sealed = seal_with(|certificate| {
        certificate.markup_pages = vec![1, 2, 3, 7];
        certificate.files[0].is_embedded = true;
    });

    assert_contains_all(
        &sealed,
        [
            "the sender added markups",
            "pages 1–3, 7",
            "attached to this PDF",
        ],
    );
    assert!(!plain_text.contains("markups") && !plain_text.contains("attached"));
}

#[test]
fn names_in_any_script_and_an_emoji_are_extractable() {
    let names = ["王秀英", "Nguyễn Thị Hương", "محمد", "Zoë O'Neil", "प्रिया"];

    let sealed = seal_with(|certificate| {
        let template = certificate.parties[0].clone();
        certificate.title = "Offer 🏡".into();
        certificate.parties = names
            .map(|name| CertificateParty {
                name: name.into(),
                ..template.clone()
            })
            .into();
    });

    assert_contains_all(&sealed, names.into_iter().chain(["🏡"]));
    assert!(!extract_text(&sealed).contains("[U+"));
}

#[test]
fn markup_and_pdf_syntax_in_names_stay_text() {
    let sealed = seal_with(|certificate| {
        certificate.title = "<script>\"A\"</script>\n../=1+1".into();
        certificate.parties[0].name = r") Tj ET \ (3x4 -> 'B'".into();
    });

    assert_contains_all(
        &sealed,
        ["<script>\"A\"</script> ../=1+1", r") Tj ET \ (3x4 -> 'B'"],
    );
}

#[test]
fn long_certificate_continues_over_pages_without_losing_a_row() {
    let names: Vec<_> = (1..=20)
        .map(|number| format!("Signer {number} Okafor"))
        .collect();
    let descriptions: Vec<_> = (1..=150)
        .map(|number| format!("Reminder {number} sent"))
        .collect();

    let sealed = seal_with(|certificate| {
        let (party, event) = (certificate.parties.remove(0), certificate.events.remove(0));
        for name in names.clone() {
            certificate.parties.push(CertificateParty {
                name,
                ..party.clone()
            });
        }
        let long_reason = format!("{} the end", "Too long ".repeat(400));
        for description in descriptions.iter().cloned().chain([long_reason]) {
            certificate.events.push(CertificateEvent {
                description,
                ..event.clone()
            });
        }
    });

    let page_count = count_pages(&sealed) - 2;
    assert_contains_all(&sealed, names.iter().chain(&descriptions));
    assert_contains_all(
        &sealed,
        [
            "the end",
            LAST_HASH,
            &format!("page {page_count} of {page_count}"),
        ],
    );
}

#[test]
fn record_of_an_unfinished_document_is_marked_on_every_page_and_unsigned() {
    for (outcome, watermark) in [(Outcome::Voided, "VOIDED"), (Outcome::Expired, "EXPIRED")] {
        let mut input = create_signed_input(create_text_pages(2));
        input.certificate.outcome = outcome;
        input.certificate.parties[1].signature = None;

        let record = export_record(&input.pdf, &input.marks, &input.certificate).unwrap();

        assert_well_formed(&record);
        assert_contains_all(
            &record,
            ["Audit record", "Did not sign", "Not sealed", LAST_HASH],
        );
        let letters: String = read_output("pdftotext -raw -l 2 FILE -", &record)
            .split_whitespace()
            .collect();
        assert_eq!(letters.matches(watermark).count(), 2);
        assert!(
            read_output("pdfsig -nocert FILE", &record).contains("does not contain any signatures")
        );
    }
}
