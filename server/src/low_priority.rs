//! Threads for CPU-heavy work in the server process, which yield to those that answer requests.

use std::sync::LazyLock;

use rayon::{ThreadPool, ThreadPoolBuilder};
use tokio::task::{JoinHandle, spawn_blocking};

/// Also applied to the PDF worker processes.
pub const NICENESS_INCREMENT: i32 = 15;

static THREAD_POOL: LazyLock<ThreadPool> = LazyLock::new(|| {
    ThreadPoolBuilder::new()
        .start_handler(|_| lower_thread_priority())
        .build()
        .expect("cannot start the low-priority threads")
});

/// Like [`spawn_blocking`]. Parallel iterators in `work` use the same threads.
pub fn spawn_low_priority<T: Send + 'static>(
    work: impl FnOnce() -> T + Send + 'static,
) -> JoinHandle<T> {
    spawn_blocking(|| THREAD_POOL.install(work))
}

fn lower_thread_priority() {
    // On other systems `nice` applies to the whole process.
    if cfg!(target_os = "linux")
        && let Err(error) = rustix::process::nice(NICENESS_INCREMENT)
    {
        tracing::warn!(%error, "cannot lower the thread's priority");
    }
}
