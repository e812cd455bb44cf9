use curbsign_pdf::normalize_pdfs;
use curbsign_samples::fixtures::{PdfBuilder, create_text_pages};

use crate::deal::MAX_PAGE_COUNT;
use crate::readers::render_with_poppler;
use crate::support::{SealedDocument, find_area, is_drawn, normalize_upload};

/// The group is the first object that a builder adds.
const GROUP: &str = "4 0 R";

fn create_builder(group_entries: &str, configuration: &str) -> PdfBuilder {
    let mut builder = PdfBuilder::default();
    builder.add_object(format!("<< /Type /OCG /Name (Draft) {group_entries} >>"));
    builder.catalog_entries =
        format!("/OCProperties << /OCGs [{GROUP}] /D << {configuration} >> >>");
    builder
}

/// Finishes a PDF whose only content belongs to the optional content `layer`.
fn build_layered_page(mut builder: PdfBuilder, layer: &str) -> Vec<u8> {
    let resources = format!("/Resources << /Properties << /Layer {layer} >> >>");
    builder.add_page(&resources, "/OC /Layer BDC 100 600 200 20 re f EMC");
    builder.build()
}

fn is_visible(upload: Vec<u8>) -> bool {
    SealedDocument::new(upload).find_drawn_area(1).is_some()
}

#[test]
fn layer_keeps_the_state_in_which_the_upload_opens() {
    for (configuration, expected) in [
        (String::new(), true),
        (format!("/OFF [{GROUP}]"), false),
        ("/BaseState /OFF".into(), false),
        (format!("/BaseState /OFF /ON [{GROUP}]"), true),
    ] {
        let upload = build_layered_page(create_builder("", &configuration), GROUP);

        assert_eq!(is_visible(upload), expected, "{configuration}");
    }
}

#[test]
fn print_only_layer_stays_hidden() {
    let usage = "/Usage << /View << /ViewState /OFF >> /Print << /PrintState /ON >> >>";
    let configuration = format!("/AS [<< /Event /View /Category [/View] /OCGs [{GROUP}] >>]");

    assert!(!is_visible(build_layered_page(
        create_builder(usage, &configuration),
        GROUP
    )));
}

#[test]
fn membership_policies_and_expressions_are_evaluated() {
    for (entries, expected) in [
        (format!("/OCGs {GROUP}"), false),
        (format!("/OCGs [{GROUP}] /P /AllOff"), true),
        (format!("/VE [/Not {GROUP}]"), true),
        (format!("/VE [/And {GROUP} [/Not {GROUP}]]"), false),
    ] {
        let mut builder = create_builder("", &format!("/OFF [{GROUP}]"));
        let membership = builder.add_object(format!("<< /Type /OCMD {entries} >>"));

        assert_eq!(
            is_visible(build_layered_page(builder, &membership)),
            expected,
            "{entries}"
        );
    }
}

#[test]
fn annotation_follows_its_layer() {
    for (state, expected) in [("ON", true), ("OFF", false)] {
        let mut builder = create_builder("", &format!("/{state} [{GROUP}]"));
        builder.add_page(
            &format!("/Annots [<< /Subtype /Square /Rect [9 9 90 90] /OC {GROUP} >>]"),
            "",
        );

        assert_eq!(is_visible(builder.build()), expected);
    }
}

#[test]
fn hidden_layer_stays_hidden_when_pages_are_added() {
    let layered = build_layered_page(create_builder("", &format!("/OFF [{GROUP}]")), GROUP);
    let base = normalize_upload(layered).bytes;

    let packet = normalize_pdfs(Some(base), vec![create_text_pages(1)], MAX_PAGE_COUNT).unwrap();

    assert_eq!(
        find_area(&render_with_poppler(&packet.bytes, 1), is_drawn),
        None
    );
}
