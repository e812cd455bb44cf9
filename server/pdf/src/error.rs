/// A failure to read, render or write a normalized PDF.
#[derive(Debug, thiserror::Error)]
pub enum PdfError {
    #[error("cannot parse the PDF: {0}")]
    Parse(#[from] hayro::hayro_syntax::LoadPdfError),
    #[error("cannot read a PDF object: {0}")]
    Object(#[from] lopdf::Error),
    #[error("the PDF was not written by normalize_pdfs")]
    NotNormalized,
    #[error("page {page} is outside the range 1 to {page_count}")]
    PageOutOfRange { page: u32, page_count: u32 },
    #[error("cannot convert a drawing to PDF: {0}")]
    Draw(String),
    #[error("cannot read a stored ink image: {0}")]
    StoredInk(#[from] png::DecodingError),
    #[error("cannot encode the page image: {0:?}")]
    EncodeImage(webp::WebPEncodingError),
    #[error("cannot write the PDF: {0}")]
    Write(#[from] std::io::Error),
    #[error("cannot encode the CMS signature: {0}")]
    EncodeSignature(#[from] der::Error),
    #[error("cannot sign with the seal key: {0}")]
    Sign(#[from] rcgen::Error),
}
