use std::cell::Cell;
use std::io::{self, Write};

/// A writer that discards its input once `is_aborted` is set, which a failed write also does.
///
/// Dropping a `ZipWriter` finishes its archive. After a failure, that would make an incomplete
/// export look valid, or print an unstructured error into the log.
pub struct AbortableWriter<'flag, W> {
    pub output: W,
    pub is_aborted: &'flag Cell<bool>,
}

impl<W: Write> Write for AbortableWriter<'_, W> {
    fn write(&mut self, bytes: &[u8]) -> io::Result<usize> {
        if self.is_aborted.get() {
            return Ok(bytes.len());
        }
        self.output
            .write(bytes)
            .inspect_err(|_| self.is_aborted.set(true))
    }

    fn flush(&mut self) -> io::Result<()> {
        self.output.flush()
    }
}
