//! Lenient, typed access to the dictionaries of an upload.

use hayro::kurbo::Rect;
use lopdf::{Dictionary, Document, Object};

/// Ends the walk up a `/Parent` chain that has a cycle.
const MAX_ANCESTOR_COUNT: usize = 256;

/// A dictionary, or a stream's dictionary, whose getters follow references. An entry that is
/// absent, null or of another type reads as `None`.
#[derive(Clone, Copy)]
pub(super) struct Node<'a> {
    document: &'a Document,
    pub dictionary: &'a Dictionary,
}

impl<'a> Node<'a> {
    pub(super) fn new(document: &'a Document, object: &'a Object) -> Option<Self> {
        let dictionary = match document.dereference(object).ok()?.1 {
            Object::Dictionary(dictionary) => dictionary,
            Object::Stream(stream) => &stream.dict,
            _ => return None,
        };
        Some(Self {
            document,
            dictionary,
        })
    }

    pub(super) fn from_catalog(document: &'a Document) -> Option<Self> {
        Self::new(document, document.trailer.get(b"Root").ok()?)
    }

    /// Returns the `/AcroForm` of the document that this node belongs to.
    pub(super) fn get_acro_form(self) -> Option<Self> {
        Self::from_catalog(self.document)?.get_node("AcroForm")
    }

    pub(super) fn resolve_object(self, object: &'a Object) -> Option<&'a Object> {
        let (_, resolved) = self.document.dereference(object).ok()?;
        (!resolved.is_null()).then_some(resolved)
    }

    pub(super) fn resolve_node(self, object: &'a Object) -> Option<Self> {
        Self::new(self.document, object)
    }

    pub(super) fn resolve_numbers(self, object: &'a Object) -> Option<Vec<f64>> {
        let items = self.resolve_object(object)?.as_array().ok()?;
        items
            .iter()
            .map(|item| self.resolve_object(item)?.as_float_f64().ok())
            .collect()
    }

    /// Reads a text string, a text stream, or the name or number that some writers store instead.
    pub(super) fn resolve_text(self, object: &'a Object) -> Option<String> {
        match self.resolve_object(object)? {
            Object::String(bytes, _) | Object::Name(bytes) => Some(decode_text(bytes)),
            Object::Stream(stream) => Some(decode_text(&stream.get_plain_content().ok()?)),
            other => Some(other.as_float_f64().ok()?.to_string()),
        }
    }

    /// Returns the entry as it is stored, which can be a reference.
    pub(super) fn get_raw(self, key: &str) -> Option<&'a Object> {
        self.dictionary.as_hashmap().get(key.as_bytes())
    }

    pub(super) fn get(self, key: &str) -> Option<&'a Object> {
        self.resolve_object(self.get_raw(key)?)
    }

    pub(super) fn get_node(self, key: &str) -> Option<Self> {
        self.resolve_node(self.get(key)?)
    }

    /// Returns the items as they are stored, or no items.
    pub(super) fn get_items(self, key: &str) -> &'a [Object] {
        match self.get(key) {
            Some(Object::Array(items)) => items,
            _ => &[],
        }
    }

    pub(super) fn get_name(self, key: &str) -> Option<&'a [u8]> {
        match self.get(key)? {
            Object::Name(bytes) | Object::String(bytes, _) => Some(bytes),
            _ => None,
        }
    }

    pub(super) fn get_number(self, key: &str) -> Option<f64> {
        self.get(key)?.as_float_f64().ok()
    }

    pub(super) fn get_integer(self, key: &str) -> Option<i64> {
        Some(self.get_number(key)? as i64)
    }

    pub(super) fn get_numbers(self, key: &str) -> Option<Vec<f64>> {
        self.resolve_numbers(self.get(key)?)
    }

    /// Returns a rectangle that has an area, whichever two corners the file gives.
    pub(super) fn get_rect(self, key: &str) -> Option<Rect> {
        let &[x0, y0, x1, y1] = self.get_numbers(key)?.first_chunk()?;
        Some(Rect::new(x0, y0, x1, y1).abs()).filter(has_area)
    }

    pub(super) fn get_text(self, key: &str) -> Option<String> {
        self.resolve_text(self.get(key)?)
    }

    pub(super) fn is_true(self, key: &str) -> bool {
        matches!(self.get(key), Some(Object::Boolean(true)))
    }

    pub(super) fn copy_entries(self, keys: &[&str]) -> Dictionary {
        keys.iter()
            .filter_map(|&key| Some((key, self.get(key)?.clone())))
            .collect()
    }

    /// Iterates over this node and then its `/Parent` chain.
    pub(super) fn list_ancestors(self) -> impl Iterator<Item = Self> {
        std::iter::successors(Some(self), |node| node.get_node("Parent")).take(MAX_ANCESTOR_COUNT)
    }

    /// Reads `key` with `getter` from the nearest node of the `/Parent` chain that has it.
    pub(super) fn get_inherited<T>(
        self,
        key: &str,
        getter: fn(Self, &str) -> Option<T>,
    ) -> Option<T> {
        self.list_ancestors().find_map(|node| getter(node, key))
    }
}

pub(super) fn has_area(rect: &Rect) -> bool {
    const MIN_SIDE: f64 = 0.001;
    const MAX_SIDE: f64 = 1e9;
    rect.size().min_side() > MIN_SIDE && rect.size().max_side() < MAX_SIDE
}

fn decode_text(bytes: &[u8]) -> String {
    let decode_utf16 = |units: &[u8], convert: fn([u8; 2]) -> u16| -> String {
        let units: Vec<u16> = units.as_chunks().0.iter().copied().map(convert).collect();
        String::from_utf16_lossy(&units)
    };
    match bytes {
        [0xFE, 0xFF, units @ ..] => decode_utf16(units, u16::from_be_bytes),
        [0xFF, 0xFE, units @ ..] => decode_utf16(units, u16::from_le_bytes),
        // Some form fillers write UTF-8 without its byte order mark.
        _ => String::from_utf8(bytes.to_vec())
            .or_else(|_| lopdf::decode_text_string(&Object::string_literal(bytes)))
            .unwrap_or_else(|_| String::from_utf8_lossy(bytes).into_owned()),
    }
}
