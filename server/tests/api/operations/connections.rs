//! Clients that stall, or that finish sending before they read.

use tokio::io::{AsyncReadExt, AsyncWriteExt};
use tokio::net::TcpStream;

use super::AGENT_EMAIL;
use crate::support::{TestApp, TestClient, wait_with_timeout};

const UPLOAD_BYTE_COUNT: usize = 40 * 1024 * 1024;
const UPLOAD_PREFIX: &str = "--part\r\nContent-Disposition: form-data; name=\"title\"\r\n\r\nOffer\r\n\
    --part\r\nContent-Disposition: form-data; name=\"file\"; filename=\"offer.pdf\"\r\n\r\n%PDF-1.7\n";

async fn open_connection(app: &TestApp) -> TcpStream {
    TcpStream::connect(app.context.config.public_url.authority())
        .await
        .unwrap()
}

/// Sends everything but the last [`UPLOAD_BYTE_COUNT`] bytes of an upload.
async fn begin_upload(app: &TestApp, client: &TestClient) -> TcpStream {
    let authorization = client.headers.get("authorization");
    let head = format!(
        "POST /documents HTTP/1.1\r\nHost: localhost\r\nConnection: close\r\nAuthorization: {}\r\n\
         Content-Type: multipart/form-data; boundary=part\r\nContent-Length: {}\r\n\r\n{UPLOAD_PREFIX}",
        authorization.map_or("", |value| value.to_str().unwrap()),
        UPLOAD_PREFIX.len() + UPLOAD_BYTE_COUNT,
    );
    let mut connection = open_connection(app).await;
    connection.write_all(head.as_bytes()).await.unwrap();
    connection
}

async fn send_whole_upload(app: &TestApp, client: &TestClient) -> String {
    let mut connection = begin_upload(app, client).await;
    connection
        .write_all(&vec![b' '; UPLOAD_BYTE_COUNT])
        .await
        .unwrap();
    read_until_closed(connection).await
}

async fn read_until_closed(mut connection: TcpStream) -> String {
    let mut response = String::new();
    wait_with_timeout(connection.read_to_string(&mut response))
        .await
        .unwrap();
    response
}

#[tokio::test]
async fn unauthenticated_upload_gets_its_refusal_instead_of_a_broken_pipe() {
    let app = TestApp::start().await;

    let response = send_whole_upload(&app, &app.create_client()).await;

    assert!(response.starts_with("HTTP/1.1 401"), "{response}");
}

#[tokio::test]
async fn oversized_upload_gets_its_refusal_instead_of_a_broken_pipe() {
    let app = TestApp::start().await;

    let response = send_whole_upload(&app, &app.sign_in(AGENT_EMAIL).await).await;

    assert!(response.starts_with("HTTP/1.1 413"), "{response}");
}

#[tokio::test]
async fn stalled_upload_times_out_and_leaves_no_file() {
    let app = TestApp::start_with_config(|config| config.client_timeout_seconds = 3).await;
    let agent = app.sign_in(AGENT_EMAIL).await;
    let expected_files = app.list_data_files();

    let connection = begin_upload(&app, &agent).await;

    agent.get("/account").await.expect_status(200);
    let response = read_until_closed(connection).await;
    assert!(response.starts_with("HTTP/1.1 408"), "{response}");
    assert_eq!(app.list_data_files(), expected_files);
}

#[tokio::test]
async fn connection_with_unfinished_headers_is_closed() {
    let app = TestApp::start_with_config(|config| config.client_timeout_seconds = 1).await;
    let mut connection = open_connection(&app).await;

    connection
        .write_all(b"GET /health HTTP/1.1\r\n")
        .await
        .unwrap();

    assert_eq!(read_until_closed(connection).await, "");
}
