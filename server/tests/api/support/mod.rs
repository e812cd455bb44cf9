mod app;
mod client;
mod logs;

pub use app::TestApp;
pub use client::{TestClient, TestResponse, create_file_part};
pub use logs::read_logs;
