//! Each kind of blank, on one photo that the tests share.

use std::sync::LazyLock;

use curbsign_pdf::content::ShapeKind;
use curbsign_samples::form::{Area, Color, Font, FormPage, TextStyle};
use curbsign_samples::photos::Camera;
use curbsign_scan::ScannedPage;
use itertools::Itertools;

use crate::support::{
    BODY, CAPTION, PROSE, assert_shape_at, get_text, list_shapes, open_photo, read_first_page,
};

const HAIRLINE: Area = Area::new(60.0, 100.0, 490.0, 0.0);
const FIRST_UNDERSCORES: Area = Area::new(120.0, 151.0, 30.0, 0.0);
const SECOND_UNDERSCORES: Area = Area::new(152.5, 151.0, 30.0, 0.0);
const LEADER: Area = Area::new(300.0, 150.0, 150.0, 0.0);
const BOX: Area = Area::new(60.0, 200.0, 50.0, 24.0);
const OVAL: Area = Area::new(160.0, 200.0, 50.0, 22.0);
const CHECKBOX: Area = Area::new(250.0, 205.0, 8.0, 8.0);
const SHADED_BOX: Area = Area::new(340.0, 200.0, 200.0, 28.0);
const TABLE: Area = Area::new(60.0, 280.0, 480.0, 60.0);
const TABLE_DIVIDER: Area = Area::new(400.0, 280.0, 0.0, 60.0);
const SIGNED_RULE: Area = Area::new(60.0, 420.0, 220.0, 0.0);
const HANDWRITING: Area = Area::new(90.0, 396.0, 120.0, 30.0);
const BANNER: Area = Area::new(60.0, 480.0, 480.0, 18.0);

static PAGE: LazyLock<ScannedPage> = LazyLock::new(|| {
    let mut page = FormPage::default();
    draw_rules(&mut page);
    draw_boxes(&mut page);
    draw_signed_rule(&mut page);
    draw_banner_block(&mut page);
    read_first_page(&open_photo(page, &Camera::HANDHELD))
});

fn draw_rules(page: &mut FormPage) {
    page.draw_rule(HAIRLINE.left, HAIRLINE.top, HAIRLINE.width, Color(0xaaaaaa));
    page.draw_text(
        "Witness",
        60.0,
        110.0,
        TextStyle::new(Font::Sans, 7.0, Color(0x888888)),
    );
    page.draw_text("______ ______", FIRST_UNDERSCORES.left, 150.0, BODY);
    page.draw_text(&".".repeat(60), LEADER.left, LEADER.top, BODY);
    page.draw_text("Tenant initials (            )", 60.0, 720.0, BODY);
}

fn draw_boxes(page: &mut FormPage) {
    page.draw_box(BOX, Color::BLACK);
    page.draw_oval(OVAL, Color::BLACK);
    page.draw_box(CHECKBOX, Color::BLACK);
    page.fill_box(SHADED_BOX, Color(0xeeeeee));
    page.draw_box(TABLE, Color::BLACK);
    page.draw_rule(TABLE.left, 310.0, TABLE.width, Color::BLACK);
    page.draw_polyline(&[(400.0, 280.0), (400.0, 340.0)], Color::BLACK);
    page.draw_text("Date signed", 403.0, 289.0, CAPTION);
}

fn draw_signed_rule(page: &mut FormPage) {
    page.draw_rule(
        SIGNED_RULE.left,
        SIGNED_RULE.top,
        SIGNED_RULE.width,
        Color::BLACK,
    );
    let points = (0..=120)
        .map(f64::from)
        .map(|x| (HANDWRITING.left + x, 411.0 + 15.0 * (x / 3.0).sin()));
    page.draw_polyline(&points.collect_vec(), Color::BLACK);
}

fn draw_banner_block(page: &mut FormPage) {
    page.fill_box(BANNER, Color(0x203040));
    page.draw_text(
        "LANDLORD",
        66.0,
        493.0,
        TextStyle::new(Font::SansBold, 10.0, Color(0xffffff)),
    );
    page.draw_rule(60.0, 540.0, 220.0, Color::BLACK);
}

#[track_caller]
fn assert_shape(kind: ShapeKind, area: Area) {
    assert_shape_at(&PAGE, &Camera::HANDHELD, kind, area);
}

#[track_caller]
fn assert_text(expected: &str) {
    assert!(get_text(&PAGE).contains(expected), "{}", get_text(&PAGE));
}

#[test]
fn finds_grey_full_width_rule() {
    assert_shape(ShapeKind::HorizontalRule, HAIRLINE);
}

#[test]
fn space_separates_underscore_runs() {
    assert_shape(ShapeKind::HorizontalRule, FIRST_UNDERSCORES);
    assert_shape(ShapeKind::HorizontalRule, SECOND_UNDERSCORES);
}

#[test]
fn dot_leader_is_one_rule() {
    assert_shape(ShapeKind::HorizontalRule, LEADER);
}

#[test]
fn finds_box_and_checkbox() {
    assert_shape(ShapeKind::Box, BOX);
    assert_shape(ShapeKind::Box, CHECKBOX);
}

#[test]
fn finds_oval() {
    assert_shape(ShapeKind::Oval, OVAL);
}

#[test]
fn shaded_box_survives_lighting_correction() {
    assert_shape(ShapeKind::ShadedBox, SHADED_BOX);
}

#[test]
fn table_is_reported_as_rules() {
    assert_shape(
        ShapeKind::HorizontalRule,
        Area::new(TABLE.left, 310.0, TABLE.width, 0.0),
    );
    assert_shape(ShapeKind::VerticalRule, TABLE_DIVIDER);
}

#[test]
fn handwriting_across_rule_is_one_graphic() {
    assert_shape(ShapeKind::Graphic, HANDWRITING);
    assert_shape(ShapeKind::HorizontalRule, SIGNED_RULE);
}

#[test]
fn reads_small_grey_caption() {
    assert_text("Witness");
}

#[test]
fn reads_caption_inside_table_cell() {
    assert_text("Date signed");
}

#[test]
fn reads_white_heading_on_dark_banner() {
    assert_text("LANDLORD");
}

#[test]
fn reads_brackets_around_empty_blank() {
    assert_text("Tenant initials ( )");
}

#[test]
fn rules_that_a_narrow_space_separates_stay_apart() {
    let mut form_page = FormPage::default();
    form_page.draw_paragraph(PROSE, 60.0, 90.0, 490.0, BODY);
    for left in [300.0, 332.1, 364.2] {
        form_page.draw_rule(left, 700.0, 30.0, Color::BLACK);
    }

    let page = read_first_page(&open_photo(form_page, &Camera::HANDHELD));

    assert_eq!(list_shapes(&page, ShapeKind::HorizontalRule).len(), 3);
}
