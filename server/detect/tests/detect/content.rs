//! What is extracted from a page, and which pages are left to OCR.

use curbsign_detect::extract_page_text;
use curbsign_pdf::ParsedPdf;
use curbsign_pdf::content::ContentExtractor;
use curbsign_samples::fixtures::PdfBuilder;
use itertools::Itertools;

use crate::sketch::{detect_in_pdf, format_code};

const SIGNATURE_LINE: &str =
    "BT /F1 10 Tf 72 400 Td (Buyer signature: ______________________________) Tj ET";
const PAGE_IMAGE: &str = "q 612 0 0 792 0 0 cm BI /W 1 /H 1 /CS /G /BPC 8 /F /AHx ID EE> EI Q";

fn create_page(entries: &str, content: &str) -> Vec<u8> {
    let mut builder = PdfBuilder::default();
    builder.add_page(entries, content);
    builder.build()
}

pub fn detect_in_content(content: &str) -> String {
    detect_in_pdf(create_page("", content))
        .iter()
        .map(format_code)
        .join(" ")
}

fn extract_text(content: &str) -> String {
    extract_page_text(&ParsedPdf::open(create_page("", content)).unwrap(), 1).unwrap()
}

fn needs_ocr(content: &str) -> bool {
    let pdf = ParsedPdf::open(create_page("", content)).unwrap();
    ContentExtractor::new(&pdf)
        .extract_page(1)
        .unwrap()
        .is_none()
}

#[test]
fn words_without_space_glyphs_are_separated_by_their_gaps() {
    assert_eq!(
        extract_text("BT /F1 10 Tf 72 400 Td [(Bu) 20 (yer) -280 (agrees)] TJ ET"),
        "Buyer agrees"
    );
}

#[test]
fn letter_spaced_words_are_joined() {
    assert_eq!(
        extract_text("BT /F1 10 Tf 3 Tc 72 400 Td (BUYER SIGNATURE) Tj ET"),
        "BUYER SIGNATURE"
    );
}

#[test]
fn text_that_is_filled_and_stroked_is_read_once() {
    assert_eq!(
        extract_text("BT /F1 10 Tf 2 Tr 72 400 Td (Buyer agrees) Tj ET"),
        "Buyer agrees"
    );
}

#[test]
fn spaced_underscores_are_one_blank() {
    let line = "_ ".repeat(20);

    assert_eq!(
        detect_in_content(&format!(
            "BT /F1 10 Tf 72 400 Td (Buyer signature: {line}) Tj ET"
        )),
        "S:b1"
    );
}

#[test]
fn blank_under_a_white_rectangle_is_not_detected() {
    assert_eq!(
        detect_in_content(&format!("{SIGNATURE_LINE} 1 g 60 390 300 30 re f")),
        ""
    );
}

#[test]
fn white_marker_text_does_not_fill_a_blank() {
    assert_eq!(
        detect_in_content(&format!(
            "{SIGNATURE_LINE} BT 1 g 160 401 Td (anchor1) Tj ET"
        )),
        "S:b1"
    );
}

#[test]
fn typed_signature_fills_a_blank() {
    assert_eq!(
        detect_in_content(&format!(
            "{SIGNATURE_LINE} BT 160 401 Td (Maria Santos) Tj ET"
        )),
        ""
    );
}

#[test]
fn boxes_are_relative_to_the_displayed_page() {
    let content = format!("0 1 -1 0 612 0 cm {SIGNATURE_LINE}");
    let pdf = create_page("/Rotate 90 /CropBox [112 50 512 550]", &content);

    let rect = detect_in_pdf(pdf)[0].rect;

    assert_eq!(
        [rect.x * 500.0, (rect.y + rect.h) * 400.0].map(f64::round),
        [98.0, 101.0]
    );
}

#[test]
fn empty_page_needs_no_ocr() {
    assert!(!needs_ocr(""));
}

#[test]
fn image_with_a_stamp_of_text_needs_ocr() {
    assert!(needs_ocr(&format!(
        "{PAGE_IMAGE} BT /F1 8 Tf 20 780 Td (Received by fax) Tj ET"
    )));
}

#[test]
fn image_with_an_invisible_text_layer_needs_ocr() {
    let lines = "(This line was recognised by a scanner and is not painted) ' ".repeat(40);

    assert!(needs_ocr(&format!(
        "{PAGE_IMAGE} BT /F1 10 Tf 3 Tr 14 TL 72 720 Td {lines} ET"
    )));
}

#[test]
fn text_that_extracts_as_noise_needs_ocr() {
    assert!(needs_ocr(
        "BT /F1 10 Tf 72 400 Td (7KH 6HOOHU ZLOO WUDQVIHU JRRG WLWOH IUHH IURP OLHQV) Tj ET"
    ));
}

#[test]
fn sideways_text_needs_ocr() {
    assert!(needs_ocr(&format!("0 1 -1 0 612 0 cm {SIGNATURE_LINE}")));
}
