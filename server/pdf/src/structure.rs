//! The fixed structure of a normalized PDF, which normalization writes and stamping relies on.
//!
//! The page tree is flat and inherits nothing. Each page draws an initially empty Form XObject,
//! its overlay, last and in displayed coordinates. Stamping a page replaces that one object.

use hayro::kurbo::{Affine, Size};
use lopdf::xref::XrefType;
use lopdf::{Dictionary, Document, Object, ObjectId, Stream, dictionary};

use crate::PdfError;
use crate::objects::{create_rect_array, format_xobject_call};

pub(crate) const CATALOG_ID: ObjectId = (1, 0);
pub(crate) const PAGE_TREE_ID: ObjectId = (2, 0);

/// Every optional content group of an upload is replaced by one of these two.
pub(crate) const VISIBLE_LAYER_ID: ObjectId = (3, 0);
pub(crate) const HIDDEN_LAYER_ID: ObjectId = (4, 0);

pub(crate) const OVERLAY_NAME: &str = "Overlay";

/// Creates a document in which the fixed ids are taken.
pub(crate) fn create_document() -> Document {
    let mut document = Document::with_version("1.7");
    for (id, name) in [(VISIBLE_LAYER_ID, "Visible"), (HIDDEN_LAYER_ID, "Hidden")] {
        let layer = dictionary! { "Type" => "OCG", "Name" => Object::string_literal(name) };
        document.set_object(id, layer);
    }
    document.max_id = HIDDEN_LAYER_ID.0;
    document
}

pub(crate) fn save_document(
    mut document: Document,
    page_ids: &[ObjectId],
    has_layers: bool,
) -> Result<Vec<u8>, PdfError> {
    document.set_object(CATALOG_ID, create_catalog(has_layers));
    document.set_object(PAGE_TREE_ID, create_page_tree(page_ids));
    document.trailer = dictionary! { "Root" => CATALOG_ID };
    document.reference_table.cross_reference_type = XrefType::CrossReferenceTable;
    let mut bytes = Vec::new();
    document.save_to(&mut bytes)?;
    bytes.push(b'\n');
    Ok(bytes)
}

pub(crate) fn create_catalog(has_layers: bool) -> Dictionary {
    let mut catalog = dictionary! { "Type" => "Catalog", "Pages" => PAGE_TREE_ID };
    if has_layers {
        let layers = vec![VISIBLE_LAYER_ID.into(), HIDDEN_LAYER_ID.into()];
        // Locked, and without an /Order to list them, the layers cannot be switched in a viewer.
        let configuration = dictionary! {
            "OFF" => vec![HIDDEN_LAYER_ID.into()],
            "Locked" => layers.clone(),
        };
        catalog.set(
            "OCProperties",
            dictionary! { "OCGs" => layers, "D" => configuration },
        );
    }
    catalog
}

pub(crate) fn create_page_tree(page_ids: &[ObjectId]) -> Dictionary {
    dictionary! {
        "Type" => "Pages",
        "Count" => page_ids.len() as i64,
        "Kids" => page_ids.iter().copied().map(Object::from).collect::<Vec<_>>(),
    }
}

/// Adds a page that shows nothing but the Form XObject `form`.
pub(crate) fn add_form_page(document: &mut Document, form: Stream, size: Size) -> ObjectId {
    let form_id = document.add_object(form);
    let content = format_xobject_call(OVERLAY_NAME, Affine::IDENTITY);
    let content_id = document.add_object(Stream::new(Dictionary::new(), content.into()));
    document.add_object(dictionary! {
        "Type" => "Page",
        "Parent" => PAGE_TREE_ID,
        "MediaBox" => create_rect_array(size.to_rect()),
        "Resources" => dictionary! { "XObject" => dictionary! { OVERLAY_NAME => form_id } },
        "Contents" => content_id,
    })
}
