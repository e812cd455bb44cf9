//! Whole documents: the sample forms as created, photographed and partly signed.

use curbsign_detect::{Detection, detect_fields, extract_page_text};
use curbsign_pdf::{ParsedPdf, normalize_pdfs};
use curbsign_samples::photos::{Camera, photograph_form};
use curbsign_samples::{
    create_amendment, create_disclosure, create_document_without_fields, create_purchase_offer,
    create_representation_agreement,
};
use itertools::Itertools;
use serde_json::json;

use crate::sketch::{create_pdf, detect_in_pdf, format_code};

fn format_page(detections: &[Detection], page: u32) -> String {
    detections
        .iter()
        .filter(|detection| detection.page == page)
        .map(format_code)
        .join(" ")
}

fn list_labels(detections: &[Detection]) -> Vec<&str> {
    detections
        .iter()
        .filter_map(|detection| detection.role_label.as_deref())
        .unique()
        .collect()
}

pub fn join_pdfs(sources: Vec<Vec<u8>>) -> Vec<u8> {
    normalize_pdfs(None, sources, u32::MAX).unwrap().bytes
}

#[test]
fn offer_has_the_same_signers_on_every_page() {
    let detections = detect_in_pdf(create_purchase_offer(12));

    for page in 1..12 {
        assert_eq!(format_page(&detections, page), "I:b1 I:b2 I:s1 I:s2");
    }
    assert_eq!(
        format_page(&detections, 12),
        "S:b1 D:b1 S:o1 S:b2 D:b2 S:o2 S:s1 D:s1 S:o3 S:s2 D:s2 S:o4 I:b1 I:b2 I:s1 I:s2"
    );
}

#[test]
fn witnesses_are_labelled_by_whom_they_witness() {
    assert_eq!(
        list_labels(&detect_in_pdf(create_purchase_offer(1))),
        [
            "Witness for Buyer 1",
            "Witness for Buyer 2",
            "Witness for Seller 1",
            "Witness for Seller 2"
        ]
    );
}

#[test]
fn other_signers_have_distinct_labels() {
    let pdf = create_pdf(
        "
        ____________________________          ____________________________
        Listing broker's signature            Signature of buyer's agent

        ____________________________          ____________________________
        Witness                               Witness
        ",
    );

    assert_eq!(
        list_labels(&detect_in_pdf(pdf)),
        ["Seller's broker", "Buyer's agent", "Witness", "Witness 2"]
    );
}

#[test]
fn amendment_has_a_rejection_section() {
    let detections = detect_in_pdf(create_amendment());

    assert_eq!(
        format_page(&detections, 1),
        "S:b1 D:b1 S:b2 D:b2 S:s1 D:s1 S:s2 D:s2 S:s1! D:s1! S:s2! D:s2!"
    );
    assert_eq!(detections[8].section.as_deref(), Some("Rejection"));
}

#[test]
fn disclosure_has_one_choice_for_each_buyer() {
    assert_eq!(
        format_page(&detect_in_pdf(create_disclosure()), 1),
        "I:b1 I:b2 I:b1~@ I:b2~@ I:b1~@ I:b2~@ S:b1 D:b1 S:b2 D:b2 S:s1 D:s1 S:s2 D:s2"
    );
}

#[test]
fn representation_agreement_has_shared_initials() {
    assert_eq!(
        format_page(&detect_in_pdf(create_representation_agreement()), 2),
        "S:b1 D:b1 S:b2 D:b2 S:o1 D:o1 I:b1*"
    );
}

#[test]
fn document_without_blanks_has_no_fields() {
    assert_eq!(detect_in_pdf(create_document_without_fields()), []);
}

#[test]
fn each_form_of_a_packet_has_the_fields_that_it_has_alone() {
    let forms = vec![
        create_amendment(),
        create_disclosure(),
        create_purchase_offer(1),
    ];

    let detections = detect_in_pdf(join_pdfs(forms.clone()));

    for (page, form) in (1..).zip(forms) {
        assert_eq!(
            format_page(&detections, page),
            format_page(&detect_in_pdf(form), 1)
        );
    }
}

#[test]
fn added_pages_get_choice_groups_of_their_own() {
    let earlier = detect_in_pdf(create_disclosure());
    let pdf = ParsedPdf::open(join_pdfs(vec![create_disclosure(); 2])).unwrap();

    let added = detect_fields(&pdf, &[], 2).unwrap().detections;

    assert_eq!(format_page(&added, 1), "");
    assert_eq!(format_page(&added, 2), format_page(&earlier, 1));
    assert_ne!(added[2].choice_group, earlier[2].choice_group);
}

#[test]
fn photographed_page_between_pages_with_text_is_read_by_ocr() {
    let form = create_amendment();
    let photo = photograph_form(&form, &Camera::HANDHELD);

    let detections = detect_in_pdf(join_pdfs(vec![form.clone(), photo, form]));

    assert_eq!(format_page(&detections, 2), format_page(&detections, 1));
    assert_eq!(format_page(&detections, 3), format_page(&detections, 1));
}

#[test]
fn guess_without_a_caption_has_low_confidence() {
    let pdf = create_pdf(
        "
        The undersigned certifies that this statement is complete.

        ______________________________     Date: ______________
        TEXT

        ______________________________
        Signature of owner
        ",
    );

    let is_doubtful = detect_in_pdf(pdf)
        .iter()
        .map(|detection| detection.confidence < 0.5)
        .collect_vec();

    assert_eq!(is_doubtful, [true, true, false]);
}

#[test]
fn detection_serialises_as_the_api_result() {
    let detection = detect_in_pdf(create_amendment()).remove(0);
    let rect = detection.rect;

    assert_eq!(
        serde_json::to_value(&detection).unwrap(),
        json!({
            "page": 1, "type": "signature", "x": rect.x, "y": rect.y, "w": rect.w, "h": rect.h,
            "roleGuess": "buyer", "roleIndex": 1, "roleLabel": null,
            "confidence": detection.confidence, "isShared": false, "required": true,
            "section": null, "choiceGroup": null,
        })
    );
}

#[test]
fn page_text_has_one_line_for_each_printed_line() {
    let pdf = ParsedPdf::open(create_amendment()).unwrap();

    let text = extract_page_text(&pdf, 1).unwrap();

    assert!(text.contains("\n1. Price\nThe purchase price is reduced from $512,000 to $507,500,"));
}
