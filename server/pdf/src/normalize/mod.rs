//! Turns uploads into the one PDF that page images, detection and sealing all read: decrypted,
//! with form values and annotations flattened into the pages, and with nothing but the pages.

mod annotation;
mod appearance;
mod boxed_markup;
mod content_stream;
mod drawability;
mod field;
mod field_drawing;
mod geometric_markup;
mod layers;
mod load;
mod node;
mod packet;
mod page;
mod style;

use lopdf::Document;
use serde::{Deserialize, Serialize};

use crate::{PageSize, PdfError, Widget};
use packet::Packet;

/// Why an upload cannot be used.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, thiserror::Error)]
pub enum Refusal {
    #[error("the file is not a PDF")]
    NotPdf,
    #[error("the file has no bytes or no pages")]
    Empty,
    #[error("the file is truncated or corrupt")]
    Damaged,
    #[error("the file needs a password")]
    PasswordProtected,
    #[error("the file is a dynamic XFA form")]
    DynamicXfa,
    #[error("the document would exceed max_page_count")]
    TooManyPages,
    #[error("the file has visible content that cannot be drawn")]
    Undrawable,
}

#[derive(Debug, thiserror::Error)]
pub enum NormalizeError {
    #[error("source {source_index} is refused: {reason}")]
    Refused {
        source_index: usize,
        reason: Refusal,
    },
    #[error(transparent)]
    Failed(#[from] PdfError),
}

/// What normalization found in one source.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize)]
pub struct NormalizedFile {
    pub pages: Vec<PageSize>,
    /// Their page numbers count from the start of the whole normalized PDF.
    pub widgets: Vec<Widget>,
    pub has_digital_signature: bool,
}

#[derive(Debug)]
pub struct NormalizedPdf {
    pub bytes: Vec<u8>,
    /// One entry for each source, in order.
    pub files: Vec<NormalizedFile>,
}

/// Appends the pages of `sources` to the normalized PDF `base`, or to an empty one.
pub fn normalize_pdfs(
    base: Option<Vec<u8>>,
    sources: Vec<Vec<u8>>,
    max_page_count: u32,
) -> Result<NormalizedPdf, NormalizeError> {
    let mut packet = match base {
        Some(bytes) => Packet::open(&bytes)?,
        None => Packet::new(),
    };
    let mut files = Vec::new();
    let mut page_ranges = Vec::new();
    for (source_index, bytes) in sources.into_iter().enumerate() {
        let refuse = |reason: Refusal| NormalizeError::Refused {
            source_index,
            reason,
        };
        let start_index = packet.get_page_count();
        let available_page_count = (max_page_count as usize).saturating_sub(start_index);
        let (source, page_ids) = load::load_source(bytes, available_page_count).map_err(refuse)?;
        let layers = layers::Layers::read(&source);
        let mut pages = Vec::new();
        let mut widgets = Vec::new();
        for (page_number, page_id) in (start_index as u32 + 1..).zip(page_ids) {
            let mut page =
                page::read_page(&source, page_id, page_number, &layers).map_err(refuse)?;
            widgets.append(&mut page.widgets);
            pages.push(page);
        }
        files.push(NormalizedFile {
            pages: pages
                .iter()
                .map(|page| page.frame.get_displayed_size())
                .collect(),
            widgets,
            has_digital_signature: has_digital_signature(&source),
        });
        let layer_ids = layers.map_to_fixed_layers(&source);
        packet.append_pages(source, pages, layer_ids)?;
        page_ranges.push(start_index..packet.get_page_count());
    }
    let bytes = drawability::check_sources(packet.save()?, page_ranges)?;
    Ok(NormalizedPdf { bytes, files })
}

/// Looks for a signed field. A usage-rights signature has a `/ByteRange` too, but no field.
fn has_digital_signature(source: &Document) -> bool {
    source
        .objects
        .values()
        .filter_map(|object| node::Node::new(source, object)?.get_node("V"))
        .any(|value| value.get("ByteRange").is_some())
}
