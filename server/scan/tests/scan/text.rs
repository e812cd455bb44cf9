//! Which text is read, and where its words are reported.

use std::sync::LazyLock;

use curbsign_pdf::ParsedPdf;
use curbsign_samples::form::{Color, FormPage, TextStyle};
use curbsign_samples::photos::Camera;
use curbsign_scan::{ScannedPage, read_page_text};

use crate::support::{BODY, CAPTION, PROSE, get_text, open_photo, read_first_page};

static PHOTO: LazyLock<ParsedPdf> = LazyLock::new(|| {
    let mut page = FormPage::default();
    page.draw_paragraph(&PROSE.repeat(2), 60.0, 90.0, 490.0, BODY);
    page.draw_text("Accepted by the sellers", 60.0, 500.0, BODY);
    page.draw_rule(60.0, 600.0, 220.0, Color::BLACK);
    page.draw_text("Signature", 60.0, 610.0, CAPTION);
    open_photo(page, &Camera::HANDHELD)
});
static PAGE: LazyLock<ScannedPage> = LazyLock::new(|| read_first_page(&PHOTO));

#[test]
fn reads_only_caption_and_heading() {
    assert_eq!(get_text(&PAGE), "Accepted by the sellers Signature");
}

#[test]
fn skipped_prose_is_reported_as_words_without_text() {
    let word = &PAGE.content.words[0];
    assert_eq!(word.text, "");
    assert!((word.bounds.left - 60.0).abs() < 4.0, "{word:?}");
}

#[test]
fn word_has_its_printed_position_and_size() {
    let word = PAGE.content.words.last().unwrap();
    assert!((word.bounds.left - 60.0).abs() < 4.0, "{word:?}");
    assert!(
        (word.bounds.width() - CAPTION.measure_text("Signature")).abs() < 2.0,
        "{word:?}"
    );
    assert!((word.font_size - CAPTION.size).abs() < 1.0, "{word:?}");
}

#[test]
fn page_text_includes_prose() {
    let text = read_page_text(&PHOTO, 1).unwrap().replace('\n', " ");
    assert_eq!(
        text,
        format!("{PROSE}{PROSE}Accepted by the sellers Signature")
    );
}

#[test]
fn small_by_before_a_rule_is_read() {
    let mut page = FormPage::default();
    page.draw_paragraph(PROSE, 60.0, 90.0, 490.0, BODY);
    page.draw_text(
        "By",
        60.0,
        600.0,
        TextStyle {
            size: 7.0,
            ..CAPTION
        },
    );
    page.draw_rule(72.0, 601.0, 220.0, Color::BLACK);
    let text = get_text(&read_first_page(&open_photo(page, &Camera::HANDHELD)));
    assert!(text.ends_with(" By"), "{text}");
}
