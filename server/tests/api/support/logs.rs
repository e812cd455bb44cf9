use std::io::{self, Write};
use std::sync::{Mutex, Once};

use curbsign::logging::create_subscriber;
use tracing::level_filters::LevelFilter;
use tracing_subscriber::util::SubscriberInitExt;

static LOGS: Mutex<String> = Mutex::new(String::new());

pub fn capture_logs() {
    static SUBSCRIPTION: Once = Once::new();
    SUBSCRIPTION.call_once(|| create_subscriber(|| LogWriter, LevelFilter::INFO).init());
}

/// Returns the log lines of every test in this process so far.
pub fn read_logs() -> String {
    LOGS.lock().unwrap().clone()
}

struct LogWriter;

impl Write for LogWriter {
    fn write(&mut self, bytes: &[u8]) -> io::Result<usize> {
        let text = String::from_utf8_lossy(bytes);
        // The test runner shows this output for a failed test.
        print!("{text}");
        LOGS.lock().unwrap().push_str(&text);
        Ok(bytes.len())
    }

    fn flush(&mut self) -> io::Result<()> {
        Ok(())
    }
}
