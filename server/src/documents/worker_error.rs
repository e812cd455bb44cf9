use std::io;

use crate::error::ApiError;
use crate::pdf_worker::PdfWorkerError;

impl From<PdfWorkerError> for ApiError {
    fn from(error: PdfWorkerError) -> Self {
        match error {
            PdfWorkerError::Timeout | PdfWorkerError::ResourceLimit => Self::invalid(
                "pdf_too_complex",
                "This PDF is too complex to open. Print it to a new PDF and upload that.",
            ),
            PdfWorkerError::StorageFull => io::Error::from(io::ErrorKind::StorageFull).into(),
            PdfWorkerError::Refused { .. } | PdfWorkerError::Failed(_) => {
                anyhow::Error::new(error).into()
            }
        }
    }
}
