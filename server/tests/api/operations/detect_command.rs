use std::fs;
use std::path::Path;

use reqwest::multipart::Form;
use serde_json::{Value, json};
use tempfile::NamedTempFile;
use tokio::process::Command;

use super::AGENT_EMAIL;
use crate::support::{TestApp, create_command, create_file_part, run_to_failure};

fn create_detect_command(path: &Path) -> Command {
    let mut command = create_command("detect");
    command.arg(path);
    command
}

#[tokio::test]
async fn detect_prints_what_the_api_returns() {
    let pdf = curbsign_samples::create_purchase_offer(3);
    let file = NamedTempFile::new().unwrap();
    fs::write(&file, &pdf).unwrap();
    let app = TestApp::start_with_worker().await;
    let agent = app.sign_in(AGENT_EMAIL).await;
    let form = Form::new()
        .text("title", "Offer")
        .part("file", create_file_part("offer.pdf", pdf));
    let document = agent.post_multipart("/documents", form).await.expect_json();
    let detect_path = format!("/documents/{}/detect", document["id"].as_str().unwrap());
    let expected = agent.post(&detect_path, json!({})).await.expect_json();

    let output = create_detect_command(file.path()).output().await.unwrap();

    assert_ne!(expected, json!([]));
    assert_eq!(
        serde_json::from_slice::<Value>(&output.stdout).unwrap(),
        expected
    );
}

#[tokio::test]
async fn detect_names_the_cause_of_a_refusal() {
    let file = NamedTempFile::new().unwrap();
    fs::write(&file, "plain text").unwrap();

    let error = run_to_failure(&mut create_detect_command(file.path())).await;

    assert!(error.contains("not a PDF"), "{error}");
}
