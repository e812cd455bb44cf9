use std::fs;
use std::os::unix::fs::PermissionsExt;
use std::path::PathBuf;

use chrono::{TimeDelta, Utc};
use reqwest::multipart::Form;
use serde_json::json;
use tempfile::TempDir;
use tokio::io::{AsyncReadExt, AsyncWriteExt};
use tokio::net::TcpStream;
use tokio::process::Command;

use super::AGENT_EMAIL;
use crate::support::{
    Offer, ServerProcess, SmtpServer, TestClient, create_command, create_file_part, run_to_failure,
};

struct Deployment {
    directory: TempDir,
    smtp_server: SmtpServer,
}

impl Deployment {
    async fn create() -> Self {
        Self {
            directory: TempDir::new().unwrap(),
            smtp_server: SmtpServer::start().await,
        }
    }

    fn resolve_path(&self, relative_path: &str) -> PathBuf {
        self.directory.path().join(relative_path)
    }

    /// Returns `curbsign serve` with only the five required variables.
    fn create_serve_command(&self) -> Command {
        let mut command = create_command("serve");
        command
            .env("CURBSIGN_DATA_DIRECTORY", self.resolve_path("data"))
            .env("CURBSIGN_BIND_ADDRESS", "127.0.0.1:0")
            .env("CURBSIGN_PUBLIC_URL", "http://localhost")
            .env("CURBSIGN_SMTP_URL", &self.smtp_server.url)
            .env("CURBSIGN_MAIL_FROM", "Curbsign <sign@example.com>");
        command
    }

    fn create_command_with_seal_key(&self) -> Command {
        let mut command = self.create_serve_command();
        command
            .env("CURBSIGN_SEAL_KEY_FILE", self.resolve_path("key.pem"))
            .env(
                "CURBSIGN_SEAL_CERTIFICATE_FILE",
                self.resolve_path("certificate.pem"),
            );
        command
    }

    async fn start_server(&self) -> ServerProcess {
        ServerProcess::start(&mut self.create_serve_command()).await
    }

    async fn sign_in(&mut self, server: &ServerProcess) -> TestClient {
        let client = server.create_client();
        client
            .post("/auth/code/request", json!({ "email": AGENT_EMAIL }))
            .await
            .expect_status(204);
        let message = self.smtp_server.receive_message().await;
        let code: String = message
            .subject()
            .unwrap()
            .matches(char::is_numeric)
            .collect();
        let body = json!({ "email": AGENT_EMAIL, "code": code });
        let session = client.post("/auth/code/verify", body).await.expect_json();
        client.with_session(session["token"].as_str().unwrap())
    }
}

#[tokio::test]
async fn serve_completes_a_document_with_only_the_five_variables() {
    let mut deployment = Deployment::create().await;
    let server = deployment.start_server().await;
    let agent = deployment.sign_in(&server).await;
    Offer::create_draft(&agent, "Offer")
        .await
        .send(&agent)
        .await;
    let invitation = deployment.smtp_server.receive_message().await;
    let text = invitation.body_text(0).unwrap();
    let signing_path = text
        .split_whitespace()
        .find_map(|word| word.strip_prefix("http://localhost"));

    Offer::sign(&server.create_client(), signing_path.unwrap()).await;

    let completion = deployment.smtp_server.receive_message().await;
    let copy = create_file_part("copy.pdf", completion.attachment(0).unwrap().contents());
    let response = agent
        .post_multipart("/verify", Form::new().part("file", copy))
        .await;
    assert_eq!(response.expect_json()["verificationStatus"], "intact");
}

#[tokio::test]
async fn missing_push_relay_is_reported_at_start_up_and_to_the_app() {
    let mut deployment = Deployment::create().await;

    let server = deployment.start_server().await;

    assert!(
        server.logs.contains("CURBSIGN_PUSH_RELAY_URL"),
        "{}",
        server.logs
    );
    let account = deployment.sign_in(&server).await.get("/account").await;
    assert_eq!(account.expect_json()["isPushAvailable"], false);
}

