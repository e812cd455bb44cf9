//! The appearance streams that an upload stores for its annotations.

use hayro::kurbo::{Affine, Rect};
use lopdf::content::{Content, Operation};
use lopdf::{Object, Stream};

use super::node::{Node, has_area};
use crate::objects::convert_to_form;

const MAX_FORM_DEPTH: u32 = 3;
const FONT_FILE_KEYS: [&str; 3] = ["FontFile", "FontFile2", "FontFile3"];

pub(super) struct Appearance<'a> {
    node: Node<'a>,
    stream: &'a Stream,
    bounds: Rect,
}

impl<'a> Appearance<'a> {
    /// Returns the normal appearance of `annotation`, or the one for `state` if it has several.
    pub(super) fn find(annotation: Node<'a>, state: Option<&[u8]>) -> Option<Self> {
        let object = match annotation.get_node("AP")?.get("N")? {
            Object::Dictionary(states) => annotation.resolve_object(states.get(state?).ok()?)?,
            stream => stream,
        };
        let node = annotation.resolve_node(object)?;
        let bounds = match node.get("BBox") {
            Some(_) => node.get_rect("BBox")?,
            None => annotation.get_rect("Rect")?.size().to_rect(),
        };
        let appearance = Self {
            node,
            stream: object.as_stream().ok()?,
            bounds,
        };
        has_area(&appearance.get_transformed_bounds()).then_some(appearance)
    }

    /// Returns `/BBox` after `/Matrix`: the area that viewers stretch over the annotation.
    pub(super) fn get_transformed_bounds(&self) -> Rect {
        let matrix = self
            .node
            .get_numbers("Matrix")
            .and_then(|numbers| numbers.try_into().ok());
        matrix
            .map_or(Affine::IDENTITY, Affine::new)
            .transform_rect_bbox(self.bounds)
    }

    /// Adds the entries that viewers supply for an appearance but not for a Form XObject.
    pub(super) fn to_form(&self) -> Stream {
        let own_resources = self.node.get_node("Resources");
        let resources = own_resources.or_else(|| self.find_default_resources());
        let mut resources = resources
            .map(|node| node.dictionary.clone())
            .unwrap_or_default();
        if let Some(fonts) = self.find_fonts() {
            resources.set("Font", fonts.dictionary.clone());
        }
        convert_to_form(self.stream.clone(), self.bounds, resources.into())
    }

    /// Whether the stream draws text in fonts that can show `value`. Form fillers leave
    /// appearances that are empty, name a missing font, have font size 0 or lack the script.
    pub(super) fn can_show_value(&self, value: &str) -> bool {
        value.trim().is_empty() || self.has_legible_content(value, MAX_FORM_DEPTH)
    }

    /// Returns the strings that the stream shows, read as ASCII.
    pub(super) fn read_shown_text(&self) -> String {
        collect_strings(&self.parse_operations())
    }

    fn parse_operations(&self) -> Vec<Operation> {
        let content = self
            .stream
            .get_plain_content()
            .and_then(|bytes| Content::decode(&bytes));
        content
            .map(|content| content.operations)
            .unwrap_or_default()
    }

    fn has_legible_content(&self, value: &str, remaining_depth: u32) -> bool {
        let operations = self.parse_operations();
        let mut has_content = !collect_strings(&operations).trim().is_empty();
        for operation in &operations {
            match (operation.operator.as_str(), operation.operands.as_slice()) {
                ("Tf", operands) if !self.is_font_usable(operands, value) => return false,
                ("Do", [Object::Name(name)]) if !has_content && remaining_depth > 0 => {
                    has_content = self.find_xobject(name).is_some_and(|xobject| {
                        xobject.node.get_name("Subtype") == Some(b"Image")
                            || xobject.has_legible_content(value, remaining_depth - 1)
                    });
                }
                _ => {}
            }
        }
        has_content
    }

    fn find_xobject(&self, name: &[u8]) -> Option<Self> {
        let xobjects = self.node.get_node("Resources")?.get_node("XObject")?;
        let object = xobjects.resolve_object(xobjects.dictionary.get(name).ok()?)?;
        Some(Self {
            node: xobjects.resolve_node(object)?,
            stream: object.as_stream().ok()?,
            bounds: self.bounds,
        })
    }

    fn is_font_usable(&self, operands: &[Object], value: &str) -> bool {
        let [Object::Name(name), size] = operands else {
            return false;
        };
        let font = self
            .find_fonts()
            .and_then(|fonts| fonts.resolve_node(fonts.dictionary.get(name).ok()?));
        let is_latin_1 = value
            .chars()
            .all(|character| u8::try_from(character).is_ok());
        size.as_float_f64().is_ok_and(|size| size != 0.0)
            && font.is_some_and(|font| is_latin_1 || is_embedded(font))
    }

    fn find_fonts(&self) -> Option<Node<'a>> {
        let own_fonts = self
            .node
            .get_node("Resources")
            .and_then(|resources| resources.get_node("Font"));
        own_fonts.or_else(|| self.find_default_resources()?.get_node("Font"))
    }

    fn find_default_resources(&self) -> Option<Node<'a>> {
        self.node.get_acro_form()?.get_node("DR")
    }
}

fn is_embedded(font: Node<'_>) -> bool {
    let descendant = font.get_items("DescendantFonts").first();
    let base_font = descendant
        .and_then(|item| font.resolve_node(item))
        .unwrap_or(font);
    base_font
        .get_node("FontDescriptor")
        .is_some_and(|descriptor| {
            FONT_FILE_KEYS
                .iter()
                .any(|key| descriptor.get(key).is_some())
        })
}

fn collect_strings(operations: &[Operation]) -> String {
    operations
        .iter()
        .filter(|operation| matches!(operation.operator.as_str(), "Tj" | "TJ" | "'" | "\""))
        .flat_map(|operation| &operation.operands)
        .flat_map(|operand| match operand {
            Object::Array(items) => items.as_slice(),
            other => std::slice::from_ref(other),
        })
        .filter_map(|item| Some(String::from_utf8_lossy(item.as_str().ok()?)))
        .collect()
}
