use curbsign_pdf::{MarkContent, NormalizeError, Refusal, normalize_pdfs};
use curbsign_samples::fixtures::{
    Cipher, PRICE, PdfBuilder, create_decompression_bomb, create_dynamic_xfa_form,
    create_encrypted_pdf, create_exponential_forms_pdf, create_filled_form,
    create_shifted_xref_pdf, create_signature_png, create_text_pages, create_truncated_pdf,
};
use proptest::prelude::*;

use crate::deal::MAX_PAGE_COUNT;
use crate::readers::{extract_page_text, is_seal_valid, run_reader};
use crate::support::{
    ANNOTATION_AREA, SealedDocument, create_mark, create_page, create_seeded_config,
};

fn find_refusal(upload: Vec<u8>) -> Option<Refusal> {
    match normalize_pdfs(None, vec![upload], MAX_PAGE_COUNT) {
        Ok(_) => None,
        Err(NormalizeError::Refused { reason, .. }) => Some(reason),
        Err(error) => panic!("normalization failed without a refusal: {error}"),
    }
}

fn replace_text(pdf: Vec<u8>, from: &str, to: &str) -> Vec<u8> {
    String::from_utf8(pdf)
        .unwrap()
        .replace(from, to)
        .into_bytes()
}

#[test]
fn file_with_only_an_owner_password_is_sealed() {
    for cipher in [Cipher::Rc4, Cipher::Aes128, Cipher::Aes256] {
        let document = SealedDocument::new(create_encrypted_pdf(cipher, ""));

        assert_eq!(
            document.extract_first_page_text(),
            "Clause on page 1",
            "{cipher:?}"
        );
    }
}

#[test]
fn value_survives_encryption_linearization_and_object_streams() {
    for cipher in ["128 --use-aes=n", "128 --use-aes=y", "256"] {
        // The two spaces after --encrypt pass an empty user password.
        let options = "--allow-weak-crypto --linearize --object-streams=generate";
        let command = format!("qpdf {options} --encrypt  owner {cipher} -- FILE -");
        let upload = run_reader(&command, &create_filled_form()).stdout;

        assert_eq!(
            SealedDocument::new(upload).extract_first_page_text(),
            PRICE,
            "{cipher}"
        );
    }
}

#[test]
fn file_with_a_user_password_is_refused() {
    for cipher in [Cipher::Rc4, Cipher::Aes128, Cipher::Aes256] {
        assert_eq!(
            find_refusal(create_encrypted_pdf(cipher, "secret")),
            Some(Refusal::PasswordProtected)
        );
    }
}

#[test]
fn dynamic_xfa_form_is_refused() {
    assert_eq!(
        find_refusal(create_dynamic_xfa_form()),
        Some(Refusal::DynamicXfa)
    );
}

#[test]
fn file_of_another_type_is_refused() {
    assert_eq!(find_refusal(create_signature_png(1)), Some(Refusal::NotPdf));
}

#[test]
fn file_without_bytes_or_pages_is_refused() {
    assert_eq!(find_refusal(Vec::new()), Some(Refusal::Empty));
    assert_eq!(find_refusal(create_text_pages(0)), Some(Refusal::Empty));
}

#[test]
fn file_cut_off_halfway_is_refused() {
    assert_eq!(find_refusal(create_truncated_pdf()), Some(Refusal::Damaged));
}

#[test]
fn file_cut_off_in_its_last_revision_is_refused() {
    let mut two_revisions = SealedDocument::new(create_text_pages(1)).bytes;
    two_revisions.truncate(two_revisions.len() / 2);

    assert_eq!(find_refusal(two_revisions), Some(Refusal::Damaged));
}

#[test]
fn wrong_xref_offsets_are_repaired_with_every_page_intact() {
    let document = SealedDocument::new(create_shifted_xref_pdf());

    for page in 1..=6 {
        assert_eq!(
            extract_page_text(&document.bytes, page),
            format!("Clause on page {page}")
        );
    }
}

#[test]
fn bytes_around_the_pdf_are_ignored() {
    let upload = [
        b"\xEF\xBB\xBF\r\n".to_vec(),
        create_text_pages(1),
        vec![0; 3000],
    ]
    .concat();

    assert_eq!(
        SealedDocument::new(upload).extract_first_page_text(),
        "Clause on page 1"
    );
}

#[test]
fn wrong_stream_length_is_repaired() {
    for length in ["/Length 20", "/Length 99", "/Length  0"] {
        let upload = replace_text(create_text_pages(1), "/Length 49", length);
        assert_ne!(upload, create_text_pages(1));

        assert_eq!(
            SealedDocument::new(upload).extract_first_page_text(),
            "Clause on page 1",
            "{length}"
        );
    }
}

