//! Form widgets as evidence.

use curbsign_detect::detect_fields;
use curbsign_pdf::{ParsedPdf, Rect, Widget, WidgetKind};
use itertools::Itertools;

use crate::sketch::{create_pdf, format_code};

/// Returns the fields of `sketch` with a widget of `kind` at the start of its first line.
fn detect_with_widget(sketch: &str, kind: WidgetKind, is_filled: bool) -> String {
    let rect = Rect {
        x: 0.08,
        y: 0.33,
        w: 0.27,
        h: 0.025,
    };
    let widget = Widget {
        page: 1,
        rect,
        kind,
        is_filled,
    };
    let pdf = ParsedPdf::open(create_pdf(sketch)).unwrap();
    detect_fields(&pdf, &[widget], 1)
        .unwrap()
        .detections
        .iter()
        .map(format_code)
        .join(" ")
}

#[test]
fn signature_widget_needs_no_line_or_caption() {
    assert_eq!(
        detect_with_widget("\n\n\nTEXT", WidgetKind::Signature, false),
        "S:?"
    );
}

#[test]
fn text_widget_without_a_line_takes_a_caption() {
    assert_eq!(
        detect_with_widget("\nBuyer's signature", WidgetKind::Text, false),
        "S:b1"
    );
}

#[test]
fn filled_widget_is_skipped() {
    assert_eq!(
        detect_with_widget("\nBuyer's signature", WidgetKind::Signature, true),
        ""
    );
}

#[test]
fn caption_that_asks_for_a_name_overrules_a_signature_widget() {
    let sketch = "______________________________\nPrinted name";

    assert_eq!(detect_with_widget(sketch, WidgetKind::Signature, false), "");
}
