//! Constructors for low-level PDF objects, and copying of objects between documents.

use std::collections::{BTreeMap, HashMap};
use std::io::{self, Write};

use flate2::Compression;
use flate2::write::ZlibEncoder;
use hayro::hayro_syntax::object::{self as parsed, MaybeRef};
use hayro::kurbo::{Affine, Rect};
use itertools::Itertools;
use lopdf::{Dictionary, Document, Object, ObjectId, Stream};

/// Below this length, starting the compressor costs more than the bytes it saves.
const MIN_COMPRESSED_BYTES: usize = 2048;

/// Stream attributes that draw nothing and can carry private data or point to other files.
const DISCARDED_STREAM_KEYS: [&[u8]; 5] = [b"Metadata", b"PieceInfo", b"AF", b"Ref", b"OPI"];

pub(crate) fn create_stream(mut dictionary: Dictionary, content: &[u8]) -> io::Result<Stream> {
    if content.len() < MIN_COMPRESSED_BYTES {
        return Ok(Stream::new(dictionary, content.to_vec()));
    }
    let mut encoder = ZlibEncoder::new(Vec::new(), Compression::new(2));
    encoder.write_all(content)?;
    dictionary.set("Filter", "FlateDecode");
    Ok(Stream::new(dictionary, encoder.finish()?))
}

/// Turns a content stream into a Form XObject.
pub(crate) fn convert_to_form(mut stream: Stream, bounds: Rect, resources: Object) -> Stream {
    stream.dict.set("Type", "XObject");
    stream.dict.set("Subtype", "Form");
    stream.dict.set("BBox", create_rect_array(bounds));
    stream.dict.set("Resources", resources);
    stream
}

pub(crate) fn create_rect_array(rect: Rect) -> Object {
    Object::Array(
        [rect.x0, rect.y0, rect.x1, rect.y1]
            .map(Object::Real)
            .into(),
    )
}

/// Returns the operators that draw the XObject `name` under `transform`.
pub(crate) fn format_xobject_call(name: &str, transform: Affine) -> String {
    let coefficients = transform.as_coeffs();
    let matrix = coefficients.iter().format(" ");
    format!("q {matrix:.6} cm /{name} Do Q\n")
}

/// Copies a dictionary that hayro parsed, without following its references.
pub(crate) fn convert_dictionary(dictionary: &parsed::Dict<'_>) -> Dictionary {
    let entries = dictionary.entries();
    entries
        .map(|(key, value)| (key.to_vec(), convert_object(value)))
        .collect()
}

fn convert_object(object: MaybeRef<parsed::Object<'_>>) -> Object {
    let object = match object {
        MaybeRef::Ref(reference) => return Object::Reference((reference.obj_number, 0)),
        MaybeRef::NotRef(object) => object,
    };
    match object {
        parsed::Object::Boolean(value) => value.into(),
        parsed::Object::Number(number) if number.as_f64().fract() == 0.0 => number.as_i64().into(),
        parsed::Object::Number(number) => number.as_f32().into(),
        parsed::Object::String(string) => Object::string_literal(string.as_bytes()),
        parsed::Object::Name(name) => Object::Name(name.to_vec()),
        parsed::Object::Dict(dictionary) => convert_dictionary(&dictionary).into(),
        parsed::Object::Array(array) => {
            Object::Array(array.raw_iter().map(convert_object).collect())
        }
        // A stream is always behind a reference.
        parsed::Object::Null(_) | parsed::Object::Stream(_) => Object::Null,
    }
}

/// Moves objects, with everything that they reference, from one document to another under new ids.
pub(crate) struct Importer {
    source_objects: BTreeMap<ObjectId, Object>,
    target_ids: HashMap<ObjectId, ObjectId>,
    pending: Vec<(ObjectId, Object)>,
}

impl Importer {
    /// `target_ids` redirects references to objects that the target already has.
    pub(crate) fn new(source: Document, target_ids: HashMap<ObjectId, ObjectId>) -> Self {
        Self {
            source_objects: source.objects,
            target_ids,
            pending: Vec::new(),
        }
    }

    /// Returns `object` with its references pointing into `target`.
    pub(crate) fn import_object(&mut self, mut object: Object, target: &mut Document) -> Object {
        self.rewrite_references(&mut object, target);
        while let Some((id, mut dependency)) = self.pending.pop() {
            self.rewrite_references(&mut dependency, target);
            target.set_object(id, dependency);
        }
        object
    }

    fn rewrite_references(&mut self, object: &mut Object, target: &mut Document) {
        match object {
            Object::Reference(id) => {
                *object = self.map_id(*id, target).map_or(Object::Null, Object::from);
            }
            Object::Array(items) => {
                for item in items {
                    self.rewrite_references(item, target);
                }
            }
            Object::Dictionary(dictionary) => self.rewrite_dictionary(dictionary, target),
            Object::Stream(stream) => {
                for key in DISCARDED_STREAM_KEYS {
                    stream.dict.remove(key);
                }
                stream.dict.set("Length", stream.content.len() as i64);
                self.rewrite_dictionary(&mut stream.dict, target);
            }
            _ => {}
        }
    }

    fn rewrite_dictionary(&mut self, dictionary: &mut Dictionary, target: &mut Document) {
        for (_, value) in dictionary.iter_mut() {
            self.rewrite_references(value, target);
        }
    }

    fn map_id(&mut self, source_id: ObjectId, target: &mut Document) -> Option<ObjectId> {
        if let Some(&target_id) = self.target_ids.get(&source_id) {
            return Some(target_id);
        }
        let object = self.source_objects.remove(&source_id)?;
        if is_document_structure(&object) {
            return None;
        }
        let target_id = target.new_object_id();
        self.target_ids.insert(source_id, target_id);
        self.pending.push((target_id, object));
        Some(target_id)
    }
}

/// Whether following a reference to `object` would reach the whole of its document.
pub(crate) fn is_document_structure(object: &Object) -> bool {
    matches!(object.type_name(), Ok(b"Page" | b"Pages" | b"Catalog"))
}
