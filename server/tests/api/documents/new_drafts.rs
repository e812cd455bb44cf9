use serde_json::{Value, json};

use super::deal::{Deal, MARIA, SAM, get_column};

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
