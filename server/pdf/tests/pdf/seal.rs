use curbsign_pdf::{Attachment, MarkContent, find_sealed_document_ids, seal_pdf};
use curbsign_samples::fixtures::{PdfBuilder, create_form_with_signed_field, create_text_pages};

use crate::deal::{DOCUMENT_ID, create_bare_input, create_seal_key, create_signed_input};
use crate::readers::{
    assert_valid_seal, extract_attachment, extract_page_text, is_seal_valid, read_output,
    render_with_poppler, run_reader,
};
use crate::support::{Area, SealedDocument, create_mark, normalize_upload};

fn seal_offer() -> Vec<u8> {
    seal_pdf(
        &create_signed_input(create_text_pages(2)),
        &create_seal_key(),
    )
    .unwrap()
}

/// Seals the already sealed `upload` again, with `note` written at the height `top`.
fn seal_next_round(upload: &[u8], note: &str, top: f64) -> Vec<u8> {
    let mut input = create_bare_input(upload.to_vec());
    input.marks.push(create_mark(
        Area::new(72.0, top, 200.0, top + 14.0),
        MarkContent::MarkupText(note.into()),
    ));
    input.attachments.push(Attachment {
        name: "Offer.pdf".into(),
        bytes: upload.to_vec(),
    });
    seal_pdf(&input, &create_seal_key()).unwrap()
}

#[test]
fn seal_is_one_pades_signature_over_the_whole_file() {
    let sealed = seal_offer();

    assert_valid_seal(&sealed);
    let report = read_output("pdfsig -nocert FILE", &sealed);
    assert!(report.contains("ETSI.CAdES.detached"), "{report}");
    assert_eq!(report.matches("Signature #").count(), 1);
}

#[test]
fn acceptance_10_changed_or_appended_byte_breaks_the_signature() {
    let sealed = seal_offer();
    let mut changed = sealed.clone();
    changed[memchr::memmem::find(&sealed, b"Clause").unwrap()] = b'K';

    assert!(!is_seal_valid(&changed));
    assert!(!is_seal_valid(&[sealed.as_slice(), b"\n"].concat()));
}

#[test]
fn copy_with_any_one_byte_changed_still_names_its_document() {
    let mut sealed = seal_offer();
    let marker_offsets: Vec<_> = memchr::memmem::find_iter(&sealed, DOCUMENT_ID).collect();
    assert!(!marker_offsets.is_empty());

    for index in marker_offsets
        .into_iter()
        .flat_map(|offset| offset - 40..offset + 60)
    {
        let original = sealed[index];
        sealed[index] = if original == b'a' { b'b' } else { b'a' };
        assert!(
            find_sealed_document_ids(&sealed).contains(&DOCUMENT_ID.into()),
            "byte {index}"
        );
        sealed[index] = original;
    }
}

#[test]
fn copy_saved_by_another_tool_still_names_its_document() {
    let copy = run_reader("qpdf --object-streams=generate FILE -", &seal_offer()).stdout;

    assert_eq!(find_sealed_document_ids(&copy), [DOCUMENT_ID]);
}

#[test]
fn draft_made_from_a_sealed_file_names_no_document() {
    assert!(find_sealed_document_ids(&normalize_upload(seal_offer()).bytes).is_empty());
}

#[test]
fn signed_upload_is_reported_and_keeps_its_visible_signature() {
    let upload = create_form_with_signed_field();

    assert!(normalize_upload(upload.clone()).files[0].has_digital_signature);
    assert_eq!(
        SealedDocument::new(upload).extract_first_page_text(),
        "Signed by Priya Nair"
    );
}

#[test]
fn usage_rights_and_unsigned_fields_are_not_digital_signatures() {
    let mut builder = PdfBuilder::default();
    builder.catalog_entries += "/Perms << /UR3 << /Type /Sig /ByteRange [0 1 2 3] >> >>";
    builder.add_form_page("", &["/FT /Sig /T (buyer) /Rect [100 600 300 620]"]);

    assert!(!normalize_upload(builder.build()).files[0].has_digital_signature);
}

#[test]
fn sealed_file_looks_the_same_when_uploaded_again() {
    let sealed = seal_offer();

    let normalized = normalize_upload(sealed.clone());

    assert!(normalized.files[0].has_digital_signature);
    assert!(render_with_poppler(&normalized.bytes, 2) == render_with_poppler(&sealed, 2));
}

#[test]
fn each_earlier_round_can_be_extracted_and_still_validates() {
    let offer = seal_offer();
    let counter = seal_next_round(&offer, "$520,000", 100.0);

    let acceptance = seal_next_round(&counter, "Accepted", 130.0);

    assert_eq!(
        extract_page_text(&acceptance, 1),
        "Clause on page 1 $520,000 Accepted"
    );
    let extracted_counter = extract_attachment(&acceptance, 1);
    let extracted_offer = extract_attachment(&extracted_counter, 1);
    assert!(extracted_counter == counter && extracted_offer == offer);
    for round in [acceptance, extracted_counter, extracted_offer] {
        assert_valid_seal(&round);
    }
}

#[test]
fn attachment_names_are_unique_and_safe_to_extract() {
    let mut input = create_bare_input(create_text_pages(1));
    for name in ["../../Offer.PDF", "offer", "..", "契約\n.pdf"] {
        input.attachments.push(Attachment {
            name: name.into(),
            bytes: create_text_pages(1),
        });
    }

    let listing = read_output(
        "pdfdetach -list FILE",
        &seal_pdf(&input, &create_seal_key()).unwrap(),
    );

    let names: Vec<_> = listing.lines().skip(1).collect();
    assert_eq!(
        names,
        [
            "1: Offer.pdf",
            "2: offer (2).pdf",
            "3: Original.pdf",
            "4: 契約.pdf"
        ]
    );
}

#[test]
fn title_that_imitates_the_signature_dictionary_stays_text() {
    let mut input = create_bare_input(create_text_pages(1));
    input.certificate.title = r") /ByteRange[0 1 2 3]/Contents<00> \".into();

    let sealed = seal_pdf(&input, &create_seal_key()).unwrap();

    assert_valid_seal(&sealed);
    assert!(read_output("pdfinfo FILE", &sealed).contains(&input.certificate.title));
}
