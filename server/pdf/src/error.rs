/// A failure to read, render or write a normalized PDF.
#[derive(Debug, thiserror::Error)]
pub enum PdfError {
    #[error("cannot parse the PDF: {0}")]
    Parse(#[from] hayro::hayro_syntax::LoadPdfError),
    #[error("page {page} is outside the range 1 to {page_count}")]
    PageOutOfRange { page: u32, page_count: u32 },
}