#[tokio::test]
async fn missing_tesseract_is_reported_at_start_up() {
    let deployment = Deployment::create().await;
    let mut command = deployment.create_serve_command();

    let server = ServerProcess::start(command.env("PATH", deployment.resolve_path("empty"))).await;

    assert!(server.logs.contains("tesseract-ocr"), "{}", server.logs);
}

#[tokio::test]
async fn missing_seal_key_is_reported_at_start_up() {
    let deployment = Deployment::create().await;

    let error = run_to_failure(&mut deployment.create_command_with_seal_key()).await;

    assert!(
        error.contains("seal key") && error.contains("key.pem"),
        "{error}"
    );
}

#[tokio::test]
async fn expired_seal_key_is_reported_at_start_up() {
    let deployment = Deployment::create().await;
    let pem = curbsign_pdf::generate_seal_key_pem(Utc::now() - TimeDelta::days(365 * 40)).unwrap();
    fs::write(deployment.resolve_path("key.pem"), pem.key).unwrap();
    fs::write(deployment.resolve_path("certificate.pem"), pem.certificate).unwrap();

    let error = run_to_failure(&mut deployment.create_command_with_seal_key()).await;

    assert!(error.contains("expired"), "{error}");
}

#[tokio::test]
async fn public_url_without_https_is_refused() {
    let deployment = Deployment::create().await;
    let mut command = deployment.create_serve_command();

    let error = run_to_failure(command.env("CURBSIGN_PUBLIC_URL", "http://sign.example.com")).await;

    assert!(error.contains("must use https"), "{error}");
}

#[tokio::test]
async fn second_server_on_a_data_directory_is_refused() {
    let deployment = Deployment::create().await;
    let server = deployment.start_server().await;

    let error = run_to_failure(&mut deployment.create_serve_command()).await;

    assert!(error.contains("another server is using"), "{error}");
    server
        .create_client()
        .get("/health")
        .await
        .expect_status(200);
}

#[tokio::test]
async fn documents_without_their_database_are_not_deleted() {
    let deployment = Deployment::create().await;
    let document_directory = deployment.resolve_path("data/documents/offer");
    fs::create_dir_all(&document_directory).unwrap();

    let error = run_to_failure(&mut deployment.create_serve_command()).await;

    assert!(error.contains("database"), "{error}");
    assert!(document_directory.exists());
}

#[tokio::test]
async fn data_directory_and_keys_are_private() {
    let deployment = Deployment::create().await;

    let _server = deployment.start_server().await;

    for path in [
        "data",
        "data/curbsign.db",
        "data/keys/master.key",
        "data/keys/seal-key.pem",
    ] {
        let mode = deployment
            .resolve_path(path)
            .metadata()
            .unwrap()
            .permissions()
            .mode();
        assert_eq!(mode & 0o077, 0, "{path}");
    }
}

#[tokio::test]
async fn shutdown_lets_a_request_in_progress_finish() {
    let deployment = Deployment::create().await;
    let mut server = deployment.start_server().await;
    let body = json!({ "email": AGENT_EMAIL }).to_string();
    let head = format!(
        "POST /auth/code/request HTTP/1.1\r\nHost: localhost\r\nExpect: 100-continue\r\n\
         Content-Type: application/json\r\nContent-Length: {}\r\n\r\n",
        body.len()
    );
    let mut connection = TcpStream::connect(&server.address).await.unwrap();
    connection.write_all(head.as_bytes()).await.unwrap();
    // "100 Continue" arrives once the handler is waiting for the body.
    connection.peek(&mut [0]).await.unwrap();

    server.request_shutdown().await;
    connection.write_all(body.as_bytes()).await.unwrap();

    let mut response = String::new();
    connection.read_to_string(&mut response).await.unwrap();
    assert!(response.contains("HTTP/1.1 204"), "{response}");
    assert!(server.wait_for_exit().await.success());
}
