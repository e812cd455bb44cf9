//! The server's side of one child process.

use std::io;
use std::os::unix::process::ExitStatusExt;
use std::path::Path;
use std::process::{ExitStatus, Stdio};

use rustix::process::{Pid, Signal, kill_process_group};
use tokio::io::{AsyncReadExt, AsyncWriteExt};
use tokio::process::{Child, Command};

use super::protocol::{ERROR_EXIT_CODE, Operation, PdfWorkerError, Request};

const SUBCOMMAND: &str = "pdf-worker";

/// What Tesseract needs. The rest of the environment holds secrets such as the SMTP password.
const INHERITED_VARIABLES: [&str; 3] = ["PATH", "LD_LIBRARY_PATH", "TESSDATA_PREFIX"];

/// Page faults are a large part of a detection's time. These make glibc reuse freed memory and ask
/// for huge pages, which costs memory, so other work does without. Other C libraries ignore them.
const GLIBC_TUNABLES: [&str; 4] = [
    "glibc.malloc.mmap_threshold=0x2000000",
    "glibc.malloc.trim_threshold=0x4000000",
    "glibc.malloc.top_pad=0x400000",
    "glibc.malloc.hugetlb=1",
];

/// Returns the standard output of a child that succeeded.
pub(super) async fn run_request(
    executable: &Path,
    request: &Request,
) -> Result<Vec<u8>, PdfWorkerError> {
    let (status, output) = run_process(executable, request)
        .await
        .map_err(PdfWorkerError::from_failure)?;
    if status.success() {
        Ok(output)
    } else if status.code() == Some(ERROR_EXIT_CODE.into()) {
        Err(serde_json::from_slice(&output).unwrap_or_else(PdfWorkerError::from_failure))
    } else if status.signal().is_some() {
        // A failed allocation or a stack overflow aborts, and the CPU limit kills.
        Err(PdfWorkerError::ResourceLimit)
    } else {
        Err(PdfWorkerError::from_failure(status))
    }
}

async fn run_process(executable: &Path, request: &Request) -> io::Result<(ExitStatus, Vec<u8>)> {
    let mut request_line = serde_json::to_vec(request)?;
    request_line.push(b'\n');
    let mut group = ProcessGroup::spawn(executable, request)?;
    let (Some(mut stdin), Some(mut stdout)) =
        (group.leader.stdin.take(), group.leader.stdout.take())
    else {
        return Err(io::Error::other("the child has no standard streams"));
    };
    stdin.write_all(&request_line).await?;
    let mut output = Vec::new();
    stdout.read_to_end(&mut output).await?;
    // Until the leader is reaped, its id cannot be reused for another process group.
    group.kill_members();
    Ok((group.leader.wait().await?, output))
}

/// The child and the Tesseract processes that it starts.
struct ProcessGroup {
    leader: Child,
}

impl ProcessGroup {
    fn spawn(executable: &Path, request: &Request) -> io::Result<Self> {
        let variables = INHERITED_VARIABLES
            .iter()
            .filter_map(|&name| Some((name, std::env::var_os(name)?)));
        let is_detection = matches!(
            request.operation,
            Operation::Detect { .. } | Operation::DetectUpload { .. }
        );
        let leader = Command::new(executable)
            .arg(SUBCOMMAND)
            .env_clear()
            .envs(variables)
            .envs(is_detection.then(|| ("GLIBC_TUNABLES", GLIBC_TUNABLES.join(":"))))
            .env("TMPDIR", &request.temporary_directory)
            .stdin(Stdio::piped())
            .stdout(Stdio::piped())
            .process_group(0)
            .spawn()?;
        Ok(Self { leader })
    }

    fn kill_members(&self) {
        if let Some(group_id) = self.leader.id().and_then(|id| Pid::from_raw(id as i32)) {
            // This fails only if every member has already exited.
            kill_process_group(group_id, Signal::KILL).ok();
        }
    }
}

impl Drop for ProcessGroup {
    fn drop(&mut self) {
        self.kill_members();
    }
}
