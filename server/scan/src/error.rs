use curbsign_pdf::PdfError;

/// A failure to read a photographed or scanned page.
#[derive(Debug, thiserror::Error)]
pub enum ScanError {
    #[error(transparent)]
    Pdf(#[from] PdfError),
    #[error("cannot write an image for Tesseract: {0}")]
    WriteImage(#[from] image::ImageError),
    #[error(
        "cannot run `tesseract` ({0}); install the package `tesseract-ocr` (Debian, Ubuntu) or \
         `tesseract` (Fedora, Homebrew)"
    )]
    TesseractMissing(std::io::Error),
    #[error(
        "Tesseract has no English language data; install the package `tesseract-ocr-eng` \
         (Debian, Ubuntu) or `tesseract-langpack-eng` (Fedora)"
    )]
    LanguageDataMissing,
    #[error("tesseract ended before it returned a result: {stderr}")]
    TesseractEnded { stderr: String },
    #[error("cannot exchange data with tesseract: {0}")]
    Io(#[from] std::io::Error),
}
