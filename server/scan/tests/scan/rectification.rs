//! However a page is photographed, its caption is read and its rule maps back to the photo.

use curbsign_pdf::content::ShapeKind;
use curbsign_samples::form::{Area, Color, FormPage};
use curbsign_samples::photos::Camera;

use crate::support::{
    BODY, CAPTION, PROSE, assert_shape_at, get_text, list_shapes, open_photo, read_first_page,
};

const RULE: Area = Area::new(330.0, 700.0, 220.0, 0.0);

fn create_page(prose: &str, caption: &str) -> FormPage {
    let mut page = FormPage::default();
    page.draw_paragraph(&prose.repeat(5), 60.0, 90.0, 490.0, BODY);
    page.draw_rule(RULE.left, RULE.top, RULE.width, Color::BLACK);
    page.draw_text(caption, RULE.left, RULE.top + 10.0, CAPTION);
    page
}

#[track_caller]
fn assert_signature_line_is_found(camera: Camera) {
    let page = read_first_page(&open_photo(
        create_page(PROSE, "Signature of buyer"),
        &camera,
    ));
    assert!(
        get_text(&page).ends_with("Signature of buyer"),
        "{}",
        get_text(&page)
    );
    assert_shape_at(&page, &camera, ShapeKind::HorizontalRule, RULE);
    assert_eq!(list_shapes(&page, ShapeKind::HorizontalRule).len(), 1);
}

#[test]
fn reads_skewed_scan() {
    assert_signature_line_is_found(Camera::SCANNER);
}

#[test]
fn reads_photo_in_steep_perspective() {
    assert_signature_line_is_found(Camera {
        corners: [(0.22, 0.08), (0.88, 0.14), (0.95, 0.94), (0.03, 0.86)],
        ..Camera::HANDHELD
    });
}

#[test]
fn reads_photo_turned_clockwise() {
    assert_signature_line_is_found(Camera {
        quarter_turns: 1,
        ..Camera::HANDHELD
    });
}

#[test]
fn reads_photo_turned_anticlockwise() {
    assert_signature_line_is_found(Camera {
        quarter_turns: 3,
        ..Camera::HANDHELD
    });
}

#[test]
fn reads_upside_down_page_set_in_capitals() {
    let camera = Camera {
        quarter_turns: 2,
        ..Camera::HANDHELD
    };
    let form_page = create_page(&PROSE.to_uppercase(), "SIGNATURE OF BUYER");
    let page = read_first_page(&open_photo(form_page, &camera));
    assert!(
        get_text(&page).ends_with("SIGNATURE OF BUYER"),
        "{}",
        get_text(&page)
    );
    assert_shape_at(&page, &camera, ShapeKind::HorizontalRule, RULE);
}

#[test]
fn reads_rule_in_hard_shadow() {
    assert_signature_line_is_found(Camera {
        shadow_depth: 0.55,
        ..Camera::HANDHELD
    });
}

#[test]
fn reads_photo_without_paper_edges() {
    assert_signature_line_is_found(Camera {
        corners: [(-0.01, -0.05), (1.04, -0.01), (1.03, 1.04), (-0.06, 1.02)],
        ..Camera::HANDHELD
    });
}

#[test]
fn reads_page_on_white_desk() {
    assert_signature_line_is_found(Camera {
        desk_brightness: 1.0,
        ..Camera::HANDHELD
    });
}

#[test]
fn reads_curled_page() {
    assert_signature_line_is_found(Camera {
        curl: 0.02,
        ..Camera::HANDHELD
    });
}
