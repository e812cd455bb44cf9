//! The request and response types between the server and a child process.
//!
//! The request is one line of JSON on standard input, which then stays open while the server lives.
//! Standard output holds the result, or with `ERROR_EXIT_CODE` a `PdfWorkerError` as JSON.

use std::fmt::Display;
use std::path::PathBuf;
use std::time::Duration;

use curbsign_pdf::{FreeSpaceQuery, InkImage, Mark, Refusal, Rotation, Widget};
use serde::{Deserialize, Serialize};

pub(super) const ERROR_EXIT_CODE: u8 = 3;

#[derive(Clone, Debug, PartialEq, Eq, Serialize, Deserialize, thiserror::Error)]
pub enum PdfWorkerError {
    #[error("source {source_index} is refused: {reason}")]
    Refused {
        source_index: usize,
        reason: Refusal,
    },
    #[error("the PDF worker exceeded its timeout")]
    Timeout,
    #[error("the PDF worker exceeded its memory or CPU limit")]
    ResourceLimit,
    #[error("the PDF worker found no disk space for its output")]
    StorageFull,
    #[error("the PDF worker failed: {0}")]
    Failed(String),
}

impl PdfWorkerError {
    pub(super) fn from_failure(error: impl Display) -> Self {
        Self::Failed(error.to_string())
    }
}

/// The limits of one child process.
#[derive(Clone, Copy, Debug, Serialize, Deserialize)]
pub struct WorkerLimits {
    /// Wall time, from when the child gets its turn.
    pub timeout: Duration,
    /// CPU time of all the child's threads together.
    pub max_cpu_seconds: u64,
    /// Enforced on Linux only.
    pub max_memory_bytes: u64,
}

impl Default for WorkerLimits {
    fn default() -> Self {
        Self {
            timeout: Duration::from_secs(60),
            max_cpu_seconds: 120,
            max_memory_bytes: 1024 * 1024 * 1024,
        }
    }
}

#[derive(Clone, Debug, Serialize, Deserialize)]
pub struct NormalizeRequest {
    /// A normalized PDF to append to.
    pub base: Option<PathBuf>,
    pub sources: Vec<PathBuf>,
    pub output: PathBuf,
    /// Of `base` and `sources` together.
    pub max_page_count: u32,
}

#[derive(Serialize, Deserialize)]
pub(super) struct Request {
    pub limits: WorkerLimits,
    /// Holds the page crops of an OCR run. Whichever side outlives the other removes it.
    pub temporary_directory: PathBuf,
    pub operation: Operation,
}

#[derive(Serialize, Deserialize)]
pub(super) enum Operation {
    Normalize(NormalizeRequest),
    Detect {
        path: PathBuf,
        widgets: Vec<Widget>,
        first_page: u32,
    },
    DetectUpload {
        path: PathBuf,
        max_page_count: u32,
    },
    RenderPage {
        path: PathBuf,
        page: u32,
        rotation: Rotation,
        width_px: u32,
        marks: SerializedMarks,
    },
    ExtractText {
        path: PathBuf,
        page: u32,
    },
    FindFreeSpace {
        path: PathBuf,
        rotation: Rotation,
        query: FreeSpaceQuery,
    },
}

/// Marks that refer to their ink by index, so that each image is sent once.
#[derive(Serialize, Deserialize)]
pub(super) struct SerializedMarks {
    pngs: Vec<Vec<u8>>,
    marks: Vec<Mark<usize>>,
}

impl SerializedMarks {
    pub(super) fn new(marks: Vec<Mark>) -> Self {
        let mut pngs: Vec<Vec<u8>> = Vec::new();
        let mut intern_image = |image: InkImage| -> usize {
            pngs.iter()
                .position(|png| png == image.as_png())
                .unwrap_or_else(|| {
                    pngs.push(image.as_png().to_vec());
                    pngs.len() - 1
                })
        };
        let marks = marks
            .into_iter()
            .map(|mark| mark.map_image(&mut intern_image))
            .collect();
        Self { pngs, marks }
    }

    pub(super) fn into_marks(self) -> Vec<Mark> {
        let images: Vec<InkImage> = self.pngs.into_iter().map(InkImage::from_stored).collect();
        self.marks
            .into_iter()
            .map(|mark| mark.map_image(|index| images[index].clone()))
            .collect()
    }
}
