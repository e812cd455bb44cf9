//! Runs everything that interprets an uploaded PDF in a child process (`curbsign pdf-worker`), so
//! that a file which hangs or exhausts the parser fails its own request and nothing else.

mod child;
mod process;
mod protocol;

use std::num::NonZeroUsize;
use std::path::PathBuf;

use curbsign_detect::{Detection, DetectionReport};
use curbsign_pdf::{FreeSpaceQuery, Mark, NormalizedFile, Rect, Rotation, Widget};
use serde::de::DeserializeOwned;
use tokio::sync::Semaphore;

pub use child::run_child;
pub use protocol::{NormalizeRequest, PdfWorkerError, WorkerLimits};
use protocol::{Operation, Request, SerializedMarks};

/// With fewer children of one kind, a single slow file would block all the others.
const MIN_CHILDREN_PER_KIND: usize = 2;

/// Dropping a future that one of its methods returned kills the child and the child's children.
pub struct PdfWorker {
    executable: PathBuf,
    limits: WorkerLimits,
    // Each kind of work has its own permits, so that OCR never delays an upload or a page image.
    normalization_permits: Semaphore,
    rendering_permits: Semaphore,
    detection_permits: Semaphore,
    extraction_permits: Semaphore,
}

impl PdfWorker {
    pub fn new(executable: PathBuf) -> Self {
        Self::with_limits(executable, WorkerLimits::default())
    }

    pub fn with_limits(executable: PathBuf, limits: WorkerLimits) -> Self {
        let permit_count = count_cores().max(MIN_CHILDREN_PER_KIND);
        Self {
            executable,
            limits,
            normalization_permits: Semaphore::new(permit_count),
            rendering_permits: Semaphore::new(permit_count),
            detection_permits: Semaphore::new(permit_count),
            extraction_permits: Semaphore::new(MIN_CHILDREN_PER_KIND),
        }
    }

    /// Writes the normalized PDF to `request.output` and describes each source.
    pub async fn normalize(
        &self,
        request: NormalizeRequest,
    ) -> Result<Vec<NormalizedFile>, PdfWorkerError> {
        self.request_json(&self.normalization_permits, Operation::Normalize(request))
            .await
    }

    pub async fn detect(
        &self,
        path: PathBuf,
        widgets: Vec<Widget>,
        first_page: u32,
    ) -> Result<DetectionReport, PdfWorkerError> {
        let operation = Operation::Detect {
            path,
            widgets,
            first_page,
        };
        self.request_json(&self.detection_permits, operation).await
    }

    /// Normalizes the upload at `path` and detects its fields in one child, storing nothing.
    pub async fn detect_upload(
        &self,
        path: PathBuf,
        max_page_count: u32,
    ) -> Result<Vec<Detection>, PdfWorkerError> {
        let operation = Operation::DetectUpload {
            path,
            max_page_count,
        };
        self.request_json(&self.detection_permits, operation).await
    }

    /// Returns a WebP image of `page`, with `marks`.
    pub async fn render_page(
        &self,
        path: PathBuf,
        page: u32,
        rotation: Rotation,
        width_px: u32,
        marks: Vec<Mark>,
    ) -> Result<Vec<u8>, PdfWorkerError> {
        let operation = Operation::RenderPage {
            path,
            page,
            rotation,
            width_px,
            marks: SerializedMarks::new(marks),
        };
        self.request_bytes(&self.rendering_permits, operation).await
    }

    pub async fn extract_text(&self, path: PathBuf, page: u32) -> Result<String, PdfWorkerError> {
        self.request_json(
            &self.extraction_permits,
            Operation::ExtractText { path, page },
        )
        .await
    }

    pub async fn find_free_space(
        &self,
        path: PathBuf,
        rotation: Rotation,
        query: FreeSpaceQuery,
    ) -> Result<Vec<Rect>, PdfWorkerError> {
        self.request_json(
            &self.rendering_permits,
            Operation::FindFreeSpace {
                path,
                rotation,
                query,
            },
        )
        .await
    }

    async fn request_json<T: DeserializeOwned>(
        &self,
        permits: &Semaphore,
        operation: Operation,
    ) -> Result<T, PdfWorkerError> {
        let response = self.request_bytes(permits, operation).await?;
        serde_json::from_slice(&response).map_err(PdfWorkerError::from_failure)
    }

    async fn request_bytes(
        &self,
        permits: &Semaphore,
        operation: Operation,
    ) -> Result<Vec<u8>, PdfWorkerError> {
        let _permit = permits
            .acquire()
            .await
            .map_err(PdfWorkerError::from_failure)?;
        let temporary_directory = tempfile::tempdir().map_err(PdfWorkerError::from_failure)?;
        let request = Request {
            limits: self.limits,
            temporary_directory: temporary_directory.path().to_owned(),
            operation,
        };
        tokio::time::timeout(
            self.limits.timeout,
            process::run_request(&self.executable, &request),
        )
        .await
        .map_err(|_| PdfWorkerError::Timeout)?
    }
}

fn count_cores() -> usize {
    std::thread::available_parallelism().map_or(1, NonZeroUsize::get)
}
