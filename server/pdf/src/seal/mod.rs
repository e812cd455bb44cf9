//! The final PDF: the stamped pages, the certificate, bookmarks, attachments and the signature.

mod catalog;
mod key;
mod metadata;
mod signature;
mod signed_data;

use chrono::{DateTime, Utc};
use lopdf::ObjectId;

pub use key::{SealKey, SealKeyError, SealKeyPem, generate_seal_key_pem};
pub use metadata::find_sealed_document_ids;

use crate::certificate::{draw_certificate, draw_watermark};
use crate::stamp::{apply_drawings, draw_overlays};
use crate::structure::{CATALOG_ID, create_catalog};
use crate::update::Update;
use crate::{Certificate, Mark, PdfError};

/// A file embedded byte for byte, such as an upload whose own signatures must stay verifiable.
#[derive(Clone, Debug)]
pub struct Attachment {
    pub name: String,
    pub bytes: Vec<u8>,
}

#[derive(Clone, Debug)]
pub struct SealInput {
    /// The normalized PDF.
    pub pdf: Vec<u8>,
    pub marks: Vec<Mark>,
    pub certificate: Certificate,
    pub attachments: Vec<Attachment>,
    pub sealed_at: DateTime<Utc>,
}

/// Returns the stamped pages and the certificate under one PAdES B-B signature.
pub fn seal_pdf(input: &SealInput, key: &SealKey) -> Result<Vec<u8>, PdfError> {
    // The sealed file starts with the normalized PDF, so that part is hashed during the drawing.
    let mut digest = key.create_digest_context();
    let (unsigned, ()) = rayon::join(
        || write_unsigned_pdf(input, key),
        || digest.update(&input.pdf),
    );
    let mut bytes = unsigned?;
    signature::fill_signature(&mut bytes, digest, input.pdf.len(), key)?;
    Ok(bytes)
}

/// Returns the unsigned record of a voided or expired document: its watermarked pages and trail.
pub fn export_record(
    pdf: &[u8],
    marks: &[Mark],
    certificate: &Certificate,
) -> Result<Vec<u8>, PdfError> {
    let (update, _) = assemble_pages(pdf, marks, certificate)?;
    update.save()
}

fn write_unsigned_pdf(input: &SealInput, key: &SealKey) -> Result<Vec<u8>, PdfError> {
    let (mut update, certificate_page_id) =
        assemble_pages(&input.pdf, &input.marks, &input.certificate)?;
    let changes = &mut update.changes;
    catalog::add_attachments(changes, &input.attachments)?;
    metadata::add_metadata(changes, &input.certificate, input.sealed_at)?;
    signature::add_signature_placeholder(changes, certificate_page_id, input.sealed_at, key)?;
    update.save()
}

/// Stamps the pages and appends the certificate. Also returns the id of its first page.
fn assemble_pages(
    pdf: &[u8],
    marks: &[Mark],
    certificate: &Certificate,
) -> Result<(Update, ObjectId), PdfError> {
    let mut update = Update::open(pdf)?;
    let mut overlays = draw_overlays(&update, marks)?;
    for overlay in &mut overlays {
        draw_watermark(overlay, certificate.outcome);
    }
    let page_ids = apply_drawings(&mut update, overlays, draw_certificate(certificate)?)?;
    let certificate_page_id = page_ids[update.pages.len()];

    let mut bookmarks: Vec<(&str, ObjectId)> = Vec::new();
    for file in &certificate.files {
        let page_id = page_ids.get(file.first_page.saturating_sub(1) as usize);
        bookmarks.extend(page_id.map(|&id| (file.name.as_str(), id)));
    }
    bookmarks.push((certificate.outcome.get_heading(), certificate_page_id));
    update
        .changes
        .set_object(CATALOG_ID, create_catalog(update.has_layers));
    catalog::add_bookmarks(&mut update.changes, &bookmarks)?;
    Ok((update, certificate_page_id))
}
