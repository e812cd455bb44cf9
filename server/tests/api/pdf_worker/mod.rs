//! The PDF worker's child process under files that hang it or exhaust it.

use std::fs;
use std::os::unix::process::ExitStatusExt;
use std::path::PathBuf;
use std::process::Stdio;
use std::time::Duration;

use curbsign::pdf_worker::{NormalizeRequest, PdfWorker, PdfWorkerError, WorkerLimits};
use curbsign_pdf::{InkImage, Mark, MarkContent, ParsedPdf, Rect, Refusal, Rotation};
use curbsign_samples::fixtures::{
    create_exponential_forms_pdf, create_signature_png, create_text_pages, create_truncated_pdf,
};
use futures_util::future::join_all;
use rustix::process::Signal;
use serde_json::json;
use tempfile::{TempDir, tempdir};
use tokio::io::{AsyncReadExt, AsyncWriteExt};

const EXECUTABLE: &str = env!("CARGO_BIN_EXE_curbsign");

fn create_worker(edit_limits: impl FnOnce(&mut WorkerLimits)) -> PdfWorker {
    let mut limits = WorkerLimits::default();
    edit_limits(&mut limits);
    PdfWorker::with_limits(EXECUTABLE.into(), limits)
}

fn write_file(directory: &TempDir, name: &str, bytes: Vec<u8>) -> PathBuf {
    let path = directory.path().join(name);
    fs::write(&path, bytes).unwrap();
    path
}

/// A child that reads this path blocks for ever without using the CPU.
fn create_named_pipe(directory: &TempDir) -> PathBuf {
    let path = directory.path().join("pipe");
    assert!(
        std::process::Command::new("mkfifo")
            .arg(&path)
            .status()
            .unwrap()
            .success()
    );
    path
}

#[tokio::test]
async fn refusal_reaches_the_server_with_its_source_index() {
    let directory = tempdir().unwrap();
    let request = NormalizeRequest {
        base: None,
        sources: vec![
            write_file(&directory, "intact.pdf", create_text_pages(1)),
            write_file(&directory, "truncated.pdf", create_truncated_pdf()),
        ],
        output: directory.path().join("normalized.pdf"),
        max_page_count: 300,
    };

    let result = create_worker(|_| {}).normalize(request).await;

    assert_eq!(
        result,
        Err(PdfWorkerError::Refused {
            source_index: 1,
            reason: Refusal::Damaged
        })
    );
}

#[tokio::test]
async fn marks_reach_the_child_unchanged() {
    let directory = tempdir().unwrap();
    let path = write_file(&directory, "page.pdf", create_text_pages(1));
    let marks = [(0.2, 2), (0.4, 5), (0.6, 2)].map(|(y, loop_count)| Mark {
        page: 1,
        rect: Rect {
            x: 0.1,
            y,
            w: 0.5,
            h: 0.1,
        },
        content: MarkContent::Ink {
            image: InkImage::from_upload(&create_signature_png(loop_count)).unwrap(),
            caption: None,
        },
    });

    let image = create_worker(|_| {})
        .render_page(path, 1, Rotation::NONE, 200, marks.to_vec())
        .await;

    let pdf = ParsedPdf::open(create_text_pages(1)).unwrap();
    assert_eq!(image.unwrap(), pdf.render_webp(1, 200, &marks).unwrap());
}

#[tokio::test]
async fn child_that_hangs_times_out() {
    let directory = tempdir().unwrap();
    let worker = create_worker(|limits| limits.timeout = Duration::from_millis(200));

    let result = worker.extract_text(create_named_pipe(&directory), 1).await;

    assert_eq!(result, Err(PdfWorkerError::Timeout));
}

#[tokio::test]
async fn child_that_spins_is_stopped_by_the_cpu_limit() {
    let directory = tempdir().unwrap();
    let path = write_file(&directory, "nested.pdf", create_exponential_forms_pdf());
    let worker = create_worker(|limits| limits.max_cpu_seconds = 1);

    let result = worker
        .render_page(path, 1, Rotation::NONE, 200, Vec::new())
        .await;

    assert_eq!(result, Err(PdfWorkerError::ResourceLimit));
}

#[cfg(target_os = "linux")]
#[tokio::test]
async fn child_that_exhausts_memory_fails_only_its_own_request() {
    let directory = tempdir().unwrap();
    let bomb = curbsign_samples::fixtures::create_decompression_bomb(128);
    let bomb_path = write_file(&directory, "bomb.pdf", bomb);
    let page_path = write_file(&directory, "page.pdf", create_text_pages(1));
    let worker = create_worker(|limits| limits.max_memory_bytes = 96 * 1024 * 1024);

    let (bomb_result, page_result) = tokio::join!(
        worker.render_page(bomb_path, 1, Rotation::NONE, 200, Vec::new()),
        worker.render_page(page_path, 1, Rotation::NONE, 200, Vec::new()),
    );

    assert_eq!(bomb_result, Err(PdfWorkerError::ResourceLimit));
    assert!(page_result.unwrap().starts_with(b"RIFF"));
}

#[tokio::test]
async fn hung_detections_do_not_delay_page_images() {
    let directory = tempdir().unwrap();
    let pipe = create_named_pipe(&directory);
    let page_path = write_file(&directory, "page.pdf", create_text_pages(1));
    let worker = create_worker(|_| {});
    let detections = join_all((0..30).map(|_| worker.detect(pipe.clone(), Vec::new(), 1)));

    tokio::select! {
        biased;
        results = detections => panic!("the detections ended first: {results:?}"),
        image = worker.render_page(page_path, 1, Rotation::NONE, 200, Vec::new()) => assert!(image.is_ok()),
    }
}

#[tokio::test]
async fn cancelling_a_request_kills_the_grandchildren() {
    let directory = tempdir().unwrap();
    let pipe = create_named_pipe(&directory);
    let executable = directory.path().join("worker");
    let script = concat!(
        env!("CARGO_MANIFEST_DIR"),
        "/tests/api/pdf_worker/worker_with_child.sh"
    );
    std::os::unix::fs::symlink(script, &executable).unwrap();
    let worker = PdfWorker::new(executable);

    // Opening the pipe waits for the grandchild, and leaving the macro drops the request.
    let mut grandchild_output = tokio::select! {
        result = worker.extract_text(PathBuf::new(), 1) => panic!("the request ended: {result:?}"),
        file = tokio::fs::File::open(pipe) => file.unwrap(),
    };

    let mut output = String::new();
    grandchild_output.read_to_string(&mut output).await.unwrap();
    assert_eq!(output, "");
}

#[tokio::test]
async fn child_ends_itself_and_cleans_up_when_the_server_is_gone() {
    let (directory, child_directory) = (tempdir().unwrap(), tempdir().unwrap());
    let request = json!({
        "limits": WorkerLimits::default(),
        "temporary_directory": child_directory.path(),
        "operation": { "ExtractText": { "path": create_named_pipe(&directory), "page": 1 } },
    });
    let mut command = tokio::process::Command::new(EXECUTABLE);
    let mut child = command
        .arg("pdf-worker")
        .stdin(Stdio::piped())
        .process_group(0)
        .spawn()
        .unwrap();
    let mut stdin = child.stdin.take().unwrap();
    stdin
        .write_all(format!("{request}\n").as_bytes())
        .await
        .unwrap();

    drop(stdin);

    assert_eq!(
        child.wait().await.unwrap().signal(),
        Some(Signal::KILL.as_raw())
    );
    assert!(!child_directory.path().exists());
}
