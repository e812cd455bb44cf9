//! Pages that were uploaded sideways or upside down.

use curbsign_detect::{DetectionReport, detect_fields};
use curbsign_pdf::{
    Mark, MarkContent, PageRotations, ParsedPdf, Rect, Rotation, Widget, WidgetKind,
    normalize_pdfs, rotate_pages, stamp_pdf,
};
use curbsign_samples::create_amendment;
use curbsign_samples::fixtures::{create_grainy_scan, create_text_pages};
use curbsign_samples::photos::{Camera, photograph_form};

use crate::sketch::create_pdf;

const RIGHT_TURN: Rotation = Rotation::from_quarter_turns(1);
const SIGNATURE_WIDGET: Widget = Widget {
    page: 1,
    rect: Rect {
        x: 0.1,
        y: 0.2,
        w: 0.04,
        h: 0.3,
    },
    kind: WidgetKind::Signature,
    is_filled: false,
};

fn create_report(pdf: Vec<u8>, widgets: &[Widget]) -> DetectionReport {
    detect_fields(&ParsedPdf::open(pdf).unwrap(), widgets, 1).unwrap()
}

fn photograph_turned(form: &[u8], quarter_turns: u32) -> Vec<u8> {
    photograph_form(
        form,
        &Camera {
            quarter_turns,
            ..Camera::HANDHELD
        },
    )
}

fn turn_right(upload: Vec<u8>) -> Vec<u8> {
    let pdf = normalize_pdfs(None, vec![upload], 1).unwrap().bytes;
    rotate_pages(pdf, &[(1, RIGHT_TURN)].into()).unwrap()
}

#[test]
fn turned_photo_gets_the_rotation_that_reverses_the_turn() {
    for quarter_turns in 1..4 {
        let report = create_report(photograph_turned(&create_amendment(), quarter_turns), &[]);

        let expected = Rotation::from_quarter_turns(4 - quarter_turns);
        assert_eq!(report.rotations, [(1, expected)].into());
    }
}

#[test]
fn upright_photo_is_not_rotated() {
    let report = create_report(photograph_turned(&create_amendment(), 0), &[]);

    assert_eq!(report.rotations, PageRotations::new());
}

#[test]
fn upside_down_page_of_prose_is_rotated() {
    let report = create_report(photograph_turned(&create_pdf("TEXT\nTEXT"), 2), &[]);

    assert_eq!(report.rotations[&1], Rotation::from_quarter_turns(2));
}

#[test]
fn sideways_picture_without_legible_text_is_not_rotated() {
    let report = create_report(turn_right(create_grainy_scan()), &[]);

    assert_eq!(report.rotations, PageRotations::new());
}

#[test]
fn signature_widget_is_no_evidence_of_orientation() {
    let report = create_report(turn_right(create_grainy_scan()), &[SIGNATURE_WIDGET]);

    assert_eq!(report.rotations, PageRotations::new());
}

#[test]
fn upright_devanagari_is_not_taken_for_upside_down_latin() {
    let line = "खरीदार इस अनुबंध की शर्तों के अनुसार विक्रेता से संपत्ति खरीदने के लिए सहमत है और जमा राशि का भुगतान करेगा\n";
    let mark = Mark {
        page: 1,
        rect: Rect {
            x: 0.1,
            y: 0.15,
            w: 0.8,
            h: 0.7,
        },
        content: MarkContent::MarkupText(line.repeat(30)),
    };
    let blank = normalize_pdfs(None, vec![create_text_pages(1)], 1).unwrap();
    let page = stamp_pdf(&blank.bytes, &[mark]).unwrap();

    let report = create_report(photograph_turned(&page, 0), &[]);

    assert_eq!(report.rotations, PageRotations::new());
}

#[test]
fn boxes_are_in_the_coordinates_of_the_page_as_uploaded() {
    let upright = create_report(create_amendment(), &[]).detections[0].rect;

    let actual = create_report(turn_right(create_amendment()), &[]).detections[0].rect;

    let expected = RIGHT_TURN.rotate_rect(upright);
    assert!((actual.x - expected.x).hypot(actual.y - expected.y) < 0.01);
}

#[test]
fn widget_on_a_sideways_page_keeps_its_position() {
    let report = create_report(turn_right(create_pdf("TEXT\nTEXT")), &[SIGNATURE_WIDGET]);

    let (actual, expected) = (report.detections[0].rect, SIGNATURE_WIDGET.rect);
    assert!((actual.x - expected.x).hypot(actual.y - expected.y) < 0.01);
}
