//! An incremental update to a normalized PDF.
//!
//! It reads only the page dictionaries that normalization wrote, and never an object that came
//! from the upload, so it is safe to run in the server process.

use std::io::Write;
use std::sync::Arc;

use hayro::hayro_syntax::Pdf;
use hayro::hayro_syntax::page::Page;
use lopdf::{Document, ObjectId, Writer};

use crate::structure::{CATALOG_ID, OVERLAY_NAME};
use crate::{PageSize, PdfError};

/// Room for a typical update, so that appending it does not copy the file again.
const RESERVED_UPDATE_BYTES: usize = 256 * 1024;

pub(crate) struct NormalizedPage {
    pub id: ObjectId,
    pub overlay_id: ObjectId,
    pub size: PageSize,
}

pub(crate) struct Update {
    /// The new and replaced objects, and the new trailer entries.
    pub changes: Document,
    pub pages: Vec<NormalizedPage>,
    pub has_layers: bool,
    bytes: Vec<u8>,
}

impl Update {
    pub(crate) fn open(normalized_pdf: &[u8]) -> Result<Self, PdfError> {
        let mut bytes = Vec::with_capacity(normalized_pdf.len() + RESERVED_UPDATE_BYTES);
        bytes.extend_from_slice(normalized_pdf);
        let bytes = Arc::new(bytes);
        let pdf = Pdf::new(bytes.clone())?;
        let pages: Option<Vec<NormalizedPage>> = pdf.pages().iter().map(read_page).collect();
        let has_layers = pdf.xref().has_optional_content_groups();
        drop(pdf);
        Ok(Self {
            changes: create_changes(normalized_pdf).ok_or(PdfError::NotNormalized)?,
            pages: pages.ok_or(PdfError::NotNormalized)?,
            has_layers,
            bytes: Arc::unwrap_or_clone(bytes),
        })
    }

    /// Returns the normalized PDF followed by the changed objects in the order of their ids.
    pub(crate) fn save(self) -> Result<Vec<u8>, PdfError> {
        let mut bytes = self.bytes;
        let mut xref_table = b"xref\n0 1\n0000000000 65535 f \n".to_vec();
        for ((number, _), object) in self.changes.objects {
            writeln!(xref_table, "{number} 1\n{:010} 00000 n ", bytes.len())?;
            writeln!(bytes, "{number} 0 obj")?;
            Writer::write_object(&mut bytes, &object)?;
            bytes.extend_from_slice(b"\nendobj\n");
        }
        let xref_offset = bytes.len();
        bytes.extend_from_slice(&xref_table);
        bytes.extend_from_slice(b"trailer\n");
        let mut trailer = self.changes.trailer;
        trailer.set("Size", self.changes.max_id + 1);
        Writer::write_object(&mut bytes, &trailer.into())?;
        writeln!(bytes, "\nstartxref\n{xref_offset}\n%%EOF")?;
        Ok(bytes)
    }
}

fn read_page(page: &Page<'_>) -> Option<NormalizedPage> {
    let overlay = page.resources().x_objects.get_ref(OVERLAY_NAME)?;
    let (width, height) = page.render_dimensions();
    Some(NormalizedPage {
        id: (page.raw().obj_id()?.obj_number, 0),
        overlay_id: (overlay.obj_number, 0),
        size: PageSize {
            width: width.into(),
            height: height.into(),
        },
    })
}

fn create_changes(normalized_pdf: &[u8]) -> Option<Document> {
    let mut changes = Document::new();
    changes.max_id = read_trailer_number(normalized_pdf, b"/Size ")?.checked_sub(1)?;
    changes.trailer.set("Root", CATALOG_ID);
    changes
        .trailer
        .set("Prev", read_trailer_number(normalized_pdf, b"startxref\n")?);
    Some(changes)
}

/// Parses the number that follows the last occurrence of `keyword`.
fn read_trailer_number(pdf: &[u8], keyword: &[u8]) -> Option<u32> {
    let tail = &pdf[memchr::memmem::rfind(pdf, keyword)? + keyword.len()..];
    let digits = tail.split(|byte| !byte.is_ascii_digit()).next()?;
    str::from_utf8(digits).ok()?.parse().ok()
}
