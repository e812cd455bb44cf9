use curbsign::documents::limits::MAX_PAGE_COUNT;
use curbsign_samples::fixtures::create_text_pages;
use serde_json::{Value, json};

use super::deal::{Deal, MARIA, SAM, build_upload, get_column};
use crate::support::TestApp;

#[tokio::test]
async fn copy_keeps_fields_and_parties_but_no_signature() {
    let mut deal = Deal::create_sent().await;
    deal.sign(MARIA).await;
    deal.run_action("/void", json!({})).await;

    deal.switch_to(deal.post("/copy", json!({})).await);

    let parties = deal.get_detail().await["parties"].take();
    assert_eq!(get_column(&parties, "email"), [MARIA, SAM]);
    assert_eq!(get_column(&parties, "status"), ["pending", "pending"]);
    assert_eq!(
        get_column(&deal.get_fields().await, "value"),
        [Value::Null, Value::Null]
    );
}

#[tokio::test]
async fn continued_draft_starts_from_the_sealed_pdf() {
    let deal = Deal::create_sealed().await;
    let draft = deal.run_action("/continue", json!({})).await;
    assert_eq!(
        draft["files"][0]["sha256"],
        deal.get_detail().await["sealHash"]
    );
    assert_eq!(draft["files"][0]["hasDigitalSignature"], true);
}

#[tokio::test]
async fn deleting_a_continued_draft_leaves_the_sealed_pdf_intact() {
    let deal = Deal::create_sealed().await;
    let draft = deal.run_action("/continue", json!({})).await;
    deal.agent
        .delete(&format!("/documents/{}", draft["id"].as_str().unwrap()))
        .await
        .expect_status(204);
    assert_eq!(
        deal.run_action("/verify", json!({})).await["verificationStatus"],
        "intact"
    );
}

#[tokio::test]
async fn document_at_the_page_limit_can_be_continued() {
    let form = build_upload("packet.pdf", create_text_pages(MAX_PAGE_COUNT));
    let deal = Deal::upload(TestApp::start().await, form).await;
    deal.prepare().await;
    deal.complete().await;

    let draft = deal.post("/continue", json!({})).await.expect_json();

    assert!(draft["pageCount"].as_u64().unwrap() > u64::from(MAX_PAGE_COUNT));
}
