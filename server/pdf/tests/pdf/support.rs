//! Shortcuts through the crate, and measurements of renders.

use curbsign_pdf::{
    Mark, MarkContent, NormalizedPdf, PageRotations, ParsedPdf, Rect, normalize_pdfs, rotate_pages,
    seal_pdf,
};
use curbsign_samples::fixtures::PdfBuilder;
pub use hayro::kurbo::Rect as Area;
use image::RgbImage;
use proptest::test_runner::{Config, RngSeed};

use crate::deal::{MAX_PAGE_COUNT, create_bare_input, create_seal_key};
use crate::readers::{PIXELS_PER_POINT, assert_valid_seal, extract_page_text, render_with_poppler};

/// Covers anti-aliasing and the rounding of edges to pixels, in points.
pub const TOLERANCE: f64 = 1.1;

/// Where `/Rect [100 600 300 620]` is on a Letter page, from the top left.
pub const ANNOTATION_AREA: Area = Area::new(100.0, 172.0, 300.0, 192.0);

/// An upload after normalization and sealing.
pub struct SealedDocument {
    normalized: ParsedPdf,
    marks: Vec<Mark>,
    pub bytes: Vec<u8>,
}

impl SealedDocument {
    pub fn new(upload: Vec<u8>) -> Self {
        Self::with_marks(upload, Vec::new())
    }

    pub fn with_marks(upload: Vec<u8>, marks: Vec<Mark>) -> Self {
        Self::with_rotations(upload, &PageRotations::new(), marks)
    }

    pub fn with_rotations(upload: Vec<u8>, rotations: &PageRotations, marks: Vec<Mark>) -> Self {
        let mut input = create_bare_input(upload);
        input.pdf = rotate_pages(input.pdf, rotations).unwrap();
        input.marks = marks;
        let bytes = seal_pdf(&input, &create_seal_key()).unwrap();
        assert_valid_seal(&bytes);
        Self {
            normalized: ParsedPdf::open(input.pdf).unwrap(),
            marks: input.marks,
            bytes,
        }
    }

    /// Returns the page image that signers see and Poppler's render of the sealed page.
    pub fn render_both(&self, page: u32) -> [RgbImage; 2] {
        let width_px = self.normalized.get_page_size(page).unwrap().width * PIXELS_PER_POINT;
        let webp = self
            .normalized
            .render_webp(page, width_px as u32, &self.marks)
            .unwrap();
        [decode_webp(&webp), render_with_poppler(&self.bytes, page)]
    }

    /// Returns the bounds of all that `page` shows, which must be the same in both renders.
    #[track_caller]
    pub fn find_drawn_area(&self, page: u32) -> Option<Area> {
        match self
            .render_both(page)
            .map(|render| find_area(&render, is_drawn))
        {
            [None, None] => None,
            [Some(shown), Some(sealed)] => {
                assert_same_area(shown, sealed);
                Some(sealed)
            }
            areas => panic!("the page image and the sealed page differ: {areas:?}"),
        }
    }

    pub fn extract_first_page_text(&self) -> String {
        extract_page_text(&self.bytes, 1)
    }
}

pub fn normalize_upload(upload: Vec<u8>) -> NormalizedPdf {
    normalize_pdfs(None, vec![upload], MAX_PAGE_COUNT).unwrap()
}

pub fn create_page(entries: &str, content: &str) -> Vec<u8> {
    let mut builder = PdfBuilder::default();
    builder.add_page(entries, content);
    builder.build()
}

/// Converts points on a Letter page to fractions.
pub fn convert_to_rect(area: Area) -> Rect {
    Rect {
        x: area.x0 / 612.0,
        y: area.y0 / 792.0,
        w: area.width() / 612.0,
        h: area.height() / 792.0,
    }
}

pub fn convert_to_area(rect: Rect, (width, height): (f64, f64)) -> Area {
    Area::from_origin_size(
        (rect.x * width, rect.y * height),
        (rect.w * width, rect.h * height),
    )
}

pub fn create_mark(area: Area, content: MarkContent) -> Mark {
    Mark {
        page: 1,
        rect: convert_to_rect(area),
        content,
    }
}

pub fn decode_webp(webp: &[u8]) -> RgbImage {
    let decoded = webp::Decoder::new(webp).decode().unwrap();
    assert!(!decoded.is_alpha());
    RgbImage::from_raw(decoded.width(), decoded.height(), decoded.to_vec()).unwrap()
}

pub fn is_drawn([red, green, blue]: [u8; 3]) -> bool {
    red < 230 || green < 230 || blue < 230
}

pub fn is_red([red, green, blue]: [u8; 3]) -> bool {
    red > 200 && green < 130 && blue < 130
}

pub fn is_black([red, green, blue]: [u8; 3]) -> bool {
    red < 60 && green < 60 && blue < 60
}

/// Returns the bounds, in points, of the pixels that are not white and satisfy `predicate`.
pub fn find_area(render: &RgbImage, predicate: fn([u8; 3]) -> bool) -> Option<Area> {
    let white_row = vec![u8::MAX; render.width() as usize * 3];
    let rows = render.chunks(white_row.len()).enumerate();
    rows.filter(|(_, row)| **row != *white_row)
        .filter_map(|(y, row)| {
            let pixels = row.as_chunks().0;
            let left = pixels.iter().position(|&pixel| predicate(pixel))?;
            let right = pixels.iter().rposition(|&pixel| predicate(pixel))?;
            Some(Area::new(
                left as f64,
                y as f64,
                right as f64 + 1.0,
                y as f64 + 1.0,
            ))
        })
        .reduce(|union, row| union.union(row))
        .map(|area| area.scale_from_origin(1.0 / PIXELS_PER_POINT))
}

pub fn get_pixel(render: &RgbImage, x: f64, y: f64) -> [u8; 3] {
    render
        .get_pixel((x * PIXELS_PER_POINT) as u32, (y * PIXELS_PER_POINT) as u32)
        .0
}

#[track_caller]
pub fn assert_inside(inner: Area, outer: Area) {
    assert!(
        outer.inset(TOLERANCE).contains_rect(inner),
        "{inner:?} is not inside {outer:?}"
    );
}

#[track_caller]
pub fn assert_same_area(actual: Area, expected: Area) {
    assert_inside(actual, expected);
    assert_inside(expected, actual);
}

pub fn create_seeded_config(cases: u32) -> Config {
    Config {
        cases,
        rng_seed: RngSeed::Fixed(48),
        failure_persistence: None,
        max_shrink_iters: 20,
        ..Config::default()
    }
}
