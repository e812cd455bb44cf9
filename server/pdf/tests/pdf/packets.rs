use curbsign_pdf::{CertificateFile, NormalizeError, Refusal, normalize_pdfs, seal_pdf};
use curbsign_samples::fixtures::{
    PRICE, create_filled_form, create_text_pages, create_truncated_pdf,
};
use serde_json::Value;

use crate::deal::{MAX_PAGE_COUNT, create_bare_input, create_seal_key};
use crate::readers::{assert_well_formed, extract_text, read_output};
use crate::support::normalize_upload;

#[test]
fn sources_are_appended_to_the_base_in_order() {
    let base = normalize_upload(create_text_pages(2)).bytes;

    let packet = normalize_pdfs(
        Some(base),
        vec![create_filled_form(), create_text_pages(1)],
        MAX_PAGE_COUNT,
    )
    .unwrap();

    assert_well_formed(&packet.bytes);
    let expected = format!("Clause on page 1 Clause on page 2 {PRICE} Clause on page 1");
    assert_eq!(extract_text(&packet.bytes), expected);
}

#[test]
fn widget_pages_count_from_the_start_of_the_packet() {
    let packet = normalize_pdfs(
        None,
        vec![create_text_pages(2), create_filled_form()],
        MAX_PAGE_COUNT,
    )
    .unwrap();

    assert_eq!(packet.files[1].widgets[0].page, 3);
}

#[test]
fn refusal_names_the_source_at_fault() {
    let sources = vec![
        create_text_pages(1),
        create_truncated_pdf(),
        create_text_pages(1),
    ];

    let result = normalize_pdfs(None, sources, MAX_PAGE_COUNT);

    assert!(matches!(
        result,
        Err(NormalizeError::Refused {
            source_index: 1,
            reason: Refusal::Damaged
        })
    ));
}

#[test]
fn page_limit_counts_the_base_and_all_sources() {
    let base = normalize_upload(create_text_pages(2)).bytes;

    let result = normalize_pdfs(
        Some(base),
        vec![create_text_pages(2), create_text_pages(2)],
        5,
    );

    assert!(matches!(
        result,
        Err(NormalizeError::Refused {
            source_index: 1,
            reason: Refusal::TooManyPages
        })
    ));
}

#[test]
fn sealed_packet_has_a_bookmark_for_each_file_and_the_certificate() {
    let mut input = create_bare_input(create_text_pages(3));
    let files = &mut input.certificate.files;
    files.push(CertificateFile {
        name: "Déclaration (1).pdf".into(),
        first_page: 3,
        ..files[0].clone()
    });

    let sealed = seal_pdf(&input, &create_seal_key()).unwrap();

    let report: Value = serde_json::from_str(&read_output(
        "qpdf --json --json-key=outlines FILE",
        &sealed,
    ))
    .unwrap();
    let bookmarks: Vec<_> = report["outlines"]
        .as_array()
        .unwrap()
        .iter()
        .map(|item| {
            (
                item["title"].as_str().unwrap(),
                item["destpageposfrom1"].as_u64().unwrap(),
            )
        })
        .collect();
    assert_eq!(
        bookmarks,
        [
            ("Offer.pdf", 1),
            ("Déclaration (1).pdf", 3),
            ("Certificate of completion", 4)
        ]
    );
}
