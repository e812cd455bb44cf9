//! Draws free text, notes and stamps that have no appearance stream.

use hayro::kurbo::{Affine, Insets, Line, Point, Rect, Stroke};

use super::Refusal;
use super::field_drawing::{draw_centered_text, draw_paragraphs};
use super::geometric_markup::{convert_to_points, map_user_space};
use super::node::Node;
use super::style::{read_border, read_paint, read_rich_text, read_text_style};
use crate::drawing::{Color, Drawing, create_polygon, create_polyline, map_unit_square};
use crate::text::TextStyle;

const DEFAULT_NOTE_COLOR: Color = Color::from_hex(0xffd84d);
const DEFAULT_STAMP_COLOR: Color = Color::from_hex(0xb42318);
const MAX_NOTE_ICON_SIDE: f64 = 20.0;

/// The lines of text on a note icon, in the unit square.
const NOTE_LINE_HEIGHTS: [f64; 3] = [0.3, 0.5, 0.7];
const NOTE_LINE_ENDS: (f64, f64) = (0.2, 0.8);

/// Outlines and corners of icons and stamps, as shares of the shorter side.
const OUTLINE_WIDTH_RATIO: f64 = 0.05;
const CORNER_RADIUS_RATIO: f64 = 0.15;

/// Fills `drawing`, which has the size of the annotation.
pub(super) fn draw_boxed_markup(
    drawing: &mut Drawing,
    annotation: Node<'_>,
) -> Result<(), Refusal> {
    let contents = read_contents(annotation);
    match annotation.get_name("Subtype").unwrap_or_default() {
        b"FreeText" => draw_free_text(drawing, annotation, &contents.unwrap_or_default()),
        b"Text" | b"FileAttachment" | b"Sound" => draw_note_icon(drawing, annotation),
        b"Caret" => {
            let corners = [(0.0, 1.0), (0.5, 0.0), (1.0, 1.0)].map(Point::from);
            let caret = map_unit_square(drawing.size.to_rect()) * create_polygon(corners);
            drawing.fill_shape(caret, read_paint(annotation, "C").unwrap_or(Color::BLACK));
        }
        b"Stamp" => {
            let label = annotation
                .get_text("Name")
                .or(contents)
                .ok_or(Refusal::Undrawable)?;
            draw_stamp(drawing, annotation, &label);
        }
        // The /Contents of these is an alternate description, which viewers do not show.
        b"Link" | b"Screen" | b"Movie" => {}
        _ if contents.is_some() => return Err(Refusal::Undrawable),
        _ => {}
    }
    Ok(())
}

pub(super) fn read_contents(annotation: Node<'_>) -> Option<String> {
    let plain_text = annotation
        .get_text("Contents")
        .filter(|text| !text.trim().is_empty());
    plain_text.or_else(|| read_rich_text(annotation, "RC"))
}

/// The rectangle of a callout also spans its line, so `/RD` says which part is the text box.
fn draw_free_text(drawing: &mut Drawing, annotation: Node<'_>, text: &str) {
    let margins = annotation
        .get_numbers("RD")
        .and_then(|numbers| numbers.try_into().ok());
    let [left, bottom, right, top]: [f64; 4] = margins.unwrap_or_default();
    let bounds = drawing.size.to_rect() - Insets::new(left, top, right, bottom);
    let mut text_box = Drawing::new(bounds.size());
    draw_text_box(&mut text_box, annotation, text);
    drawing.append_drawing(text_box, Affine::translate((left, top)));
    if let (Some(rect), Some(_)) = (annotation.get_rect("Rect"), annotation.get("CL")) {
        let callout = create_polyline(convert_to_points(annotation.get_numbers("CL")));
        let color = read_text_style(annotation).color;
        drawing.stroke_shape(map_user_space(rect) * callout, Stroke::default(), color);
    }
}

fn draw_text_box(drawing: &mut Drawing, annotation: Node<'_>, text: &str) {
    let style = read_text_style(annotation);
    let bounds = drawing.size.to_rect();
    // Some writers put the text colour in /C, which as a background would hide the text.
    if let Some(background) =
        read_paint(annotation, "C").filter(|color| color.rgb != style.color.rgb)
    {
        drawing.fill_shape(bounds, background);
    }
    if let Some(stroke) = read_border(annotation) {
        drawing.stroke_shape(bounds.inset(-stroke.width / 2.0), stroke, style.color);
    }
    draw_paragraphs(drawing, text, style);
}

fn draw_note_icon(drawing: &mut Drawing, annotation: Node<'_>) {
    let side = drawing.size.min_side().min(MAX_NOTE_ICON_SIDE);
    let stroke = Stroke::new(side * OUTLINE_WIDTH_RATIO);
    let sheet = Rect::new(0.0, 0.0, side, side).inset(-stroke.width);
    let outline = sheet.to_rounded_rect(side * CORNER_RADIUS_RATIO);
    drawing.fill_shape(
        outline,
        read_paint(annotation, "C").unwrap_or(DEFAULT_NOTE_COLOR),
    );
    for y in NOTE_LINE_HEIGHTS {
        let line = Line::new((NOTE_LINE_ENDS.0, y), (NOTE_LINE_ENDS.1, y));
        drawing.stroke_shape(map_unit_square(sheet) * line, stroke.clone(), Color::BLACK);
    }
    drawing.stroke_shape(outline, stroke, Color::BLACK);
}

fn draw_stamp(drawing: &mut Drawing, annotation: Node<'_>, label: &str) {
    let color = read_paint(annotation, "C").unwrap_or(DEFAULT_STAMP_COLOR);
    let side = drawing.size.min_side();
    let (stroke_width, radius) = (side * OUTLINE_WIDTH_RATIO, side * CORNER_RADIUS_RATIO);
    let frame = drawing.size.to_rect().inset(-stroke_width);
    drawing.stroke_shape(
        frame.to_rounded_rect(radius),
        Stroke::new(stroke_width),
        color,
    );
    let style = TextStyle::new(side, color).with_semibold();
    draw_centered_text(drawing, label, style, frame.inset(-radius));
}
