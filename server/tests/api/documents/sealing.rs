use std::process::Command;

use curbsign::jobs::{DocumentTask, Job};
use curbsign_samples::create_amendment;
use itertools::Itertools;
use serde_json::json;
use sha2::{Digest, Sha256};

use super::deal::{AGENT, Deal, MARIA, SAM, TITLE, build_field, build_upload};
use crate::support::TestApp;

fn run_reader(program: &str, pdf: &[u8], arguments: &[&str]) -> String {
    let file = tempfile::NamedTempFile::new().unwrap();
    std::fs::write(&file, pdf).unwrap();
    let output = Command::new(program)
        .arg(file.path())
        .args(arguments)
        .output()
        .unwrap();
    String::from_utf8(output.stdout).unwrap()
}

pub fn extract_text(pdf: &[u8]) -> String {
    run_reader("pdftotext", pdf, &["-"])
        .split_whitespace()
        .join(" ")
}

#[tokio::test]
async fn seal_hash_is_the_hash_of_the_emailed_pdf() {
    let deal = Deal::create_sealed().await;
    let pdf = deal.get_last_email(MARIA).attachment.unwrap().bytes;
    assert_eq!(
        deal.get_detail().await["sealHash"],
        hex::encode(Sha256::digest(pdf))
    );
}

#[tokio::test]
async fn sealed_pdf_has_a_valid_signature_over_the_whole_file() {
    let deal = Deal::create_sealed().await;
    let report = run_reader("pdfsig", &deal.download("url").await.bytes, &[]);
    assert!(
        report.contains("Signature is Valid") && report.contains("Total document signed"),
        "{report}"
    );
}

#[tokio::test]
async fn certificate_lists_the_evidence() {
    let deal = Deal::create_sealed().await;
    let detail = deal.get_detail().await;
    let upload_hash = detail["files"][0]["sha256"].as_str().unwrap();
    let completed_event = &deal.list_events("completed").await[0];
    let last_hash = completed_event["hash"].as_str().unwrap();

    let text = extract_text(&deal.download("url").await.bytes);

    for expected in [
        &deal.id,
        TITLE,
        upload_hash,
        last_hash,
        AGENT,
        MARIA,
        SAM,
        "127.0.0.1",
        "/verify",
    ] {
        assert!(text.contains(expected), "{expected} is missing");
    }
}

#[tokio::test]
async fn sealed_pdf_holds_markups_and_text_values() {
    let deal = Deal::create_draft().await;
    deal.save_extra_fields(&[build_field("note", "text", 1)])
        .await;
    deal.save_text_markup("$520,000").await;
    deal.send().await;
    let fields = json!([{ "id": "maria" }, { "id": "note", "text": "Lockbox-4417" }]);
    deal.get_link(MARIA)
        .sign_with(json!({ "fields": fields }))
        .await
        .expect_json();
    deal.sign(SAM).await;

    let text = extract_text(&deal.download("url").await.bytes);

    assert!(text.contains("$520,000") && text.contains("Lockbox-4417"));
}

#[tokio::test]
async fn two_last_signers_finishing_at_once_complete_and_seal_once() {
    let form = build_upload("amendment.pdf", create_amendment());
    let mut deal = Deal::upload(TestApp::start_with_worker().await, form).await;
    deal.prepare().await;
    for round in 1..=50 {
        deal.send().await;
        let (maria, sam) = (deal.get_link(MARIA), deal.get_link(SAM));
        let submissions = (maria.build_submission().await, sam.build_submission().await);

        tokio::join!(
            maria.post("/submit", submissions.0),
            sam.post("/submit", submissions.1)
        );
        deal.app.run_due_jobs().await;

        assert_eq!(deal.list_events("completed").await.len(), 1);
        assert_eq!(deal.list_emails(AGENT).len(), round);
        assert_eq!(deal.get_detail().await["isAuditChainIntact"], true);
        deal.switch_to(deal.post("/copy", json!({})).await);
    }
}

#[tokio::test]
async fn seal_interrupted_after_writing_its_file_completes_once_after_a_restart() {
    let mut deal = Deal::create_draft_in(TestApp::start().await).await;
    deal.send().await;
    deal.sign(MARIA).await;
    deal.get_link(SAM).sign().await.expect_json();
    let directory = deal.app.context.storage.get_document_directory(&deal.id);
    std::fs::write(
        directory.join("sealed.pdf"),
        "an attempt that did not commit",
    )
    .unwrap();

    deal.app.restart().await;
    deal.app.run_due_jobs().await;

    assert_eq!(
        deal.run_action("/verify", json!({})).await["verificationStatus"],
        "intact"
    );
    assert_eq!(deal.list_emails(AGENT).len(), 1);
}

#[tokio::test]
async fn repeated_seal_job_keeps_the_first_seal() {
    let deal = Deal::create_sealed().await;
    let earlier_detail = deal.get_detail().await;

    let job = Job::Document {
        document_id: deal.id.clone(),
        task: DocumentTask::Seal,
    };
    curbsign::dispatch::run_job(&deal.app.context, &job)
        .await
        .unwrap();

    assert_eq!(deal.get_detail().await, earlier_detail);
}

#[tokio::test]
async fn certificate_names_the_sender_as_recorded_at_send() {
    let deal = Deal::create_sent().await;
    let profile = json!({ "name": "Lee Tran" });
    deal.agent.patch("/account", profile).await.expect_json();
    deal.sign(MARIA).await;
    deal.sign(SAM).await;

    let text = extract_text(&deal.download("url").await.bytes);

    assert!(text.contains("Dana Reyes") && !text.contains("Lee Tran"));
}
