//! Several pages, and pages that hold no form.

use curbsign_pdf::ParsedPdf;
use curbsign_samples::form::{Area, Color, FormPage, PAGE_HEIGHT, PAGE_WIDTH, build_form};
use curbsign_samples::photos::Camera;
use curbsign_scan::{ScanError, check_tesseract, read_scanned_pages};
use itertools::Itertools;
use lopdf::{Document, Object};

use crate::support::{BODY, get_text, open_photo, read_first_page};

fn create_captioned_page(caption: &str) -> FormPage {
    let mut page = FormPage::default();
    page.draw_rule(60.0, 300.0, 220.0, Color::BLACK);
    page.draw_text(caption, 60.0, 312.0, BODY);
    page
}

fn open_form(pages: Vec<FormPage>) -> ParsedPdf {
    ParsedPdf::open(build_form(pages)).unwrap()
}

fn open_empty_page(width: i32, height: i32) -> ParsedPdf {
    let mut document = Document::load_mem(&build_form(vec![FormPage::default()])).unwrap();
    let page = document
        .get_dictionary_mut(document.get_pages()[&1])
        .unwrap();
    page.set("MediaBox", [0, 0, width, height].map(Object::from).to_vec());
    let mut bytes = Vec::new();
    document.save_to(&mut bytes).unwrap();
    ParsedPdf::open(bytes).unwrap()
}

#[track_caller]
fn assert_has_no_content(pdf: &ParsedPdf) {
    let content = read_first_page(pdf).content;
    assert!(
        content.words.is_empty() && content.shapes.is_empty(),
        "{content:?}"
    );
}

#[test]
fn installed_tesseract_passes_the_check() {
    assert!(check_tesseract().is_ok());
}

#[test]
fn results_follow_the_requested_page_order() {
    let captions = ["First buyer", "Second buyer", "Third buyer", "Fourth buyer"];
    let pdf = open_form(captions.map(create_captioned_page).into());
    let pages = read_scanned_pages(&pdf, &[4, 1, 3]).unwrap();
    assert_eq!(
        pages.iter().map(get_text).collect_vec(),
        ["Fourth buyer", "First buyer", "Third buyer"]
    );
}

#[test]
fn page_out_of_range_is_an_error() {
    let result = read_scanned_pages(&open_form(vec![FormPage::default()]), &[2]);
    assert!(matches!(result, Err(ScanError::Pdf(_))));
}

#[test]
fn photo_of_empty_paper_has_no_content() {
    assert_has_no_content(&open_photo(FormPage::default(), &Camera::HANDHELD));
}

#[test]
fn black_page_has_no_content() {
    let mut page = FormPage::default();
    page.fill_box(Area::new(0.0, 0.0, PAGE_WIDTH, PAGE_HEIGHT), Color::BLACK);
    assert_has_no_content(&open_form(vec![page]));
}

#[test]
fn pages_of_extreme_proportions_have_no_content() {
    assert_has_no_content(&open_empty_page(3, 14_400));
    assert_has_no_content(&open_empty_page(14_400, 3));
}
