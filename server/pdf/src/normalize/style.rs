//! Colours, borders and text styles of annotations that have no appearance stream.

use hayro::kurbo::Stroke;
use lopdf::content::Content;

use super::node::Node;
use crate::drawing::Color;
use crate::text::{Alignment, TextStyle};

/// The largest size of text whose `/DA` asks for automatic sizing.
const AUTOMATIC_FONT_SIZE: f64 = 12.0;
const LINE_HEIGHT_EM: f64 = 1.15;
const DEFAULT_BORDER_WIDTH: f64 = 1.0;

const XML_ENTITIES: [(&str, &str); 8] = [
    ("&#13;", "\n"),
    ("&#160;", " "),
    ("&nbsp;", " "),
    ("&lt;", "<"),
    ("&gt;", ">"),
    ("&quot;", "\""),
    ("&apos;", "'"),
    ("&amp;", "&"),
];

pub(super) fn read_color(node: Node<'_>, key: &str) -> Option<Color> {
    convert_color(&node.get_numbers(key)?)
}

/// Reads the colour `key` with the annotation's opacity.
pub(super) fn read_paint(annotation: Node<'_>, key: &str) -> Option<Color> {
    Some(read_color(annotation, key)?.with_opacity(annotation.get_number("CA").unwrap_or(1.0)))
}

/// Returns `None` for a border of width 0.
pub(super) fn read_border(annotation: Node<'_>) -> Option<Stroke> {
    let style = annotation.get_node("BS");
    let legacy_width = annotation
        .get_items("Border")
        .get(2)
        .and_then(|width| width.as_float_f64().ok());
    let width = style
        .and_then(|style| style.get_number("W"))
        .or(legacy_width)
        .unwrap_or(DEFAULT_BORDER_WIDTH);
    let dashes = style
        .filter(|style| style.get_name("S") == Some(b"D"))
        .and_then(|style| style.get_numbers("D"))
        .filter(|dashes| dashes.iter().all(|&length| length > 0.0));
    (width > 0.0).then(|| Stroke::new(width).with_dashes(0.0, dashes.unwrap_or_default()))
}

/// Reads the font size and colour from `/DA` and the alignment from `/Q`.
pub(super) fn read_text_style(annotation: Node<'_>) -> TextStyle {
    let list_owners = || {
        annotation
            .list_ancestors()
            .chain(annotation.get_acro_form())
    };
    let alignment = match list_owners().find_map(|node| node.get_integer("Q")) {
        Some(1) => Alignment::Center,
        Some(2) => Alignment::Right,
        _ => Alignment::Left,
    };
    let mut style = TextStyle::new(AUTOMATIC_FONT_SIZE, Color::BLACK)
        .with_line_height(LINE_HEIGHT_EM)
        .with_alignment(alignment);
    let source = list_owners()
        .find_map(|node| node.get_name("DA"))
        .unwrap_or_default();
    for operation in Content::decode(source)
        .into_iter()
        .flat_map(|content| content.operations)
    {
        let numbers: Vec<f64> = operation
            .operands
            .iter()
            .filter_map(|operand| operand.as_float_f64().ok())
            .collect();
        match (operation.operator.as_str(), numbers.as_slice()) {
            ("Tf", &[font_size]) if font_size > 0.0 => style.font_size = font_size,
            ("g" | "rg" | "k", components) => {
                style.color = convert_color(components).unwrap_or(Color::BLACK)
            }
            _ => {}
        }
    }
    style
}

/// Reads the XHTML of a rich text entry as plain text, with a line for each paragraph.
pub(super) fn read_rich_text(node: Node<'_>, key: &str) -> Option<String> {
    let mut text = String::new();
    for segment in node.get_text(key)?.split('<') {
        let (tag, characters) = segment.split_once('>').unwrap_or(("", segment));
        if tag == "/p" || tag.starts_with("br") {
            text.push('\n');
        }
        text += characters;
    }
    for (entity, replacement) in XML_ENTITIES {
        text = text.replace(entity, replacement);
    }
    Some(text.trim().to_owned())
}

/// Converts grey, RGB or CMYK `components`. No components means transparent.
fn convert_color(components: &[f64]) -> Option<Color> {
    let rgb = match *components {
        [gray] => [gray; 3],
        [red, green, blue] => [red, green, blue],
        [cyan, magenta, yellow, black] => {
            [cyan, magenta, yellow].map(|ink| (1.0 - ink) * (1.0 - black))
        }
        _ => return None,
    };
    Some(Color {
        rgb: rgb.map(|channel| (channel * 255.0).round() as u8),
        opacity: 1.0,
    })
}
