use curbsign_pdf::ParsedPdf;
use curbsign_pdf::content::{Bounds, ShapeKind};
use curbsign_samples::form::{
    Area, Color, Font, FormPage, PAGE_HEIGHT, PAGE_WIDTH, TextStyle, build_form,
};
use curbsign_samples::photos::{Camera, photograph_form};
use curbsign_scan::{ScannedPage, read_scanned_pages};
use itertools::Itertools;

pub const BODY: TextStyle = TextStyle::new(Font::Serif, 10.0, Color::BLACK);
pub const CAPTION: TextStyle = TextStyle::new(Font::Sans, 8.0, Color::BLACK);
pub const PROSE: &str = "The deposit is held in trust until the sale completes, and it is returned \
    without deduction if a condition of this offer is neither fulfilled nor waived in time. ";
/// In points.
const POSITION_TOLERANCE: f64 = 4.0;

pub fn open_photo(form_page: FormPage, camera: &Camera) -> ParsedPdf {
    ParsedPdf::open(photograph_form(&build_form(vec![form_page]), camera)).unwrap()
}

pub fn read_first_page(pdf: &ParsedPdf) -> ScannedPage {
    read_scanned_pages(pdf, &[1]).unwrap().remove(0)
}

pub fn get_text(page: &ScannedPage) -> String {
    let texts = page.content.words.iter().map(|word| &word.text);
    texts.filter(|text| !text.is_empty()).join(" ")
}

pub fn list_shapes(page: &ScannedPage, kind: ShapeKind) -> Vec<Bounds> {
    let shapes = page
        .content
        .shapes
        .iter()
        .filter(|shape| shape.kind == kind);
    shapes.map(|shape| shape.bounds).collect()
}

/// Asserts that `page` has a shape of `kind` that maps to where `camera` shows the form's `area`.
#[track_caller]
pub fn assert_shape_at(page: &ScannedPage, camera: &Camera, kind: ShapeKind, area: Area) {
    let expected = [(0.0, 0.5), (0.5, 0.0), (1.0, 0.5), (0.5, 1.0)]
        .map(|(x, y)| camera.map_point(area.left + x * area.width, area.top + y * area.height))
        .map(|(x, y)| Bounds::new(x, y, x, y))
        .into_iter()
        .reduce(Bounds::union)
        .unwrap();
    let measure_error = |bounds: Bounds| {
        let rect = page.map_to_page(bounds);
        let errors = [
            rect.x * PAGE_WIDTH - expected.left,
            rect.y * PAGE_HEIGHT - expected.top,
            (rect.x + rect.w) * PAGE_WIDTH - expected.right,
            (rect.y + rect.h) * PAGE_HEIGHT - expected.bottom,
        ];
        errors.map(f64::abs).into_iter().fold(0.0, f64::max)
    };
    let shapes = list_shapes(page, kind);
    assert!(
        shapes
            .iter()
            .any(|&bounds| measure_error(bounds) <= POSITION_TOLERANCE),
        "no {kind:?} at {area:?} among {shapes:.0?}"
    );
}
