use std::process::{ExitStatus, Stdio};

use serde_json::Value;
use tokio::io::{AsyncBufReadExt, BufReader, Lines};
use tokio::process::{Child, ChildStderr, Command};

use super::{TestClient, wait_with_timeout};

/// Returns `curbsign <subcommand>` with no configuration, in a directory outside the repository.
pub fn create_command(subcommand: &str) -> Command {
    let mut command = Command::new(env!("CARGO_BIN_EXE_curbsign"));
    command
        .arg(subcommand)
        .current_dir("/")
        .env_clear()
        .env("PATH", env!("PATH"))
        .kill_on_drop(true);
    command
}

/// Asserts that `command` fails and returns its standard error.
pub async fn run_to_failure(command: &mut Command) -> String {
    let output = wait_with_timeout(command.output()).await.unwrap();
    assert!(!output.status.success());
    String::from_utf8(output.stderr).unwrap()
}

/// A running `curbsign serve`.
pub struct ServerProcess {
    pub address: String,
    /// The log lines that have been read so far.
    pub logs: String,
    child: Child,
    stderr: Lines<BufReader<ChildStderr>>,
}

impl ServerProcess {
    pub async fn start(command: &mut Command) -> Self {
        let mut child = command.stderr(Stdio::piped()).spawn().unwrap();
        let mut server = Self {
            address: String::new(),
            logs: String::new(),
            stderr: BufReader::new(child.stderr.take().unwrap()).lines(),
            child,
        };
        let line = server.wait_for_log_message("listening").await;
        server.address = line["address"].as_str().unwrap().to_owned();
        server
    }

    pub fn create_client(&self) -> TestClient {
        TestClient::new(format!("http://{}", self.address).parse().unwrap())
    }

    /// Sends SIGTERM and returns once the server has begun to shut down.
    pub async fn request_shutdown(&mut self) {
        let script = format!("kill -TERM {}", self.child.id().unwrap());
        Command::new("sh")
            .args(["-c", &script])
            .status()
            .await
            .unwrap();
        self.wait_for_log_message("shutting down").await;
    }

    pub async fn wait_for_exit(&mut self) -> ExitStatus {
        wait_with_timeout(self.child.wait()).await.unwrap()
    }

    async fn wait_for_log_message(&mut self, message: &str) -> Value {
        loop {
            let text = wait_with_timeout(self.stderr.next_line()).await.unwrap();
            let text = text.expect("the server exited");
            let line: Value = serde_json::from_str(&text).expect(&text);
            self.logs += &text;
            if line["message"] == message {
                return line;
            }
        }
    }
}
