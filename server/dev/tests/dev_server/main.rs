//! Runs the dev binary as `npm run dev` does.

use std::collections::BTreeSet;
use std::process::Stdio;

use reqwest::{Client, RequestBuilder};
use serde_json::{Value, json};
use tempfile::TempDir;
use tokio::io::{AsyncBufReadExt, BufReader};
use tokio::process::Command;

/// Starts the server, reads the test login's documents and the mailbox, and kills it.
async fn read_demo_data(working_directory: &TempDir) -> (Value, Value) {
    let mut server = Command::new(env!("CARGO_BIN_EXE_curbsign-dev"))
        .arg("--bind-address=127.0.0.1:0")
        .current_dir(working_directory)
        .stdout(Stdio::piped())
        .kill_on_drop(true)
        .spawn()
        .unwrap();
    let mut lines = BufReader::new(server.stdout.take().unwrap()).lines();
    let url = loop {
        let line = lines.next_line().await.unwrap().expect("the server exited");
        if let Some(url) = line.strip_prefix("Listening on ") {
            break url.to_owned();
        }
    };

    let client = Client::builder().no_proxy().build().unwrap();
    let login = json!({ "email": "dana@harbour.example", "password": "curbsign-demo" });
    let session = fetch_json(client.post(format!("{url}/auth/password")).json(&login)).await;
    let token = session["token"].as_str().unwrap();
    let mut list = fetch_json(client.get(format!("{url}/documents")).bearer_auth(token)).await;
    let emails = fetch_json(client.get(format!("{url}/dev/emails?to=daniel@mail.example"))).await;
    server.kill().await.unwrap();
    (list["documents"].take(), emails)
}

async fn fetch_json(request: RequestBuilder) -> Value {
    request
        .send()
        .await
        .unwrap()
        .error_for_status()
        .unwrap()
        .json()
        .await
        .unwrap()
}

#[tokio::test]
async fn demo_documents_in_every_lasting_status_and_their_emails_survive_a_restart() {
    let directory = TempDir::new().unwrap();

    let (documents, emails) = read_demo_data(&directory).await;

    let statuses: BTreeSet<_> = documents
        .as_array()
        .unwrap()
        .iter()
        .map(|document| document["status"].as_str().unwrap())
        .collect();
    assert_eq!(
        statuses,
        ["ready", "sent", "completed", "voided", "expired"].into()
    );
    assert_ne!(emails, json!([]));
    assert_eq!(read_demo_data(&directory).await, (documents, emails));
}