#[test]
fn file_that_lost_a_font_a_content_stream_or_a_page_is_refused() {
    for header in ["\n3 0 obj", "\n6 0 obj", "\n7 0 obj"] {
        let upload = replace_text(create_text_pages(3), header, "\n-------");

        assert_eq!(find_refusal(upload), Some(Refusal::Damaged), "{header}");
    }
}

#[test]
fn file_that_lost_a_filled_field_is_refused() {
    let upload = replace_text(create_filled_form(), "\n4 0 obj", "\n-------");

    assert_eq!(find_refusal(upload), Some(Refusal::Damaged));
}

#[test]
fn destroyed_object_is_not_replaced_by_its_earlier_revision() {
    let mark = create_mark(ANNOTATION_AREA, MarkContent::Strike);
    let mut upload = SealedDocument::with_marks(create_text_pages(1), vec![mark]).bytes;
    let header = b"\n7 0 obj";
    let offsets: Vec<_> = memchr::memmem::find_iter(&upload, header).collect();
    upload[offsets[1] + 1..][..header.len()].fill(b'-');

    assert_eq!(find_refusal(upload), Some(Refusal::Damaged));
}

#[test]
fn corrupt_page_content_is_refused() {
    let mut builder = PdfBuilder::default();
    let contents = builder.add_stream("/Filter /FlateDecode", b"\x78\x9c\xff\xff\xff\xff");
    builder.add_page_dictionary(&format!("/Contents {contents}"));

    assert_eq!(find_refusal(builder.build()), Some(Refusal::Damaged));
}

#[test]
fn content_split_over_several_streams_is_joined() {
    let mut builder = PdfBuilder::default();
    let start = builder.add_compressed_stream(b"BT /Helv 12 Tf 72 720 Td (Deposit)", 1);
    let end = builder.add_stream("", "Tj ET");
    builder.add_page_dictionary(&format!("/Contents [{start} {end}]"));

    assert_eq!(
        SealedDocument::new(builder.build()).extract_first_page_text(),
        "Deposit"
    );
}

#[test]
fn image_that_cannot_be_decoded_is_refused() {
    let mut builder = PdfBuilder::default();
    let format = "/Width 8 /Height 8 /ColorSpace /DeviceGray /BitsPerComponent 8";
    let scan = builder.add_stream(
        &format!("/Subtype /Image {format} /Filter /DCTDecode"),
        "no JPEG",
    );
    builder.add_page(
        &format!("/Resources << /XObject << /Scan {scan} >> >>"),
        "612 0 0 792 0 0 cm /Scan Do",
    );

    assert_eq!(find_refusal(builder.build()), Some(Refusal::Undrawable));
}

#[test]
fn unknown_annotation_with_text_and_no_appearance_is_refused() {
    let upload = create_page(
        "/Annots [<< /Subtype /Clause /Contents (As is) /Rect [9 9 90 90] >>]",
        "",
    );

    assert_eq!(find_refusal(upload), Some(Refusal::Undrawable));
}

#[test]
fn endlessly_nested_forms_are_refused() {
    assert_eq!(
        find_refusal(create_exponential_forms_pdf()),
        Some(Refusal::Undrawable)
    );
}

#[test]
fn content_that_expands_without_bound_is_refused() {
    assert_eq!(
        find_refusal(create_decompression_bomb(65)),
        Some(Refusal::Undrawable)
    );
}

#[test]
fn large_stream_shared_by_many_pages_is_refused() {
    let mut builder = PdfBuilder::default();
    let appearance = builder.add_appearance(&" ".repeat(1024 * 1024));
    let stamp = format!("<< /Subtype /Stamp /Rect [9 9 90 90] /AP << /N {appearance} >> >>");
    for _ in 0..70 {
        builder.add_page(&format!("/Annots [{stamp}]"), "");
    }

    assert_eq!(find_refusal(builder.build()), Some(Refusal::Undrawable));
}

#[test]
fn page_limit_is_inclusive() {
    assert_eq!(find_refusal(create_text_pages(MAX_PAGE_COUNT)), None);
    assert_eq!(
        find_refusal(create_text_pages(MAX_PAGE_COUNT + 1)),
        Some(Refusal::TooManyPages)
    );
}

proptest! {
    #![proptest_config(create_seeded_config(48))]

    #[test]
    fn file_with_a_changed_byte_is_refused_or_seals(index: prop::sample::Index, byte: u8) {
        let mut upload = create_filled_form();
        *index.get_mut(&mut upload) = byte;

        if find_refusal(upload.clone()).is_none() {
            assert!(is_seal_valid(&SealedDocument::new(upload).bytes));
        }
    }
}
