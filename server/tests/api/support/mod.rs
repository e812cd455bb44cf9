mod app;
mod client;
mod logs;
mod offers;
mod process;
mod smtp_server;

pub use app::TestApp;
pub use client::{TestClient, TestResponse, create_file_part};
pub use logs::read_logs;
pub use offers::{BUYER_EMAIL, Offer};
pub use process::{ServerProcess, create_command, run_to_failure};
pub use smtp_server::SmtpServer;

/// Turns a hang into a failure. It is far longer than any correct wait.
const WAIT_TIMEOUT: std::time::Duration = std::time::Duration::from_secs(180);

pub async fn wait_with_timeout<T>(future: impl Future<Output = T>) -> T {
    tokio::time::timeout(WAIT_TIMEOUT, future)
        .await
        .expect("the wait timed out")
}
