//! The background, header and footer of each certificate page.

use hayro::kurbo::{Affine, BezPath, Rect, Stroke};

use super::Certificate;
use super::cards::wrap_paragraph;
use super::theme::{ACCENT, HEADING, LABEL, PAGE_MARGIN, PAGE_SIZE, SCREEN, TEXT};
use crate::drawing::{Color, Drawing};
use crate::text::{Alignment, TextStyle};

const HEADER: Rect = Rect::new(PAGE_MARGIN, 32.0, PAGE_SIZE.width - PAGE_MARGIN, 58.0);
const FOOTER: Rect = Rect::new(PAGE_MARGIN, 752.0, PAGE_SIZE.width - PAGE_MARGIN, 768.0);
const WORDMARK_STYLE: TextStyle = TextStyle::new(14.0, TEXT).with_semibold();
const WORDMARK_GAP: f64 = 8.0;

/// The geometry of the app's assets/brand/mark.svg.
const MARK_SIDE: f64 = 64.0;
const MARK_POST_PATH: &str = "M16.5 11.5V52.5M11.5 17H51.5";
const MARK_HANGERS_PATH: &str = "M30 17V25M45 17V25";
const MARK_SIGN: Rect = Rect::new(22.5, 23.0, 52.5, 45.0);
const MARK_SIGNATURE_PATH: &str = "M27 39C31.5 37 37 30.5 34.5 28.2C31 25.6 28.8 39.8 33.8 39.8\
    C36.6 39.8 37.4 34.6 39.5 34.6C41.2 34.6 40.3 38.8 42.6 38.8C44.2 38.8 46.1 37.1 48 35.3";

pub(super) fn frame_page(
    body: Drawing,
    certificate: &Certificate,
    page_number: usize,
    page_count: usize,
) -> Drawing {
    let heading = certificate.outcome.get_heading();
    let mut page = Drawing::new(PAGE_SIZE);
    page.fill_shape(PAGE_SIZE.to_rect(), SCREEN);

    let mark_transform =
        Affine::scale(HEADER.height() / MARK_SIDE).then_translate(HEADER.origin().to_vec2());
    page.append_drawing(draw_brand_mark(), mark_transform);
    let x0 = HEADER.x0 + HEADER.height() + WORDMARK_GAP;
    draw_line(&mut page, "Curbsign", WORDMARK_STYLE, Rect { x0, ..HEADER });
    draw_line(
        &mut page,
        heading,
        HEADING.with_alignment(Alignment::Right),
        HEADER,
    );

    page.append_drawing(body, Affine::IDENTITY);

    draw_line(
        &mut page,
        &format!("Document ID {}", certificate.document_id),
        LABEL,
        FOOTER,
    );
    let position = format!("{heading}, page {page_number} of {page_count}");
    draw_line(
        &mut page,
        &position,
        LABEL.with_alignment(Alignment::Right),
        FOOTER,
    );
    page
}

/// Strokes the constant SVG path `data` with round caps.
pub(super) fn stroke_svg_path(drawing: &mut Drawing, data: &'static str, width: f64, color: Color) {
    let path = BezPath::from_svg(data).expect("constant SVG path data is valid");
    drawing.stroke_shape(path, Stroke::new(width), color);
}

fn draw_line(page: &mut Drawing, text: &str, style: TextStyle, bounds: Rect) {
    page.draw_text_in_box(wrap_paragraph(text, style, bounds.width()), bounds);
}

fn draw_brand_mark() -> Drawing {
    let mut mark = Drawing::new((MARK_SIDE, MARK_SIDE));
    mark.fill_shape(mark.size.to_rounded_rect(16.0), ACCENT);
    stroke_svg_path(&mut mark, MARK_POST_PATH, 4.0, Color::WHITE);
    stroke_svg_path(&mut mark, MARK_HANGERS_PATH, 2.5, Color::WHITE);
    mark.fill_shape(MARK_SIGN.to_rounded_rect(4.5), Color::WHITE);
    stroke_svg_path(&mut mark, MARK_SIGNATURE_PATH, 2.2, ACCENT);
    mark
}
