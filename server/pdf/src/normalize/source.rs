//! One upload, read and ready to be appended.

use std::collections::HashMap;
use std::sync::atomic::{AtomicUsize, Ordering};

use lopdf::{Document, ObjectId};
use rayon::prelude::*;

use super::layers::Layers;
use super::load::load_document;
use super::node::Node;
use super::page::{SourcePage, read_page};
use super::{NormalizedFile, Refusal};

/// Pages and annotations each get their own copy of a stream that they share. This bounds how much
/// larger than the upload those copies can make the normalized PDF.
const MAX_GROWTH_BYTES: usize = 64 * 1024 * 1024;

pub(super) struct Source {
    pub document: Document,
    pub pages: Vec<SourcePage>,
    /// Maps the upload's optional content to the fixed layers.
    pub layer_ids: HashMap<ObjectId, ObjectId>,
}

impl Source {
    pub(super) fn describe_file(&self) -> NormalizedFile {
        NormalizedFile {
            pages: self
                .pages
                .iter()
                .map(|page| page.frame.get_displayed_size())
                .collect(),
            widgets: self
                .pages
                .iter()
                .flat_map(|page| page.widgets.clone())
                .collect(),
            has_digital_signature: has_digital_signature(&self.document),
        }
    }
}

/// Reads an upload whose pages will follow `preceding_page_count` others.
pub(super) fn read_source(
    bytes: Vec<u8>,
    preceding_page_count: usize,
    max_page_count: usize,
) -> Result<Source, Refusal> {
    let (document, page_ids) =
        load_document(&bytes, max_page_count.saturating_sub(preceding_page_count))?;
    let max_stream_bytes = bytes.len() + MAX_GROWTH_BYTES;
    drop(bytes);
    let layers = Layers::read(&document);
    let total_stream_bytes = AtomicUsize::new(0);
    let read_page_within_limit =
        |(index, page_id): (usize, ObjectId)| -> Result<SourcePage, Refusal> {
            let page_number = (preceding_page_count + index + 1) as u32;
            let page = read_page(&document, page_id, page_number, &layers)?;
            let length = page.count_stream_bytes();
            if total_stream_bytes.fetch_add(length, Ordering::Relaxed) + length > max_stream_bytes {
                return Err(Refusal::Undrawable);
            }
            Ok(page)
        };
    let pages = page_ids
        .into_par_iter()
        .enumerate()
        .map(read_page_within_limit)
        .collect::<Result<_, _>>()?;
    Ok(Source {
        layer_ids: layers.map_to_fixed_layers(&document),
        document,
        pages,
    })
}

/// Looks for a signed field. A usage-rights signature has a `/ByteRange` too, but no field.
fn has_digital_signature(document: &Document) -> bool {
    document
        .objects
        .values()
        .filter_map(|object| Node::new(document, object)?.get_node("V"))
        .any(|value| value.get("ByteRange").is_some())
}
