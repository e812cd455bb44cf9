use curbsign_samples::{create_amendment, create_purchase_offer};
use reqwest::multipart::Form;
use serde_json::{Value, json};

use super::deal::{AGENT, Deal, build_upload, count_pdfs};
use crate::support::{TestApp, create_file_part};

/// Asserts that `form` is refused and leaves neither a document nor a file.
async fn expect_refusal(form: Form, status: u16, code: &str) -> Value {
    let app = TestApp::start().await;
    let agent = app.sign_in(AGENT).await;
    let error = agent
        .post_multipart("/documents", form)
        .await
        .expect_error(status, code);
    assert_eq!(agent.get("/documents").await.json()["documents"], json!([]));
    assert_eq!(count_pdfs(&app), 0);
    error
}

fn build_titled_upload(title: String) -> Form {
    Form::new()
        .part("file", create_file_part("a.pdf", create_amendment()))
        .text("title", title)
}

#[tokio::test]
async fn upload_starts_detection() {
    let form = build_upload("offer.pdf", create_purchase_offer(3));
    let detail = Deal::upload(TestApp::start().await, form)
        .await
        .get_detail()
        .await;
    assert_eq!(
        (&detail["status"], &detail["pageCount"]),
        (&json!("detecting"), &json!(3))
    );
}

#[tokio::test]
async fn upload_is_kept_byte_for_byte() {
    let pdf = create_amendment();
    let deal = Deal::upload(
        TestApp::start().await,
        build_upload("../../a.pdf", pdf.clone()),
    )
    .await;
    let paths = deal.app.list_data_files();
    assert_eq!(
        paths
            .iter()
            .filter(|path| std::fs::read(path).unwrap() == pdf)
            .count(),
        1
    );
}

#[tokio::test]
async fn file_that_is_not_a_pdf_is_refused_by_name() {
    let error = expect_refusal(build_upload("notes.docx", "plain text"), 422, "not_pdf").await;
    assert!(
        error["message"]
            .as_str()
            .unwrap()
            .starts_with("“notes.docx” isn't a PDF")
    );
}

#[tokio::test]
async fn empty_file_is_refused() {
    expect_refusal(build_upload("a.pdf", ""), 422, "empty_pdf").await;
}

#[tokio::test]
async fn file_cut_off_halfway_is_refused() {
    let pdf = create_purchase_offer(3);
    expect_refusal(
        build_upload("a.pdf", &pdf[..pdf.len() / 2]),
        422,
        "damaged_pdf",
    )
    .await;
}

#[tokio::test]
async fn file_over_25_mebibytes_is_refused() {
    expect_refusal(
        build_upload("a.pdf", vec![0; 25 * 1024 * 1024 + 1]),
        413,
        "file_too_large",
    )
    .await;
}

#[tokio::test]
async fn request_without_a_file_is_refused() {
    expect_refusal(Form::new().text("title", "Offer"), 422, "missing_file").await;
}

#[tokio::test]
async fn title_outside_1_to_120_characters_is_refused() {
    for title in [" \n".to_owned(), "x".repeat(121)] {
        expect_refusal(build_titled_upload(title), 422, "invalid_title").await;
    }
}

#[tokio::test]
async fn title_length_counts_characters_not_bytes() {
    let title = "王".repeat(120);
    let deal = Deal::upload(TestApp::start().await, build_titled_upload(title.clone())).await;
    assert_eq!(deal.get_detail().await["title"], title);
}

#[tokio::test]
async fn capture_with_a_missing_page_is_refused() {
    let form = build_upload("a.pdf", create_purchase_offer(3)).text("expectedPageCount", "4");
    expect_refusal(form, 422, "page_count_mismatch").await;
}

#[tokio::test]
async fn concurrent_retries_of_an_upload_make_one_document() {
    let app = TestApp::start().await;
    let agent = app.sign_in(AGENT).await;
    let upload = || {
        agent.post_multipart(
            "/documents",
            build_upload("a.pdf", create_amendment()).text("uploadId", "retry"),
        )
    };

    let (first, second) = tokio::join!(upload(), upload());

    assert_eq!(first.expect_json()["id"], second.expect_json()["id"]);
    assert_eq!(count_pdfs(&app), 2);
}

#[tokio::test]
async fn deleting_a_draft_removes_its_files() {
    let deal = Deal::create_draft().await;
    deal.agent
        .delete(&deal.build_path(""))
        .await
        .expect_status(204);
    deal.get("").await.expect_status(404);
    assert!(
        !deal
            .app
            .context
            .storage
            .get_document_directory(&deal.id)
            .exists()
    );
}
