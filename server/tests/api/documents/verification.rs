use curbsign_samples::create_amendment;
use reqwest::multipart::Form;
use serde_json::{Value, json};

use super::deal::{Deal, MARIA};
use crate::support::{TestClient, create_file_part};

async fn verify_copy(client: &TestClient, path: &str, pdf: Vec<u8>) -> Value {
    let form = Form::new().part("file", create_file_part("copy.pdf", pdf));
    client.post_multipart(path, form).await.expect_json()
}

pub fn alter_sealed_pdf(deal: &Deal) {
    let path = deal
        .app
        .context
        .storage
        .get_document_directory(&deal.id)
        .join("sealed.pdf");
    let mut pdf = std::fs::read(&path).unwrap();
    pdf[1000] ^= 1;
    std::fs::write(path, pdf).unwrap();
}

async fn create_altered_deal() -> Deal {
    let deal = Deal::create_sealed().await;
    alter_sealed_pdf(&deal);
    deal
}

#[tokio::test]
async fn acceptance_10_one_changed_byte_flags_the_document_as_altered() {
    let deal = create_altered_deal().await;
    assert_eq!(
        deal.run_action("/verify", json!({})).await["verificationStatus"],
        "altered"
    );
    assert_eq!(deal.get_detail().await["verificationStatus"], "altered");
}

#[tokio::test]
async fn download_verifies_the_stored_file() {
    let deal = create_altered_deal().await;
    assert_eq!(
        deal.get("/download").await.expect_json()["verificationStatus"],
        "altered"
    );
}

#[tokio::test]
async fn signer_gets_a_notice_instead_of_an_altered_pdf() {
    let deal = create_altered_deal().await;
    let response = deal.get_link(MARIA).get("/download").await;
    assert!(response.expect_status(409).text().contains("was altered"));
    assert_eq!(deal.get_detail().await["verificationStatus"], "altered");
}

#[tokio::test]
async fn altered_document_cannot_be_continued() {
    create_altered_deal()
        .await
        .post("/continue", json!({}))
        .await
        .expect_error(409, "document_altered");
}

#[tokio::test]
async fn public_verification_reveals_only_the_status() {
    let deal = Deal::create_sealed().await;
    let result = verify_copy(
        &deal.app.create_client(),
        "/verify",
        deal.download("url").await.bytes,
    )
    .await;
    assert_eq!(result, json!({ "verificationStatus": "intact" }));
}

#[tokio::test]
async fn unrelated_pdf_is_unknown() {
    let deal = Deal::create_sealed().await;
    let result = verify_copy(&deal.app.create_client(), "/verify", create_amendment()).await;
    assert_eq!(result["verificationStatus"], "unknown");
}

#[tokio::test]
async fn copy_with_one_changed_byte_is_altered_wherever_the_byte_is() {
    let deal = Deal::create_sealed().await;
    let pdf = deal.download("url").await.bytes;
    let id_offsets = (0..pdf.len()).filter(|offset| pdf[*offset..].starts_with(deal.id.as_bytes()));
    for offset in (0..pdf.len())
        .step_by(pdf.len() / 20)
        .chain(id_offsets)
        .chain([pdf.len() - 1])
    {
        let mut copy = pdf.clone();
        copy[offset] ^= 1;
        let result = verify_copy(&deal.app.create_client(), "/verify", copy).await;
        assert_eq!(result["verificationStatus"], "altered", "offset {offset}");
    }
}

#[tokio::test]
async fn altered_copy_does_not_flag_the_stored_document() {
    let deal = Deal::create_sealed().await;
    let mut copy = deal.download("url").await.bytes;
    copy.push(b'\n');

    let result = verify_copy(&deal.agent, &deal.build_path("/verify-copy"), copy).await;

    assert_eq!(result["verificationStatus"], "altered");
    assert_eq!(deal.get_detail().await["verificationStatus"], "intact");
}
