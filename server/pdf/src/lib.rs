//! PDF normalization, rendering, extraction, stamping and sealing.
//!
//! `normalize_pdfs` and `ParsedPdf` interpret uploaded content, so the server runs them in a child
//! process. Rotating, stamping and sealing only append to a normalized PDF.

mod certificate;
pub mod content;
mod drawing;
mod error;
mod free_space;
mod geometry;
mod ink;
mod marks;
mod normalize;
mod objects;
mod page_image;
mod parsed;
mod rotation;
mod seal;
mod stamp;
mod structure;
mod text;
mod update;
mod widget;

pub use certificate::{
    Certificate, CertificateEvent, CertificateFile, CertificateParty, CertificateSender, Outcome,
};
pub use error::PdfError;
pub use free_space::FreeSpaceQuery;
pub use geometry::{PageSize, Rect};
pub use ink::{InkError, InkImage};
pub use marks::{Mark, MarkContent, is_field_text_too_long};
pub use normalize::{
    NormalizeError, NormalizedFile, NormalizedPdf, Refusal, flatten_pdfs, normalize_pdfs,
    rotate_pages,
};
pub use parsed::ParsedPdf;
pub use rotation::{InvalidRotation, PageRotations, Rotation};
pub use seal::{
    Attachment, SealInput, SealKey, SealKeyError, SealKeyPem, export_record,
    find_sealed_document_ids, generate_seal_key_pem, seal_pdf,
};
pub use stamp::stamp_pdf;
pub use widget::{Widget, WidgetKind};
