//! The child process: reads one request, limits itself, answers and exits.

use std::fs;
use std::io::{self, ErrorKind, Write};
use std::path::Path;
use std::process::ExitCode;

use curbsign_detect::{Detection, detect_fields, extract_page_text};
use curbsign_pdf::{
    NormalizeError, NormalizedFile, ParsedPdf, Rotation, Widget, flatten_pdfs, normalize_pdfs,
    rotate_pages,
};
use rustix::process::{Resource, Rlimit, Signal, getpid, kill_process_group, nice, setrlimit};

use super::count_cores;
use super::protocol::{
    ERROR_EXIT_CODE, NormalizeRequest, Operation, PdfWorkerError, Request, WorkerLimits,
};
use crate::low_priority::NICENESS_INCREMENT;

/// Every thread can hold a decoded page, and they share one memory limit.
const MAX_THREAD_COUNT: usize = 4;

/// The body of the `pdf-worker` subcommand. Call it before any runtime or thread starts.
pub fn run_child() -> ExitCode {
    let (output, exit_code) = match serve_request() {
        Ok(output) => (output, ExitCode::SUCCESS),
        Err(error) => {
            let output = serde_json::to_vec(&classify_error(&error)).unwrap_or_default();
            (output, ExitCode::from(ERROR_EXIT_CODE))
        }
    };
    let mut stdout = io::stdout();
    match stdout.write_all(&output).and_then(|()| stdout.flush()) {
        Ok(()) => exit_code,
        Err(_) => ExitCode::FAILURE,
    }
}

fn serve_request() -> anyhow::Result<Vec<u8>> {
    let mut request_line = String::new();
    io::stdin().read_line(&mut request_line)?;
    let request: Request = serde_json::from_str(&request_line)?;
    std::thread::spawn(move || exit_with_server(&request.temporary_directory));
    rayon::ThreadPoolBuilder::new()
        .num_threads(count_cores().min(MAX_THREAD_COUNT))
        .build_global()?;
    apply_limits(request.limits)?;
    run_operation(request.operation)
}

/// Standard input closes when the server exits, even if it was killed.
fn exit_with_server(temporary_directory: &Path) {
    io::copy(&mut io::stdin(), &mut io::sink()).ok();
    fs::remove_dir_all(temporary_directory).ok();
    // The server made this process the leader of a group that holds only its own children.
    kill_process_group(getpid(), Signal::KILL).ok();
}

fn apply_limits(limits: WorkerLimits) -> io::Result<()> {
    nice(NICENESS_INCREMENT)?;
    // A core dump would write a contract to the disk outside the data directory.
    set_limit(Resource::Core, 0)?;
    set_limit(Resource::Cpu, limits.max_cpu_seconds)?;
    // Only Linux counts mapped memory against this limit, and macOS refuses to lower it.
    if cfg!(target_os = "linux") {
        set_limit(Resource::Data, limits.max_memory_bytes)?;
    }
    Ok(())
}

fn set_limit(resource: Resource, limit: u64) -> io::Result<()> {
    Ok(setrlimit(
        resource,
        Rlimit {
            current: Some(limit),
            maximum: Some(limit),
        },
    )?)
}

fn run_operation(operation: Operation) -> anyhow::Result<Vec<u8>> {
    Ok(match operation {
        Operation::Normalize(request) => serde_json::to_vec(&normalize_files(request)?)?,
        Operation::Detect {
            path,
            widgets,
            first_page,
        } => {
            let pdf = open_pdf(&path)?;
            serde_json::to_vec(&detect_fields(&pdf, &widgets, first_page)?)?
        }
        Operation::DetectUpload {
            path,
            max_page_count,
        } => serde_json::to_vec(&detect_upload(&path, max_page_count)?)?,
        Operation::RenderPage {
            path,
            page,
            rotation,
            width_px,
            marks,
        } => open_rotated_pdf(&path, page, rotation)?.render_webp(
            page,
            width_px,
            &marks.into_marks(),
        )?,
        Operation::ExtractText { path, page } => {
            let pdf = open_pdf(&path)?;
            serde_json::to_vec(&extract_page_text(&pdf, page)?)?
        }
        Operation::FindFreeSpace {
            path,
            rotation,
            query,
        } => {
            let pdf = open_rotated_pdf(&path, query.page, rotation)?;
            serde_json::to_vec(&pdf.find_free_space(&query)?)?
        }
    })
}

fn normalize_files(request: NormalizeRequest) -> anyhow::Result<Vec<NormalizedFile>> {
    let base = request.base.map(fs::read).transpose()?;
    let sources = request
        .sources
        .iter()
        .map(fs::read)
        .collect::<io::Result<_>>()?;
    let normalized = normalize_pdfs(base, sources, request.max_page_count)?;
    fs::write(request.output, normalized.bytes)?;
    Ok(normalized.files)
}

fn detect_upload(path: &Path, max_page_count: u32) -> anyhow::Result<Vec<Detection>> {
    let flattened = flatten_pdfs(None, vec![fs::read(path)?], max_page_count)?;
    let widgets: Vec<Widget> = flattened
        .files
        .into_iter()
        .flat_map(|file| file.widgets)
        .collect();
    let pdf = ParsedPdf::open(flattened.bytes)?;
    Ok(detect_fields(&pdf, &widgets, 1)?.detections)
}

fn open_pdf(path: &Path) -> anyhow::Result<ParsedPdf> {
    Ok(ParsedPdf::open(fs::read(path)?)?)
}

fn open_rotated_pdf(path: &Path, page: u32, rotation: Rotation) -> anyhow::Result<ParsedPdf> {
    let pdf = rotate_pages(fs::read(path)?, &[(page, rotation)].into())?;
    Ok(ParsedPdf::open(pdf)?)
}

fn classify_error(error: &anyhow::Error) -> PdfWorkerError {
    if let Some(&NormalizeError::Refused {
        source_index,
        reason,
    }) = error.downcast_ref()
    {
        return PdfWorkerError::Refused {
            source_index,
            reason,
        };
    }
    match error.downcast_ref().map(io::Error::kind) {
        Some(ErrorKind::StorageFull | ErrorKind::QuotaExceeded) => PdfWorkerError::StorageFull,
        Some(ErrorKind::OutOfMemory) => PdfWorkerError::ResourceLimit,
        _ => PdfWorkerError::from_failure(error),
    }
}
