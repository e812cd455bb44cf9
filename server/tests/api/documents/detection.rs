use curbsign_samples::{create_document_without_fields, create_purchase_offer};
use serde_json::json;

use super::deal::{Deal, build_upload, get_column};
use crate::support::TestApp;

async fn upload_offer(app: TestApp) -> Deal {
    Deal::upload(app, build_upload("offer.pdf", create_purchase_offer(3))).await
}

#[tokio::test]
async fn detection_saves_one_field_per_result() {
    let deal = upload_offer(TestApp::start_with_worker().await).await;

    let results = deal.post("/detect", json!({})).await.expect_json();

    assert!(get_column(&results, "type").contains(&json!("signature")));
    assert_eq!(
        get_column(&deal.get_fields().await, "role"),
        get_column(&results, "roleGuess")
    );
    assert_eq!(deal.get_detail().await["status"], "ready");
}

#[tokio::test]
async fn only_the_witnesses_of_an_offer_start_disabled() {
    let deal = upload_offer(TestApp::start_with_worker().await).await;
    deal.run_action("/detect", json!({})).await;

    let fields = deal.get_fields().await;

    assert!(get_column(&fields, "role").contains(&json!("other")));
    for field in fields.as_array().unwrap() {
        assert_eq!(field["enabled"], field["role"] != "other");
    }
}

#[tokio::test]
async fn document_without_fields_becomes_ready() {
    let form = build_upload("guide.pdf", create_document_without_fields());
    let deal = Deal::upload(TestApp::start_with_worker().await, form).await;
    assert_eq!(
        deal.post("/detect", json!({})).await.expect_json(),
        json!([])
    );
    assert_eq!(deal.get_detail().await["status"], "ready");
}

#[tokio::test]
async fn failed_detection_gives_no_results_and_becomes_ready() {
    let deal = upload_offer(TestApp::start().await).await;
    std::fs::remove_dir_all(deal.app.context.storage.get_document_directory(&deal.id)).unwrap();

    deal.app.run_due_jobs().await;

    assert_eq!(
        deal.post("/detect", json!({})).await.expect_json(),
        json!([])
    );
    assert_eq!(deal.get_detail().await["status"], "ready");
}

#[tokio::test]
async fn late_detection_does_not_overwrite_saved_fields() {
    let deal = Deal::create_draft_in(TestApp::start().await).await;
    deal.app.run_due_jobs().await;
    assert_eq!(get_column(&deal.get_fields().await, "id"), ["maria", "sam"]);
}

#[tokio::test]
async fn skipped_detection_adds_no_fields() {
    let deal = upload_offer(TestApp::start().await).await;

    deal.agent
        .delete(&deal.build_path("/detect"))
        .await
        .expect_status(204);
    deal.app.run_due_jobs().await;

    assert_eq!(deal.get_fields().await, json!([]));
    assert_eq!(deal.get_detail().await["status"], "ready");
}
