use std::fs;
use std::path::Path;

use serde_json::json;
use tempfile::TempDir;
use tokio::process::Command;

use super::AGENT_EMAIL;
use crate::support::{Offer, TestApp, create_command, run_to_failure};

fn create_backup_command(app: &TestApp, output_directory: &Path) -> Command {
    let mut command = create_command("backup");
    command
        .env(
            "CURBSIGN_DATA_DIRECTORY",
            &app.context.config.data_directory,
        )
        .arg(output_directory);
    command
}

async fn restore_backup(directory: &TempDir) -> TestApp {
    TestApp::start_with_config(|config| config.data_directory = directory.path().into()).await
}

#[tokio::test]
async fn restored_backup_has_intact_seals_working_links_and_the_same_keys() {
    let app = TestApp::start_with_worker().await;
    let agent = app.sign_in(AGENT_EMAIL).await;
    let sealed_offer = Offer::create_sealed(&app, &agent, "Offer").await;
    let (sent_offer, signing_path) = Offer::create_sent(&app, &agent, "Amendment").await;
    let directory = TempDir::new().unwrap();

    let status = create_backup_command(&app, directory.path())
        .status()
        .await
        .unwrap();

    assert!(status.success());
    let restored_app = restore_backup(&directory).await;
    Offer::sign(&restored_app.create_client(), &signing_path).await;
    restored_app.run_due_jobs().await;
    let restored_agent = restored_app.sign_in(AGENT_EMAIL).await;
    for offer in [&sealed_offer, &sent_offer] {
        let response = restored_agent
            .post(&format!("{}/verify", offer.path), json!({}))
            .await;
        assert_eq!(response.expect_json()["verificationStatus"], "intact");
    }
    assert!(
        sealed_offer.download_pdf(&restored_agent).await == sealed_offer.download_pdf(&agent).await
    );
    for key_path in ["keys/master.key", "keys/seal-key.pem"] {
        let original = fs::read(app.context.config.data_directory.join(key_path)).unwrap();
        assert_eq!(fs::read(directory.path().join(key_path)).unwrap(), original);
    }
}

#[tokio::test]
async fn backup_during_uploads_and_deletions_has_the_files_of_all_its_documents() {
    let app = TestApp::start_with_worker().await;
    let agent = app.sign_in(AGENT_EMAIL).await;
    let mut draft = Offer::create_draft(&agent, "Offer").await;
    let directory = TempDir::new().unwrap();

    let mut backup = create_backup_command(&app, directory.path())
        .spawn()
        .unwrap();
    while backup.try_wait().unwrap().is_none() {
        let next_draft = Offer::create_draft(&agent, "Offer").await;
        agent.delete(&draft.path).await.expect_status(204);
        draft = next_draft;
    }

    assert!(backup.wait().await.unwrap().success());
    let restored_app = restore_backup(&directory).await;
    let restored_agent = restored_app.sign_in(AGENT_EMAIL).await;
    // An export reads every file of every document.
    let export = restored_agent.get("/account/export").await.expect_json();
    let archive = restored_agent.get(export["url"].as_str().unwrap()).await;
    assert!(archive.text().contains("Offer.pdf"));
}

#[tokio::test]
async fn backup_reports_a_lost_file_and_copies_the_others() {
    let app = TestApp::start().await;
    let agent = app.sign_in(AGENT_EMAIL).await;
    let lost_offer = Offer::create_draft(&agent, "Offer").await;
    let intact_offer = Offer::create_draft(&agent, "Amendment").await;
    fs::remove_dir_all(app.context.storage.get_document_directory(&lost_offer.id)).unwrap();
    let directory = TempDir::new().unwrap();

    let error = run_to_failure(&mut create_backup_command(&app, directory.path())).await;

    assert!(error.contains(&lost_offer.id), "{error}");
    assert!(
        directory
            .path()
            .join("documents")
            .join(intact_offer.id)
            .is_dir()
    );
}

#[tokio::test]
async fn backup_refuses_a_directory_that_is_not_empty() {
    let app = TestApp::start().await;

    let error = run_to_failure(&mut create_backup_command(
        &app,
        &app.context.config.data_directory,
    ))
    .await;

    assert!(error.contains("is not empty"), "{error}");
}
