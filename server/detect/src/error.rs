use curbsign_pdf::PdfError;
use curbsign_scan::ScanError;

#[derive(Debug, thiserror::Error)]
pub enum DetectError {
    #[error(transparent)]
    Pdf(#[from] PdfError),
    #[error(transparent)]
    Scan(#[from] ScanError),
}
