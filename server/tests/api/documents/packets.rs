use curbsign_samples::{create_amendment, create_purchase_offer};
use reqwest::multipart::Form;
use serde_json::json;

use super::deal::{Deal, build_field, build_upload, count_pdfs, get_column, merge_json};
use crate::support::{TestApp, TestResponse, create_file_part};

fn build_addendum() -> Form {
    Form::new().part("file", create_file_part("addendum.pdf", create_amendment()))
}

async fn add_files(deal: &Deal, form: Form) -> TestResponse {
    let response = deal
        .agent
        .post_multipart(&deal.build_path("/files"), form)
        .await;
    deal.app.run_due_jobs().await;
    response
}

#[tokio::test]
async fn files_of_a_packet_follow_each_other() {
    let form = build_upload("offer.pdf", create_purchase_offer(3))
        .part("file", create_file_part("addendum.pdf", create_amendment()));
    let detail = Deal::upload(TestApp::start().await, form)
        .await
        .get_detail()
        .await;
    assert_eq!(
        get_column(&detail["files"], "name"),
        ["offer.pdf", "addendum.pdf"]
    );
    assert_eq!(get_column(&detail["files"], "firstPage"), [1, 4]);
}

#[tokio::test]
async fn adding_a_file_keeps_the_fields_and_detects_only_its_pages() {
    let deal = Deal::create_draft().await;
    let earlier_fields = deal.get_fields().await;

    add_files(&deal, build_addendum()).await.expect_json();

    let fields = deal.get_fields().await;
    let (kept, added) = fields.as_array().unwrap().split_at(2);
    assert_eq!(json!(kept), earlier_fields);
    assert!(!added.is_empty() && added.iter().all(|field| field["page"] == 4));
}

#[tokio::test]
async fn signer_who_was_turned_off_stays_off_on_added_pages() {
    let deal = Deal::create_draft().await;
    let seller = merge_json(
        build_field("seller", "signature", 1),
        json!({ "role": "seller", "enabled": false }),
    );
    deal.save_extra_fields(&[seller]).await;

    add_files(&deal, build_addendum()).await.expect_json();

    let mut fields = deal.get_fields().await.as_array().unwrap().clone();
    fields.retain(|field| field["role"] == "seller" && field["roleIndex"] == 1);
    assert!(fields.len() > 1 && fields.iter().all(|field| field["enabled"] == false));
}

#[tokio::test]
async fn refusal_names_the_file_at_fault_and_keeps_the_draft() {
    let deal = Deal::create_draft().await;
    let form = build_addendum().part("file", create_file_part("photo.pdf", "not a PDF"));

    let error = add_files(&deal, form).await.expect_error(422, "not_pdf");

    assert!(error["message"].as_str().unwrap().contains("photo.pdf"));
    assert_eq!(deal.get_detail().await["pageCount"], 3);
    assert_eq!(count_pdfs(&deal.app), 2);
}

#[tokio::test]
async fn retried_addition_adds_its_pages_once() {
    let deal = Deal::create_draft().await;
    for _ in 0..2 {
        let response = add_files(&deal, build_addendum().text("uploadId", "retry")).await;
        assert_eq!(response.expect_json()["pageCount"], 4);
    }
    assert_eq!(count_pdfs(&deal.app), 3);
}

#[tokio::test]
async fn eleventh_file_is_refused() {
    let deal = Deal::create_draft().await;
    let form = (0..10).fold(Form::new(), |form, _| {
        form.part("file", create_file_part("a.pdf", create_amendment()))
    });
    add_files(&deal, form)
        .await
        .expect_error(422, "too_many_files");
}

#[tokio::test]
async fn restart_removes_files_whose_rows_never_committed() {
    let mut deal = Deal::create_draft_in(TestApp::start().await).await;
    for document_id in [deal.id.as_str(), "uncommitted"] {
        let directory = deal.app.context.storage.get_document_directory(document_id);
        std::fs::create_dir_all(&directory).unwrap();
        std::fs::write(directory.join("upload-orphan.pdf"), "orphan").unwrap();
    }

    deal.app.restart().await;

    assert_eq!(count_pdfs(&deal.app), 2);
}

#[tokio::test]
async fn upload_id_of_another_document_is_a_conflict() {
    let deal = Deal::create_draft().await;
    let form = build_upload("other.pdf", create_amendment()).text("uploadId", "used");
    deal.agent
        .post_multipart("/documents", form)
        .await
        .expect_json();

    add_files(&deal, build_addendum().text("uploadId", "used"))
        .await
        .expect_error(409, "upload_id_in_use");
}
