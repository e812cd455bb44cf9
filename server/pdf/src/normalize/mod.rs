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
mod rotate;
mod source;
mod style;

use serde::{Deserialize, Serialize};

use crate::{PageSize, PdfError, Widget};
use packet::Packet;
pub use rotate::rotate_pages;
use source::read_source;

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

/// Appends the pages of `sources` to the normalized PDF `base`, or to an empty one, and checks that
/// every new page can be drawn.
pub fn normalize_pdfs(
    base: Option<Vec<u8>>,
    sources: Vec<Vec<u8>>,
    max_page_count: u32,
) -> Result<NormalizedPdf, NormalizeError> {
    let NormalizedPdf { bytes, files } = flatten_pdfs(base, sources, max_page_count)?;
    let bytes = drawability::check_sources(bytes, &files)?;
    Ok(NormalizedPdf { bytes, files })
}

/// Normalizes without the drawability check, for a PDF that nobody will be asked to sign.
pub fn flatten_pdfs(
    base: Option<Vec<u8>>,
    sources: Vec<Vec<u8>>,
    max_page_count: u32,
) -> Result<NormalizedPdf, NormalizeError> {
    let mut packet = match base {
        Some(bytes) => Packet::open(&bytes)?,
        None => Packet::new(),
    };
    let mut files = Vec::new();
    for (source_index, bytes) in sources.into_iter().enumerate() {
        let source = read_source(bytes, packet.get_page_count(), max_page_count as usize).map_err(
            |reason| NormalizeError::Refused {
                source_index,
                reason,
            },
        )?;
        files.push(source.describe_file());
        packet.append_source(source)?;
    }
    let bytes = packet.save()?;
    Ok(NormalizedPdf { bytes, files })
}
