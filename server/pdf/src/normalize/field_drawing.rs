//! Draws a form field from its value, where the upload has no appearance that shows it.

use hayro::kurbo::{Circle, Line, Rect};

use super::field::{COMB_FLAG, COMBO_FLAG, Field, MULTILINE_FLAG, PUSH_BUTTON_FLAG, RADIO_FLAG};
use super::node::Node;
use super::style::{read_border, read_color, read_text_style};
use crate::WidgetKind;
use crate::drawing::Drawing;
use crate::text::{Alignment, TextStyle, shrink_or_wrap_text, shrink_text, wrap_text};

/// The space around text: this many points, or this share of a smaller box.
const MAX_TEXT_PADDING: f64 = 2.0;
const TEXT_PADDING_RATIO: f64 = 0.1;

/// The radius of a selected radio button's dot, as a share of the widget's shorter side.
const RADIO_DOT_RATIO: f64 = 0.25;

/// Fills `drawing`, which has the size of the widget.
pub(super) fn draw_field(drawing: &mut Drawing, field: Field<'_>) {
    let options = field.widget.get_node("MK");
    if let Some(options) = options {
        draw_frame(drawing, field.widget, options);
    }
    let style = read_text_style(field.widget);
    let bounds = drawing.size.to_rect();
    match field.kind {
        WidgetKind::Text | WidgetKind::Choice => draw_value(drawing, field, style),
        WidgetKind::Button if field.has_flag(PUSH_BUTTON_FLAG) => {
            if let Some(caption) = options.and_then(|options| options.get_text("CA")) {
                draw_centered_text(drawing, &caption, style, bounds);
            }
        }
        WidgetKind::Button if field.is_checked() && field.has_flag(RADIO_FLAG) => {
            let radius = drawing.size.min_side() * RADIO_DOT_RATIO;
            drawing.fill_shape(Circle::new(bounds.center(), radius), style.color);
        }
        WidgetKind::Button if field.is_checked() => drawing.draw_check(bounds, style.color),
        WidgetKind::Button | WidgetKind::Signature => {}
    }
}

/// Wraps `text` from the top of `drawing`.
pub(super) fn draw_paragraphs(drawing: &mut Drawing, text: &str, style: TextStyle) {
    let bounds = drawing
        .size
        .to_rect()
        .inset(-compute_padding(drawing.size.min_side()));
    let block = wrap_text(text, style, bounds.size());
    let y1 = bounds.y0 + block.size.height;
    drawing.draw_text_in_box(block, Rect { y1, ..bounds });
}

pub(super) fn draw_centered_text(
    drawing: &mut Drawing,
    text: &str,
    style: TextStyle,
    bounds: Rect,
) {
    let block = shrink_text(text, style.with_alignment(Alignment::Center), bounds.size());
    drawing.draw_text_in_box(block, bounds);
}

fn draw_frame(drawing: &mut Drawing, widget: Node<'_>, options: Node<'_>) {
    let bounds = drawing.size.to_rect();
    if let Some(background) = read_color(options, "BG") {
        drawing.fill_shape(bounds, background);
    }
    let (Some(color), Some(stroke)) = (read_color(options, "BC"), read_border(widget)) else {
        return;
    };
    let outline = bounds.inset(-stroke.width / 2.0);
    if widget.get_node("BS").and_then(|style| style.get_name("S")) == Some(b"U") {
        let underline = Line::new((outline.x0, outline.y1), (outline.x1, outline.y1));
        drawing.stroke_shape(underline, stroke, color);
    } else {
        drawing.stroke_shape(outline, stroke, color);
    }
}

fn draw_value(drawing: &mut Drawing, field: Field<'_>, style: TextStyle) {
    let text = field.read_text();
    let text = text.trim_end();
    if text.is_empty() {
        return;
    }
    let is_list_box = field.kind == WidgetKind::Choice && !field.has_flag(COMBO_FLAG);
    let max_length = field
        .widget
        .get_inherited("MaxLen", Node::get_integer)
        .unwrap_or(0);
    if is_list_box || field.has_flag(MULTILINE_FLAG) {
        draw_paragraphs(drawing, text, style);
    } else if field.has_flag(COMB_FLAG) && text.chars().count() as i64 <= max_length {
        draw_comb(drawing, text, style, max_length);
    } else {
        let bounds = drawing
            .size
            .to_rect()
            .inflate(-compute_padding(drawing.size.width), 0.0);
        drawing.draw_text_in_box(shrink_or_wrap_text(text, style, bounds.size()), bounds);
    }
}

/// Puts each character in its own cell.
fn draw_comb(drawing: &mut Drawing, text: &str, style: TextStyle, cell_count: i64) {
    let cell_size = (drawing.size.width / cell_count as f64, drawing.size.height);
    for (index, character) in text.chars().enumerate() {
        let cell = Rect::from_origin_size((index as f64 * cell_size.0, 0.0), cell_size);
        draw_centered_text(drawing, &character.to_string(), style, cell);
    }
}

fn compute_padding(side: f64) -> f64 {
    MAX_TEXT_PADDING.min(side * TEXT_PADDING_RATIO)
}
